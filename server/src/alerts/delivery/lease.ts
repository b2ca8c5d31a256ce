import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { MINUTE_MS } from '../../time/durations';
import { runWithHeartbeat } from '../../time/heartbeat';
import type { ReminderKey } from '../notifications';
import { getKey, type Lease, LEASE_DURATION_MS, LEASE_EXPIRY } from './claim';
import type { Outcome } from './outcomes';

const RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 3;
const RECORD_TIMEOUT_MS = MINUTE_MS;
const RECORD_RETRY_DELAY_MS = 200;

/**
 * Pairs each of `rows`, as `given`, with its reminder, as `leased`, if the lease still covers it.
 * Writers skip locked reminders: waiting for one could deadlock with a user's write.
 */
function joinLeased(
  leaseId: string,
  rows: ReminderKey[],
  { isForUpdate = true } = {},
) {
  return sql`
    json_populate_recordset(null::reminders, ${JSON.stringify(rows)}) given
    cross join lateral (
      select ctid as row_id from reminders
      where (user_id, film_id, kind, event_key) = (given.user_id, given.film_id, given.kind, given.event_key)
        and lease_id = ${leaseId}
      ${sql.raw(isForUpdate ? 'for update skip locked' : '')}
    ) leased
  `;
}

/** Runs `task`, renewing `lease` for as long as it takes. */
export function runWithLease<Result>(
  db: Database,
  lease: Lease,
  task: () => Promise<Result>,
) {
  const renewLease = () =>
    sql`
      update reminders set lease_expires_at = ${LEASE_EXPIRY}
      from ${joinLeased(lease.id, lease.reminders.map(getKey))}
      where reminders.ctid = leased.row_id
    `.execute(db);
  return runWithHeartbeat(RENEWAL_INTERVAL_MS, renewLease, task);
}

/** Throws if a reminder is left to record. */
async function writeOutcomes(
  db: Database,
  leaseId: string,
  outcomes: Outcome[],
) {
  // A null due_at means that the reminder was withdrawn while it was being sent.
  const { numAffectedRows } = await sql`
    update reminders
    set status = case
        when reminders.due_at is not null or given.status = 'sent' then given.status else reminders.status
      end,
      due_at = case
        when reminders.due_at is not null and given.due_at is not null then greatest(given.due_at, reminders.due_at)
      end,
      attempt_count = given.attempt_count, retry_tokens = given.retry_tokens,
      lease_id = null, lease_expires_at = null
    from ${joinLeased(leaseId, outcomes)}
    where reminders.ctid = leased.row_id
  `.execute(db);
  if (Number(numAffectedRows) === outcomes.length) return;
  const { rows } = await sql`
    select from ${joinLeased(leaseId, outcomes, { isForUpdate: false })}
  `.execute(db);
  if (rows.length > 0) {
    throw new Error(`${rows.length} reminders of lease ${leaseId} are locked`);
  }
}

/** Ends the lease. It retries through a PostgreSQL restart, because an unrecorded push is sent again. */
export async function recordOutcomes(
  db: Database,
  leaseId: string,
  outcomes: Outcome[],
) {
  const deadline = Date.now() + RECORD_TIMEOUT_MS;
  for (;;) {
    try {
      return await writeOutcomes(db, leaseId, outcomes);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RECORD_RETRY_DELAY_MS);
    }
  }
}
