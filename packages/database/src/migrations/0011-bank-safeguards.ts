export default `
alter table rail_batches add column draft text;
create index transfers_to_dispatch on transfers (dispatch_at)
  where status = 'pending' and dispatched_at is null;

alter table review_log alter column customer_id drop not null;
insert into review_log (action, case_kind, case_id, reviewer_id, customer_id, note, created_at)
select action, 'bank_exception', bank_exceptions.id, resolved_by, sender_id, note, resolved_at
from bank_exceptions left join transfers on transfers.id = transfer_id
where resolved_by is not null
order by resolved_at;
`;
