import { type AppleSignIn, emailSchema } from '@forereel/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { SECOND_MS } from '../time/durations';
import { findOrCreateUser } from '../users/identities';
import { createSession } from './sessions';
import { hashToken } from './tokens';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const KEY_SERVER_ERROR_CODES = [
  'ERR_JOSE_GENERIC',
  'ERR_JWKS_TIMEOUT',
  'ERR_JWKS_INVALID',
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

export function createAppleKeySet(url = `${APPLE_ISSUER}/auth/keys`) {
  return createRemoteJWKSet(new URL(url));
}

function createRejectionError() {
  return new ApiError(
    'unauthorized',
    'Apple could not confirm your sign-in. Try again.',
  );
}

async function verifyIdentityToken(
  { config, clock, logger, getAppleKey }: ServerContext,
  token: string,
) {
  try {
    const { payload } = await jwtVerify(token, getAppleKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: config.APPLE_CLIENT_ID,
      currentDate: clock.now(),
    });
    return claimsSchema.safeParse(payload).data;
  } catch (error) {
    if (
      error instanceof errors.JOSEError &&
      !KEY_SERVER_ERROR_CODES.includes(error.code)
    ) {
      return undefined;
    }
    logger.error({ err: error }, "Fetching Apple's signing keys failed");
    throw new ApiError(
      'unavailable',
      'We could not reach Apple. Try again in a moment.',
    );
  }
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
    if (!user.apple_subject) {
      await transaction
        .updateTable('users')
        .set({ apple_subject: claims.sub })
        .where('id', '=', user.id)
        .execute();
      return user.id;
    }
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
  { identity_token, nonce }: AppleSignIn,
) {
  if (!context.config.APPLE_CLIENT_ID) {
    throw new ApiError(
      'not_configured',
      'Sign in with Apple is not available. Use your email instead.',
    );
  }
  const claims = await verifyIdentityToken(context, identity_token);
  const nonceHash = hashToken(nonce);
  if (claims?.nonce !== nonceHash.toString('hex')) throw createRejectionError();

  const now = context.clock.now();
  return context.db.transaction().execute(async transaction => {
    await transaction
      .insertInto('used_apple_nonces')
      .values({
        nonce_hash: nonceHash,
        expires_at: new Date(claims.exp * SECOND_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('nonce_hash')
      .executeTakeFirstOrThrow(() => createRejectionError());
    return createSession(
      transaction,
      await resolveUserId(transaction, claims, now),
      now,
    );
  });
}
