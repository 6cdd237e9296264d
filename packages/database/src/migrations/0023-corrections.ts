export default `
create table corrections (
  id uuid primary key,
  kind text not null,
  status text not null default 'proposed',
  subject_id uuid,
  case_id uuid,
  customer_id uuid references users,
  payee_id uuid references users,
  asset text not null,
  amount numeric(38, 0) not null check (amount > 0),
  destination json,
  note text not null,
  proposed_by uuid not null references users,
  proposed_at timestamptz not null,
  decision_note text,
  decided_by uuid references users,
  decided_at timestamptz,
  transaction_id uuid unique,
  constraint corrections_two_reviewers check (status <> 'approved' or decided_by <> proposed_by)
);
create unique index corrections_one_proposal on corrections (subject_id) where status = 'proposed';
create index on corrections (subject_id);
create index on corrections (case_id) where case_id is not null;
create index on corrections (proposed_at, id) where decided_at is null;
create index on corrections (decided_at, id) where decided_at is not null;
create trigger decided_once before update or delete on corrections
  for each row when (old.decided_at is not null) execute function refuse_change();

create table payouts (
  id uuid primary key references rail_batches,
  end_to_end_id text not null unique,
  source text not null,
  payee json not null,
  payer_name text not null,
  currency text not null,
  amount numeric(38, 0) not null,
  reference text not null,
  status text not null default 'pending',
  created_at timestamptz not null,
  enquire_at timestamptz
);
create index on payouts (enquire_at) where enquire_at is not null;

create table bank_credits (
  transaction_id uuid primary key,
  counterparty_account json not null
);

create table virtual_accounts (account text primary key);

create table sandbox_shortfalls (
  currency text primary key,
  amount numeric(38, 0) not null
);

create table reconciliations (
  id uuid primary key,
  day date not null unique,
  items json not null,
  note text,
  signed_by uuid not null references users,
  signed_at timestamptz not null
);
create trigger append_only before update or delete or truncate on reconciliations
  for each statement execute function refuse_change();

drop trigger decided_once on bank_exceptions;
alter table bank_exceptions add column counterparty_account json,
  add column customer_id uuid references users,
  add column correction_id uuid;
update bank_exceptions set counterparty_account = bank_entries.counterparty_account
from bank_entries where key = entry_key;
-- Money that was dismissed or frozen is still in suspense, so its exception may be opened again.
create trigger decided_once before update on bank_exceptions for each row
  when (old.resolved_at is not null and not (old.action in ('dismiss', 'freeze') and new.resolved_at is null))
  execute function refuse_change();
create trigger never_deleted before delete on bank_exceptions
  for each row when (old.resolved_at is not null) execute function refuse_change();

-- A returned payment refunds its fee even after the fees have been paid out.
update accounts set may_go_negative = true where kind = 'fees';

-- Each bank entry that never reached the ledger becomes a posting between clearing and suspense.
create temporary table unposted as
select posting_id, currency as asset, leg.kind, leg.change, created_at
from (
  select id as posting_id, currency, created_at,
    case when kind = 'unmatched_credit' then amount else -amount end as net
  from bank_exceptions
  where kind in ('unmatched_credit', 'unmatched_debit') and coalesce(action, 'dismiss') = 'dismiss'
) as exceptions, lateral (values ('clearing', -net), ('suspense', net)) as leg (kind, change);

insert into accounts (id, owner_id, kind, asset, may_go_negative)
select gen_random_uuid(), '00000000-0000-0000-0000-000000000000', kind, asset, true
from unposted group by kind, asset
on conflict do nothing;

insert into entries (id, posting_id, account_id, asset, change, balance_after, created_at, fee)
select gen_random_uuid(), posting_id, accounts.id, asset, change,
  balance + sum(change) over (partition by accounts.id order by created_at, posting_id), created_at, 0
from unposted join accounts using (kind, asset)
order by created_at, posting_id;

update accounts set balance = balance + total
from (select kind, asset, sum(change) as total from unposted group by 1, 2) as totals
where accounts.kind = totals.kind and accounts.asset = totals.asset;
drop table unposted;
`;
