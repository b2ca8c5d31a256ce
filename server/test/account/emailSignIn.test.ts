import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations';
import { createWrongCode, EMAIL, setUpMailServer, START_MS } from './support';

const { server, post, requestMail } = await setUpMailServer();

function verifyCode(code: string, email = EMAIL) {
  return post('/auth/verify', { email, code });
}

function guessWrongCodes(code: string, attemptCount: number) {
  return Promise.all(
    times(attemptCount, () => verifyCode(createWrongCode(code))),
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

describe('wrong codes', () => {
  test.each([
    [9, 200],
    [10, 400],
  ])(
    'after %i in parallel the right code gets status %i',
    async (attemptCount, statusCode) => {
      const { code } = await requestMail();
      await guessWrongCodes(code, attemptCount);
      expect((await verifyCode(code)).statusCode).toBe(statusCode);
    },
  );

  test('a new mail brings no new tries, and the message points to the link', async () => {
    await guessWrongCodes((await requestMail()).code, 10);
    server.setTime(START_MS + DAY_MS - 1);
    const response = await verifyCode((await requestMail()).code);
    expect(response.json().message).toMatch(/^Too many tries.*Use the link/);
  });

  test('the tries return after a day', async () => {
    await guessWrongCodes((await requestMail()).code, 10);
    server.setTime(START_MS + DAY_MS);
    expect((await verifyCode((await requestMail()).code)).statusCode).toBe(200);
  });

  test("someone else's requests and wrong codes leave the first link working", async () => {
    const { token } = await requestMail();
    for (let index = 0; index < 5; index += 1) await requestMail();
    await guessWrongCodes((await requestMail()).code, 12);
    expect((await post('/auth/verify', { token })).statusCode).toBe(200);
  });

  test('only the newest code is accepted', async () => {
    const [older, newer] = [await requestMail(), await requestMail()];
    expect((await verifyCode(older.code)).json().message).toContain(
      'earlier email',
    );
    expect((await verifyCode(newer.code)).statusCode).toBe(200);
  });

  test('guesses before any mail do not use up the tries', async () => {
    await guessWrongCodes('123456', 10);
    expect((await verifyCode((await requestMail()).code)).statusCode).toBe(200);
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

  test('past that limit says that the latest mail works', async () => {
    for (let index = 0; index < 5; index += 1) await requestMail();
    expect((await post('/auth/email', { email: EMAIL })).json()).toMatchObject({
      error: 'rate_limited',
      has_unused_mail: true,
    });
  });

  test('for an address refused with SMTP 550 says to check it', async () => {
    const response = await post('/auth/email', {
      email: 'ana@example.invalid',
    });
    expect(response.json()).toEqual({
      error: 'invalid_request',
      message: 'We cannot deliver to that address. Check it for typos.',
    });
  });

  test.each([
    'ana',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects %j', async email => {
    expect((await post('/auth/email', { email })).statusCode).toBe(400);
  });
});
