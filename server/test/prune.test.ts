import { beforeEach, expect, test } from 'vitest';
import { pruneExpiredRows } from '../src/jobs/prune';
import { BASE_CATALOGUE, createFollower, importDate } from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay } from './support/server';

const server = await setUpServer();

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  const user = await createFollower(server);
  await importDate(server, getDay(5));
  await server.runJobs();
  await user.unfollow('person', 'director');
  await user.send('POST', '/auth/email', { email: user.email });
});

async function pruneAndCountRows() {
  const { db, clock } = server.context;
  await pruneExpiredRows(db, clock.now());
  const countRows = async table =>
    (await db.selectFrom(table).selectAll().execute()).length;
  return {
    codes: await countRows('sign_in_codes'),
    sessions: await countRows('sessions'),
    reminders: await countRows('reminders'),
  };
}

test('keeps current rows', async () => {
  expect(await pruneAndCountRows()).toEqual({
    codes: 1,
    sessions: 1,
    reminders: 3,
  });
});

test('deletes old codes, sessions and cancelled reminders, but not sent ones', async () => {
  server.setTime('2028-01-01T00:00:00Z');
  expect(await pruneAndCountRows()).toEqual({
    codes: 0,
    sessions: 0,
    reminders: 1,
  });
});
