import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse } from './support/mockServer';
import { createPhone, expectText } from './support/phone';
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

beforeEach(() => jest.clearAllMocks());

describe('a film link', () => {
  let consoleError;
  beforeEach(() => {
    // In development, React Navigation logs a link to a page that is not mounted.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => {
    consoleError.mockRestore();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  });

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
    const { server, launchSignedIn, restartApp } = await createPhone();
    await launchSignedIn();
    server.handlers['*'] = () => createErrorResponse('unauthorized');
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue('forereel://film/film');
    await restartApp();
    await screen.findByLabelText('Email address');
    delete server.handlers['*'];
    server.handlers['POST /auth/verify'] = () => SESSION;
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
