import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppleAuthenticationButton,
  signInAsync,
} from 'expo-apple-authentication';
import { AccessibilityInfo, BackHandler, Button, Platform } from 'react-native';
import { appleSignIn } from '../device/appleSignIn';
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
import { SESSION } from './support/responses';
import {
  EMAIL,
  enterCode,
  FEED_TEXT,
  launchWelcome,
  openUrl,
  requestMail,
  SIGN_IN_URL,
} from './support/signIn';

jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: jest.fn(),
  digestStringAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

/** Returns a handler that fails with `failure` once, and then signs in. */
function failOnce(failure) {
  return jest.fn(() => SESSION).mockImplementationOnce(failure);
}

function expectIdenticalRetry(requests) {
  expect(requests[0].body.attempt_id).toEqual(expect.any(String));
  expect(requests).toEqual([requests[0], requests[0]]);
}

describe('Retry', () => {
  test('repeats a code whose response took over 15 seconds', async () => {
    const { server } = await launchWelcome();
    server.handlers['POST /auth/verify'] = failOnce(stallRequest);
    await requestMail();
    await enterCode();
    await advanceTime(15_000);
    await pressButton('Retry');
    await expectText(FEED_TEXT);
    expectIdenticalRetry(server.listRequests('POST /auth/verify'));
  });

  test('repeats a link without asking for an address', async () => {
    const { server } = await launchWelcome();
    server.handlers['POST /auth/verify'] = failOnce(dropConnection);
    await openUrl(SIGN_IN_URL);
    await pressButton('Retry');
    await expectText(FEED_TEXT);
    expectIdenticalRetry(server.listRequests('POST /auth/verify'));
  });

  test("repeats an Apple sign-in without opening Apple's sheet again", async () => {
    const signIn = jest.fn(async () => ({
      identity_token: 'jwt',
      nonce: 'nonce',
    }));
    const { server } = await launchWelcome({
      appleSignIn: {
        isAvailable: async () => true,
        signIn,
        Button: ({ onPress }) => <Button title="Apple" onPress={onPress} />,
      },
    });
    server.handlers['POST /auth/apple'] = failOnce(dropConnection);
    const button = await screen.findByRole('button', { name: /^apple$/i });
    await act(async () => fireEvent.press(button));
    await pressButton('Retry');
    await expectText(FEED_TEXT);
    expectIdenticalRetry(server.listRequests('POST /auth/apple'));
    expect(signIn).toHaveBeenCalledTimes(1);
  });

  test('repeats Send again', async () => {
    const { server } = await launchWelcome();
    await requestMail();
    await screen.findByLabelText('Six-digit code');
    server.handlers['POST /auth/email'] = failOnce(dropConnection);
    await pressButton('Send again');
    await pressButton('Retry');
    await expectText(/We sent a new email/);
  });

  test('loads the account, without sending the code again', async () => {
    const { server } = await launchWelcome();
    server.handlers['POST /auth/verify'] = () => {
      server.handlers['*'] = dropConnection;
      return SESSION;
    };
    await requestMail();
    await enterCode();
    await expectText('We could not finish signing you in.');
    delete server.handlers['*'];
    await pressButton('Retry');
    await expectText(FEED_TEXT);
    expect(server.listRequests('POST /auth/verify')).toHaveLength(1);
  });
});

describe('the code form', () => {
  test('survives a restart, with the attempt whose response was lost', async () => {
    const { server, restartApp } = await launchWelcome();
    server.handlers['POST /auth/verify'] = failOnce(dropConnection);
    await requestMail();
    await enterCode();
    await restartApp();
    await enterCode();
    await expectText(FEED_TEXT);
    expectIdenticalRetry(server.listRequests('POST /auth/verify'));
  });

  test('is not restored once its code has expired', async () => {
    const { services, restartApp } = await launchWelcome();
    await requestMail();
    await screen.findByLabelText('Six-digit code');
    const expiryMs = services.clock.now().getTime() + 15 * 60_000;
    services.clock.now = () => new Date(expiryMs);
    await restartApp();
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  test("opens when someone else has used up the address's mails", async () => {
    const { server } = await launchWelcome();
    server.handlers['POST /auth/email'] = () =>
      createErrorResponse('rate_limited', 'Use the latest one.', {
        has_unused_mail: true,
      });
    await requestMail();
    await expectText('Use the latest one.');
    expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test('leads back to the typed address', async () => {
    const { restartApp } = await launchWelcome();
    await requestMail();
    await restartApp();
    await pressButton('Change email');
    expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
  });
});

test('a refused address is shown, and announced to VoiceOver', async () => {
  const { server } = await launchWelcome();
  server.handlers['POST /auth/email'] = () =>
    createErrorResponse('invalid_request', 'Check it.');
  await requestMail();
  expect(await screen.findByRole('alert')).toHaveTextContent('Check it.');
  const { calls } = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).mock;
  expect(calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? ['Check it.'] : [],
  );
});

describe('Country setup', () => {
  async function launchCountrySetup(deviceCountry: string) {
    const phone = await createPhone({
      region: { getCountry: () => deviceCountry, getTimezone: () => 'UTC' },
    });
    phone.server.handlers['GET /account'] = ({ defaultBody }) => ({
      ...defaultBody,
      has_country: false,
    });
    await phone.launchSignedIn();
  }

  test('has a way back to sign-in', async () => {
    await launchCountrySetup('GB');
    await pressButton('Back to sign-in');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test("returns to sign-in on Android's Back", async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await launchCountrySetup('GB');
      await expectText('Where do you watch films?');
      // Android calls the latest listener first, until one handles the press.
      await act(async () =>
        addListener.mock.calls.findLast(([, listener]) => listener()),
      );
      expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    });
  }

  test('asks an es-419 phone to choose', async () => {
    // react-native-localize reports region 419 as UN.
    await launchCountrySetup('UN');
    await expectText('Your phone is not set to a country');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe("the device's Apple service", () => {
  test("draws Apple's own button", () => {
    const onPress = jest.fn();
    render(<appleSignIn.Button style={{}} onPress={onPress} />);
    expect(
      jest.mocked(AppleAuthenticationButton).mock.lastCall[0],
    ).toMatchObject({ onPress });
  });

  test('returns the authorization code', async () => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
    expect(await appleSignIn.signIn()).toMatchObject({
      authorization_code: 'code',
    });
  });
});
