import times from 'lodash/times';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_DEVICES_PER_ACCOUNT } from '../../src/alerts/devices';
import { pruneExpiredRows } from '../../src/jobs/prune';
import { BASE_CATALOGUE, createFollower, importDate } from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import {
  announceFilms,
  getPushToken,
  listStoredTokens,
  registerDevice,
} from './support';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  await importDate(server, getDay(250));
  user = await createFollower(server);
});

async function listPushedTokens() {
  await announceFilms(server, 1);
  await server.runJobs();
  return server.pushes.map(push => push.device.push_token).sort();
}

async function pruneOnDay(dayOffset: number) {
  server.setTime(`${getDay(dayOffset)}T09:00:00Z`);
  await pruneExpiredRows(server.context.db, server.context.clock.now());
}

test('each device of a user gets the push', async () => {
  await registerDevice(user, 'tablet', 'android');
  expect(await listPushedTokens()).toEqual(['tablet', getPushToken(user)]);
});

test('a token leaves its account when another registers it', async () => {
  await registerDevice(await server.createUser(), getPushToken(user));
  expect(await listPushedTokens()).toEqual([]);
});

test.each(['/auth/session', '/devices'])(
  'DELETE %s removes the token',
  async url => {
    await user.send('DELETE', url);
    expect(await listPushedTokens()).toEqual([]);
  },
);

describe('after its session has expired', () => {
  test('a device gets all four reminders of a film followed 250 days ahead', async () => {
    for (const daysBefore of [30, 7, 1, 0]) {
      await pruneOnDay(250 - daysBefore);
      await server.runJobs();
    }
    expect(server.pushes).toHaveLength(4);
  });

  test('the session that is kept for a device signs nobody in', async () => {
    await pruneOnDay(200);
    expect((await user.request('GET', '/feed')).statusCode).toBe(401);
  });

  test('signing out removes the device', async () => {
    await pruneOnDay(200);
    await user.request('DELETE', '/auth/session');
    expect(await listStoredTokens(server)).toEqual([]);
  });
});

describe('the limit on devices', () => {
  function requestDevices(count: number) {
    return Promise.all(
      times(count, index =>
        user.request('PUT', '/devices', {
          push_token: `phone${index}`,
          platform: 'ios',
        }),
      ),
    );
  }

  test('holds under concurrent requests', async () => {
    await requestDevices(MAX_DEVICES_PER_ACCOUNT + 10);
    expect(await listStoredTokens(server)).toHaveLength(
      MAX_DEVICES_PER_ACCOUNT,
    );
  });

  test('is named in the refusal', async () => {
    await requestDevices(MAX_DEVICES_PER_ACCOUNT - 1);
    await expect(registerDevice(user, 'extra')).rejects.toThrow(
      /400 .*up to 50 devices/,
    );
  });

  test('lets a known device register again', async () => {
    await requestDevices(MAX_DEVICES_PER_ACCOUNT - 1);
    expect(await registerDevice(user, getPushToken(user))).toEqual({});
  });
});
