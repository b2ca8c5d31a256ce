import { afterAll, beforeEach, expect, test } from 'vitest';
import { connectDatabase } from '../src/database/connection';
import { importRows } from './support/catalogue';
import { BASE_CATALOGUE, createDateRow, createFollower } from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, type TestUser } from './support/server';

const server = await setUpServer();
const otherConnection = connectDatabase(
  server.database.url,
  server.context.logger,
);
let user: TestUser;

async function listDates(viewer: TestUser) {
  const { coming_soon } = await viewer.get('/feed');
  const { items } = await viewer.get('/calendar');
  return [coming_soon[0].release.date, items[0].date];
}

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [
      createDateRow(getDay(20)),
      createDateRow(getDay(25), { country: 'FR' }),
    ],
  });
  user = await createFollower(server);
  await listDates(user);
});

afterAll(() => otherConnection.db.destroy());

test("another process's import shows in the next feed and calendar", async () => {
  await importRows(
    { ...server.context, ...otherConnection },
    { release_dates: [createDateRow(getDay(27))] },
  );
  expect(await listDates(user)).toEqual([getDay(27), getDay(27)]);
});

test("a user in another country does not get the first user's dates", async () => {
  const other = await createFollower(server, { country: 'FR' });
  expect(await listDates(other)).toEqual([getDay(25), getDay(25)]);
});

test('a cached film moves to Newly Released without an import', async () => {
  server.setTime(`${getDay(21)}T12:00:00Z`);
  expect((await user.get('/feed')).newly_released).toHaveLength(1);
});
