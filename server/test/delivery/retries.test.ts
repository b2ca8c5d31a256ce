import { beforeEach, expect, test } from 'vitest';
import { deliverAlerts, importDate, listReminders } from '../support/films';
import { getPushToken, registerDevice, setUpGateway } from './support';

const fixture = await setUpGateway();
const { server, logs, runJobsAfter, installSender } = fixture;

beforeEach(async () => {
  await importDate(server, '2027-01');
});

test('a push that fails is sent by a retry', async () => {
  const { gateway, user } = fixture;
  gateway.isDown = true;
  await server.runJobs();
  expect(await listReminders(user, 'failed')).toHaveLength(1);

  gateway.isDown = false;
  await runJobsAfter(5);
  expect(await listReminders(user, 'sent')).toHaveLength(1);
});

test('a push that times out is retried with the same collapse id', async () => {
  const { gateway, user } = fixture;
  const resume = gateway.pause();
  installSender(200);
  const [{ id }] = await deliverAlerts(server, user);
  expect(logs).toMatchObject([{ reason: 'gateway_timeout' }]);

  resume();
  installSender();
  await runJobsAfter(5);
  expect(await listReminders(user, 'sent')).toHaveLength(1);
  expect(gateway.requests.at(-1)).toMatchObject([{ collapse_id: id }]);
});

test('with the gateway down the news is still in the inbox', async () => {
  await fixture.gateway.close();
  expect(await deliverAlerts(server, fixture.user)).toMatchObject([
    { kind: 'announced' },
  ]);
});

test('the retry delay doubles', async () => {
  const { gateway } = fixture;
  gateway.isDown = true;
  const requestCounts = [];
  for (const seconds of [0, 4, 5, 14, 15]) {
    await runJobsAfter(seconds);
    requestCounts.push(gateway.requests.length);
  }
  expect(requestCounts).toEqual([1, 1, 2, 2, 3]);
});

test('retries stop once the alert is no longer true', async () => {
  const { gateway } = fixture;
  gateway.isDown = true;
  await server.runJobs();
  server.setTime('2027-02-01T00:00:00Z');
  await server.runJobs();
  expect(gateway.requests).toHaveLength(1);
});

test.each([true, false])(
  'a retry goes only to the device that failed, with hide_token %j',
  async hidesTokens => {
    const { gateway, user } = fixture;
    gateway.hidesTokens = hidesTokens;
    await registerDevice(user, 'tablet');
    gateway.errorsByToken.set('tablet', 'ServiceUnavailable');
    await server.runJobs();
    gateway.errorsByToken.clear();
    await runJobsAfter(5);
    expect(gateway.pushes.map(push => push.token)).toEqual([
      getPushToken(user),
      'tablet',
    ]);
  },
);

test('a token that is replaced during an outage gets the push', async () => {
  const { gateway, user } = fixture;
  gateway.isDown = true;
  await server.runJobs();
  await user.send('DELETE', '/devices');
  await registerDevice(user, 'replacement');
  gateway.isDown = false;
  await runJobsAfter(5);
  expect(gateway.pushes).toMatchObject([{ token: 'replacement' }]);
});

test('an alert that reached one device is sent when the other turns out to be dead', async () => {
  const { gateway, user } = fixture;
  await registerDevice(user, 'tablet');
  gateway.errorsByToken.set('tablet', 'ServiceUnavailable');
  await server.runJobs();
  gateway.errorsByToken.set('tablet', 'Unregistered');
  await runJobsAfter(5);
  expect(await listReminders(user, 'sent')).toHaveLength(1);
});
