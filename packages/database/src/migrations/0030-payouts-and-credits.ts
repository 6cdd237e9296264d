export default `
alter table payouts add column debited boolean not null default false;
alter table bank_exceptions add column payout_id uuid unique references payouts;

create table request_credits (
  transaction_id uuid primary key,
  request_id uuid not null references payment_requests on delete cascade,
  asset text not null,
  amount numeric(38, 0) not null check (amount >= 0)
);
create index on request_credits (request_id);

alter table corrections drop constraint corrections_amount_check,
  add constraint corrections_amount check (amount > 0 or (amount < 0 and kind = 'opening_balance'));
`;
