import {
  DEFAULT_REMINDER_TIME,
  REMINDER_DAYS,
  type Settings,
  type SettingsUpdate,
} from '@forereel/core';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';
import { selectReminderTime } from '../users/tier';
import { registerSettingsUpdate } from './updateOrder';

export function getSettings(db: Database, { userId }: Viewer) {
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
      selectReminderTime().as('reminder_time'),
    ])
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** A change of alerts.release that comes without reminder_days switches the countdowns too. */
function getReminderDays(
  stored: Settings,
  { alerts, reminder_days }: SettingsUpdate,
) {
  if (reminder_days) {
    return REMINDER_DAYS.filter(days => reminder_days.includes(days));
  }
  const isOn = alerts?.release ?? stored.alerts.release;
  if (isOn === stored.alerts.release) return stored.reminder_days;
  if (!isOn) return [];
  return stored.reminder_days.length > 0 ? stored.reminder_days : REMINDER_DAYS;
}

export function updateSettings(
  db: Database,
  viewer: Viewer,
  { updated_at, ...update }: SettingsUpdate,
  sessionHash: Buffer,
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
    const stored = await getSettings(transaction, viewer);
    const isLatest = await registerSettingsUpdate(
      transaction,
      sessionHash,
      updated_at,
      viewer.now,
    );
    if (!isLatest) return stored;
    await transaction
      .updateTable('settings')
      .set({
        // A country sent without its source was chosen by hand; a phone must not overwrite it.
        ...(update.country && { has_country: true, country_source: 'manual' }),
        ...update,
        alerts: { ...stored.alerts, ...update.alerts },
        reminder_days: getReminderDays(stored, update),
        services: [...new Set(update.services ?? stored.services)],
      })
      .where('user_id', '=', viewer.userId)
      .execute();
    return getSettings(transaction, viewer);
  });
}
