export const pushes = `
-- A device is reached for as long as its session lasts, and no longer.
create table push_devices (
  id uuid primary key,
  session_id uuid not null unique references sessions on delete cascade,
  account_id uuid not null references accounts,
  kind text not null,
  address text not null unique,
  keys jsonb,
  registered_at timestamptz not null
);
create index push_devices_by_account on push_devices (account_id);

-- A topic without a row is wanted, so a new one starts on.
create table muted_topics (
  account_id uuid not null references accounts,
  topic text not null,
  primary key (account_id, topic)
);

drop index outbox_due;
create index outbox_due on outbox ((job->>'kind'), run_at) where run_at is not null;
create index outbox_given_up on outbox (created_at) where run_at is null;
-- However many messages arrive, a device has one job for their conversation.
create unique index outbox_one_per_conversation on outbox ((job->>'deviceId'), (job->>'conversationId'))
  where job->>'conversationId' is not null;
`
