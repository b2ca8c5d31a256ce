import { expect } from '@playwright/test';
import axe from 'axe-core';
import { DEFAULT_SWITCHES } from '../dev/server/backend';
import { setClock } from '../dev/server/scenarios';
import { expectResponse, followPeople, test } from './support/fixtures';
import { dropNextResponse } from './support/network';

const AFTER_FIRST_MONTH = new Date('2027-02-09T12:00:00Z');

test('a purchase cut off after payment completes with its follow after a reload', async ({
  app,
  backend,
  page,
  user,
}) => {
  await followPeople(backend, user, 15);
  await app.signIn('/person/ines-marlowe');
  await page.route('**/entitlement', route => route.abort());
  await app.pressButton('Follow');
  await app.pressButton('Continue');
  await expect(app.getText('Your purchase is safe.')).toBeVisible();
  await page.reload();
  await page.unrouteAll();
  await expect(app.getButton('Following')).toBeVisible();
  await expectResponse(user, '/library').toHaveProperty('follows.length', 16);
});

for (const [renewal, expectedText, reminder_time] of [
  ['renew', 'Paid until 8 Mar', '20:30'],
  ['lapse', 'Pro ended on 8 Feb', '09:00'],
] as const) {
  test(`a monthly subscription set to ${renewal} while the app is closed ends at ${reminder_time}`, async ({
    app,
    backend,
    page,
    user,
  }) => {
    backend.updateState({ switches: { ...DEFAULT_SWITCHES, renewal } });
    await app.signIn('/pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await app.pressButton('Continue');
    await expect(app.getText('Welcome to Forereel Pro.')).toBeVisible();
    await user.send('PUT', '/settings', { reminder_time: '20:30' });
    const { entitlement } = await user.get('/account');
    await page.goto('/dev/state');
    setClock(backend, AFTER_FIRST_MONTH);
    await expectResponse(user, '/account').not.toMatchObject({ entitlement });
    expect(await user.get('/settings')).toMatchObject({ reminder_time });
    await page.goto('/settings');
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test("the fake store's receipt outlasts a reload", async ({ app, page }) => {
  await app.signIn('/pro');
  await app.pressButton('Continue');
  await expect(app.getText('Welcome to Forereel Pro.')).toBeVisible();
  await page.goto('/settings');
  await app.pressButton(/Restore purchases/);
  await expect(app.getText('Welcome to Forereel Pro.')).toBeVisible();
});

test('a sign-out without a connection removes the device later', async ({
  app,
  backend,
  page,
}) => {
  const listDevices = () =>
    backend.context.db.selectFrom('devices').select('push_token').execute();
  await app.signIn('/settings');
  await expect.poll(listDevices).toHaveLength(1);
  await page.route('**/auth/session', route => route.abort());
  await app.pressButton('Sign out');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await page.reload();
  await page.unrouteAll();
  await expect.poll(listDevices).toEqual([]);
});

test('deleting the account asks first, and is confirmed although its response is lost', async ({
  app,
  page,
  user,
}) => {
  await app.signIn('/settings');
  await app.pressButton('Delete account');
  await expect(app.getText('cancel it separately')).toBeVisible();
  await dropNextResponse(page, '**/account', 'DELETE');
  await app.getButton('Delete account').last().click();
  await expect(app.getText('Your account has been deleted.')).toBeVisible();
  expect((await user.request('GET', '/account')).statusCode).toBe(401);
});

test("deleting on the web page erases the phone's copy", async ({
  app,
  backend,
  context,
  page,
  user,
}) => {
  await app.signIn();
  const webPage = await context.newPage();
  await webPage.goto(`${backend.state.apiUrl}/delete-account`);
  await webPage.getByLabel('Email address').fill(user.email);
  await webPage.getByRole('button').click();
  await expect(webPage.getByLabel('Six-digit code')).toBeVisible();
  await webPage
    .getByLabel('Six-digit code')
    .fill(backend.smtp.getLatestMail(user.email).code);
  await webPage.getByRole('button').click();
  await expect(webPage.getByRole('heading')).toHaveText(
    'Your account has been deleted',
  );
  await page.reload();
  await expect(app.getText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByLabel('Email address')).toBeEmpty();
});

for (const path of ['/privacy', '/delete-account']) {
  test(`${path} has no accessibility violation`, async ({ backend, page }) => {
    await page.goto(backend.state.apiUrl + path);
    await page.evaluate(axe.source);
    expect(await page.evaluate('axe.run()')).toHaveProperty('violations', []);
  });
}
