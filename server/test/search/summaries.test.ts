import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import { createCredits, createReleaseDate, runSearch } from './support';

const server = await setUpServer();
let user: TestUser;

async function countUpcomingFilms(viewer: TestUser) {
  return (await runSearch(viewer, 'holt')).people[0].upcoming_count;
}

// The search fills the server's cache of summaries.
beforeEach(async () => {
  await server.importRows({
    people: [{ id: 'ann', name: 'Ann Holt' }],
    films: [{ id: 'orbit', title: 'Low Orbit' }],
    credits: createCredits({ orbit: ['ann'] }),
    release_dates: [
      createReleaseDate('orbit', getDay(1), 'GB'),
      createReleaseDate('orbit', getDay(-1), 'US'),
    ],
  });
  user = await server.createUser({ country: 'GB' });
  expect(await countUpcomingFilms(user)).toBe(1);
});

test('a result follows an import that changes no name', async () => {
  await server.importRows({
    release_dates: [createReleaseDate('orbit', getDay(-1), 'GB')],
  });

  expect(await countUpcomingFilms(user)).toBe(0);
});

test('a result follows the day', async () => {
  server.setTime(getDay(3));

  expect(await countUpcomingFilms(user)).toBe(0);
});

test("a result follows the viewer's country", async () => {
  const otherUser = await server.createUser({ country: 'US' });

  expect(await countUpcomingFilms(otherUser)).toBe(0);
});
