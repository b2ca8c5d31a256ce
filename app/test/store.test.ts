import { deleteAccount, signOut, startSession } from '@/store/authentication';
import { loadStore } from '@/store/loadStore';
import { submitWrite } from '@/store/submitWrite';
import { syncWithServer } from '@/store/sync';
import { createMockFetch, FILM, SESSION } from './support/responses';
import { createTestServices } from './support/services';

jest.useFakeTimers({ advanceTimers: true });

async function createSignedInStore() {
  const services = await createTestServices({
    fetch: jest.fn(createMockFetch()),
    crashReporter: { recordError: jest.fn() },
  });
  const store = await loadStore(services);
  await store.dispatch(startSession(SESSION));
  await store.dispatch(syncWithServer());
  await store.dispatch(submitWrite({ type: 'saved', film: FILM, value: true }));
  return { services, store };
}

async function dumpDatabase(services) {
  await jest.advanceTimersByTimeAsync(100);
  const database = await services.openDatabase();
  const tables = ['persisted_state', 'cached_responses', 'outbox'];
  return JSON.stringify(
    await Promise.all(
      tables.map(table => database.getAllAsync(`select * from ${table}`, [])),
    ),
  );
}

test('the token is in the secure store and not in SQLite', async () => {
  const { services } = await createSignedInStore();
  expect(await services.tokenStore.get()).toBe(SESSION.token);
  expect(await dumpDatabase(services)).not.toContain(SESSION.token);
});

test('deleting the account clears the device', async () => {
  const { services, store } = await createSignedInStore();
  expect(await dumpDatabase(services)).toMatch(/ana@example\.com.*Dana/);
  await store.dispatch(deleteAccount());
  expect(await dumpDatabase(services)).not.toMatch(/ana@example\.com|Dana/);
  expect(await services.tokenStore.get()).toBeNull();
});

test('signing out offline revokes the push token on the device', async () => {
  const { services, store } = await createSignedInStore();
  const revokeToken = jest.spyOn(services.push, 'revokeToken');
  services.fetch.mockRejectedValue(new TypeError('Network request failed'));
  await store.dispatch(signOut());
  expect(revokeToken).toHaveBeenCalled();
});

test('a write that fails on the server is reported and stays queued', async () => {
  const { services, store } = await createSignedInStore();
  services.fetch.mockResolvedValueOnce(new Response('', { status: 500 }));
  await store.dispatch(
    submitWrite({ type: 'hidden', film: FILM, value: true }),
  );
  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  expect(store.getState().outbox).toMatchObject([{ isSent: false }]);
});
