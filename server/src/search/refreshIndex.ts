import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { applyStagedEntries } from './indexing/apply';
import { SOURCES } from './indexing/sources';
import { stageEntries } from './indexing/stage';

/** From this many changed entries, the planner's statistics cannot wait for autovacuum. */
const ANALYZE_THRESHOLD = 5000;

/** Updates derived data for the temporary tables changed_films, changed_people and changed_studios. */
export async function refreshSearchIndex(transaction: Database) {
  await sql`
    -- Each source's cursor is read to its end, so it needs the cheapest plan, not the fastest start.
    set local cursor_tuple_fraction = 1;

    create temporary table staged_search_entries (like search_entries, fragments text[]) on commit drop
  `.execute(transaction);

  for (const { type, query } of SOURCES) {
    const stagedCount = await stageEntries(transaction, type, query);
    if (stagedCount > 0) await applyStagedEntries(transaction);
    if (stagedCount >= ANALYZE_THRESHOLD) {
      await sql`
        analyze search_entries (target_type, target_id, popularity), search_postings (target_type, term, target_id), search_words
      `.execute(transaction);
    }
  }
}
