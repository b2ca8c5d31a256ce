import fc from 'fast-check';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { createCredits, getIds, runSearch } from './support';

const server = await setUpServer();

const NAMESAKES = {
  people: [
    { id: 'first', name: 'Ann Holt' },
    { id: 'second', name: 'Ann Holt' },
  ],
  films: [
    { id: 'small', title: 'Small', rating_votes: 10 },
    { id: 'medium', title: 'Medium', rating_votes: 500 },
    { id: 'large', title: 'Large', rating_votes: 90_000 },
  ],
  credits: createCredits({
    small: ['first'],
    medium: ['first'],
    large: ['second'],
  }),
};

async function findPeople(query: string) {
  return (await runSearch(await server.createUser(), query)).people;
}

test('finds a renamed person by the new name only', async () => {
  await server.importRows({ people: [{ id: 'p', name: 'Ann Holt' }] });
  await server.importRows({ people: [{ id: 'p', name: 'Ann Weaver' }] });

  expect(await findPeople('holt')).toEqual([]);
  expect(getIds(await findPeople('waever'))).toEqual(['p']);
});

test('keeps a word that another entry still has', async () => {
  await server.importRows(NAMESAKES);
  await server.importRows({ people: [{ id: 'second', remove: 'yes' }] });

  expect(getIds(await findPeople('ho'))).toEqual(['first']);
});

test('derives popularity and the best-known film from votes', async () => {
  await server.importRows(NAMESAKES);

  expect(await findPeople('holt')).toMatchObject([
    { id: 'second', known_for: 'Large' },
    { id: 'first', known_for: 'Medium' },
  ]);
});

test("updates people when only a film's votes change", async () => {
  await server.importRows(NAMESAKES);
  await server.importRows({ films: [{ id: 'small', rating_votes: 500_000 }] });

  expect((await findPeople('ho'))[0]).toMatchObject({
    id: 'first',
    known_for: 'Small',
  });
});

test('updates the best-known film when only its title changes', async () => {
  await server.importRows(NAMESAKES);
  await server.importRows({ films: [{ id: 'large', title: 'Renamed' }] });

  expect((await findPeople('holt'))[0]?.known_for).toBe('Renamed');
});

test('updates people when their film is removed', async () => {
  await server.importRows(NAMESAKES);
  await server.importRows({ films: [{ id: 'large', remove: 'yes' }] });

  expect((await findPeople('holt'))[1]).toMatchObject({
    id: 'second',
    known_for: null,
    professions: [],
  });
});

test("updates studios when only a film's votes change", async () => {
  await server.importRows({
    studios: [
      { id: 'east', name: 'East Gate' },
      { id: 'west', name: 'West Gate' },
    ],
    films: [
      { id: 'f1', title: 'One', studio_ids: 'east', rating_votes: 500 },
      { id: 'f2', title: 'Two', studio_ids: 'west', rating_votes: 10 },
    ],
  });
  await server.importRows({ films: [{ id: 'f2', rating_votes: 9000 }] });

  const { studios } = await runSearch(await server.createUser(), 'gate');
  expect(getIds(studios)).toEqual(['west', 'east']);
});

test('prefers imported popularity and professions to derived ones', async () => {
  await server.importRows(NAMESAKES);
  await server.importRows({
    people: [{ id: 'first', popularity: 99, professions: 'casting_director' }],
  });

  expect((await findPeople('holt'))[0]).toMatchObject({
    id: 'first',
    professions: ['Casting director'],
  });
});

test('indexes the longest name and id that an import accepts', async () => {
  const name = times(500, index =>
    String.fromCodePoint(0x4e00 + index * 37),
  ).join('');
  await server.importRows({ people: [{ id: name.slice(300), name }] });

  expect(await findPeople(name.slice(0, 3))).toHaveLength(1);
});

test('finds any name by its own text', async () => {
  const text = fc.string({ unit: 'grapheme', minLength: 2, maxLength: 12 });
  const people = fc
    .sample(text, { seed: 1, numRuns: 150 })
    .map((suffix, index) => ({ id: `p${index}`, name: `${index}${suffix}` }));
  await server.importRows({ people });
  const user = await server.createUser();

  for (const { id, name } of people) {
    expect(getIds((await runSearch(user, name)).people), name).toContain(id);
  }
});
