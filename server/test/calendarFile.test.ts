import dayjs from 'dayjs';
import ical from 'node-ical';
import { beforeEach, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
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

async function fetchFile() {
  const { calendar_url } = await user.send('POST', '/calendar/subscription');
  return (await server.api.inject(calendar_url)).body;
}

/** Parses with node-ical, which shares no code with the ical.js that writes the file. */
async function fetchComponents(type: string) {
  return Object.values(ical.parseICS(await fetchFile())).filter(
    component => component.type === type,
  );
}

const fetchEvents = () => fetchComponents('VEVENT');

/** node-ical gives an all-day date as midnight in the host's zone. */
const formatDay = (date: Date) => dayjs(date).format('YYYY-MM-DD');

test('has one all-day event per date', async () => {
  const events = await fetchEvents();
  expect(
    events.map(event => [
      event.datetype,
      formatDay(event.start),
      formatDay(event.end),
    ]),
  ).toEqual([['date', getDay(20), getDay(21)]]);
});

test('keeps the UID when the date moves', async () => {
  const [before] = await fetchEvents();
  await importDate(server, getDay(27));
  const [after] = await fetchEvents();
  expect([after.uid, formatDay(after.start)]).toEqual([before.uid, getDay(27)]);
});

test('gives each festival date a UID of its own', async () => {
  await server.importRows({
    release_dates: [2, 9].map(dayOffset =>
      createDateRow(getDay(dayOffset), { type: 'premiere' }),
    ),
  });
  expect(new Set((await fetchEvents()).map(event => event.uid)).size).toBe(3);
});

test.each([
  [90, 1],
  [91, 0],
])('%i days after a date, has %i events', async (dayCount, expectedCount) => {
  await server.importRows({
    films: [{ id: 'old', title: 'Day Ferry', year: 2025 }],
    release_dates: [
      createDateRow(''),
      createDateRow(getDay(-dayCount), { film_id: 'old' }),
    ],
  });
  await user.follow('film', 'old');
  expect(await fetchEvents()).toHaveLength(expectedCount);
});

test.each(['', '2027-03'])('has no event for the date %j', async date => {
  await importDate(server, date);
  expect(await fetchEvents()).toEqual([]);
});

test('has the one component that RFC 5545 requires when there are no events', async () => {
  await importDate(server, '');
  expect(await fetchComponents('VTIMEZONE')).toMatchObject([{ tzid: 'UTC' }]);
});

test('ends its last line with CRLF', async () => {
  expect(await fetchFile()).toMatch(/\r\nEND:VCALENDAR\r\n$/);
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
