export const patientsAndActs = `
create table patients (
  id uuid primary key,
  owner_id uuid not null references professionals,
  first_name text not null,
  last_name text not null,
  birth_date date not null,
  sex text not null,
  health_insurance_number text,
  phone text,
  archived boolean not null default false,
  version integer not null default 1,
  search_key text not null,
  sort_key text collate "C" not null,
  created_at timestamptz not null
);
create index patients_by_name on patients (owner_id, archived, sort_key, id) include (search_key);
create index patients_by_birth on patients (owner_id, birth_date);

create table acts (
  id uuid primary key,
  type text not null,
  status text not null,
  patient_id uuid not null references patients,
  requester_id uuid not null references professionals,
  expert_id uuid references professionals,
  question text not null,
  urgency text not null,
  consent_at timestamptz not null,
  due_at timestamptz not null,
  report text,
  signature jsonb,
  closing_reason text,
  dismissed boolean not null default false,
  created_at timestamptz not null,
  closed_at timestamptz,
  check ((report is null) = (signature is null))
);
create index acts_by_patient on acts (patient_id, created_at, id);
create index acts_by_requester on acts (requester_id, created_at, id);
create index acts_by_expert on acts (expert_id, created_at, id);
create index acts_by_deadline on acts (due_at) where status in ('requested', 'accepted');
create index acts_to_answer on acts (expert_id, due_at, id) where status in ('requested', 'accepted');
create index acts_awaited on acts (requester_id, due_at, id) where status in ('requested', 'accepted');
create index acts_to_read on acts (requester_id, due_at, id)
  where status in ('answered', 'declined', 'expired') and not dismissed;

-- Once a report is signed, only the course of its act may change.
create trigger signed_report_is_frozen before update on acts for each row
  when (old.report is not null and
    to_jsonb(old) - '{status,closing_reason,closed_at,dismissed}'::text[] is distinct from
    to_jsonb(new) - '{status,closing_reason,closed_at,dismissed}'::text[])
  execute function refuse_change();
create trigger acts_are_kept before delete or truncate on acts
  for each statement execute function refuse_change();
alter table acts enable always trigger signed_report_is_frozen, enable always trigger acts_are_kept;

create table addenda (
  id uuid primary key,
  seq bigint generated always as identity,
  act_id uuid not null references acts,
  author_id uuid not null references professionals,
  author jsonb not null,
  body text not null,
  signed_at timestamptz not null
);
create index addenda_by_act on addenda (act_id, seq);
create trigger insert_only before update or delete or truncate on addenda
  for each statement execute function refuse_change();
alter table addenda enable always trigger insert_only;

create table documents (
  id uuid primary key,
  owner_id uuid not null references professionals,
  patient_id uuid references patients,
  state text not null,
  name text not null,
  mime_type text not null,
  size_bytes integer not null,
  sha256 text not null,
  storage_path text not null,
  uploaded_at timestamptz not null
);
create index documents_by_patient on documents (patient_id, uploaded_at, id);
create index documents_unsettled on documents (uploaded_at) where state <> 'stored';

create table act_documents (
  act_id uuid not null references acts,
  document_id uuid not null references documents,
  seq bigint generated always as identity,
  primary key (act_id, document_id)
);
create index act_documents_by_document on act_documents (document_id);

create table drafts (
  owner_id uuid not null references professionals,
  key text not null,
  content text not null,
  saved_at timestamptz not null,
  primary key (owner_id, key)
);

create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  recipient_id uuid not null references professionals,
  kind text not null,
  actor_id uuid,
  act_id uuid,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_recipient on notifications (recipient_id, seq);
create index notifications_unread on notifications (recipient_id) where not read;
`
