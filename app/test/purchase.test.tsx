import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { startSession } from '@/store/authentication';
import { claimStoredPurchase, purchaseProduct } from '@/store/entitlement';
import { loadStore } from '@/store/loadStore';
import { submitWrite } from '@/store/submitWrite';
import { syncWithServer } from '@/store/sync';
import { createFollow } from '@/store/writes';
import { createErrorResponse, dropConnection } from './support/mockServer';
import {
  advanceTime,
  createPhone,
  expectText,
  pressButton,
} from './support/phone';
import { SESSION } from './support/responses';

const PURCHASE = { receipt: 'receipt' };
const PRO = { tier: 'pro', expires_at: '2027-02-08T12:00:00Z' };
const NAMES = ['Ada', 'Bo', 'Cy'];

/** A phone with a store, on a server that refuses every follow until Pro is claimed. */
async function createShoppingPhone(
  entitlement = { tier: 'free', expires_at: null },
) {
  const billing = {
    getProducts: async () =>
      ['yearly', 'monthly'].map(period => ({
        id: period,
        period,
        price: 1,
        formattedPrice: '£1',
      })),
    purchase: jest.fn(async () => PURCHASE),
    restore: jest.fn(async () => null),
    getEntitlement: jest.fn(async () => null),
  };
  const phone = await createPhone({ billing });
  const account = { entitlement, followedIds: [] };
  Object.assign(phone.server.handlers, {
    'GET /account': ({ defaultBody }) => ({
      ...defaultBody,
      entitlement: account.entitlement,
    }),
    'GET /sync': ({ defaultBody }) => ({
      ...defaultBody,
      user_version: account.entitlement.tier,
    }),
    'POST /entitlement': () => (account.entitlement = PRO),
    'POST /follows': ({ body }) => {
      if (account.entitlement.tier === 'free') {
        return createErrorResponse('limit_reached', 'Limit.', {
          limit: 'follows',
        });
      }
      account.followedIds.push(body.target_id);
      return { following: true, added_film_count: 0 };
    },
  });
  return { ...phone, billing, account };
}

/** Follows NAMES offline, and launches the app with a connection. */
async function launchWithRefusedFollows() {
  const phone = await createShoppingPhone();
  const store = await loadStore(phone.services);
  await store.dispatch(startSession(SESSION));
  await store.dispatch(syncWithServer());
  phone.server.handlers['*'] = dropConnection;
  for (const name of NAMES) {
    await store.dispatch(
      submitWrite({
        type: 'follow',
        follow: createFollow('person', name, name, null),
      }),
    );
  }
  await jest.advanceTimersByTimeAsync(100);
  delete phone.server.handlers['*'];
  phone.launchApp();
  await expectText(/Go Pro to follow Ada, Bo and Cy\./);
  return phone;
}

function openPaywallByLink(phone) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('forereel://pro');
  return phone.launchSignedIn();
}

test('the Paywall names three refused follows, and buying completes them', async () => {
  const { account } = await launchWithRefusedFollows();
  await pressButton('Continue');
  await waitFor(() => expect(account.followedIds).toEqual(NAMES));
});

describe('with the connection cut after payment', () => {
  async function payWithoutConnection() {
    const phone = await launchWithRefusedFollows();
    phone.server.handlers['*'] = dropConnection;
    await pressButton('Continue');
    await expectText(/^Your purchase is safe\./);
    await phone.restartApp();
    return phone;
  }

  test('the claim and the follows finish by themselves after a restart', async () => {
    const { server, account } = await payWithoutConnection();
    await advanceTime(5000);
    delete server.handlers['*'];
    await advanceTime(30_000);
    await waitFor(() =>
      expect(account).toEqual({ entitlement: PRO, followedIds: NAMES }),
    );
  });

  test('the purchase is not offered again', async () => {
    await payWithoutConnection();
    await pressButton('Settings');
    await expectText('Your purchase is safe');
    await pressButton(/Reminder time/);
    await expectText('You will follow Ada, Bo and Cy when Pro starts.');
    expect(screen.queryByText('Continue')).toBeNull();
  });

  test('the purchase waits for its buyer while someone else is signed in', async () => {
    const { server, services, billing } = await createShoppingPhone();
    const store = await loadStore(services);
    await store.dispatch(startSession(SESSION));
    server.handlers['*'] = dropConnection;
    await store.dispatch(purchaseProduct(billing, 'monthly'));
    delete server.handlers['*'];
    billing.getEntitlement.mockResolvedValue(PURCHASE);
    for (const session of [{ token: 'other', user_id: 'other' }, SESSION]) {
      await store.dispatch(startSession(session));
      await store.dispatch(syncWithServer());
      await store.dispatch(claimStoredPurchase());
    }
    expect(
      server
        .listRequests('POST /entitlement')
        .map(request => request.authorization),
    ).toEqual([`Bearer ${SESSION.token}`, `Bearer ${SESSION.token}`]);
  });
});

