import { STREAMING_OFFER_KINDS } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';
import { getFirstAlertDay } from './planning/pairs';

/** Queues those of the temporary table changed_films that can have news for someone. */
export async function queueFilmChanges(transaction: Database, now: Date) {
  await sql`
    with next as (select nextval('catalogue_versions')::int as version),
    offers as (
      select distinct film_id, country, service_name from watch_offers join changed_films using (film_id)
      where kind in (${sql.join(STREAMING_OFFER_KINDS.map(sql.lit))})
    ),
    added as (
      insert into streaming_history (film_id, country, service_name, added_version)
      select film_id, country, service_name, version from offers, next
      on conflict (film_id, country, service_name) do update
      set added_version = excluded.added_version, removed_version = null
      where streaming_history.removed_version is not null
      returning film_id
    ),
    removed as (
      update streaming_history history set removed_version = (select version from next)
      where film_id in (select film_id from changed_films) and removed_version is null and not exists (
        select from offers
        where (film_id, country, service_name) = (history.film_id, history.country, history.service_name)
      )
    )
    insert into film_changes (film_id, version)
    select film_id, version from next, (
      select film_id from added
      union
      select film_id from changed_films join active_film_targets using (film_id)
      where target_type = 'film' and last_event_day >= ${getFirstAlertDay(now)}
      union
      select film_id from changed_films where not exists (select from films where id = film_id)
    ) affected
  `.execute(transaction);
}

/**
 * Queues changed_films in a transaction that will commit. Only brief steps may
 * follow it, because it blocks users' writes until the commit.
 */
export async function recordFilmChanges(transaction: Database, now: Date) {
  await queueFilmChanges(transaction, now);
  // Every user write now either commits before this transaction or reads its result.
  await acquireLock(transaction, 'catalogueCommit');
}

/** The hourly safety net: requeues every film whose ticket sale opens around `now`. */
export async function requeueTicketSales(db: Database, now: Date) {
  await db.transaction().execute(async transaction => {
    await acquireLock(transaction, 'catalogueImport');
    await sql`
      create temporary table changed_films on commit drop as
      select distinct film_id from ticket_sales
      where on_sale_at - ${sql.lit(now.toISOString())}::timestamptz between '-1 day' and '1 day'
    `.execute(transaction);
    await recordFilmChanges(transaction, now);
  });
}
