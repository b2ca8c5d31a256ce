import { sql } from 'kysely';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { selectPairsOfFilms, type UserRange } from './planning/pairs';
import { planFilmChanges } from './reconcile';

// Small enough that a user's own write waits only briefly for a batch's locks.
const USER_FILM_PAIRS_PER_BATCH = 1000;

const ALL_USERS = {
  first: '00000000-0000-0000-0000-000000000000',
  last: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

const loadScopes = compileQuery((range: Placeholders<UserRange>) => {
  const queuedFilmIds = sql<
    string[]
  >`array(select distinct film_id from film_changes)`;
  const numberedPairs = queryBuilder
    .selectFrom(selectPairsOfFilms(queuedFilmIds, range).as('pair'))
    .select([
      'user_id',
      'film_id',
      sql`rank() over (order by user_id) / ${sql.lit(USER_FILM_PAIRS_PER_BATCH)}`.as(
        'batch_index',
      ),
    ])
    .groupBy(['user_id', 'film_id']);
  return queryBuilder
    .selectFrom(numberedPairs.as('pair'))
    .select([
      sql<string[]>`json_agg(distinct user_id)`.as('userIds'),
      sql<string[]>`json_agg(distinct film_id)`.as('filmIds'),
    ])
    .groupBy('batch_index');
});

/** Splits the users whom the queued film changes concern into batches. */
export function listAffectedScopes(db: Database, range: UserRange = ALL_USERS) {
  return loadScopes(db, range);
}

/** Counts the alerts that the queued film changes send at once, without writing anything. */
export async function countQueuedAlerts(transaction: Database, now: Date) {
  const counts = { userCount: 0, alertCount: 0 };
  for (const scope of await listAffectedScopes(transaction)) {
    const plans = await planFilmChanges(transaction, scope, now);
    const recipientIds = plans.flatMap(({ upserts, user_ids }) =>
      upserts.filter(alert => alert.fire_at <= now).flatMap(() => user_ids),
    );
    counts.alertCount += recipientIds.length;
    counts.userCount += new Set(recipientIds).size;
  }
  return counts;
}
