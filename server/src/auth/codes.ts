import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@forereel/core';
import type { Database } from '../database/connection';
import type { CodePurpose } from '../database/tables';
import { ApiError } from '../http/errors';
import { addMilliseconds, MINUTE_MS } from '../time/durations';
import { acquireKeyLock } from './keyLock';
import { generateToken, hashToken } from './tokens';

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_UNUSED_CODES_PER_ADDRESS = 5;

/** The unused, unexpired codes for `purpose`, newest first. */
export function selectCodes(db: Database, purpose: CodePurpose, now: Date) {
  return db
    .selectFrom('sign_in_codes')
    .select(['email', 'code_hash'])
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .orderBy('id', 'desc');
}

/** Stores a code and a link token, either of which proves access to `email`. */
export async function createCode(
  db: Database,
  email: string,
  purpose: CodePurpose,
  now: Date,
) {
  const token = generateToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await db.transaction().execute(async transaction => {
    await acquireKeyLock(transaction, email);
    const codes = await selectCodes(transaction, purpose, now)
      .where('email', '=', email)
      .execute();
    if (codes.length >= MAX_UNUSED_CODES_PER_ADDRESS) {
      throw new ApiError(
        'rate_limited',
        'We have just sent several emails to that address. Use the latest one.',
        { has_unused_mail: true },
      );
    }
    await transaction
      .insertInto('sign_in_codes')
      .values({
        email,
        purpose,
        token_hash: hashToken(token),
        code_hash: hashToken(email + code),
        expires_at: addMilliseconds(now, CODE_LIFETIME_MS),
      })
      .execute();
  });
  return { code, token };
}

export async function deleteCode(db: Database, token: string) {
  await db
    .deleteFrom('sign_in_codes')
    .where('token_hash', '=', hashToken(token))
    .execute();
}
