import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getWriteTime } from '../follows/writes';

/** Records the time of a session's change of settings, and returns false if it has already made a later one. */
export async function registerSettingsUpdate(
  transaction: Database,
  sessionHash: Buffer,
  updated_at: string | undefined,
  now: Date,
) {
  const updatedAt = getWriteTime({ updated_at }, now);
  // A stored time can be ahead of this server's clock, and a current update must still win.
  const storedAt = sql<Date>`least(coalesce(settings_updated_at, '-infinity'), ${now})`;
  const { numUpdatedRows } = await transaction
    .updateTable('sessions')
    .set({ settings_updated_at: updatedAt })
    .where('token_hash', '=', sessionHash)
    .where(storedAt, '<=', updatedAt)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
