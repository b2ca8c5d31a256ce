import { expect, type Page } from '@playwright/test';
import { expectResponse, test } from './support/fixtures';
import { dropNextResponse } from './support/network';

async function requestMail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
}

test('a new user signs in with the code and confirms the detected country', async ({
  app,
  backend,
  page,
}) => {
  await page.goto('/');
  await requestMail(page, ' New@Example.com ');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page
    .getByLabel('Six-digit code')
    .fill(backend.smtp.getLatestMail('new@example.com').code);
  await expect(page.getByRole('combobox', { name: 'Country' })).toHaveValue(
    'GB',
  );
  await app.pressButton('Continue');
  await expect(app.getText('Follow someone to build your feed')).toBeVisible();
});

test('the link signs in from a second tab', async ({
  app,
  backend,
  context,
  page,
  user,
}) => {
  await page.goto('/');
  await requestMail(page, user.email);
  await expect(app.getText('We sent an email')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(backend.smtp.getLatestMail(user.email).link);
  await secondTab.getByRole('link', { name: 'Open Forereel' }).click();
  await expect(
    secondTab.getByText('Follow someone to build your feed'),
  ).toBeVisible();
});

test("a wrong code shows the server's message", async ({
  app,
  backend,
  page,
  user,
}) => {
  await page.goto('/');
  await requestMail(page, user.email);
  await expect(app.getText('We sent an email')).toBeVisible();
  const { code } = backend.smtp.getLatestMail(user.email);
  await page
    .getByLabel('Six-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
});

test('an invalid link stays on Welcome with a message', async ({
  app,
  page,
}) => {
  await page.goto('/sign-in?token=invalid');
  await expect(
    app.getText('That link has expired or was already used'),
  ).toBeVisible();
});

test('a slow server shows a spinner, then Retry after 15 seconds', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.route('**/auth/email', () => {});
  await page.goto('/');
  await requestMail(page, 'slow@example.com');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(app.getButton('Retry')).toBeVisible();
});

test('Apple sign-in leads to Country setup', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Sign in with Apple');
  await expect(app.getText('Where do you watch films?')).toBeVisible();
});

test('signing in on another phone sends its time zone and keeps the country', async ({
  app,
  user,
}) => {
  await user.send('PUT', '/settings', {
    timezone: 'Asia/Tokyo',
    country: 'JP',
    country_source: 'device',
  });
  await app.signIn();
  await expectResponse(user, '/settings').toMatchObject({
    timezone: 'Europe/London',
    country: 'JP',
  });
});

test('Retry signs in after the response to the right code was lost', async ({
  app,
  backend,
  page,
  user,
}) => {
  await page.goto('/');
  await dropNextResponse(page, '**/auth/verify');
  await requestMail(page, user.email);
  await expect(app.getText('We sent an email')).toBeVisible();
  await page
    .getByLabel('Six-digit code')
    .fill(backend.smtp.getLatestMail(user.email).code);
  await app.pressButton('Retry');
  await expect(app.getText('Follow someone to build your feed')).toBeVisible();
});

test('a film link opens after a retried Apple sign-in and Country setup', async ({
  app,
  backend,
  page,
}) => {
  await page.route('**/apple-credentials', async route =>
    route.fulfill({ json: await backend.apple.createCredentials('linked') }),
  );
  await page.goto('/open/film/low-orbit');
  await dropNextResponse(page, '**/auth/apple');
  await app.pressButton('Sign in with Apple');
  await app.pressButton('Retry');
  await app.pressButton('Continue');
  await expect(page.getByRole('heading', { name: 'Low Orbit' })).toBeVisible();
});
