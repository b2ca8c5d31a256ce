import { sql } from 'kysely';
import type { Database } from './connection';

/** PostgreSQL advisory lock keys. Every lock is released when its transaction ends. */
export const LOCK_KEYS = {
  catalogueImport: 1,
  catalogueCommit: 2,
  catalogueInbox: 3,
  filmChanges: 4,
  reminderClaim: 5,
  migration: 6,
} as const;

type LockName = keyof typeof LOCK_KEYS;

export async function acquireLock(transaction: Database, name: LockName) {
  await sql`select pg_advisory_xact_lock(${LOCK_KEYS[name]})`.execute(
    transaction,
  );
}

/** Runs `task` while a separate connection holds the lock. */
export function runWithLock<Result>(
  db: Database,
  name: LockName,
  task: () => Promise<Result>,
) {
  return db.transaction().execute(async transaction => {
    await acquireLock(transaction, name);
    return task();
  });
}
