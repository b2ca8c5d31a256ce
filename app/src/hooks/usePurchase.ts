import { useState } from 'react';
import { useServices } from '@/services/context';
import type { BillingService, Purchase } from '@/services/types';
import { api } from '@/store/api';
import { noticeShown } from '@/store/slices/overlays';
import { useStoreDispatch } from './useStore';

export const NOT_ON_SALE_MESSAGE = 'Forereel Pro is not on sale yet.';

/** Each action resolves to whether the server has granted Pro. */
export function usePurchase() {
  const { billing } = useServices();
  const dispatch = useStoreDispatch();
  const [claimPurchase] = api.useClaimPurchaseMutation();
  const [isBusy, setIsBusy] = useState(false);

  async function runStoreRequest(
    request: (service: BillingService) => Promise<Purchase | null>,
    emptyMessage: string,
  ) {
    const showNotice = (message: string) => dispatch(noticeShown({ message }));
    setIsBusy(true);
    try {
      const purchase = billing && (await request(billing));
      if (!purchase) {
        showNotice(billing ? emptyMessage : NOT_ON_SALE_MESSAGE);
        return false;
      }
      const { error } = await claimPurchase(purchase.receipt);
      showNotice(
        error
          ? `${error.message} You can try again with Restore purchases.`
          : 'Welcome to Forereel Pro.',
      );
      return !error;
    } catch {
      showNotice('The store could not complete that. Nothing has changed.');
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    purchaseProduct: (productId: string) =>
      runStoreRequest(
        service => service.purchase(productId),
        'Purchase cancelled.',
      ),
    restorePurchases: () =>
      runStoreRequest(service => service.restore(), 'No purchases to restore.'),
  };
}
