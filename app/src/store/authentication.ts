import type { Session } from '@forereel/core';
import type { Thunk } from '.';
import { api } from './api';
import { drainOutbox } from './drain';
import { outboxLoaded } from './slices/outbox';
import { noticeShown } from './slices/overlays';
import { signedIn, signedOut, tokenLoaded } from './slices/session';

export function restoreSession(): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    const { userId } = getState().session;
    if (!userId) return;
    const [token, outbox] = await Promise.all([
      services.tokenStore.get(),
      storage.outbox.list(userId),
    ]);
    dispatch(outboxLoaded(outbox));
    dispatch(tokenLoaded(token));
  };
}

/** Removes everything of the user's from the device except their unsent writes. */
function clearLocalSession(): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    const { userId } = getState().session;
    if (!userId) return;
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      services.tokenStore.clear(),
      storage.responses.clear(userId),
      services.push.cancelAllLocal(),
      // Stops pushes even if the server could not be told.
      services.push.revokeToken(),
    ]);
  };
}

export function startSession(session: Session): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    if (getState().session.userId !== session.user_id) {
      await dispatch(clearLocalSession());
    }
    await services.tokenStore.set(session.token);
    dispatch(outboxLoaded(await storage.outbox.list(session.user_id)));
    dispatch(signedIn(session));
  };
}

export function signOut(): Thunk {
  return async dispatch => {
    await dispatch(drainOutbox());
    await dispatch(api.endpoints.deleteSession.initiate());
    await dispatch(clearLocalSession());
  };
}

export function deleteAccount(): Thunk {
  return async (dispatch, getState, { storage }) => {
    const { userId } = getState().session;
    if (!userId) return;
    const { error } = await dispatch(api.endpoints.deleteAccount.initiate());
    if (error) {
      dispatch(
        noticeShown({
          message: `Your account was not deleted. ${error.message}`,
        }),
      );
      return;
    }
    await dispatch(clearLocalSession());
    await storage.outbox.clear(userId);
    dispatch(noticeShown({ message: 'Your account has been deleted.' }));
  };
}
