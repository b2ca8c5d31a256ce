import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { createNamedRows, getIds, runSearch } from './support';

const server = await setUpServer();

/** Imports `names`, most popular first, and returns those that `query` finds. */
async function rankPeople(query: string, names: string[]) {
  await server.importRows({ people: createNamedRows(names) });
  return getIds((await runSearch(await server.createUser(), query)).people);
}

async function rankFilms(query: string, films: Record<string, unknown>[]) {
  await server.importRows({ films });
  return getIds((await runSearch(await server.createUser(), query)).films);
}

test('ranks whole names, whole words, prefixes and corrections in that order', async () => {
  const names = ['Ann Martin', 'Ann Martens', 'Ann Marten', 'Marten'];
  expect(await rankPeople('marten', names)).toEqual(names.toReversed());
});

test('ranks equal matches by popularity', async () => {
  const names = ['Zoe Marx', 'Ann Mara', 'Mark Low'];
  expect(await rankPeople('mar', names)).toEqual(names);
});

test('ranks a corrected whole name above a longer name', async () => {
  const names = ['Mary Jane Holt', 'Jane Holt'];
  expect(await rankPeople('jnae holt', names)).toEqual(names.toReversed());
});

test('omits matches with two typos when there is a closer one', async () => {
  expect(
    await rankPeople('anderson', ['Ann Andresen', 'Ann Anderson']),
  ).toEqual(['Ann Anderson']);
});

test('omits matches with two typos when another group has a closer one', async () => {
  await server.importRows({ films: [{ id: 'f', title: 'Anderson' }] });
  expect(await rankPeople('anderson', ['Ann Andresen'])).toEqual([]);
});

describe('among many corrections', () => {
  const COMMON_NAMES = [...'bcdfgjklmn'].flatMap(letter => [
    `Ben ${letter}olter`,
    `Eva ${letter}olter`,
  ]);

  test('finds an unlikely one when no likely one matches', async () => {
    expect(
      await rankPeople('ann xolter', [...COMMON_NAMES, 'Mary Ann Zolter']),
    ).toEqual(['Mary Ann Zolter']);
  });

  test('ranks those of a single word by popularity', async () => {
    const [first] = await rankPeople('xolter', ['Ann Zolter', ...COMMON_NAMES]);
    expect(first).toBe('Ann Zolter');
  });
});

test('corrects a first letter that makes a common word', async () => {
  const commonNames = times(50, index => `Ben${index} Bolt`);
  const [first] = await rankPeople('ann bolt', [...commonNames, 'Ann Holt']);
  expect(first).toBe('Ann Holt');
});

test('a page past the end does not fall back to more typos', async () => {
  await server.importRows({
    people: createNamedRows(['Ann Anderson', 'Ann Andresen', 'Ben Andresen']),
  });

  const results = await runSearch(await server.createUser(), 'anderson', {
    group: 'people',
    offset: 1,
  });

  expect(results.people).toEqual([]);
});

test('matches each query word to a different word of the name', async () => {
  expect(
    await rankPeople('robert r', ['Robert Mitchum', 'Robert Ryan']),
  ).toEqual(['Robert Ryan']);
});

test('selects among remakes by year', async () => {
  const ids = await rankFilms('solaris 1972', [
    { id: 'remake', title: 'Solaris', year: 2002, popularity: 9 },
    { id: 'original', title: 'Solaris', year: 1972, popularity: 1 },
  ]);
  expect(ids).toEqual(['original']);
});

test('takes a year on its own as a title', async () => {
  const ids = await rankFilms('1941', [
    { id: 'by-year', title: 'Citizen Kane', year: 1941 },
    { id: 'by-title', title: '1941', year: 1979 },
  ]);
  expect(ids).toEqual(['by-title']);
});

test('takes a title without its article as exact', async () => {
  const ids = await rankFilms('matrix', [
    { id: 'sequel', title: 'The Matrix Reloaded', popularity: 9 },
    { id: 'original', title: 'The Matrix', popularity: 1 },
  ]);
  expect(ids).toEqual(['original', 'sequel']);
});

test.each(['ma', 'mar', 'mart', 'ann mar'])(
  'pages through every match of %j once, with tied popularity',
  async query => {
    const people = times(45, index => ({
      id: `p${index + 10}`,
      name: `Ann Mart${99 - index} Marta${index}`,
    }));
    await server.importRows({ people });
    const user = await server.createUser();

    const pages = await Promise.all(
      [0, 20, 40].map(offset =>
        runSearch(user, query, { group: 'people', offset }),
      ),
    );

    expect(getIds(pages.flatMap(page => page.people))).toEqual(getIds(people));
    expect(pages.map(page => page.next_offsets.people)).toEqual([20, 40, null]);
  },
);

test('continues a preview from its next offset', async () => {
  const names = times(8, index => `Ann Holt${index}`);
  await server.importRows({ people: createNamedRows(names) });
  const user = await server.createUser();

  const preview = await runSearch(user, 'holt');
  const page = await runSearch(user, 'holt', {
    group: 'people',
    offset: preview.next_offsets.people,
  });

  expect(getIds([...preview.people, ...page.people])).toEqual(names);
});

test('leaves the other groups empty when one is requested', async () => {
  const rows = createNamedRows(['Holt']);
  await server.importRows({ people: rows, studios: rows });

  const results = await runSearch(await server.createUser(), 'holt', {
    group: 'studios',
  });

  expect(results).toMatchObject({ people: [], studios: [{ name: 'Holt' }] });
});

test('drops the common word when no name has both', async () => {
  const names = ['Ann Marx', 'Ann Low', 'Ann Holt', 'Eva Bigelow'];
  const [first] = await rankPeople('ann bigelow', names);
  expect(first).toBe('Eva Bigelow');
});

test('takes the words before the last as finished', async () => {
  const names = ['Matthew Robinson', 'Matt J. Robinson'];
  expect(await rankPeople('matt robins', names)).toEqual(names.toReversed());
});
