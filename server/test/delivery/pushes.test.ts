import times from 'lodash/times';
import { beforeEach, describe, expect, test } from 'vitest';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  deliverAlerts,
  importDate,
  listPendingKinds,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';
import { announceFilms } from './support';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(5))],
  });
  user = await createFollower(server);
});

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
    expect(server.pushes).toMatchObject([{ title: 'Night Ferry opens today' }]);
  });

  test('a due reminder waits while its film has a queued change', async () => {
    await importDate(server, getDay(60));
    server.setTime(`${getDay(4)}T09:00:00Z`);
    await server.runDelivery();
    expect(server.pushes).toEqual([]);
  });

  test('news leaves once its user is reconciled, before the rebuild has ended', async () => {
    await importDate(server, getDay(60));
    const { db } = server.context;
    const changes = await db.selectFrom('film_changes').selectAll().execute();
    await processFilmChanges(server.context);
    await db.insertInto('film_changes').values(changes).execute();
    await server.runDelivery();
    expect(server.pushes).toHaveLength(1);
  });

  test.each([
    ['21:59', false],
    ['22:00', true],
    ['07:59', true],
    ['08:00', false],
  ])('news at %s has isSilent %j', async (time, isSilent) => {
    server.setTime(`${getDay(1)}T${time}:00Z`);
    await announceFilms(server, 1);
    await server.runJobs();
    expect(server.pushes).toMatchObject([{ isSilent }]);
  });
});

describe('grouping', () => {
  test('three alerts due together are three pushes', async () => {
    await announceFilms(server, 3);
    await server.runJobs();
    expect(server.pushes).toHaveLength(3);
  });

  test('four alerts due together are one push', async () => {
    await announceFilms(server, 4);
    await server.runJobs();
    expect(server.pushes).toMatchObject([
      { title: '4 updates on your films', filmId: null },
    ]);
  });

  test('ticket alerts never join a digest', async () => {
    await announceFilms(server, 4);
    await processFilmChanges(server.context);
    await server.importRows({
      ticket_sales: times(4, index =>
        createSaleRow(START_TIME, { film_id: `f${index}` }),
      ),
    });
    await server.runJobs();
    expect(server.pushes.map(push => push.filmId).sort()).toEqual([
      'f0',
      'f1',
      'f2',
      'f3',
      null,
    ]);
  });

  test('concurrent senders give each user exactly one digest', async () => {
    for (let index = 1; index < 40; index += 1) await createFollower(server);
    await announceFilms(server, 40);
    await processFilmChanges(server.context);
    await Promise.all(times(3, () => server.runJobs()));
    expect(server.pushes.map(push => push.title)).toEqual(
      times(40, () => '40 updates on your films'),
    );
  });
});

describe('an expired reminder', () => {
  async function listInboxKindsAt(time: string) {
    server.setTime(time);
    return (await deliverAlerts(server, user)).map(alert => alert.kind);
  }

  test('is in the inbox when it is the latest that was missed', async () => {
    expect(await listInboxKindsAt(`${getDay(7)}T09:00:00Z`)).toEqual(['d0']);
  });

  test('gives way to a later one that is still true', async () => {
    expect(await listInboxKindsAt(`${getDay(5)}T10:00:00Z`)).toEqual(['d0']);
    expect(server.pushes).toHaveLength(1);
  });

  test('of a coming sale gives way to the sale', async () => {
    await user.follow('film', 'film');
    await server.importRows({
      ticket_sales: [createSaleRow(`${getDay(1)}T10:00:00Z`)],
    });
    await server.runJobs();
    expect(await listPendingKinds(user)).toContain('tickets_soon');
    expect(await listInboxKindsAt(`${getDay(1)}T11:00:00Z`)).toEqual([
      'tickets',
    ]);
  });

  test('stays in the inbox when only its push failed', async () => {
    server.context.pushSender = {
      send: async messages => messages.map(() => 'gateway_error'),
    };
    await listInboxKindsAt(`${getDay(4)}T09:00:00Z`);
    expect(await listInboxKindsAt(`${getDay(7)}T09:00:00Z`)).toEqual([
      'd0',
      'd1',
    ]);
  });
});

describe('the inbox', () => {
  test('has news on a server without a push sender', async () => {
    server.context.pushSender = undefined;
    await announceFilms(server, 1);
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'announced', is_read: false },
    ]);
  });

  test('pages through every alert once', async () => {
    await announceFilms(server, 35);
    const firstItems = await deliverAlerts(server, user);
    const lastPage = await user.get(`/alerts?offset=${firstItems.length}`);
    expect(
      new Set([...firstItems, ...lastPage.items].map(alert => alert.id)).size,
    ).toBe(35);
    expect(lastPage.next_offset).toBeNull();
  });

  test('marks one alert as read', async () => {
    await announceFilms(server, 2);
    const [{ id }] = await deliverAlerts(server, user);
    await user.send('POST', '/alerts/read', { id });
    expect((await user.get('/alerts')).unread_count).toBe(1);
  });

  test('marking all as read leaves a later alert unread', async () => {
    await announceFilms(server, 1);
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
