import type { ReminderKind, ScheduledReminder } from '@forereel/core';
import type { Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { queryBuilder } from '../database/compiledQuery';
import { toLocalTime } from '../time/zones';

export interface PendingReminder {
  kind: ReminderKind;
  fire_at: string;
}

/** The user's future reminders for a film, soonest first. */
export function selectPendingReminders(
  userId: Expression<string>,
  filmId: Expression<string>,
  now: Expression<Date>,
) {
  return jsonArrayFrom(
    queryBuilder
      .selectFrom('reminders')
      .select(['kind', 'fire_at'])
      .where('user_id', '=', userId)
      .where('film_id', '=', filmId)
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
