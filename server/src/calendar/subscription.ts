import {
  addDays,
  formatCalendarEntry,
  isExactDay,
  parseDay,
} from '@forereel/core';
import ical, { ICalEventTransparency } from 'ical-generator';
import { sql } from 'kysely';
import { generateToken } from '../auth/tokens';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { selectViewerColumns, toViewer, type ViewerRow } from '../users/viewer';
import { listCalendarEntries } from './entries';

const REFRESH_INTERVAL_SECONDS = 3600;

export function getCalendarUrl(config: Config, token: string) {
  return `${config.PUBLIC_URL}/calendar/${token}/forereel.ics`;
}

/** Returns the user's calendar URL, creating it on first use. */
export async function createSubscription(
  { db, config }: ServerContext,
  userId: string,
) {
  const { token } = await db
    .insertInto('calendar_subscriptions')
    .values({ user_id: userId, token: generateToken() })
    .onConflict(conflict =>
      conflict.column('user_id').doUpdateSet({ user_id: userId }),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return getCalendarUrl(config, token);
}

export async function revokeSubscription(db: Database, userId: string) {
  await db
    .deleteFrom('calendar_subscriptions')
    .where('user_id', '=', userId)
    .execute();
}

export async function renderSubscription(
  context: ServerContext,
  token: string,
) {
  const now = context.clock.now();
  const { rows } = await sql<ViewerRow>`
    select ${selectViewerColumns(now)}
    from calendar_subscriptions join settings using (user_id)
    where token = ${token}
  `.execute(context.db);
  if (!rows[0]) {
    throw new ApiError(
      'not_found',
      'This calendar address is no longer in use.',
    );
  }

  const viewer = toViewer(rows[0], now);
  const entries = await listCalendarEntries(context, viewer);
  return ical({
    name: 'Forereel',
    prodId: { company: 'Forereel', product: 'Calendar' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries
      .filter(entry => isExactDay(entry.date))
      .map(entry => ({
        id: `${encodeURIComponent(entry.id)}@forereel`,
        stamp: now,
        allDay: true,
        start: parseDay(entry.date),
        end: parseDay(addDays(entry.date, 1)),
        summary: `${entry.title} (${formatCalendarEntry(entry, viewer.country)})`,
        url: `${context.config.PUBLIC_URL}/open/film/${encodeURIComponent(entry.film_id)}`,
        transparency: ICalEventTransparency.TRANSPARENT,
      })),
  }).toString();
}
