import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import type { PushMessage } from '../../src/context';
import { importDate, listReminders } from '../support/films';
import {
  createFollowers,
  getPushToken,
  listStoredTokens,
  registerDevice,
  setUpGateway,
} from './support';

const fixture = await setUpGateway();
const { server, logs, runJobsAfter } = fixture;

async function sendAnnouncement() {
  await importDate(server, '2028');
  await server.runJobs();
}

function sendMessages(count: number) {
  return server.context.pushSender.send(
    times(count, (index): PushMessage => ({
      id: `alert${index}`,
      device: { push_token: `phone${index}`, platform: 'ios' },
      title: 'Title',
      body: 'Body',
      filmId: null,
      isSilent: false,
      expiresAt: new Date('2028-01-01'),
    })),
  );
}

describe('a disabled platform', () => {
  test('is a failure whose log names the setting', async () => {
    fixture.gateway.enabledPlatforms = ['android'];
    await sendAnnouncement();
    expect(await listReminders(fixture.user, 'failed')).toHaveLength(1);
    expect(logs).toMatchObject([
      {
        platform: 'ios',
        reason: 'platform_disabled',
        msg: expect.stringContaining('ios.enabled'),
      },
    ]);
  });

  test('gets its push once enabled, and the other platform no repeat', async () => {
    const { gateway, user } = fixture;
    await registerDevice(user, 'tablet', 'android');
    gateway.enabledPlatforms = ['android'];
    await sendAnnouncement();
    gateway.enabledPlatforms = ['android', 'ios'];
    await runJobsAfter(5);
    expect(gateway.pushes.map(push => push.token)).toEqual([
      'tablet',
      getPushToken(user),
    ]);
  });
});

describe('BadDeviceToken', () => {
  async function rejectTokens(rejectedCount: number) {
    const users = [fixture.user, ...(await createFollowers(server, 3))];
    for (const user of users.slice(0, rejectedCount)) {
      fixture.gateway.errorsByToken.set(getPushToken(user), 'BadDeviceToken');
    }
    await sendAnnouncement();
  }

  test.each([
    [4, 4],
    [3, 4],
    [1, 3],
  ])('for %i of 4 tokens leaves %i', async (rejectedCount, expectedCount) => {
    await rejectTokens(rejectedCount);
    expect(await listStoredTokens(server)).toHaveLength(expectedCount);
  });

  test('for everyone logs the likely cause', async () => {
    await rejectTokens(4);
    expect(logs).toMatchObject([
      {
        reason: 'wrong_environment',
        count: 4,
        msg: expect.stringContaining('ios.production'),
      },
    ]);
  });

  test('for everyone loses no push once gorush is corrected', async () => {
    await rejectTokens(4);
    fixture.gateway.errorsByToken.clear();
    await runJobsAfter(5);
    expect(fixture.gateway.pushes).toHaveLength(4);
  });
});

test.each(['Unregistered', 'ExpiredToken', 'Requested entity was not found.'])(
  'the error %j removes the token',
  async error => {
    fixture.gateway.errorsByToken.set(getPushToken(fixture.user), error);
    await sendAnnouncement();
    expect(await listStoredTokens(server)).toEqual([]);
    expect(await listReminders(fixture.user, 'failed')).toHaveLength(1);
  },
);

test.each([
  ['InvalidProviderToken', 'bad_credentials'],
  ['ExpiredProviderToken', 'bad_credentials'],
  ['DeviceTokenNotForTopic', 'bad_credentials'],
  ['SenderId mismatch', 'bad_credentials'],
  ['TooManyRequests', 'throttled'],
  ['InternalServerError', 'provider_error'],
  ["Method doesn't allow unregistered callers", 'provider_error'],
])(
  'the error %j is logged as %s and keeps the token',
  async (detail, reason) => {
    fixture.gateway.errorsByToken.set(getPushToken(fixture.user), detail);
    await sendAnnouncement();
    expect(logs).toMatchObject([{ reason, detail, count: 1 }]);
    expect(await listStoredTokens(server)).toHaveLength(1);
  },
);

test('an FCM failure that is logged without a token is a failure', async () => {
  const { gateway, user } = fixture;
  await registerDevice(user, getPushToken(user), 'android');
  gateway.fcmClientError = 'oauth2: cannot fetch token: 400 Bad Request';
  await sendAnnouncement();
  expect(await listReminders(user, 'failed')).toHaveLength(1);
  expect(logs).toMatchObject([
    { platform: 'android', reason: 'bad_credentials' },
  ]);
});

test('a token that an error quotes is not logged', async () => {
  const token = getPushToken(fixture.user);
  fixture.gateway.errorsByToken.set(token, `Post "/3/device/${token}": EOF`);
  await sendAnnouncement();
  expect(logs).toMatchObject([{ detail: 'Post "/3/device/[token]": EOF' }]);
});

test('an alert whose text cannot be written does not hold back its batch', async () => {
  await createFollowers(server, 2);
  await importDate(server, '2028');
  await processFilmChanges(server.context);
  await server.context.pool.query(
    "update reminders set details = '{}' where user_id = $1",
    [fixture.user.id],
  );
  await server.runDelivery();
  expect(fixture.gateway.pushes).toHaveLength(2);
  expect(logs).toMatchObject([
    { msg: 'A batch of pushes could not be prepared' },
  ]);
});

test('a full queue fails only the notifications that did not fit', async () => {
  Object.assign(fixture.gateway, { workerCount: 1, queueSize: 1 });
  expect(await sendMessages(3)).toEqual([
    'delivered',
    'delivered',
    'throttled',
  ]);
});

describe('a request', () => {
  test('holds at most 100 notifications', async () => {
    await sendMessages(105);
    expect(
      fixture.gateway.requests.map(request => request.length).sort(),
    ).toEqual([100, 5]);
  });

  test('that is refused for one item fails only that item', async () => {
    fixture.gateway.refusedTokens.add('phone37');
    expect(await sendMessages(100)).toEqual(
      times(100, index => (index === 37 ? 'request_refused' : 'delivered')),
    );
    expect(fixture.gateway.pushes).toHaveLength(99);
  });

  test('is split to fit a lower max_notification', async () => {
    fixture.gateway.maxNotifications = 30;
    await sendMessages(100);
    expect(fixture.gateway.pushes).toHaveLength(100);
  });
});
