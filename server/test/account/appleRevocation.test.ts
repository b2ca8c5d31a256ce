import { expect, test } from 'vitest';
import { APPLE_REVOCATION_RETENTION_MS } from '../../src/auth/appleRequests';
import { createAppleTokenClient } from '../../src/auth/appleTokenClient';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations';
import { setUpAppleServer } from './mockApple';
import { START_MS } from './support';

const { server, apple, signIn } = await setUpAppleServer();

async function createAppleUser(authorization_code = 'code') {
  const response = await signIn({}, { authorization_code });
  await server.runJobs();
  return server.createClient(response.json().token);
}

async function runJobsAfter(delayMs: number) {
  server.setTime(START_MS + delayMs);
  await server.runJobs();
}

async function deleteUserDuringOutage() {
  const user = await createAppleUser();
  apple.isDown = true;
  await user.send('DELETE', '/account');
  await server.runJobs();
  apple.isDown = false;
}

test('deleting the account revokes the token of its authorization code, once', async () => {
  const user = await createAppleUser();
  await user.send('DELETE', '/account');
  await server.runJobs();
  await runJobsAfter(HOUR_MS);
  expect(apple.revokedTokens).toEqual(['token-for-code']);
});

test('a revocation that fails does not block the deletion, and is retried', async () => {
  await deleteUserDuringOutage();
  await runJobsAfter(HOUR_MS);
  expect(apple.revokedTokens).toEqual(['token-for-code']);
});

test('a revocation is abandoned after its retention period', async () => {
  await deleteUserDuringOutage();
  await runJobsAfter(APPLE_REVOCATION_RETENTION_MS);
  expect(apple.revokedTokens).toEqual([]);
});

test('signing up again cancels a revocation that is still waiting', async () => {
  await deleteUserDuringOutage();
  await createAppleUser('second-code');
  await runJobsAfter(HOUR_MS);
  expect(apple.revokedTokens).toEqual([]);
});

test('an account that is deleted before its code is exchanged is still revoked', async () => {
  apple.isDown = true;
  await deleteUserDuringOutage();
  await runJobsAfter(MINUTE_MS);
  expect(apple.revokedTokens).toEqual(['token-for-code']);
});

test.each([
  [{ APPLE_TEAM_ID: undefined }, /needs all of/],
  [
    { APPLE_PRIVATE_KEY_FILE: 'missing.p8' },
    /missing\.p8 is not a readable private key/,
  ],
])('the key settings %o are refused at start', (settings, expectedMessage) => {
  const config = { ...server.context.config, ...settings };
  expect(() => createAppleTokenClient(config, apple.url)).toThrow(
    expectedMessage,
  );
});
