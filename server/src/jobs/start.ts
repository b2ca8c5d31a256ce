import { processFilmChanges } from '../alerts/filmChanges';
import { sendNextAppleRequest } from '../auth/appleRequests';
import { verifyExpiredSubscriptions } from '../billing/renewals';
import { processInbox } from '../catalogue/inbox';
import type { ServerContext } from '../context';
import { startCron } from './cron';
import { startDelivery } from './delivery';
import { ALERT_POLL_INTERVAL_MS, startPolling } from './polling';
import { analyzeGrownTables } from './statistics';

const POLLING_JOBS = [
  {
    name: 'film_changes',
    intervalMs: ALERT_POLL_INTERVAL_MS,
    run: processFilmChanges,
  },
  { name: 'renewals', intervalMs: 500, run: verifyExpiredSubscriptions },
  { name: 'statistics', intervalMs: 500, run: analyzeGrownTables },
  { name: 'catalogue_inbox', intervalMs: 2000, run: processInbox },
  { name: 'apple_requests', intervalMs: 2000, run: sendNextAppleRequest },
];

/**
 * Starts the background work and returns a function that stops it. Alerts poll their
 * own tables because a queue job stays locked for hours when its server is killed.
 */
export async function startJobs(context: ServerContext) {
  const stopFunctions = [
    await startCron(context),
    startDelivery(context),
    ...POLLING_JOBS.map(({ run, ...options }) =>
      startPolling({ ...options, logger: context.logger }, () => run(context)),
    ),
  ];
  return async function stopJobs() {
    await Promise.all(stopFunctions.map(stop => stop()));
  };
}
