import { sql } from 'kysely';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runWithLock } from '../database/locks';
import { selectLinks, selectTargetsOfFilms } from '../links/queries';
import type { ReconcileScope } from './planning/loadCohorts';
import { lockUsers, planReminders, reconcileReminders } from './reconcile';

// Small enough that a user's own write waits only briefly for a batch's locks.
const USER_FILM_PAIRS_PER_BATCH = 1000;
const CONCURRENT_BATCHES = 3;

/** Splits the users who are linked to a queued film, or have a reminder for one, into batches. */
async function listAffectedScopes(db: Database) {
  const { rows } = await sql<ReconcileScope>`
    select json_agg(distinct user_id) as "userIds", json_agg(distinct film_id) as "filmIds"
    from (
      select *, rank() over (order by user_id) / ${sql.lit(USER_FILM_PAIRS_PER_BATCH)} as batch_index
      from (
        select user_id, film_id::text from ${selectLinks(selectTargetsOfFilms(sql`film_changes`))} link
        union
        select user_id, film_id from reminders
        where film_id = any(array(select film_id::text from film_changes)) and due_at is not null
      ) pair
    ) numbered
    group by batch_index
  `.execute(db);
  return rows;
}

async function listQueuedVersions(db: Database) {
  const rows = await db
    .selectFrom('film_changes')
    .select('version')
    .distinct()
    .execute();
  return rows.map(row => row.version);
}

export function reconcileQueuedFilms(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  scope: ReconcileScope,
) {
  return db.transaction().execute(async transaction => {
    // The films stay queued until a later, durable commit, so a lost batch is simply redone.
    await sql`set local synchronous_commit = off`.execute(transaction);
    await lockUsers(transaction, scope.userIds);
    await reconcileReminders(transaction, scope, 'catalogue', clock.now());
  });
}

/** Reconciles every user affected by the queued film changes. Safe to repeat after a crash. */
export async function processFilmChanges({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>) {
  await runWithLock(db, 'filmChanges', async () => {
    const versions = await listQueuedVersions(db);
    if (versions.length === 0) return;
    await pMap(
      await listAffectedScopes(db),
      scope => reconcileQueuedFilms({ db, clock }, scope),
      { concurrency: CONCURRENT_BATCHES },
    );
    await sql`delete from film_changes where version = any(${versions})`.execute(
      db,
    );
  });
}

/** Counts the users whom the queued film changes alert at once, without writing anything. */
export async function countAlertedUsers(transaction: Database, now: Date) {
  let userCount = 0;
  for (const scope of await listAffectedScopes(transaction)) {
    const plans = await planReminders(transaction, scope, 'catalogue', now);
    const alertedUserIds = plans
      .filter(plan =>
        plan.upserts.some(({ fire_at }) => fire_at <= now.getTime()),
      )
      .flatMap(plan => plan.user_ids);
    userCount += new Set(alertedUserIds).size;
  }
  return userCount;
}
