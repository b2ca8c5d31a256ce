import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { runSearch } from './support';

const server = await setUpServer();

const THANKS = { role: 'other', job: 'Thanks' };

/** Gives one person each of `credits` on a film of its own, each film with more votes than the last. */
async function summarizeCareer(credits: Record<string, unknown>[]) {
  await server.importRows({
    people: [{ id: 'p', name: 'Ann Holt' }],
    films: credits.map((_, index) => ({
      id: index,
      title: `Film ${index}`,
      rating_votes: 1000 * (index + 1),
    })),
    credits: credits.map((credit, index) => ({
      film_id: index,
      person_id: 'p',
      ...credit,
    })),
  });
  return (await runSearch(await server.createUser(), 'holt')).people[0];
}

test('an actor who has directed once is first an actor', async () => {
  const { professions } = await summarizeCareer([
    { role: 'director' },
    ...times(2, () => ({ role: 'actor' })),
  ]);

  expect(professions).toEqual(['Actor', 'Director']);
});

test('a director with more cameos and producing credits is first a director', async () => {
  const { professions } = await summarizeCareer([
    ...times(3, () => ({ role: 'director' })),
    ...times(4, () => ({ role: 'actor', order: 20 })),
    ...times(6, () => ({ role: 'producer', job: 'Executive Producer' })),
  ]);

  expect(professions).toEqual(['Director', 'Producer', 'Actor']);
});

test('crew are named by their job', async () => {
  const { professions } = await summarizeCareer([
    { role: 'other', job: 'Original Music Composer' },
  ]);

  expect(professions).toEqual(['Composer']);
});

test('one cameo in a long career is no profession', async () => {
  const { professions } = await summarizeCareer([
    { role: 'actor', order: 30 },
    ...times(5, () => ({ role: 'other', job: 'Editor' })),
  ]);

  expect(professions).toEqual(['Editor']);
});

test('minor credits give neither a profession nor a best-known film', async () => {
  expect(
    await summarizeCareer([{ role: 'other', job: 'Editor' }, THANKS, THANKS]),
  ).toMatchObject({
    professions: ['Editor'],
    known_for: 'Film 0',
  });
});
