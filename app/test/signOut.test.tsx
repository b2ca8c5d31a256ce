import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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
import { createTestPush } from './support/services';

const PERSONAL_DATA = /ana@example\.com|Dana|Night Ferry/;

async function launchPhone(overrides = {}) {
  const phone = await createPhone(overrides);
  await phone.launchSignedIn();
  await expectText('Coming Soon');
  return phone;
}

/** Presses the Settings row `name`, and then its dialog's button. */
async function confirmSetting(name: string) {
  await pressButton('Settings');
  await pressButton(new RegExp(name));
  await screen.findByText('Cancel');
  await pressButton(name);
}

async function saveFilmOffline({ handlers }) {
  handlers['*'] = dropConnection;
  await pressButton(/^Save/);
  await advanceTime(100);
}

async function dumpDatabase(services) {
  await advanceTime(100);
  const database = await services.openDatabase();
  const tables = ['persisted_state', 'cached_responses', 'outbox'];
  return JSON.stringify(
    await Promise.all(
      tables.map(table => database.getAllAsync(`select * from ${table}`, [])),
    ),
  );
}

test('the token is in the secure store and not in SQLite', async () => {
  const { services } = await launchPhone();
  expect(await services.tokenStore.get()).toBe(SESSION.token);
  expect(await dumpDatabase(services)).not.toContain(SESSION.token);
});

describe('signing out on a stalled connection', () => {
  async function signOutStalled() {
    const revokeToken = jest.fn(() => new Promise(() => {}));
    const phone = await launchPhone({ push: createTestPush({ revokeToken }) });
    phone.server.handlers['*'] = stallRequest;
    await confirmSetting('Sign out');
    await advanceTime(0);
    return phone;
  }

  test('is immediate, and revokes the push token on the device', async () => {
    const { services } = await signOutStalled();
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
    expect(services.push.revokeToken).toHaveBeenCalled();
    expect(await dumpDatabase(services)).not.toMatch(PERSONAL_DATA);
  });

  test('is completed at the server after a restart', async () => {
    const { server, services, restartApp } = await signOutStalled();
    await restartApp();
    await advanceTime(5000);
    const endSession = jest.fn(() => ({}));
    server.handlers['DELETE /auth/session'] = ({ request }) =>
      endSession(request.headers.get('authorization'));
    delete server.handlers['*'];
    await advanceTime(30_000);
    expect(endSession.mock.calls).toEqual([[`Bearer ${SESSION.token}`]]);
    expect(await services.tokenStore.get()).toBeNull();
  });

  test('is completed by the next sign-in, which keeps its own token', async () => {
    const { server, services } = await signOutStalled();
    delete server.handlers['*'];
    server.handlers['DELETE /auth/session'] = () =>
      new Promise(resolve => setTimeout(resolve, 10_000, {}));
    server.handlers['POST /auth/verify'] = () => ({
      ...SESSION,
      token: 'new-token',
    });
    await advanceTime(2000);
    fireEvent.changeText(
      screen.getByLabelText('Email address'),
      'ana@example.com',
    );
    await pressButton('Email me a sign-in link');
    fireEvent.changeText(
      await screen.findByLabelText('Six-digit code'),
      '123456',
    );
    await advanceTime(12_000);
    expect(server.listRequests('POST /auth/verify')).toMatchObject([
      { body: { previous_token: SESSION.token } },
    ]);
    expect(await services.tokenStore.get()).toBe('new-token');
  });
});

test('a sign-out holds when the app is killed as soon as it shows', async () => {
  const { services, restartApp } = await launchPhone();
  const database = await services.openDatabase();
  const runAsync = jest.spyOn(database, 'runAsync');
  services.push.revokeToken = async () => {
    runAsync.mockReturnValue(new Promise(() => {}));
  };
  await confirmSetting('Sign out');
  await screen.findByLabelText('Email address');
  runAsync.mockRestore();
  services.push.revokeToken = async () => {};
  await restartApp();
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(await dumpDatabase(services)).not.toMatch(PERSONAL_DATA);
});

test('signing out warns of unsent changes', async () => {
  await saveFilmOffline((await launchPhone()).server);
  await pressButton('Settings');
  await pressButton(/Sign out/);
  await expectText(/This phone has 1 unsent change\./);
});

describe('deleting the account', () => {
  test('clears the device', async () => {
    const { services } = await launchPhone();
    expect(await dumpDatabase(services)).toMatch(PERSONAL_DATA);
    await confirmSetting('Delete account');
    await expectText('Your account has been deleted.');
    expect(await dumpDatabase(services)).not.toMatch(PERSONAL_DATA);
    expect(await services.tokenStore.get()).toBeNull();
  });

  test.each([
    [
      'it was deleted',
      () => ({ is_deleted: true }),
      'Your account has been deleted.',
    ],
    [
      'it still exists',
      () => ({ is_deleted: false }),
      /^Your account was not deleted/,
    ],
    ['nothing', dropConnection, /^We could not confirm the deletion/],
  ])(
    'reports a lost response truly when the server then says %s',
    async (_name, statusHandler, expectedText) => {
      const { server } = await launchPhone();
      server.handlers['DELETE /account'] = dropConnection;
      server.handlers['POST /account/status'] = statusHandler;
      await confirmSetting('Delete account');
      await expectText(expectedText);
    },
  );

  test('cannot be cancelled while it runs', async () => {
    const { server } = await launchPhone();
    server.handlers['DELETE /account'] = stallRequest;
    await confirmSetting('Delete account');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled(),
    );
  });
});

describe('a phone whose session has ended', () => {
  async function endSessionAtServer(is_deleted: boolean) {
    const phone = await launchPhone();
    await saveFilmOffline(phone.server);
    phone.server.handlers['*'] = ({ request }) =>
      request.url.endsWith('/account/status')
        ? { is_deleted }
        : createErrorResponse('unauthorized');
    await screen.findByLabelText('Email address');
    await advanceTime(2000);
    return phone;
  }

  test('erases a deleted account, with its unsent changes', async () => {
    const { services } = await endSessionAtServer(true);
    expect(screen.queryByText('Browse saved data')).toBeNull();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
    expect(await dumpDatabase(services)).not.toMatch(PERSONAL_DATA);
  });

  test('keeps an existing account readable, and offers to sign in again', async () => {
    await endSessionAtServer(false);
    await pressButton('Browse saved data');
    await pressButton('Settings');
    await pressButton(/Sign in again/);
    expect(
      await screen.findByDisplayValue('ana@example.com'),
    ).toBeOnTheScreen();
  });
});
