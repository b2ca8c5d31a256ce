import { setUpServer } from '@forereel/server/test/support/fixtures';
import type { TestUser } from '@forereel/server/test/support/server';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { api } from '../app/src/store/api';
import { startSession } from '../app/src/store/authentication';
import { loadStore } from '../app/src/store/loadStore';
import { selectLibrary } from '../app/src/store/selectors';
import { submitWrite } from '../app/src/store/submitWrite';
import { syncWithServer } from '../app/src/store/sync';
import { createFilmFollow, createFollow } from '../app/src/store/writes';
import { createTestServices } from '../app/test/support/services';

// Three studios exceed the free limit, so some writes are refused.
const IDS = ['a', 'b', 'c'];
const YEAR_MS = 365 * 86_400_000;

const server = await setUpServer();

/** Runs the app's real store and SQLite outbox against the real server. */
async function createDevice(user: TestUser, clockSkewMs: number) {
  const device = { network: 'online', store: null, restart };
  const services = await createTestServices({
    clock: {
      now: () => new Date(server.context.clock.now().getTime() + clockSkewMs),
    },
    async fetch(request: Request) {
      if (device.network === 'offline') {
        throw new TypeError('Network request failed');
      }
      const { body, statusCode } = await server.api.inject({
        method: request.method,
        url: request.url,
        headers: Object.fromEntries(request.headers),
        payload: await request.text(),
      });
      if (device.network === 'dropResponses') {
        throw new TypeError('Network request failed');
      }
      return new Response(body, { status: statusCode });
    },
  });

  async function restart() {
    device.store = await loadStore(services);
    await device.store.dispatch(
      startSession({ token: user.token, user_id: user.id }),
    );
    await device.store.dispatch(api.endpoints.getLibrary.initiate());
  }

  await restart();
  return device;
}

function createWrite({ action, id, value }) {
  const film = { id, title: id };
  if (action === 'saved' || action === 'hidden') {
    return { type: action, film, value };
  }
  const follow =
    action === 'film'
      ? createFilmFollow(film)
      : createFollow(action, id, id, null);
  return { type: value ? 'follow' : 'unfollow', follow };
}

function summarizeLibrary({ follows, saved, hidden }) {
  return [
    ...follows.map(follow => `${follow.target_type} ${follow.target_id}`),
    ...saved.map(film => `saved ${film.id}`),
    ...hidden.map(film => `hidden ${film.id}`),
  ].sort();
}

/** Plays `steps`, reconnects both devices, checks that they converge and returns the result. */
async function playSteps(steps, clockSkewMs: number) {
  const user = await server.createUser({ country: 'GB' });
  const devices = [
    await createDevice(user, 0),
    await createDevice(user, clockSkewMs),
  ];
  for (const step of steps) {
    server.setTime(server.context.clock.now().getTime() + 1000);
    const device = devices[step.deviceIndex];
    device.network = step.network;
    await (step.action === 'restart'
      ? device.restart()
      : device.store.dispatch(submitWrite(createWrite(step))));
  }
  for (const device of [...devices, ...devices]) {
    device.network = 'online';
    await device.store.dispatch(syncWithServer());
  }

  const serverLibrary = summarizeLibrary(await user.get('/library'));
  for (const { store } of devices) {
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    expect(store.getState().outbox).toEqual([]);
    await vi.waitFor(
      () =>
        expect(summarizeLibrary(selectLibrary(store.getState()))).toEqual(
          serverLibrary,
        ),
      { timeout: 20_000, interval: 5 },
    );
  }
  return serverLibrary;
}

function createStepsArbitrary(actions: string[]) {
  const step = fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    network: fc.constantFrom('online', 'offline', 'offline', 'dropResponses'),
    action: fc.constantFrom('restart', ...actions),
    id: fc.constantFrom(...IDS),
    value: fc.constantFrom(true, true, false),
  });
  return fc.array(step, { minLength: 10, maxLength: 24 });
}

test.beforeEach(() => {
  const namedRows = IDS.map(id => ({ id, name: id }));
  return server.importRows({
    people: namedRows,
    studios: namedRows,
    films: IDS.map(id => ({ id, title: id })),
  });
});

test('two devices end equal to the server despite refusals and a wrong clock', async () => {
  const property = fc.asyncProperty(
    createStepsArbitrary(['studio', 'studio', 'film', 'saved', 'hidden']),
    fc.constantFrom(-YEAR_MS, 0, 5 * YEAR_MS),
    async (steps, clockSkewMs) => {
      const library = await playSteps(steps, clockSkewMs);
      expect(
        library.filter(entry => entry.startsWith('studio')).length,
      ).toBeLessThanOrEqual(2);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
});

test('with correct clocks the last action on each record wins', async () => {
  const property = fc.asyncProperty(
    createStepsArbitrary(['person', 'saved', 'hidden']),
    async steps => {
      const lastValues = new Map(
        steps
          .filter(step => step.action !== 'restart')
          .map(step => [`${step.action} ${step.id}`, step.value]),
      );
      const expectedLibrary = [...lastValues.keys()]
        .filter(key => lastValues.get(key))
        .sort();
      expect(await playSteps(steps, 0)).toEqual(expectedLibrary);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
});
