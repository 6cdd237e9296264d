export default `
alter table transfers add column returned_amount numeric(38, 0);
update transfers set returned_amount = refunds.total - case when asset = received_asset then fee else 0 end
from (
  select transfer_id, asset as refunded_asset, sum(change) as total from entries
  where type = 'deposit' and transfer_id is not null group by 1, 2
) as refunds
where failure = 'returned' and transfer_id = id and refunded_asset = received_asset;

alter table rail_batches add column attempts integer not null default 0;

alter table rail_payments add column end_to_end_id text,
  add column rejected boolean not null default false;
update rail_payments set end_to_end_id =
  left(replace(transfer_id::text, '-', ''), case when draft is null and submit_at is not null then 31 else 32 end)
from rail_batches where rail_batches.id = batch_id;
alter table rail_payments alter column end_to_end_id set not null;
create unique index on rail_payments (left(end_to_end_id, 31));

alter table bank_entries add column account text,
  add column counterparty text,
  add column counterparty_account json,
  add column reference text,
  add column end_to_end_id text;

create table bank_statements (
  id uuid primary key,
  key text collate "C" not null unique,
  account text not null,
  user_id uuid references users,
  currency text not null,
  name text not null,
  sequence numeric(38, 0),
  opening_balance numeric(38, 0),
  opened_on date not null,
  closing_balance numeric(38, 0),
  closed_on date not null,
  imported_at timestamptz not null,
  position bigint generated always as identity
);
create index on bank_statements (account, currency, closed_on);
create trigger append_only before update or delete or truncate on bank_statements
  for each statement execute function refuse_change();

alter table bank_exceptions add column statement_id uuid references bank_statements;
create unique index on bank_exceptions (statement_id, kind) where statement_id is not null;

create table personal_references (
  reference text collate "C" primary key,
  user_id uuid not null unique references users
);
`;
