import { importRows } from '@forereel/server/test/support/catalogue';
import { getDay } from '@forereel/server/test/support/server';
import { expect, type Page } from '@playwright/test';
import { DEFAULT_SWITCHES } from '../dev/server/backend';
import { expectResponse, test } from './support/fixtures';

const POLL_INTERVAL_MS = 30_000;

function listScheduledDates(page: Page) {
  return page.evaluate(() => [
    ...new Set(
      [...window.fakePush.scheduled.values()].map(
        reminder => reminder.release_date,
      ),
    ),
  ]);
}

test.beforeEach(async ({ app, backend, importFilm, page, user }) => {
  backend.updateState({
    switches: { ...DEFAULT_SWITCHES, pushToken: 'unavailable' },
  });
  for (const title of ['First', 'Second']) {
    await importFilm(title, [{ date: getDay(3) }]);
    await user.follow('film', title);
  }
  await page.clock.install();
  await app.signIn();
  await expect.poll(() => listScheduledDates(page)).toEqual([getDay(3)]);
});

test('without push, a moved date reaches the inbox, Feed, Calendar and reminders', async ({
  app,
  importFilm,
  page,
  user,
}) => {
  for (const title of ['First', 'Second']) {
    await importFilm(title, [{ date: '2027-03-19' }]);
  }
  await expectResponse(user, '/alerts').toMatchObject({ unread_count: 2 });
  await page.clock.runFor(POLL_INTERVAL_MS);

  await expect(app.getButton('Alerts, 2 unread')).toBeVisible();
  await expect(app.getFeedRow('First')).toContainText('19 Mar');
  await expect.poll(() => listScheduledDates(page)).toEqual(['2027-03-19']);
  await app.openTab('Calendar');
  await expect(app.getText('March 2027').first()).toBeVisible();
});

test("an open app shows another phone's change", async ({
  app,
  page,
  user,
}) => {
  await user.send('PUT', '/film-state/First', { saved: true });
  await page.clock.runFor(POLL_INTERVAL_MS);
  await expect(app.getButton('Unsave First')).toBeVisible();
});

test('an open page says so when its film is removed', async ({
  app,
  backend,
  page,
}) => {
  await app.getFeedRow('First').click();
  await expect(app.getText('Director First').first()).toBeVisible();
  await importRows(backend.context, {
    films: [{ id: 'First', remove: 'yes' }],
  });
  await page.clock.runFor(POLL_INTERVAL_MS);
  await expect(app.getText('Not on Forereel')).toBeVisible();
});

test('a failing server gets a banner until it recovers', async ({
  app,
  backend,
  page,
  user,
}) => {
  await page.route(`${backend.state.apiUrl}/**`, route =>
    route.fulfill({ status: 503 }),
  );
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect(app.getText('Can’t refresh – last updated')).toBeVisible();
  await user.unfollow('film', 'First');
  await page.unrouteAll();
  await expect(app.getFeedRow('First')).toBeHidden();
  await expect(app.getText('last updated')).toBeHidden();
});

test('a double tap on Hide spares the row that slides under the finger', async ({
  app,
  page,
}) => {
  const box = await app.getButton('Hide First').boundingBox();
  const tapButton = () =>
    page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await tapButton();
  await page.clock.runFor(150);
  await expect
    .poll(() => app.getButton('Hide Second').boundingBox())
    .toEqual(box);
  await tapButton();
  await page.clock.resume();
  await expect(app.getText('First hidden')).toBeVisible();
  await app.pressButton('Undo');
  await expect(page.getByTestId('feed-row')).toHaveCount(2);
});
