export default `
create table review_log (
  id bigint generated always as identity primary key,
  action text not null,
  case_kind text not null,
  case_id uuid not null,
  reviewer_id uuid not null references users,
  customer_id uuid not null references users,
  payee_id uuid,
  note text,
  created_at timestamptz not null
);
create index on review_log (case_id, id);
create unique index review_log_one_decision on review_log (case_id)
  where action in ('approved', 'rejected');
create trigger append_only before update or delete or truncate on review_log
  for each statement execute function refuse_change();
`;
