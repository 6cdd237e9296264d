export default `
create table write_keys (
  user_id uuid not null,
  key_hash text collate "C" not null,
  state text not null check (state in ('running', 'done', 'abandoned', 'unknown')),
  request_hash text,
  sealed_reply bytea,
  created_at timestamptz not null,
  primary key (user_id, key_hash)
);
create index write_keys_by_age on write_keys (created_at);
`;
