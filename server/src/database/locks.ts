import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { runWithHeartbeat } from '../time/heartbeat';
import { type Database, IDLE_TRANSACTION_TIMEOUT_MS } from './connection';

const RETRY_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = IDLE_TRANSACTION_TIMEOUT_MS / 5;

/** PostgreSQL advisory lock keys. Every lock is released when its transaction ends. */
export const LOCK_KEYS = {
  catalogueImport: 1,
  catalogueCommit: 2,
  catalogueInbox: 3,
  filmChanges: 4,
  reminderClaim: 5,
} as const;

type LockName = keyof typeof LOCK_KEYS;

async function tryLock(transaction: Database, name: LockName) {
  const { is_acquired } = await transaction
    .selectNoFrom(({ fn, val }) =>
      fn<boolean>('wait_briefly_for_lock', [val(LOCK_KEYS[name])]).as(
        'is_acquired',
      ),
    )
    .executeTakeFirstOrThrow();
  return is_acquired;
}

/**
 * Takes the lock exclusively, however long that takes. A waiting exclusive request
 * blocks every later shared one, so it leaves the queue between attempts.
 */
export async function acquireLock(transaction: Database, name: LockName) {
  if (name === 'catalogueCommit') {
    // This lock blocks users' writes, so an import loses its longer timeout.
    await sql`set local idle_in_transaction_session_timeout = ${sql.lit(IDLE_TRANSACTION_TIMEOUT_MS)}`.execute(
      transaction,
    );
  }
  while (!(await tryLock(transaction, name))) await sleep(RETRY_DELAY_MS);
}

/** Runs `task` while a separate connection holds the lock. A frozen process loses it. */
export function runWithLock<Result>(
  db: Database,
  name: LockName,
  task: () => Promise<Result>,
) {
  return db.transaction().execute(async transaction => {
    await acquireLock(transaction, name);
    return runWithHeartbeat(
      HEARTBEAT_INTERVAL_MS,
      () => sql`select`.execute(transaction),
      task,
    );
  });
}
