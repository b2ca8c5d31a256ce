import { DEFAULT_REMINDER_TIME } from '@forereel/core';
import type { NotNull, Updateable } from 'kysely';
import pMap from 'p-map';
import { runUserWrite } from '../alerts/userWrites';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Entitlements } from '../database/tables';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time/durations';
import { verifyReceipt } from './verifyReceipt';

/** How long after its expiry a subscription may still prove renewed. */
const GRACE_PERIOD_MS = 3 * DAY_MS;
const RETRY_INTERVAL_MS = 10 * MINUTE_MS;
const BATCH_SIZE = 4;

type Subscription = Awaited<ReturnType<typeof claimSubscriptions>>[number];

/** Schedules the retry of the next due subscriptions, which also hides them from other servers. */
function claimSubscriptions(db: Database, now: Date) {
  return db
    .with('due', query =>
      query
        .selectFrom('entitlements')
        .select('user_id')
        .where('next_verification_at', '<=', now)
        .orderBy('next_verification_at')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('entitlements')
    .from('due')
    .whereRef('entitlements.user_id', '=', 'due.user_id')
    .set({ next_verification_at: addMilliseconds(now, RETRY_INTERVAL_MS) })
    .returning(['entitlements.user_id', 'receipt', 'expires_at'])
    .$narrowType<{ expires_at: NotNull }>()
    .execute();
}

/** Resolves to the change that the store's answer calls for, or to null for none. */
async function decideUpdate(
  context: ServerContext,
  { receipt, expires_at }: Subscription,
  now: Date,
): Promise<Updateable<Entitlements> | null> {
  const purchase = receipt
    ? await verifyReceipt(context, receipt).catch(() => 'unknown' as const)
    : 'unknown';
  const isInGracePeriod = now < addMilliseconds(expires_at, GRACE_PERIOD_MS);
  if (purchase === 'unknown') {
    if (isInGracePeriod) return null;
    return {
      tier: 'free',
      next_verification_at: receipt ? addMilliseconds(now, DAY_MS) : null,
    };
  }
  if (!purchase || (purchase.expiresAt && purchase.expiresAt <= now)) {
    // A store can post a renewal late, so the retry stays scheduled.
    if (purchase && isInGracePeriod) return { tier: 'free' };
    return { tier: 'free', receipt: null, next_verification_at: null };
  }
  return {
    tier: 'pro',
    expires_at: purchase.expiresAt,
    next_verification_at: purchase.expiresAt,
  };
}

async function verifySubscription(
  context: ServerContext,
  subscription: Subscription,
  now: Date,
) {
  const update = await decideUpdate(context, subscription, now);
  if (!update) return;
  const userId = subscription.user_id;
  await runUserWrite(context.db, { userId, now }, async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('entitlements')
      .set(update)
      .where('user_id', '=', userId)
      // The app may have claimed a renewal while the store was being asked.
      .where('expires_at', '<=', now)
      .executeTakeFirstOrThrow();
    // Until a lapse is final the chosen time is kept, and returns with Pro.
    const isConfirmedLapse = numUpdatedRows > 0 && update.receipt === null;
    if (isConfirmedLapse) {
      await transaction
        .updateTable('settings')
        .set({ reminder_time: DEFAULT_REMINDER_TIME })
        .where('user_id', '=', userId)
        .execute();
    }
  });
}

/** Renews or ends a batch of expired subscriptions. Resolves to false when none is due. */
export async function verifyExpiredSubscriptions(context: ServerContext) {
  const now = context.clock.now();
  const subscriptions = await claimSubscriptions(context.db, now);
  await pMap(
    subscriptions,
    subscription => verifySubscription(context, subscription, now),
    { stopOnError: false },
  );
  return subscriptions.length > 0;
}
