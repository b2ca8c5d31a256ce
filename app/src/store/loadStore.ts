import type { Services } from '@/services/types';
import { createStore } from '.';
import { restoreSession } from './authentication';
import { updateToday } from './sync';

/** Resolves to a store that holds everything the first screen needs from the device. */
export async function loadStore(services: Services) {
  const store = await createStore(services);
  store.dispatch(updateToday());
  await store.dispatch(restoreSession());
  return store;
}
