import { createGorushSender } from './alerts/delivery/gorush';
import { buildServer } from './app';
import { createAppleKeySet } from './auth/appleJwt';
import { createAppleTokenClient } from './auth/appleTokenClient';
import { createSmtpMailer } from './auth/mailer';
import type { Config } from './config';
import type { ServerContext } from './context';
import { connectDatabase, type PoolName } from './database/connection';
import { startJobs } from './jobs/start';
import { createLogger } from './logger';
import { buildMetricsServer } from './metrics/server';
import { migrateDatabase } from './migrate';

/** Creates the production services for `config`. An entry point may replace any of them. */
export function createContext(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
  poolName: PoolName = 'api',
): ServerContext {
  const { PUSH_GATEWAY_URL: url, IOS_BUNDLE_ID: iosBundleId } = config;
  return {
    config,
    logger,
    ...connectDatabase(config.DATABASE_URL, logger, poolName),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    getAppleKey: createAppleKeySet(),
    appleTokenClient: createAppleTokenClient(config),
    pushSender: url
      ? createGorushSender({ url, iosBundleId, logger })
      : undefined,
  };
}

async function migrateWithoutTimeouts({ config, logger }: ServerContext) {
  const { db } = connectDatabase(config.DATABASE_URL, logger, 'command');
  try {
    await migrateDatabase(db);
  } finally {
    await db.destroy();
  }
}

/** Migrates, serves the API and runs the jobs. `stop` lets work in progress finish. */
export async function startServer(context: ServerContext) {
  const { DATABASE_URL, HOST: host, PORT, METRICS_PORT } = context.config;
  await migrateWithoutTimeouts(context);
  const jobContext = {
    ...context,
    ...connectDatabase(DATABASE_URL, context.logger, 'jobs'),
  };
  const api = await buildServer(context);
  const metrics = buildMetricsServer(jobContext);
  const stopJobs = await startJobs(jobContext);
  async function stop() {
    await Promise.all([api.close(), metrics.close(), stopJobs()]);
    await Promise.all([context.db.destroy(), jobContext.db.destroy()]);
  }
  try {
    if (METRICS_PORT !== undefined) {
      await metrics.listen({ host, port: METRICS_PORT });
    }
    // Listening comes last, so a server that has answered outlives any database failure.
    await api.listen({ host, port: PORT });
  } catch (error) {
    await stop();
    throw error;
  }
  return { api, stop };
}
