export default `
create function check_clock(host_time timestamptz) returns boolean language plpgsql as $$
declare
  ahead interval := host_time - clock_timestamp();
begin
  if ahead not between '-30 seconds' and '30 seconds' then
    raise exception 'This host''s clock differs from the database''s by % seconds',
      round(extract(epoch from ahead)) using errcode = '55F01';
  end if;
  return true;
end $$;

create table health_checks (
  singleton boolean primary key default true check (singleton),
  checked_at timestamptz not null
);

create table sanctions_names (
  list_id bigint not null references sanctions_lists on delete cascade,
  part integer not null,
  names json not null,
  primary key (list_id, part)
);
insert into sanctions_names (list_id, part, names)
select id, (place - 1) / 1000, json_agg(listed order by place)
from sanctions_lists, json_array_elements(names) with ordinality as list (listed, place)
group by 1, 2;
-- Emptied first, since dropping a column frees none of its space.
update sanctions_lists set names = '[]';
alter table sanctions_lists drop column names;
`;
