import type { ReminderKind, ScheduledReminder } from '@forereel/core';
import { type Expression, expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../database/tables';
import { toLocalTime } from '../time/zones';

export interface PendingReminder {
  kind: ReminderKind;
  fire_at: string;
}

/** The user's future reminders for `films`, soonest first. */
export function selectPendingReminders(
  userId: Expression<string>,
  now: Expression<Date>,
) {
  return jsonArrayFrom(
    expressionBuilder<DB, 'films'>()
      .selectFrom('reminders')
      .select(['kind', 'fire_at'])
      .where('user_id', '=', userId)
      .whereRef('film_id', '=', 'films.id')
      .where('reminders.status', '=', 'pending')
      .where('fire_at', '>', now)
      .orderBy('fire_at'),
  );
}

export function toScheduledReminder(
  { kind, fire_at }: PendingReminder,
  timezone: string,
): ScheduledReminder {
  return { kind, ...toLocalTime(new Date(fire_at), timezone) };
}