test('a payment that the app did not live to see is claimed at launch', async () => {
  const { billing, account, launchSignedIn } = await createShoppingPhone();
  billing.getEntitlement.mockResolvedValue(PURCHASE);
  await launchSignedIn();
  await waitFor(() => expect(account.entitlement).toEqual(PRO));
});

test('a claim at launch that fails is retried', async () => {
  const { server, billing, account, launchSignedIn } =
    await createShoppingPhone();
  const grantPro = server.handlers['POST /entitlement'];
  server.handlers['POST /entitlement'] = () =>
    createErrorResponse('unavailable');
  billing.getEntitlement.mockResolvedValue(PURCHASE);
  await launchSignedIn();
  await advanceTime(2000);
  server.handlers['POST /entitlement'] = grantPro;
  await advanceTime(10_000);
  expect(account.entitlement).toEqual(PRO);
});

test('a store that never reports its subscriptions does not block a purchase', async () => {
  const phone = await createShoppingPhone();
  await openPaywallByLink(phone);
  phone.billing.getEntitlement.mockReturnValue(new Promise(() => {}));
  await pressButton('Continue');
  await advanceTime(6000);
  expect(phone.account.entitlement).toEqual(PRO);
});

test('an accepted receipt is not sent at every launch', async () => {
  const { server, billing, launchSignedIn, restartApp } =
    await createShoppingPhone(PRO);
  billing.getEntitlement.mockResolvedValue(PURCHASE);
  await launchSignedIn();
  await restartApp();
  await expectText('Coming Soon');
  await advanceTime(1000);
  expect(server.listRequests('POST /entitlement')).toHaveLength(1);
});

test('a store subscription of another account is reported, and not bought again', async () => {
  const phone = await createShoppingPhone();
  phone.billing.getEntitlement.mockResolvedValue(PURCHASE);
  phone.server.handlers['POST /entitlement'] = () =>
    createErrorResponse('receipt_in_use', 'Another account has it.');
  await openPaywallByLink(phone);
  await pressButton('Continue');
  await expectText('Another account has it.');
  expect(phone.billing.purchase).not.toHaveBeenCalled();
});

test('the Paywall sells nothing to a subscriber', async () => {
  await openPaywallByLink(await createShoppingPhone(PRO));
  await expectText('You have Forereel Pro');
  expect(screen.queryByText('Continue')).toBeNull();
});

describe('Settings', () => {
  test('notices a lapse while it is open', async () => {
    const { account, launchSignedIn } = await createShoppingPhone(PRO);
    await launchSignedIn();
    await pressButton('Settings');
    await expectText(/^Paid until/);
    account.entitlement = { ...PRO, tier: 'free' };
    await advanceTime(30_000);
    await expectText(/^Pro ended on/);
  });

  test("opens the platform's subscription page", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await (await createShoppingPhone(PRO)).launchSignedIn();
    await pressButton('Settings');
    await pressButton(/Manage subscription/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining(
        Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com',
      ),
    );
  });

  test('invites no purchase without a billing service', async () => {
    await (await createPhone()).launchSignedIn();
    await pressButton('Settings');
    await expectText('Free plan');
    expect(screen.queryByText(/Go Pro|Restore purchases/)).toBeNull();
  });
});
