import { DEFAULT_REMINDER_TIME } from '@forereel/core';
import { sql } from 'kysely';

/** Whether the user of the `settings` row is Pro. A passed expiry alone does not end it: see billing/renewals.ts. */
export function selectIsPro() {
  return sql<boolean>`exists (
    select from entitlements where entitlements.user_id = settings.user_id and tier = 'pro'
  )`;
}

/** The reminder time in force for the `settings` row, which Pro alone can change. */
export function selectReminderTime() {
  return sql<string>`case
    when ${selectIsPro()} then settings.reminder_time else ${sql.lit(DEFAULT_REMINDER_TIME)}
  end`;
}
