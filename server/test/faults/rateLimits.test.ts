import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';

const PROXY_ADDRESS = '127.0.0.2';

// Sign-in routes then allow two requests a minute.
const server = await setUpServer({
  RATE_LIMIT_PER_MINUTE: '10',
  TRUST_PROXY: PROXY_ADDRESS,
});

async function requestMails(
  remoteAddress: string,
  forwardedForValues: string[],
) {
  const statusCodes = [];
  for (const [index, forwardedFor] of forwardedForValues.entries()) {
    const response = await server.api.inject({
      method: 'POST',
      url: '/auth/email',
      payload: { email: `user${index}@example.com` },
      headers: { 'x-forwarded-for': forwardedFor },
      remoteAddress,
    });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('clients behind the proxy are limited separately', async () => {
  expect(
    await requestMails(PROXY_ADDRESS, [
      '127.0.1.1',
      '127.0.1.1',
      '127.0.1.1',
      '127.0.1.2',
    ]),
  ).toEqual([200, 200, 429, 200]);
});

test('an address that the client prepends is ignored', async () => {
  const values = [1, 2, 3].map(index => `127.0.2.${index}, 127.0.2.9`);
  expect(await requestMails(PROXY_ADDRESS, values)).toEqual([200, 200, 429]);
});

test('X-Forwarded-For is ignored when the request bypasses the proxy', async () => {
  expect(
    await requestMails('127.0.3.9', ['127.0.3.1', '127.0.3.2', '127.0.3.3']),
  ).toEqual([200, 200, 429]);
});

test('an account that reaches its limit does not limit another at its address', async () => {
  const [user, neighbour] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await Promise.all(times(10, () => user.request('GET', '/feed')));
  expect((await user.request('GET', '/feed')).statusCode).toBe(429);
  expect((await neighbour.request('GET', '/feed')).statusCode).toBe(200);
});

test('requests with an invalid token are limited by address, which spares its accounts', async () => {
  const { request } = server.createClient('invalid');
  for (let index = 0; index < 10; index += 1) await request('GET', '/feed');
  expect((await request('GET', '/feed')).json().error).toBe('rate_limited');
  const user = await server.createUser();
  expect((await user.request('GET', '/feed')).statusCode).toBe(200);
});

describe('with the default limit, 60 users behind one address', async () => {
  const { api, createUser } = await setUpServer({ RATE_LIMIT_PER_MINUTE: '' });

  test('all get a sign-in mail', async () => {
    const statusCodes = new Set();
    for (const index of times(60)) {
      const payload = { email: `user${index}@example.com` };
      statusCodes.add(
        (await api.inject({ method: 'POST', url: '/auth/email', payload }))
          .statusCode,
      );
    }
    expect([...statusCodes]).toEqual([200]);
  });

  test('all make 15 requests', async () => {
    const statusCodes = new Set();
    for (const user of await Promise.all(times(60, () => createUser()))) {
      const responses = await Promise.all(
        times(15, () => user.request('GET', '/feed')),
      );
      for (const { statusCode } of responses) statusCodes.add(statusCode);
    }
    expect([...statusCodes]).toEqual([200]);
  });
});
