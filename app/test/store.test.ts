import { api } from '@/store/api';
import { startSession } from '@/store/authentication';
import { loadStore } from '@/store/loadStore';
import { waitForQueries } from '@/store/refetch';
import { selectNeedsRetry, selectSettings } from '@/store/selectors';
import { searchRecorded } from '@/store/slices/settings';
import { submitWrite } from '@/store/submitWrite';
import { syncWithServer } from '@/store/sync';
import { createFilmFollow, createFollow } from '@/store/writes';
import {
  createErrorResponse,
  createMockServer,
  stallRequest,
} from './support/mockServer';
import { FILM, SESSION } from './support/responses';
import { createTestServices } from './support/services';

jest.useFakeTimers({ advanceTimers: true });

const HIDE = { type: 'hidden', film: FILM, value: true };
const STUDIO = createFollow('studio', 'harbour', 'Harbour', null);
const STUDIO_KEY = { type: 'studio', id: 'harbour' };

async function createSignedInStore() {
  const server = createMockServer();
  const services = await createTestServices({
    fetch: server.fetch,
    crashReporter: { recordError: jest.fn() },
  });
  const store = await loadStore(services);
  await store.dispatch(startSession(SESSION));
  await store.dispatch(syncWithServer());
  return { server, services, store };
}

async function restartStore(services) {
  await jest.advanceTimersByTimeAsync(100);
  const store = await loadStore(services);
  await store.dispatch(syncWithServer());
  return store;
}

test('a failing write stays queued and is reported once', async () => {
  const { server, services, store } = await createSignedInStore();
  server.handlers['PUT /film-state/film'] = () =>
    createErrorResponse('internal_error');
  await store.dispatch(submitWrite(HIDE));
  await store.dispatch(syncWithServer());
  const restartedStore = await restartStore(services);
  expect(server.listRequests('PUT /film-state/film')).toHaveLength(3);
  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  expect(restartedStore.getState().outbox).toMatchObject([{ isSent: false }]);
});

test('a failing write holds back only the writes to its own target', async () => {
  const { server, store } = await createSignedInStore();
  server.handlers['PUT /film-state/film'] = () =>
    createErrorResponse('internal_error');
  await store.dispatch(submitWrite(HIDE));
  await store.dispatch(
    submitWrite({ type: 'follow', follow: createFilmFollow(FILM) }),
  );
  await store.dispatch(submitWrite({ type: 'follow', follow: STUDIO }));
  expect(server.listRequests('POST /follows')).toMatchObject([
    { body: { target_id: 'harbour' } },
  ]);
  expect(store.getState().outbox).toHaveLength(2);
});

test('a follow at the limit waits for the failing unfollow that makes room for it', async () => {
  const { server, store } = await createSignedInStore();
  server.handlers['DELETE /follows'] = () =>
    createErrorResponse('internal_error');
  server.handlers['POST /follows'] = () =>
    createErrorResponse('limit_reached', 'Refused.', { limit: 'follows' });
  await store.dispatch(
    submitWrite({ type: 'unfollow', follow: createFilmFollow(FILM) }),
  );
  await store.dispatch(submitWrite({ type: 'follow', follow: STUDIO }));
  expect(store.getState().outbox).toHaveLength(2);
});

test('taps during a stalled write share one further attempt', async () => {
  const { server, store } = await createSignedInStore();
  server.handlers['*'] = stallRequest;
  for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
    store.dispatch(submitWrite(HIDE));
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(120_000);
  expect(server.listRequests('PUT /film-state/film')).toHaveLength(2);
});

test('a slow change of a setting is not overtaken by the next', async () => {
  const { server, store } = await createSignedInStore();
  const settings = selectSettings(store.getState());
  const appliedValues = [];
  server.handlers['PUT /settings'] = async ({ body }) => {
    if (!body.us_reminders) {
      await new Promise(resolve => setTimeout(resolve, 2000));
    }
    appliedValues.push(body.us_reminders);
    return { ...settings, ...body };
  };
  for (const us_reminders of [false, true]) {
    store.dispatch(api.endpoints.updateSettings.initiate({ us_reminders }));
  }
  await jest.advanceTimersByTimeAsync(3000);
  expect(appliedValues).toEqual([false, true]);
});

