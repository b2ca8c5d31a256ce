import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ImportRun, StagedFile, TableName, TargetTable } from '../types';
import { insertChangedIds, TARGET_TYPES } from './changedIds';
import { getStagingTable } from './fragments';

function selectRemovedIds(table: TableName) {
  return sql`(select id from ${getStagingTable(table)} where remove)`;
}

/** Marks as changed the rows of `linked` that `linkTable` joins to a removed row of `removed`. */
function insertUnlinkedIds(
  removed: TargetTable,
  linkTable: string,
  linked: TargetTable,
) {
  const getIdColumn = (table: TargetTable) =>
    sql.id(`${TARGET_TYPES[table]}_id`);
  return insertChangedIds(
    linked,
    sql`
      select ${getIdColumn(linked)} from ${sql.table(linkTable)}
      where ${getIdColumn(removed)} in ${selectRemovedIds(removed)}`,
  );
}

const UNLIST_REMOVED_STUDIOS = sql`
  update films set studio_ids = (
    select array_agg(studio_id order by ordinality)
    from unnest(studio_ids) with ordinality as listed (studio_id)
    where studio_id not in ${selectRemovedIds('studios')}
  )
  where id in (select film_id from film_studios where studio_id in ${selectRemovedIds('studios')})`;

/** The history follows the earliest date of each film, country and type. */
function insertDateChanges(now: Date) {
  return sql`
    insert into release_date_changes (film_id, country, type, previous_date, date, changed_at)
    select film_id, country, type, stored.date, staged.date, ${now}
    from staged_release_dates staged
    left join release_dates stored using (film_id, country, type, ordinal)
    where ordinal = 1 and staged.date is distinct from stored.date
    order by line`;
}

function listStatements(file: StagedFile, now: Date) {
  switch (file.table.name) {
    case 'people':
      return [insertUnlinkedIds('people', 'credits', 'films')];
    case 'studios':
      return [
        insertUnlinkedIds('studios', 'film_studios', 'films'),
        UNLIST_REMOVED_STUDIOS,
      ];
    case 'films':
      return [
        insertUnlinkedIds('films', 'credits', 'people'),
        insertUnlinkedIds('films', 'film_studios', 'studios'),
      ];
    case 'release_dates':
      return [insertDateChanges(now)];
    default:
      return [];
  }
}

/** Writes what `file` changes in other tables. It reads rows that applying `file` replaces. */
export async function applySideEffects(run: ImportRun, file: StagedFile) {
  for (const statement of listStatements(file, run.now)) {
    await statement.execute(run.transaction);
  }
}

export async function deleteOrphanedUserRows(
  transaction: Database,
  { table }: StagedFile,
) {
  const target = table.keys.id?.idOf;
  if (!target) return;
  await sql`
    delete from follows
    where target_type = ${TARGET_TYPES[target]} and target_id in ${selectRemovedIds(target)}
  `.execute(transaction);
  if (target !== 'films') return;
  await sql`delete from film_states where film_id in ${selectRemovedIds(target)}`.execute(
    transaction,
  );
}
