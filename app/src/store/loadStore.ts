import { feedSchema, librarySchema } from '@forereel/core';
import type { Services } from '@/services/types';
import { createStore, type Thunk } from '.';
import { api } from './api';
import { restoreSession } from './authentication';
import { selectFeed } from './selectors';
import { feedPreviewEnded, selectIsPreviewActive } from './slices/feedPreview';
import { outboxLoaded } from './slices/outbox';
import { migrateDatabase } from './storage/migrations';
import { updateToday } from './sync';

/** Lets the Feed draw without a skeleton, and gives stored pages the lists to be checked against. */
function restoreLists(userId: string): Thunk {
  return async (dispatch, _getState, { storage }) => {
    const [outbox, library, feed] = await Promise.all([
      storage.outbox.list(userId),
      storage.responses.get(userId, '/library', librarySchema),
      storage.responses.get(userId, '/feed', feedSchema),
    ]);
    dispatch(outboxLoaded(outbox));
    if (!library || !feed) return;
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getLibrary', arg: undefined, value: library },
        { endpointName: 'getFeed', arg: undefined, value: feed },
      ]),
    );
  };
}

/** Replaces the feed preview with the user's stored lists, unless that has been done. */
export function endFeedPreview(): Thunk {
  return async (dispatch, getState) => {
    if (!selectIsPreviewActive(getState())) return;
    const { userId } = getState().session;
    if (userId) await dispatch(restoreLists(userId));
    dispatch(feedPreviewEnded());
  };
}

async function openMigratedDatabase(services: Services) {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  return database;
}

/** Resolves to a store that holds everything the first screen needs from the device. */
export async function loadStore(services: Services) {
  // Statements of their own, so that SQLite and the keychain start before the store's modules load.
  const openingDatabase = openMigratedDatabase(services);
  const readingToken = services.tokenStore.get();
  const [store, token] = await Promise.all([
    createStore(services, openingDatabase),
    readingToken,
  ]);
  store.dispatch(updateToday());
  await store.dispatch(restoreSession(token));
  const hasPreviewRows = selectFeed(store.getState()).coming_soon.length > 0;
  if (!hasPreviewRows) await store.dispatch(endFeedPreview());
  return store;
}
