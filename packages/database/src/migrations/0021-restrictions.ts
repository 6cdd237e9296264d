export default `
create table restrictions (
  user_id uuid primary key references users,
  restricted_at timestamptz not null
);

create table customer_matches (
  id uuid primary key,
  user_id uuid not null references users,
  unique_id text not null,
  listed_name text not null,
  regime text not null,
  status text not null check (status in ('open', 'cleared', 'restricted')),
  raised_at timestamptz not null
);
create unique index customer_matches_once on customer_matches (user_id, unique_id);
create index customer_matches_open on customer_matches (raised_at, id) where status = 'open';

alter table sanctions_lists add column screened_up_to uuid, add column screened_at timestamptz;

create table fraud_payees (
  payee_key text primary key,
  transfer_id uuid not null references transfers
);
insert into fraud_payees
  select distinct on (payee_key) payee_key, transfers.id
  from review_log join transfers on transfers.id = case_id
  where action = 'rejected' and note ~* 'fraud|scam'
  order by payee_key, review_log.id desc;

create index transfers_flagged_by_sender on transfers (sender_id) where review_due_at is not null;
create index review_log_restrictions on review_log (customer_id, id) where action = 'restricted';
`;
