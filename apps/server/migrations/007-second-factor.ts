export const secondFactor = `
create table second_factors (
  account_id uuid primary key references accounts,
  secret text not null,
  last_step integer not null,
  recovery_hashes text[] not null,
  set_up_by uuid not null,
  set_up_at timestamptz not null
);

alter table sessions
  add column device jsonb,
  add column last_active_at timestamptz,
  add column factor_setup jsonb;
drop index sessions_by_account;
create index sessions_by_account on sessions (account_id, created_at, id);
`
