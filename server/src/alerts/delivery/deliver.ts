import { sql } from 'kysely';
import type { PushResult, ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import {
  claimDueReminders,
  type ClaimedReminder,
  loadClaimedReminders,
} from './claim';
import { buildPushes, type Push } from './pushes';

type DeliveryContext = Pick<
  ServerContext,
  'db' | 'clock' | 'logger' | 'pushSender'
>;

const RETRY_DELAY = sql`least(interval '5 seconds' * 2 ^ least(attempt_count, 10), interval '15 minutes')`;

async function sendPushes(
  { pushSender, logger }: DeliveryContext,
  pushes: Push[],
): Promise<PushResult[]> {
  if (!pushSender || pushes.length === 0) return [];
  try {
    return await pushSender.send(pushes.map(push => push.message));
  } catch (error) {
    logger.error({ err: error }, 'The push sender failed');
    return pushes.map(() => 'gateway_error');
  }
}

/** Returns the reminders that need a retry or that reached none of their devices. */
function listFailures(pushes: Push[], results: PushResult[]) {
  const delivered = new Set<ClaimedReminder>();
  const retryTokensByReminder = new Map<ClaimedReminder, string[]>();
  for (const [index, { message, reminders }] of pushes.entries()) {
    for (const reminder of reminders) {
      if (results[index] === 'delivered') {
        delivered.add(reminder);
        continue;
      }
      const retryTokens = retryTokensByReminder.get(reminder) ?? [];
      if (results[index] === 'gateway_error') {
        retryTokens.push(message.device.push_token);
      }
      retryTokensByReminder.set(reminder, retryTokens);
    }
  }
  return [...retryTokensByReminder]
    .filter(
      ([reminder, retryTokens]) =>
        retryTokens.length > 0 || !delivered.has(reminder),
    )
    .map(([reminder, tokens]) => ({ row_id: reminder.row_id, tokens }));
}

async function recordResults(
  transaction: Database,
  rowIds: string[],
  failures: ReturnType<typeof listFailures>,
  now: Date,
) {
  const failedRowIds = new Set(failures.map(failure => failure.row_id));
  await sql`
    update reminders
    set due_at = null, status = case
      when expires_at > ${now} then 'sent' when status = 'pending' then 'cancelled' else status
    end
    where ctid = any(${rowIds.filter(rowId => !failedRowIds.has(rowId))}::tid[])
  `.execute(transaction);
  if (failures.length === 0) return;
  await sql`
    update reminders
    set status = 'failed', attempt_count = attempt_count + 1, retry_tokens = failure.tokens,
      due_at = case when cardinality(failure.tokens) > 0 then ${now}::timestamptz + ${RETRY_DELAY} end
    from json_to_recordset(${JSON.stringify(failures)}::json) as failure (row_id tid, tokens text[])
    where reminders.ctid = failure.row_id
  `.execute(transaction);
}

/** Sends the reminders that `transaction` has locked and records each result. */
export async function deliverClaimedReminders(
  context: DeliveryContext,
  transaction: Database,
  rowIds: string[],
) {
  const now = context.clock.now();
  const reminders = await loadClaimedReminders(transaction, rowIds, now);
  // Without a sender or a device, reaching the inbox is the whole delivery.
  const pushes = context.pushSender
    ? buildPushes(
        reminders.filter(reminder => !reminder.is_expired),
        now,
      )
    : [];
  const results = await sendPushes(context, pushes);
  await recordResults(transaction, rowIds, listFailures(pushes, results), now);

  const invalidTokens = pushes
    .filter((_, index) => results[index] === 'invalid_token')
    .map(push => push.message.device.push_token);
  if (invalidTokens.length > 0) {
    await sql`delete from devices where push_token = any(${invalidTokens})`.execute(
      transaction,
    );
  }
}

/**
 * Delivers one batch and returns whether there was one. The row locks last until the
 * results commit, so a crash returns the batch to the queue with its ids unchanged.
 */
export function deliverNextBatch(context: DeliveryContext) {
  return context.db.transaction().execute(async transaction => {
    const rowIds = await claimDueReminders(
      context.db,
      transaction,
      context.clock.now(),
    );
    if (rowIds.length === 0) return false;
    await deliverClaimedReminders(context, transaction, rowIds);
    return true;
  });
}
