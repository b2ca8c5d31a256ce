import { isCountdownKind, joinLabels, type ReminderKind } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import {
  LINKS_AS_JSON,
  selectLinks,
  selectTargetsOfFilms,
} from '../links/queries';
import { toLocalTime } from '../time/zones';
import { type AlertSource, formatAlert } from './text';

const QUIET_HOURS = { start: '22:00', end: '08:00' };

/** The AlertSource columns of the row aliased as `reminder`. */
export const ALERT_SOURCE_COLUMNS = sql`
  reminder.kind,
  reminder.details,
  (select title from films where id = reminder.film_id) as film_title,
  (
    select ${LINKS_AS_JSON} -> 0
    from ${selectLinks(selectTargetsOfFilms(sql`(select reminder.film_id)`))} link
    where link.user_id = reminder.user_id
  ) as link
`;

/** Writes the notification for an alert that is shown at `shownAt`. */
export function formatNotification(
  source: AlertSource,
  { country, timezone }: { country: string; timezone: string },
  shownAt: Date,
) {
  const { date, time } = toLocalTime(shownAt, timezone);
  const { label, headline, detail } = formatAlert(source, {
    country,
    today: date,
  });
  // Reminders keep their sound: they arrive at the time the user chose.
  const isNews = !isCountdownKind(source.kind) && source.kind !== 'digital';
  return {
    title: headline,
    body: joinLabels(label, detail),
    isSilent: isNews && (time >= QUIET_HOURS.start || time < QUIET_HOURS.end),
  };
}

export interface ReminderKey {
  user_id: string;
  film_id: string;
  kind: ReminderKind;
  event_key: string;
}

/** Returns the notifications of the reminders with these `keys`, by reminder id. */
export async function loadNotifications(
  db: Database,
  keys: ReminderKey[],
  now: Date,
) {
  const { rows } = await sql<
    AlertSource & { id: string; country: string; timezone: string }
  >`
    select reminder.id, settings.country, settings.timezone, ${ALERT_SOURCE_COLUMNS}
    from json_to_recordset(${JSON.stringify(keys)}::json) as key (user_id uuid, film_id text, kind reminder_kind, event_key text)
    join reminders reminder using (user_id, film_id, kind, event_key)
    join settings using (user_id)
  `.execute(db);
  return new Map(rows.map(row => [row.id, formatNotification(row, row, now)]));
}
