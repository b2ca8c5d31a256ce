import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import getPort from 'get-port';
import { startDevBackend } from './backend';
import { buildDevConsole } from './console/routes';
import { ensureDevDatabase } from './database';
import { spawnExpo } from './expo';
import { loadDevCatalogue } from './seed';

const DATA_DIRECTORY = new URL('../.data/', import.meta.url);
const CLOCK_FILE = new URL('clock-offset-ms', DATA_DIRECTORY);
const ENV_FILE = new URL('../../.env', import.meta.url);

async function runDevEnvironment() {
  const localTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = 'UTC';
  const host = process.env.DEV_HOST ?? 'localhost';
  const apiPort = await getPort({ port: Number(process.env.PORT ?? 3000) });
  const appPort = await getPort({ port: 8081 });
  const consolePort = await getPort({ port: 3001 });
  const consoleUrl = `http://${host}:${consolePort}/dev`;

  const databaseUrl = await ensureDevDatabase();
  // `npm run import` reads this file, so it reaches the same database.
  if (!existsSync(ENV_FILE) && !process.env.DATABASE_URL) {
    writeFileSync(ENV_FILE, `DATABASE_URL=${databaseUrl}\n`);
  }

  const backend = await startDevBackend({
    host,
    apiPort,
    appUrl: `http://${host}:${appPort}`,
    clockOffsetMs: existsSync(CLOCK_FILE)
      ? Number(readFileSync(CLOCK_FILE, 'utf8'))
      : 0,
    environment: { ...process.env, DATABASE_URL: databaseUrl },
  });
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  backend.events.on('change', ({ state }) =>
    writeFileSync(CLOCK_FILE, String(state.clockOffsetMs)),
  );
  await loadDevCatalogue(backend.context, localTimezone);

  const devConsole = await buildDevConsole(backend);
  await devConsole.listen({ host, port: consolePort });
  const hostType = process.env.DEV_HOST ? '--lan' : '--localhost';
  const expo = spawnExpo(
    ['start', hostType, '--dev-client', '--port', String(appPort)],
    { EXPO_PUBLIC_DEV_CONSOLE_URL: consoleUrl },
  );

  console.log(`
Forereel is running. Press Ctrl-C to stop.

  App       ${backend.appUrl}
  Dev page  ${consoleUrl}  (mail, test logins, pushes, clock)
  API       ${backend.state.apiUrl}
  SMTP      ${backend.smtp.url}
`);

  process.on('SIGINT', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  await devConsole.close();
  await backend.stop();
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
