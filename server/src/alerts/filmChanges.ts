import { isCountdownKind } from '@forereel/core';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runWithLock } from '../database/locks';
import { selectPairs } from './planning/loadCohorts';
import {
  lockUsers,
  planReminders,
  QUEUED_FILM_IDS,
  reconcileReminders,
} from './reconcile';

// Small enough that a user's own write waits only briefly for a batch's locks.
const USERS_PER_BATCH = 1000;
const CONCURRENT_BATCHES = 3;

async function listAffectedUserBatches(db: Database) {
  const { rows } = await sql<{ user_id: string }>`
    select distinct user_id from ${selectPairs(QUEUED_FILM_IDS)} pair order by user_id
  `.execute(db);
  return chunk(
    rows.map(row => row.user_id),
    USERS_PER_BATCH,
  );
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
  userIds: string[],
) {
  return db.transaction().execute(async transaction => {
    await lockUsers(transaction, userIds);
    await reconcileReminders(
      transaction,
      { userIds, filmIds: QUEUED_FILM_IDS },
      'catalogue',
      clock.now(),
    );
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
      await listAffectedUserBatches(db),
      userIds => reconcileQueuedFilms({ db, clock }, userIds),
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
  for (const userIds of await listAffectedUserBatches(transaction)) {
    const plans = await planReminders(
      transaction,
      { userIds, filmIds: QUEUED_FILM_IDS },
      'catalogue',
      now,
    );
    const alertedUserIds = plans
      .filter(plan =>
        plan.upserts.some(
          ({ kind, fire_at }) =>
            !isCountdownKind(kind) && fire_at <= now.getTime(),
        ),
      )
      .flatMap(plan => plan.user_ids);
    userCount += new Set(alertedUserIds).size;
  }
  return userCount;
}
