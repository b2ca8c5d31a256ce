import {
  combineReducers,
  configureStore,
  isFulfilled,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Services } from '@/services/types';
import { api } from './api';
import type { RequestMeta, StoreDependencies } from './request';
import { deviceSlice } from './slices/device';
import { outboxSlice } from './slices/outbox';
import { overlaysSlice } from './slices/overlays';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { createStorage, type Storage } from './storage';
import { migrateDatabase } from './storage/migrations';

interface ThunkDependencies extends StoreDependencies {
  /** The latest outbox drain. Each new one waits for it, which keeps writes in order. */
  lastDrain: Promise<void>;
}

interface QueryActionMeta {
  baseQueryMeta?: RequestMeta;
  arg: { endpointName: keyof typeof api.endpoints; originalArgs: never };
}

function createReducer(storage: Storage) {
  // On a timeout redux-persist would overwrite the stored state with the initial one.
  const options = { storage: storage.persistedState, version: 1, timeout: 0 };
  return combineReducers({
    session: persistReducer(
      { ...options, key: 'session', whitelist: ['userId'] },
      sessionSlice.reducer,
    ),
    settings: persistReducer(
      { ...options, key: 'settings', blacklist: ['pendingUpdates'] },
      settingsSlice.reducer,
    ),
    device: deviceSlice.reducer,
    outbox: outboxSlice.reducer,
    overlays: overlaysSlice.reducer,
    api: api.reducer,
  });
}

/** Follows every answer from the SQLite cache with a request to the server. */
const revalidateCachedQueries: Middleware = store => next => action => {
  const result = next(action);
  if (isFulfilled(action)) {
    const { baseQueryMeta, arg } = action.meta as QueryActionMeta;
    if (baseQueryMeta?.isFromCache) {
      const refetch = api.endpoints[arg.endpointName].initiate(
        arg.originalArgs,
        { forceRefetch: true, subscribe: false },
      );
      store.dispatch(refetch as unknown as UnknownAction);
    }
  }
  return result;
};

/** Resolves to a store whose persisted slices are loaded. */
export async function createStore(services: Services) {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  const storage = createStorage(database);
  const extraArgument: ThunkDependencies = {
    services,
    storage,
    lastDrain: Promise.resolve(),
  };
  const store = configureStore({
    reducer: createReducer(storage),
    middleware: getDefaultMiddleware =>
      // Both checks walk every cached response on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(revalidateCachedQueries, api.middleware),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}

export type Store = Awaited<ReturnType<typeof createStore>>;
export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
