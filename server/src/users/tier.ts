import { DEFAULT_REMINDER_TIME } from '@forereel/core';
import { sql } from 'kysely';

/** Whether the user of the `settings` row is Pro at `now`. */
export function selectIsPro(now: Date) {
  return sql<boolean>`exists (
    select from entitlements
    where entitlements.user_id = settings.user_id and tier = 'pro'
      and coalesce(entitlements.expires_at, 'infinity') > ${now}
  )`;
}

/** The reminder time in force for the `settings` row, which Pro alone can change. */
export function selectReminderTime(now: Date) {
  return sql<string>`case
    when ${selectIsPro(now)} then settings.reminder_time else ${sql.lit(DEFAULT_REMINDER_TIME)}
  end`;
}
