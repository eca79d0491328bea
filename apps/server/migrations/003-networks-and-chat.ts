export const networksAndChat = `
create table networks (
  id uuid primary key,
  owner_id uuid not null references professionals,
  name text not null,
  description text not null,
  sort_key text collate "C" not null,
  created_at timestamptz not null
);

create table network_members (
  network_id uuid not null references networks,
  professional_id uuid not null references professionals,
  since_seq integer not null,
  primary key (network_id, professional_id)
);
create index network_members_by_professional on network_members (professional_id);

alter table acts add column network_id uuid references networks;
create index acts_on_offer on acts (network_id, due_at, id) where status = 'requested' and expert_id is null;

create table act_declines (
  act_id uuid not null references acts,
  professional_id uuid not null references professionals,
  reason text not null,
  declined_at timestamptz not null,
  primary key (act_id, professional_id)
);

-- Members are not stored here: they follow from the pair, the network or the act.
create table conversations (
  id uuid primary key,
  kind text not null,
  network_id uuid unique references networks,
  act_id uuid unique references acts,
  first_id uuid references professionals,
  second_id uuid references professionals,
  last_seq integer not null default 0,
  last_message_at timestamptz not null,
  unique (first_id, second_id),
  check (first_id < second_id)
) with (fillfactor = 50);
create index conversations_by_second on conversations (second_id) where second_id is not null;

-- No foreign keys: a send holds its conversation's lock, and a message outlives a deleted document.
create table messages (
  conversation_id uuid not null,
  seq integer not null,
  id uuid not null,
  author_id uuid not null,
  body text not null,
  document_id uuid,
  search_key text not null,
  written_at timestamptz not null,
  sent_at timestamptz not null,
  primary key (conversation_id, seq)
);
create unique index messages_by_id on messages (id, conversation_id);
create index messages_by_document on messages (document_id) where document_id is not null;

-- A document's name may be a patient's, so it leaves the second line of a search key with the document.
create function forget_document_name() returns trigger language plpgsql as $$
begin
  update messages set search_key = split_part(search_key, chr(10), 1) where document_id = old.id;
  return null;
end $$;
create trigger forget_document_name after update of state on documents
  for each row when (old.state = 'stored' and new.state = 'discarded') execute function forget_document_name();

create table horizons (
  conversation_id uuid not null references conversations,
  member_id uuid not null references professionals,
  delivered_seq integer not null,
  read_seq integer not null,
  primary key (conversation_id, member_id)
) with (fillfactor = 70);

alter table audit_events add column network_id uuid;
alter table notifications add column network_id uuid;
`
