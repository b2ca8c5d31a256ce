import type { Session } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createUnauthorizedError } from '../http/errors';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { selectViewerColumns, toViewer, type ViewerRow } from '../users/viewer';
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

export async function authenticateRequest(
  { db, clock }: ServerContext,
  authorization = '',
) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw createUnauthorizedError();

  const now = clock.now();
  const sessionHash = hashToken(token);
  const { rows } = await sql<ViewerRow & { expires_at: Date }>`
    select sessions.expires_at, ${selectViewerColumns(now)}
    from sessions join settings using (user_id)
    where token_hash = ${sessionHash}
  `.execute(db);
  const [session] = rows;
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

export async function deleteSession(db: Database, sessionHash: Buffer) {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', sessionHash)
    .execute();
}
