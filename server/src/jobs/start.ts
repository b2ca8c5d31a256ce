import { processFilmChanges } from '../alerts/filmChanges';
import { sendNextAppleRequest } from '../auth/appleRequests';
import { verifyExpiredSubscriptions } from '../billing/renewals';
import { processInbox } from '../catalogue/inbox';
import type { ServerContext } from '../context';
import { startCron } from './cron';
import { startDelivery } from './delivery';
import { startPolling } from './polling';
import { analyzeGrownTables } from './statistics';

const POLL_INTERVAL_MS = 500;
const SLOW_POLL_INTERVAL_MS = 2000;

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
    startDelivery(context),
    startPolling(
      {
        ...options,
        name: 'catalogue_inbox',
        intervalMs: SLOW_POLL_INTERVAL_MS,
      },
      () => processInbox(context),
    ),
    startPolling({ ...options, name: 'renewals' }, () =>
      verifyExpiredSubscriptions(context),
    ),
    startPolling(
      { ...options, name: 'apple_requests', intervalMs: SLOW_POLL_INTERVAL_MS },
      () => sendNextAppleRequest(context),
    ),
    startPolling({ ...options, name: 'statistics' }, () =>
      analyzeGrownTables(context.db),
    ),
  ];
  return async function stopJobs() {
    await Promise.all(stopFunctions.map(stop => stop()));
  };
}
