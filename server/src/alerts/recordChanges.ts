import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';

/** Identifies the ticket sale aliased as `sale` by its opening time in epoch seconds. */
export const SALE_EVENT_KEY = sql`date_part('epoch', sale.on_sale_at)::bigint::text`;

/** A sale that opens less than this long after a known one is a correction of it. */
const SALE_CORRECTION_WINDOW = sql`interval '60 days'`;

/** Queues the temporary table changed_films for the reconciler. */
export async function queueFilmChanges(transaction: Database) {
  await sql`
    with next as (select nextval('catalogue_versions')::int as version),
    events as (
      select film_id, country, 'tickets'::reminder_kind as kind, ${SALE_EVENT_KEY} as event_key
      from ticket_sales sale
      where not exists (
        select from catalogue_events seen
        where (seen.film_id, seen.country) = (sale.film_id, sale.country)
          and case when seen.kind = 'tickets' then to_timestamp(seen.event_key::bigint) end
            > sale.on_sale_at - ${SALE_CORRECTION_WINDOW}
      )
      union all
      select film_id, country, 'rerelease', to_char(start_date, 'YYYY-MM-DD') from re_releases
      union all
      select film_id, country, 'streaming', service_name from watch_offers where kind = 'stream'
    ),
    first_seen as (
      insert into catalogue_events (film_id, country, kind, event_key, version)
      select film_id, country, kind, event_key, version
      from events join changed_films using (film_id), next
      on conflict do nothing
      returning film_id
    )
    insert into film_changes (film_id, version)
    select film_id, version from next, (
      select film_id from first_seen
      union
      select film_id from changed_films where film_id in (select film_id from active_film_targets)
      union
      select film_id from changed_films where film_id in (select film_id from reminders where due_at is not null)
    ) affected
  `.execute(transaction);
}

/**
 * Queues changed_films in a transaction that will commit. Only brief steps may
 * follow it, because it blocks users' writes until the commit.
 */
export async function recordFilmChanges(transaction: Database) {
  await queueFilmChanges(transaction);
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
    await recordFilmChanges(transaction);
  });
}
