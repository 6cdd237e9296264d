export default `
alter table standing_orders
  alter column bank_account_id drop not null,
  add column recipient_currency text,
  add column is_retrying boolean not null default false,
  add column warned_for date,
  add column version integer not null default 1;
update standing_orders set recipient_currency = currency;
alter table standing_orders alter column recipient_currency set not null;

alter table receipt_links add column shows_details boolean not null default false;
`;
