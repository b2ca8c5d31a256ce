import type { Device } from '@forereel/core';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';

export async function unregisterDevice(db: Database, sessionHash: Buffer) {
  await db
    .deleteFrom('devices')
    .where('session_hash', '=', sessionHash)
    .execute();
}

/** Registers the token, taking it from any other account that holds it. */
export async function registerDevice(
  db: Database,
  viewer: Viewer,
  sessionHash: Buffer,
  device: Device,
) {
  const row = {
    ...device,
    user_id: viewer.userId,
    session_hash: sessionHash,
    updated_at: viewer.now,
  };
  await db
    .insertInto('devices')
    .values(row)
    .onConflict(conflict => conflict.column('push_token').doUpdateSet(row))
    .execute();
}
