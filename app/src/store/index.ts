import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { z } from 'zod';
import type { Services, SqliteDatabase } from '@/services/types';
import { api } from './api';
import { createListeners } from './listeners';
import { persistSlice } from './persistence';
import type { RequestDependencies } from './request';
import { selectCountry, selectIsOutdatedPage } from './selectors';
import { createSerialQueue, type SerialQueue } from './serialQueue';
import {
  blockedFollowsSlice,
  blockedFollowsStateSchema,
} from './slices/blockedFollows';
import { deviceSlice } from './slices/device';
import { feedPreviewSchema, feedPreviewSlice } from './slices/feedPreview';
import { outboxSlice } from './slices/outbox';
import { overlaysSlice } from './slices/overlays';
import { purchaseSlice, purchaseStateSchema } from './slices/purchase';
import { sessionSlice } from './slices/session';
import { settingsSlice, settingsStateSchema } from './slices/settings';
import { signInSlice, signInStateSchema } from './slices/signIn';
import { createStorage, type Storage } from './storage';

export interface ThunkDependencies extends RequestDependencies {
  /** Keeps the outbox's drains, and so its writes, in order. */
  enqueueDrain: SerialQueue;
  /** The drain that has yet to start, which later callers share. */
  waitingDrain?: Promise<boolean>;
  lastWriteTime?: string;
  /** The key of the row that a tap has just removed. */
  removedRowKey?: string;
  /** Resolves once the persisted slices are in SQLite. */
  flushState(): Promise<unknown>;
}

function createReducer(storage: Storage) {
  return combineReducers({
    session: persistSlice(
      storage,
      sessionSlice,
      z.object({ userId: z.string().nullable() }),
    ),
    settings: persistSlice(storage, settingsSlice, settingsStateSchema),
    signIn: persistSlice(storage, signInSlice, signInStateSchema),
    purchase: persistSlice(storage, purchaseSlice, purchaseStateSchema),
    blockedFollows: persistSlice(
      storage,
      blockedFollowsSlice,
      blockedFollowsStateSchema,
    ),
    feedPreview: persistSlice(storage, feedPreviewSlice, feedPreviewSchema),
    device: deviceSlice.reducer,
    outbox: outboxSlice.reducer,
    overlays: overlaysSlice.reducer,
    api: api.reducer,
  });
}

/** Builds the store while SQLite opens, and resolves to it once its persisted slices are loaded. */
export async function createStore(
  services: Services,
  openingDatabase: Promise<SqliteDatabase>,
) {
  const storage = createStorage(openingDatabase);
  const dependencies: ThunkDependencies = {
    services,
    storage,
    enqueueRequest: createSerialQueue(),
    enqueueDrain: createSerialQueue(),
    getCountry: () => selectCountry(store.getState()),
    isOutdatedPage: page => selectIsOutdatedPage(store.getState(), page),
    flushState: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: createReducer(storage),
    middleware: getDefaultMiddleware =>
      // Both checks walk every cached response on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(createListeners(), api.middleware),
  });
  // redux-persist would take a database that fails to open for an empty one.
  await openingDatabase;
  let persistor: Persistor;
  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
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
