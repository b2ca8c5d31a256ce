import { expect } from '@playwright/test';
import { DEFAULT_SWITCHES } from '../dev/server/backend';
import { createSignInUrl } from '../dev/server/testLogins';
import { expectResponse, followPeople, test } from './support/fixtures';

test('two taps without typing fill a new feed', async ({
  app,
  backend,
  page,
  user,
}) => {
  await page.goto(await createSignInUrl(backend, user.email));
  await app.pressButton(/^Follow /);
  await app.pressButton('Turn on notifications');
  await expect(page.getByTestId('feed-row').nth(1)).toBeVisible();
});

test('fast toggling ends as the last tap says', async ({ app, user }) => {
  await app.signIn('/person/ines-marlowe');
  await app.getButton(/^Follow/).click({ clickCount: 7 });
  await expect(
    app.getText('2 upcoming films added to your feed'),
  ).toBeVisible();
  await expect(app.getButton('Following')).toBeVisible();
  await expectResponse(user, '/library').toMatchObject({
    follows: [{ target_id: 'ines-marlowe' }],
  });
});

test('Undo restores an unfollow with its roles', async ({ app, user }) => {
  await user.follow('person', 'ines-marlowe', { roles: ['director'] });
  await app.signIn('/library');
  await app.openTab('Following');
  await app.pressButton('Following Inés Marlowe');
  await expect(app.getText('Not following anyone yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getText('1 upcoming film added to your feed')).toBeVisible();
  await expectResponse(user, '/library').toMatchObject({
    follows: [{ roles: ['director'] }],
  });
});

test('narrowing a follow to one role removes the other films from the feed', async ({
  app,
  page,
}) => {
  await app.signIn('/person/ines-marlowe');
  await app.pressButton('Follow');
  await app.pressButton('Options');
  await page.getByRole('checkbox', { name: 'Director' }).click();
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(page.getByTestId('feed-row')).toHaveText([/Salt Meridian/]);
});

test('near the limit the snackbar shows the count', async ({
  app,
  backend,
  user,
}) => {
  await followPeople(backend, user, 12);
  await app.signIn('/person/ines-marlowe');
  await app.pressButton('Follow');
  await expect(app.getText('13 of 15')).toBeVisible();
});

for (const [purchase, expectedLabel, expectedCount] of [
  ['succeed', 'Following', 16],
  ['cancel', 'Follow', 15],
  ['fail', 'Follow', 15],
] as const) {
  test(`a purchase set to ${purchase} returns to the page with ${expectedCount} follows`, async ({
    app,
    backend,
    user,
  }) => {
    backend.updateState({ switches: { ...DEFAULT_SWITCHES, purchase } });
    await followPeople(backend, user, 15);
    await app.signIn('/person/ines-marlowe');
    await app.pressButton('Follow');
    await app.pressButton('Continue');
    await expect(app.getButton(expectedLabel)).toBeVisible();
    await expectResponse(user, '/library').toHaveProperty(
      'follows.length',
      expectedCount,
    );
  });
}
