// The tables that every payment writes have no foreign keys, which would lock the rows they
// point at. The audit checks those links.
export default `
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table instance (
  singleton boolean primary key default true check (singleton),
  mode text not null,
  key_fingerprint text,
  clock_offset_ms bigint not null default 0,
  has_demo_data boolean not null default false
);

create table accounts (
  id uuid primary key,
  owner_id uuid not null,
  kind text collate "C" not null,
  asset text collate "C" not null,
  balance numeric(38, 0) not null default 0,
  may_go_negative boolean not null default false,
  posted_at timestamptz,
  deposit_address text,
  constraint accounts_identity unique (owner_id, kind, asset),
  constraint accounts_not_overdrawn check (balance >= 0 or (may_go_negative and kind <> 'wallet'))
) with (fillfactor = 70);

create table entries (
  id uuid primary key,
  seq bigint generated always as identity,
  posting_id uuid not null,
  account_id uuid not null,
  asset text not null,
  change numeric(38, 0) not null,
  balance_after numeric(38, 0) not null,
  created_at timestamptz not null,
  user_id uuid,
  type text,
  fee numeric(38, 0) not null,
  counterparty text,
  reference text,
  rate text,
  transfer_id uuid
);
create index entries_by_account on entries (account_id, created_at, seq);
create trigger append_only before update or delete or truncate on entries
  for each statement execute function refuse_change();

create table operations (
  user_id uuid not null,
  key text collate "C" not null,
  route text,
  request_hash text,
  response json,
  primary key (user_id, key)
);

create table notifications (
  user_id uuid not null,
  id bigint generated always as identity,
  type text not null,
  title text not null,
  body text not null,
  subject_kind text,
  subject_id text,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table inbox_reads (
  user_id uuid primary key,
  up_to bigint not null
);

create table prices (
  asset text not null,
  at timestamptz not null,
  gbp text not null,
  primary key (asset, at)
);
`;
