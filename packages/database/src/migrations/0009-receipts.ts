// Both indexes are partial, so that a payment between two customers enters neither.
export default `
create index entries_by_rare_type on entries (user_id, type, created_at, seq)
  where type not in ('p2p_out', 'p2p_in');
create index entries_with_fee on entries (user_id, created_at, seq) where fee > 0;

create table receipt_links (
  transfer_id uuid primary key references transfers,
  token_hash text not null unique,
  sealed_token bytea not null
);
`;
