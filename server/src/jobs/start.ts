import { deliverNextBatch } from '../alerts/delivery/deliver';
import { processFilmChanges } from '../alerts/filmChanges';
import { downgradeExpiredEntitlements } from '../billing/entitlements';
import { processInbox } from '../catalogue/inbox';
import type { ServerContext } from '../context';
import { startCron } from './cron';
import { startPolling } from './polling';

const POLL_INTERVAL_MS = 500;
const INBOX_INTERVAL_MS = 2000;

/** Downgrades first, so that no Pro alert leaves after the subscription has ended. */
export async function runDeliveryStep(context: ServerContext) {
  await downgradeExpiredEntitlements(context);
  return deliverNextBatch(context);
}

/**
 * Starts the background work and returns a function that stops it. Alerts poll their
 * own tables because a queue job stays locked for hours when its server is killed.
 */
export async function startJobs(context: ServerContext) {
  const options = { intervalMs: POLL_INTERVAL_MS, logger: context.logger };
  const stopFunctions = [
    await startCron(context),
    startPolling({ ...options, name: 'film_changes' }, () =>
      processFilmChanges(context),
    ),
    startPolling({ ...options, name: 'delivery' }, () =>
      runDeliveryStep(context),
    ),
    startPolling(
      { ...options, name: 'catalogue_inbox', intervalMs: INBOX_INTERVAL_MS },
      () => processInbox(context),
    ),
  ];
  return async function stopJobs() {
    await Promise.all(stopFunctions.map(stop => stop()));
  };
}
