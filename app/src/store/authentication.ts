import {
  type AppleSignIn,
  CODE_LIFETIME_MINUTES,
  emailSchema,
  type MailedProof,
  type Session,
} from '@forereel/core';
import dayjs from 'dayjs';
import type { Thunk } from '.';
import { api } from './api';
import type { RequestError } from './requestErrors';
import { clearLocalSession } from './signOut';
import { outboxLoaded } from './slices/outbox';
import {
  endedTokenDiscarded,
  signedIn,
  signedOut,
  tokenLoaded,
} from './slices/session';
import { signInChanged } from './slices/signIn';

export function restoreSession(token: string | null): Thunk {
  return async (dispatch, getState, { services }) => {
    if (getState().signIn.isSigningOut) {
      await dispatch(clearLocalSession());
      // Slices are stored one by one, so the user id may be gone while the others remain.
      dispatch(signedOut());
    }
    dispatch(tokenLoaded(token));

    const { mail } = getState().signIn;
    const now = dayjs(services.clock.now());
    if (mail && now.diff(mail.sentAt, 'minute') >= CODE_LIFETIME_MINUTES) {
      dispatch(signInChanged({ mail: null }));
    }
  };
}

export function startSession(session: Session): Thunk {
  return async (dispatch, getState, { services, storage, flushState }) => {
    if (getState().session.userId !== session.user_id) {
      await dispatch(clearLocalSession());
    }
    dispatch(endedTokenDiscarded());
    await services.tokenStore.set(session.token);
    dispatch(outboxLoaded(await storage.outbox.list(session.user_id)));
    dispatch(signedIn(session));
    await flushState();
  };
}

/** Rejects with a RequestError unless a new mail was sent. */
export function requestSignInMail(address: string): Thunk {
  return async (dispatch, _getState, { services }) => {
    const { data: email, error: addressError } = emailSchema.safeParse(address);
    if (addressError) {
      throw {
        error: 'invalid_request',
        message: addressError.issues.map(issue => issue.message).join(' '),
      } satisfies RequestError;
    }
    const { error } = await dispatch(
      api.endpoints.requestSignInMail.initiate(email, { track: false }),
    );
    if (!error || (error as RequestError).has_unused_mail) {
      const sentAt = services.clock.now().getTime();
      dispatch(signInChanged({ mail: { email, sentAt } }));
    }
    if (error) throw error;
  };
}

/** Safe to repeat after a lost response. Rejects with a RequestError when the request fails. */
export function signIn(credentials: MailedProof | AppleSignIn): Thunk {
  return async (dispatch, getState, { services }) => {
    const attemptId = getState().signIn.attemptId ?? services.createId();
    dispatch(signInChanged({ attemptId }));
    const session = await dispatch(
      api.endpoints.createSession.initiate(
        {
          ...credentials,
          attempt_id: attemptId,
          previous_token: getState().session.endedToken ?? undefined,
        },
        { track: false },
      ),
    ).unwrap();
    await dispatch(startSession(session));
  };
}
