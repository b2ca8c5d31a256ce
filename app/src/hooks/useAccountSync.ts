import { eraseAccountIfDeleted } from '@/store/accountDeletion';
import {
  claimStoredPurchase,
  selectUnclaimedReceipt,
} from '@/store/entitlement';
import { completeSignOut } from '@/store/signOut';
import { selectIsSessionExpired } from '@/store/slices/session';
import { useRetry } from './useRetry';
import { useStoreSelector } from './useStore';

/** Finishes the account changes that a bad connection or another phone left open. */
export function useAccountSync() {
  const isSignOutPending = useStoreSelector(
    ({ session }) => !session.userId && session.endedToken !== null,
  );
  const canClaimPurchase = useStoreSelector(
    state =>
      state.session.token !== null && selectUnclaimedReceipt(state) !== null,
  );
  useRetry(isSignOutPending, completeSignOut);
  useRetry(canClaimPurchase, claimStoredPurchase);
  // Repeats after a negative answer too, since the account may be deleted later.
  useRetry(useStoreSelector(selectIsSessionExpired), eraseAccountIfDeleted);
}
