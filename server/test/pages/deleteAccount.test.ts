import { beforeEach, expect, test } from 'vitest';
import { createWrongCode, EMAIL, setUpMailServer } from '../account/support';
import type { TestUser } from '../support/server';

const { server, smtp, post, requestMail } = await setUpMailServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser({}, EMAIL);
});

async function submitForm(fields: Record<string, string>) {
  const response = await server.api.inject({
    method: 'POST',
    url: '/delete-account',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: String(new URLSearchParams(fields)),
  });
  return response.body;
}

async function requestDeletionMail(email = EMAIL) {
  await submitForm({ email });
  return smtp.getLatestMail(email);
}

async function isUserDeleted() {
  return (await post('/account/status', { user_id: user.id })).json()
    .is_deleted;
}

test('the mailed code deletes the account', async () => {
  const { code, subject } = await requestDeletionMail();
  expect(subject).toContain('delete your Forereel account');
  expect(await submitForm({ email: EMAIL, code })).toContain(
    'has been deleted',
  );
  expect(await isUserDeleted()).toBe(true);
});

test('a wrong code shows the form again and deletes nothing', async () => {
  const code = createWrongCode((await requestDeletionMail()).code);
  expect(await submitForm({ email: EMAIL, code })).toMatch(
    /name="code".*That code is wrong/s,
  );
  expect(await isUserDeleted()).toBe(false);
});

test('opening the mailed link deletes nothing', async () => {
  const page = await server.api.inject((await requestDeletionMail()).link);
  expect(page.body).toContain('Delete my account');
  expect(await isUserDeleted()).toBe(false);
});

test('after ten wrong codes only the link deletes', async () => {
  const { code, token } = await requestDeletionMail();
  for (let index = 0; index < 10; index += 1) {
    await submitForm({ email: EMAIL, code: createWrongCode(code) });
  }
  expect(await submitForm({ email: EMAIL, code })).toContain('Too many tries');
  expect(await submitForm({ token })).toContain('has been deleted');
});

test('a sign-in mail cannot delete', async () => {
  const { code, token } = await requestMail();
  await submitForm({ email: EMAIL, code });
  await submitForm({ token });
  expect(await isUserDeleted()).toBe(false);
});

test('a deletion mail cannot sign in', async () => {
  const { code, token } = await requestDeletionMail();
  for (const proof of [{ email: EMAIL, code }, { token }]) {
    expect((await post('/auth/verify', proof)).json().error).toBe(
      'invalid_code',
    );
  }
});

test('a deletion mail does not supersede a sign-in code', async () => {
  const { code } = await requestMail();
  await requestDeletionMail();
  expect((await post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(
    200,
  );
});

test('only the right code reveals that an address has no account', async () => {
  const email = 'nobody@example.com';
  const page = await submitForm({ email });
  expect(page.replaceAll(email, EMAIL)).toBe(
    await submitForm({ email: EMAIL }),
  );
  const { code } = smtp.getLatestMail(email);
  expect(await submitForm({ email, code })).toContain('nothing to delete');
});

test.each([
  { email: '"><script>' },
  { email: '"><script>', code: '123456' },
  { email: EMAIL, code: '<script>' },
  { token: '<script>\0' },
])('the invalid form %j gets the page with an error, as text', async fields => {
  const page = await submitForm(fields);
  expect(page).toContain('<p role="alert">');
  expect(page).not.toContain('<script>');
});

test('an unknown link offers a new code', async () => {
  const page = await server.api.inject('/delete-account?token=unknown');
  expect(page.body).toMatch(/That link has expired.*Email me a code/s);
});
