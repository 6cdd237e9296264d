export default `
alter table transfers
  add constraint transfers_status check (status in ('pending', 'flagged', 'completed', 'failed', 'rejected')),
  add constraint transfers_failure check (failure in ('undone', 'failed', 'returned', 'rejected')),
  add constraint transfers_amount check (amount > 0),
  add constraint transfers_received_amount check (received_amount > 0),
  add constraint transfers_fee check (fee >= 0);
`;
