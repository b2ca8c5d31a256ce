import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.signIn());

test('Search shows what opens soon before anything is typed', async ({
  app,
}) => {
  await app.openTab('Search');
  await expect(app.getText('Opening soon')).toBeVisible();
  await expect(app.getButton('Follow Salt Meridian')).toBeVisible();
});

test('suggestions hold still while one is followed', async ({ app, user }) => {
  const { people } = await user.get('/suggestions');
  const listNames = () =>
    app
      .getButton(/^Follow(ing)? /)
      .evaluateAll(buttons =>
        buttons.map(button => button.ariaLabel.replace(/^\w+/, '')),
      );
  await app.openTab('Search');
  await expect(app.getText('Opening soon')).toBeVisible();
  const followButton = app.getButton(`Follow ${people[0].name}`);
  await expect(followButton).toBeVisible();
  const expectedNames = await listNames();

  await followButton.click();
  await expect(app.getText('added to your feed')).toBeVisible();

  expect((await listNames()).slice(0, expectedNames.length)).toEqual(
    expectedNames,
  );
});

test('a suggestion in the empty Feed fills it', async ({ app, page }) => {
  await expect(app.getText('Follow someone to build your feed')).toBeVisible();
  await app.pressButton(/^Follow /);
  await expect(page.getByTestId('feed-row').first()).toBeVisible();
});

test('the empty Feed leads to the watchlist import', async ({ app }) => {
  await app.pressButton('Import your watchlist');
  await expect(app.getText('Letterboxd').first()).toBeVisible();
});
