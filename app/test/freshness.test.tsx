import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { waitForEffects } from './support/effects';
import {
  createAlert,
  createFilm,
  serveFeed,
  serveFields,
} from './support/lists';
import {
  createErrorResponse,
  dropConnection,
  stallRequest,
} from './support/mockServer';
import {
  advanceTime,
  createPhone,
  expectText,
  pressButton,
} from './support/phone';
import { FILM } from './support/responses';

const POLL_INTERVAL_MS = 30_000;
const SYNOPSIS = 'The last crossing.';
const MOVED_FILM = { ...createFilm(FILM.title, '2027-03-19'), id: FILM.id };

async function launchWithFeed(overrides = {}) {
  const phone = await createPhone(overrides);
  serveFeed(phone.server, [FILM]);
  await phone.launchSignedIn();
  await waitForEffects();
  // Long enough for the film's page to be stored ahead.
  await advanceTime(2000);
  return phone;
}

function moveFilm(server) {
  serveFeed(server, [MOVED_FILM]);
  serveFields(server, '/films/film', MOVED_FILM);
  serveFields(server, '/sync', { catalogue_version: '2' });
}

async function openFilmFromFeed() {
  fireEvent.press(
    await screen.findByText('Because you follow Dana (Director)'),
  );
}

function restartAtFilm(phone) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('forereel://film/film');
  return phone.restartApp();
}

describe('an app that is left open', () => {
  test('shows a moved date in the Feed and the Calendar without a push', async () => {
    const { server } = await launchWithFeed();
    moveFilm(server);
    await advanceTime(POLL_INTERVAL_MS);
    await expectText(/19 Mar/);
    fireEvent.press(screen.getByText('Calendar'));
    await expectText(/March/);
  });

  test('requests only the change markers while nothing changes', async () => {
    const { server } = await launchWithFeed();
    const countRequests = () =>
      ['GET /sync', 'GET /feed', 'GET /alerts'].map(
        route => server.listRequests(route).length,
      );
    const [syncCount, ...otherCounts] = countRequests();
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(countRequests()).toEqual([syncCount + 3, ...otherCounts]);
  });

  test('updates the Feed as soon as a page hears of a move', async () => {
    const { server, launchSignedIn } = await createPhone();
    await launchSignedIn();
    await expectText(/12 Feb/);
    await waitForEffects();
    moveFilm(server);
    await openFilmFromFeed();
    await advanceTime(1000);
    await pressButton('Back');
    await expectText(/19 Mar/);
  });
});

describe('a stored film page', () => {
  test('opens offline while it agrees with the Feed', async () => {
    const phone = await launchWithFeed();
    phone.server.handlers['*'] = dropConnection;
    await restartAtFilm(phone);
    await expectText(SYNOPSIS);
  });

  test('is fetched again when the Feed gets a new date', async () => {
    const phone = await launchWithFeed();
    moveFilm(phone.server);
    serveFields(phone.server, '/films/film', {
      ...MOVED_FILM,
      synopsis: 'Fetched again.',
    });
    await advanceTime(POLL_INTERVAL_MS);
    await advanceTime(2000);
    phone.server.handlers['*'] = dropConnection;
    await restartAtFilm(phone);
    await expectText('Fetched again.');
  });

  test.each([
    ['the Feed has another date', moveFilm],
    [
      'the account has another country',
      server => {
        server.handlers['GET /account'] = ({ defaultBody }) => ({
          ...defaultBody,
          settings: { ...defaultBody.settings, country: 'FR' },
        });
      },
    ],
    [
      'the inbox has later news of the film',
      server =>
        serveFields(server, '/alerts', {
          items: [
            createAlert(FILM, {
              kind: 'rerelease',
              fire_at: '2027-01-10T09:00:00.000Z',
            }),
          ],
        }),
    ],
  ])('is not shown once %s', async (_name, changeServer) => {
    const { server } = await launchWithFeed();
    changeServer(server);
    serveFields(server, '/sync', { catalogue_version: '2' });
    server.handlers['GET /films/film'] = dropConnection;
    await advanceTime(POLL_INTERVAL_MS);
    await openFilmFromFeed();
    await expectText('Not saved for offline');
  });

  test('goes for good when the server answers 404', async () => {
    const phone = await launchWithFeed();
    phone.server.handlers['GET /films/film'] = () =>
      createErrorResponse('not_found');
    await restartAtFilm(phone);
    await expectText('Not on Forereel');
    phone.server.handlers['*'] = dropConnection;
    await restartAtFilm(phone);
    await expectText('Not saved for offline');
  });

  test.each(['{"id": "film", "title": "Night Ferry"}', '{"id": "fi'])(
    'is ignored when its body is %s',
    async body => {
      const phone = await launchWithFeed();
      const database = await phone.services.openDatabase();
      await database.runAsync('update cached_responses set body = ?', [body]);
      phone.server.handlers['*'] = dropConnection;
      await restartAtFilm(phone);
      await expectText('Not saved for offline');
    },
  );
});

