import dayjs from 'dayjs';
import type { BillingService, Product, Purchase } from '@/services/types';
import type { FakeReceipt } from '../protocol';
import { type DevConsole, fetchDevState } from './devConsole';

const PRODUCTS: Product[] = [
  {
    id: 'pro_yearly',
    period: 'yearly',
    price: 19.99,
    formattedPrice: '£19.99',
  },
  {
    id: 'pro_monthly',
    period: 'monthly',
    price: 2.99,
    formattedPrice: '£2.99',
  },
];

export function createFakeBilling(
  { clock }: DevConsole,
  createId: () => string,
): BillingService {
  let activePurchase: Purchase | null = null;
  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      const { switches } = await fetchDevState();
      if (switches.purchase === 'fail') {
        throw new Error('The purchase switch is set to "fail"');
      }
      if (switches.purchase === 'cancel') return null;
      const receipt: FakeReceipt = {
        subscriptionId: createId(),
        expiresAt: dayjs(clock.now())
          .add(1, productId === 'pro_yearly' ? 'year' : 'month')
          .toISOString(),
      };
      activePurchase = { receipt: JSON.stringify(receipt) };
      return activePurchase;
    },
    restore: async () => activePurchase,
    getEntitlement: async () => activePurchase,
  };
}
