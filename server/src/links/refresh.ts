import { NEWLY_RELEASED_DAYS } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { toLocalDay } from '../time/zones';
import { FILM_SORT_DATE, FILM_YEAR } from './queries';

/** The earliest last_event_day that a feed can show in any time zone. */
export function getFirstActiveDay(now: Date) {
  return toLocalDay(
    addMilliseconds(now, -(NEWLY_RELEASED_DAYS + 1) * DAY_MS),
    'UTC',
  );
}

/** Rebuilds film_studios and active_film_targets for the temporary table changed_films. */
export async function refreshFilmTargets(transaction: Database, now: Date) {
  await sql`
    delete from film_studios where film_id in (select film_id from changed_films);

    insert into film_studios (film_id, studio_id, sort_date)
    select distinct film.id, studio.id, ${FILM_SORT_DATE}
    from changed_films changed
    join films film on film.id = changed.film_id
    cross join unnest(film.studio_ids) as listed (studio_id)
    join studios studio on studio.id = listed.studio_id
  `.execute(transaction);

  // last_event_day never decreases, so the followers of a withdrawn date are still found.
  await sql`
    with removed as (
      delete from active_film_targets
      where film_id in (select film_id from changed_films)
      returning film_id, last_event_day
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
      select film_id, coalesce(make_date(${FILM_YEAR}, 12, 31), 'infinity')
      from changed_films join films film on film.id = film_id
    )
    insert into active_film_targets (film_id, target_type, target_id, role, last_event_day)
    select active.film_id, target.target_type, target.target_id, target.role, active.day
    from (
      select film_id, max(day) as day from event_days
      group by film_id having max(day) >= ${getFirstActiveDay(now)}::date
    ) active
    cross join lateral (select * from film_targets where film_id = active.film_id offset 0) target
  `.execute(transaction);
}
