import type {
  Reminder,
  ReminderKind,
  RemindersQuery,
  ScheduledReminder,
} from '@forereel/core';
import { type Expression, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';
import { toLocalTime } from '../time/zones';
import { ALERT_SOURCE_COLUMNS, formatNotification } from './notifications';
import type { AlertSource } from './text';

type ReminderRow = AlertSource &
  Pick<Reminder, 'id' | 'film_id' | 'status'> & { fire_at: Date };

export interface ScheduledReminderRow {
  kind: ReminderKind;
  fire_at: string;
}

export async function listReminders(
  db: Database,
  viewer: Viewer,
  query: RemindersQuery,
): Promise<Reminder[]> {
  const { rows } = await sql<ReminderRow>`
    select reminder.id, reminder.film_id, reminder.fire_at, reminder.status, ${ALERT_SOURCE_COLUMNS}
    from reminders reminder join films on films.id = reminder.film_id
    where user_id = ${viewer.userId} and status = coalesce(${query.status ?? null}, status)
    order by fire_at, reminder.id
    limit ${query.limit ?? null}
  `.execute(db);
  return rows.map(row => {
    const { title, body, isSilent } = formatNotification(
      row,
      viewer,
      row.fire_at,
    );
    const { id, film_id, kind, status } = row;
    return {
      id,
      film_id,
      kind,
      status,
      fire_at: row.fire_at.toISOString(),
      title,
      body,
      is_silent: isSilent,
    };
  });
}

/** The viewer's future reminders for `filmId`, soonest first, as a JSON array. */
export function selectScheduledReminders(
  filmId: Expression<unknown>,
  { userId, now }: Viewer,
) {
  return sql<ScheduledReminderRow[]>`to_json(array(
    select json_build_object('kind', kind, 'fire_at', fire_at) from reminders
    where user_id = ${userId} and film_id = ${filmId} and status = 'pending' and fire_at > ${now}
    order by fire_at
  ))`;
}

export function toScheduledReminder(
  { kind, fire_at }: ScheduledReminderRow,
  timezone: string,
): ScheduledReminder {
  return { kind, ...toLocalTime(new Date(fire_at), timezone) };
}
