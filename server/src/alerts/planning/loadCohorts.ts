import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import {
  selectCurrentSale,
  selectFilmDates,
  selectReReleases,
} from '../../films/summaries';
import { ALL_TARGETS, selectLinks } from '../../links/queries';
import { selectIsPro, selectReminderTime } from '../../users/tier';
import { SALE_EVENT_KEY } from '../recordChanges';
import type { Cohort } from './types';

export interface ReconcileScope {
  userIds: string[];
  /** An SQL array of film ids. */
  filmIds: RawBuilder<unknown>;
}

function toEpochMs(column: string) {
  return sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;
}

/** Rows of (user_id, film_id, is_linked): the links to `filmIds` and their unsent reminders. */
export function selectPairs(filmIds: RawBuilder<unknown>) {
  return sql`(
    select user_id, film_id::text, true as is_linked from ${selectLinks(ALL_TARGETS)} link
    where film_id = any(${filmIds})
    union all
    select user_id, film_id, false from reminders
    where film_id = any(${filmIds}) and due_at is not null
  )`;
}

function selectFilmFacts(now: Date) {
  const filmId = sql`cohort.film_id`;
  const country = sql`cohort.country`;
  const isLocalRow = sql`film_id = ${filmId} and country = ${country}`;
  return sql`json_build_object(
    'dates', (select to_json(dates) from ${selectFilmDates(filmId, country)} dates),
    'sale', (
      select json_build_object(
        'event_key', ${SALE_EVENT_KEY}, 'on_sale_at', ${toEpochMs('on_sale_at')},
        'ticket_url', ticket_url, 'chain', chain
      ) from ${selectCurrentSale(filmId, country, now)} sale
    ),
    're_releases', ${selectReReleases(filmId, country)},
    'streaming_services', array(select service_name from watch_offers where ${isLocalRow} and kind = 'stream'),
    'queued_events', array(
      select json_build_object('kind', kind, 'event_key', event_key, 'version', version)
      from film_changes join catalogue_events using (film_id, version) where ${isLocalRow}
    ),
    'queued_version', (select max(version) from film_changes where film_id = ${filmId})
  )`;
}

export async function loadCohorts(
  transaction: Database,
  { userIds, filmIds }: ReconcileScope,
  now: Date,
) {
  const { rows } = await sql<Cohort>`
    select cohort.*, ${selectFilmFacts(now)} as film
    from (
      select
        pair.film_id, pair.is_linked,
        settings.country, settings.timezone, settings.alerts, settings.reconciled_version,
        ${selectIsPro(now)} as is_pro,
        ${selectReminderTime(now)} as reminder_time,
        (select dates from known_dates where user_id = pair.user_id and film_id = pair.film_id) as known_dates,
        array(
          select jsonb_build_object(
            'kind', kind, 'event_key', event_key, 'details', details,
            'fire_at', ${toEpochMs('fire_at')}, 'expires_at', ${toEpochMs('expires_at')}
          )
          from reminders
          where user_id = pair.user_id and film_id = pair.film_id and due_at is not null
          order by kind, event_key
        ) as unsent,
        json_agg(pair.user_id) as user_ids
      from (
        select user_id, film_id, bool_or(is_linked) as is_linked
        from ${selectPairs(filmIds)} pair
        where user_id = any(${userIds}::uuid[])
        group by user_id, film_id
      ) pair
      join settings using (user_id)
      group by 1, 2, 3, 4, 5, 6, 7, 8, 9, 10
    ) cohort
  `.execute(transaction);
  return rows;
}
