import dayjs from 'dayjs';
import type { Switches } from './protocol';

interface FakeReceipt {
  subscriptionId: string;
  period: 'month' | 'year';
  /** The end of the first period. */
  expiresAt: string;
}

export function createFakeReceipt(
  subscriptionId: string,
  period: FakeReceipt['period'],
  now: Date,
) {
  const expiresAt = dayjs(now).add(1, period).toISOString();
  return JSON.stringify({
    subscriptionId,
    period,
    expiresAt,
  } satisfies FakeReceipt);
}

/** Returns the subscription as the fake store sees it at `now`, with any renewals. */
export function readFakeReceipt(
  receipt: string,
  { renewal }: Switches,
  now: Date,
) {
  const { subscriptionId, period, expiresAt }: FakeReceipt =
    JSON.parse(receipt);
  let expiry = dayjs(expiresAt);
  while (renewal === 'renew' && expiry.toDate() <= now) {
    expiry = expiry.add(1, period);
  }
  return { sourceRef: subscriptionId, expiresAt: expiry.toDate() };
}
