import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Linking } from 'react-native';
import {
  createFeedItem,
  createFilm,
  serveFeed,
  serveFields,
} from './support/lists';
import { dropConnection } from './support/mockServer';
import {
  advanceTime,
  createPhone,
  expectText,
  pressButton,
} from './support/phone';

const ALPHA = createFilm('Alpha', '2027-01-20');
const BETA = createFilm('Beta', '2027-06-01');

/** A phone that has shown `films` and is now offline. Its reads of the stored feed can be intercepted. */
async function launchWithFeed(films = [ALPHA, BETA], feedFields = null) {
  const phone = await createPhone({
    crashReporter: { recordError: jest.fn() },
  });
  serveFeed(phone.server, films);
  if (feedFields) serveFields(phone.server, '/feed', feedFields);
  await phone.launchSignedIn();
  await advanceTime(1000);
  // The effect that updates the preview has now run, and redux-persist writes on a timer.
  await advanceTime(100);
  phone.server.handlers['*'] = dropConnection;

  const database = await phone.services.openDatabase();
  const { getAllAsync } = database;
  const onFeedRead = jest.fn();
  database.getAllAsync = async (source, parameters) => {
    if (parameters.includes('/feed')) await onFeedRead();
    return getAllAsync(source, parameters);
  };
  return { ...phone, database, onFeedRead };
}

/** Restarts the app with its read of the stored feed pending, and returns the function that completes it. */
async function restartInPreview(phone) {
  let resolveRead;
  phone.onFeedRead.mockReturnValueOnce(
    new Promise(resolve => (resolveRead = resolve)),
  );
  await phone.restartApp();
  await advanceTime(100);
  return async function completeRead() {
    resolveRead();
    await advanceTime(100);
  };
}

async function hideFilm(title: string) {
  await pressButton(`Hide ${title}`);
  await advanceTime(100);
}

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: /^Hide / })
    .map(button => button.props.accessibilityLabel.replace('Hide ', ''));
}

test('the first rows are drawn before the stored feed is read', async () => {
  await restartInPreview(await launchWithFeed());

  expect(listRowTitles()).toEqual(['Alpha', 'Beta']);
});

test('the rail has a film from beyond the first rows', async () => {
  const items = times(30, index => createFeedItem(createFilm(`Film ${index}`)));
  items[29].news = { kind: 'moved', at: '2027-01-07T09:00:00.000Z' };

  await restartInPreview(await launchWithFeed([], { coming_soon: items }));

  expect(screen.getByLabelText('Moved: Film 29')).toBeOnTheScreen();
});

test('a film that was saved offline is shown as saved', async () => {
  const phone = await launchWithFeed();
  await pressButton('Save Beta');

  await restartInPreview(phone);

  expect(screen.getByLabelText('Unsave Beta')).toBeOnTheScreen();
});

test('a film that was hidden offline is absent before and after the read', async () => {
  const phone = await launchWithFeed();
  await hideFilm('Alpha');

  const completeRead = await restartInPreview(phone);
  expect(listRowTitles()).toEqual(['Beta']);
  await completeRead();
  expect(listRowTitles()).toEqual(['Beta']);
});

test('a film that has opened since the last launch is left out', async () => {
  const phone = await launchWithFeed();
  phone.services.clock.now = () => new Date('2027-02-01T12:00:00');

  await restartInPreview(phone);

  expect(listRowTitles()).toEqual(['Beta']);
});

test('without preview rows, the launch waits for the stored feed', async () => {
  const completeRead = await restartInPreview(await launchWithFeed([]));

  expect(screen.queryByText('Coming Soon')).toBeNull();
  await completeRead();
  await expectText('Nothing coming up yet');
});

test('rows take taps only once the stored outbox is loaded', async () => {
  const completeRead = await restartInPreview(await launchWithFeed());

  await hideFilm('Alpha');
  expect(listRowTitles()).toEqual(['Alpha', 'Beta']);
  await completeRead();
  await hideFilm('Alpha');
  expect(listRowTitles()).toEqual(['Beta']);
});

test('no sync starts before the stored outbox is loaded', async () => {
  const phone = await launchWithFeed();
  const syncCount = phone.server.listRequests('GET /sync').length;

  await restartInPreview(phone);

  expect(phone.server.listRequests('GET /sync')).toHaveLength(syncCount);
});

test('a tab that is opened during the preview gets the stored lists', async () => {
  const completeRead = await restartInPreview(await launchWithFeed());

  fireEvent.press(screen.getByText('Library'));
  await completeRead();
  fireEvent.press(screen.getByText('Following'));

  expect(screen.getByLabelText('Following Dana')).toBeOnTheScreen();
});

test('a linked page loads only after the lists that it is checked against', async () => {
  const phone = await launchWithFeed();
  const getInitialUrl = jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue('forereel://film/linked');
  const completeRead = await restartInPreview(phone);
  getInitialUrl.mockResolvedValue(null);

  expect(phone.server.listRequests('GET /films/linked')).toHaveLength(0);
  await completeRead();
  expect(phone.server.listRequests('GET /films/linked')).not.toHaveLength(0);
});

test('a stored preview of another shape gives way to the stored feed', async () => {
  const phone = await launchWithFeed();
  await phone.database.execAsync(
    `update persisted_state set value = replace(value, 'title', 'name') where key = 'persist:feedPreview'`,
  );

  const completeRead = await restartInPreview(phone);
  expect(listRowTitles()).toEqual([]);
  await completeRead();
  expect(listRowTitles()).toEqual(['Alpha', 'Beta']);
});

test('a read that fails after the preview can be retried', async () => {
  const phone = await launchWithFeed();
  phone.onFeedRead.mockRejectedValueOnce(new Error('disk I/O error'));
  await phone.restartApp();
  await expectText('Forereel could not start');

  await pressButton('Retry');
  await advanceTime(100);
  await hideFilm('Alpha');

  expect(listRowTitles()).toEqual(['Beta']);
});

test('signing out erases the stored preview', async () => {
  const { database } = await launchWithFeed();
  const dumpState = async () =>
    JSON.stringify(
      await database.getAllAsync('select * from persisted_state', []),
    );
  expect(await dumpState()).toContain('Alpha');

  await pressButton('Settings');
  await pressButton(/Sign out/);
  await screen.findByText('Cancel');
  await pressButton('Sign out');
  await advanceTime(100);

  expect(await dumpState()).not.toContain('Alpha');
});
