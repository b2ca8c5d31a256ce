import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { AppleRequests } from '../database/tables';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time/durations';

export const APPLE_REVOCATION_RETENTION_MS = 30 * DAY_MS;

const RETRY_POLICIES = {
  // Apple accepts an authorization code for five minutes.
  exchange_code: { intervalMs: MINUTE_MS, lifetimeMs: 5 * MINUTE_MS },
  revoke_token: {
    intervalMs: 30 * MINUTE_MS,
    lifetimeMs: APPLE_REVOCATION_RETENTION_MS,
  },
};

type AppleRequest = Pick<
  Selectable<AppleRequests>,
  'apple_subject' | 'type' | 'credential'
>;

/** Replaces the subject's queued request: a late revocation would also end a newer sign-in. */
export async function queueAppleRequest(
  transaction: Database,
  request: AppleRequest,
  now: Date,
) {
  const row = {
    ...request,
    next_attempt_at: now,
    expires_at: addMilliseconds(now, RETRY_POLICIES[request.type].lifetimeMs),
  };
  await transaction
    .insertInto('apple_requests')
    .values(row)
    .onConflict(conflict => conflict.column('apple_subject').doUpdateSet(row))
    .execute();
}

/** Schedules the retry of the next due request, which also hides it from other servers. */
function claimRequest(db: Database, now: Date) {
  return db.transaction().execute(async transaction => {
    const request = await transaction
      .selectFrom('apple_requests')
      .select(['apple_subject', 'type', 'credential'])
      .where('next_attempt_at', '<=', now)
      .where('expires_at', '>', now)
      .orderBy('expires_at')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!request) return undefined;
    const { intervalMs } = RETRY_POLICIES[request.type];
    await transaction
      .updateTable('apple_requests')
      .set({ next_attempt_at: addMilliseconds(now, intervalMs) })
      .where('apple_subject', '=', request.apple_subject)
      .execute();
    return request;
  });
}

async function storeRefreshToken(
  db: Database,
  { apple_subject }: AppleRequest,
  token: string,
  now: Date,
) {
  const user = await db
    .updateTable('users')
    .set({ apple_refresh_token: token })
    .where('apple_subject', '=', apple_subject)
    .returning('id')
    .executeTakeFirst();
  // The account was deleted before its code had been exchanged.
  if (!user) {
    await queueAppleRequest(
      db,
      { apple_subject, type: 'revoke_token', credential: token },
      now,
    );
  }
}

/** Sends one queued request to Apple. Resolves to false when none is due. */
export async function sendNextAppleRequest({
  db,
  clock,
  logger,
  appleTokenClient,
}: ServerContext) {
  const request = appleTokenClient && (await claimRequest(db, clock.now()));
  if (!request) return false;
  try {
    if (request.type === 'exchange_code') {
      const token = await appleTokenClient.exchangeCode(request.credential);
      await storeRefreshToken(db, request, token, clock.now());
    } else {
      await appleTokenClient.revokeToken(request.credential);
    }
    await db
      .deleteFrom('apple_requests')
      .where(({ and }) => and(request))
      .execute();
  } catch (error) {
    logger.error(
      { err: error, type: request.type },
      'A request to Apple failed',
    );
  }
  return true;
}
