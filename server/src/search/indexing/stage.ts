import type { TargetType } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { analyzeEntry } from './analyze';
import type { SourceRow } from './sources';

const BATCH_SIZE = 2000;

async function* readBatches(
  transaction: Database,
  query: RawBuilder<SourceRow>,
) {
  await sql`declare search_source no scroll cursor for ${query}`.execute(
    transaction,
  );
  for (;;) {
    const { rows } =
      await sql<SourceRow>`fetch ${sql.lit(BATCH_SIZE)} from search_source`.execute(
        transaction,
      );
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close search_source`.execute(transaction);
}

/**
 * Fills staged_search_entries with the rows of `query` that differ from search_entries,
 * and returns their count. A removed row is staged with no terms.
 */
export async function stageEntries(
  transaction: Database,
  type: TargetType,
  query: RawBuilder<SourceRow>,
) {
  let stagedCount = 0;
  for await (const rows of readBatches(transaction, query)) {
    const entries = rows.map(({ names, year = null, ...columns }) => ({
      target_type: type,
      ...columns,
      ...analyzeEntry(type, names, year),
    }));
    const { numAffectedRows } = await sql`
      insert into staged_search_entries
      select * from jsonb_to_recordset(${JSON.stringify(entries)}) staged (
        target_type target_type, target_id text, popularity float8, document text, terms text[],
        roles credit_role[], known_for_film_id text, fragments text[]
      )
      where not exists (
        select from search_entries entry
        where entry.target_id = staged.target_id and entry.target_type = staged.target_type
          and (entry.popularity, entry.document, entry.terms, entry.roles, entry.known_for_film_id)
            is not distinct from
            (staged.popularity, staged.document, staged.terms, staged.roles, staged.known_for_film_id)
        offset 0
      )
    `.execute(transaction);
    stagedCount += Number(numAffectedRows);
  }
  return stagedCount;
}
