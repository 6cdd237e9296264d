export default `
create table known_devices (
  user_id uuid not null references users,
  device_hash text collate "C" not null,
  passed_at timestamptz not null,
  primary key (user_id, device_hash)
);

alter table sessions
  add id uuid not null unique default gen_random_uuid(),
  add device_hash text collate "C",
  add device_name text,
  add pin_passed boolean not null default false,
  add pin_verifier text,
  add wrong_pins integer not null default 0,
  add last_used_at timestamptz not null default now();

-- An open session keeps its access, and the tries that its user had left.
update sessions
set pin_passed = true, last_used_at = started_at, wrong_pins = least(credentials.wrong_pins, 4)
from credentials where credentials.user_id = sessions.user_id;

alter table credentials
  drop wrong_pins,
  add recovery_confirmed boolean not null default false,
  add retry_hash text;

-- Tests and counts PINs in order. Each is compared under its session's lock, so no right guess can
-- overtake the wrong ones before it, and the lock is advisory, so a right PIN writes nothing.
-- A null guess is one that is already known to be wrong.
create function try_pins(token_hashes text[], guesses text[], max_tries integer)
returns table (verdict text, attempts_left integer) language plpgsql as $$
declare
  held record;
begin
  perform pg_advisory_xact_lock(15, turn) from (
    select distinct hashtext(token_hash) as turn from unnest(token_hashes) as token_hash order by 1
  ) as turns;
  for n in 1 .. cardinality(token_hashes) loop
    select locked, pin_verifier, wrong_pins into held from sessions where token_hash = token_hashes[n];
    attempts_left := null;
    if not found then
      verdict := 'ended';
    elsif held.locked then
      verdict := 'locked';
    elsif guesses[n] is not null and held.pin_verifier is null then
      verdict := 'untested';
    elsif guesses[n] = held.pin_verifier then
      verdict := 'right';
      if held.wrong_pins > 0 then
        update sessions set wrong_pins = 0 where token_hash = token_hashes[n];
      end if;
    else
      attempts_left := max_tries - held.wrong_pins - 1;
      verdict := case when attempts_left > 0 then 'wrong' else 'locked' end;
      update sessions set wrong_pins = wrong_pins + 1, locked = attempts_left <= 0
      where token_hash = token_hashes[n];
    end if;
    return next;
  end loop;
end $$;
`;
