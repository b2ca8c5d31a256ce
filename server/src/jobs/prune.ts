import { pruneAlertState } from '../alerts/retention';
import type { Database } from '../database/connection';
import { getFirstActiveDay } from '../membership/refresh';
import { addMilliseconds } from '../time/durations';
import {
  ALERT_RETENTION_MS,
  CANCELLED_REMINDER_RETENTION_MS,
  TOMBSTONE_RETENTION_MS,
  WRITE_ID_RETENTION_MS,
} from '../time/retention';

const EXPIRING_TABLES = [
  'sign_in_codes',
  'used_apple_nonces',
  'wrong_codes',
  'completed_sign_ins',
  'apple_requests',
] as const;

export async function pruneExpiredRows(db: Database, now: Date) {
  const getCutoff = (retentionMs: number) => addMilliseconds(now, -retentionMs);
  const deletions = [
    ...EXPIRING_TABLES.map(table =>
      db.deleteFrom(table).where('expires_at', '<=', now),
    ),
    // Deleting a session deletes its device, which must get pushes however long the app stays closed.
    db
      .deleteFrom('sessions')
      .where('expires_at', '<=', now)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('devices')
              .select('push_token')
              .whereRef('session_hash', '=', 'token_hash'),
          ),
        ),
      ),
    db
      .deleteFrom('applied_writes')
      .where('applied_at', '<', getCutoff(WRITE_ID_RETENTION_MS)),
    db
      .deleteFrom('follow_tombstones')
      .where('updated_at', '<', getCutoff(TOMBSTONE_RETENTION_MS)),
    db
      .deleteFrom('film_states')
      .where('saved', '=', false)
      .where('hidden', '=', false)
      .where('updated_at', '<', getCutoff(TOMBSTONE_RETENTION_MS)),
    db
      .deleteFrom('reminders')
      .where('status', '=', 'cancelled')
      .where('fire_at', '<', getCutoff(CANCELLED_REMINDER_RETENTION_MS)),
    db
      .deleteFrom('reminders')
      .where('due_at', 'is', null)
      .where('fire_at', '<', getCutoff(ALERT_RETENTION_MS)),
    db
      .deleteFrom('active_film_targets')
      .where('last_event_day', '<', getFirstActiveDay(now)),
  ];
  for (const deletion of deletions) await deletion.execute();
  await pruneAlertState(db);
}
