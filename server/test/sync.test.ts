import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from './support/fixtures';
import { getDay, START_TIME, type TestUser } from './support/server';

const server = await setUpServer();
let user: TestUser;

function importDate(date: string) {
  return server.importRows({
    films: [{ id: 'ferry', title: 'Night Ferry' }],
    release_dates: [
      { film_id: 'ferry', country: 'GB', type: 'theatrical', date },
    ],
  });
}

function advanceMinutes(minuteCount: number) {
  server.setTime(Date.parse(START_TIME) + minuteCount * 60_000);
}

async function listChangedMarkers(runChange: () => unknown) {
  const before = await user.get('/sync');
  await runChange();
  const after = await user.get('/sync');
  return ['catalogue_version', 'user_version'].filter(
    name => before[name] !== after[name],
  );
}

beforeEach(async () => {
  await importDate(getDay(40));
  user = await server.createUser({ country: 'GB' });
  await user.follow('film', 'ferry');
  await server.runJobs();
});

test("gives the server's time", async () => {
  expect(await user.get('/sync')).toMatchObject({ server_time: START_TIME });
});

test.each([
  ['a save', () => user.send('PUT', '/film-state/ferry', { saved: true })],
  ['an unfollow', () => user.unfollow('film', 'ferry')],
  [
    'a setting',
    () => user.send('PUT', '/settings', { alerts: { tickets: false } }),
  ],
  ['a purchase', () => user.buyPro()],
  ['a calendar address', () => user.send('POST', '/calendar/subscription')],
])('%s changes user_version', async (_name, runChange) => {
  expect(await listChangedMarkers(runChange)).toEqual(['user_version']);
});

test('an import changes catalogue_version, and its alert then user_version', async () => {
  expect(await listChangedMarkers(() => importDate(getDay(50)))).toEqual([
    'catalogue_version',
  ]);
  expect(await listChangedMarkers(server.runJobs)).toEqual(['user_version']);
});

test('reading an alert changes user_version', async () => {
  await importDate(getDay(50));
  await server.runJobs();
  const markRead = () =>
    user.send('POST', '/alerts/read', { until: START_TIME });
  expect(await listChangedMarkers(markRead)).toEqual(['user_version']);
});

test.each([
  ['a new country', () => user.send('PUT', '/settings', { country: 'FR' })],
  ['a new quarter hour', () => advanceMinutes(15)],
])('%s changes catalogue_version', async (_name, runChange) => {
  expect(await listChangedMarkers(runChange)).toContain('catalogue_version');
});

test.each([
  ['a minute', () => advanceMinutes(1)],
  [
    "another user's follow",
    async () => (await server.createUser()).follow('film', 'ferry'),
  ],
])('%s changes no marker', async (_name, runChange) => {
  expect(await listChangedMarkers(runChange)).toEqual([]);
});
