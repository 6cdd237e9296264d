export default `
create table bank_accounts (
  id uuid primary key,
  user_id uuid not null references users,
  currency text not null,
  sort_code text,
  account_number text,
  iban text not null unique,
  status text not null,
  opened_at timestamptz not null,
  unique (user_id, currency),
  unique (sort_code, account_number)
);

create table quotes (
  id uuid primary key,
  user_id uuid not null references users,
  purpose text not null,
  from_asset text not null,
  to_asset text not null,
  from_amount numeric(38, 0) not null,
  to_amount numeric(38, 0) not null,
  fee numeric(38, 0) not null,
  rate text not null,
  expires_at timestamptz not null,
  used boolean not null default false
);
create index on quotes (expires_at) where not used;

create table transfers (
  id uuid primary key,
  sender_id uuid not null,
  recipient_id uuid,
  entry_id uuid not null,
  rail text not null,
  payee json not null,
  payee_key text not null,
  payee_name text not null,
  reference text not null,
  asset text not null,
  amount numeric(38, 0) not null,
  fee numeric(38, 0) not null,
  received_asset text not null,
  received_amount numeric(38, 0) not null,
  rate text,
  gbp_value numeric(38, 0) not null,
  running_gbp numeric(38, 0) not null,
  status text not null,
  flag_reasons jsonb,
  review_due_at timestamptz,
  cancel_requested_at timestamptz,
  decided_at timestamptz,
  dispatch_at timestamptz,
  dispatched_at timestamptz,
  completed_at timestamptz,
  failure text,
  failure_reason text,
  failed_at timestamptz,
  created_at timestamptz not null
);
create index transfers_by_sender on transfers (sender_id, created_at, running_gbp);
create index transfers_void on transfers (sender_id, created_at) where status in ('failed', 'rejected');
create index transfers_flagged on transfers (review_due_at, id) where status = 'flagged';
create index transfers_pending on transfers (dispatch_at) where status = 'pending';

create table transfer_messages (
  transfer_id uuid not null references transfers,
  id bigint generated always as identity,
  author text not null,
  text text not null,
  created_at timestamptz not null,
  primary key (transfer_id, id)
);
`;
