import { sql } from 'kysely';
import { redirectStoredRows } from '../merges/redirect';
import type { ImportRun, StagedFile, TargetTable } from '../types';
import { insertChangedIds, TARGET_TYPES } from './changedIds';
import { getStagingTable } from './fragments';

/** For each table, the tables whose rows are related to its own, and through which table. */
const RELATIONS: Record<
  TargetTable,
  [related: TargetTable, joinTable: string][]
> = {
  people: [['films', 'credits']],
  studios: [['films', 'film_studios']],
  films: [
    ['people', 'credits'],
    ['studios', 'film_studios'],
  ],
};

/** Marks as changed the targets of merges, and what is related to them or to a removed row. */
function* insertRelatedIds(target: TargetTable) {
  const getIdColumn = (table: TargetTable) =>
    sql.id(`${TARGET_TYPES[table]}_id`);
  const mergeTargetIds = sql`select new_id from new_merges where target_type = ${TARGET_TYPES[target]}`;
  yield insertChangedIds(target, mergeTargetIds);
  for (const [related, joinTable] of RELATIONS[target]) {
    yield insertChangedIds(
      related,
      sql`
        select ${getIdColumn(related)} from ${sql.table(joinTable)}
        where ${getIdColumn(target)} in (select id from ${getStagingTable(target)} where remove union all ${mergeTargetIds})`,
    );
  }
}

const UNLIST_REMOVED_STUDIOS = sql`
  with removed as (select id from staged_studios where remove)
  update films set studio_ids = (
    select array_agg(studio_id order by ordinality)
    from unnest(studio_ids) with ordinality as listed (studio_id)
    where studio_id not in (select id from removed)
  )
  where id in (select film_id from film_studios join removed on studio_id = removed.id)`;

/** Updates what refers to the rows that `file` is about to remove or merge. */
export async function applySideEffects(run: ImportRun, file: StagedFile) {
  const target = file.table.keys.id?.idOf;
  if (!target) return;
  const statements = [...insertRelatedIds(target)];
  if (file.hasMergeColumn) statements.push(...redirectStoredRows(target));
  if (target === 'studios') statements.push(UNLIST_REMOVED_STUDIOS);
  for (const statement of statements) await statement.execute(run.transaction);
}
