import { randomUUID } from 'node:crypto';
import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';
import { createAppleKeySet } from '../../src/auth/appleJwt';
import { setUpAppleServer } from './mockApple';
import { START_MS } from './support';

const { server, apple, signIn } = await setUpAppleServer();

test('one subject is one account, whatever its email', async () => {
  const first = (
    await signIn({ email: 'a@example.com', email_verified: true })
  ).json();
  const second = (
    await signIn({ email: 'b@example.com', email_verified: true })
  ).json();
  expect(
    (await server.createClient(second.token).get('/account')).user.id,
  ).toBe(first.user_id);
});

test.each([
  [true, true],
  ['true', true],
  [false, false],
  ['false', false],
  [undefined, false],
])(
  'email_verified %j joins the account of that email: %j',
  async (email_verified, isJoined) => {
    const user = await server.createUser();
    const response = await signIn({
      email: user.email.toUpperCase(),
      email_verified,
    });
    expect([response.statusCode, response.json().user_id === user.id]).toEqual([
      200,
      isJoined,
    ]);
  },
);

test.each([
  { iss: 'https://example.com' },
  { aud: 'another.app' },
  { exp: START_MS / 1000 - 1 },
  { exp: undefined },
  { nonce: 'another' },
  { nonce: undefined },
])('rejects the claim %o', async claims => {
  expect((await signIn(claims)).statusCode).toBe(401);
});

test('rejects a token signed by another key', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signIn({}, { privateKey })).statusCode).toBe(401);
});

test('rejects a replayed nonce', async () => {
  const nonce = randomUUID();
  await signIn({}, { nonce });
  expect((await signIn({}, { nonce })).statusCode).toBe(401);
});

test('accepts a repeat with the same attempt_id', async () => {
  const request = { nonce: randomUUID(), attempt_id: randomUUID() };
  await signIn({}, request);
  expect((await signIn({}, request)).statusCode).toBe(200);
});

test('reports a failing key server as unavailable', async () => {
  server.context.getAppleKey = createAppleKeySet(`${apple.url}/missing`);
  expect((await signIn()).statusCode).toBe(503);
});
