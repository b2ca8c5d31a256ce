import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  importDate,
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

describe('the iCalendar address', () => {
  async function fetchFile() {
    const { calendar_url } = await user.send('POST', '/calendar/subscription');
    return (await server.api.inject(calendar_url)).body;
  }

  async function fetchEvents() {
    const calendar = new ICAL.Component(ICAL.parse(await fetchFile()));
    return calendar
      .getAllSubcomponents('vevent')
      .map(component => new ICAL.Event(component));
  }

  test('has one all-day event per date', async () => {
    const events = await fetchEvents();
    expect(
      events.map(event => [String(event.startDate), String(event.endDate)]),
    ).toEqual([[getDay(20), getDay(21)]]);
  });

  test('keeps the UID when the date moves', async () => {
    const [before] = await fetchEvents();
    await importDate(server, getDay(27));
    const [after] = await fetchEvents();
    expect([after.uid, String(after.startDate)]).toEqual([
      before.uid,
      getDay(27),
    ]);
  });

  test.each(['', '2027-03'])('has no event for the date %j', async date => {
    await importDate(server, date);
    expect(await fetchEvents()).toEqual([]);
  });

  test('keeps iCalendar syntax in a title as text', async () => {
    const title = 'A, B; C\\ END:VEVENT 夜のフェリー'.repeat(4);
    await server.importRows({ films: [{ id: 'film', title }] });
    expect((await fetchEvents()).map(event => event.summary)).toEqual([
      `${title} (In cinemas)`,
    ]);
  });

  test('escapes separators and drops line breaks in a title', async () => {
    await server.importRows({
      films: [{ id: 'film', title: 'A, B; C\\\rEND:VEVENT\nD' }],
    });
    expect((await fetchFile()).split('\r\n')).toContain(
      String.raw`SUMMARY:A\, B\; C\\ END:VEVENT D (In cinemas)`,
    );
  });

  test('folds lines at 75 bytes', async () => {
    const title = 'Night Ferry '.repeat(15) + '夜のフェリー🎬'.repeat(9);
    await server.importRows({ films: [{ id: 'film', title }] });
    const lines = (await fetchFile()).split('\r\n');
    expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBe(75);
  });

  test('stops working when revoked', async () => {
    const { calendar_url } = await user.send('POST', '/calendar/subscription');
    await user.send('DELETE', '/calendar/subscription');
    await user.send('POST', '/calendar/subscription');
    expect((await server.api.inject(calendar_url)).statusCode).toBe(404);
  });
});
