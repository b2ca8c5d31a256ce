import { beforeEach, expect, test } from 'vitest';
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

function getNoon(dayOffset: number) {
  return `${getDay(dayOffset)}T12:00:00.000Z`;
}

async function getNews(filmId = 'film') {
  const { coming_soon } = await user.get('/feed');
  return coming_soon.find(film => film.id === filmId).news;
}

function importSequel(rows = {}) {
  return server.importRows({
    films: [{ id: 'sequel', title: 'Day Ferry' }],
    credits: [{ film_id: 'sequel', person_id: 'director', role: 'director' }],
    ...rows,
  });
}

// The film is dated on day 0 and followed on day 1. Each test starts on day 2.
beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(60))],
  });
  server.setTime(getNoon(1));
  user = await createFollower(server);
  server.setTime(getNoon(2));
});

test('following is not news', async () => {
  expect(await getNews()).toBeNull();
});

test('an undated film that gains a followed person is added', async () => {
  await importSequel();
  expect(await getNews('sequel')).toEqual({ kind: 'added', at: getNoon(2) });
});

test('a later import does not add a film again', async () => {
  await importSequel();
  server.setTime(getNoon(3));
  await importSequel({
    credits: [{ film_id: 'sequel', person_id: 'director', role: 'writer' }],
  });
  expect(await getNews('sequel')).toEqual({ kind: 'added', at: getNoon(2) });
});

test('a film that arrives with a date is announced', async () => {
  await importSequel({
    release_dates: [createDateRow(getDay(90), { film_id: 'sequel' })],
  });
  expect(await getNews('sequel')).toEqual({
    kind: 'announced',
    at: getNoon(2),
  });
});

test('a change of the listed date is a move', async () => {
  await importDate(server, getDay(67));
  expect(await getNews()).toEqual({ kind: 'moved', at: getNoon(2) });
});

test('a date that moved back is not news', async () => {
  await importDate(server, getDay(67));
  await importDate(server, getDay(60));
  expect(await getNews()).toBeNull();
});

test('a date that does not list the film is not news', async () => {
  await importDate(server, getDay(30), { country: 'US' });
  expect(await getNews()).toBeNull();
});

test.each([
  [0, null],
  [2, { kind: 'on_sale', at: getNoon(2) }],
  [3, null],
])('a sale that opens on day %i gives %j', async (dayOffset, expected) => {
  await server.importRows({
    ticket_sales: [createSaleRow(getNoon(dayOffset))],
  });
  expect(await getNews()).toEqual(expected);
});

test('the latest event wins', async () => {
  await server.importRows({ ticket_sales: [createSaleRow(getNoon(2))] });
  server.setTime(getNoon(3));
  await importDate(server, getDay(67));
  expect(await getNews()).toMatchObject({ kind: 'moved' });
});

test('news is dropped after 14 days', async () => {
  await importSequel();
  server.setTime(getNoon(17));
  expect(await getNews('sequel')).toBeNull();
});

test('a follow without alerts has news', async () => {
  await user.follow('person', 'director', { alerts: false });
  await importDate(server, getDay(67));
  expect(await getNews()).toMatchObject({ kind: 'moved' });
});

test('merging the followed person is not news', async () => {
  await server.importRows({
    people: [{ id: 'director', merged_into: 'outsider' }],
  });
  expect(await getNews()).toBeNull();
});

test('merging the film is not news', async () => {
  await server.importRows({
    films: [
      { id: 'kept', title: 'Night Ferry' },
      { id: 'film', title: 'Night Ferry', merged_into: 'kept' },
    ],
    release_dates: [createDateRow(getDay(60), { film_id: 'kept' })],
  });
  expect(await getNews('kept')).toBeNull();
});
