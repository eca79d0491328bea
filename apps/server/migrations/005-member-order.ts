export const memberOrder = `
alter table network_members add column seq bigint generated always as identity;

create index networks_by_owner on networks (owner_id);
`
