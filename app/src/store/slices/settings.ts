import type { Account, FilmSort, SettingsUpdate } from '@forereel/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import { api } from '../api';
import { signedIn, signedOut } from './session';

const MAX_RECENT_SEARCHES = 8;

export interface SettingsState {
  account: Account | null;
  /** Updates in flight by request id, shown before the server confirms them. */
  pendingUpdates: Record<string, SettingsUpdate>;
  filmSort: FilmSort;
  recentSearches: string[];
  hasSeenPermissionPrompt: boolean;
  /** Whether the server pushes to this device. If not, reminders are scheduled locally. */
  isDeviceRegistered: boolean;
}

const initialState: SettingsState = {
  account: null,
  pendingUpdates: {},
  filmSort: 'theatrical',
  recentSearches: [],
  hasSeenPermissionPrompt: false,
  isDeviceRegistered: false,
};

const {
  getAccount,
  updateSettings,
  registerDevice,
  unregisterDevice,
  claimPurchase,
} = api.endpoints;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    filmSortChanged(state, { payload }: PayloadAction<FilmSort>) {
      state.filmSort = payload;
    },
    searchRecorded(state, { payload: query }: PayloadAction<string>) {
      const others = state.recentSearches.filter(
        recent => recent.toLowerCase() !== query.toLowerCase(),
      );
      state.recentSearches = [query, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
    permissionPromptSeen(state) {
      state.hasSeenPermissionPrompt = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getAccount.matchFulfilled, (state, { payload }) => {
        state.account = payload;
      })
      .addMatcher(claimPurchase.matchFulfilled, (state, { payload }) => {
        if (state.account) state.account.entitlement = payload;
      })
      .addMatcher(updateSettings.matchPending, (state, { meta }) => {
        state.pendingUpdates[meta.requestId] = meta.arg.originalArgs;
      })
      .addMatcher(updateSettings.matchFulfilled, (state, { payload, meta }) => {
        state.pendingUpdates = omit(state.pendingUpdates, meta.requestId);
        if (!state.account) return;
        state.account.settings = payload;
        state.account.has_country ||=
          meta.arg.originalArgs.country !== undefined;
      })
      .addMatcher(updateSettings.matchRejected, (state, { meta }) => {
        state.pendingUpdates = omit(state.pendingUpdates, meta.requestId);
      })
      .addMatcher(registerDevice.matchFulfilled, state => {
        state.isDeviceRegistered = true;
      })
      .addMatcher(isAnyOf(signedIn, unregisterDevice.matchFulfilled), state => {
        state.isDeviceRegistered = false;
      }),
});

export const {
  filmSortChanged,
  searchRecorded,
  recentSearchesCleared,
  permissionPromptSeen,
} = settingsSlice.actions;
