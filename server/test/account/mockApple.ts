import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fastify from 'fastify';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';
import { afterAll, beforeEach } from 'vitest';
import { APPLE_ISSUER, createAppleKeySet } from '../../src/auth/appleJwt';
import { createAppleTokenClient } from '../../src/auth/appleTokenClient';
import { hashToken } from '../../src/auth/tokens';
import { createTemporaryDirectory } from '../support/catalogue';
import { setUpServer } from '../support/fixtures';

const CLIENT_ID = 'app.forereel';

/** Serves Apple's key, token and revocation endpoints on loopback. */
async function startMockApple(publicKey, clientPublicKey) {
  const state = { url: '', isDown: false, revokedTokens: [] };

  async function checkClient({ body }, reply) {
    if (state.isDown) return reply.code(503).send();
    const { protectedHeader } = await jwtVerify(
      body.client_secret,
      clientPublicKey,
      {
        algorithms: ['ES256'],
        issuer: 'TEAM',
        subject: CLIENT_ID,
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (protectedHeader.kid !== 'KEY' || body.client_id !== CLIENT_ID) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  }

  const api = fastify();
  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  api.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(publicKey)), kid: 'key' }],
  }));
  api.post('/auth/token', { preHandler: checkClient }, ({ body }, reply) =>
    body.grant_type === 'authorization_code'
      ? reply.send({ refresh_token: `token-for-${body.code}` })
      : reply.code(400).send({ error: 'unsupported_grant_type' }),
  );
  api.post('/auth/revoke', { preHandler: checkClient }, ({ body }, reply) => {
    state.revokedTokens.push(body.token);
    return reply.send();
  });
  state.url = await api.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(
    () => void Object.assign(state, { isDown: false, revokedTokens: [] }),
  );
  afterAll(() => api.close());
  return state;
}

/** Sets up a test server whose real Apple clients talk to a mock. */
export async function setUpAppleServer() {
  const appleKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const apple = await startMockApple(appleKeys.publicKey, clientKeys.publicKey);
  const directory = await createTemporaryDirectory();
  afterAll(() => rm(directory, { recursive: true }));
  const environment = {
    LOG_LEVEL: 'silent',
    APPLE_CLIENT_ID: CLIENT_ID,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY_FILE: path.join(directory, 'key.p8'),
  };
  await writeFile(
    environment.APPLE_PRIVATE_KEY_FILE,
    await exportPKCS8(clientKeys.privateKey),
  );
  const server = await setUpServer(environment, {
    getAppleKey: createAppleKeySet(`${apple.url}/auth/keys`),
    appleTokenClient: createAppleTokenClient(environment, apple.url),
  });

  function signJwt(claims: object, privateKey = appleKeys.privateKey) {
    const exp = server.context.clock.now().getTime() / 1000 + 600;
    return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'key' })
      .sign(privateKey);
  }

  async function signIn(
    claims = {},
    { privateKey, nonce = randomUUID(), ...fields } = {},
  ) {
    const identity_token = await signJwt(
      { sub: 'subject', nonce: hashToken(nonce).toString('hex'), ...claims },
      privateKey,
    );
    return server.api.inject({
      method: 'POST',
      url: '/auth/apple',
      payload: { identity_token, nonce, ...fields },
    });
  }

  return { server, apple, signJwt, signIn };
}
