import {
  accountSchema,
  type FilmSort,
  type SettingsUpdate,
} from '@forereel/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import { z } from 'zod';
import { api } from '../api';
import { signedIn, signedOut } from './session';

const MAX_RECENT_SEARCHES = 8;

export const settingsStateSchema = z.object({
  account: accountSchema.nullable(),
  filmSort: z.enum(['theatrical', 'digital', 'title']),
  isLibrarySortedByAddition: z.boolean(),
  recentSearches: z.array(z.string()),
  hasSeenPermissionPrompt: z.boolean(),
  /** Whether the server pushes to this device. If not, reminders are scheduled locally. */
  isDeviceRegistered: z.boolean(),
  /** The server's clock minus this phone's. */
  clockOffsetMs: z.number(),
  /** The phone's region at its last sync. */
  syncedRegion: z
    .object({ country: z.string(), timezone: z.string() })
    .nullable(),
});

interface SettingsState extends z.infer<typeof settingsStateSchema> {
  /** Updates in flight by request id, shown before the server confirms them. */
  pendingUpdates: Record<string, SettingsUpdate>;
}

const initialState: SettingsState = {
  account: null,
  pendingUpdates: {},
  filmSort: 'theatrical',
  isLibrarySortedByAddition: false,
  recentSearches: [],
  hasSeenPermissionPrompt: false,
  isDeviceRegistered: false,
  clockOffsetMs: 0,
  syncedRegion: null,
};

const { getAccount, updateSettings, setDevice, claimPurchase } = api.endpoints;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    filmSortChanged(state, { payload }: PayloadAction<FilmSort>) {
      state.filmSort = payload;
    },
    /** The Feed shares every sort of the Library except "added". */
    librarySortChanged(state, { payload }: PayloadAction<FilmSort | 'added'>) {
      state.isLibrarySortedByAddition = payload === 'added';
      if (payload !== 'added') state.filmSort = payload;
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
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    regionSynced(
      state,
      { payload }: PayloadAction<SettingsState['syncedRegion']>,
    ) {
      state.syncedRegion = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, state => {
        state.isDeviceRegistered = false;
      })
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
      .addMatcher(setDevice.matchFulfilled, (state, { meta }) => {
        state.isDeviceRegistered = meta.arg.originalArgs !== null;
      }),
});

export const {
  filmSortChanged,
  librarySortChanged,
  searchRecorded,
  recentSearchesCleared,
  permissionPromptSeen,
  clockOffsetMeasured,
  regionSynced,
} = settingsSlice.actions;
