import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/auth/sessions';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations';
import { createWrongCode, EMAIL, setUpMailServer, START_MS } from './support';

const { server, post, requestMail } = await setUpMailServer();

async function createUserWithDevice() {
  const user = await server.createUser();
  await user.send('PUT', '/devices', { push_token: 'token', platform: 'ios' });
  return user;
}

function listDevices() {
  return server.context.db.selectFrom('devices').select('push_token').execute();
}

describe.each([
  ['code', ({ code }) => ({ email: EMAIL, code })],
  ['link', ({ token }) => ({ token })],
])('repeating a sign-in by %s', (_name, toProof) => {
  async function createRequest() {
    return { ...toProof(await requestMail()), attempt_id: randomUUID() };
  }

  test('gives a working session each time, also in parallel', async () => {
    const request = await createRequest();
    const responses = await Promise.all(
      times(3, () => post('/auth/verify', request)),
    );
    for (const response of responses) {
      const { user } = await server
        .createClient(response.json().token)
        .get('/account');
      expect(user.email).toBe(EMAIL);
    }
  });

  test.each([
    ['another', randomUUID()],
    ['no', undefined],
  ])('fails with %s attempt_id', async (_label, attempt_id) => {
    const request = await createRequest();
    await post('/auth/verify', request);
    const response = await post('/auth/verify', { ...request, attempt_id });
    expect(response.json().error).toBe('invalid_code');
  });

  test('fails after 15 minutes', async () => {
    const request = await createRequest();
    await post('/auth/verify', request);
    server.setTime(START_MS + 15 * MINUTE_MS);
    expect((await post('/auth/verify', request)).json().error).toBe(
      'invalid_code',
    );
  });
});

test('an attempt_id does not sign in without its code', async () => {
  const { code } = await requestMail();
  const request = { email: EMAIL, attempt_id: randomUUID() };
  await post('/auth/verify', { ...request, code });
  const response = await post('/auth/verify', {
    ...request,
    code: createWrongCode(code),
  });
  expect(response.json().error).toBe('invalid_code');
});

test("signing in removes the device of the phone's previous session", async () => {
  const previous_token = (await createUserWithDevice()).token;
  await post('/auth/verify', {
    token: (await requestMail()).token,
    previous_token,
  });
  expect(await listDevices()).toEqual([]);
});

test('signing out after the session has expired removes its device', async () => {
  const user = await createUserWithDevice();
  server.setTime(START_MS + SESSION_LIFETIME_MS + DAY_MS);
  await user.request('DELETE', '/auth/session');
  expect(await listDevices()).toEqual([]);
});

describe('a session', () => {
  test('is stored hashed', async () => {
    const { token } = await server.createUser();
    const { rows } =
      await sql`select from sessions where token_hash = sha256(${token}::text::bytea)`.execute(
        server.context.db,
      );
    expect(rows).toHaveLength(1);
  });

  test('is renewed by use', async () => {
    const user = await server.createUser();
    server.setTime(START_MS + 10 * DAY_MS);
    await user.get('/account');
    server.setTime(START_MS + SESSION_LIFETIME_MS + DAY_MS);
    expect((await user.request('GET', '/account')).statusCode).toBe(200);
  });

  test("signing out leaves the user's other sessions", async () => {
    const phone = await server.createUser({}, EMAIL);
    const tablet = await server.createUser({}, EMAIL);
    await phone.send('DELETE', '/auth/session');
    expect((await tablet.request('GET', '/account')).statusCode).toBe(200);
  });
});
