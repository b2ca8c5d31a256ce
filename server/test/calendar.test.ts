import { formatCalendarEntry } from '@forereel/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
} from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, type TestUser } from './support/server';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(20))],
  });
  user = await createFollower(server);
});

describe('GET /calendar', () => {
  beforeEach(() =>
    server.importRows({
      release_dates: [createDateRow(getDay(60), { type: 'digital' })],
      ticket_sales: [createSaleRow(`${getDay(5)}T23:30:00Z`)],
      re_releases: [-2, 200].map(offset => ({
        film_id: 'film',
        country: 'GB',
        start_date: getDay(offset),
      })),
    }),
  );

  async function listTypes() {
    return (await user.get('/calendar')).items.map(
      (entry: { type: string }) => entry.type,
    );
  }

  test('gives a free user upcoming entries in order, without digital ones', async () => {
    expect(await listTypes()).toEqual(['tickets', 'theatrical', 'rerelease']);
  });

  test('gives Pro the digital entries', async () => {
    await user.buyPro();
    expect(await listTypes()).toEqual([
      'tickets',
      'theatrical',
      'digital',
      'rerelease',
    ]);
  });

  test("puts a sale on the user's local day", async () => {
    await user.send('PUT', '/settings', { timezone: 'Asia/Tokyo' });
    expect((await user.get('/calendar')).items[0]).toMatchObject({
      date: getDay(6),
      time: '08:30',
    });
  });

  test("gives each entry's next reminder", async () => {
    expect((await user.get('/calendar')).items[1].next_reminder).toMatchObject({
      kind: 'd7',
      date: getDay(13),
    });
  });
});

test('sales on one day are ordered by time', async () => {
  await server.importRows({
    films: [{ id: 'later', title: 'A Later Sale' }],
    ticket_sales: [
      createSaleRow(`${getDay(5)}T10:00:00Z`),
      createSaleRow(`${getDay(5)}T18:00:00Z`, { film_id: 'later' }),
    ],
  });
  await user.follow('film', 'later');
  expect((await user.get('/calendar')).items.slice(0, 2)).toMatchObject([
    { time: '10:00' },
    { time: '18:00' },
  ]);
});

async function listLabels() {
  const { items } = await user.get('/calendar');
  return items.map(entry => formatCalendarEntry(entry, 'GB'));
}

test('has local festival and limited dates, but no disc, TV or foreign ones', async () => {
  await server.importRows({
    release_dates: [
      createDateRow(getDay(2), { type: 'premiere', label: 'Quay Festival' }),
      createDateRow(getDay(3), { type: 'premiere', country: 'FR' }),
      createDateRow(getDay(9), { type: 'limited', label: '70 mm' }),
      createDateRow(getDay(90), { type: 'physical' }),
      createDateRow(getDay(200), { type: 'tv' }),
    ],
  });
  expect(await listLabels()).toEqual([
    'Premiere · Quay Festival',
    'Limited release · 70 mm',
    'In cinemas',
  ]);
});

test.each([
  ['GB', 'limited', 'In cinemas · Limited release'],
  ['US', 'theatrical', 'In cinemas · US date'],
  ['KR', 'theatrical', 'In cinemas · South Korea'],
  ['GB', 'digital', 'Digital'],
  ['US', 'digital', 'Digital · US date'],
])(
  'a film listed by a %s %s date has the one entry %j',
  async (country, type, label) => {
    await user.buyPro();
    await server.importRows({
      release_dates: [
        createDateRow(''),
        createDateRow(getDay(9), { country, type }),
      ],
    });
    expect(await listLabels()).toEqual([label]);
  },
);

test('has no entry for a cancelled film', async () => {
  await server.importRows({ films: [{ id: 'film', status: 'cancelled' }] });
  expect(await listLabels()).toEqual([]);
});

test('lists the entries of a hidden film apart on request, with their links', async () => {
  await user.send('PUT', '/film-state/film', { hidden: true });
  expect(await user.get('/calendar?hidden=true')).toMatchObject({
    items: [],
    hidden: [{ film_id: 'film', links: [{ target_id: 'director' }] }],
  });
});

describe('with several chains and formats', () => {
  beforeEach(async () => {
    await server.importRows({
      ticket_sales: [
        createSaleRow(`${getDay(3)}T09:00:00Z`),
        createSaleRow(`${getDay(4)}T10:00:00Z`, { chain: 'Lantern' }),
        createSaleRow(`${getDay(5)}T12:00:00Z`, { format: 'IMAX' }),
      ],
    });
    await server.runJobs();
  });

  async function listSaleReminderTimes() {
    const { items } = await user.get('/calendar');
    return items.slice(0, 2).map(entry => entry.next_reminder.time);
  }

  test('has the first sale of each format', async () => {
    expect(await listLabels()).toEqual([
      'Tickets on sale · 09:00',
      'Tickets on sale · IMAX · 12:00',
      'In cinemas',
    ]);
  });

  test('gives each sale its own reminder', async () => {
    expect(await listSaleReminderTimes()).toEqual(['09:00', '12:00']);
  });

  test('gives the earlier reminder of a film that is followed directly', async () => {
    await user.follow('film', 'film');
    expect(await listSaleReminderTimes()).toEqual(['08:45', '11:45']);
  });
});
