import type { Session } from '@forereel/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Outlives an expired token, so that the user's cache and outbox stay reachable. */
  userId: string | null;
  token: string | null;
  /** A token that the app has stopped using. It stays in the secure store until the server has ended its session. */
  endedToken: string | null;
  isBrowsingCache: boolean;
}

const initialState: SessionState = {
  userId: null,
  token: null,
  endedToken: null,
  isBrowsingCache: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({
      ...initialState,
      userId: payload.user_id,
      token: payload.token,
    }),
    signedOut: ({ token, endedToken }) => ({
      ...initialState,
      endedToken: token ?? endedToken,
    }),
    tokenLoaded(state, { payload }: PayloadAction<string | null>) {
      if (state.userId) state.token = payload;
      else state.endedToken = payload;
    },
    sessionExpired(state) {
      state.endedToken = state.token ?? state.endedToken;
      state.token = null;
    },
    endedTokenDiscarded(state) {
      state.endedToken = null;
    },
    cacheBrowsingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBrowsingCache = payload;
    },
  },
  selectors: {
    selectIsSessionExpired: state =>
      state.userId !== null && state.token === null,
  },
});

export const {
  signedIn,
  signedOut,
  tokenLoaded,
  sessionExpired,
  endedTokenDiscarded,
  cacheBrowsingChanged,
} = sessionSlice.actions;
export const { selectIsSessionExpired } = sessionSlice.selectors;
