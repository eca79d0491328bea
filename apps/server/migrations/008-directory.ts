export const directory = `
create table directory_imports (
  id uuid primary key,
  state text not null,
  parts integer not null,
  entries integer not null,
  changed_at timestamptz not null
);
create unique index directory_in_force on directory_imports (state) where state = 'current';

-- No foreign key, which would be checked two million times an import.
create table directory_entries (
  import_id uuid not null,
  professional_id text collate "C" not null,
  profession_code text collate "C" not null,
  profession_label text not null,
  last_name text collate "C" not null,
  first_name text collate "C" not null,
  primary key (import_id, professional_id, profession_code, last_name, first_name)
);

create index acts_by_creation on acts (created_at);
create index requests_expired on acts (due_at) where status = 'expired' and type = 'expertise';
`
