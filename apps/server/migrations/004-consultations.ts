export const consultations = `
-- A consultation starts at due_at, and keeps its reason in question.
alter table acts
  alter column urgency drop not null,
  alter column consent_at drop not null,
  add column duration_min integer,
  add column nurse_id uuid references professionals,
  add column nurse_status text;
create index acts_by_nurse on acts (nurse_id, created_at, id) where nurse_id is not null;
create index consultations_by_start on acts (due_at) where status = 'scheduled';
create index consultations_of_requester on acts (requester_id, due_at, id) where status in ('scheduled', 'in_progress');
create index consultations_of_nurse on acts (nurse_id, due_at, id) where status in ('scheduled', 'in_progress');

create table invitations (
  act_id uuid primary key references acts,
  code text not null unique,
  issue integer not null,
  patient_email text,
  patient_phone text,
  time_zone text not null,
  language text not null,
  remind_at timestamptz,
  device_hash text unique,
  guest_name text,
  admitted_after_seq integer,
  waiting_until timestamptz
);
create index invitations_to_remind on invitations (remind_at) where remind_at is not null;

create table call_messages (
  act_id uuid not null references acts,
  seq integer not null,
  id uuid not null,
  author_id uuid references professionals,
  author_name text not null,
  body text not null,
  document_id uuid references documents,
  sent_at timestamptz not null,
  primary key (act_id, seq),
  unique (act_id, id)
);

create table measurements (
  id uuid primary key,
  seq bigint generated always as identity,
  act_id uuid not null references acts,
  author_id uuid not null references professionals,
  taken_at timestamptz not null,
  systolic float8, diastolic float8, pulse float8, temperature float8,
  oxygen float8, weight float8, pain float8, glucose float8
);
create index measurements_by_act on measurements (act_id, seq);
create trigger insert_only before update or delete or truncate on measurements
  for each statement execute function refuse_change();
alter table measurements enable always trigger insert_only;

create table incidents (
  act_id uuid not null references acts,
  id uuid not null,
  reporter_id uuid not null references professionals,
  started_at timestamptz not null,
  seconds integer not null,
  recovered boolean not null,
  primary key (act_id, id)
);

alter table documents add column from_patient boolean not null default false;
`
