import type { Device } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { runWithLock } from '../../database/locks';
import { ALERT_SOURCE_COLUMNS } from '../notifications';
import type { AlertSource } from '../text';

const BATCH_SIZE = 500;

export interface ClaimedReminder extends AlertSource {
  /** The row's ctid, which cannot change while the row is locked. */
  row_id: string;
  id: string;
  film_id: string;
  expires_at: Date;
  is_expired: boolean;
  country: string;
  timezone: string;
  devices: Device[];
}

/**
 * Locks a batch of due reminders in `transaction` and returns their row ids.
 * Servers claim in turn, so all of a user's due reminders go to one of them.
 */
export function claimDueReminders(
  db: Database,
  transaction: Database,
  now: Date,
) {
  // A reminder of a film with a queued change may be about to be cancelled.
  const isDue = sql`due_at <= ${now} and film_id not in (select film_id from film_changes)`;
  return runWithLock(db, 'reminderClaim', async () => {
    const { rows } = await sql<{ row_id: string }>`
      select claimed.row_id
      from (
        select distinct user_id from (
          select user_id from reminders where ${isDue}
          order by due_at limit ${sql.lit(BATCH_SIZE)} for update skip locked
        ) earliest
      ) recipient
      cross join lateral (
        select ctid as row_id from reminders
        where user_id = recipient.user_id and (${isDue}) is true
        for update skip locked
      ) claimed
    `.execute(transaction);
    return rows.map(row => row.row_id);
  });
}

export async function loadClaimedReminders(
  transaction: Database,
  rowIds: string[],
  now: Date,
) {
  const { rows } = await sql<ClaimedReminder>`
    select
      reminder.ctid as row_id, reminder.id, reminder.film_id, ${ALERT_SOURCE_COLUMNS},
      reminder.expires_at, reminder.expires_at <= ${now} as is_expired, settings.country, settings.timezone,
      (
        select coalesce(json_agg(json_build_object('push_token', push_token, 'platform', platform)), '[]')
        from devices
        where user_id = reminder.user_id
          and (reminder.retry_tokens is null or push_token = any(reminder.retry_tokens))
      ) as devices
    from reminders reminder join settings using (user_id)
    where reminder.ctid = any(${rowIds}::tid[])
    order by reminder.fire_at, reminder.id
  `.execute(transaction);
  return rows;
}
