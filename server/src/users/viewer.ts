import { type InferResult, sql } from 'kysely';
import { queryBuilder } from '../database/compiledQuery';
import type { Viewer } from '../http/types';
import { toLocalDay } from '../time/zones';
import { selectIsPro } from './tier';

/** Read with the session, so that checking a server's caches costs no further round trip. */
const CATALOGUE_VERSION = sql<string>`concat(
  (select imported_at from last_import),
  (select token from search_revisions order by revision desc limit 1)
)`;

/** The input of toViewer for every user. Narrow it by `settings.user_id`. */
export function selectViewers(db = queryBuilder) {
  return db
    .selectFrom('settings')
    .select([
      'settings.user_id',
      'settings.country',
      'settings.timezone',
      selectIsPro().as('is_pro'),
      CATALOGUE_VERSION.as('catalogue_version'),
    ]);
}

export function toViewer(
  row: InferResult<ReturnType<typeof selectViewers>>[number],
  now: Date,
): Viewer {
  return {
    userId: row.user_id,
    country: row.country,
    timezone: row.timezone,
    isPro: row.is_pro,
    now,
    today: toLocalDay(now, row.timezone),
    catalogueVersion: row.catalogue_version,
  };
}
