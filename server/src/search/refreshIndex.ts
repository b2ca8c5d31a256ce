import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';
import { SOURCES } from './indexing/sources';

/** From this many changed entries, the planner's statistics cannot wait for autovacuum. */
const ANALYZE_THRESHOLD = 1000;

/** Imports run one at a time, so revisions commit in order. */
const NEXT_REVISION = sql`(select coalesce(max(revision), 0) + 1 from search_revisions)`;

const VALUE_COLUMNS = [
  'names',
  'year',
  'popularity',
  'professions',
  'known_for_film_id',
];

function listColumns(prefix = '') {
  return sql.join(VALUE_COLUMNS.map(column => sql.ref(prefix + column)));
}

async function storeEntries(
  transaction: Database,
  { type, query }: (typeof SOURCES)[number],
) {
  const isSameTarget = sql`entry.target_id = source.target_id and entry.target_type = ${sql.lit(type)}`;
  const { rows } = await sql<{ count: number }>`
    with source as (${query}),
    updated as (
      update search_entries entry
      set (revision, ${listColumns()}) = (${NEXT_REVISION}, ${listColumns('source.')})
      from source
      where ${isSameTarget} and (${listColumns('entry.')}) is distinct from (${listColumns('source.')})
      returning 1
    ),
    inserted as (
      insert into search_entries (revision, target_type, target_id, ${listColumns()})
      select ${NEXT_REVISION}, ${sql.lit(type)}, target_id, ${listColumns()} from source
      where not exists (select from search_entries entry where ${isSameTarget})
      order by target_id
      returning 1
    )
    select ((select count(*) from updated) + (select count(*) from inserted))::int as count
  `.execute(transaction);
  return rows[0]?.count ?? 0;
}

/**
 * Updates the entries of the temporary tables changed_films, changed_people and changed_studios,
 * and returns how many differed.
 */
export async function refreshSearchIndex(transaction: Database) {
  let changedCount = 0;
  for (const source of SOURCES) {
    const count = await storeEntries(transaction, source);
    changedCount += count;
    if (count >= ANALYZE_THRESHOLD) {
      await sql`analyze search_entries (target_type, target_id, popularity, revision)`.execute(
        transaction,
      );
    }
  }
  if (changedCount > 0) {
    await sql`insert into search_revisions values (${NEXT_REVISION})`.execute(
      transaction,
    );
  }
  return changedCount;
}

async function hasRevision(db: Database) {
  const revisions = await db
    .selectFrom('search_revisions')
    .select('revision')
    .limit(1)
    .execute();
  return revisions.length > 0;
}

/**
 * Derives every entry from the catalogue again, and returns their count. Servers then reload.
 * With `isMissingOnly` it does so only if search_revisions is empty, which is how a migration asks for it.
 */
export async function rebuildSearchIndex(
  db: Database,
  { isMissingOnly = false } = {},
) {
  if (isMissingOnly && (await hasRevision(db))) return 0;
  return db.transaction().execute(async transaction => {
    await sql`set local statement_timeout = 0; set local lock_timeout = 0; set local work_mem = '128MB'`.execute(
      transaction,
    );
    await acquireLock(transaction, 'catalogueImport');
    // Another server may have held the lock for the same reason.
    if (isMissingOnly && (await hasRevision(transaction))) return 0;
    await sql`
      delete from search_entries;
      delete from search_revisions;
      insert into search_revisions values (0);
      create temporary table changed_films on commit drop as select id as film_id from films;
      create temporary table changed_people on commit drop as select id as person_id from people;
      create temporary table changed_studios on commit drop as select id as studio_id from studios;
      analyze changed_films, changed_people, changed_studios
    `.execute(transaction);
    return refreshSearchIndex(transaction);
  });
}
