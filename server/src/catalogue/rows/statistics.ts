import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';

const LARGE_CHANGE_ROW_COUNT = 1000;

/** `source` is all that follows FROM. */
export async function countRows(
  transaction: Database,
  source: RawBuilder<unknown>,
) {
  const { rows } = await sql<{ count: number }>`
    select count(*)::int from ${source}
  `.execute(transaction);
  return rows[0]?.count ?? 0;
}

/** Autovacuum cannot see uncommitted rows, and the next steps need statistics to plan with. */
export async function analyzeIfLarge(
  transaction: Database,
  changedRowCount: number,
  tables: string[],
) {
  if (changedRowCount < LARGE_CHANGE_ROW_COUNT) return;
  await sql`analyze ${sql.join(tables.map(table => sql.table(table)))}`.execute(
    transaction,
  );
}
