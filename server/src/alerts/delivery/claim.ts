import { randomUUID } from 'node:crypto';
import type { Device } from '@forereel/core';
import { type ExpressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import sortBy from 'lodash/sortBy.js';
import type { Database } from '../../database/connection';
import { acquireLock } from '../../database/locks';
import type { DB } from '../../database/tables';
import { SECOND_MS } from '../../time/durations';
import type { ReminderKey } from '../notifications';
import { URGENT_KINDS } from './kinds';

export const LEASE_DURATION_MS = 15 * SECOND_MS;
/** Leases follow PostgreSQL's clock, which all servers share. */
export const LEASE_EXPIRY = sql<Date>`clock_timestamp() + ${sql.lit(`${LEASE_DURATION_MS} ms`)}`;

interface ClaimOptions {
  now: Date;
  batchSize: number;
  /** The leases that this server is still working on, even if they have expired. */
  activeLeaseIds: string[];
}

export function selectOldestDueTime(db: Database, now: Date) {
  return db
    .selectFrom('reminders')
    .select('due_at')
    .where('due_at', '<=', now)
    .orderBy('due_at')
    .limit(1);
}

function isClaimable(
  eb: ExpressionBuilder<DB, 'reminders'>,
  { now, activeLeaseIds }: ClaimOptions,
) {
  // A reminder may be about to be cancelled until a queued change has been applied to its user.
  const unappliedChanges = eb
    .selectFrom('film_changes')
    .select('version')
    .whereRef('film_changes.film_id', '=', 'reminders.film_id')
    .where('version', '>', ({ selectFrom }) =>
      selectFrom('settings')
        .select('reconciled_version')
        .whereRef('settings.user_id', '=', 'reminders.user_id'),
    );
  return eb.and([
    eb('due_at', '<=', now),
    eb('lease_id', 'is', null).or(
      sql<boolean>`lease_expires_at < now() and lease_id <> all(${activeLeaseIds})`,
    ),
    eb.not(eb.exists(unappliedChanges)),
  ]);
}

async function listNextRecipients(db: Database, options: ClaimOptions) {
  const earliest = db
    .selectFrom('reminders')
    .select('user_id')
    .where(eb => isClaimable(eb, options))
    .orderBy('due_at')
    .limit(options.batchSize)
    .forUpdate()
    .skipLocked();
  // A generic plan can use the partial index only when the kinds are literals.
  const urgent = await earliest
    .where(
      'kind',
      'in',
      URGENT_KINDS.map(kind => sql.lit(kind)),
    )
    .execute();
  return [...urgent, ...(await earliest.execute())]
    .slice(0, options.batchSize)
    .map(row => row.user_id);
}

function leaseReminders(
  db: Database,
  leaseId: string,
  userIds: string[],
  options: ClaimOptions,
) {
  const claimable = db
    .selectFrom('reminders')
    .select(sql`ctid`.as('ctid'))
    .where(eb => eb('user_id', '=', eb.fn.any(eb.val(userIds))))
    .where(eb => isClaimable(eb, options))
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('reminders')
    .set({ lease_id: leaseId, lease_expires_at: LEASE_EXPIRY })
    .where(sql<boolean>`ctid = any(array${claimable})`)
    .returning(({ eb, selectFrom }) => [
      'id',
      'user_id',
      'film_id',
      'kind',
      'event_key',
      'fire_at',
      'expires_at',
      'attempt_count',
      'retry_tokens',
      'is_read',
      eb('expires_at', '<=', options.now).as('is_expired'),
      selectFrom('settings')
        .select('timezone')
        .whereRef('settings.user_id', '=', 'reminders.user_id')
        .$asScalar()
        .$notNull()
        .as('timezone'),
      jsonArrayFrom(
        selectFrom('devices')
          .select(['push_token', 'platform'])
          .whereRef('devices.user_id', '=', 'reminders.user_id')
          .$narrowType<Device>(),
      ).as('devices'),
    ])
    .execute();
}

/**
 * Leases every due reminder of the users who have the next `batchSize` due reminders.
 * Servers claim in turn, so all of a user's due reminders go to one of them.
 */
export async function claimDueReminders(db: Database, options: ClaimOptions) {
  const id = randomUUID();
  if (!(await selectOldestDueTime(db, options.now).executeTakeFirst())) {
    return { id, reminders: [] };
  }
  return db.transaction().execute(async transaction => {
    await acquireLock(transaction, 'reminderClaim');
    const userIds = await listNextRecipients(transaction, options);
    const reminders = await leaseReminders(transaction, id, userIds, options);
    return { id, reminders: sortBy(reminders, 'fire_at', 'id') };
  });
}

export type Lease = Awaited<ReturnType<typeof claimDueReminders>>;
export type ClaimedReminder = Lease['reminders'][number];

export function getKey({
  user_id,
  film_id,
  kind,
  event_key,
}: ReminderKey): ReminderKey {
  return { user_id, film_id, kind, event_key };
}
