import type { ServerContext } from '../../context';
import type { ClaimedReminder } from './claim';
import { loadPushes } from './pushes';

/**
 * Returns the pushes, and the reminders that they settle. A reminder whose push
 * cannot be built is left out, and is claimed again when its lease expires.
 */
export async function prepareBatch(
  { db, logger, pushSender }: ServerContext,
  claimed: ClaimedReminder[],
  now: Date,
) {
  if (!pushSender) return { reminders: claimed, pushes: [] };
  try {
    return { reminders: claimed, pushes: await loadPushes(db, claimed, now) };
  } catch (error) {
    logger.error({ err: error }, 'A batch of pushes could not be prepared');
    const trials = await Promise.allSettled(
      claimed.map(reminder => loadPushes(db, [reminder], now)),
    );
    const reminders = claimed.filter(
      (_, index) => trials[index]?.status === 'fulfilled',
    );
    return { reminders, pushes: await loadPushes(db, reminders, now) };
  }
}