describe('a failing server', () => {
  const failRequest = () => new Response('Bad gateway', { status: 502 });

  test.each([
    ['answers 502', '*', failRequest],
    ['hangs', '*', stallRequest],
    ['fails only the feed', 'GET /feed', failRequest],
  ])(
    'that %s gets a banner, and a refetch on recovery',
    async (_name, route, handler) => {
      const phone = await launchWithFeed();
      phone.server.handlers[route] = handler;
      await phone.restartApp();
      await expectText(/12 Feb/);
      await waitForEffects();
      await advanceTime(20_000);
      await expectText(/last updated/);

      delete phone.server.handlers['*'];
      serveFeed(phone.server, [MOVED_FILM]);
      await advanceTime(45_000);
      await expectText(/19 Mar/);
      expect(screen.queryByText(/last updated/)).toBeNull();
    },
  );

  test('is retried at growing intervals', async () => {
    const phone = await launchWithFeed();
    const times = [];
    phone.server.handlers['GET /sync'] = () => {
      times.push(Date.now());
      return failRequest();
    };
    await advanceTime(POLL_INTERVAL_MS);
    await advanceTime(95_000);
    const intervals = times
      .slice(2)
      .map((time, index) => Math.round((time - times[index + 1]) / 1000));
    expect(intervals).toEqual([2, 4, 8, 16, 30, 30]);
  });

  test("is called slow when expo/fetch's abort ends the request", async () => {
    const phone = await createPhone();
    phone.server.handlers['GET /films/film'] = stallRequest;
    await phone.launchSignedIn();
    await waitForEffects();
    await openFilmFromFeed();
    await advanceTime(15_100);
    await expectText('Forereel is taking too long to answer.');
  });
});

describe('a page that throws', () => {
  let phone;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone = await createPhone({ crashReporter: { recordError: jest.fn() } });
    serveFields(phone.server, '/films/film', { genres: null, crew: null });
    await phone.launchSignedIn();
    await openFilmFromFeed();
    await expectText('Something went wrong');
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is reported, and leads back', async () => {
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledTimes(1);
    await pressButton('Back');
    await expectText('Coming Soon');
  });

  test('can be reloaded from the server', async () => {
    delete phone.server.handlers['GET /films/film'];
    await pressButton('Reload');
    await expectText(SYNOPSIS);
  });
});

describe('while browsing saved data after the session has ended', () => {
  beforeEach(async () => {
    const phone = await createPhone();
    await phone.launchSignedIn();
    phone.server.handlers['*'] = () => createErrorResponse('unauthorized');
    await pressButton('Browse saved data');
  });

  test('a page that is not stored offers Sign in', async () => {
    await openFilmFromFeed();
    await expectText(/Sign in again/);
    await pressButton('Sign in');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  test('a setting that cannot be saved offers Sign in', async () => {
    await pressButton('Settings');
    fireEvent.press(await screen.findByText('Re-releases'));
    await expectText(/not saved.*Sign in again/);
    await pressButton('Sign in');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});
