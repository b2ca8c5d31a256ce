import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { setUpServer } from '../support/fixtures';

let logText = '';
const server = await setUpServer(
  {},
  { logger: createLogger('debug', { write: line => (logText += line) }) },
);

test('the log holds no token, code or address', async () => {
  const user = await server.createUser();
  const { calendar_url } = await user.send('POST', '/calendar/subscription');
  server.context.mailer = {
    send: ({ to }) => Promise.reject(new Error(`550 <${to}> rejected`)),
  };

  await user.request('POST', '/auth/email', { email: user.email });
  await user.request('POST', '/auth/verify', {
    email: user.email,
    code: 'secret-code',
  });
  await user.request('GET', '/auth/link?token=secret-link');
  await user.request('GET', calendar_url);
  await user.request('GET', `${calendar_url}/unknown`);

  expect(logText).toContain('550 <[email]> rejected');
  for (const secret of [
    user.token,
    user.email,
    'secret-',
    calendar_url.split('/').at(-2),
    '127.0.0.1',
  ]) {
    expect(logText).not.toContain(secret);
  }
});
