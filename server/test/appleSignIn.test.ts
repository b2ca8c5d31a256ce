import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { APPLE_ISSUER, createAppleKeySet } from '../src/auth/appleJwt';
import { hashToken } from '../src/auth/tokens';
import { setUpServer } from './support/fixtures';
import { START_TIME } from './support/server';

const START_SECONDS = Date.parse(START_TIME) / 1000;

const appleKeys = await generateKeyPair('RS256');
const keyServer = fastify().get('/keys', async () => ({
  keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'key' }],
}));
const keyServerUrl = await keyServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => keyServer.close());

const server = await setUpServer(
  { APPLE_CLIENT_ID: 'app.forereel', LOG_LEVEL: 'silent' },
  { getAppleKey: createAppleKeySet(`${keyServerUrl}/keys`) },
);

async function signIn(
  claims = {},
  { privateKey = appleKeys.privateKey, nonce = randomUUID() } = {},
) {
  const identity_token = await new SignJWT({
    iss: APPLE_ISSUER,
    aud: 'app.forereel',
    sub: 'subject',
    exp: START_SECONDS + 600,
    nonce: hashToken(nonce).toString('hex'),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key' })
    .sign(privateKey);
  return server.api.inject({
    method: 'POST',
    url: '/auth/apple',
    payload: { identity_token, nonce },
  });
}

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
  { exp: START_SECONDS - 1 },
  { exp: undefined },
  { nonce: 'another' },
  { nonce: undefined },
])('rejects the claim %o', async claims => {
  expect((await signIn(claims)).statusCode).toBe(401);
});

test('rejects a token signed by another key', async () => {
  expect((await signIn({}, await generateKeyPair('RS256'))).statusCode).toBe(
    401,
  );
});

test('rejects a replayed nonce', async () => {
  const nonce = randomUUID();
  await signIn({}, { nonce });
  expect((await signIn({}, { nonce })).statusCode).toBe(401);
});

test('reports a failing key server as unavailable', async () => {
  server.context.getAppleKey = createAppleKeySet(`${keyServerUrl}/missing`);
  expect((await signIn()).statusCode).toBe(503);
});
