alter table settings
  add column reminder_days integer[] not null default '{30,7,1,0}' check (reminder_days <@ '{30,7,1,0}'),
  add column us_reminders boolean not null default true,
  add column services text[] not null default '{}';
update settings set reminder_days = '{}' where not (alerts -> 'release')::boolean;

-- What a user was last shown of a film. A catalogue change is news when it differs.
create table known_facts (
  user_id uuid not null,
  film_id text collate "C" not null,
  facts jsonb not null,
  primary key (user_id, film_id)
) with (fillfactor = 70);
create index known_facts_by_film on known_facts (film_id, user_id);

-- The catalogue versions in which a service last began and ceased to stream a film.
create table streaming_history (
  film_id catalogue_id not null,
  country country_code not null,
  service_name text not null,
  added_version integer not null,
  removed_version integer,
  primary key (film_id, country, service_name)
);
insert into streaming_history (film_id, country, service_name, added_version)
select film_id, country, service_name, 0 from watch_offers where kind = 'stream';
drop table catalogue_events;

-- The alerts of a removed film still need its title.
create table removed_films (id catalogue_id primary key, title text not null);

create function record_removed_films() returns trigger language plpgsql as $$
begin
  insert into removed_films select id, title from removed
  on conflict (id) do update set title = excluded.title;
  return null;
end
$$;
create trigger record_removed_films after delete on films referencing old table as removed
for each statement execute function record_removed_films();

-- The alerts of films removed before this migration have no title, and were in no inbox.
delete from reminders where not exists (select from films where films.id = film_id);

-- The type is replaced because a value that is added to it cannot be used in the same transaction.
alter type reminder_kind rename to previous_reminder_kind;
create type reminder_kind as enum (
  'd30', 'd7', 'd1', 'd0', 'tickets', 'rerelease', 'digital', 'announced', 'date_changed', 'streaming',
  'tickets_soon'
);
drop index reminders_unsent_by_film;
alter table reminders
  alter column kind type reminder_kind using kind::text::reminder_kind,
  -- Numbers the write that last planned the alert, which orders alerts that share a fire_at.
  add column sequence_number bigint not null default 0;
create sequence reminder_writes;
drop type previous_reminder_kind;

create function pg_temp.convert_release(release jsonb, country text) returns jsonb language sql as $$
  select jsonb_build_object(
    'date', release -> 'date',
    'type', release -> 'type',
    'country', case when (release -> 'is_us_fallback')::boolean then 'US' else country end
  ) where release ? 'date'
$$;

create function pg_temp.convert_date_details(details jsonb, country text) returns jsonb language sql as $$
  select case
    when release is null or (previous ->> 'type', release ->> 'type', previous ->> 'country') = ('theatrical', 'digital', country)
    then jsonb_build_object(
      'topic', replace(previous ->> 'type', 'theatrical', 'cinema'),
      'release', null, 'previous', previous, 'reason', 'withdrawn'
    )
    else jsonb_build_object('topic', replace(release ->> 'type', 'theatrical', 'cinema'), 'release', release) || case
      when not details ? 'previous_release' then '{}'
      else jsonb_build_object('previous', case when previous -> 'type' = release -> 'type' then previous end)
    end
  end
  from pg_temp.convert_release(details -> 'release', country) as release,
    pg_temp.convert_release(details -> 'previous_release', country) as previous
$$;

create function pg_temp.format_instant(instant timestamptz) returns text language sql as $$
  select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

update reminders set details = jsonb_build_object('kind', kind) || case
  when kind = 'tickets' then jsonb_build_object(
    'on_sale_at', pg_temp.format_instant(to_timestamp(substr(event_key, 4)::bigint)),
    'formats', array[''],
    'chain', coalesce(details ->> 'name', '')
  )
  when kind = 'rerelease' then jsonb_build_object(
    'topic', 'rerelease:0:' || (details ->> 'start_date'),
    'release', jsonb_build_object('date', details -> 'start_date', 'label', details -> 'name'),
    'previous', null
  )
  when kind = 'streaming' then jsonb_build_object('services', array[details ->> 'name'])
  when kind in ('announced', 'date_changed') then pg_temp.convert_date_details(details, settings.country)
  else pg_temp.convert_date_details(details, left(event_key, 2))
end
from settings where settings.user_id = reminders.user_id;

-- A date is carried only where both listing rules must agree on it: in a film with no date of
-- that type, or for a cinema date too early to be a re-release. Any other fact is omitted, and
-- so is taken from the catalogue without an alert.
with pairs as (
  select user_id, film_id, bool_or(is_linked) as is_linked
  from (
    select user_id, film_id::text, true as is_linked
    from follows join active_film_targets using (target_type, target_id)
    where roles is null or role = any(roles)
    union all
    select user_id, film_id, false from reminders where status <> 'cancelled'
  ) pair
  group by user_id, film_id
)
insert into known_facts (user_id, film_id, facts)
select
  user_id,
  film_id,
  jsonb_build_object(
    'country', settings.country,
    'is_linked', is_linked,
    'services', array(
      select details #> '{services,0}' from reminders alert
      where (alert.user_id, alert.film_id, alert.kind) = (pairs.user_id, pairs.film_id, 'streaming')
        and status <> 'cancelled'
    ),
    'sales', array(
      select jsonb_build_object(
        'format', '', 'on_sale_at', pg_temp.format_instant(on_sale_at), 'last_day', on_sale_at::date + 60
      )
      from ticket_sales sale where (sale.film_id, sale.country) = (pairs.film_id, settings.country)
    )
  )
  || case
    when film.first_year is null then jsonb_build_object('cinema', null)
    when dates ->> 'country' = settings.country and left(dates ->> 'theatrical_date', 4)::int < film.first_year + 5
    then jsonb_build_object('cinema', pg_temp.convert_release(
      dates || jsonb_build_object('date', dates -> 'theatrical_date', 'type', 'theatrical'), settings.country
    ))
    else '{}'
  end
  || case
    when film.digital_count = 0 then jsonb_build_object('digital', null)
    when dates ->> 'country' = settings.country and dates ->> 'digital_date' is not null
    then jsonb_build_object('digital', jsonb_build_object(
      'date', dates -> 'digital_date', 'type', 'digital', 'country', settings.country
    ))
    else '{}'
  end
  || case
    when film.last_year >= film.first_year + 5 then '{}'
    else jsonb_build_object('re_releases', array(
      select jsonb_build_object(
        'topic', 'rerelease:0:' || to_char(start_date, 'YYYY-MM-DD'),
        'release', jsonb_build_object('date', start_date, 'label', label)
      )
      from re_releases run where (run.film_id, run.country) = (pairs.film_id, settings.country)
    ))
  end
from pairs
join settings using (user_id)
left join known_dates using (user_id, film_id)
cross join lateral (
  select
    min(left(date, 4)::int) filter (where type = 'theatrical') as first_year,
    max(left(date, 4)::int) filter (where type = 'theatrical') as last_year,
    count(*) filter (where type = 'digital') as digital_count
  from release_dates where release_dates.film_id = pairs.film_id
) film;
drop table known_dates;
drop function pg_temp.convert_date_details, pg_temp.convert_release, pg_temp.format_instant;

-- The reconciler completes the omitted facts, and rebuilds the reminders that the listing rule changes.
insert into film_changes (film_id, version)
select film_id, (select nextval('catalogue_versions'))
from (select film_id from known_facts union select film_id from film_states where saved) film;
