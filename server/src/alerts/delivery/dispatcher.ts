import type { PushResult, ServerContext } from '../../context';
import { countPush } from '../../metrics/instruments';
import { removeDevices } from '../devices';
import { claimDueReminders, type Lease } from './claim';
import { recordOutcomes, runWithLease } from './lease';
import { listOutcomes } from './outcomes';
import { prepareBatch } from './prepareBatch';
import type { Push } from './pushes';
import { SendWindow } from './sendWindow';

/**
 * Claims batches of due reminders and sends each in the background, outside any
 * transaction. After a crash its leases expire, and the batches repeat with the same ids.
 */
export function createDispatcher(context: ServerContext) {
  const { db, clock, logger, pushSender } = context;
  const sendWindow = new SendWindow();
  const deliveriesByLeaseId = new Map<string, Promise<void>>();
  let inFlightCount = 0;

  async function sendPushes(pushes: Push[]) {
    if (!pushSender || pushes.length === 0) return [];
    const initialInFlightCount = inFlightCount;
    const startTime = performance.now();
    const messages = pushes.map(push => push.message);
    const results = await pushSender.send(messages).catch((error: unknown) => {
      logger.error({ err: error }, 'The push sender failed');
      return messages.map((): PushResult => 'gateway_error');
    });
    sendWindow.recordBatch(
      results,
      initialInFlightCount,
      performance.now() - startTime,
    );
    for (const [index, { device }] of messages.entries()) {
      countPush(device.platform, results[index] ?? 'gateway_error');
    }
    return results;
  }

  async function deliverBatch(lease: Lease, pushes: Push[]) {
    inFlightCount += pushes.length;
    try {
      await runWithLease(db, lease, async () => {
        const results = await sendPushes(pushes);
        const outcomes = listOutcomes(
          lease.reminders,
          pushes,
          results,
          clock.now(),
        );
        await recordOutcomes(db, lease.id, outcomes);
        await removeDevices(
          db,
          pushes
            .filter((_, index) => results[index] === 'invalid_token')
            .map(push => push.message.device),
        );
      });
    } catch (error) {
      logger.error({ err: error }, 'Push results were not recorded');
    } finally {
      inFlightCount -= pushes.length;
      deliveriesByLeaseId.delete(lease.id);
    }
  }

  return {
    sendWindow,

    /** Starts a batch, or waits for one to end when the window is full. Resolves to false when nothing is due. */
    async dispatchBatch() {
      if (inFlightCount >= sendWindow.size) {
        await Promise.race(deliveriesByLeaseId.values());
        return true;
      }
      const now = clock.now();
      const lease = await claimDueReminders(db, {
        now,
        batchSize: sendWindow.batchSize,
        activeLeaseIds: [...deliveriesByLeaseId.keys()],
      });
      if (lease.reminders.length === 0) return false;
      const { reminders, pushes } = await prepareBatch(
        context,
        lease.reminders,
        now,
      );
      deliveriesByLeaseId.set(
        lease.id,
        deliverBatch({ ...lease, reminders }, pushes),
      );
      return true;
    },

    async waitForBatches() {
      await Promise.all(deliveriesByLeaseId.values());
    },
  };
}
