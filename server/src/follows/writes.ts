import type { WriteMetadata } from '@forereel/core';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';

/** Caps updated_at at `now`, so a device whose clock is ahead cannot freeze a record. */
export function getWriteTime({ updated_at }: WriteMetadata, now: Date) {
  return updated_at && new Date(updated_at) < now ? new Date(updated_at) : now;
}

/** Records the write's idempotency key, and returns false if it was already applied. */
export async function registerWrite(
  transaction: Database,
  viewer: Viewer,
  { write_id }: WriteMetadata,
) {
  if (!write_id) return true;
  const inserted = await transaction
    .insertInto('applied_writes')
    .values({ user_id: viewer.userId, write_id, applied_at: viewer.now })
    .onConflict(conflict => conflict.doNothing())
    .returning('write_id')
    .executeTakeFirst();
  return inserted !== undefined;
}
