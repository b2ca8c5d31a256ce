import type { Thunk } from '.';
import { accountApi } from './accountApi';
import { api } from './api';
import { selectUnclaimedReceipt } from './entitlement';
import type { RequestError } from './requestErrors';
import { clearLocalSession } from './signOut';
import { noticeShown } from './slices/overlays';
import { unclaimedPurchaseChanged } from './slices/purchase';
import { endedTokenDiscarded } from './slices/session';

function eraseLocalAccount(userId: string): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    await storage.outbox.clear(userId);
    // Someone else may have signed in while the server was being asked.
    if (getState().session.userId !== userId) return;
    if (selectUnclaimedReceipt(getState())) {
      dispatch(unclaimedPurchaseChanged(null));
    }
    await dispatch(clearLocalSession());
    dispatch(endedTokenDiscarded());
    dispatch(noticeShown({ message: 'Your account has been deleted.' }));
    await services.tokenStore.clear();
  };
}

/** Erases the device's copy of an account that the server does not have. Resolves to undefined without an answer. */
export function eraseAccountIfDeleted(): Thunk<Promise<boolean | undefined>> {
  return async (dispatch, getState) => {
    const { userId } = getState().session;
    if (!userId) return undefined;
    const { data } = await dispatch(
      accountApi.endpoints.checkAccountStatus.initiate(userId, {
        track: false,
      }),
    );
    if (data?.is_deleted) await dispatch(eraseLocalAccount(userId));
    return data?.is_deleted;
  };
}

export function deleteAccount(): Thunk {
  return async (dispatch, getState) => {
    const { session, device } = getState();
    if (!session.userId) return;
    const response = await dispatch(api.endpoints.deleteAccount.initiate());
    if (!response.error) return dispatch(eraseLocalAccount(session.userId));

    // The request may have succeeded although its response was lost.
    const isDeleted = await dispatch(eraseAccountIfDeleted());
    if (!getState().session.userId) return;
    const { error, message } = response.error as RequestError;
    const isKnownToExist =
      !device.isConnected || (isDeleted === false && error !== 'timeout');
    dispatch(
      noticeShown({
        message: isKnownToExist
          ? `Your account was not deleted. ${message}`
          : 'We could not confirm the deletion. If it went through, this phone signs out once it reaches Forereel.',
      }),
    );
  };
}
