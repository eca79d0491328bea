export const accounts = `
create table settings (
  name text primary key,
  value text not null
);

create table accounts (
  id uuid primary key,
  email text not null unique,
  password_hash text not null,
  email_confirmed boolean not null default false,
  language text not null default 'en',
  created_at timestamptz not null
);

-- An account without a row here is an operator's.
create table professionals (
  id uuid primary key references accounts,
  first_name text not null,
  last_name text not null,
  profession text not null,
  professional_id text not null,
  status text not null,
  requested_identity jsonb,
  revision integer not null default 0,
  competences text[] not null default '{}',
  accepts_expertise boolean not null default false,
  profile_set_up boolean not null default false,
  search_key text not null,
  sort_key text collate "C" not null
);
create unique index professionals_verified_id on professionals (professional_id) where status = 'verified';
create index professionals_by_name on professionals (sort_key, id);
create index professionals_waiting on professionals (sort_key, id)
  where status = 'pending' or (status = 'verified' and requested_identity is not null);
create index professionals_suspended on professionals (sort_key, id) where status = 'suspended';

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  account_id uuid not null references accounts,
  own_device boolean not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_by_account on sessions (account_id);
create index sessions_by_end on sessions (expires_at);

create table login_attempts (
  email text primary key,
  failures text[] not null default '{}',
  locked_until timestamptz,
  forget_at timestamptz not null
);
create index login_attempts_by_end on login_attempts (forget_at);

create table links (
  token_hash text primary key,
  purpose text not null,
  account_id uuid references accounts,
  expires_at timestamptz not null
);
create index links_by_account on links (account_id);
create index links_by_end on links (expires_at);

create table rate_limits (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
create index rate_limits_by_end on rate_limits (resets_at);

create table outbox (
  id bigint generated always as identity primary key,
  job jsonb not null,
  attempts integer not null default 0,
  run_at timestamptz,
  failure text,
  created_at timestamptz not null
);
create index outbox_due on outbox (run_at) where run_at is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed', tg_op, tg_table_name using errcode = 'restrict_violation';
end $$;

-- No foreign keys: the trail outlives a deleted patient file or document.
create table audit_events (
  id uuid primary key,
  seq bigint generated always as identity,
  action text not null,
  at timestamptz not null,
  actor_id uuid,
  act_id uuid,
  patient_id uuid,
  document_id uuid,
  account_id uuid
);
create index audit_events_by_act on audit_events (act_id, seq) where act_id is not null;
create index audit_events_by_account on audit_events (account_id, seq) where account_id is not null;
create trigger insert_only before update or delete or truncate on audit_events
  for each statement execute function refuse_change();
alter table audit_events enable always trigger insert_only;
`
