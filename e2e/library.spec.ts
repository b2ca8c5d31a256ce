import { readFile } from 'node:fs/promises';
import { importRows } from '@forereel/server/test/support/catalogue';
import { expect, type Page } from '@playwright/test';
import { expectResponse, test } from './support/fixtures';

const WATCHLIST = `Date,Name,Year,Letterboxd URI
2026-05-01,Quartz Morning,2011,
2026-05-01,Quartz Noon,2015,
2026-05-01,Quartz Twin,2018,
2026-05-01,No Such Picture,1999,`;

test.beforeEach(({ backend }) =>
  importRows(backend.context, {
    people: [{ id: 'q-director', name: 'Quinn Quarry' }],
    films: [
      { id: 'q1', title: 'Quartz Morning', year: 2011 },
      { id: 'q2', title: 'Quartz Noon', year: 2015 },
      { id: 'q3', title: 'Quartz Night', year: 2027 },
      { id: 'q4', title: 'Quartz Twin', year: 2018 },
      { id: 'q5', title: 'Quartz Twin', year: 2018 },
    ],
    credits: ['q1', 'q2', 'q3', 'q4'].map(film_id => ({
      film_id,
      person_id: 'q-director',
      role: 'director',
    })),
    release_dates: [
      { film_id: 'q3', country: 'GB', type: 'theatrical', date: '2027-06-04' },
    ],
    watch_offers: [
      { film_id: 'q1', country: 'GB', service_name: 'Lumen', kind: 'stream' },
      { film_id: 'q2', country: 'GB', service_name: 'Umbra', kind: 'stream' },
    ],
  }),
);

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test.describe('importing a watchlist', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signIn();
    await app.pressButton('Import your watchlist');
    await chooseFile(page, Buffer.from(WATCHLIST));
  });

  test('lists the misses by name', async ({ app }) => {
    await expect(app.getText('1 to check · 1 not found')).toBeVisible();
    await expect(app.getText('No Such Picture (1999)')).toBeVisible();
  });

  test('saves the film chosen among namesakes', async ({ app, page, user }) => {
    await page.getByRole('radio', { name: '2018 · Quinn Quarry' }).click();
    await app.pressButton('Save 3 films');
    await expectResponse(user, '/library').toMatchObject({
      saved: [{ id: 'q1' }, { id: 'q2' }, { id: 'q4' }],
    });
  });

  test('fills the feed through a recurring director', async ({ app }) => {
    await app.pressButton('Save 2 films');
    await app.pressButton('Follow Quinn Quarry');
    await app.pressButton('Go to your feed');
    await expect(app.getFeedRow('Quartz Night')).toBeVisible();
  });

  test('keeps the preview when saving fails', async ({ app, page }) => {
    await page.route('**/watchlist', route => route.abort(), { times: 1 });
    await app.pressButton('Save 2 films');
    await expect(app.getText('Could not reach Forereel')).toBeVisible();
    await app.pressButton('Save 2 films');
    await expect(app.getText('2 films saved')).toBeVisible();
  });
});

test('a wrong file gets a plain sentence', async ({ app, page }) => {
  await app.signIn('/library');
  await app.pressButton('Import your watchlist');
  await chooseFile(page, Buffer.from('Dear diary'));
  await expect(app.getText('That file is not a list of films.')).toBeVisible();
});

test('an export imports back', async ({ app, page, user }) => {
  await user.send('POST', '/watchlist', { film_ids: ['q1', 'q5'] });
  await app.signIn('/settings');
  const download = page.waitForEvent('download');
  await app.pressButton(/Export as CSV/);
  const file = await readFile(await (await download).path());
  await app.pressButton(/Import your watchlist/);
  await chooseFile(page, file);
  await expect(app.getText('2 films found')).toBeVisible();
});

test.describe('saved films', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.send('PUT', '/film-state/q2', { saved: true });
    await user.send('PUT', '/film-state/q1', { saved: true });
    await user.send('PUT', '/settings', { services: ['Umbra'] });
    await app.signIn('/library');
    await expect(app.getButton(/^Quartz/)).toHaveText([/Noon/, /Morning/]);
  });

  test('are searched by title', async ({ app, page }) => {
    await page
      .getByRole('searchbox', { name: 'Search your library' })
      .fill('NOON');
    await expect(app.getButton(/^Quartz/)).toHaveText([/Noon/]);
  });

  test('are sorted by the time of saving', async ({ app, page }) => {
    await app.pressButton('Sort');
    await page.getByRole('radio', { name: 'Recently added' }).click();
    await expect(app.getButton(/^Quartz/)).toHaveText([/Morning/, /Noon/]);
  });

  test("are filtered by the user's services", async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'My services' }).click();
    await expect(app.getButton(/^Quartz/)).toHaveText([/Noon/]);
  });
});

test.describe('a Following row', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.follow('person', 'q-director');
    await app.signIn('/library');
    await app.openTab('Following');
  });

  test('shows the next film', async ({ app }) => {
    await expect(app.getText('Next: Quartz Night · Fri 4 Jun')).toBeVisible();
  });

  test('can be set to Feed only', async ({ app, page, user }) => {
    await app.pressButton('Options for Quinn Quarry');
    await page.getByRole('radio', { name: 'Feed only' }).click();
    await app.pressButton('Save');
    await expectResponse(user, '/reminders?status=pending').toEqual({
      items: [],
    });
    await expect(app.getButton('Quinn Quarry Feed only')).toBeVisible();
  });
});
