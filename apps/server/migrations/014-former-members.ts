export const formerMembers = `
-- The name that the network had when the recipient left it. A later one is none of their business.
alter table notifications add column network_name text;

update notifications set network_name = networks.name from networks
where networks.id = notifications.network_id and not exists (
  select from network_members m where m.network_id = networks.id and m.professional_id = notifications.recipient_id
);
`
