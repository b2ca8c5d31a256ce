import { sql } from 'kysely';
import type { ServerContext } from '../context';

const MIN_GROWTH_ROW_COUNT = 1000;

/**
 * A plan that was cached while a table was small scans all of it, until the table is
 * analyzed. Autovacuum takes up to a minute to do that, so this analyzes those that have doubled.
 */
export async function analyzeGrownTables({ db }: ServerContext) {
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_class
    where relkind = 'r' and relnamespace = current_schema::regnamespace
      and pg_stat_get_live_tuples(oid) > 2 * reltuples + ${MIN_GROWTH_ROW_COUNT}
  `.execute(db);
  for (const { relname } of rows) {
    await sql`analyze (skip_locked) ${sql.table(relname)}`.execute(db);
  }
}
