import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('the trailer plays', async ({ app, page }) => {
  await app.signIn('/film/salt-meridian');
  await app.pressButton('Trailer');
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('a film with missing data omits the trailer and the followed people', async ({
  app,
}) => {
  await app.signIn('/film/untitled-dario-venn-heist-film');
  await expect(
    app.getText('Not available to watch at home in your country yet'),
  ).toBeVisible();
  await expect(app.getButton('Trailer')).toBeHidden();
  await expect(app.getText('People you follow')).toBeHidden();
});

test('an unknown film says so', async ({ app }) => {
  await app.signIn('/film/missing');
  await expect(app.getText('We could not find that film.')).toBeVisible();
});

test('feed rows label US, digital, month and missing dates', async ({
  app,
  page,
  user,
}) => {
  const expectedLines = {
    'low-orbit': 'No local date yet – US: 16 Jan',
    'keeper-of-skerry-point': /^Digital · \w{3} \d+ \w{3}$/,
    'a-map-of-sundays': /^[A-Z][a-z]+ 2027$/,
    'untitled-dario-venn-heist-film': 'Date to be announced',
  };
  for (const id of Object.keys(expectedLines)) await user.follow('film', id);
  await page.setViewportSize({ width: 390, height: 1400 });
  await app.signIn();
  for (const line of Object.values(expectedLines)) {
    await expect(page.getByTestId('feed-row').getByText(line)).toBeVisible();
  }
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
  await page.getByRole('switch', { name: 'Releases', exact: true }).click();
  await expect(app.getText('That was not saved.')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Releases', exact: true }),
  ).toBeChecked();
});
