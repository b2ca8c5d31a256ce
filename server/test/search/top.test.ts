import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import type { CatalogueRows } from '../support/catalogue';
import { setUpServer } from '../support/fixtures';
import { createNamedRows, getIds, runSearch } from './support';

const server = await setUpServer();

const ALLEN = { id: 'allen', name: 'Tim Allen', popularity: 1e6 };
const ALIEN = { id: 'alien', title: 'Alien', popularity: 1 };

async function searchRows(query: string, rows: CatalogueRows, parameters = {}) {
  await server.importRows(rows);
  return runSearch(await server.createUser(), query, parameters);
}

test('an exact match is on top of a far more popular guess', async () => {
  const { top } = await searchRows('alien', {
    people: [ALLEN],
    films: [ALIEN],
  });

  expect(top).toEqual({ target_type: 'film', target_id: 'alien' });
});

test('the most popular of equal matches is on top, whatever its group', async () => {
  const { top } = await searchRows('warner', {
    people: createNamedRows(['Ann Warner', 'Ben Warner']),
    studios: [{ id: 'wb', name: 'Warner Bros. Pictures', popularity: 9 }],
  });

  expect(top).toEqual({ target_type: 'studio', target_id: 'wb' });
});

test('a whole title is on top of a more popular name that contains it', async () => {
  const { top } = await searchRows('dune', {
    studios: [{ id: 'studio', name: 'Dune Entertainment', popularity: 30 }],
    films: [{ id: 'film', title: 'Dune', popularity: 1 }],
  });

  expect(top?.target_id).toBe('film');
});

test('a famous surname is on top of an unknown with just that name', async () => {
  const { top } = await searchRows('allen', {
    people: [ALLEN, { id: 'unknown', name: 'Allen', popularity: 1 }],
  });

  expect(top?.target_id).toBe('allen');
});

test('the top of one group is from that group', async () => {
  const { top } = await searchRows(
    'alien',
    { people: [ALLEN], films: [ALIEN] },
    { group: 'people' },
  );

  expect(top?.target_id).toBe('allen');
});

test('a group of guesses comes after a group of exact matches', async () => {
  const { group_order } = await searchRows('alien', {
    people: [ALLEN],
    films: [ALIEN, { id: 'aliens', title: 'Aliens', popularity: 1 }],
  });

  expect(group_order[0]).toBe('films');
});

test("the best match's group comes first among matches as typed", async () => {
  const { group_order } = await searchRows('dune', {
    studios: [{ id: 'studio', name: 'Dune Entertainment', popularity: 30 }],
    films: [
      { id: 'film', title: 'Dune', popularity: 1 },
      { id: 'sequel', title: 'Dune: Part Two', popularity: 1 },
    ],
  });

  expect(group_order).toEqual(['films', 'studios', 'people']);
});

test('there are no guesses beside four exact matches', async () => {
  const { people } = await searchRows('alien', {
    people: [ALLEN],
    films: times(4, index => ({ id: index, title: `Alien ${index}` })),
  });

  expect(people).toEqual([]);
});

test('no word is dropped when a name has them all', async () => {
  const { people } = await searchRows('tim holt', {
    people: [ALLEN, { id: 'holt', name: 'Tim Holt', popularity: 1 }],
  });

  expect(people).toMatchObject([{ id: 'holt' }]);
});

test('a whole title is on top of any name that only starts with it', async () => {
  const { top } = await searchRows('all', {
    people: [ALLEN],
    films: [{ id: 'film', title: 'All', popularity: 0 }],
  });

  expect(top?.target_id).toBe('film');
});

describe('when two groups each have a match as typed and a guess', () => {
  const ROWS = {
    people: createNamedRows(['Ann Martin', 'Ben Marten']),
    films: [
      { id: 'whole', title: 'Marten', popularity: 0.1 },
      { id: 'typed', title: 'Pine Marten', popularity: 0.5 },
      { id: 'guess', title: 'Martin Eden', popularity: 0.5 },
    ],
  };

  test('only the later group shows its guess', async () => {
    const { group_order, people, films } = await searchRows('marten', ROWS);

    expect(group_order).toEqual(['films', 'people', 'studios']);
    expect(getIds([...films, ...people])).toEqual([
      'whole',
      'typed',
      'Ben Marten',
      'Ann Martin',
    ]);
  });

  test('the earlier group has its guess on the next page', async () => {
    const { next_offsets } = await searchRows('marten', ROWS);

    const { films } = await runSearch(await server.createUser(), 'marten', {
      group: 'films',
      offset: next_offsets.films,
    });

    expect(getIds(films)).toEqual(['guess']);
  });
});
