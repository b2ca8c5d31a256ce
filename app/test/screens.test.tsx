import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { App } from '@/App';
import { createPhone, pressButton } from './support/phone';
import { createMockFetch } from './support/responses';
import { createTestPush, createTestServices } from './support/services';

async function launchSignedIn(overrides = {}) {
  await (await createPhone(overrides)).launchSignedIn();
}

test.each([true, false])(
  'Welcome offers Apple sign-in when it is available: %j',
  async isAvailable => {
    const appleSignIn = {
      isAvailable: async () => isAvailable,
      Button: () => <Text>Sign in with Apple</Text>,
    };
    render(
      <App
        services={await createTestServices({
          fetch: createMockFetch(),
          appleSignIn,
        })}
      />,
    );
    await screen.findByLabelText('Email address');
    await waitFor(() =>
      expect(screen.queryByText('Sign in with Apple') !== null).toBe(
        isAvailable,
      ),
    );
  },
);

test('a feed row opens its film', async () => {
  await launchSignedIn();
  fireEvent.press(
    await screen.findByText('Because you follow Dana (Director)'),
  );
  expect(await screen.findByText('The last crossing.')).toBeOnTheScreen();
});

test.each([
  ['Search', 'Find someone to follow'],
  ['Calendar', 'No upcoming dates yet'],
  ['Library', 'Nothing saved yet'],
])('the %s tab shows its empty state', async (tabName, expectedText) => {
  await launchSignedIn();
  fireEvent.press(await screen.findByText(tabName));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a deep link opens its film on a cold start', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('forereel://film/film');
  await launchSignedIn();
  expect(await screen.findByText('The last crossing.')).toBeOnTheScreen();
});

test('a tapped notification opens its film on a cold start', async () => {
  const onReceive = jest
    .fn(() => () => {})
    .mockImplementationOnce(handler => {
      handler({ filmId: 'film', wasTapped: true });
      return () => {};
    });
  await launchSignedIn({ push: createTestPush({ onReceive }) });
  expect(await screen.findByText('The last crossing.')).toBeOnTheScreen();
});

test('without a gateway, future reminders are scheduled on the device', async () => {
  const items = ['2027-01-01T09:00:00Z', '2027-02-12T09:00:00Z'].map(
    fire_at => ({ film_id: 'film', fire_at }),
  );
  const scheduled = [];
  const push = createTestPush({
    getToken: async () => ({ push_token: 'token', platform: 'ios' }),
    scheduleLocal: async reminder => void scheduled.push(reminder),
    cancelAllLocal: async () => void scheduled.splice(0),
  });
  await launchSignedIn({
    fetch: createMockFetch({ '/reminders': { items } }),
    push,
  });
  await waitFor(() => expect(scheduled).toEqual([items[1]]));
});

test('without a billing service the Paywall says that Pro is not on sale', async () => {
  await launchSignedIn();
  await pressButton('Settings');
  await pressButton(/Reminder time/);
  expect(
    await screen.findByText('Forereel Pro is not on sale yet.'),
  ).toBeOnTheScreen();
});

test('with permission denied, Settings links to the system settings', async () => {
  const openSystemSettings = jest.fn();
  await launchSignedIn({
    push: createTestPush({
      getPermission: async () => 'denied',
      openSystemSettings,
    }),
  });
  await pressButton('Settings');
  await pressButton('Open system settings');
  expect(openSystemSettings).toHaveBeenCalled();
});

test('a database that does not open shows an error instead of a blank screen', async () => {
  const services = await createTestServices({
    fetch: createMockFetch(),
    openDatabase: () => Promise.reject(new Error('disk full')),
    crashReporter: { recordError: jest.fn() },
  });
  render(<App services={services} />);
  expect(await screen.findByText('Forereel could not start')).toBeOnTheScreen();
});

test('a sheet that throws shows the error page instead of a blank screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createPhone({
    crashReporter: { recordError: jest.fn() },
    TrailerPlayer() {
      throw new Error('WebView is unavailable');
    },
  });
  phone.server.handlers['GET /films/film'] = ({ defaultBody }) => ({
    ...defaultBody,
    trailer_url: 'https://api.forereel.example/trailer.mp4',
  });
  await phone.launchSignedIn();
  await pressButton(/Because you follow Dana/);
  await pressButton(/Trailer/);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
