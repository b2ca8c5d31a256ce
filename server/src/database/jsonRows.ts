import { type RawBuilder, sql } from 'kysely';
import type { Database } from './connection';

/** Loads the rows of `query` as one JSON value, which parses faster than many small cells. Times are strings. */
export async function loadJsonRows<Row>(db: Database, query: RawBuilder<Row>) {
  const { rows } = await sql<{ items: Row[] | null }>`
    select json_agg(item) as items from (${query}) item
  `.execute(db);
  return rows[0]?.items ?? [];
}
