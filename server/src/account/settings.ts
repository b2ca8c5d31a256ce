import { DEFAULT_REMINDER_TIME, type SettingsUpdate } from '@forereel/core';
import { sql } from 'kysely';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';
import { selectReminderTime } from '../users/tier';

export function getSettings(db: Database, { userId, now }: Viewer) {
  return db
    .selectFrom('settings')
    .select([
      'user_id',
      'country',
      'country_source',
      'timezone',
      'alerts',
      'reminder_days',
      'us_reminders',
      'services',
      selectReminderTime(now).as('reminder_time'),
    ])
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function updateSettings(
  db: Database,
  viewer: Viewer,
  update: SettingsUpdate,
) {
  if (
    !viewer.isPro &&
    update.reminder_time &&
    update.reminder_time !== DEFAULT_REMINDER_TIME
  ) {
    throw new ApiError(
      'pro_required',
      'Choosing the reminder time is part of Forereel Pro.',
    );
  }
  return runUserWrite(db, viewer, async transaction => {
    await transaction
      .updateTable('settings')
      .set({
        // A country sent without its source was chosen by hand; a phone must not overwrite it.
        ...(update.country && { has_country: true, country_source: 'manual' }),
        ...update,
        alerts: sql`alerts || ${JSON.stringify(update.alerts ?? {})}::jsonb`,
      })
      .where('user_id', '=', viewer.userId)
      .execute();
    return getSettings(transaction, viewer);
  });
}
