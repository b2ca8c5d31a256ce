import type { SignInOptions } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { addMilliseconds } from '../time/durations';
import { CODE_LIFETIME_MS } from './codes';
import { acquireKeyLock } from './keyLock';
import { createSession, deleteSession } from './sessions';
import { hashToken } from './tokens';

/** Spends a single-use credential, and resolves to its user's id or to the refusal. */
type RedeemCredential = (
  transaction: Database,
  now: Date,
) => Promise<string | ApiError>;

/** Makes `redeem` succeed again, without running, for a repeat of the same `request`. */
function makeIdempotent(
  redeem: RedeemCredential,
  request: object,
): RedeemCredential {
  const requestHash = hashToken(JSON.stringify(request));
  return async (transaction, now) => {
    // A slow request may still be running when its repeat arrives.
    await acquireKeyLock(transaction, requestHash.toString('hex'));
    const completed = await transaction
      .selectFrom('completed_sign_ins')
      .select(['user_id', 'expires_at'])
      .where('request_hash', '=', requestHash)
      .executeTakeFirst();
    if (completed && completed.expires_at > now) return completed.user_id;

    const userId = await redeem(transaction, now);
    if (userId instanceof ApiError) return userId;
    await transaction
      .insertInto('completed_sign_ins')
      .values({
        request_hash: requestHash,
        user_id: userId,
        expires_at: addMilliseconds(now, CODE_LIFETIME_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return userId;
  };
}

/** Creates a session for the user whom `redeem` identifies from the credentials in `request`. */
export async function completeSignIn(
  { db, clock }: ServerContext,
  { previous_token, ...request }: SignInOptions,
  redeem: RedeemCredential,
) {
  const now = clock.now();
  const identifyUser = request.attempt_id
    ? makeIdempotent(redeem, request)
    : redeem;
  const result = await db.transaction().execute(async transaction => {
    const userId = await identifyUser(transaction, now);
    if (userId instanceof ApiError) return userId;
    if (previous_token) await deleteSession(transaction, previous_token);
    return createSession(transaction, userId, now);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
