import { createDispatcher } from '../alerts/delivery/dispatcher';
import type { ServerContext } from '../context';
import { startPolling } from './polling';

const POLL_INTERVAL_MS = 500;

/** Sends alerts as they become due. Returns a function that stops once the last results are recorded. */
export function startDelivery(context: ServerContext) {
  const { dispatchBatch, waitForBatches, sendWindow } =
    createDispatcher(context);
  const stopPolling = startPolling(
    { name: 'delivery', intervalMs: POLL_INTERVAL_MS, logger: context.logger },
    // A failing gateway gets one small batch per interval.
    async () => (await dispatchBatch()) && !sendWindow.isGatewayFailing,
  );
  return async function stopDelivery() {
    await stopPolling();
    await waitForBatches();
  };
}
