import type { Thunk } from '.';
import { accountApi } from './accountApi';
import { api } from './api';
import { hasErrorCode } from './requestErrors';
import { endedTokenDiscarded, signedOut } from './slices/session';
import { signInChanged } from './slices/signIn';

/** Removes everything of the user's from the device except their unsent writes. */
export function clearLocalSession(): Thunk {
  return async (dispatch, getState, { services, storage, flushState }) => {
    const { userId } = getState().session;
    if (!userId) return;
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    // Stops pushes sooner if only Forereel's server is unreachable. Offline it fails or hangs.
    services.push.revokeToken().catch(() => {});
    await Promise.allSettled([
      flushState(),
      storage.responses.clear(userId),
      services.push.cancelAllLocal(),
    ]);
  };
}

/** Ends the signed-out session at the server, which stops its pushes. */
export function completeSignOut(): Thunk {
  return async (dispatch, getState, { services }) => {
    const { endedToken } = getState().session;
    if (!endedToken) return;
    const { error } = await dispatch(
      accountApi.endpoints.endSession.initiate(endedToken, { track: false }),
    );
    if (error && !hasErrorCode(error, 'unauthorized')) return;
    // A sign-in during the request has put a new token in the secure store.
    if (getState().session.endedToken !== endedToken) return;
    dispatch(endedTokenDiscarded());
    await services.tokenStore.clear();
  };
}

/** Takes effect on the device without a connection. If the request fails, useAccountSync retries it. */
export function signOut(): Thunk {
  return async (dispatch, _getState, { flushState }) => {
    dispatch(signInChanged({ isSigningOut: true }));
    await flushState();
    await dispatch(clearLocalSession());
    await dispatch(completeSignOut());
  };
}
