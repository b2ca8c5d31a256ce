import { getDay } from '@forereel/server/test/support/server';
import { expect } from '@playwright/test';
import { DEFAULT_SWITCHES } from '../dev/server/backend';
import { setClock } from '../dev/server/scenarios';
import { createSignInUrl } from '../dev/server/testLogins';
import { expectResponse, test } from './support/fixtures';

const OPENING_TIME = new Date(`${getDay(1)}T09:00:00Z`);

test('each step on the dev page arrives as a notification that opens the film', async ({
  app,
  backend,
  context,
  page,
  user,
}) => {
  await page.goto(await createSignInUrl(backend, user.email));
  await app.searchFor('suvi');
  await expect(app.getText('Hear it first')).toBeHidden();
  await app.pressButton('Follow Suvi Marchetti');
  await Promise.all([
    page.waitForResponse('**/devices'),
    app.pressButton('Turn on notifications'),
  ]);

  const devPage = await context.newPage();
  await devPage.goto('/dev');
  const notification = page.getByTestId('notification').last();
  for (const [step, expectedLabel] of [
    ['Announce a film', 'New date'],
    ['Move its date', 'Date moved'],
    ['Open its ticket sales', 'Tickets on sale'],
    ['Go to its opening day', 'Opens today'],
  ]) {
    await devPage.getByRole('button', { name: step }).click();
    await expect(notification).toContainText(expectedLabel);
  }
  await notification.click();
  await expect(app.getText('The story is still under wraps.')).toBeVisible();
});

test('opening an alert shows its film and marks it as read', async ({
  app,
  backend,
  user,
}) => {
  await user.follow('film', 'salt-meridian');
  setClock(backend, OPENING_TIME);
  await app.signIn();
  await app.pressButton('Alerts, 1 unread');
  await app.pressButton(/^Unread · Opens today · Salt Meridian/);
  await expect(app.getText('A surveyor crosses')).toBeVisible();
  await expectResponse(user, '/alerts').toMatchObject({ unread_count: 0 });
});

test('Mark all read clears the dot on the bell', async ({
  app,
  backend,
  user,
}) => {
  await user.follow('film', 'salt-meridian');
  setClock(backend, OPENING_TIME);
  await app.signIn('/alerts');
  await app.pressButton('Mark all read');
  await app.pressButton('Back');
  await expect(app.getButton('Alerts')).toBeVisible();
});

test('without a push token the device schedules the reminder itself', async ({
  app,
  backend,
  page,
  user,
}) => {
  backend.updateState({
    switches: { ...DEFAULT_SWITCHES, pushToken: 'unavailable' },
  });
  await user.follow('film', 'salt-meridian');
  await app.signIn();
  await page.waitForFunction('fakePush.scheduled.size === 1');
  setClock(backend, OPENING_TIME);
  await expect(page.getByTestId('notification')).toContainText('Opens today');
});

test('with a push token the device schedules nothing', async ({
  app,
  page,
  user,
}) => {
  await user.follow('film', 'salt-meridian');
  await Promise.all([
    page.waitForResponse('**/films/salt-meridian'),
    app.signIn(),
  ]);
  await expect.poll(() => page.evaluate('fakePush.scheduled.size')).toBe(0);
});

test('with permission denied a reminder shows only in the Calendar', async ({
  app,
  backend,
  page,
  user,
}) => {
  backend.updateState({
    switches: { ...DEFAULT_SWITCHES, permission: 'denied' },
  });
  await user.follow('film', 'low-orbit');
  setClock(backend, OPENING_TIME);
  await app.signIn('/calendar');
  await expect(app.getText('Reminder 15 Jan, 09:00')).toBeVisible();
  await app.pressButton('Alerts');
  await expect(app.getText('No alerts yet')).toBeVisible();
  await page.goto('/settings');
  await expect(app.getButton('Open system settings')).toBeVisible();
});
