import { readFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import cors from '@fastify/cors';
import fastify from 'fastify';
import { type DevEvent, SWITCH_OPTIONS, type Switches } from '../../protocol';
import type { DevBackend } from '../backend';
import { CATALOGUE_SCENARIOS, CLOCK_SCENARIOS } from '../scenarios';
import { createTestLoginUrl, TEST_LOGINS, type TestLogin } from '../testLogins';

const MAX_LISTED_MESSAGES = 20;
const SCENARIOS = { ...CATALOGUE_SCENARIOS, ...CLOCK_SCENARIOS };

/** Builds the dev page and the endpoints behind it, all under /dev. */
export async function buildDevConsole(backend: DevBackend) {
  const { state, events } = backend;
  const server = fastify({ forceCloseConnections: true });
  await server.register(cors, { origin: backend.appUrl });

  server.get('/dev', async (_request, reply) =>
    reply
      .type('text/html')
      .send(await readFile(new URL('page.html', import.meta.url))),
  );
  server.get('/dev/page.js', async (_request, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(new URL('page.js', import.meta.url))),
  );
  server.get('/dev/state', () => state);

  server.get('/dev/overview', () => ({
    now: backend.context.clock.now(),
    appUrl: backend.appUrl,
    logins: TEST_LOGINS,
    catalogueScenarios: Object.keys(CATALOGUE_SCENARIOS),
    clockScenarios: Object.keys(CLOCK_SCENARIOS),
    switchOptions: SWITCH_OPTIONS,
    switches: state.switches,
    mails: backend.smtp.mails.slice(-MAX_LISTED_MESSAGES).reverse(),
    pushes: backend.pushes.slice(-MAX_LISTED_MESSAGES).reverse(),
  }));

  server.get('/dev/events', (_request, reply) => {
    const stream = new PassThrough();
    const sendEvent = (event: DevEvent) =>
      stream.write(`data: ${JSON.stringify(event)}\n\n`);
    sendEvent({ state });
    events.on('change', sendEvent);
    reply.raw.on('close', () => events.off('change', sendEvent));
    return reply.type('text/event-stream').send(stream);
  });

  server.get<{ Params: { login: TestLogin } }>(
    '/dev/login/:login',
    async ({ params }, reply) =>
      reply.redirect(await createTestLoginUrl(backend, params.login)),
  );

  server.post('/dev/apple-credentials', () =>
    backend.apple.createCredentials(),
  );

  server.post<{ Body: Partial<Switches> }>('/dev/switches', ({ body }) => {
    backend.updateState({ switches: { ...state.switches, ...body } });
    return {};
  });

  server.post<{ Body: { name: string } }>(
    '/dev/scenarios',
    async ({ body }, reply) => {
      const runScenario = SCENARIOS[body.name];
      if (!runScenario) return reply.callNotFound();
      await runScenario(backend);
      return {};
    },
  );

  return server;
}
