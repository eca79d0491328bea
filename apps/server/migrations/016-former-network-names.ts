export const formerNetworkNames = `
-- Someone outside a network knows it by the name that it had when their act was sent.
create table former_network_names (
  network_id uuid not null references networks,
  seq bigint generated always as identity,
  name text not null,
  renamed_at timestamptz not null,
  primary key (network_id, seq)
);
`
