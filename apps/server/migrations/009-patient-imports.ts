export const patientImports = `
alter table patients add column email text;

create table patient_imports (
  owner_id uuid not null references professionals,
  id uuid not null,
  total integer not null,
  done integer not null,
  started_at timestamptz not null,
  primary key (owner_id, id)
);
`
