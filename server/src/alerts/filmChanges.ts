import { sql } from 'kysely';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runWithLock } from '../database/locks';
import { listAffectedScopes } from './affectedUsers';
import {
  lockUsers,
  reconcileFilmChanges,
  type ReconcileScope,
} from './reconcile';

const CONCURRENT_BATCHES = 3;

/** Listing every affected user takes a while, so a small range goes first and delivery starts on it. */
const USER_RANGES = [
  {
    first: '00000000-0000-0000-0000-000000000000',
    last: '00ffffff-ffff-ffff-ffff-ffffffffffff',
  },
  {
    first: '01000000-0000-0000-0000-000000000000',
    last: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  },
];

async function listQueuedVersions(db: Database) {
  const rows = await db
    .selectFrom('film_changes')
    .select('version')
    .distinct()
    .execute();
  return rows.map(row => row.version);
}

/** Raising the users' reconciled_version releases their reminders for delivery. */
function reconcileQueuedFilms(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  scope: ReconcileScope,
  version: number,
) {
  return db.transaction().execute(async transaction => {
    // The films stay queued until a later, durable commit, so a lost batch is simply redone.
    await sql`set local synchronous_commit = off`.execute(transaction);
    await lockUsers(transaction, scope.userIds);
    await reconcileFilmChanges(transaction, scope, clock.now());
    await transaction
      .updateTable('settings')
      .set({ reconciled_version: version })
      .where(eb => eb('user_id', '=', eb.fn.any(eb.val(scope.userIds))))
      .where('reconciled_version', '<', version)
      .execute();
  });
}

/** Reconciles every user affected by the queued film changes. Safe to repeat after a crash. */
export async function processFilmChanges({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>) {
  if ((await listQueuedVersions(db)).length === 0) return;
  await runWithLock(db, 'filmChanges', async () => {
    const versions = await listQueuedVersions(db);
    if (versions.length === 0) return;
    for (const range of USER_RANGES) {
      await pMap(
        await listAffectedScopes(db, range),
        scope =>
          reconcileQueuedFilms({ db, clock }, scope, Math.max(...versions)),
        { concurrency: CONCURRENT_BATCHES },
      );
    }
    await sql`delete from film_changes where version = any(${versions})`.execute(
      db,
    );
  });
}
