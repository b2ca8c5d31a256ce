import times from 'lodash/times';
import { beforeEach, expect, test } from 'vitest';
import { createGorushSender } from '../../src/alerts/delivery/gorush';
import {
  BASE_CATALOGUE,
  createFollower,
  deliverAlerts,
  importDate,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { startMockGateway } from '../support/gateway';
import { START_TIME, type TestUser } from '../support/server';

const server = await setUpServer({ LOG_LEVEL: 'silent' });
let gateway: Awaited<ReturnType<typeof startMockGateway>>;
let user: TestUser;

function installSender(timeoutMs?: number) {
  server.context.pushSender = createGorushSender({
    url: gateway.url,
    iosBundleId: 'app.forereel',
    logger: server.context.logger,
    timeoutMs,
  });
}

beforeEach(async () => {
  gateway = await startMockGateway();
  installSender();
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
  await importDate(server, '2027-01');
  return gateway.close;
});

async function runJobsAfter(seconds: number) {
  server.setTime(Date.parse(START_TIME) + seconds * 1000);
  await server.runJobs();
}

test('an iOS notification carries the topic and a collapse id', async () => {
  const [{ id }] = await deliverAlerts(server, user);
  expect(gateway.requests).toMatchObject([
    [
      {
        platform: 1,
        tokens: [`token-${user.id}`],
        topic: 'app.forereel',
        collapse_id: id,
        sound: 'default',
        data: { body: { film_id: 'film' } },
      },
    ],
  ]);
});

test('an Android notification at night has a tag, the silent channel and no topic', async () => {
  await user.send('PUT', '/devices', {
    push_token: `token-${user.id}`,
    platform: 'android',
  });
  server.setTime('2027-01-08T23:00:00Z');
  const [{ id }] = await deliverAlerts(server, user);
  const [[notification]] = gateway.requests;
  expect(notification).toMatchObject({
    platform: 2,
    android: { notification: { tag: id, channel_id: 'silent-alerts' } },
  });
  expect(notification).not.toHaveProperty('topic');
  expect(notification).not.toHaveProperty('sound');
});

test('a request holds at most 100 notifications', async () => {
  await Promise.all(
    times(104, index =>
      user.send('PUT', '/devices', {
        push_token: `t${index}`,
        platform: 'ios',
      }),
    ),
  );
  await server.runJobs();
  expect(gateway.requests.map(request => request.length).sort()).toEqual([
    100, 5,
  ]);
});

test.each(['failing', 'hanging'] as const)(
  'with a %s gateway the reminder is failed, then sent by a retry',
  async mode => {
    gateway.mode = mode;
    installSender(200);
    await server.runJobs();
    expect(await listReminders(user, 'failed')).toHaveLength(1);

    gateway.mode = 'up';
    installSender();
    await runJobsAfter(5);
    expect(await listReminders(user, 'sent')).toHaveLength(1);
  },
);

test('with the gateway down the news is still in the inbox', async () => {
  await gateway.close();
  expect(await deliverAlerts(server, user)).toMatchObject([
    { kind: 'announced' },
  ]);
});

test('the retry delay doubles', async () => {
  gateway.mode = 'failing';
  const requestCounts = [];
  for (const seconds of [0, 4, 5, 14, 15]) {
    await runJobsAfter(seconds);
    requestCounts.push(gateway.requests.length);
  }
  expect(requestCounts).toEqual([1, 1, 2, 2, 3]);
});

test('retries stop once the alert is no longer true', async () => {
  gateway.mode = 'failing';
  await server.runJobs();
  server.setTime('2027-02-01T00:00:00Z');
  await server.runJobs();
  expect(gateway.requests).toHaveLength(1);
});

test('a retry goes only to the device that failed', async () => {
  await user.send('PUT', '/devices', { push_token: 'tablet', platform: 'ios' });
  gateway.errorsByToken.set('tablet', 'ServiceUnavailable');
  await server.runJobs();
  await runJobsAfter(5);
  expect(gateway.requests[1]).toMatchObject([{ tokens: ['tablet'] }]);
});

test.each([
  'BadDeviceToken',
  'Unregistered',
  'Requested entity was not found.',
])('the error %j removes the token', async error => {
  gateway.errorsByToken.set(`token-${user.id}`, error);
  await server.runJobs();
  expect(
    await server.context.db.selectFrom('devices').selectAll().execute(),
  ).toEqual([]);
  expect(await listReminders(user, 'failed')).toHaveLength(1);
});
