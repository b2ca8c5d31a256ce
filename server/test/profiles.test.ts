import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { createReleaseDate, getIds, runSearch } from './search/support';
import { setUpServer } from './support/fixtures';
import { getDay } from './support/server';

const server = await setUpServer();

/** Imports a person and a studio, both with the id "holt", who made all of `films`. */
function importFilms(
  films: { id: string; year?: number }[],
  release_dates: ReturnType<typeof createReleaseDate>[] = [],
) {
  const profiles = [{ id: 'holt', name: 'Holt' }];
  return server.importRows({
    people: profiles,
    studios: profiles,
    films: films.map(film => ({ ...film, title: film.id, studio_ids: 'holt' })),
    credits: films.map(film => ({
      film_id: film.id,
      person_id: 'holt',
      role: 'writer',
    })),
    release_dates,
  });
}

function importDatedFilms(datesById: Record<string, string>) {
  const entries = Object.entries(datesById);
  return importFilms(
    entries.map(([id]) => ({ id })),
    entries.map(([id, date]) => createReleaseDate(id, date)),
  );
}

describe.each(['people', 'studios'] as const)('GET /%s/:id', group => {
  async function getProfile({ offset = 0, country = 'US' } = {}) {
    const user = await server.createUser({ country });
    return user.get(`/${group}/holt?offset=${offset}`);
  }

  test('lists upcoming films soonest first, from today', async () => {
    await importDatedFilms({
      month: '2027-03',
      later: getDay(9),
      today: getDay(0),
      yesterday: getDay(-1),
    });

    expect(getIds((await getProfile()).upcoming)).toEqual([
      'today',
      'later',
      'month',
    ]);
  });

  test('splits undated films by their year', async () => {
    await importFilms([
      { id: 'old', year: 1999 },
      { id: 'recent', year: 2026 },
      { id: 'planned', year: 2027 },
    ]);

    expect(await getProfile()).toMatchObject({
      upcoming: [{ id: 'planned' }],
      past: [{ id: 'recent' }, { id: 'old' }],
    });
  });

  test("splits films by the date in the user's country", async () => {
    await importFilms(
      [{ id: 'f' }],
      [
        createReleaseDate('f', getDay(-90)),
        createReleaseDate('f', getDay(5), 'GB'),
      ],
    );

    expect(await getProfile({ country: 'US' })).toMatchObject({
      upcoming_count: 0,
      past: [{ id: 'f' }],
    });
    expect(await getProfile({ country: 'GB' })).toMatchObject({
      upcoming_count: 1,
      past: [],
    });
  });

  test('has the upcoming count of its search row', async () => {
    await importDatedFilms({
      first: getDay(1),
      second: getDay(2),
      released: getDay(-1),
    });

    const results = await runSearch(await server.createUser(), 'holt');

    expect(results[group][0]?.upcoming_count).toBe(2);
    expect((await getProfile()).upcoming_count).toBe(2);
  });

  test('pages past films newest first', async () => {
    const days = times(30, index => getDay(-1 - index * 20));
    await importDatedFilms(Object.fromEntries(days.map(day => [day, day])));

    const firstPage = await getProfile();
    const lastPage = await getProfile({ offset: firstPage.next_offset });

    expect(getIds([...firstPage.past, ...lastPage.past])).toEqual(days);
    expect(lastPage.next_offset).toBeNull();
  });

  test('reorders past films when a date changes', async () => {
    await importDatedFilms({ first: '2020-01-01', second: '2020-06-01' });
    await server.importRows({
      release_dates: [createReleaseDate('first', '2020-09-01')],
    });

    expect(getIds((await getProfile()).past)).toEqual(['first', 'second']);
  });

  test('counts but does not list upcoming films after the first page', async () => {
    await importDatedFilms({ f: getDay(1) });

    expect(await getProfile({ offset: 24 })).toMatchObject({
      upcoming: [],
      upcoming_count: 1,
    });
  });

  test('does not count a cancelled film as upcoming', async () => {
    await importDatedFilms({ f: getDay(1) });
    await server.importRows({ films: [{ id: 'f', status: 'cancelled' }] });

    expect(await getProfile()).toMatchObject({
      upcoming_count: 0,
      upcoming: [],
      past: [{ status: 'cancelled' }],
    });
  });

  test('does not count a re-release as upcoming', async () => {
    await importFilms(
      [{ id: 'f' }],
      [
        createReleaseDate('f', '1960-03-16', 'FR'),
        createReleaseDate('f', getDay(5)),
      ],
    );

    expect(await getProfile()).toMatchObject({
      upcoming: [],
      past: [{ release: { date: '1960-03-16', country: 'FR' } }],
    });
  });

  test('gives an old id the page that it was merged into', async () => {
    await importDatedFilms({ f: getDay(-1) });
    await server.importRows({
      [group]: [
        { id: 'kept', name: 'Holt' },
        { id: 'holt', name: 'Holt', merged_into: 'kept' },
      ],
    });

    expect(await getProfile()).toMatchObject({
      id: 'kept',
      past: [{ id: 'f' }],
    });
  });

  test('responds with 404 to an unknown id', async () => {
    const user = await server.createUser();

    expect((await user.request('GET', `/${group}/unknown`)).statusCode).toBe(
      404,
    );
  });
});

test("lists a film once with all of a person's roles", async () => {
  await importDatedFilms({ f: getDay(1) });
  await server.importRows({
    credits: [{ film_id: 'f', person_id: 'holt', role: 'director' }],
  });
  const user = await server.createUser();

  expect(await user.get('/people/holt')).toMatchObject({
    upcoming_count: 1,
    upcoming: [{ id: 'f', roles: ['director', 'writer'] }],
  });
});

test("has a person's biography and their job on each film", async () => {
  await importDatedFilms({ f: getDay(1) });
  await server.importRows({
    people: [{ id: 'holt', biography: 'Writes about ferries.' }],
    credits: [
      { film_id: 'f', person_id: 'holt', role: 'writer', job: 'Story' },
    ],
  });
  const user = await server.createUser();

  expect(await user.get('/people/holt')).toMatchObject({
    biography: 'Writes about ferries.',
    upcoming: [{ credits: [{ role: 'writer', jobs: ['Story'] }] }],
  });
});

describe('the role filter', () => {
  const days = times(62, index => getDay(15 - index * 10));
  const directedDays = days.filter((_, index) => index % 2 === 0);

  async function getDirectedPage(offset: number) {
    const user = await server.createUser();
    return user.get(`/people/holt?role=director&offset=${offset}`);
  }

  beforeEach(async () => {
    await importDatedFilms(Object.fromEntries(days.map(day => [day, day])));
    await server.importRows({
      credits: directedDays.map(film_id => ({
        film_id,
        person_id: 'holt',
        role: 'director',
      })),
    });
  });

  test('pages through the films of that role alone', async () => {
    const first = await getDirectedPage(0);
    const last = await getDirectedPage(first.next_offset);

    expect(getIds([...first.upcoming, ...first.past, ...last.past])).toEqual(
      directedDays,
    );
    expect(last.next_offset).toBeNull();
  });

  test('still counts the films of every role', async () => {
    expect((await getDirectedPage(0)).roles).toEqual([
      { role: 'director', film_count: 31 },
      { role: 'writer', film_count: 62 },
    ]);
  });
});
