import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';

type Context = Pick<ServerContext, 'db' | 'config'>;

type Loader<Value> = (
  context: Context,
  viewer: Viewer,
  ids: string[],
) => Promise<Value[]>;

/**
 * Returns a loader that asks `loadValues` only for the ids that it lacks, and answers in the order
 * of `ids`. A value may depend on the catalogue and the viewer's country and day, which are its key.
 */
export function createCatalogueCache<Value extends { id: string }>(
  options: LRUCache.Options<string, Value, unknown>,
  loadValues: Loader<Value>,
): Loader<Value> {
  const caches = new WeakMap<Database, LRUCache<string, Value>>();

  return async (context, viewer, ids) => {
    const cache = caches.get(context.db) ?? new LRUCache(options);
    caches.set(context.db, cache);
    const keyPrefix = `${viewer.catalogueVersion} ${viewer.country} ${viewer.today} `;
    const values = new Map(ids.map(id => [id, cache.get(keyPrefix + id)]));
    const missingIds = ids.filter(id => !values.get(id));
    if (missingIds.length > 0) {
      for (const value of await loadValues(context, viewer, missingIds)) {
        values.set(value.id, value);
        cache.set(keyPrefix + value.id, value);
      }
    }
    return ids.flatMap(id => values.get(id) ?? []);
  };
}
