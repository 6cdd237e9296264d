export default `
create table loan_applications (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  product text not null,
  currency text not null,
  amount numeric(38, 0) not null check (amount > 0),
  term_months integer not null,
  status text not null,
  income numeric(38, 0),
  purpose text,
  partner_ref text,
  reason text,
  ask_after timestamptz,
  transaction_id uuid,
  created_at timestamptz not null
);
create index loan_applications_by_user on loan_applications (user_id, seq);
create index loan_applications_undecided on loan_applications (ask_after) where status = 'submitted';

create table loans (
  id uuid primary key references loan_applications,
  user_id uuid not null,
  wallet_id uuid not null,
  asset text not null,
  collateral numeric(38, 0) not null check (collateral > 0),
  principal numeric(38, 0) not null check (principal >= 0),
  pence_days numeric(38, 0) not null,
  counted_to date not null,
  interest_paid numeric(38, 0) not null,
  due_on date not null,
  warned boolean not null,
  last_day date,
  watch_price double precision not null
);
create index loans_by_watch_price on loans (asset, watch_price) where principal > 0;
create index loans_by_due_day on loans (due_on) where principal > 0;

create table stakes (
  id uuid primary key references loan_applications,
  user_id uuid not null,
  amount numeric(38, 0) not null check (amount > 0),
  yield_at_start numeric not null,
  due_on date not null,
  interest_paid numeric(38, 0)
);
create index stakes_by_due_day on stakes (due_on, id) where interest_paid is null;

create table lending_pool (
  singleton boolean primary key default true check (singleton),
  staked numeric(38, 0) not null default 0,
  operator_stake numeric(38, 0) not null default 0,
  lent numeric(38, 0) not null default 0,
  yield numeric not null default 0,
  constraint lending_pool_full_reserve check (lent between 0 and staked)
);
insert into lending_pool default values;

create table deposit_indexes (
  user_id uuid primary key references users,
  index integer generated always as identity (minvalue 0) unique
);

create table token_contracts (
  chain_id bigint primary key,
  address text not null,
  supply numeric(38, 0) not null,
  matched_at timestamptz not null
);
`;
