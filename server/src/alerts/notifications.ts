import { joinLabels, type ReminderKind } from '@forereel/core';
import { sql } from 'kysely';
import { compileQuery, type Placeholders } from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { toLocalTime } from '../time/zones';
import { type AlertRow, formatAlert, selectAlertRows } from './alertRows';
import { getKindRules } from './kinds';

const QUIET_HOURS = { start: '22:00', end: '08:00' };

export interface ReminderKey {
  user_id: string;
  film_id: string;
  kind: ReminderKind;
  event_key: string;
}

/** Writes the notification for an alert that is shown at `shownAt`. */
export function formatNotification(
  row: AlertRow,
  { country, timezone }: { country: string; timezone: string },
  shownAt: Date,
) {
  const { date, time } = toLocalTime(shownAt, timezone);
  const text = formatAlert(row, { country, timezone, today: date });
  const { label, predicate } = text.notification ?? text;
  // Reminders keep their sound: they arrive at the time the user chose.
  const isNews = getKindRules(row.details).trigger !== 'reminder_time';
  return {
    title: `${row.film_title} ${predicate}`,
    body: joinLabels(label, text.detail),
    isSilent: isNews && (time >= QUIET_HOURS.start || time < QUIET_HOURS.end),
  };
}

const loadRowsByKey = compileQuery(({ keys }: Placeholders<{ keys: string }>) =>
  selectAlertRows()
    .innerJoin('settings', 'settings.user_id', 'reminders.user_id')
    .select(['settings.country', 'settings.timezone'])
    .where(
      sql<boolean>`(reminders.user_id, film_id, kind, event_key) in (
        select * from json_to_recordset(${keys}::json) as (user_id uuid, film_id text, kind reminder_kind, event_key text)
      )`,
    ),
);

/** Returns the notifications of the reminders with these `keys`, by reminder id. */
export async function loadNotifications(
  db: Database,
  keys: ReminderKey[],
  now: Date,
) {
  const rows = await loadRowsByKey(db, { keys: JSON.stringify(keys) });
  return new Map(rows.map(row => [row.id, formatNotification(row, row, now)]));
}
