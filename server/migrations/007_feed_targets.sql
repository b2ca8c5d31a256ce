create or replace view film_targets as
  select film_id, 'person'::target_type as target_type, person_id as target_id, role, jobs, minor_kind from credits
  union all
  select film_id, 'studio'::target_type, studio_id, null::credit_role, '{}'::text[], null::minor_credit_kind
  from film_studios
  union all
  select id, 'film'::target_type, id, null::credit_role, '{}'::text[], null::minor_credit_kind from films;

alter table active_film_targets
  add column jobs text[] not null default '{}',
  add column minor_kind minor_credit_kind,
  -- When an import attached the target to the film.
  add column added_at timestamptz not null default 'epoch';

update active_film_targets target set minor_kind = credit.minor_kind
from credits credit
where target.target_type = 'person' and credit.minor_kind is not null
  and (credit.film_id, credit.person_id, credit.role) = (target.film_id, target.target_id, target.role);

-- A film that has opened abroad stays in a feed for a year, and the calendar file keeps past dates.
insert into active_film_targets (film_id, target_type, target_id, role, minor_kind, last_event_day)
select film_id, target_type, target_id, role, minor_kind, last_event_day
from film_targets
join (
  select film_id, max(day) as last_event_day
  from (select film_id, last_day as day from release_dates union all select film_id, start_date from re_releases) event
  group by film_id having max(day) >= current_date - 366
) recent using (film_id)
where not exists (select from active_film_targets active where active.film_id = recent.film_id);

drop index active_film_targets_by_target;
create index active_film_targets_by_target
  on active_film_targets (target_id, target_type, last_event_day) include (film_id, role, minor_kind);

-- A feed reads only the recent changes of each film.
alter table release_date_changes
  drop constraint release_date_changes_pkey,
  add primary key (film_id, changed_at, id);
