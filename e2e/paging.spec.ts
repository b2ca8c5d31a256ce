import { importRows } from '@forereel/server/test/support/catalogue';
import { expect } from '@playwright/test';
import times from 'lodash/times.js';
import { test } from './support/fixtures';

const PEOPLE = times(45, index => ({
  id: `z${index}`,
  name: `Zyzzy ${index}`,
  popularity: 1 / (1 + index),
}));

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('See all opens one group and loads more on scroll', async ({
  app,
  backend,
  page,
}) => {
  await importRows(backend.context, { people: PEOPLE });
  await app.signIn();
  await app.searchFor('zyzzy');
  await app.pressButton('See all people');
  await scrollUntilVisible(page, app.getButton('Follow Zyzzy 44'));
});

test('a failed next page of results is asked for again only by Retry', async ({
  app,
  backend,
  page,
}) => {
  let requestCount = 0;
  await page.route('**/search?*offset=20', route =>
    requestCount++ === 0 ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await importRows(backend.context, { people: PEOPLE });
  await app.signIn();
  await app.searchFor('zyzzy');
  await app.pressButton('See all people');

  await scrollUntilVisible(page, app.getButton('Retry'));
  await page.mouse.wheel(0, -300);
  await page.mouse.wheel(0, 300);
  expect(requestCount).toBe(1);

  await app.pressButton('Retry');
  await scrollUntilVisible(page, app.getButton('Follow Zyzzy 44'));
});

test('revisiting a studio asks for each later page once', async ({
  app,
  backend,
  page,
}) => {
  await importRows(backend.context, {
    studios: [{ id: 'prolific', name: 'Prolific' }],
    films: times(70, index => ({
      id: `reel${index}`,
      title: `Reel ${index}`,
      year: 2000 - index,
      studio_ids: 'prolific',
    })),
  });
  const lastFilm = app.getText('Reel 69').first();
  await app.signIn('/studio/prolific');
  await scrollUntilVisible(page, lastFilm);

  const urls = [];
  await page.route(/\/studios\/prolific\?offset=[1-9]/, route => {
    urls.push(route.request().url());
    return route.continue();
  });
  // The launch's sync reads every loaded page once more, so scrolling starts after it.
  await Promise.all([
    page.waitForResponse('**/studios/prolific?offset=0'),
    page.reload(),
  ]);
  await scrollUntilVisible(page, lastFilm);

  expect(urls.length).toBeGreaterThan(1);
  expect(urls).toEqual([...new Set(urls)]);
});
