import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';
import { setUpAppleServer } from './mockApple';
import { EMAIL, START_MS } from './support';

const { server, signIn, signJwt } = await setUpAppleServer();

function createEvent(type: string, event_time = START_MS + 1000) {
  return { type, sub: 'subject', event_time };
}

/** Signs in as `email`, sends `events`, and resolves to what became of the account. */
async function notifyAfterSignIn(
  events: unknown,
  { email = EMAIL, privateKey } = {},
) {
  const { token, user_id } = (
    await signIn({ email, email_verified: true })
  ).json();
  const user = server.createClient(token);
  await user.request('POST', '/auth/apple/notifications', {
    payload: await signJwt({ events }, privateKey),
  });
  if ((await user.request('GET', '/account')).statusCode === 200) {
    return 'signed in';
  }
  const { is_deleted } = await user.send('POST', '/account/status', {
    user_id,
  });
  return is_deleted ? 'deleted' : 'signed out';
}

test.each([
  ['consent-revoked', 'a@privaterelay.appleid.com', 'signed out'],
  ['account-deleted', 'a@privaterelay.appleid.com', 'deleted'],
  ['account-delete', 'a@private.icloud.com', 'deleted'],
  ['account-deleted', null, 'deleted'],
  ['account-deleted', EMAIL, 'signed out'],
  ['email-disabled', 'a@privaterelay.appleid.com', 'signed in'],
])('%s leaves the account of %s %s', async (type, email, expected) => {
  const events = JSON.stringify(createEvent(type));
  expect(await notifyAfterSignIn(events, { email })).toBe(expected);
});

test('an event is also read as an object with a time in seconds', async () => {
  const event = createEvent('consent-revoked', START_MS / 1000 + 1);
  expect(await notifyAfterSignIn(event)).toBe('signed out');
});

test('an event from before the latest sign-in is ignored', async () => {
  const event = createEvent('consent-revoked', START_MS - 1000);
  expect(await notifyAfterSignIn(event)).toBe('signed in');
});

test('an event signed by another key is ignored', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  const event = createEvent('account-deleted');
  expect(await notifyAfterSignIn(event, { privateKey })).toBe('signed in');
});

test('an event for an unknown subject is acknowledged', async () => {
  const response = await server.api.inject({
    method: 'POST',
    url: '/auth/apple/notifications',
    payload: {
      payload: await signJwt({ events: createEvent('consent-revoked') }),
    },
  });
  expect(response.statusCode).toBe(200);
});
