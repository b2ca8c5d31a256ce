import { expect, test } from 'vitest';
import { deliverAlerts, importDate } from '../support/films';
import { getDay } from '../support/server';
import { getPushToken, registerDevice, setUpGateway } from './support';

const fixture = await setUpGateway();
const { server } = fixture;

function switchToAndroid() {
  return registerDevice(fixture.user, getPushToken(fixture.user), 'android');
}

function getLastNotification() {
  return fixture.gateway.requests.flat().at(-1);
}

async function sendDayBeforeReminder(time: string) {
  await importDate(server, getDay(5));
  await server.runJobs();
  server.setTime(`${getDay(4)}T${time}:00Z`);
  await server.runJobs();
}

test('an iOS notification carries the topic and a collapse id', async () => {
  await importDate(server, '2028');
  const [{ id }] = await deliverAlerts(server, fixture.user);
  expect(getLastNotification()).toMatchObject({
    platform: 1,
    tokens: [getPushToken(fixture.user)],
    topic: 'app.forereel',
    collapse_id: id,
    sound: 'default',
    data: { body: { film_id: 'film' } },
  });
});

test('an Android notification at night has a tag, the silent channel, high priority and no topic', async () => {
  await switchToAndroid();
  await importDate(server, '2028');
  server.setTime('2027-01-08T23:00:00Z');
  const [{ id }] = await deliverAlerts(server, fixture.user);
  const notification = getLastNotification();
  expect(notification).toMatchObject({
    platform: 2,
    android: {
      priority: 'high',
      notification: { tag: id, channel_id: 'silent-alerts' },
    },
  });
  expect(notification).not.toHaveProperty('topic');
  expect(notification).not.toHaveProperty('sound');
});

test.each(['09:00', '23:30'])(
  'on iOS, "tomorrow" sent at %s expires at midnight',
  async time => {
    await fixture.user.buyPro();
    await fixture.user.send('PUT', '/settings', { reminder_time: time });
    await sendDayBeforeReminder(time);
    expect(getLastNotification().expiration).toBe(Date.parse(getDay(5)) / 1000);
  },
);

test('on Android, "tomorrow" expires at midnight', async () => {
  await switchToAndroid();
  await sendDayBeforeReminder('09:00');
  expect(getLastNotification().android.ttl).toBe(`${15 * 3600}s`);
});

test('the Android ttl is at most 28 days', async () => {
  await switchToAndroid();
  await importDate(server, '2028');
  await server.runJobs();
  expect(getLastNotification().android.ttl).toBe(`${28 * 24 * 3600}s`);
});

test('a text over the 4 KB payload limit is shortened to fit', async () => {
  const results = await server.context.pushSender.send([
    {
      id: 'alert',
      device: { push_token: 'phone', platform: 'ios' },
      title: '🎬'.repeat(1000),
      body: '🎬'.repeat(3000),
      filmId: null,
      isSilent: false,
      expiresAt: new Date('2028-01-01'),
    },
  ]);
  expect(results).toEqual(['delivered']);
});
