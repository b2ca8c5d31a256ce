import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { BASE_CATALOGUE, createDateRow, createFollower } from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay } from './support/server';

const server = await setUpServer();

describe('settings', () => {
  test('a partial update keeps the other fields', async () => {
    const user = await server.createUser({
      country: 'fr',
      alerts: { tickets: false },
    });
    expect(
      await user.send('PUT', '/settings', { alerts: { release: false } }),
    ).toMatchObject({
      country: 'FR',
      alerts: {
        release: false,
        tickets: false,
        rerelease: true,
        digital: true,
      },
    });
  });

  test.each([
    { country: 'ZZ' },
    { timezone: 'Mars/Olympus' },
    { reminder_time: '24:00' },
  ])('%o is rejected', async update => {
    const user = await server.createUser();
    const response = await user.request('PUT', '/settings', update);
    expect(response.json()).toMatchObject({
      error: 'invalid_request',
      message: expect.stringContaining(Object.keys(update)[0]),
    });
  });

  test('a free user cannot choose the reminder time', async () => {
    const user = await server.createUser();
    expect(
      (
        await user.request('PUT', '/settings', { reminder_time: '20:30' })
      ).json().error,
    ).toBe('pro_required');
  });
});

describe('claiming Pro', () => {
  const RECEIPT = 'subscription 2028-01-01T00:00:00Z';

  async function claimAsNewUser(receipt: string) {
    const user = await server.createUser();
    const { error } = (
      await user.request('POST', '/entitlement', { receipt, tier: 'pro' })
    ).json();
    return { error, tier: (await user.get('/account')).entitlement.tier };
  }

  test('succeeds with a receipt that the verifier accepts', async () => {
    expect(await claimAsNewUser(RECEIPT)).toEqual({ tier: 'pro' });
  });

  test.each(['forged', 'expired 2026-01-01T00:00:00Z'])(
    'fails with the receipt %j',
    async receipt => {
      expect(await claimAsNewUser(receipt)).toEqual({
        error: 'invalid_receipt',
        tier: 'free',
      });
    },
  );

  test("fails with another account's receipt", async () => {
    await claimAsNewUser(RECEIPT);
    expect(await claimAsNewUser(RECEIPT)).toEqual({
      error: 'receipt_in_use',
      tier: 'free',
    });
  });

  test('fails on a server without a verifier', async () => {
    server.context.receiptVerifier = undefined;
    expect(await claimAsNewUser(RECEIPT)).toEqual({
      error: 'not_configured',
      tier: 'free',
    });
  });

  test('with an older receipt does not shorten the subscription', async () => {
    const user = await server.createUser();
    await user.buyPro('2029-01-01T00:00:00Z');
    expect((await user.buyPro('2028-01-01T00:00:00Z')).expires_at).toBe(
      '2029-01-01T00:00:00.000Z',
    );
  });
});

test("deleting an account removes its id and address from every table, and nobody else's", async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(40))],
  });
  const [user, otherUser] = [
    await createFollower(server),
    await createFollower(server),
  ];
  await user.buyPro();
  await user.unfollow('person', 'actor', { write_id: randomUUID() });
  await user.send('PUT', '/film-state/film', { saved: true });
  await user.send('POST', '/calendar/subscription');
  await user.send('POST', '/auth/email', { email: user.email });
  await user.request('POST', '/auth/verify', {
    email: user.email,
    code: '000000',
  });

  await user.send('DELETE', '/account');

  const { rows } = await sql<{
    dump: string;
  }>`select schema_to_xml('public', true, false, '') as dump`.execute(
    server.context.db,
  );
  expect(rows[0].dump).not.toMatch(new RegExp(`${user.id}|${user.email}`));
  expect((await otherUser.get('/reminders')).items).toHaveLength(4);
});

test('the status of an account tells a deletion from an ended session', async () => {
  const [deletedUser, signedOutUser] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await deletedUser.send('DELETE', '/account');
  await signedOutUser.send('DELETE', '/auth/session');
  const statuses = await Promise.all(
    [deletedUser, signedOutUser].map(user =>
      user.send('POST', '/account/status', { user_id: user.id }),
    ),
  );
  expect(statuses).toEqual([{ is_deleted: true }, { is_deleted: false }]);
});
