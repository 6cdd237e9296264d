export default `
alter table market_saves add column amount numeric, add column term_months integer;

-- A customer may have several open reports on one offer.
drop index market_reports_offer_id_user_id_idx;
create index on market_reports (offer_id, user_id) where not resolved;

create table market_holdings (
  id uuid primary key,
  user_id uuid not null references users,
  category text not null check (category in ('savings', 'mortgage')),
  name text not null,
  amount numeric not null check (amount > 0),
  rate text not null,
  ends_on date,
  later_rate text,
  isa boolean not null,
  remind_on date,
  version integer not null,
  created_at timestamptz not null
);
create index on market_holdings (user_id);
create index on market_holdings (remind_on) where remind_on is not null;
`;
