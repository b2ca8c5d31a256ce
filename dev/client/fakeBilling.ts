import once from 'lodash/once';
import type {
  BillingService,
  Product,
  Purchase,
  Services,
} from '@/services/types';
import { createFakeReceipt, readFakeReceipt } from '../fakeReceipt';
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

/** Keeps its receipts in the app's SQLite file, where they outlast a reload. */
export function createFakeBilling(
  devConsole: DevConsole,
  { createId, openDatabase }: Services,
): BillingService {
  const { clock } = devConsole;
  const openReceipts = once(async () => {
    const database = await openDatabase();
    await database.execAsync(
      'create table if not exists fake_receipts (account text primary key, receipt text)',
    );
    return database;
  });

  async function findActivePurchase() {
    const { storeAccount, switches } = devConsole.state;
    const database = await openReceipts();
    const [purchase] = await database.getAllAsync<Purchase>(
      'select receipt from fake_receipts where account = ?',
      [storeAccount],
    );
    if (!purchase) return null;
    const { expiresAt } = readFakeReceipt(
      purchase.receipt,
      switches,
      clock.now(),
    );
    return expiresAt > clock.now() ? purchase : null;
  }

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      const { storeAccount, switches } = await fetchDevState();
      if (switches.purchase === 'fail') {
        throw new Error('The purchase switch is set to "fail"');
      }
      if (switches.purchase === 'cancel') return null;
      const period = productId === 'pro_yearly' ? 'year' : 'month';
      const receipt = createFakeReceipt(createId(), period, clock.now());
      const database = await openReceipts();
      await database.runAsync('replace into fake_receipts values (?, ?)', [
        storeAccount,
        receipt,
      ]);
      return { receipt };
    },
    restore: findActivePurchase,
    getEntitlement: findActivePurchase,
  };
}