test('a slow answer does not move a correct clock', async () => {
  const { server, services, store } = await createSignedInStore();
  server.handlers['GET /sync'] = ({ defaultBody }) => {
    services.clock.now = () =>
      new Date(Date.parse(defaultBody.server_time) + 10_000);
    return defaultBody;
  };
  await store.dispatch(syncWithServer());
  expect(store.getState().settings.clockOffsetMs).toBe(0);
});

test('a failed query that no sync refetches does not keep syncs retrying', async () => {
  const { server, store } = await createSignedInStore();
  const { endpoints } = api.injectEndpoints({
    endpoints: build => ({
      getUntagged: build.query({ query: () => ({ url: '/untagged' }) }),
    }),
  });
  server.handlers['GET /untagged'] = () =>
    createErrorResponse('internal_error');
  await store.dispatch(endpoints.getUntagged.initiate());
  expect(selectNeedsRetry(store.getState())).toBe(false);
});

test('a pending change replaces a list setting whole', async () => {
  const { server, store } = await createSignedInStore();
  server.handlers['*'] = stallRequest;
  store.dispatch(api.endpoints.updateSettings.initiate({ reminder_days: [7] }));
  expect(selectSettings(store.getState()).reminder_days).toEqual([7]);
});

test('an invalid stored setting is reset, and the others are kept', async () => {
  const { services, store } = await createSignedInStore();
  store.dispatch(searchRecorded('dana'));
  await jest.advanceTimersByTimeAsync(100);
  const database = await services.openDatabase();
  await database.execAsync(
    `update persisted_state set value = replace(value, 'theatrical', 'rating')`,
  );
  expect((await loadStore(services)).getState().settings).toMatchObject({
    filmSort: 'theatrical',
    recentSearches: ['dana'],
  });
});

describe("a studio's pages", () => {
  function serveStudio({ request }) {
    const offset = Number(new URL(request.url).searchParams.get('offset'));
    return {
      id: 'harbour',
      name: 'Harbour',
      logo_url: null,
      upcoming_count: 0,
      upcoming: [],
      past: [],
      next_offset: offset + 1,
    };
  }

  async function loadPages(store, pageCount: number) {
    for (let index = 0; index < pageCount; index++) {
      const options = index === 0 ? {} : { direction: 'forward' };
      await store.dispatch(
        api.endpoints.getProfile.initiate(STUDIO_KEY, options),
      );
      await store.dispatch(waitForQueries());
    }
    return api.endpoints.getProfile.select(STUDIO_KEY)(store.getState());
  }

  test('are each requested once on a second visit', async () => {
    const { server, services, store } = await createSignedInStore();
    server.handlers['GET /studios/harbour'] = serveStudio;
    await loadPages(store, 4);
    const { data } = await loadPages(await restartStore(services), 4);
    expect(data.pages).toHaveLength(4);
    expect(server.listRequests('GET /studios/harbour')).toHaveLength(8);
  });

  test('leave a failed next page to the user to retry', async () => {
    const { server, store } = await createSignedInStore();
    server.handlers['GET /studios/harbour'] = jest
      .fn(() => createErrorResponse('internal_error'))
      .mockImplementationOnce(serveStudio);
    expect(await loadPages(store, 2)).toMatchObject({
      isFetchNextPageError: true,
    });
    expect(selectNeedsRetry(store.getState())).toBe(false);
  });

  test('go when the server answers 404', async () => {
    const { server, services, store } = await createSignedInStore();
    server.handlers['GET /studios/harbour'] = jest
      .fn(() => createErrorResponse('not_found'))
      .mockImplementationOnce(serveStudio);
    await loadPages(store, 1);
    const { data, error } = await loadPages(await restartStore(services), 1);
    expect([data, error.error]).toEqual([undefined, 'not_found']);
  });
});
