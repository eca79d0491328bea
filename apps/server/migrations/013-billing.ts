export const billing = `
-- What the operator has set, over the tariffs that come with the product.
create table tariffs (
  code text not null,
  valid_from date not null,
  cents integer not null,
  yearly_cap integer,
  primary key (code, valid_from)
);

create table billings (
  professional_id uuid not null references professionals,
  act_id uuid not null references acts,
  code text,
  billed boolean not null,
  billed_cents integer,
  primary key (professional_id, act_id)
);
`
