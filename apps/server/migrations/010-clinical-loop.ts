export const clinicalLoop = `
alter table professionals
  add column request_guidance text not null default '',
  add column absent_from date,
  add column absent_until date;

alter table networks
  add column request_guidance text not null default '',
  add column is_advice_line boolean not null default false;
create index advice_lines on networks (sort_key, id) where is_advice_line;

alter table acts
  add column from_outside boolean not null default false,
  add column reminded boolean not null default false,
  add column inquiry text,
  add column conclusion text,
  add column follow_up_on date,
  add column follow_up text;
create index acts_asked_back on acts (requester_id, due_at, id) where inquiry = 'asked';
create index acts_to_follow_up on acts (requester_id, follow_up_on) where follow_up in ('planned', 'due');
create index follow_ups_to_announce on acts (follow_up_on) where follow_up = 'planned';

-- The conclusion and the follow-up date are signed with the report. Whether it was followed up is not.
drop trigger signed_report_is_frozen on acts;
create trigger signed_report_is_frozen before update on acts for each row
  when (old.report is not null and
    to_jsonb(old) - '{status,closing_reason,closed_at,dismissed,inquiry,follow_up}'::text[] is distinct from
    to_jsonb(new) - '{status,closing_reason,closed_at,dismissed,inquiry,follow_up}'::text[])
  execute function refuse_change();
alter table acts enable always trigger signed_report_is_frozen;

create table inquiries (
  id uuid primary key,
  seq bigint generated always as identity,
  act_id uuid not null references acts,
  question text not null,
  asked_at timestamptz not null,
  reply text,
  replied_at timestamptz
);
create index inquiries_by_act on inquiries (act_id, seq);
create trigger reply_is_frozen before update on inquiries for each row
  when (old.reply is not null or old.question <> new.question) execute function refuse_change();
create trigger inquiries_are_kept before delete or truncate on inquiries
  for each statement execute function refuse_change();
alter table inquiries enable always trigger reply_is_frozen, enable always trigger inquiries_are_kept;

create table answer_templates (
  owner_id uuid not null references professionals,
  id uuid not null,
  title text not null,
  body text not null,
  primary key (owner_id, id)
);
`
