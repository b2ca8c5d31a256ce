import { importRows } from '@forereel/server/test/support/catalogue';
import { expect } from '@playwright/test';
import times from 'lodash/times.js';
import { test } from './support/fixtures';
import { scrollBy, scrollUntilVisible } from './support/scrolling';

test('a long biography expands', async ({ app }) => {
  await app.signIn('/person/ines-marlowe');
  const biography = app.getText(/^Inés Marlowe trained/);
  const isClipped = () =>
    biography.evaluate(text => text.scrollHeight > text.clientHeight);
  expect(await isClipped()).toBe(true);
  await app.getText('Read more').click();
  await expect.poll(isClipped).toBe(false);
});

test('the role filter narrows a filmography', async ({ app, backend }) => {
  await importRows(backend.context, {
    people: [{ id: 'versatile', name: 'Vera Satile' }],
    films: ['Acted', 'Directed'].map(id => ({ id, title: id })),
    credits: [
      { film_id: 'Acted', person_id: 'versatile', role: 'actor' },
      { film_id: 'Directed', person_id: 'versatile', role: 'director' },
    ],
  });
  await app.signIn('/person/versatile');
  const films = app.getButton(/^(Acted|Directed)/);
  await expect(films).toHaveCount(2);
  await app.openTab('Director (1)');
  await expect(films).toHaveText([/Directed/]);
});

test('a failed next page waits for Retry', async ({ app, backend, page }) => {
  await importRows(backend.context, {
    studios: [{ id: 'vault', name: 'Vault' }],
    films: times(80, index => ({
      id: `vault-${index}`,
      title: `Reel ${index}`,
      year: 2020 - index,
      studio_ids: 'vault',
    })),
  });
  let requestCount = 0;
  await page.route(/studios\/vault\?offset=[1-9]/, route => {
    requestCount += 1;
    return route.fulfill({ status: 502 });
  });
  await app.signIn('/studio/vault');
  await scrollUntilVisible(app.getText('The rest did not load.'), 5000);
  await scrollBy(page, -2000);
  await scrollBy(page, 4000);
  await expect(app.getButton('Retry')).toBeInViewport();
  expect(requestCount).toBe(1);

  await page.unrouteAll();
  await app.pressButton('Retry');
  await scrollUntilVisible(app.getButton(/^Reel 79/), 5000);
});

test('a narrowed follow is named in words', async ({ app, user }) => {
  await user.send('POST', '/follows', {
    target_type: 'person',
    target_id: 'ines-marlowe',
    roles: ['director'],
    alerts: false,
  });
  await app.signIn('/person/ines-marlowe');
  await expect(
    app.getText('Following · Only as director · Feed only'),
  ).toBeVisible();
});
