import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/time/durations';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import { START_MS } from './support';

const EXPIRY_MS = START_MS + 30 * DAY_MS;
const PRO_STATE = { tier: 'pro', reminderTime: '20:30', hasDigitalAlert: true };
const FREE_STATE = {
  tier: 'free',
  reminderTime: '09:00',
  hasDigitalAlert: false,
};

const server = await setUpServer({ LOG_LEVEL: 'silent' });
const verify = vi.fn();
let user: TestUser;

function setStoreExpiry(expiryMs: number) {
  verify.mockResolvedValue({
    sourceRef: 'subscription',
    expiresAt: new Date(expiryMs),
  });
}

function claimReceipt(receipt = 'receipt') {
  return user.send('POST', '/entitlement', { receipt });
}

async function runJobsAfterExpiry(delayMs = 0) {
  server.setTime(EXPIRY_MS + delayMs);
  await server.runJobs();
}

async function readState() {
  const { entitlement, settings } = await user.get('/account');
  const { items } = await user.get('/reminders?status=pending');
  return {
    tier: entitlement.tier,
    reminderTime: settings.reminder_time,
    hasDigitalAlert: items.some(reminder => reminder.kind === 'digital'),
  };
}

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow(getDay(100), { type: 'digital' })],
  });
  user = await createFollower(server);
  server.context.receiptVerifier = { verify };
  setStoreExpiry(EXPIRY_MS);
  await claimReceipt();
  await user.send('PUT', '/settings', { reminder_time: '20:30' });
  verify.mockClear();
});

describe('at expiry', () => {
  test('renewals while the app is closed keep the time and the digital alert', async () => {
    for (const monthIndex of [0, 1]) {
      setStoreExpiry(EXPIRY_MS + (monthIndex + 1) * 30 * DAY_MS);
      await runJobsAfterExpiry(monthIndex * 30 * DAY_MS);
      expect(await readState()).toEqual(PRO_STATE);
    }
    expect(verify.mock.calls).toEqual([['receipt'], ['receipt']]);
  });

  test('a write before the store has been asked does not downgrade', async () => {
    server.setTime(EXPIRY_MS);
    await user.follow('person', 'actor');
    expect(await readState()).toEqual(PRO_STATE);
  });

  test('a subscription that the store has not renewed ends', async () => {
    await runJobsAfterExpiry();
    expect(await readState()).toEqual(FREE_STATE);
  });

  test('a renewal that the store posts late restores Pro and its time', async () => {
    await runJobsAfterExpiry();
    setStoreExpiry(EXPIRY_MS + 30 * DAY_MS);
    await runJobsAfterExpiry(HOUR_MS);
    expect(await readState()).toEqual(PRO_STATE);
  });

  test('a receipt that the store rejects ends the subscription', async () => {
    verify.mockResolvedValue(null);
    await runJobsAfterExpiry();
    expect(await readState()).toEqual(FREE_STATE);
  });

  test("a renewal claimed during the check outlasts the old receipt's answer", async () => {
    verify.mockImplementationOnce(async () => {
      setStoreExpiry(EXPIRY_MS + 30 * DAY_MS);
      await claimReceipt('new receipt');
      return null;
    });
    await runJobsAfterExpiry();
    expect(await readState()).toEqual(PRO_STATE);
  });
});

describe('three days after a lapse', () => {
  beforeEach(() => runJobsAfterExpiry(3 * DAY_MS));

  test('the store is not asked again', async () => {
    await runJobsAfterExpiry(10 * DAY_MS);
    expect(verify).toHaveBeenCalledTimes(1);
  });

  test('a new subscription starts at the default time', async () => {
    setStoreExpiry(EXPIRY_MS + 30 * DAY_MS);
    await claimReceipt();
    expect(await readState()).toEqual({ ...PRO_STATE, reminderTime: '09:00' });
  });
});

describe('with the store unreachable', () => {
  beforeEach(async () => {
    verify.mockRejectedValue(new Error('ECONNREFUSED'));
    await runJobsAfterExpiry();
  });

  test.each([
    [71, PRO_STATE],
    [72, FREE_STATE],
  ])('%i hours after expiry the state is %o', async (hours, expected) => {
    await runJobsAfterExpiry(hours * HOUR_MS);
    expect(await readState()).toEqual(expected);
  });

  test('a lapse ends Pro as soon as the store answers', async () => {
    setStoreExpiry(EXPIRY_MS);
    await runJobsAfterExpiry(HOUR_MS);
    expect(await readState()).toEqual(FREE_STATE);
  });

  test('a renewal confirmed after the three days restores Pro and its time', async () => {
    await runJobsAfterExpiry(3 * DAY_MS);
    setStoreExpiry(EXPIRY_MS + 30 * DAY_MS);
    await runJobsAfterExpiry(4 * DAY_MS);
    expect(await readState()).toEqual(PRO_STATE);
  });
});

test('a subscription without a stored receipt renews once the app has sent it', async () => {
  await server.context.db
    .updateTable('entitlements')
    .set({ receipt: null })
    .execute();
  await claimReceipt();
  setStoreExpiry(EXPIRY_MS + 30 * DAY_MS);
  await runJobsAfterExpiry(3 * DAY_MS);
  expect(await readState()).toEqual(PRO_STATE);
});
