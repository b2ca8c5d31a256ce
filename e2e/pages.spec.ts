import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('festival and limited dates are under the Cinemas filter', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Circuit', [
    { type: 'premiere', date: '2027-02-02', label: 'Quayside Festival' },
    { type: 'limited', date: '2027-03-05' },
    { date: '2027-03-12' },
  ]);
  await user.follow('film', 'Circuit');
  await app.signIn('/calendar');
  await app.openTab('Cinemas');
  await expect(app.getButton(/^Circuit/)).toHaveText([
    /Premiere · Quayside Festival/,
    /Limited release/,
    /In cinemas/,
  ]);
});

test('an empty Calendar filter names the filter', async ({ app }) => {
  await app.signIn('/calendar');
  await app.openTab('Re-releases');
  await expect(app.getText('No re-releases coming up')).toBeVisible();
});

test('a month heading stays in view while its entries scroll', async ({
  app,
  page,
  user,
}) => {
  await user.follow('studio', 'marrow-lane');
  await user.follow('person', 'marek-oyelaran');
  await user.follow('person', 'ines-marlowe');
  await app.signIn('/calendar');
  await app.getButton(/^Salt Meridian In cinemas/).hover();
  await page.mouse.wheel(0, 160);
  await expect(app.getButton(/^Salt Meridian In cinemas/)).not.toBeInViewport();
  await expect(app.getText('January 2027').last()).toBeInViewport();
});

test('the calendar sheet states its limits', async ({ app, page }) => {
  await app.signIn('/settings');
  await app.pressButton(/^Add to your calendar/);
  await expect(page.getByRole('dialog')).toContainText(
    /only on a computer.*to refresh.*without an exact day are left out/,
  );
});

test('the calendar address works until it is turned off', async ({
  app,
  request,
}) => {
  await app.signIn('/settings');
  await app.pressButton(/^Add to your calendar/);
  await app.pressButton('Create private address');
  const url = await app.getText(/forereel\.ics$/).innerText();
  expect((await request.get(url)).status()).toBe(200);
  await app.pressButton('Turn off this address');
  await expect.poll(async () => (await request.get(url)).status()).toBe(404);
});

test('a setting that cannot be saved returns to its old value', async ({
  app,
  page,
}) => {
  await app.signIn('/settings');
  await page.route('**/settings', route => route.abort());
  await page.getByRole('switch', { name: 'Re-releases' }).click();
  await expect(app.getText('That may not have been saved.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Re-releases' })).toBeChecked();
});
