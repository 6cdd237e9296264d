export default `
create table users (
  id uuid primary key,
  email text not null unique,
  handle text collate "C" not null unique,
  legal_name text,
  dob date,
  country text,
  home_currency text not null default 'GBP',
  kyc_status text not null default 'none',
  role text not null default 'customer',
  banners_enabled boolean not null default true,
  created_at timestamptz not null
);

create table credentials (
  user_id uuid primary key references users,
  password_hash text not null,
  recovery_hash text not null,
  pin_hash text,
  wrong_pins integer not null default 0
);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users,
  device_key_hash text,
  locked boolean not null default false,
  started_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table throttles (
  key text primary key,
  tries integer not null,
  resets_at timestamptz not null
);

create table kyc_checks (
  id uuid primary key,
  user_id uuid not null references users,
  legal_name text not null,
  dob date not null,
  country text not null,
  address text not null,
  result text not null,
  reason text,
  screening_match jsonb,
  submitted_at timestamptz not null,
  decided_at timestamptz
);
create index on kyc_checks (user_id, submitted_at, id);
create index kyc_checks_waiting on kyc_checks (submitted_at, id) where result in ('pending', 'review');

create table kyc_photos (
  check_id uuid not null references kyc_checks,
  kind text not null,
  sealed bytea not null,
  primary key (check_id, kind)
);
`;
