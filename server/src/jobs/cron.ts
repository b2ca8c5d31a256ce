import { Logger, run } from 'graphile-worker';
import { requeueTicketSales } from '../alerts/recordChanges';
import type { ServerContext } from '../context';
import { pruneExpiredRows } from './prune';

const CRONTAB = `
0 * * * * check_ticket_sales ?fill=1h
30 3 * * * prune_expired_rows ?fill=1d
`;

/** Starts the scheduled jobs, which graphile-worker runs on one server at a time. */
export async function startCron({ db, pool, clock, logger }: ServerContext) {
  const runner = await run({
    pgPool: pool,
    noHandleSignals: true,
    crontab: CRONTAB,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        logger.error({ err: new Error(message) }, 'Scheduled job failed');
      }
    }),
    taskList: {
      check_ticket_sales: () => requeueTicketSales(db, clock.now()),
      prune_expired_rows: () => pruneExpiredRows(db, clock.now()),
    },
  });
  return () => runner.stop();
}
