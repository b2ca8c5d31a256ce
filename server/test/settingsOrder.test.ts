import { expect, test } from 'vitest';
import { setUpServer } from './support/fixtures';
import { START_TIME, type TestUser } from './support/server';

const server = await setUpServer();

/** Sends a change made `offsetSeconds` after START_TIME, and returns the stored value. */
async function setUsReminders(
  user: TestUser,
  us_reminders: boolean,
  offsetSeconds: number,
) {
  const startTime = Date.parse(START_TIME);
  server.setTime(startTime + 60_000);
  const updated_at = new Date(startTime + offsetSeconds * 1000).toISOString();
  const settings = await user.send('PUT', '/settings', {
    us_reminders,
    updated_at,
  });
  return settings.us_reminders;
}

test('a delayed update does not undo a later one from its session', async () => {
  const user = await server.createUser();
  await setUsReminders(user, true, 20);
  expect(await setUsReminders(user, false, 10)).toBe(true);
});

test("another session's later update does not block it", async () => {
  const user = await server.createUser();
  const otherSession = await server.createUser({}, user.email);
  await setUsReminders(otherSession, true, 20);
  expect(await setUsReminders(user, false, 10)).toBe(false);
});

test('an update dated in the future does not block the next', async () => {
  const user = await server.createUser();
  await setUsReminders(user, true, 3600);
  expect(await setUsReminders(user, false, 60)).toBe(false);
});
