import { isCountdownKind } from '@forereel/core';
import type { Selectable } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import type { PushResult } from '../../context';
import type { Reminders } from '../../database/tables';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time/durations';
import type { ReminderKey } from '../notifications';
import { type ClaimedReminder, getKey } from './claim';
import type { Push } from './pushes';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** A reminder's delivery columns after its turn. */
export type Outcome = ReminderKey &
  Pick<
    Selectable<Reminders>,
    'status' | 'due_at' | 'attempt_count' | 'retry_tokens'
  >;

interface Attempt {
  token: string;
  result: PushResult | undefined;
}

function createFinalOutcome(
  reminder: ClaimedReminder,
  status: Outcome['status'],
): Outcome {
  return {
    ...getKey(reminder),
    status,
    due_at: null,
    attempt_count: reminder.attempt_count,
    retry_tokens: null,
  };
}

/** Whether a later alert says what the expired `reminder` had to say. */
function isSuperseded(
  reminder: ClaimedReminder,
  dueReminders: ClaimedReminder[],
) {
  if (reminder.kind === 'tickets_soon') return true;
  return (
    isCountdownKind(reminder.kind) &&
    dueReminders.some(
      other =>
        other.film_id === reminder.film_id &&
        isCountdownKind(other.kind) &&
        other.fire_at > reminder.fire_at,
    )
  );
}

/** An expired alert gets no push. Of several missed reminders, only the latest stays in the inbox. */
function getExpiredOutcome(
  reminder: ClaimedReminder,
  dueReminders: ClaimedReminder[] = [],
) {
  const isMissed = reminder.attempt_count === 0 && !reminder.is_read;
  return createFinalOutcome(
    reminder,
    isMissed && isSuperseded(reminder, dueReminders) ? 'cancelled' : 'failed',
  );
}

function getAttemptOutcome(
  reminder: ClaimedReminder,
  now: Date,
  attempts: Attempt[] = [],
): Outcome {
  const retryTokens = attempts
    .filter(
      ({ result }) => result !== 'delivered' && result !== 'invalid_token',
    )
    .map(({ token }) => token);
  const hasReachedDevice =
    reminder.retry_tokens !== null ||
    attempts.some(({ result }) => result === 'delivered');
  if (retryTokens.length === 0) {
    // Without a sender or a device, reaching the inbox is the whole delivery.
    const isInboxOnly = attempts.length === 0 && reminder.attempt_count === 0;
    return createFinalOutcome(
      reminder,
      hasReachedDevice || isInboxOnly ? 'sent' : 'failed',
    );
  }
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** reminder.attempt_count;
  return {
    ...getKey(reminder),
    status: 'failed',
    due_at: addMilliseconds(now, Math.min(delayMs, MAX_RETRY_DELAY_MS)),
    attempt_count: reminder.attempt_count + 1,
    // Until a device has had it, a retry is for all of them, so it also reaches a replaced token.
    retry_tokens: hasReachedDevice ? retryTokens : null,
  };
}

/** `results` has one entry for each of `pushes`. */
export function listOutcomes(
  reminders: ClaimedReminder[],
  pushes: Push[],
  results: PushResult[],
  now: Date,
) {
  const attemptsById = groupBy(
    pushes.flatMap(({ message, reminderIds }, index) =>
      reminderIds.map(id => ({
        id,
        token: message.device.push_token,
        result: results[index],
      })),
    ),
    'id',
  );
  const remindersByUser = groupBy(reminders, 'user_id');
  return reminders.map(reminder =>
    reminder.is_expired
      ? getExpiredOutcome(reminder, remindersByUser[reminder.user_id])
      : getAttemptOutcome(reminder, now, attemptsById[reminder.id]),
  );
}
