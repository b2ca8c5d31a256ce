import type { Device } from '@forereel/core';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';

export const MAX_DEVICES_PER_ACCOUNT = 50;

export async function unregisterDevice(db: Database, sessionHash: Buffer) {
  await db
    .deleteFrom('devices')
    .where('session_hash', '=', sessionHash)
    .execute();
}

export async function removeDevices(db: Database, devices: Device[]) {
  if (devices.length === 0) return;
  const tokens = devices.map(device => device.push_token);
  await db
    .deleteFrom('devices')
    .where(eb => eb('push_token', '=', eb.fn.any(eb.val(tokens))))
    .execute();
}

async function assertBelowDeviceLimit(
  transaction: Database,
  userId: string,
  device: Device,
) {
  // Concurrent registrations count in turn.
  await transaction
    .selectFrom('settings')
    .select('user_id')
    .where('user_id', '=', userId)
    .forUpdate()
    .execute();
  const otherDevices = await transaction
    .selectFrom('devices')
    .select('push_token')
    .where('user_id', '=', userId)
    .where('push_token', '<>', device.push_token)
    .execute();
  if (otherDevices.length >= MAX_DEVICES_PER_ACCOUNT) {
    throw new ApiError(
      'invalid_request',
      `An account can get notifications on up to ${MAX_DEVICES_PER_ACCOUNT} devices. Sign out on one to add another.`,
    );
  }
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
  await db.transaction().execute(async transaction => {
    await assertBelowDeviceLimit(transaction, viewer.userId, device);
    await transaction
      .insertInto('devices')
      .values(row)
      .onConflict(conflict => conflict.column('push_token').doUpdateSet(row))
      .execute();
  });
}
