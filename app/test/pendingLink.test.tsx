import { Linking } from 'react-native';
import { createErrorResponse } from './support/mockServer';
import {
  advanceTime,
  createPhone,
  expectText,
  pressButton,
} from './support/phone';
import { SESSION } from './support/responses';
import {
  enterCode,
  FEED_TEXT,
  launchWelcome,
  openUrl,
  requestMail,
  SIGN_IN_URL,
} from './support/signIn';

const FILM_TEXT = 'The last crossing.';

let consoleError;
beforeEach(() => {
  jest.clearAllMocks();
  // In development, React Navigation logs a link to a page that is not mounted.
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  consoleError.mockRestore();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

async function launchWithExpiredSession(initialUrl: string | null = null) {
  const { server, launchSignedIn, restartApp } = await createPhone();
  await launchSignedIn();
  server.handlers['*'] = ({ request }) => {
    if (request.url.endsWith('/auth/email')) return {};
    if (!request.url.endsWith('/auth/verify')) {
      return createErrorResponse('unauthorized');
    }
    delete server.handlers['*'];
    return SESSION;
  };
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  await restartApp();
}

describe('a film link', () => {
  test.each(['forereel://film/film', 'https://example.com/api/open/film/film'])(
    '%s opens after a restart and a sign-in',
    async url => {
      const { restartApp } = await launchWelcome();
      await openUrl(url);
      await requestMail();
      await restartApp();
      await enterCode();
      await expectText(FILM_TEXT);
    },
  );

  test('is not displaced by the sign-in link', async () => {
    await launchWelcome();
    await openUrl('forereel://film/film');
    await openUrl(SIGN_IN_URL);
    await expectText(FILM_TEXT);
  });

  test('that launches the app with an expired session opens after sign-in', async () => {
    await launchWithExpiredSession('forereel://film/film');
    await requestMail();
    await enterCode();
    await expectText(FILM_TEXT);
  });

  test('with a malformed id leads to the Feed', async () => {
    await launchWelcome();
    await openUrl('forereel://film/%E0');
    await openUrl(SIGN_IN_URL);
    await expectText(FEED_TEXT);
  });

  test('over https opens at once when signed in', async () => {
    await (await createPhone()).launchSignedIn();
    await expectText(FEED_TEXT);
    await openUrl('https://api.forereel.example/open/film/film');
    await expectText(FILM_TEXT);
  });
});

describe('with an expired session, a sign-in link', () => {
  async function expectSignedIn() {
    await pressButton('Settings');
    await expectText('Delete account');
  }

  test('works while browsing saved data', async () => {
    await launchWithExpiredSession();
    await pressButton('Browse saved data');
    await expectText(FEED_TEXT);
    await openUrl(SIGN_IN_URL);
    await advanceTime(1000);
    await expectSignedIn();
  });

  test('works when it launches the app', async () => {
    await launchWithExpiredSession(SIGN_IN_URL);
    await advanceTime(1000);
    await expectSignedIn();
  });
});
