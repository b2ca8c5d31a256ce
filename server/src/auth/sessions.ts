import type { Session } from '@forereel/core';
import type { ServerContext } from '../context';
import { compileQuery, type Placeholders } from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { createUnauthorizedError } from '../http/errors';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { selectViewers, toViewer } from '../users/viewer';
import { generateToken, hashToken } from './tokens';

/** A session expires this long after its last use. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export async function createSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<Session> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  return { token, user_id: userId };
}

export function parseBearerToken(authorization = '') {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

const loadSession = compileQuery(
  ({ sessionHash }: Placeholders<{ sessionHash: Buffer }>) =>
    selectViewers()
      .innerJoin('sessions', 'sessions.user_id', 'settings.user_id')
      .select('sessions.expires_at')
      .where('token_hash', '=', sessionHash),
);

export async function authenticateRequest(
  { db, clock }: ServerContext,
  authorization?: string,
) {
  const now = clock.now();
  const sessionHash = hashToken(parseBearerToken(authorization));
  const [session] = await loadSession(db, { sessionHash });
  if (!session || session.expires_at <= now) throw createUnauthorizedError();

  if (
    session.expires_at <
    addMilliseconds(now, SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS)
  ) {
    await db
      .updateTable('sessions')
      .set({ expires_at: addMilliseconds(now, SESSION_LIFETIME_MS) })
      .where('token_hash', '=', sessionHash)
      .execute();
  }
  return { viewer: toViewer(session, now), sessionHash };
}

/** Deletes the session with its devices, even if it has expired. Resolves to the deleted row. */
export function deleteSession(db: Database, token: string) {
  return db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashToken(token))
    .returning('expires_at')
    .executeTakeFirst();
}
