import { ABROAD_DAYS } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { toLocalDay } from '../time/zones';

/** The earliest last_event_day that a feed can show in any time zone. */
export function getFirstActiveDay(now: Date) {
  return toLocalDay(addMilliseconds(now, -(ABROAD_DAYS + 1) * DAY_MS), 'UTC');
}

/** sort_date pages a studio's films in one order for every country. */
const REFRESH_FILM_STUDIOS = sql`
  delete from film_studios where film_id in (select film_id from changed_films);

  insert into film_studios (film_id, studio_id, sort_date)
  select distinct film.id, studio.id, (
    select coalesce(
      min(date) filter (where type = 'theatrical'),
      min(date) filter (where type in ('limited', 'digital')),
      film.year::text,
      min(date)
    )
    from release_dates where film_id = film.id
  )
  from changed_films changed
  join films film on film.id = changed.film_id
  cross join unnest(film.studio_ids) as listed (studio_id)
  join studios studio on studio.id = listed.studio_id
`;

/** Rebuilds film_studios and active_film_targets for the temporary table changed_films. */
export async function refreshFilmTargets(transaction: Database, now: Date) {
  await REFRESH_FILM_STUDIOS.execute(transaction);

  // last_event_day never decreases, so the followers of a withdrawn date are still found.
  await sql`
    with removed as (
      delete from active_film_targets
      where film_id in (select film_id from changed_films)
      returning *
    ),
    event_days as (
      select film_id, last_event_day as day from removed where isfinite(last_event_day)
      union all
      select film_id, last_day from release_dates join changed_films using (film_id)
      union all
      select film_id, start_date from re_releases join changed_films using (film_id)
      union all
      select film_id, on_sale_at::date + 1 from ticket_sales join changed_films using (film_id)
      union all
      select film_id, coalesce(
        make_date(film.year, 12, 31),
        (select make_date(left(min(date), 4)::int, 12, 31) from release_dates where film_id = film.id),
        'infinity'
      )
      from changed_films join films film on film.id = film_id
    ),
    active as (
      select film_id, max(day) as last_event_day from event_days
      group by film_id having max(day) >= ${sql.lit(getFirstActiveDay(now))}
    ),
    previous as (
      select
        coalesce(merged_film.new_id, film_id) as film_id, removed.target_type,
        coalesce(merged_target.new_id, target_id) as target_id, min(added_at) as added_at
      from removed
      left join merged_ids merged_film on (merged_film.target_type, merged_film.old_id) = ('film', film_id)
      left join merged_ids merged_target
        on (merged_target.target_type, merged_target.old_id) = (removed.target_type, target_id)
      group by 1, 2, 3
    )
    insert into active_film_targets (film_id, target_type, target_id, role, jobs, minor_kind, last_event_day, added_at)
    select
      film_id, target_type, target_id, role, jobs, minor_kind, last_event_day,
      coalesce(previous.added_at, ${sql.lit(now.toISOString())})
    from active
    join film_targets using (film_id)
    left join previous using (film_id, target_type, target_id)
  `.execute(transaction);
}
