import { act, screen } from '@testing-library/react-native';
import { waitForEffects } from './support/effects';
import {
  createAlert,
  createFilm,
  serveFeed,
  serveFields,
} from './support/lists';
import { dropConnection } from './support/mockServer';
import { advanceTime, createPhone, pressButton } from './support/phone';
import { FILM } from './support/responses';
import { createTestPush } from './support/services';

const DEVICE = { push_token: 'first', platform: 'ios' };
const MOVED_FILM = { ...createFilm(FILM.title, '2027-03-19'), id: FILM.id };

function createReminder(index: number, fireDay: string, film = FILM) {
  return {
    id: `00000000-0000-0000-0000-${String(index).padStart(12, '0')}`,
    film_id: film.id,
    kind: 'd1',
    fire_at: `${fireDay}T09:00:00.000Z`,
    release_date: film.theatrical_date,
    status: 'pending',
    title: `${film.title} opens tomorrow`,
    body: '',
    is_silent: false,
  };
}

const REMINDER = createReminder(1, '2027-02-11');

async function launchPhone({
  reminders = [REMINDER],
  scheduledIds = [],
  canPush = false,
} = {}) {
  const scheduled = new Set(scheduledIds);
  const push = createTestPush({
    getToken: jest.fn(async () => DEVICE),
    onTokenChange: jest.fn(() => () => {}),
    onReceive: jest.fn(() => () => {}),
    scheduleLocal: async ({ id }) => void scheduled.add(id),
    cancelLocal: async id => void scheduled.delete(id),
    listLocalIds: async () => [...scheduled],
  });
  const phone = await createPhone({ push });
  serveFeed(phone.server, [FILM]);
  serveFields(phone.server, '/reminders', { items: reminders });
  serveFields(phone.server, '/alerts', {
    items: [createAlert(FILM)],
    unread_count: 1,
  });
  serveFields(phone.server, '/account', { can_push: canPush });
  await phone.launchSignedIn();
  await waitForEffects();
  return { ...phone, push };
}

describe('local reminders', () => {
  test('follow a moved date', async () => {
    const { server, push } = await launchPhone();
    expect(await push.listLocalIds()).toEqual([REMINDER.id]);
    const movedReminder = createReminder(2, '2027-03-18', MOVED_FILM);
    serveFeed(server, [MOVED_FILM]);
    serveFields(server, '/reminders', { items: [movedReminder] });
    serveFields(server, '/sync', { user_version: '2' });
    await advanceTime(30_000);
    expect(await push.listLocalIds()).toEqual([movedReminder.id]);
  });

  test('drop the old date when only the Feed could be refreshed', async () => {
    const { server, services, push } = await launchPhone();
    services.clock.now = () => new Date('2027-01-08T12:01:00');
    serveFeed(server, [MOVED_FILM]);
    server.handlers['GET /reminders'] = dropConnection;
    serveFields(server, '/sync', { user_version: '2' });
    await advanceTime(30_000);
    expect(await push.listLocalIds()).toEqual([]);
  });

  test('stop for a film that is hidden offline', async () => {
    const { server, push } = await launchPhone();
    server.handlers['*'] = dropConnection;
    await pressButton(`Hide ${FILM.title}`);
    await waitForEffects();
    expect(await push.listLocalIds()).toEqual([]);
  });

  test('keep one that Android has delayed, unless the server has cancelled it', async () => {
    const delayed = createReminder(2, '2027-01-07');
    const { push } = await launchPhone({
      reminders: [delayed],
      scheduledIds: [delayed.id, 'cancelled'],
    });
    expect(await push.listLocalIds()).toEqual([delayed.id]);
  });

  test('do not repeat one that has fired', async () => {
    const { push } = await launchPhone({
      reminders: [createReminder(2, '2027-01-07'), REMINDER],
    });
    expect(await push.listLocalIds()).toEqual([REMINDER.id]);
  });

  test("stay within iOS's limit", async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      createReminder(index, '2027-02-11'),
    );
    const { push } = await launchPhone({ reminders });
    expect(await push.listLocalIds()).toHaveLength(60);
  });
});

describe('with a push gateway', () => {
  function rotateToken(push) {
    return act(() =>
      push.onTokenChange.mock.lastCall[0]({ ...DEVICE, push_token: 'second' }),
    );
  }

  test('a rotated token is registered', async () => {
    const { server, push } = await launchPhone({ canPush: true });
    await rotateToken(push);
    expect(server.listRequests('PUT /devices').at(-1).body.push_token).toBe(
      'second',
    );
  });

  test('a failed registration is retried', async () => {
    const { server, push } = await launchPhone({ canPush: true });
    const handler = jest
      .fn(() => ({}))
      .mockReturnValueOnce(new Response('', { status: 502 }));
    server.handlers['PUT /devices'] = handler;
    await rotateToken(push);
    await waitForEffects();
    await advanceTime(1000);
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('a token request that times out leaves the registration', async () => {
    const { server, push, restartApp } = await launchPhone({ canPush: true });
    push.getToken.mockRejectedValue(new Error('No push token'));
    await restartApp();
    await waitForEffects();
    expect(server.listRequests('DELETE /devices')).toEqual([]);
  });

  test('a phone that loses its token takes over its reminders', async () => {
    const { server, push, restartApp } = await launchPhone({ canPush: true });
    expect(await push.listLocalIds()).toEqual([]);
    push.getToken.mockResolvedValue(null);
    await restartApp();
    await waitForEffects();
    expect(await push.listLocalIds()).toEqual([REMINDER.id]);
    expect(server.listRequests('DELETE /devices')).toHaveLength(1);
  });
});

describe('an alert', () => {
  const ALERT = createAlert(FILM);

  async function receiveNotification(fields) {
    const { server, push } = await launchPhone();
    await act(async () =>
      push.onReceive.mock.lastCall[0]({ id: ALERT.id, ...fields }),
    );
    await waitForEffects();
    return server
      .listRequests('POST /alerts/read')
      .map(request => request.body);
  }

  test('is read once its notification is tapped', async () => {
    expect(
      await receiveNotification({ filmId: FILM.id, wasTapped: true }),
    ).toEqual([{ id: ALERT.id }]);
  });

  test.each([
    ['only arrives', { filmId: FILM.id, wasTapped: false }],
    ['is a digest', { filmId: null, wasTapped: true }],
  ])('stays unread when its notification %s', async (_name, fields) => {
    expect(await receiveNotification(fields)).toEqual([]);
  });

  test.each([
    [/^Unread/, { id: ALERT.id }],
    ['Mark all read', { until: ALERT.fire_at }],
  ])(
    'is read offline by %s, across a restart, and at the server later',
    async (buttonName, expectedBody) => {
      const { server, restartApp } = await launchPhone();
      server.handlers['*'] = dropConnection;
      await pressButton('Alerts, 1 unread');
      await pressButton(buttonName);
      await restartApp();
      await pressButton('Alerts');
      expect(
        await screen.findByRole('button', { name: /^New date/ }),
      ).toBeOnTheScreen();

      const handler = jest.fn(() => ({}));
      server.handlers['POST /alerts/read'] = handler;
      delete server.handlers['*'];
      await advanceTime(10_000);
      expect(handler.mock.calls).toMatchObject([[{ body: expectedBody }]]);
    },
  );
});
