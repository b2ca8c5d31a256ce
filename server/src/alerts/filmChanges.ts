import { sql } from 'kysely';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runWithLock } from '../database/locks';
import { countQueuedAlerts, listAffectedScopes } from './affectedUsers';
import {
  lockUsers,
  reconcileFilmChanges,
  type ReconcileScope,
} from './reconcile';

const CONCURRENT_BATCHES = 3;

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
    await reconcileFilmChanges(transaction, scope, clock.now());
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

export async function countAlertedUsers(transaction: Database, now: Date) {
  return (await countQueuedAlerts(transaction, now)).userCount;
}
