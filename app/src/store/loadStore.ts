import { feedSchema, librarySchema } from '@forereel/core';
import type { Services } from '@/services/types';
import { createStore, type Thunk } from '.';
import { api } from './api';
import { restoreSession } from './authentication';
import { migrateDatabase } from './storage/migrations';
import { updateToday } from './sync';

/** Lets the Feed draw once, without a skeleton, and gives stored pages the lists to be checked against. */
function restoreLists(): Thunk {
  return async (dispatch, getState, { storage }) => {
    const { userId } = getState().session;
    if (!userId) return;
    const [library, feed] = await Promise.all([
      storage.responses.get(userId, '/library', librarySchema),
      storage.responses.get(userId, '/feed', feedSchema),
    ]);
    if (!library || !feed) return;
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getLibrary', arg: undefined, value: library },
        { endpointName: 'getFeed', arg: undefined, value: feed },
      ]),
    );
  };
}

async function openMigratedDatabase(services: Services) {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  return database;
}

/** Resolves to a store that holds everything the first screen needs from the device. */
export async function loadStore(services: Services) {
  // A statement of its own, so that SQLite starts before the store's modules load.
  const openingDatabase = openMigratedDatabase(services);
  const store = await createStore(services, openingDatabase);
  store.dispatch(updateToday());
  await Promise.all([
    store.dispatch(restoreSession()),
    store.dispatch(restoreLists()),
  ]);
  return store;
}
