import { importRows } from '@forereel/server/test/support/catalogue';
import { expect } from '@playwright/test';
import times from 'lodash/times.js';
import { test } from './support/fixtures';
import { scrollUntilVisible } from './support/scrolling';

// Tall enough to draw a whole page.
test.use({ viewport: { width: 390, height: 2400 } });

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

test('a poster that does not load falls back to its thumbnail', async ({
  app,
  page,
  user,
}) => {
  const film = await user.get('/films/nine-keys');
  await page.route(
    url => url.href === film.poster_url,
    route => route.abort(),
  );
  await app.signIn('/film/nine-keys');
  // The backdrop, the poster and the trailer.
  await expect(
    page.locator(`img[src="${film.poster_thumbnail_url}"]`),
  ).toHaveCount(3);
});

test('an unknown film says so', async ({ app }) => {
  await app.signIn('/film/missing');
  await expect(app.getText('We could not find that film.')).toBeVisible();
});

test('a cancelled film says so, and promises no date', async ({ app }) => {
  await app.signIn('/film/afterburn-avenue');
  await expect(app.getText('This film was cancelled')).toBeVisible();
  await expect(app.getText(/In cinemas|To be announced/)).toBeHidden();
});

test('the director by the title opens their page', async ({ app, page }) => {
  await app.signIn('/film/salt-meridian');
  await app.pressButton('Directed by Inés Marlowe');
  await expect(page).toHaveURL('/person/ines-marlowe');
});

test('Follow in the credits has no fill', async ({ app }) => {
  await app.signIn('/film/salt-meridian');
  await expect(
    app.getButton('Follow Marek Oyelaran').locator('> div'),
  ).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('the age rating is the local one', async ({ app, importFilm }) => {
  await importFilm('Rated', [
    { date: '2027-03-12', certification: '15' },
    { date: '2027-03-05', certification: 'R', country: 'US' },
  ]);
  await app.signIn('/film/Rated');
  await expect(app.getText(/^(15|R)$/)).toHaveText(['15']);
});

test('every local date appears once, with its label', async ({
  app,
  importFilm,
}) => {
  await importFilm('Dated', [
    { type: 'premiere', date: '2027-01-02', label: 'Quayside Festival' },
    { type: 'limited', date: '2027-03-05', label: '70 mm' },
    { date: '2027-03-12' },
    { type: 'digital', date: '2027-06-01' },
    { type: 'physical', date: '2027-07-05', label: 'Blu-ray' },
  ]);
  await app.signIn('/film/Dated');
  for (const expectedRow of [
    /Premiere.*Quayside Festival.*Sat 2 Jan/,
    /Limited release.*70 mm.*Fri 5 Mar/,
    /In cinemas, United Kingdom.*Fri 12 Mar/,
    /Digital.*Tue 1 Jun/,
    /On disc.*Blu-ray.*Mon 5 Jul/,
  ]) {
    await expect(app.getText(expectedRow)).toBeVisible();
  }
  await expect(app.getText(/^\w{3} \d+ \w{3}$/)).toHaveCount(5);
});

test('a film listed by its digital date shows it once', async ({
  app,
  importFilm,
}) => {
  await importFilm('Straight', [{ type: 'digital', date: '2027-06-01' }]);
  await app.signIn('/film/Straight');
  await expect(app.getText('Where to watch')).toBeVisible();
  await expect(app.getText('Tue 1 Jun')).toHaveCount(1);
});

test('each chain and format opens its own ticket link', async ({
  app,
  backend,
  context,
  importFilm,
  page,
}) => {
  await importFilm('Ticketed', [{ date: '2027-01-29' }]);
  await importRows(backend.context, {
    ticket_sales: ['', 'IMAX'].map(format => ({
      film_id: 'Ticketed',
      country: 'GB',
      chain: 'Orion',
      format,
      on_sale_at: '2027-01-04T10:00:00Z',
      ticket_url: `https://orion.example/${format}`,
    })),
  });
  await context.route('https://orion.example/**', route => route.fulfill());
  await app.signIn('/film/Ticketed');
  await expect(page.getByRole('link', { name: 'Get tickets' })).toHaveCount(2);
  const popup = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Orion · IMAX' }).click();
  await expect(await popup).toHaveURL('https://orion.example/IMAX');
});

test.describe('Where to watch', () => {
  test.beforeEach(async ({ backend, importFilm }) => {
    await importFilm('Streamed', []);
    await importRows(backend.context, {
      watch_offers: [
        {
          service_name: 'Alder TV',
          kind: 'stream',
          url: 'https://alder.example/streamed',
        },
        { service_name: 'Birch TV', kind: 'free' },
        { service_name: 'Cedar TV', kind: 'stream' },
      ].map(offer => ({ film_id: 'Streamed', country: 'GB', ...offer })),
    });
  });

  test("lists the user's services first, and marks free ones", async ({
    app,
    user,
  }) => {
    await user.send('PUT', '/settings', { services: ['Cedar TV'] });
    await app.signIn('/film/Streamed');
    await expect(app.getText(/^(\w+ TV|Your service|Free)$/)).toHaveText([
      'Cedar TV',
      'Your service',
      'Birch TV',
      'Free',
      'Alder TV',
    ]);
  });

  test('opens the services that have a link', async ({
    app,
    context,
    page,
  }) => {
    await context.route('https://alder.example/**', route => route.fulfill());
    await app.signIn('/film/Streamed');
    const popup = context.waitForEvent('page');
    await page.getByRole('link', { name: 'TV' }).click();
    await expect(await popup).toHaveURL('https://alder.example/streamed');
  });
});

test.describe('a film with 200 crew', () => {
  test.beforeEach(async ({ backend, importFilm }) => {
    await importFilm('Epic', []);
    const people = times(199, index => ({
      id: `epic-${index}`,
      name: `Hand ${String(index).padStart(3, '0')}`,
    }));
    await importRows(backend.context, {
      people,
      credits: people.map(({ id }, index) => ({
        film_id: 'Epic',
        person_id: id,
        role: 'other',
        job: index === 100 ? 'Original Music Composer' : 'Grip',
      })),
    });
  });

  test('shows only the key crew, with their jobs', async ({ app }) => {
    await app.signIn('/film/Epic');
    await expect(app.getButton(/^Hand \d+/)).toHaveText([/Hand 100Composer/]);
  });

  test('lists the rest under See all', async ({ app }) => {
    await app.signIn('/film/Epic');
    await app.pressButton('See all crew');
    await expect(app.getText('Crew (200)')).toBeVisible();
    await scrollUntilVisible(app.getButton('Hand 198 Grip'), 5000);
  });

  test('is searched by job', async ({ app, page }) => {
    await app.signIn('/film/Epic/crew');
    await page.getByRole('searchbox').fill('compos');
    await expect(app.getButton(/^Hand \d+/)).toHaveText([/Hand 100/]);
  });
});
