import { DEFAULT_REMINDER_TIME, type Entitlement } from '@forereel/core';
import { sql } from 'kysely';
import pg from 'pg';
import { runUserWrite } from '../alerts/userWrites';
import type { ServerContext, VerifiedPurchase } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';

async function verifyReceipt(
  { receiptVerifier, logger }: ServerContext,
  receipt: string,
) {
  if (!receiptVerifier) {
    throw new ApiError('not_configured', 'Forereel Pro is not on sale yet.');
  }
  try {
    return await receiptVerifier.verify(receipt);
  } catch (error) {
    logger.error({ err: error }, 'The receipt verifier failed');
    throw new ApiError('unavailable', 'We could not check your purchase.');
  }
}

/** Stores `purchase` unless the user already has one that lasts longer. */
async function storePurchase(
  transaction: Database,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement> {
  const row = {
    tier: 'pro' as const,
    expires_at: purchase.expiresAt,
    source_ref: purchase.sourceRef,
  };
  await transaction
    .insertInto('entitlements')
    .values({ user_id: userId, ...row })
    .onConflict(conflict =>
      conflict
        .column('user_id')
        .doUpdateSet(row)
        .where(
          sql<boolean>`coalesce(excluded.expires_at, 'infinity') > entitlements.expires_at`,
        ),
    )
    .execute();
  const { tier, expires_at } = await transaction
    .selectFrom('entitlements')
    .select(['tier', 'expires_at'])
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return { tier, expires_at: expires_at?.toISOString() ?? null };
}

export async function claimPurchase(
  context: ServerContext,
  viewer: Viewer,
  receipt: string,
) {
  const purchase = await verifyReceipt(context, receipt);
  if (!purchase) {
    throw new ApiError(
      'invalid_receipt',
      'The store did not confirm that purchase.',
    );
  }
  if (purchase.expiresAt && purchase.expiresAt <= viewer.now) {
    throw new ApiError('invalid_receipt', 'That subscription has ended.');
  }
  try {
    return await runUserWrite(context.db, viewer, transaction =>
      storePurchase(transaction, viewer.userId, purchase),
    );
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.constraint === 'entitlements_source_ref_key'
    ) {
      throw new ApiError(
        'receipt_in_use',
        'That subscription belongs to another Forereel account.',
      );
    }
    throw error;
  }
}

export async function downgradeExpiredEntitlements({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>) {
  const now = clock.now();
  const isExpired = sql<boolean>`tier = 'pro' and expires_at <= ${now}`;
  const expired = await db
    .selectFrom('entitlements')
    .select('user_id')
    .where(isExpired)
    .execute();
  for (const { user_id: userId } of expired) {
    await runUserWrite(db, { userId, now }, transaction =>
      sql`
        with downgraded as (
          update entitlements set tier = 'free' where user_id = ${userId} and ${isExpired} returning user_id
        )
        update settings set reminder_time = ${DEFAULT_REMINDER_TIME}
        where user_id = (select user_id from downgraded)
      `.execute(transaction),
    );
  }
}
