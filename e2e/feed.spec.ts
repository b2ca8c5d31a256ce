import { importRows } from '@forereel/server/test/support/catalogue';
import { getDay } from '@forereel/server/test/support/server';
import { expect } from '@playwright/test';
import times from 'lodash/times.js';
import { setClock } from '../dev/server/scenarios';
import { test } from './support/fixtures';
import { scrollBy } from './support/scrolling';

async function followStudio({ context }, user, id: string, filmCount: number) {
  const films = times(filmCount, index => ({
    id: `${id}-${index}`,
    title: `${id} ${index}`,
    studio_ids: id,
  }));
  await importRows(context, {
    studios: [{ id, name: id }],
    films,
    release_dates: films.map((film, index) => ({
      film_id: film.id,
      country: 'GB',
      type: 'theatrical',
      date: getDay(index - 20),
    })),
  });
  await user.follow('studio', id);
}

test('rows label US, month and missing dates', async ({ app, page, user }) => {
  const expectedLines = {
    'low-orbit': 'No local date yet – US: 16 Jan',
    'a-map-of-sundays': /^[A-Z][a-z]+ 2027$/,
    'untitled-dario-venn-heist-film': 'Date to be announced',
  };
  for (const id of Object.keys(expectedLines)) await user.follow('film', id);
  await app.signIn();
  for (const line of Object.values(expectedLines)) {
    await expect(page.getByTestId('feed-row').getByText(line)).toBeVisible();
  }
});

test('a row with a US cinema date also shows the local digital date', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Twofold', [
    { country: 'US', date: '2027-01-29' },
    { type: 'digital', date: '2027-02-26' },
  ]);
  await user.follow('film', 'Twofold');
  await app.signIn();
  await expect(app.getFeedRow('Twofold')).toContainText(
    /US: 29 Jan.*Digital: Fri 26 Feb/,
  );
});

test('a film that opened abroad stays under Not out here yet', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Abroad', [{ country: 'KR', date: '2026-08-07' }]);
  await user.follow('film', 'Abroad');
  await app.signIn();
  await expect(app.getText('Not out here yet')).toBeVisible();
  await expect(app.getFeedRow('Abroad')).toContainText(
    'South Korea: 7 Aug 2026',
  );
});

test('a feed without news has no rail', async ({ app, user }) => {
  await user.follow('film', 'a-map-of-sundays');
  await app.signIn();
  await expect(app.getFeedRow('A Map of Sundays')).toBeVisible();
  await expect(app.getText('New for you')).toBeHidden();
});

test('the rail tags what is new, newest first', async ({
  app,
  backend,
  importFilm,
  user,
}) => {
  await importFilm('Drifter', [{ date: getDay(40) }]);
  await importFilm('Sleeper', []);
  await user.follow('film', 'Drifter');
  await user.follow('film', 'Sleeper');
  setClock(backend, new Date(`${getDay(1)}T12:00:00Z`));
  await importFilm('Drifter', [{ date: getDay(47) }]);
  setClock(backend, new Date(`${getDay(2)}T12:00:00Z`));
  await importFilm('Sleeper', [{ date: getDay(90) }]);
  await app.signIn();
  await expect(app.getButton(/^(Announced|Moved): /)).toHaveText([
    /Announced.*Sleeper/,
    /Moved.*Drifter/,
  ]);
});

test('the segments stay in view, and open the other list at its first film', async ({
  app,
  backend,
  page,
  user,
}) => {
  await followStudio(backend, user, 'Pinned', 50);
  await app.signIn();
  await scrollBy(page, 2000);
  await expect(
    page.getByRole('tab', { name: 'Newly Released' }),
  ).toBeInViewport();
  await app.openTab('Newly Released');
  await expect(app.getFeedRow('Pinned 19')).toBeInViewport({ ratio: 1 });
});

test('scrolling reuses the rows that are mounted', async ({
  app,
  backend,
  page,
  user,
}) => {
  await followStudio(backend, user, 'Recycled', 70);
  await app.signIn();
  const firstRow = await app.getFeedRow('Recycled 20').elementHandle();
  await scrollBy(page, 4000);
  await expect.poll(() => firstRow.textContent()).toMatch(/Recycled [45]\d/);
});

test('Back keeps the scroll position', async ({ app, backend, page, user }) => {
  await followStudio(backend, user, 'Kept', 50);
  await app.signIn();
  await scrollBy(page, 2000);
  const row = app.getFeedRow('Kept 35');
  await expect(row).toBeInViewport({ ratio: 1 });
  const expectedBox = await row.boundingBox();
  await row.getByText('Kept 35').click();
  await app.pressButton('Back');
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});
