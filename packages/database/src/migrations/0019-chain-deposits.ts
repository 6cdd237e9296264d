export default `
create table deposit_addresses (
  chain text not null,
  address text not null,
  user_id uuid not null references users,
  primary key (chain, address)
);
create index deposit_addresses_by_user on deposit_addresses (user_id, chain);

insert into deposit_addresses (chain, address, user_id)
select case when asset in ('FLN', 'USDC', 'EUROC', 'PMGT', 'UNI') then 'ETH' else asset end,
  deposit_address, owner_id
from accounts where deposit_address is not null
on conflict do nothing;

create table chain_deposits (
  chain text not null,
  txid text not null,
  address text not null,
  asset text not null,
  amount numeric(38, 0) not null check (amount > 0),
  transaction_id uuid not null,
  primary key (chain, txid),
  foreign key (chain, address) references deposit_addresses
);
`;
