import times from 'lodash/times';
import { beforeEach, describe, expect, test } from 'vitest';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  deliverAlerts,
  importDate,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(5))],
  });
  user = await createFollower(server);
});

function announceFilms(count: number) {
  const ids = times(count, index => `f${index}`);
  return server.importRows({
    films: ids.map(id => ({ id, title: id })),
    credits: ids.map(film_id => ({
      film_id,
      person_id: 'director',
      role: 'director',
    })),
    release_dates: ids.map(film_id => createDateRow('2027-09-03', { film_id })),
  });
}

describe('timing', () => {
  test.each([
    ['a second early', `${getDay(4)}T08:59:59Z`, 0],
    ['on time', `${getDay(4)}T09:00:00Z`, 1],
    ['after two hours down', `${getDay(4)}T11:00:00Z`, 1],
    ['after three days down', `${getDay(7)}T09:00:00Z`, 0],
  ])('%s', async (_name, time, pushCount) => {
    server.setTime(time);
    await server.runJobs();
    await server.runJobs();
    expect(server.pushes).toHaveLength(pushCount);
  });

  test('a reminder delayed past midnight is reworded to stay true', async () => {
    await user.buyPro();
    await user.send('PUT', '/settings', { reminder_time: '23:30' });
    server.setTime(`${getDay(5)}T01:30:00Z`);
    await server.runJobs();
    expect(server.pushes).toMatchObject([
      { body: expect.stringContaining('Opens today') },
    ]);
  });

  test('a due reminder waits while its film has a queued change', async () => {
    await importDate(server, getDay(60));
    server.setTime(`${getDay(4)}T09:00:00Z`);
    await server.runDelivery();
    expect(server.pushes).toEqual([]);
  });

  test.each([
    ['21:59', false],
    ['22:00', true],
    ['07:59', true],
    ['08:00', false],
  ])('news at %s has isSilent %j', async (time, isSilent) => {
    server.setTime(`${getDay(1)}T${time}:00Z`);
    await announceFilms(1);
    await server.runJobs();
    expect(server.pushes).toMatchObject([{ isSilent }]);
  });
});

describe('grouping', () => {
  test('three alerts due together are three pushes', async () => {
    await announceFilms(3);
    await server.runJobs();
    expect(server.pushes).toHaveLength(3);
  });

  test('four alerts due together are one push', async () => {
    await announceFilms(4);
    await server.runJobs();
    expect(server.pushes).toMatchObject([
      { title: '4 updates on your films', filmId: null },
    ]);
  });

  test('concurrent senders give each user exactly one digest', async () => {
    for (let index = 1; index < 40; index += 1) await createFollower(server);
    await announceFilms(40);
    await processFilmChanges(server.context);
    await Promise.all(times(3, () => server.runJobs()));
    expect(server.pushes.map(push => push.title)).toEqual(
      times(40, () => '40 updates on your films'),
    );
  });
});

describe('devices', () => {
  async function listPushedTokens() {
    await announceFilms(1);
    await server.runJobs();
    return server.pushes.map(push => push.device.push_token).sort();
  }

  test('each device of a user gets the push', async () => {
    await user.send('PUT', '/devices', {
      push_token: 'tablet',
      platform: 'android',
    });
    expect(await listPushedTokens()).toEqual(['tablet', `token-${user.id}`]);
  });

  test('a token leaves its account when another registers it', async () => {
    const otherUser = await server.createUser();
    await otherUser.send('PUT', '/devices', {
      push_token: `token-${user.id}`,
      platform: 'ios',
    });
    expect(await listPushedTokens()).toEqual([]);
  });

  test.each(['/auth/session', '/devices'])(
    'DELETE %s removes the token',
    async url => {
      await user.send('DELETE', url);
      expect(await listPushedTokens()).toEqual([]);
    },
  );
});

describe('the inbox', () => {
  test('has news on a server without a push sender', async () => {
    server.context.pushSender = undefined;
    await announceFilms(1);
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'announced', is_read: false },
    ]);
  });

  test('pages through every alert once', async () => {
    await announceFilms(35);
    const firstItems = await deliverAlerts(server, user);
    const lastPage = await user.get(`/alerts?offset=${firstItems.length}`);
    expect(
      new Set([...firstItems, ...lastPage.items].map(alert => alert.id)).size,
    ).toBe(35);
    expect(lastPage.next_offset).toBeNull();
  });

  test('marks one alert as read', async () => {
    await announceFilms(2);
    const [{ id }] = await deliverAlerts(server, user);
    await user.send('POST', '/alerts/read', { id });
    expect((await user.get('/alerts')).unread_count).toBe(1);
  });

  test('marking all as read leaves a later alert unread', async () => {
    await announceFilms(1);
    await server.runJobs();
    server.setTime(`${getDay(4)}T09:00:00Z`);
    await user.send('POST', '/alerts/read', { until: START_TIME });
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'd1', is_read: false },
      { kind: 'announced', is_read: true },
    ]);
  });

  test('omits countdown reminders on request', async () => {
    server.setTime(`${getDay(4)}T09:00:00Z`);
    await server.runJobs();
    expect(await user.get('/alerts?countdowns=false')).toMatchObject({
      items: [],
      unread_count: 0,
    });
  });
});
