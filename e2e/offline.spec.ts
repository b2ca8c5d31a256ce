import { importRows } from '@forereel/server/test/support/catalogue';
import { createSignedInClient } from '@forereel/server/test/support/client';
import { getDay } from '@forereel/server/test/support/server';
import { expect, type Page } from '@playwright/test';
import type { DevBackend } from '../dev/server/backend';
import { expectResponse, test } from './support/fixtures';

/** Blocks only the API, because a reload, unlike a phone's restart, must download the app. */
function blockApi(page: Page, backend: DevBackend) {
  return page.route(`${backend.state.apiUrl}/**`, route => route.abort());
}

test.beforeEach(async ({ app, importFilm, page, user }) => {
  await importFilm('Doomed', [{ date: getDay(3) }]);
  await user.follow('person', 'Doomed-Director');
  await user.follow('film', 'low-orbit');
  await Promise.all([
    page.waitForEvent('requestfinished', request =>
      request.url().endsWith('/films/low-orbit'),
    ),
    app.signIn(),
  ]);
});

test('every list opens from the cache after an offline restart', async ({
  app,
  backend,
  page,
}) => {
  await blockApi(page, backend);
  await page.reload();
  await expect(app.getFeedRow('Low Orbit')).toBeVisible();
  await expect(app.getText('Offline – last updated')).toBeVisible();
  await app.openTab('Calendar');
  await expect(app.getText('In cinemas · US date')).toBeVisible();
  await app.openTab('Library');
  await expect(app.getText('Nothing saved yet')).toBeVisible();
  await app.pressButton('Alerts');
  await expect(app.getText('No alerts yet')).toBeVisible();
});

test('an uncached page says so', async ({ app, backend, page }) => {
  await blockApi(page, backend);
  await page.goto('/film/paper-tides');
  await expect(app.getText('Not saved for offline')).toBeVisible();
});

test('a queued write survives a restart and is sent once', async ({
  app,
  backend,
  page,
  user,
}) => {
  const responseUrls: string[] = [];
  page.on('response', response => responseUrls.push(response.url()));
  await blockApi(page, backend);
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      request.url().includes('/film-state/'),
    ),
    app.pressButton('Save Low Orbit'),
  ]);
  await page.reload();
  await expect(app.getButton('Unsave Low Orbit')).toBeVisible();

  await Promise.all([page.waitForResponse('**/account'), page.unrouteAll()]);
  await expectResponse(user, '/library').toMatchObject({
    saved: [{ id: 'low-orbit' }],
  });
  await expect
    .poll(() => responseUrls.filter(url => url.includes('/film-state/')))
    .toHaveLength(1);
});

test('a refused write is undone visibly and does not block the next', async ({
  app,
  backend,
  context,
  user,
}) => {
  await context.setOffline(true);
  await app.pressButton('Save Doomed');
  await app.pressButton('Save Low Orbit');
  await importRows(backend.context, {
    films: [{ id: 'Doomed', remove: 'yes' }],
  });
  await context.setOffline(false);
  await expect(app.getText('Your change to Doomed was undone')).toBeVisible();
  await expectResponse(user, '/library').toMatchObject({
    saved: [{ id: 'low-orbit' }],
  });
});

test.describe('after the session expires with a write queued', () => {
  test.beforeEach(async ({ app, backend }) => {
    await backend.context.db.deleteFrom('sessions').execute();
    await app.pressButton('Save Low Orbit');
    await expect(app.getText('Your session has ended')).toBeVisible();
  });

  test('the cache stays readable', async ({ app }) => {
    await app.pressButton('Browse saved data');
    await expect(app.getButton('Unsave Low Orbit')).toBeVisible();
  });

  test('the write waits for its user and is hidden from another account', async ({
    app,
    backend,
    user,
  }) => {
    const otherUser = await createSignedInClient(
      backend.api,
      backend.context,
      `other-${user.email}`,
    );
    await otherUser.send('PUT', '/settings', { country: 'GB' });
    await app.signIn('/library', otherUser.email);
    await expect(app.getText('Nothing saved yet')).toBeVisible();
    await expectResponse(otherUser, '/library').toMatchObject({ saved: [] });

    await app.signIn();
    const owner = await createSignedInClient(
      backend.api,
      backend.context,
      user.email,
    );
    await expectResponse(owner, '/library').toMatchObject({
      saved: [{ id: 'low-orbit' }],
    });
  });
});
