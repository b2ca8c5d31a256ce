import { getDay } from '@forereel/server/test/support/server';
import { expect } from '@playwright/test';
import { expectResponse, followPeople, test } from './support/fixtures';

const PENDING_REMINDERS = '/reminders?status=pending';

test('a new account has an empty feed with a Search button', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(app.getText('Follow someone to build your feed')).toBeVisible();
  await app.pressButton('Search');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('following a director puts their film in Coming Soon with the reason', async ({
  app,
  importFilm,
}) => {
  await importFilm('Quasar', [{ date: getDay(60) }]);
  await app.signIn();
  await app.searchFor('quasar');
  await app.pressButton('Follow Director Quasar');
  await expect(app.getText('1 upcoming film added to your feed')).toBeVisible();
  await app.openTab('Feed');
  await expect(app.getFeedRow('Quasar')).toContainText(
    'Because you follow Director Quasar (Director)',
  );
});

test('a 16th follow opens the Paywall and creates nothing', async ({
  app,
  backend,
  user,
}) => {
  await followPeople(backend, user, 15);
  await app.signIn();
  await app.searchFor('ines marlowe');
  await app.pressButton('Follow Inés Marlowe');
  await expect(app.getText('You have used all 15 free follows.')).toBeVisible();
  expect((await user.get('/library')).follows).toHaveLength(15);
});

test('a third studio opens the Paywall', async ({ app, backend, user }) => {
  const studios = await backend.context.db
    .selectFrom('studios')
    .select('id')
    .where('id', '!=', 'marrow-lane')
    .limit(2)
    .execute();
  for (const { id } of studios) await user.follow('studio', id);
  await app.signIn();
  await app.searchFor('marrow');
  await app.pressButton('Follow Marrow Lane');
  await expect(
    app.getText('You have used your 2 free studio follows.'),
  ).toBeVisible();
});

test('a film 40 days ahead gets four reminders at 09:00', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Forty', [{ date: getDay(40) }]);
  await app.signIn('/film/Forty');
  await app.pressButton('Follow film');
  await expect(app.getText('30 days before')).toBeVisible();
  await expectResponse(user, PENDING_REMINDERS).toMatchObject({
    items: [30, 7, 1, 0].map(days => ({
      kind: `d${days}`,
      fire_at: `${getDay(40 - days)}T09:00:00.000Z`,
    })),
  });
});

test('a film 5 days ahead gets only d1 and d0', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Five', [{ date: getDay(5) }]);
  await app.signIn('/film/Five');
  await app.pressButton('Follow film');
  await expectResponse(user, PENDING_REMINDERS).toMatchObject({
    items: [{ kind: 'd1' }, { kind: 'd0' }],
  });
});

test('in France a film with only a US date shows it with a note', async ({
  app,
  importFilm,
  page,
}) => {
  await importFilm('Stateside', [
    { country: 'US', date: '2027-03-05' },
    { date: '2027-04-02' },
  ]);
  await app.signIn('/settings');
  await app.pressButton(/^Country/);
  await page
    .getByRole('combobox', { name: 'Country' })
    .selectOption({ label: 'France' });
  await Promise.all([
    page.waitForResponse('**/settings'),
    app.pressButton('Save'),
  ]);
  await page.goto('/film/Stateside');
  await expect(app.getText('No local date announced')).toBeVisible();
  await expect(app.getText('US: Fri 5 Mar')).toBeVisible();
});

test('hiding a film clears it from feed, calendar and reminders but keeps the follow', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Unseen', [{ date: getDay(5) }]);
  await user.follow('person', 'Unseen-Actor');
  await app.signIn();
  await app.pressButton('Hide Unseen');
  await expect(app.getText('Nothing coming up yet')).toBeVisible();
  await app.openTab('Calendar');
  await expect(app.getText('No upcoming dates yet')).toBeVisible();
  await expectResponse(user, '/reminders').toMatchObject({
    items: [{ status: 'cancelled' }, { status: 'cancelled' }],
  });
  await expectResponse(user, '/library').toMatchObject({
    follows: [{ target_id: 'Unseen-Actor' }],
  });
});

test('a Pro user who sets 20:30 gets the d7 reminder then', async ({
  app,
  page,
  user,
}) => {
  await user.follow('film', 'the-quiet-acre');
  await app.signIn('/settings');
  await app.pressButton(/^Reminder time/);
  await app.pressButton('Continue');
  await app.pressButton(/^Reminder time/);
  await page
    .getByRole('combobox', { name: 'Reminder time' })
    .selectOption('20:30');
  await app.pressButton('Save');
  await expectResponse(user, `${PENDING_REMINDERS}&limit=1`).toMatchObject({
    items: [{ kind: 'd7', fire_at: `${getDay(15)}T20:30:00.000Z` }],
  });
});

test('a digital reminder is created only after upgrading to Pro', async ({
  app,
  importFilm,
  user,
}) => {
  await importFilm('Homebound', [{ type: 'digital', date: getDay(20) }]);
  await user.follow('film', 'Homebound');
  await app.signIn('/pro');
  await expectResponse(user, PENDING_REMINDERS).toEqual({ items: [] });
  await app.pressButton('Continue');
  await expectResponse(user, PENDING_REMINDERS).toMatchObject({
    items: [{ kind: 'digital' }],
  });
});

test('a film saved offline reaches the server after reconnecting', async ({
  app,
  context,
  page,
  user,
}) => {
  await user.follow('film', 'low-orbit');
  await Promise.all([
    page.waitForEvent('requestfinished', request =>
      request.url().endsWith('/films/low-orbit'),
    ),
    app.signIn(),
  ]);
  await context.setOffline(true);
  await app.pressButton(/^Low Orbit/);
  await app.pressButton('Save Low Orbit');
  await expect(app.getButton('Unsave Low Orbit')).toBeVisible();
  await expect(app.getText(/Offline – last updated 12:0\d/)).toBeVisible();
  await expectResponse(user, '/library').toMatchObject({ saved: [] });

  await context.setOffline(false);
  await expectResponse(user, '/library').toMatchObject({
    saved: [{ id: 'low-orbit' }],
  });
});

test('the digital sort orders rows by that date, with the others last', async ({
  app,
  importFilm,
  page,
  user,
}) => {
  await importFilm('Alpha', [{ date: getDay(10) }]);
  await importFilm('Beta', [
    { date: getDay(20) },
    { type: 'digital', date: getDay(90) },
  ]);
  await importFilm('Gamma', [
    { date: getDay(30) },
    { type: 'digital', date: getDay(60) },
  ]);
  for (const id of ['Alpha', 'Beta', 'Gamma']) await user.follow('film', id);
  await app.signIn();
  await app.pressButton('Sort');
  await page.getByRole('radio', { name: 'Digital release date' }).click();

  // The list recycles its elements, so only their positions give the order.
  const getRowTexts = () =>
    page
      .getByTestId('feed-row')
      .evaluateAll(rows =>
        rows
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(row => row.textContent),
      );
  await expect
    .poll(getRowTexts)
    .toEqual(
      ['Gamma', 'Beta', 'Alpha'].map(title => expect.stringContaining(title)),
    );
});
