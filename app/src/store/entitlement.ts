import type { BillingService, Purchase } from '@/services/types';
import type { RootState, Thunk } from '.';
import { api } from './api';
import { hasErrorCode, isTransientError } from './requestErrors';
import { selectIsPro } from './selectors';
import { paywallDeclined } from './slices/blockedFollows';
import { noticeShown } from './slices/overlays';
import { unclaimedPurchaseChanged } from './slices/purchase';

/** The answers to a claim that a retry cannot change. */
const REFUSAL_CODES = [
  'invalid_request',
  'invalid_receipt',
  'receipt_in_use',
] as const;

const STORE_TIMEOUT_MS = 5000;

/** Resolves to null also when the store fails or does not answer. */
function findActivePurchase(billing: BillingService) {
  return new Promise<Purchase | null>(resolve => {
    const timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    billing
      .getEntitlement()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function selectUnclaimedReceipt({ purchase, session }: RootState) {
  return purchase.unclaimed?.userId === session.userId
    ? purchase.unclaimed.receipt
    : null;
}

function claimReceipt(receipt: string) {
  return api.endpoints.claimPurchase.initiate(receipt, { track: false });
}

/** Keeps the purchase for a retry unless the server grants or refuses it. */
export function claimStoredPurchase(): Thunk {
  return async (dispatch, getState) => {
    const receipt = selectUnclaimedReceipt(getState());
    if (!receipt) return;
    const { error } = await dispatch(claimReceipt(receipt));
    if (error && !hasErrorCode(error, ...REFUSAL_CODES)) return;
    // A parallel claim has already told the user.
    if (selectUnclaimedReceipt(getState()) !== receipt) return;
    dispatch(unclaimedPurchaseChanged(null));
    dispatch(
      noticeShown({ message: error?.message ?? 'Welcome to Forereel Pro.' }),
    );
  };
}

/** Claims a subscription that began outside the Paywall, or whose purchase the app did not live to see. */
export function syncEntitlement(): Thunk {
  return async (dispatch, getState, { services }) => {
    const purchase =
      services.billing && (await findActivePurchase(services.billing));
    const state = getState();
    const { unclaimed, claimedReceipt } = state.purchase;
    // An unclaimed receipt is claimed for its buyer, who may not be the current user.
    if (!purchase || purchase.receipt === unclaimed?.receipt) return;
    if (selectIsPro(state) && purchase.receipt === claimedReceipt) return;
    const { error } = await dispatch(claimReceipt(purchase.receipt));
    const { userId } = state.session;
    if (userId && !selectIsPro(state) && isTransientError(error)) {
      dispatch(unclaimedPurchaseChanged({ userId, receipt: purchase.receipt }));
    }
  };
}

/** Resolves to whether the user has Pro, or will once the server can be reached. */
function requestPurchase(
  request: () => Promise<Purchase | null>,
  emptyMessage: string,
): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { flushState }) => {
    const showNotice = (message: string) => dispatch(noticeShown({ message }));
    const { userId } = getState().session;
    if (!userId) return false;
    try {
      const purchase = await request();
      if (!purchase) {
        showNotice(emptyMessage);
        return false;
      }
      dispatch(unclaimedPurchaseChanged({ userId, receipt: purchase.receipt }));
    } catch {
      showNotice('The store could not complete that. Try again.');
      return false;
    }
    await flushState();
    await dispatch(claimStoredPurchase());
    if (!selectUnclaimedReceipt(getState())) return selectIsPro(getState());
    showNotice('Your purchase is safe. Pro starts as soon as we confirm it.');
    return true;
  };
}

export function purchaseProduct(billing: BillingService, productId: string) {
  return requestPurchase(
    // A subscription that the store already holds is claimed, not bought again.
    async () =>
      (await findActivePurchase(billing)) ?? billing.purchase(productId),
    'Purchase cancelled.',
  );
}

export function restorePurchases(billing: BillingService) {
  return requestPurchase(() => billing.restore(), 'No purchases to restore.');
}

/** Drops the follow that opened the Paywall, unless the user has paid. */
export function leavePaywall(): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsPro(state) || selectUnclaimedReceipt(state)) return;
    dispatch(paywallDeclined());
  };
}
