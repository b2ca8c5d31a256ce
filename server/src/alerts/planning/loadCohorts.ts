import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import {
  selectCurrentSale,
  selectFilmDates,
  selectReReleases,
} from '../../films/summaries';
import { selectLinks, selectTargetsOfFilms } from '../../links/queries';
import { selectIsPro, selectReminderTime } from '../../users/tier';
import { SALE_EVENT_KEY } from '../recordChanges';
import { IS_UNSENT } from '../unsent';
import type { Cohort } from './types';

export interface ReconcileScope {
  userIds: string[];
  /** The ids, or an SQL expression that yields their array. */
  filmIds: string[] | RawBuilder<unknown>;
}

function toEpochMs(column: string) {
  return sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;
}

/** Rows of (user_id, film_id, is_linked) in `scope` that are linked or have an unsent reminder. */
function selectPairs({ userIds, filmIds }: ReconcileScope) {
  const sortedUserIds = userIds.toSorted();
  // The id range is one index probe per target, where the id list would be one per user.
  // "is true" keeps both lists as hashed filters rather than joins.
  return sql`(
    with scope as materialized (select unnest(${filmIds}::text[]) collate "C" as film_id)
    select user_id, film_id, bool_or(is_linked) as is_linked
    from (
      select user_id, film_id::text, true as is_linked
      from ${selectLinks(selectTargetsOfFilms(sql`scope`))} link
      where user_id between ${sortedUserIds[0]} and ${sortedUserIds.at(-1)}
      union all
      select user_id, film_id, false from reminders
      where user_id = any(${userIds}::uuid[]) and ${IS_UNSENT}
    ) pair
    where (user_id in (select unnest(${userIds}::uuid[])) and film_id in (select film_id from scope)) is true
    group by user_id, film_id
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

/** A cohort's users have identical unsent reminders, so only those of its first user are read. */
const COHORT_UNSENT = sql`to_json(array(
  select json_build_object(
    'kind', kind, 'event_key', event_key, 'details', details,
    'fire_at', ${toEpochMs('fire_at')}, 'expires_at', ${toEpochMs('expires_at')}
  )
  from reminders
  where user_id = (cohort.user_ids ->> 0)::uuid and film_id = cohort.film_id and ${IS_UNSENT}
))`;

export async function loadCohorts(
  transaction: Database,
  scope: ReconcileScope,
  now: Date,
) {
  const { rows } = await sql<Cohort>`
    select cohort.*, ${selectFilmFacts(now)} as film, ${COHORT_UNSENT} as unsent
    from (
      select
        pair.film_id, pair.is_linked,
        settings.country, settings.timezone, settings.alerts, settings.reconciled_version,
        ${selectIsPro(now)} as is_pro,
        ${selectReminderTime(now)} as reminder_time,
        (select dates from known_dates where user_id = pair.user_id and film_id = pair.film_id) as known_dates,
        (
          select sha256(string_agg(record_send((kind, event_key, fire_at, expires_at, details)), ''))
          from reminders where user_id = pair.user_id and film_id = pair.film_id and ${IS_UNSENT}
        ) as unsent_digest,
        json_agg(pair.user_id) as user_ids
      from ${selectPairs(scope)} pair
      cross join lateral (select * from settings where user_id = pair.user_id limit 1) settings
      group by 1, 2, 3, 4, 5, 6, 7, 8, 9, 10
    ) cohort
  `.execute(transaction);
  return rows;
}
