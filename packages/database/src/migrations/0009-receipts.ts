// The index of fees is partial, so that a payment between two customers does not enter it.
export default `
create index entries_by_user on entries (user_id, type, created_at, seq) where user_id is not null;
create index entries_with_fee on entries (user_id, created_at, seq) where fee > 0;

create table receipt_links (
  transfer_id uuid primary key references transfers,
  token_hash text not null unique,
  sealed_token bytea not null
);
`;
