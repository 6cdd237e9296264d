export default String.raw`
alter table users add column home_currency_chosen boolean not null default false;
update users set home_currency_chosen = true where home_currency <> 'GBP';

-- Addresses that were stored with marks from pasting. Where the plain address is taken, the row
-- stays as it is, and signs in as it was typed.
update users set email = plain
from (
  select distinct on (plain) id, plain
  from (
    select id, created_at, btrim(regexp_replace(
      email, '[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]', '', 'g'), '<>,;.') as plain
    from users
  ) as trimmed
  where plain ~ '^[a-z0-9][a-z0-9._+-]*@[a-z0-9.-]+\.[a-z]+$'
    and not exists (select from users where email = plain)
  order by plain, created_at
) as cleaned
where users.id = cleaned.id;

alter table kyc_checks
  add column purpose text not null default 'identity',
  add column previous_id uuid references kyc_checks;
create index on kyc_checks (previous_id) where previous_id is not null;

create table pin_resets (
  check_id uuid primary key references kyc_checks on delete cascade,
  token_hash text collate "C" not null,
  pin_hash text
);
create index on pin_resets (token_hash);

create table issued_recovery_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  issued_at timestamptz not null,
  usable_at timestamptz not null,
  expires_at timestamptz not null
);

create table account_closures (
  user_id uuid primary key references users,
  email text,
  closed_at timestamptz not null,
  erased_at timestamptz
);
create index on account_closures (closed_at) where erased_at is null;

alter table accounts
  add column closed boolean not null default false,
  add constraint accounts_closed_empty check (not closed or balance = 0);
`;
