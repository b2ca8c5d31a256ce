import { createGorushSender } from './alerts/delivery/gorush';
import { buildServer } from './app';
import { createAppleKeySet } from './auth/appleSignIn';
import { createSmtpMailer } from './auth/mailer';
import type { Config } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './database/connection';
import { startJobs } from './jobs/start';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';

/** Creates the production services for `config`. An entry point may replace any of them. */
export function createContext(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): ServerContext {
  const { PUSH_GATEWAY_URL: url, IOS_BUNDLE_ID: iosBundleId } = config;
  return {
    config,
    logger,
    ...connectDatabase(config.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    getAppleKey: createAppleKeySet(),
    pushSender: url
      ? createGorushSender({ url, iosBundleId, logger })
      : undefined,
  };
}

/** Migrates, serves the API and runs the jobs. `stop` lets work in progress finish. */
export async function startServer(context: ServerContext) {
  await migrateDatabase(context.db);
  const api = await buildServer(context);
  const stopJobs = await startJobs(context);
  async function stop() {
    await Promise.all([api.close(), stopJobs()]);
    await context.db.destroy();
  }
  try {
    // Listening comes last, so a server that has answered outlives any database failure.
    await api.listen({ host: context.config.HOST, port: context.config.PORT });
  } catch (error) {
    await stop();
    throw error;
  }
  return { api, stop };
}
