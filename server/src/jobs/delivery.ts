import { setTimeout as sleep } from 'node:timers/promises';
import { createDispatcher } from '../alerts/delivery/dispatcher';
import type { ServerContext } from '../context';
import {
  ALERT_POLL_INTERVAL_MS,
  FAILURE_DELAY_MS,
  startPolling,
} from './polling';

/** Sends alerts as they become due. Returns a function that stops once the last results are recorded. */
export function startDelivery(context: ServerContext) {
  const { dispatchBatch, waitForBatches, sendWindow } =
    createDispatcher(context);
  const stopPolling = startPolling(
    {
      name: 'delivery',
      intervalMs: ALERT_POLL_INTERVAL_MS,
      logger: context.logger,
    },
    async () => {
      const hasMoreWork = await dispatchBatch();
      if (sendWindow.isGatewayFailing) await sleep(FAILURE_DELAY_MS);
      return hasMoreWork;
    },
  );
  return async function stopDelivery() {
    await stopPolling();
    await waitForBatches();
  };
}
