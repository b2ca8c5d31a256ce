import { setTimeout as sleep } from 'node:timers/promises';
import { requestDuration } from '../metrics/instruments';
import { SECOND_MS } from '../time/durations';
import type { Api } from './types';

const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 10;

/** Times every request, and makes `api.close()` wait for the handlers that are still running. */
export function trackRequests(api: Api) {
  const activeRequestIds = new Set<string>();
  api.addHook('onRequest', (request, _reply, done) => {
    activeRequestIds.add(request.id);
    done();
  });
  api.addHook('onSend', (request, _reply, _payload, done) => {
    activeRequestIds.delete(request.id);
    done();
  });
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestDuration.observe(
      {
        method,
        route: routeOptions.url ?? 'unknown',
        status_code: reply.statusCode,
      },
      reply.elapsedTime / SECOND_MS,
    );
    done();
  });
  // Fastify waits only for open connections, but a handler goes on after its client disconnects.
  api.addHook('onClose', async () => {
    const deadline = Date.now() + DRAIN_TIMEOUT_MS;
    while (activeRequestIds.size > 0 && Date.now() < deadline) {
      await sleep(DRAIN_POLL_INTERVAL_MS);
    }
  });
}
