import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type VerifySignIn } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { renderCard } from '../http/html';
import { addMilliseconds, MINUTE_MS } from '../time/durations';
import { findOrCreateUser } from '../users/identities';
import { createSession } from './sessions';
import { generateToken, hashToken } from './tokens';

const CODE_LIFETIME_MINUTES = 15;
const MAX_FAILED_ATTEMPTS = 5;
const MAX_UNUSED_CODES_PER_ADDRESS = 5;

/** Serializes requests and attempts per address, so parallel ones cannot pass a limit. */
async function lockAddress(transaction: Database, email: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(
    transaction,
  );
}

function selectUnusedCodes(db: Database, now: Date) {
  return db
    .selectFrom('sign_in_codes')
    .select(['email', 'token_hash', 'code_hash', 'failed_attempts'])
    .where('expires_at', '>', now);
}

function renderSignInMail(code: string, url: string) {
  const footnote = `The link and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask to sign in, you can ignore this email.`;
  return {
    subject: `${code} is your Forereel sign-in code`,
    text: `Open this link on your phone to sign in to Forereel:\n\n${url}\n\nOr enter this code in the app: ${code}\n\n${footnote}\n`,
    html: renderCard({
      heading: 'Your seat is ready',
      text: 'Open this email on your phone and tap the button.',
      action: { label: 'Sign in to Forereel', url },
      code,
      footnote,
    }),
  };
}

export async function sendSignInMail(
  { db, clock, config, mailer, logger }: ServerContext,
  email: string,
) {
  const now = clock.now();
  const token = generateToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

  await db.transaction().execute(async transaction => {
    await lockAddress(transaction, email);
    const codes = await selectUnusedCodes(transaction, now)
      .where('email', '=', email)
      .execute();
    if (codes.length >= MAX_UNUSED_CODES_PER_ADDRESS) {
      throw new ApiError(
        'rate_limited',
        `We have sent several emails to that address. Use the latest one, or try again in ${CODE_LIFETIME_MINUTES} minutes.`,
      );
    }
    await transaction
      .insertInto('sign_in_codes')
      .values({
        email,
        token_hash: hashToken(token),
        code_hash: hashToken(email + code),
        expires_at: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
      })
      .execute();
  });

  try {
    await mailer.send({
      to: email,
      ...renderSignInMail(
        code,
        `${config.PUBLIC_URL}/auth/link?token=${token}`,
      ),
    });
  } catch (error) {
    logger.error({ err: error }, 'Sending the sign-in mail failed');
    // An undelivered code must not count against the address's limit.
    await db
      .deleteFrom('sign_in_codes')
      .where('token_hash', '=', hashToken(token))
      .where('failed_attempts', '=', 0)
      .execute();
    throw new ApiError(
      'unavailable',
      'We could not send the email. Try again in a moment.',
    );
  }
}

async function findEmailByToken(db: Database, token: string, now: Date) {
  const code = await selectUnusedCodes(db, now)
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return code?.email;
}

/** Returns the address that `attempt` proves, having spent all of its codes. */
async function redeemCode(
  transaction: Database,
  attempt: VerifySignIn,
  now: Date,
) {
  const email =
    'email' in attempt
      ? attempt.email
      : await findEmailByToken(transaction, attempt.token, now);
  if (!email) return null;

  await lockAddress(transaction, email);
  const codes = await selectUnusedCodes(transaction, now)
    .where('email', '=', email)
    .where('failed_attempts', '<', MAX_FAILED_ATTEMPTS)
    .execute();
  const isMatch = codes.some(code =>
    'code' in attempt
      ? code.code_hash.equals(hashToken(email + attempt.code))
      : code.token_hash.equals(hashToken(attempt.token)),
  );
  if (isMatch) {
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email', '=', email)
      .execute();
    return email;
  }
  if ('code' in attempt) {
    await transaction
      .updateTable('sign_in_codes')
      .set(expression => ({
        failed_attempts: expression('failed_attempts', '+', 1),
      }))
      .where('email', '=', email)
      .execute();
  }
  return null;
}

export async function verifySignIn(
  { db, clock }: ServerContext,
  attempt: VerifySignIn,
) {
  const now = clock.now();
  // The error is thrown after the commit, which keeps the failed attempt counted.
  const session = await db.transaction().execute(async transaction => {
    const email = await redeemCode(transaction, attempt, now);
    if (!email) return null;
    const user = await findOrCreateUser(transaction, { email }, now);
    return createSession(transaction, user.id, now);
  });
  if (session) return session;
  throw new ApiError(
    'invalid_code',
    'code' in attempt
      ? 'That code is wrong or has expired. Check it, or ask for a new one.'
      : 'That link has expired or was already used. Ask for a new one.',
  );
}
