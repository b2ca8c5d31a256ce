import uniqBy from 'lodash/uniqBy.js';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { getDay } from '../support/server';
import { createReleaseDate, getIds } from './support';

const server = await setUpServer();

const LOCAL_DATE = createReleaseDate('f', getDay(7), 'GB');

async function createUserWithDates(release_dates: { film_id: string }[]) {
  const films = release_dates.map(({ film_id }) => ({
    id: film_id,
    title: film_id,
  }));
  await server.importRows({ films: uniqBy(films, 'id'), release_dates });
  return server.createUser({ country: 'GB' });
}

async function listOpeningSoon(user) {
  return getIds((await user.get('/suggestions')).opening_soon);
}

test('lists local cinema openings, earliest first', async () => {
  const user = await createUserWithDates([
    createReleaseDate('later', getDay(30), 'GB'),
    { ...createReleaseDate('today', getDay(0), 'GB'), type: 'limited' },
  ]);

  expect(await listOpeningSoon(user)).toEqual(['today', 'later']);
});

test.each([
  ['an opening abroad', [{ ...LOCAL_DATE, country: 'US' }]],
  ['a film that is out', [{ ...LOCAL_DATE, date: getDay(-1) }]],
  ['a distant opening', [{ ...LOCAL_DATE, date: getDay(200) }]],
  ['a digital date', [{ ...LOCAL_DATE, type: 'digital' }]],
  ['a re-release', [LOCAL_DATE, createReleaseDate('f', '1990-05-04')]],
])('omits %s', async (_, dates) => {
  expect(await listOpeningSoon(await createUserWithDates(dates))).toEqual([]);
});

test('omits a cancelled film', async () => {
  const user = await createUserWithDates([LOCAL_DATE]);
  await server.importRows({ films: [{ id: 'f', status: 'cancelled' }] });

  expect(await listOpeningSoon(user)).toEqual([]);
});

test('omits a hidden film', async () => {
  const user = await createUserWithDates([LOCAL_DATE]);
  await user.send('PUT', '/film-state/f', { hidden: true });

  expect(await listOpeningSoon(user)).toEqual([]);
});
