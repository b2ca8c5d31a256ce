import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import { expect, test } from 'vitest';
import { setUpServer } from './support/fixtures';

const server = await setUpServer();

/** Imports a film with `credits`, whose people are named by their ids, and returns its page. */
async function getPageWith(credits: Record<string, unknown>[]) {
  await server.importRows({
    films: [{ id: 'film', title: 'Night Ferry' }],
    people: uniq(credits.map(credit => credit.person_id)).map(id => ({
      id,
      name: id,
    })),
    credits: credits.map(credit => ({ film_id: 'film', ...credit })),
  });
  return (await server.createUser()).get('/films/film');
}

function getKeyNames(credits) {
  return credits.filter(credit => credit.is_key).map(credit => credit.name);
}

test('a crew member has all of their jobs, key jobs first', async () => {
  const { crew } = await getPageWith(
    ['Camera Operator', 'Editor'].map(job => ({
      person_id: 'Ana',
      role: 'other',
      job,
    })),
  );
  expect(crew).toMatchObject([{ jobs: ['Editor', 'Camera Operator'] }]);
});

test('an actor has all of their characters', async () => {
  const characters = ['The Pilot', 'Her Twin'];
  const { cast } = await getPageWith(
    characters.map(character => ({
      person_id: 'Ana',
      role: 'actor',
      character,
    })),
  );
  expect(cast).toMatchObject([
    { characters, character: 'The Pilot / Her Twin' },
  ]);
});

test('the leading cast is the first eight billed', async () => {
  const { cast } = await getPageWith(
    times(10, index => ({
      person_id: `${index}`,
      role: 'actor',
      order: 9 - index,
    })),
  );
  expect(getKeyNames(cast)).toEqual([...'98765432']);
});

test('the crew is ordered by job, with minor credits last', async () => {
  const jobs = [
    ['director', 'Director'],
    ['writer', 'Screenplay'],
    ['other', 'Original Music Composer'],
    ['other', 'Director of Photography'],
    ['other', 'Editor'],
    ['producer', 'Producer'],
    ['producer', 'Executive Producer'],
    ['other', 'Casting'],
    ['other', 'Wardrobe'],
    ['other', 'Thanks'],
  ];
  const { crew } = await getPageWith(
    jobs.map(([role, job], index) => ({
      person_id: `${9 - index}`,
      role,
      job,
    })),
  );
  expect(crew.map(credit => [credit.role, ...credit.jobs])).toEqual(jobs);
});

test.each([
  ['director', 'Director', 4],
  ['writer', '', 3],
  ['producer', 'Producer', 3],
  ['producer', 'Executive Producer', 0],
  ['other', 'Grip', 0],
])(
  'of four with role %s and job %j, %i are key crew',
  async (role, job, expectedCount) => {
    const { crew } = await getPageWith(
      times(4, index => ({ person_id: `${index}`, role, job })),
    );
    expect(getKeyNames(crew)).toHaveLength(expectedCount);
  },
);
