import { expect } from '@playwright/test';
import { expectResponse, test } from './support/fixtures';

test.beforeEach(({ app }) => app.signIn());

test('a late answer does not replace a newer one', async ({ app, page }) => {
  const delayedRoutes = [];
  await page.route('**/search?q=marek*', route => delayedRoutes.push(route));
  await app.searchFor('ines');
  await expect(app.getButton('Follow Inés Marlowe')).toBeVisible();

  await app.searchFor('marek');
  await expect.poll(() => delayedRoutes.length).toBe(1);

  await app.searchFor('suvi');
  await expect(app.getButton('Follow Suvi Marchetti')).toBeVisible();
  await delayedRoutes[0].continue();
  await app.pressButton('Follow Suvi Marchetti');
  await expect(app.getText('added to your feed')).toBeVisible();
  await expect(app.getButton('Follow Marek Oyelaran')).toBeHidden();
});

test('nonsense shows the no-results state', async ({ app }) => {
  await app.searchFor('qxqxqxq');
  await expect(app.getText('No results for “qxqxqxq”')).toBeVisible();
});

test('a server error shows Retry, which recovers', async ({ app, page }) => {
  await page.route('**/search?*', route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await app.searchFor('ines');
  await expect(app.getText('Forereel is unavailable right now.')).toBeVisible();
  await page.unrouteAll();
  await app.pressButton('Retry');
  await expect(app.getButton('Follow Inés Marlowe')).toBeVisible();
});

test('offline, Search says that it needs a connection', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.openTab('Search');
  await expect(app.getText('Search needs a connection')).toBeVisible();
});

test('a recent search is listed until it is cleared', async ({ app }) => {
  await app.searchFor('marrow');
  await app.pressButton('Clear search');
  await expect(app.getButton('marrow')).toBeVisible();
  await app.pressButton('Clear recent searches');
  await expect(app.getButton('marrow')).toBeHidden();
});

test('a slow search shows that it is loading, and the previous rows take no tap', async ({
  app,
  page,
  user,
}) => {
  const delayedRoutes = [];
  await page.route('**/search?q=marek*', route => delayedRoutes.push(route));
  await app.searchFor('ines');
  const { x, y } = await app.getButton('Follow Inés Marlowe').boundingBox();

  await app.searchFor('marek');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.mouse.click(x + 20, y + 20);

  await expect.poll(() => delayedRoutes.length).toBe(1);
  await delayedRoutes[0].continue();
  await app.pressButton('Follow Marek Oyelaran');
  await expectResponse(user, '/library').toMatchObject({
    follows: [{ name: 'Marek Oyelaran' }],
  });
});

test('the best match is shown once, on top, with Follow', async ({
  app,
  page,
}) => {
  await app.searchFor('salt meridian');
  await app.getButton('Follow Salt Meridian').click();
  await expect(page.getByTestId('top-result')).toContainText('Following');
});

test('a film in the grid is followed in one tap', async ({ app, user }) => {
  await app.searchFor('low orbit');
  await app.openTab('Films');
  await app.pressButton('Follow Low Orbit');
  await expect(app.getButton('Following Low Orbit')).toBeVisible();
  await expectResponse(user, '/library').toMatchObject({
    follows: [{ target_id: 'low-orbit' }],
  });
});

test('one letter and a space finds a one-letter title', async ({
  app,
  importFilm,
  page,
}) => {
  await importFilm('X', []);
  await app.searchFor('x ');
  await expect(page.getByTestId('top-result')).toContainText('Film');
});

test('emptying the field clears the group filter', async ({ app, page }) => {
  await app.searchFor('marrow');
  await app.openTab('Studios');
  await page.getByRole('searchbox').clear();
  await app.searchFor('ines');
  await expect(app.getButton('Follow Inés Marlowe')).toBeVisible();
});
