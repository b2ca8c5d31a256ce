import { importRows } from '@forereel/server/test/support/catalogue';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.signIn());

test('a late answer does not replace a newer one', async ({
  app,
  page,
}) => {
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

test('See all opens one group and loads more on scroll', async ({
  app,
  backend,
  page,
}) => {
  const people = Array.from({ length: 45 }, (_, index) => ({
    id: `z${index}`,
    name: `Zyzzy ${index}`,
    popularity: 45 - index,
  }));
  await importRows(backend.context, { people });
  await app.searchFor('zyzzy');
  await app.pressButton('See all people');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getButton('Follow Zyzzy 44')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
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
