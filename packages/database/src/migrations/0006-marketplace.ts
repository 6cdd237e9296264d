export default `
-- One row. Every change to partners or offers raises it, and so also takes its lock.
create table market_catalogue (revision integer not null);
insert into market_catalogue values (0);

create table market_partners (
  id uuid primary key,
  name text not null unique,
  legal_name text not null,
  firm_reference text not null check (firm_reference ~ '^[0-9]{6,7}$'),
  licence_group text not null,
  domains text[] not null,
  register_checked_by text not null,
  register_checked_on date not null,
  paused boolean not null,
  fictional boolean not null
);

create table market_offers (
  id uuid primary key,
  partner_id uuid not null references market_partners,
  fields jsonb not null,
  was_published boolean not null,
  revision integer not null,
  updated_at timestamptz not null
);
create unique index on market_offers ((fields ->> 'code'));
create index on market_offers (revision);

create table market_offer_changes (
  id bigint generated always as identity primary key,
  offer_id uuid not null references market_offers,
  reviewer_id uuid references users,
  source text not null,
  created boolean not null,
  changes jsonb not null,
  at timestamptz not null
);
create index on market_offer_changes (offer_id, id);

create table market_saves (
  user_id uuid not null references users,
  offer_id uuid not null references market_offers,
  at timestamptz not null,
  primary key (user_id, offer_id)
);
create index on market_saves (offer_id);

create table market_views (
  offer_id uuid not null references market_offers,
  user_id uuid not null references users,
  day date not null,
  primary key (offer_id, user_id, day)
);

create table market_opens (
  id bigint generated always as identity primary key,
  reference text not null unique,
  offer_id uuid not null references market_offers,
  user_id uuid not null references users,
  at timestamptz not null
);
create index on market_opens (offer_id);
create index on market_opens (user_id, offer_id);

create table market_reports (
  id bigint generated always as identity primary key,
  offer_id uuid not null references market_offers,
  user_id uuid not null references users,
  reason text not null,
  note text not null,
  resolved boolean not null default false,
  at timestamptz not null
);
create index on market_reports (offer_id, id);
create unique index on market_reports (offer_id, user_id) where not resolved;
`;
