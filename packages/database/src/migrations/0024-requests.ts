export default `
create table splits (
  id uuid primary key,
  user_id uuid not null references users,
  asset text not null,
  amount numeric(38, 0) not null,
  own_share numeric(38, 0) not null check (own_share >= 0),
  reference text not null,
  created_at timestamptz not null
);
create index on splits (user_id);

create table payment_requests (
  id uuid primary key,
  seq bigint generated always as identity,
  asker_id uuid not null references users,
  payer_id uuid references users,
  payer_name text,
  split_id uuid references splits on delete set null,
  asset text not null,
  amount numeric(38, 0) not null check (amount > 0),
  reference text not null,
  token_hash text unique,
  bank_reference text collate "C" unique,
  status text not null default 'open' check (status in ('open', 'paid', 'declined', 'cancelled')),
  paid_via text check ((paid_via is not null) = (status = 'paid')),
  transfer_id uuid unique,
  other_amounts jsonb not null default '{}',
  reminded_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null
);
create index on payment_requests (asker_id, seq);
create index on payment_requests (payer_id, seq);
create index on payment_requests (asker_id, payer_id) where status = 'open';
create index on payment_requests (split_id) where split_id is not null;

create table blocks (
  user_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (user_id, blocked_id)
);
`;
