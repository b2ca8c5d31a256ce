import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';

const PROXY_ADDRESS = '127.0.0.2';

// Sign-in routes then allow two requests a minute.
const server = await setUpServer({
  RATE_LIMIT_PER_MINUTE: '60',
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

test('requests with an invalid token count towards the limit', async () => {
  const { request } = server.createClient('invalid');
  for (let index = 0; index < 60; index += 1) await request('GET', '/feed');
  expect((await request('GET', '/feed')).json().error).toBe('rate_limited');
});
