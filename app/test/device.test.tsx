import { recordError } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { appleSignIn } from '../device/appleSignIn';
import { createCrashReporter } from '../device/crashReporter';
import { createPushService } from '../device/push';
import { tokenStore } from '../device/tokenStore';
import { TrailerPlayer } from '../device/TrailerPlayer';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-apple-authentication');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

beforeEach(() => jest.clearAllMocks());

describe('the push service', () => {
  const NOTIFICATION = {
    request: {
      identifier: 'id',
      content: { data: { id: 'id', film_id: 'film' } },
    },
  };

  test.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (status, expectedPermission) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);
    expect(await createPushService().getPermission()).toBe(expectedPermission);
  });

  test('returns the native token with its platform', async () => {
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockResolvedValue({ data: 'native' });
    expect(await createPushService().getToken()).toEqual({
      push_token: 'native',
      platform: Platform.OS,
    });
  });

  test('returns null when the device has no token', async () => {
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockRejectedValue(new Error('unavailable'));
    expect(await createPushService().getToken()).toBeNull();
  });

  test('times out when the request for a token never settles', async () => {
    jest.useFakeTimers();
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockReturnValueOnce(new Promise(() => {}));
    const result = createPushService()
      .getToken()
      .catch(error => error.message);
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();
    expect(await result).toBe('No push token after 10000 ms');
  });

  test('reports a rotated token', () => {
    const handler = jest.fn();
    createPushService().onTokenChange(handler);
    const [listener] = jest.mocked(Notifications.addPushTokenListener).mock
      .lastCall;
    listener({ data: 'rotated' });
    expect(handler).toHaveBeenCalledWith({
      push_token: 'rotated',
      platform: Platform.OS,
    });
  });

  test('creates its channels on Android only', async () => {
    await createPushService().getToken();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 2 : 0,
    );
  });

  test("schedules a reminder under the server's id", async () => {
    await createPushService().scheduleLocal({
      id: 'id',
      film_id: 'film',
      fire_at: '2027-02-12T09:00:00Z',
      is_silent: false,
    });
    expect(
      jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall,
    ).toMatchObject([
      {
        identifier: 'id',
        content: { data: { id: 'id', film_id: 'film' } },
        trigger: { date: new Date('2027-02-12T09:00:00Z') },
      },
    ]);
  });

  test('reports the notification that launched the app', () => {
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce({ notification: NOTIFICATION });
    const handler = jest.fn();
    createPushService().onReceive(handler);
    expect(handler).toHaveBeenCalledWith({
      id: 'id',
      filmId: 'film',
      wasTapped: true,
    });
  });

  test('shows the banner of a repeated id once', async () => {
    createPushService();
    const [{ handleNotification }] = jest.mocked(
      Notifications.setNotificationHandler,
    ).mock.lastCall;
    expect(await handleNotification(NOTIFICATION)).toMatchObject({
      shouldShowBanner: true,
    });
    expect(await handleNotification(NOTIFICATION)).toMatchObject({
      shouldShowBanner: false,
    });
  });
});

describe('Apple sign-in', () => {
  test('gives Apple the digest of the nonce and returns the nonce itself', async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'jwt' });
    expect(await appleSignIn.signIn()).toEqual({
      identity_token: 'jwt',
      nonce: 'nonce',
    });
    expect(signInAsync).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(nonce)' }),
    );
  });

  test('returns null when the user cancels', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await appleSignIn.signIn()).toBeNull();
  });
});

describe('the crash reporter', () => {
  const ERROR = new Error(`ana@example.com sent ${'t'.repeat(43)}`);
  const REDACTED_ERROR = {
    message: '[email] sent [token]',
    stack: expect.not.stringMatching(/ana@|t{43}/),
  };

  test('removes addresses and tokens from a recorded error', () => {
    createCrashReporter().recordError(ERROR);
    expect(jest.mocked(recordError).mock.lastCall[1]).toMatchObject(
      REDACTED_ERROR,
    );
  });

  test('removes addresses and tokens from an uncaught error', () => {
    const crashlyticsHandler = jest.fn();
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    createCrashReporter();
    ErrorUtils.getGlobalHandler()(ERROR, true);
    expect(crashlyticsHandler.mock.lastCall[0]).toMatchObject(REDACTED_ERROR);
  });
});

test('the token store reads the key that it writes', async () => {
  await tokenStore.set('token');
  await tokenStore.get();
  const [key, value, options] = jest.mocked(SecureStore.setItemAsync).mock
    .lastCall;
  expect(value).toBe('token');
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key, options);
});

test('the trailer player keeps markup in a URL as text', () => {
  render(<TrailerPlayer url={'https://example.com/"><script>'} />);
  expect(screen.root.props.source.html).toContain(
    'src="https://example.com/&quot;&gt;&lt;script&gt;"',
  );
});
