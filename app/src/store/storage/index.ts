import attempt from 'lodash/attempt';
import once from 'lodash/once';
import type { ZodType } from 'zod';
import type { SqliteDatabase } from '@/services/types';
import { createSerialQueue } from '../serialQueue';
import type { QueuedWrite } from '../writes';

const MAX_CACHED_RESPONSES = 2000;

/** A response body with the epoch milliseconds at which it arrived, and the country that it is for. */
export type Fetched<Body = object> = Body & {
  fetched_at: number;
  country?: string;
};

interface OutboxRow {
  id: string;
  updated_at: string;
  write: string;
  is_sent: number;
  is_reported: number;
}

export function createStorage(openingDatabase: Promise<SqliteDatabase>) {
  // expo-sqlite may run concurrent calls in any order.
  const enqueueStatement = createSerialQueue();

  async function runWrite(source: string, ...parameters: string[]) {
    await enqueueStatement(async () =>
      (await openingDatabase).runAsync(source, parameters),
    );
  }

  async function selectRows<Row>(source: string, ...parameters: string[]) {
    // Waits for earlier writes, but not for other reads.
    const database = await enqueueStatement(() => openingDatabase);
    return database.getAllAsync<Row>(source, parameters);
  }

  /** The slices as read at launch, without those that have been written since. */
  const getLoadedSlices = once(async () => {
    const rows = await selectRows<{ key: string; value: string }>(
      'select key, value from persisted_state',
    );
    return new Map(rows.map(({ key, value }) => [key, value]));
  });

  return {
    /** The storage engine of redux-persist. */
    persistedState: {
      getItem: async (key: string) =>
        (await getLoadedSlices()).get(key) ?? null,
      async setItem(key: string, value: string) {
        const loadedSlices = await getLoadedSlices();
        // redux-persist writes each slice back as soon as it is loaded, which would hold up the launch.
        if (loadedSlices.get(key) === value) return;
        loadedSlices.delete(key);
        await runWrite(
          'replace into persisted_state values (?, ?)',
          key,
          value,
        );
      },
      removeItem: (key: string) =>
        runWrite('delete from persisted_state where key = ?', key),
    },

    responses: {
      /** Resolves to null for a body that does not match `schema`, such as one from an older build. */
      async get<Body extends object>(
        userId: string,
        url: string,
        schema: ZodType<Body>,
      ) {
        const [row] = await selectRows<{ body: string }>(
          'select body from cached_responses where user_id = ? and url = ?',
          userId,
          url,
        );
        const body = row && attempt(JSON.parse, row.body);
        return schema.safeParse(body).success ? (body as Fetched<Body>) : null;
      },
      set: (userId: string, url: string, body: Fetched) =>
        runWrite(
          'replace into cached_responses values (?, ?, ?)',
          userId,
          url,
          JSON.stringify(body),
        ),
      remove: (userId: string, url: string) =>
        runWrite(
          'delete from cached_responses where user_id = ? and url = ?',
          userId,
          url,
        ),
      clear: (userId: string) =>
        runWrite('delete from cached_responses where user_id = ?', userId),
      // A replaced row gets a new rowid, so the lowest ones were fetched longest ago.
      prune: () =>
        runWrite(`delete from cached_responses where rowid in (
          select rowid from cached_responses order by rowid desc limit -1 offset ${MAX_CACHED_RESPONSES}
        )`),
    },

    outbox: {
      async list(userId: string): Promise<QueuedWrite[]> {
        const rows = await selectRows<OutboxRow>(
          'select * from outbox where user_id = ? and json_valid(write) order by position',
          userId,
        );
        return rows.map(row => ({
          id: row.id,
          updatedAt: row.updated_at,
          write: JSON.parse(row.write),
          isSent: row.is_sent === 1,
          isReported: row.is_reported === 1,
        }));
      },
      add: (userId: string, { id, updatedAt, write }: QueuedWrite) =>
        runWrite(
          'insert into outbox (user_id, id, updated_at, write) values (?, ?, ?, ?)',
          userId,
          id,
          updatedAt,
          JSON.stringify(write),
        ),
      markSent: (id: string) =>
        runWrite('update outbox set is_sent = 1 where id = ?', id),
      markReported: (id: string) =>
        runWrite('update outbox set is_reported = 1 where id = ?', id),
      remove: (ids: string[]) =>
        runWrite(
          'delete from outbox where id in (select value from json_each(?))',
          JSON.stringify(ids),
        ),
      clear: (userId: string) =>
        runWrite('delete from outbox where user_id = ?', userId),
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;
