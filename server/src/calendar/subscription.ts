import { addDays } from '@forereel/core';
import { generateToken } from '../auth/tokens';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { selectViewers, toViewer } from '../users/viewer';
import { getCalendar } from './entries';
import { formatICalendar } from './icalendar';

/** Calendar apps delete an event once the file lacks it. */
const HISTORY_DAYS = 90;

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
  const row = await selectViewers(context.db)
    .innerJoin(
      'calendar_subscriptions as subscription',
      'subscription.user_id',
      'settings.user_id',
    )
    .where('subscription.token', '=', token)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError(
      'not_found',
      'This calendar address is no longer in use.',
    );
  }

  const viewer = toViewer(row, now);
  const { items } = await getCalendar(context, viewer, {
    firstDay: addDays(viewer.today, -HISTORY_DAYS),
  });
  return formatICalendar(context.config, viewer, items);
}
