export default `
create table sanctions_lists (
  id bigint generated always as identity primary key,
  names json not null,
  name_count integer not null,
  designation_count integer not null,
  imported_at timestamptz not null
);

create table rail_batches (
  id uuid primary key,
  created_at timestamptz not null,
  submit_at timestamptz
);
create index on rail_batches (submit_at) where submit_at is not null;

create table rail_payments (
  transfer_id uuid primary key references transfers,
  batch_id uuid not null references rail_batches,
  payer_name text not null,
  enquire_at timestamptz,
  overdue_at timestamptz,
  debited boolean not null default false
);
create index on rail_payments (batch_id);
create index on rail_payments (enquire_at) where enquire_at is not null;
create index on rail_payments (overdue_at) where overdue_at is not null;

create table bank_entries (
  key text collate "C" primary key,
  direction text not null,
  currency text not null,
  amount numeric(38, 0) not null,
  booked_on date not null
);
create trigger append_only before update or delete or truncate on bank_entries
  for each statement execute function refuse_change();

create table bank_exceptions (
  id uuid primary key,
  kind text not null,
  why text not null,
  entry_key text collate "C" unique references bank_entries,
  transfer_id uuid unique references transfers,
  currency text not null,
  amount numeric(38, 0) not null,
  counterparty text not null,
  reference text not null,
  end_to_end_id text,
  created_at timestamptz not null,
  action text,
  note text,
  resolved_by uuid references users,
  resolved_at timestamptz
);
create index on bank_exceptions (created_at, id) where resolved_at is null;
create index on bank_exceptions (resolved_at, id) where resolved_at is not null;
create trigger decided_once before update or delete on bank_exceptions
  for each row when (old.resolved_at is not null) execute function refuse_change();

create table standing_orders (
  id uuid primary key,
  user_id uuid not null references users,
  bank_account_id uuid not null references bank_accounts,
  payee json not null,
  payee_name text not null,
  currency text not null,
  amount numeric(38, 0) not null,
  fee numeric(38, 0) not null,
  reference text not null,
  frequency text not null,
  first_date date not null,
  next_date date not null,
  status text not null default 'active',
  last_problem text
);
create index on standing_orders (user_id, id);
create index on standing_orders (next_date, id) where status = 'active';

create table direct_debits (
  id uuid primary key,
  user_id uuid not null references users,
  bank_account_id uuid not null references bank_accounts,
  currency text not null,
  originator text not null,
  reference text not null,
  status text not null default 'active',
  last_amount numeric(38, 0),
  last_collected_at timestamptz
);
create index on direct_debits (user_id, id);

create table direct_debit_collections (
  direct_debit_id uuid not null references direct_debits,
  collection_id text not null,
  primary key (direct_debit_id, collection_id)
);
`;
