import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createFollower,
  deliverAlerts,
  importDate,
  listPendingKinds,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import { listPushTitles } from './support';

const server = await setUpServer();

beforeEach(() => server.importRows(BASE_CATALOGUE));

async function getFireTimes(user: TestUser) {
  return Object.fromEntries(
    (await listReminders(user, 'pending')).map(reminder => [
      reminder.kind,
      reminder.fire_at,
    ]),
  );
}

describe('countdown reminders', () => {
  test('fire at 09:00 local on both sides of a clock change', async () => {
    await importDate(server, '2027-04-02');
    expect(await getFireTimes(await createFollower(server))).toEqual({
      d30: '2027-03-03T09:00:00.000Z',
      d7: '2027-03-26T09:00:00.000Z',
      d1: '2027-04-01T08:00:00.000Z',
      d0: '2027-04-02T08:00:00.000Z',
    });
  });

  test('skip the kinds whose time has passed', async () => {
    await importDate(server, getDay(5));
    expect(await listPendingKinds(await createFollower(server))).toEqual([
      'd1',
      'd0',
    ]);
  });

  test.each(['2027-06', '2028'])(
    'are not created for the date %s',
    async date => {
      await importDate(server, date);
      expect(await listPendingKinds(await createFollower(server))).toEqual([]);
    },
  );

  test('each carry their news in the title', async () => {
    await importDate(server, getDay(40));
    await createFollower(server);
    for (const dayOffset of [10, 33, 39, 40]) {
      server.setTime(`${getDay(dayOffset)}T09:00:00Z`);
      await server.runJobs();
    }
    expect(listPushTitles(server)).toEqual([
      'Night Ferry opens in 30 days',
      'Night Ferry opens in 7 days',
      'Night Ferry opens tomorrow',
      'Night Ferry opens today',
    ]);
  });

  test('missed in an outage are not pushed, and the latest is in the inbox', async () => {
    await importDate(server, getDay(2));
    const user = await createFollower(server);
    server.setTime(`${getDay(3)}T12:00:00Z`);
    await server.importRows({ films: [{ id: 'film', runtime_min: 95 }] });
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'd0', date: getDay(2), is_read: false },
    ]);
    expect(server.pushes).toEqual([]);
  });

  test('say "in the US" on a US date', async () => {
    await importDate(server, getDay(2), { country: 'US' });
    await createFollower(server);
    server.setTime(`${getDay(1)}T09:00:00Z`);
    await server.runJobs();
    expect(server.pushes).toMatchObject([
      {
        title: 'Night Ferry opens tomorrow in the US',
        body: expect.stringContaining('Sun 10 Jan · No local date yet'),
      },
    ]);
  });

  test.each(['US', 'GB'])(
    'a reminder sent for a %s date does not block that of a later local date',
    async country => {
      await importDate(server, getDay(8), { country });
      const user = await createFollower(server);
      server.setTime(`${getDay(1)}T09:00:00Z`);
      await server.runJobs();
      await importDate(server, getDay(20));
      await server.runJobs();
      expect(await listPendingKinds(user)).toEqual(['d7', 'd1', 'd0']);
    },
  );

  test('are cancelled and recreated when the date moves', async () => {
    await importDate(server, getDay(40));
    const user = await createFollower(server);
    await importDate(server, getDay(47));
    await server.runJobs();
    expect(await listReminders(user, 'cancelled')).toHaveLength(4);
    expect(await getFireTimes(user)).toMatchObject({
      d30: `${getDay(17)}T09:00:00.000Z`,
    });
  });

  test('are cancelled only with the last follow that links the film', async () => {
    await importDate(server, getDay(40));
    const user = await createFollower(server);
    await user.follow('person', 'actor');
    await user.unfollow('person', 'director');
    expect(await listPendingKinds(user)).toHaveLength(4);
    await user.unfollow('person', 'actor');
    expect(await listPendingKinds(user)).toEqual([]);
  });

  test('are not sent for a film that was removed', async () => {
    await importDate(server, getDay(1));
    await createFollower(server);
    await server.importRows({ films: [{ id: 'film', remove: 'yes' }] });
    server.setTime(`${getDay(1)}T09:00:00Z`);
    await server.runJobs();
    expect(listPushTitles(server)).toEqual(['Night Ferry is no longer listed']);
  });

  test('follow a change of time zone', async () => {
    await importDate(server, getDay(40));
    const user = await createFollower(server);
    await user.send('PUT', '/settings', { timezone: 'Asia/Kathmandu' });
    expect(await getFireTimes(user)).toMatchObject({
      d0: `${getDay(40)}T03:15:00.000Z`,
    });
  });

  test('are right for users who follow during an import', async () => {
    await importDate(server, getDay(40));
    const [, ...users] = await Promise.all([
      importDate(server, getDay(47)),
      ...Array.from({ length: 8 }, () => createFollower(server)),
    ]);
    await server.runJobs();
    for (const user of users) {
      expect(await getFireTimes(user)).toMatchObject({
        d0: `${getDay(47)}T09:00:00.000Z`,
      });
    }
  });
});

describe('GET /reminders?current=true', () => {
  let user: TestUser;
  const listCurrent = async () =>
    (await user.get('/reminders?current=true')).items;

  beforeEach(async () => {
    await importDate(server, getDay(2));
    user = await createFollower(server);
    server.setTime(`${getDay(1)}T10:00:00Z`);
    await server.runJobs();
  });

  test('lists a due reminder with the future ones', async () => {
    expect(await listCurrent()).toMatchObject([
      { kind: 'd1', release_date: getDay(2) },
      { kind: 'd0' },
    ]);
  });

  test('omits a reminder that a correction has replaced', async () => {
    await importDate(server, '2027-06');
    await server.runJobs();
    expect(await listCurrent()).toMatchObject([
      { kind: 'date_changed', release_date: null },
    ]);
  });
});

describe('Pro', () => {
  let user: TestUser;

  beforeEach(async () => {
    await importDate(server, getDay(20));
    await importDate(server, getDay(60), { type: 'digital' });
    user = await createFollower(server);
  });

  test('a reminder that an earlier time puts before its own correction is current', async () => {
    await user.buyPro();
    await user.send('PUT', '/settings', { reminder_time: '20:30' });
    for (const date of [getDay(7), getDay(9), getDay(7)]) {
      await importDate(server, date);
      await server.runJobs();
    }
    await user.send('PUT', '/settings', { reminder_time: '06:00' });
    expect((await deliverAlerts(server, user)).at(-1)).toMatchObject({
      kind: 'd7',
      state: 'current',
    });
  });

  test('a free user has no digital reminder', async () => {
    expect(await listPendingKinds(user)).not.toContain('digital');
  });

  test('reminders, including the digital one, fire at the chosen time', async () => {
    await user.buyPro();
    await user.send('PUT', '/settings', { reminder_time: '20:30' });
    expect(await getFireTimes(user)).toMatchObject({
      d7: `${getDay(13)}T20:30:00.000Z`,
      digital: `${getDay(60)}T20:30:00.000Z`,
    });
  });

  test('expiry removes the digital reminder and restores 09:00 without any request', async () => {
    await user.buyPro(`${getDay(1)}T00:00:00Z`);
    await user.send('PUT', '/settings', { reminder_time: '20:30' });
    server.setTime(`${getDay(1)}T00:00:00Z`);
    await server.runJobs();
    expect(await getFireTimes(user)).toEqual({
      d7: `${getDay(13)}T09:00:00.000Z`,
      d1: `${getDay(19)}T09:00:00.000Z`,
      d0: `${getDay(20)}T09:00:00.000Z`,
    });
  });
});
