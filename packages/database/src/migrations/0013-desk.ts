export default `
create table held_prices (
  asset text primary key,
  id uuid not null,
  at timestamptz not null,
  gbp text not null,
  fed_by uuid references users
);

alter table review_log alter column reviewer_id drop not null;
create index review_log_cases on review_log (id) where case_kind <> 'price';

alter table loans add column recovery_price double precision;
update loans set recovery_price = 0 where warned and principal > 0;
create index loans_by_recovery_price on loans (asset, recovery_price)
  where principal > 0 and recovery_price is not null;

alter table standing_orders add column last_transfer_id uuid;
`;
