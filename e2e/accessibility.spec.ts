import { getDay } from '@forereel/server/test/support/server';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { setClock } from '../dev/server/scenarios';
import { createSignInUrl } from '../dev/server/testLogins';
import { test } from './support/fixtures';

// Each screen's path, a text that shows it has loaded, and the control that opens it.
const SCREENS = [
  ['/', 'This week'],
  ['/', 'Sort by', 'Sort'],
  ['/search', 'Studios to follow'],
  ['/calendar', 'February 2027'],
  ['/library', 'Paper Tides'],
  ['/library', 'free follows', 'Following'],
  ['/alerts', 'Get tickets'],
  ['/film/paper-tides', 'Stream'],
  ['/film/salt-meridian', 'Directed by'],
  ['/film/salt-meridian/crew', 'Composer'],
  ['/person/ines-marlowe', 'Upcoming'],
  ['/person/ines-marlowe', 'Every role', 'Options for Inés Marlowe'],
  ['/studio/marrow-lane', 'Upcoming'],
  ['/settings', 'Region'],
  ['/settings', 'Sign out?', 'Sign out'],
  ['/settings', 'Create private address', 'Add to your calendar'],
  ['/settings', 'Lanternbox', 'My services'],
  ['/pro', 'Yearly'],
];

async function expectNoSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  // Polling outlasts the fade-in of a sheet or dialog, which lowers its contrast.
  await expect
    .poll(async () => {
      const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
        );
    })
    .toEqual([]);
}

for (const [path, text, controlName] of SCREENS) {
  test(`${path} showing "${text}" has no serious violation`, async ({
    app,
    backend,
    page,
    user,
  }) => {
    await user.follow('person', 'ines-marlowe');
    await user.follow('studio', 'marrow-lane');
    await user.send('PUT', '/film-state/paper-tides', { saved: true });
    setClock(backend, new Date(`${getDay(18)}T15:00:00Z`));
    await app.signIn(path);
    if (controlName) {
      await page
        .getByRole('button', { name: controlName })
        .or(page.getByRole('tab', { name: controlName }))
        .click();
    }
    await expect(app.getText(text).first()).toBeVisible();
    await expectNoSeriousViolations(page);
  });
}

test('search results have no serious violation', async ({ app, page }) => {
  await app.signIn();
  await app.searchFor('mar');
  await expect(app.getText('Marigold Hour')).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('Welcome has no serious violation', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Email me a sign-in link');
  await expectNoSeriousViolations(page);
});

test('Country setup has no serious violation', async ({
  app,
  backend,
  page,
}) => {
  await page.goto(await createSignInUrl(backend, 'country@example.com'));
  await expect(app.getButton('Continue')).toBeVisible();
  await expectNoSeriousViolations(page);
});
