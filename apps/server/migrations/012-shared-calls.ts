export const sharedCalls = `
-- What is live is not worth an fsync. After a crash these are empty, and the parties join again by themselves.
create unlogged table call_tickets (
  token_hash text primary key,
  act_id uuid not null,
  holder jsonb not null,
  expires_at timestamptz not null
);

create unlogged table call_seats (
  act_id uuid not null,
  party_id uuid not null,
  seq bigint generated always as identity,
  holder jsonb not null,
  admitted boolean not null,
  line_id uuid,
  heard_at timestamptz not null default now(),
  ended text,
  primary key (act_id, party_id)
);
`
