export default `
create table saved_payees (
  id uuid primary key,
  user_id uuid not null references users,
  payee_key text not null,
  payee json not null,
  payee_name text not null,
  unique (user_id, payee_key)
);
`;
