import { getDay } from '@forereel/server/test/support/server';
import { expect } from '@playwright/test';
import { createFakeReceipt } from '../dev/fakeReceipt';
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
    ['Go to its opening day', 'opens today'],
  ]) {
    await devPage.getByRole('button', { name: step }).click();
    await expect(notification).toContainText(expectedLabel);
  }
  await notification.click();
  await expect(app.getText('The story is still under wraps.')).toBeVisible();
});

test('the dev page causes every correction and Pro alert', async ({
  app,
  backend,
  context,
  user,
}) => {
  await user.send('POST', '/entitlement', {
    receipt: createFakeReceipt(user.id, 'month', backend.context.clock.now()),
  });
  await user.follow('person', 'marek-oyelaran');
  const devPage = await context.newPage();
  await devPage.goto('/dev');
  async function runStep(name: string, expectedLabel: string) {
    await devPage.getByRole('button', { name }).click();
    await expectResponse(user, '/alerts').toHaveProperty(
      'items.0.label',
      expectedLabel,
    );
  }

  await runStep('Announce a film', 'New date');
  const [{ film_id }] = (await user.get('/alerts')).items;
  await user.send('PUT', `/film-state/${film_id}`, { saved: true });
  await runStep('Withdraw its date', 'Date withdrawn');
  await runStep('Open an IMAX sale', 'Tickets on sale');
  await runStep('Open a 70 mm sale', 'Tickets soon');
  await runStep('Add or move its re-release', 'Back in cinemas');
  await runStep('Add or move its re-release', 'Re-release moved');
  await runStep('Cancel its re-release', 'Re-release cancelled');
  await runStep('Give it a digital date', 'Digital date');
  await runStep('Start streaming it', 'Now streaming');
  await runStep('Cancel the film', 'Cancelled');
  await runStep('Announce a film', 'New date');
  await runStep('Remove the film', 'No longer listed');

  await app.signIn('/alerts');
  await expect(app.getText('Replaced by a later alert')).toHaveCount(5);
});

test('the alert settings are saved', async ({ app, page, user }) => {
  await app.signIn('/settings');
  await page.getByRole('switch', { name: 'Release dates' }).click();
  await page.getByRole('switch', { name: 'Count down to US dates' }).click();
  await app.pressButton(/Reminder days/);
  await page.getByRole('checkbox', { name: '30 days before' }).click();
  await page.getByRole('checkbox', { name: 'The day before' }).click();
  await app.pressButton('Close');
  await app.pressButton(/My services/);
  await page.getByRole('checkbox', { name: 'Nightjar+' }).click();
  await expectResponse(user, '/settings').toMatchObject({
    alerts: { release: false },
    us_reminders: false,
    reminder_days: [7, 0],
    services: ['Nightjar+'],
  });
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
  await expect(page.getByTestId('notification')).toContainText('opens today');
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
  await page.goto('/film/low-orbit');
  await expect(app.getText('Notifications are off')).toBeVisible();
  await page.goto('/settings');
  await expect(app.getButton('Open system settings')).toBeVisible();
});
