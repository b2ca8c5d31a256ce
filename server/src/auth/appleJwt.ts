import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const KEY_SERVER_ERROR_CODES = [
  'ERR_JOSE_GENERIC',
  'ERR_JWKS_TIMEOUT',
  'ERR_JWKS_INVALID',
];

export function createAppleKeySet(url = `${APPLE_ISSUER}/auth/keys`) {
  return createRemoteJWKSet(new URL(url));
}

/** Resolves to the claims of `token`, or to undefined unless Apple signed it for this app. */
export async function verifyAppleJwt<Claims>(
  { config, clock, logger, getAppleKey }: ServerContext,
  token: string,
  claimsSchema: z.ZodType<Claims>,
) {
  if (!config.APPLE_CLIENT_ID) {
    throw new ApiError(
      'not_configured',
      'Sign in with Apple is not available. Use your email instead.',
    );
  }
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
