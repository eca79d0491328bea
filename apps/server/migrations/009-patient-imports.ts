export const patientImports = `
alter table patients add column email text, add column import_key text collate "C";
create unique index patients_imported_once on patients (owner_id, import_key) where import_key is not null;

create table patient_imports (
  owner_id uuid not null references professionals,
  id uuid not null,
  total integer not null,
  done integer not null,
  started_at timestamptz not null,
  primary key (owner_id, id)
);
`
