import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createTemporaryDirectory } from '@forereel/server/test/support/catalogue';
import { createTemporaryDatabase } from '@forereel/server/test/support/postgres';
import getPort from 'get-port';
import { startDevBackend } from '../../dev/server/backend';
import { buildDevConsole } from '../../dev/server/console/routes';
import { spawnExpo } from '../../dev/server/expo';
import { loadDevCatalogue } from '../../dev/server/seed';
import { PHONE_OPTIONS } from './chromium';

const HOST = '127.0.0.1';
const WEB_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../dev/dist', import.meta.url),
);

export async function exportWebApp() {
  const [exitCode] = await once(
    spawnExpo([
      'export',
      '--platform',
      'web',
      '--output-dir',
      WEB_BUILD_DIRECTORY,
    ]),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
}

/** Serves the exported app against the dev backend, on a database of its own. */
export async function startBrowserStack(clockOffsetMs = 0) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await createTemporaryDirectory();
  const appPort = await getPort();
  const backend = await startDevBackend({
    host: HOST,
    apiPort: await getPort(),
    appUrl: `http://${HOST}:${appPort}`,
    clockOffsetMs,
    environment: {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      RATE_LIMIT_PER_MINUTE: '100000',
    },
  });
  await loadDevCatalogue(backend.context, PHONE_OPTIONS.timezoneId);

  const webServer = await buildDevConsole(backend);
  await webServer.register(fastifyStatic, {
    root: WEB_BUILD_DIRECTORY,
    maxAge: '1h',
  });
  webServer.setNotFoundHandler((_request, reply) =>
    reply.sendFile('index.html'),
  );
  await webServer.listen({ host: HOST, port: appPort });

  return {
    ...backend,
    async stop() {
      await webServer.close();
      await backend.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
