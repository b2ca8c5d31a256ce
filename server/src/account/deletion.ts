import type { MailedProof } from '@forereel/core';
import { lockUsers } from '../alerts/reconcile';
import { deleteAlertRecords } from '../alerts/retention';
import { queueAppleRequest } from '../auth/appleRequests';
import { redeemProof } from '../auth/redemption';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';

export async function deleteAccount(
  transaction: Database,
  userId: string,
  now: Date,
) {
  await lockUsers(transaction, [userId]);
  await deleteAlertRecords(transaction, userId);
  const user = await transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning(['email', 'apple_subject', 'apple_refresh_token'])
    .executeTakeFirst();
  if (!user) return;

  // These tables have no foreign key to users; the rest cascade.
  for (const table of ['sign_in_codes', 'wrong_codes'] as const) {
    await transaction
      .deleteFrom(table)
      .where('email', '=', user.email)
      .execute();
  }
  if (user.apple_subject && user.apple_refresh_token) {
    await queueAppleRequest(
      transaction,
      {
        apple_subject: user.apple_subject,
        type: 'revoke_token',
        credential: user.apple_refresh_token,
      },
      now,
    );
  }
}

/** Deletes the account, if there is one, of the address that `proof` was mailed to. */
export async function deleteAccountByProof(
  { db, clock }: ServerContext,
  proof: MailedProof,
) {
  const now = clock.now();
  const result = await db.transaction().execute(async transaction => {
    const email = await redeemProof(transaction, proof, 'delete_account', now);
    if (email instanceof ApiError) return email;
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (user) await deleteAccount(transaction, user.id, now);
    return { email, wasDeleted: user !== undefined };
  });
  if (result instanceof ApiError) throw result;
  return result;
}

export async function isAccountDeleted(db: Database, userId: string) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return !user;
}
