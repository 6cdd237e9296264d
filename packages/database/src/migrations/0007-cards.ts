export default `
create table card_purchases (
  id uuid primary key,
  user_id uuid not null references users,
  operation_key text collate "C" not null,
  request_hash text not null,
  quote_id uuid not null,
  asset text not null,
  total numeric(38, 0) not null,
  status text not null,
  brand text,
  last4 text,
  reverse_at timestamptz,
  created_at timestamptz not null
);
create unique index on card_purchases (quote_id) where status in ('pending', 'completed');
create unique index on card_purchases (user_id, operation_key) where status = 'pending';
create index on card_purchases (reverse_at) where reverse_at is not null;

create table sandbox_card_charges (
  key text primary key,
  asset text,
  amount numeric(38, 0),
  status text not null
);

create table cards (
  id uuid primary key,
  user_id uuid not null unique references users,
  status text not null,
  last4 text,
  issuer_ref text unique,
  linked_wallet_id uuid not null,
  linked_asset text not null,
  created_at timestamptz not null
);
create index on cards (created_at) where status = 'requested';
`;
