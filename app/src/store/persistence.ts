import type { Account } from '@forereel/core';
import type { Reducer } from '@reduxjs/toolkit';
import pickBy from 'lodash/pickBy';
import {
  createMigrate,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import type { ZodObject } from 'zod';
import type { Storage } from './storage';

type StoredSlice = PersistedState & { account?: Account | null };

/** Entry N upgrades a slice to version N. Released entries must not change. */
const MIGRATIONS = {
  2(state?: StoredSlice) {
    if (!state?.account) return state;
    const settings = {
      ...state.account.settings,
      reminder_days: [30, 7, 1, 0],
      us_reminders: true,
      services: [],
    };
    return { ...state, account: { ...state.account, settings } };
  },
};

/** Persists the fields of `slice` that `schema` names. One that is read back invalid takes its initial value. */
export function persistSlice<State>(
  storage: Storage,
  slice: { name: string; reducer: Reducer<State> },
  schema: ZodObject,
) {
  const isValidField = (value: unknown, name: string) =>
    schema.shape[name]?.safeParse(value).success;
  return persistReducer(
    {
      key: slice.name,
      storage: storage.persistedState,
      whitelist: Object.keys(schema.shape),
      version: 2,
      async migrate(state, version) {
        const upgraded = await createMigrate(MIGRATIONS)(state, version);
        return pickBy(upgraded, isValidField) as PersistedState;
      },
      // On a timeout redux-persist would overwrite the stored state with the initial one.
      timeout: 0,
    },
    slice.reducer,
  );
}
