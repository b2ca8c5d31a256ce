import { useState } from 'react';
import type { BillingService } from '@/services/types';
import type { Thunk } from '@/store';
import { purchaseProduct, restorePurchases } from '@/store/entitlement';
import { useStoreDispatch } from './useStore';

export function usePurchase(billing: BillingService) {
  const dispatch = useStoreDispatch();
  const [isBusy, setIsBusy] = useState(false);

  function runRequest(request: Thunk<Promise<boolean>>) {
    setIsBusy(true);
    return dispatch(request).finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    purchaseProduct: (productId: string) =>
      runRequest(purchaseProduct(billing, productId)),
    restorePurchases: () => runRequest(restorePurchases(billing)),
  };
}
