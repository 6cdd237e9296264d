export default `
create table support_cases (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  status text not null default 'open',
  transaction_id uuid,
  payee_key text,
  other_party_id uuid references users,
  created_at timestamptz not null,
  due_at timestamptz not null,
  decided_at timestamptz,
  constraint support_cases_decided check ((status = 'open') = (decided_at is null))
);
create index on support_cases (user_id, created_at, id);
create index on support_cases (due_at, id) where decided_at is null;
create index on support_cases (payee_key, created_at) where payee_key is not null;

-- A conversation belongs to a flagged payment or to a support case.
alter table transfer_messages drop constraint transfer_messages_transfer_id_fkey;
alter table transfer_messages rename column transfer_id to case_id;
alter table transfer_messages rename to case_messages;
`;
