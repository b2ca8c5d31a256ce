import type { Database } from '../database/connection';

/** Deletes the user's rows from the alert tables, which have no foreign key to users. */
export async function deleteAlertRecords(
  transaction: Database,
  userId: string,
) {
  for (const table of ['reminders', 'known_dates'] as const) {
    await transaction.deleteFrom(table).where('user_id', '=', userId).execute();
  }
}
