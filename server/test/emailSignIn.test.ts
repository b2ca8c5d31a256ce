import { sql } from 'kysely';
import times from 'lodash/times';
import { afterAll, describe, expect, test } from 'vitest';
import { createSmtpMailer } from '../src/auth/mailer';
import { SESSION_LIFETIME_MS } from '../src/auth/sessions';
import { DAY_MS, MINUTE_MS } from '../src/time/durations';
import { setUpServer } from './support/fixtures';
import { BASE_ENVIRONMENT, START_TIME } from './support/server';
import { startSmtpServer } from './support/smtp';

const EMAIL = 'ana@example.com';
const START_MS = Date.parse(START_TIME);

const smtp = await startSmtpServer();
afterAll(() => smtp.close());
const server = await setUpServer(
  {},
  { mailer: createSmtpMailer({ ...BASE_ENVIRONMENT, SMTP_URL: smtp.url }) },
);

function post(url: string, payload: object) {
  return server.api.inject({ method: 'POST', url, payload });
}

async function requestMail(email = EMAIL) {
  await post('/auth/email', { email });
  return smtp.getLatestMail(EMAIL);
}

function verifyCode(code: string, email = EMAIL) {
  return post('/auth/verify', { email, code });
}

function guessWrongCodes(code: string, attemptCount: number) {
  return Promise.all(
    times(attemptCount, () =>
      verifyCode(code === '000000' ? '111111' : '000000'),
    ),
  );
}

describe('the sign-in mail', () => {
  test('its code creates a session for an account with no follows', async () => {
    const { token } = (await verifyCode((await requestMail()).code)).json();
    expect((await server.createClient(token).get('/library')).follows).toEqual(
      [],
    );
  });

  test('opening its link does not spend the token', async () => {
    const { link, token } = await requestMail();
    expect((await server.api.inject(link)).body).toContain(
      `forereel://sign-in?token=${token}`,
    );
    expect((await post('/auth/verify', { token })).statusCode).toBe(200);
  });

  test('the link page keeps markup in the token as text', async () => {
    const page = await server.api.inject(
      `/auth/link?token=${encodeURIComponent('"><script>')}`,
    );
    expect(page.body).not.toContain('<script>');
  });

  test('its code works once, also for parallel requests', async () => {
    const { code } = await requestMail();
    const responses = await Promise.all(times(4, () => verifyCode(code)));
    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 400, 400, 400,
    ]);
  });

  test('using its code spends its link', async () => {
    const { code, token } = await requestMail();
    await verifyCode(code);
    expect((await post('/auth/verify', { token })).json().error).toBe(
      'invalid_code',
    );
  });

  test.each([
    [14, 200],
    [15, 400],
  ])(
    'after %i minutes its code gets status %i',
    async (minutes, statusCode) => {
      const { code } = await requestMail();
      server.setTime(START_MS + minutes * MINUTE_MS);
      expect((await verifyCode(code)).statusCode).toBe(statusCode);
    },
  );

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts its code gets status %i',
    async (attemptCount, statusCode) => {
      const { code } = await requestMail();
      await guessWrongCodes(code, attemptCount);
      expect((await verifyCode(code)).statusCode).toBe(statusCode);
    },
  );

  test('its code and token are stored hashed', async () => {
    const { code, token } = await requestMail();
    const row = await server.context.db
      .selectFrom('sign_in_codes')
      .selectAll()
      .executeTakeFirstOrThrow();
    expect(Object.values(row).join()).not.toMatch(
      new RegExp(`${code}|${token}`),
    );
  });
});

describe('requesting a mail', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const user = await server.createUser({}, EMAIL);
    const { code } = await requestMail(' Ana@Example.com ');
    expect((await verifyCode(code, 'ANA@example.com ')).json().user_id).toBe(
      user.id,
    );
  });

  test('answers the same whether or not the account exists', async () => {
    await server.createUser({}, EMAIL);
    const known = await post('/auth/email', { email: EMAIL });
    const unknown = await post('/auth/email', { email: 'nobody@example.com' });
    expect([known.statusCode, known.body]).toEqual([
      unknown.statusCode,
      unknown.body,
    ]);
  });

  test('is limited to five per address', async () => {
    const responses = await Promise.all(
      times(8, () => post('/auth/email', { email: EMAIL })),
    );
    expect(
      responses.filter(response => response.statusCode === 429),
    ).toHaveLength(3);
  });

  test.each([
    'ana',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects %j', async email => {
    expect((await post('/auth/email', { email })).statusCode).toBe(400);
  });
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
