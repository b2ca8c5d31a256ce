import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Serializes the transactions that name `key`, so that parallel requests cannot pass a limit. */
export async function acquireKeyLock(transaction: Database, key: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    transaction,
  );
}
