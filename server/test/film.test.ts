import { beforeEach, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createFollower,
  createSaleRow,
  importDate,
} from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, type TestUser } from './support/server';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
});

test('separates cast from crew', async () => {
  expect(await user.get('/films/film')).toMatchObject({
    cast: [{ name: 'Alex Actor' }],
    crew: [{ name: 'Dana Director', role: 'director' }],
  });
});

test("lists only the offers of the user's country", async () => {
  await server.importRows({
    watch_offers: [
      { film_id: 'film', country: 'GB', service_name: 'Here', kind: 'rent' },
      {
        film_id: 'film',
        country: 'US',
        service_name: 'Elsewhere',
        kind: 'stream',
      },
    ],
  });
  expect((await user.get('/films/film')).watch_offers).toMatchObject([
    { service_name: 'Here', kind: 'rent' },
  ]);
});

test('lists the local date history, newest first', async () => {
  await importDate(server, '2027-03');
  await importDate(server, '2027-04-02', { country: 'FR' });
  await importDate(server, '2027-03-05');
  expect((await user.get('/films/film')).date_history).toMatchObject([
    { previous_date: '2027-03', date: '2027-03-05' },
    { previous_date: null, date: '2027-03' },
  ]);
});

test('has no history for a date that was past when first imported', async () => {
  await importDate(server, '2020-03-06');
  expect((await user.get('/films/film')).date_history).toEqual([]);
});

test("lists the user's future reminders in local time", async () => {
  await importDate(server, getDay(5));
  await server.runJobs();
  expect((await user.get('/films/film')).reminders).toMatchObject([
    { kind: 'd1', date: getDay(4), time: '09:00' },
    { kind: 'd0', date: getDay(5), time: '09:00' },
  ]);
});

test('omits the ticket sale of a run that is over', async () => {
  await importDate(server, '2026-06-05');
  await server.importRows({
    ticket_sales: [createSaleRow('2026-05-01T10:00:00Z')],
  });
  expect((await user.get('/films/film')).ticket_sale).toBeNull();
});

test('an unknown film is not found', async () => {
  expect((await user.request('GET', '/films/missing')).json().error).toBe(
    'not_found',
  );
});

test('the shared page keeps markup in a title as text', async () => {
  await server.importRows({ films: [{ id: 'film', title: '<b>Bold</b>' }] });
  expect((await server.api.inject('/open/film/film')).body).toContain(
    '&lt;b&gt;Bold&lt;/b&gt;',
  );
});
