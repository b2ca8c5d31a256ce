import { type AppleSignIn, emailSchema } from '@forereel/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { SECOND_MS } from '../time/durations';
import { findOrCreateUser } from '../users/identities';
import { verifyAppleJwt } from './appleJwt';
import { queueAppleRequest } from './appleRequests';
import { completeSignIn } from './signIn';
import { hashToken } from './tokens';

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

function createRejectionError() {
  return new ApiError(
    'unauthorized',
    'Apple could not confirm your sign-in. Try again.',
  );
}

async function resolveUserId(
  transaction: Database,
  claims: z.infer<typeof claimsSchema>,
  now: Date,
) {
  const existingUser = await transaction
    .selectFrom('users')
    .select('id')
    .where('apple_subject', '=', claims.sub)
    .executeTakeFirst();
  if (existingUser) return existingUser.id;

  if (claims.email && claims.email_verified) {
    const user = await findOrCreateUser(
      transaction,
      { email: claims.email },
      now,
    );
    if (!user.apple_subject) return user.id;
  }
  const user = await findOrCreateUser(
    transaction,
    { apple_subject: claims.sub },
    now,
  );
  return user.id;
}

export async function signInWithApple(
  context: ServerContext,
  request: AppleSignIn,
) {
  const { identity_token, nonce, authorization_code } = request;
  const claims = await verifyAppleJwt(context, identity_token, claimsSchema);
  const nonceHash = hashToken(nonce);
  if (claims?.nonce !== nonceHash.toString('hex')) throw createRejectionError();

  return completeSignIn(context, request, async (transaction, now) => {
    await transaction
      .insertInto('used_apple_nonces')
      .values({
        nonce_hash: nonceHash,
        expires_at: new Date(claims.exp * SECOND_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('nonce_hash')
      .executeTakeFirstOrThrow(() => createRejectionError());

    const userId = await resolveUserId(transaction, claims, now);
    await transaction
      .updateTable('users')
      .set({ apple_subject: claims.sub, apple_signed_in_at: now })
      .where('id', '=', userId)
      .execute();
    if (authorization_code && context.appleTokenClient) {
      await queueAppleRequest(
        transaction,
        {
          apple_subject: claims.sub,
          type: 'exchange_code',
          credential: authorization_code,
        },
        now,
      );
    }
    return userId;
  });
}
