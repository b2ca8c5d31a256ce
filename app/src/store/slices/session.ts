import type { Session } from '@forereel/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Outlives an expired token, so that the user's cache and outbox stay reachable. */
  userId: string | null;
  token: string | null;
  isBrowsingCache: boolean;
}

const initialState: SessionState = {
  userId: null,
  token: null,
  isBrowsingCache: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({
      userId: payload.user_id,
      token: payload.token,
      isBrowsingCache: false,
    }),
    signedOut: () => initialState,
    tokenLoaded(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
    sessionExpired(state) {
      state.token = null;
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
  cacheBrowsingChanged,
} = sessionSlice.actions;
export const { selectIsSessionExpired } = sessionSlice.selectors;
