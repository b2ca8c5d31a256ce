import type {
  TestServer,
  TestUser,
} from '@forereel/server/test/support/server';
import { api } from '../../app/src/store/api';
import { startSession } from '../../app/src/store/authentication';
import { loadStore } from '../../app/src/store/loadStore';
import { checkForChanges, waitForQueries } from '../../app/src/store/refetch';
import { selectNeedsRetry } from '../../app/src/store/selectors';
import { syncWithServer } from '../../app/src/store/sync';
import { createTestServices } from '../../app/test/support/services';

/** `flaky` takes the other modes in turn, so that a sync succeeds in part. */
export const NETWORK_MODES = [
  'online',
  'offline',
  'dropResponses',
  'serverError',
  'flaky',
] as const;
const FLAKY_MODES = [
  'online',
  'online',
  'serverError',
  'online',
  'dropResponses',
];

/** Runs the app's real store and SQLite against the real server, without screens. */
export async function createTestPhone(
  server: TestServer,
  user: TestUser,
  { clockSkewMs = 0, country = 'GB', timezone = 'UTC' } = {},
) {
  let store: Awaited<ReturnType<typeof loadStore>>;
  let requestCount = 0;

  const phone = {
    network: 'online',
    region: { country, timezone },
    select: selector => selector(store.getState()),
    /** Dispatches `action` and waits for the queries that follow from it. */
    async run(action) {
      const result = await store.dispatch(action);
      await store.dispatch(waitForQueries());
      return result;
    },
    /** What an app that is left open does at its next timer. */
    poll: () =>
      phone.run(
        phone.select(selectNeedsRetry) ? syncWithServer() : checkForChanges(),
      ),
    /** Returns what the film's page shows once it has settled. */
    async openFilm(id: string) {
      const subscription = store.dispatch(api.endpoints.getFilm.initiate(id));
      await store.dispatch(waitForQueries());
      const { data } = phone.select(api.endpoints.getFilm.select(id));
      subscription.unsubscribe();
      return data;
    },
    async restart() {
      await store?.dispatch((_dispatch, _getState, { flushState }) =>
        flushState(),
      );
      store = await loadStore(services);
      if (!store.getState().session.token) {
        await store.dispatch(
          startSession({ token: user.token, user_id: user.id }),
        );
      }
      const {
        getAccount,
        getLibrary,
        getFeed,
        getCalendar,
        getReminders,
        getAlerts,
      } = api.endpoints;
      for (const endpoint of [
        getAccount,
        getLibrary,
        getFeed,
        getCalendar,
        getReminders,
      ]) {
        store.dispatch(endpoint.initiate());
      }
      store.dispatch(getAlerts.initiate({ countdowns: true }));
      await phone.run(syncWithServer());
    },
  };

  const services = await createTestServices({
    clock: {
      now: () => new Date(server.context.clock.now().getTime() + clockSkewMs),
    },
    region: {
      getCountry: () => phone.region.country,
      getTimezone: () => phone.region.timezone,
    },
    crashReporter: {
      recordError(error) {
        if (!error.message.endsWith('failed with unavailable')) throw error;
      },
    },
    async fetch(request: Request) {
      const mode =
        phone.network === 'flaky'
          ? FLAKY_MODES[requestCount++ % FLAKY_MODES.length]
          : phone.network;
      if (mode === 'offline') throw new TypeError('Network request failed');
      if (mode === 'serverError') return new Response('', { status: 502 });
      const { body, statusCode } = await server.api.inject({
        method: request.method,
        url: request.url,
        headers: Object.fromEntries(request.headers),
        payload: await request.text(),
      });
      if (mode === 'dropResponses') {
        throw new TypeError('Network request failed');
      }
      return new Response(body, { status: statusCode });
    },
  });

  await phone.restart();
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
