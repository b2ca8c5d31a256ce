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

test('an old id gives the page of the film that it was merged into', async () => {
  await server.importRows({
    films: [
      { id: 'kept', title: 'The Night Ferry' },
      { id: 'film', title: 'Night Ferry', merged_into: 'kept' },
    ],
  });
  expect(await user.get('/films/film')).toMatchObject({
    id: 'kept',
    title: 'The Night Ferry',
  });
});

test('a cancelled film says so, and has no dates or sales', async () => {
  await server.importRows({
    films: [{ id: 'film', status: 'cancelled' }],
    release_dates: [createDateRow(getDay(20))],
    ticket_sales: [createSaleRow(`${getDay(-1)}T10:00:00Z`)],
  });
  expect(await user.get('/films/film')).toMatchObject({
    status: 'cancelled',
    release: null,
    local_dates: [],
    ticket_sales: [],
    tickets_on_sale: false,
  });
});

test.each([
  [0, null],
  [12, 6.5],
  ['', 6.5],
])('with %j votes the rating is %j', async (rating_votes, expected) => {
  await server.importRows({
    films: [{ id: 'film', rating_avg: 6.5, rating_votes }],
  });
  expect((await user.get('/films/film')).rating_avg).toBe(expected);
});

test('lists every chain and format with its own link, in order of opening', async () => {
  await server.importRows({
    ticket_sales: [
      createSaleRow(`${getDay(2)}T10:00:00Z`, {
        format: 'IMAX',
        ticket_url: 'https://example.com/imax',
      }),
      createSaleRow(`${getDay(-1)}T10:00:00Z`, {
        chain: '',
        ticket_url: 'https://example.com/any',
      }),
    ],
  });
  expect(await user.get('/films/film')).toMatchObject({
    ticket_sale: { ticket_url: 'https://example.com/any' },
    ticket_sales: [
      {
        chain: null,
        format: null,
        is_open: true,
        ticket_url: 'https://example.com/any',
      },
      {
        chain: 'Albion',
        format: 'IMAX',
        is_open: false,
        ticket_url: 'https://example.com/imax',
      },
    ],
  });
});

test('gives an offer its link and marks a free one', async () => {
  const offer = {
    service_name: 'Commons',
    kind: 'free',
    url: 'https://example.com/watch',
  };
  await server.importRows({
    watch_offers: [{ film_id: 'film', country: 'GB', ...offer }],
  });
  expect((await user.get('/films/film')).watch_offers).toMatchObject([offer]);
});

describe('with dates of every type', () => {
  beforeEach(() =>
    server.importRows({
      release_dates: [
        createDateRow('2027-08-02', { type: 'physical', label: 'Blu-ray' }),
        createDateRow('2027-03-05', { certification: '15' }),
        createDateRow('2029-03-02', {
          label: 'Extended cut',
          certification: '18',
        }),
        createDateRow('2027-01-20', {
          type: 'premiere',
          label: 'Quay Festival',
          certification: 'TBC',
        }),
        createDateRow('2027-02-05', { country: 'US', certification: 'R' }),
      ],
    }),
  );

  test('lists the local ones in order, with their labels', async () => {
    expect((await user.get('/films/film')).local_dates).toEqual([
      { type: 'premiere', date: '2027-01-20', label: 'Quay Festival' },
      { type: 'theatrical', date: '2027-03-05', label: null },
      { type: 'physical', date: '2027-08-02', label: 'Blu-ray' },
      { type: 'rerelease', date: '2029-03-02', label: 'Extended cut' },
    ]);
  });

  test('takes the age rating from the listed one', async () => {
    expect((await user.get('/films/film')).certification).toBe('15');
  });

  test('lists a late cinema date among the re-releases', async () => {
    expect((await user.get('/films/film')).re_releases).toEqual([
      { start_date: '2029-03-02', label: 'Extended cut' },
    ]);
  });

  test('keeps festivals, discs and the US date out of the history', async () => {
    expect((await user.get('/films/film')).date_history).toMatchObject([
      { country: 'GB', type: 'theatrical' },
    ]);
  });
});
