import type { Entitlement } from '@forereel/core';
import { sql } from 'kysely';
import pg from 'pg';
import { runUserWrite } from '../alerts/userWrites';
import type { ServerContext, VerifiedPurchase } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';
import { verifyReceipt } from './verifyReceipt';

/** Stores `purchase` unless the user already has one that lasts longer. */
async function storePurchase(
  transaction: Database,
  userId: string,
  purchase: VerifiedPurchase,
  receipt: string,
): Promise<Entitlement> {
  const row = {
    tier: 'pro' as const,
    expires_at: purchase.expiresAt,
    source_ref: purchase.sourceRef,
    receipt,
    next_verification_at: purchase.expiresAt,
  };
  await transaction
    .insertInto('entitlements')
    .values({ user_id: userId, ...row })
    .onConflict(conflict =>
      conflict
        .column('user_id')
        .doUpdateSet(row)
        .where(
          sql<boolean>`coalesce(excluded.expires_at, 'infinity') >= entitlements.expires_at`,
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
      storePurchase(transaction, viewer.userId, purchase, receipt),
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
