import { importRows } from '@forereel/server/test/support/catalogue';
import { expect, type Locator } from '@playwright/test';
import { createSignInUrl } from '../dev/server/testLogins';
import { test } from './support/fixtures';
import { scrollBy } from './support/scrolling';

test.use({ viewport: { width: 320, height: 640 } });

/** Returns the words in `container` that are drawn on more than one line. */
function listBrokenWords(container: Locator) {
  return container.evaluate(element =>
    [...element.querySelectorAll('[dir=auto]')].flatMap(({ firstChild }) =>
      [...firstChild.textContent.matchAll(/\w+/g)].flatMap(
        ({ 0: word, index }) => {
          const range = new Range();
          range.setStart(firstChild, index);
          range.setEnd(firstChild, index + word.length);
          return range.getClientRects().length > 1 ? word : [];
        },
      ),
    ),
  );
}

async function expectAbove(upper: Locator, lower: Locator) {
  const upperBox = await upper.boundingBox();
  const lowerBox = await lower.boundingBox();
  expect(upperBox.y + upperBox.height).toBeLessThan(lowerBox.y);
}

for (const [path, title] of [
  ['/film/salt-meridian', 'Salt Meridian'],
  ['/person/ines-marlowe', 'Inés Marlowe'],
  ['/studio/marrow-lane', 'Marrow Lane'],
]) {
  test(`the title of ${path} moves into the header`, async ({ app, page }) => {
    await app.signIn(path);
    const headings = page.getByRole('heading', { name: title });
    await expect(headings).toHaveCount(1);
    await scrollBy(page, 300);
    await expect(headings.last()).not.toBeInViewport();
    await expect(headings.first()).toBeInViewport();
  });
}

test('placeholder posters break no word', async ({ app, backend, page }) => {
  const titles = [
    'The Watchmaker',
    'MAMMOTH WOMEN',
    'Misunderstandings',
    'Wow',
  ];
  await importRows(backend.context, {
    studios: [{ id: 'plain', name: 'Plain' }],
    films: titles.map((title, index) => ({
      id: `plain-${index}`,
      title,
      studio_ids: 'plain',
    })),
  });
  await page.setViewportSize({ width: 320, height: 1000 });
  await app.signIn('/studio/plain');
  for (const title of titles) {
    const poster = app
      .getButton(new RegExp(`^${title}`))
      .locator('[aria-hidden]');
    await expect(poster).not.toBeEmpty();
    expect(await listBrokenWords(poster)).toEqual([]);
  }
});

test('a small placeholder poster shows initials', async ({ app, user }) => {
  await user.follow('film', 'untitled-dario-venn-heist-film');
  await app.signIn();
  await expect(
    app.getFeedRow('Untitled').getByText('UF', { exact: true }),
  ).toBeVisible();
});

test('a long reason stays clear of Hide', async ({
  app,
  backend,
  importFilm,
  user,
}) => {
  await importFilm('Wordy', []);
  await importRows(backend.context, {
    people: [
      { id: 'Wordy-Actor', name: 'Hubert Wolfeschlegelsteinhausenbergerdorff' },
    ],
  });
  await user.follow('person', 'Wordy-Actor');
  await app.signIn();
  const reasonBox = await app.getText(/^Because you follow/).boundingBox();
  const buttonBox = await app.getButton('Hide Wordy').boundingBox();
  expect(reasonBox.x + reasonBox.width).toBeLessThanOrEqual(buttonBox.x);
});

test('a snackbar stays above Follow', async ({ app }) => {
  await app.signIn('/film/salt-meridian');
  await app.pressButton('Hide Salt Meridian');
  await expectAbove(app.getButton('Undo'), app.getButton('Follow film'));
});

test('a snackbar stays above the plans and Continue', async ({ app, page }) => {
  await app.signIn('/pro');
  await app.pressButton('Restore purchases');
  await expectAbove(
    app.getText('No purchases to restore.'),
    page.getByRole('radiogroup'),
  );
});

test('a snackbar stays above the sign-in form', async ({ app, page }) => {
  await app.signIn('/settings');
  await app.pressButton(/^Delete account/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expectAbove(
    app.getText('Your account has been deleted.'),
    page.getByLabel('Email address'),
  );
});

test('a snackbar is drawn over an open sheet', async ({ app, page }) => {
  await app.signIn('/settings');
  await app.pressButton(/^My services/);
  await page.route('**/settings', route => route.abort());
  await page.getByRole('checkbox', { name: 'Lanternbox' }).click();
  // A trial click fails on an element that another one covers.
  await app.getText('That may not have been saved.').click({ trial: true });
});

test("a first follow's snackbar waits for the notification prompt", async ({
  app,
  backend,
  page,
  user,
}) => {
  await page.goto(await createSignInUrl(backend, user.email));
  await app.searchFor('suvi');
  await Promise.all([
    page.waitForResponse('**/feed?*'),
    app.pressButton('Follow Suvi Marchetti'),
  ]);
  expect(await app.getText('added to your feed').count()).toBe(0);
  await app.pressButton('Not now');
  await expect(app.getText('added to your feed')).toBeVisible();
});
