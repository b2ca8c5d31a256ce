import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { getDay } from '../support/server';
import {
  createCredits,
  createNamedRows,
  createReleaseDate,
  getIds,
} from './support';

const server = await setUpServer();

async function createUserWithCatalogue() {
  await server.importRows({
    people: createNamedRows(['Retired', 'Star', 'Co-star', 'Lead', 'Newcomer']),
    studios: createNamedRows(['Closed', 'Major', 'Indie']),
    films: [
      { id: 'past', title: 'Past', year: 1990, studio_ids: 'Closed' },
      { id: 'large', title: 'Large', studio_ids: 'Major' },
      { id: 'small', title: 'Small', studio_ids: 'Indie' },
    ],
    credits: createCredits({
      past: ['Retired'],
      large: ['Star', 'Co-star'],
      small: ['Lead', 'Newcomer'],
    }),
    release_dates: [
      createReleaseDate('large', getDay(10)),
      createReleaseDate('small', getDay(20)),
    ],
  });
  return server.createUser();
}

test('suggests popular studios with upcoming films to a new user', async () => {
  const user = await createUserWithCatalogue();

  expect((await user.get('/suggestions')).studios).toMatchObject([
    { name: 'Major', upcoming_count: 1, works_with: null },
    { name: 'Indie', upcoming_count: 1, works_with: null },
  ]);
});

test('suggests first the people who add different films to the feed', async () => {
  const user = await createUserWithCatalogue();

  expect(getIds((await user.get('/suggestions')).people)).toEqual([
    'Star',
    'Lead',
    'Co-star',
    'Newcomer',
  ]);
});

test('suggests first those who work with a followed person', async () => {
  const user = await createUserWithCatalogue();
  await user.follow('person', 'Lead');

  const { people, studios } = await user.get('/suggestions');

  expect(people[0]).toMatchObject({ name: 'Newcomer', works_with: 'Lead' });
  expect(studios[0]).toMatchObject({ name: 'Indie', works_with: 'Lead' });
});

test('suggests first those who work with a followed studio', async () => {
  const user = await createUserWithCatalogue();
  await user.follow('studio', 'Indie');

  expect((await user.get('/suggestions')).people[0]).toMatchObject({
    name: 'Lead',
    works_with: 'Indie',
  });
});

test('omits what the user follows', async () => {
  const user = await createUserWithCatalogue();
  await user.follow('person', 'Star');
  await user.follow('studio', 'Major');

  const { people, studios } = await user.get('/suggestions');

  expect(getIds([...people, ...studios])).toEqual([
    'Co-star',
    'Lead',
    'Newcomer',
    'Indie',
  ]);
});

test('skips popular people whose film of this year is already out', async () => {
  const releasedCast = times(40, index => `Actor ${index}`);
  await server.importRows({
    people: createNamedRows([...releasedCast, 'Newcomer']),
    films: [
      { id: 'released', title: 'Released' },
      { id: 'undated', title: 'Undated' },
    ],
    credits: createCredits({ released: releasedCast, undated: ['Newcomer'] }),
    release_dates: [createReleaseDate('released', getDay(-2))],
  });
  const user = await server.createUser();

  expect(getIds((await user.get('/suggestions')).people)).toEqual(['Newcomer']);
});

test('suggests popular people when no film is upcoming', async () => {
  await server.importRows({ people: createNamedRows(['Star', 'Lead']) });
  const user = await server.createUser();

  expect(getIds((await user.get('/suggestions')).people)).toEqual([
    'Star',
    'Lead',
  ]);
});

test('puts popular people with films ahead before collaborators with none', async () => {
  const user = await createUserWithCatalogue();
  await server.importRows({
    people: createNamedRows(['Old partner']),
    credits: createCredits({ past: ['Old partner'] }),
  });
  await user.follow('person', 'Retired');

  expect(getIds((await user.get('/suggestions')).people)).toEqual([
    'Star',
    'Lead',
    'Co-star',
    'Newcomer',
    'Old partner',
  ]);
});

test('does not take archive footage for a film ahead', async () => {
  const user = await createUserWithCatalogue();
  await server.importRows({
    credits: [
      {
        film_id: 'large',
        person_id: 'Retired',
        role: 'actor',
        character: 'Self (archive footage)',
      },
    ],
  });

  expect(getIds((await user.get('/suggestions')).people)).not.toContain(
    'Retired',
  );
});

test('does not suggest the technical crew of a follow', async () => {
  const user = await createUserWithCatalogue();
  await server.importRows({
    people: createNamedRows(['Grip']),
    credits: [{ film_id: 'past', person_id: 'Grip', role: 'other' }],
  });
  await user.follow('person', 'Retired');

  expect(getIds((await user.get('/suggestions')).people)).not.toContain('Grip');
});
