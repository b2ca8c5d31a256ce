import { readFileSync } from 'node:fs';
import { librarySchema } from '@forereel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { api } from '@/store/api';
import { loadStore } from '@/store/loadStore';
import { selectLibrary } from '@/store/selectors';
import { dropConnection } from './support/mockServer';
import { advanceTime, createPhone, expectText } from './support/phone';

async function createUpgradedPhone() {
  const phone = await createPhone();
  const database = await phone.services.openDatabase();
  await database.execAsync(
    readFileSync(require.resolve('./support/version1.sql'), 'utf8'),
  );
  await phone.services.tokenStore.set('token');
  phone.server.handlers['*'] = dropConnection;
  return { ...phone, database };
}

test.each([
  ['getLibrary', undefined],
  ['getFeed', undefined],
  ['getCalendar', undefined],
  ['getReminders', undefined],
  ['getAlerts', { countdowns: true }],
  ['getFilm', 'ferry'],
  ['getProfile', { type: 'person', id: 'dana' }],
  ['getProfile', { type: 'studio', id: 'harbour' }],
])(
  'the stored answer to %s(%j) opens offline',
  async (endpointName, argument) => {
    const store = await loadStore((await createUpgradedPhone()).services);
    const { status } = await store.dispatch(
      api.endpoints[endpointName].initiate(argument),
    );
    expect(status).toBe('fulfilled');
  },
);

test('the settings are kept, and gain their defaults', async () => {
  const store = await loadStore((await createUpgradedPhone()).services);
  expect(store.getState().settings).toMatchObject({
    filmSort: 'title',
    recentSearches: ['dana'],
    account: { settings: { country: 'GB', reminder_days: [30, 7, 1, 0] } },
  });
});

test('the queued writes make a valid library', async () => {
  const store = await loadStore((await createUpgradedPhone()).services);
  expect(librarySchema.parse(selectLibrary(store.getState()))).toMatchObject({
    follows: [
      { name: 'Eli', alerts: true },
      { name: 'Red Kite' },
      { name: 'Dana' },
    ],
    saved: [{ release: { date: '2027-04-02', country: 'US' } }],
  });
});

test('the queued writes reach the server', async () => {
  const { server, launchApp } = await createUpgradedPhone();
  delete server.handlers['*'];
  launchApp();
  await expectText('Coming Soon');
  await advanceTime(1000);
  expect(server.listRequests('PUT /film-state/kite')).toMatchObject([
    { body: { saved: true } },
  ]);
  expect(server.listRequests('POST /follows')).toMatchObject([
    { body: { target_id: 'kite', alerts: true } },
    { body: { target_id: 'eli', roles: ['actor'] } },
  ]);
});

test.each([
  ['a film page', 'Because you follow Dana (Director)', 'The last crossing.'],
  ['a re-release in the Calendar', 'Calendar', 'Old Tide'],
])('the screens draw %s offline', async (_name, pressedText, expectedText) => {
  (await createUpgradedPhone()).launchApp();
  fireEvent.press(await screen.findByText(pressedText));
  await expectText(expectedText);
});

test('an unreadable response does not stop the upgrade', async () => {
  const { database, services } = await createUpgradedPhone();
  await database.execAsync(
    `update cached_responses set body = '{"co' where url = '/feed'`,
  );
  expect((await loadStore(services)).getState().outbox).toHaveLength(3);
});

test('an upgrade that fails on a full disk can be retried', async () => {
  const { database, services } = await createUpgradedPhone();
  jest
    .spyOn(database, 'runAsync')
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(loadStore(services)).rejects.toThrow('disk full');
  expect((await loadStore(services)).getState().outbox).toHaveLength(3);
});
