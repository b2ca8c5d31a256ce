import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getFirstActiveDay } from '../links/refresh';
import { addMilliseconds, DAY_MS } from '../time/durations';

const CANCELLED_REMINDER_RETENTION_MS = 7 * DAY_MS;
const WRITE_ID_RETENTION_MS = 90 * DAY_MS;

export async function pruneExpiredRows(db: Database, now: Date) {
  for (const table of [
    'sign_in_codes',
    'used_apple_nonces',
    'wrong_codes',
    'completed_sign_ins',
    'apple_requests',
    'sessions',
  ] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await db
    .deleteFrom('applied_writes')
    .where('applied_at', '<', addMilliseconds(now, -WRITE_ID_RETENTION_MS))
    .execute();
  await db
    .deleteFrom('reminders')
    .where('status', '=', 'cancelled')
    .where(
      'fire_at',
      '<',
      addMilliseconds(now, -CANCELLED_REMINDER_RETENTION_MS),
    )
    .execute();
  await sql`delete from active_film_targets where last_event_day < ${getFirstActiveDay(now)}`.execute(
    db,
  );
}
