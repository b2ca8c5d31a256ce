import { FREE_LIMITS, type TargetType } from '@forereel/core';
import { sendCodeMail } from '@forereel/server/auth/codeMail';
import { createSignedInClient } from '@forereel/server/test/support/client';
import { createFakeReceipt } from '../fakeReceipt';
import type { DevBackend } from './backend';

export const TEST_LOGINS = {
  new: 'New user',
  free: 'Free, with follows',
  limit: 'At the free limit',
  pro: 'Pro',
};

export type TestLogin = keyof typeof TEST_LOGINS;

const PERSON_IDS = ['ines-marlowe', 'marek-oyelaran', 'suvi-marchetti'];

async function listFollows({ context }: DevBackend, login: TestLogin) {
  const follows: [TargetType, string][] = [
    ['studio', 'marrow-lane'],
    ['film', 'low-orbit'],
  ];
  const otherPeople = await context.db
    .selectFrom('people')
    .select('id')
    .where('id', 'not in', PERSON_IDS)
    .orderBy('id')
    .limit(
      login === 'free'
        ? 0
        : FREE_LIMITS.follows - follows.length - PERSON_IDS.length,
    )
    .execute();
  for (const id of [...otherPeople.map(person => person.id), ...PERSON_IDS]) {
    follows.push(['person', id]);
  }
  return follows;
}

/** Fills a test account through the API on its first use. */
async function prepareAccount(
  backend: DevBackend,
  login: TestLogin,
  email: string,
) {
  const client = await createSignedInClient(
    backend.api,
    backend.context,
    email,
  );
  if ((await client.get('/account')).has_country) return;

  await client.send('PUT', '/settings', { country: 'GB' });
  for (const [type, id] of await listFollows(backend, login)) {
    await client.follow(type, id);
  }
  if (login === 'pro') {
    await client.send('POST', '/entitlement', {
      receipt: createFakeReceipt(
        client.id,
        'month',
        backend.context.clock.now(),
      ),
    });
  }
}

/** Returns an app URL that signs in with the token of a real sign-in mail. */
export async function createSignInUrl(
  { context, smtp, appUrl }: DevBackend,
  email: string,
) {
  await sendCodeMail(context, email, 'sign_in');
  return `${appUrl}/sign-in?token=${smtp.getLatestMail(email).token}`;
}

export async function createTestLoginUrl(
  backend: DevBackend,
  login: TestLogin,
) {
  const email =
    login === 'new' ? `new-${Date.now()}@example.com` : `${login}@example.com`;
  if (login !== 'new') await prepareAccount(backend, login, email);
  backend.updateState({ storeAccount: email });
  return createSignInUrl(backend, email);
}
