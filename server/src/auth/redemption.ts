import type { MailedProof } from '@forereel/core';
import type { Database } from '../database/connection';
import type { CodePurpose } from '../database/tables';
import { ApiError } from '../http/errors';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { selectCodes } from './codes';
import { acquireKeyLock } from './keyLock';
import { hashToken } from './tokens';

export const WRONG_CODE_RETENTION_MS = DAY_MS;
const MAX_WRONG_CODES = 10;

export const REFUSAL_MESSAGES = {
  expiredLink: 'That link has expired or was already used. Ask for a new one.',
  expiredCode: 'That code has expired or was already used. Ask for a new one.',
  supersededCode: 'That code is from an earlier email. Use the latest one.',
  wrongCode: 'That code is wrong. Check it against the latest email.',
  tooManyAttempts:
    'Too many tries with a wrong code today. Use the link in the email instead.',
};

type Refusal = keyof typeof REFUSAL_MESSAGES;
type Outcome = { email: string } | { refusal: Refusal };

export function findLink(
  db: Database,
  token: string,
  purpose: CodePurpose,
  now: Date,
) {
  return selectCodes(db, purpose, now)
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
}

/** A token cannot be guessed, so no count of wrong codes applies to it. */
async function checkLink(
  transaction: Database,
  { token }: { token: string },
  purpose: CodePurpose,
  now: Date,
): Promise<Outcome> {
  const link = await findLink(transaction, token, purpose, now);
  if (link) {
    await acquireKeyLock(transaction, link.email);
    // A parallel request may have spent the token while this one waited for the lock.
    if (await findLink(transaction, token, purpose, now)) return link;
  }
  return { refusal: 'expiredLink' };
}

async function checkCode(
  transaction: Database,
  { email, code }: { email: string; code: string },
  purpose: CodePurpose,
  now: Date,
): Promise<Outcome> {
  await acquireKeyLock(transaction, email);
  const codes = await selectCodes(transaction, purpose, now)
    .where('email', '=', email)
    .execute();
  if (codes.length === 0) return { refusal: 'expiredCode' };

  const wrongCodes = await transaction
    .selectFrom('wrong_codes')
    .select('expires_at')
    .where('email', '=', email)
    .where('expires_at', '>', now)
    .execute();
  const remainingAttempts = MAX_WRONG_CODES - wrongCodes.length;
  if (remainingAttempts <= 0) return { refusal: 'tooManyAttempts' };

  const index = codes.findIndex(row =>
    row.code_hash.equals(hashToken(email + code)),
  );
  if (index === 0) return { email };

  await transaction
    .insertInto('wrong_codes')
    .values({
      email,
      expires_at: addMilliseconds(now, WRONG_CODE_RETENTION_MS),
    })
    .execute();
  if (remainingAttempts === 1) return { refusal: 'tooManyAttempts' };
  return { refusal: index > 0 ? 'supersededCode' : 'wrongCode' };
}

/**
 * Resolves to the address that `proof` was mailed to, having spent its codes for `purpose`.
 * A refusal is returned, not thrown: `transaction` must commit for a wrong code to count.
 */
export async function redeemProof(
  transaction: Database,
  proof: MailedProof,
  purpose: CodePurpose,
  now: Date,
) {
  const outcome =
    'code' in proof
      ? await checkCode(transaction, proof, purpose, now)
      : await checkLink(transaction, proof, purpose, now);
  if ('refusal' in outcome) {
    return new ApiError('invalid_code', REFUSAL_MESSAGES[outcome.refusal]);
  }
  await transaction
    .deleteFrom('sign_in_codes')
    .where('email', '=', outcome.email)
    .where('purpose', '=', purpose)
    .execute();
  return outcome.email;
}
