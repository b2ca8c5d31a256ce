import { type RawBuilder, sql } from 'kysely';
import { TARGET_TYPES } from '../rows/changedIds';
import { getStagingTable, listColumns } from '../rows/fragments';
import { TABLE_SCHEMAS } from '../tables';
import type { StagedFile, TargetTable } from '../types';

/**
 * Moves the rows of `rows` from merged ids to their new ones. Where several ids have rows
 * for one key, the new id's own win, or else those of one old id; the others stay behind.
 */
function moveRows(
  rows: RawBuilder<unknown>,
  keys: string[],
  target: TargetTable,
  merges: 'merged_ids' | 'new_merges',
) {
  const idColumn = `${TARGET_TYPES[target]}_id`;
  const id = sql.id(idColumn);
  const otherKeys = keys.filter(key => key !== idColumn);
  const listOtherKeys = (alias: string) => listColumns(otherKeys, alias);
  return sql`
    update ${rows} moved set ${id} = chosen.new_id
    from (
      select new_id, ${listOtherKeys('candidate')}, min(old_id) as old_id
      from ${rows} candidate
      join ${sql.table(merges)} on target_type = ${TARGET_TYPES[target]} and old_id = ${id}
      where not exists (
        select from ${rows} own where (own.${id}, ${listOtherKeys('own')}) = (new_id, ${listOtherKeys('candidate')})
      )
      group by new_id, ${listOtherKeys('candidate')}
    ) chosen
    where (moved.${id}, ${listOtherKeys('moved')}) = (chosen.old_id, ${listOtherKeys('chosen')})`;
}

function replaceStudioIds(films: RawBuilder<unknown>) {
  return sql`
    update ${films} set studio_ids = array(
      select coalesce(new_id, studio_id)
      from unnest(studio_ids) with ordinality as listed (studio_id)
      left join merged_ids on target_type = 'studio' and old_id = studio_id
      group by 1 order by min(ordinality)
    )
    where id in (
      select id from ${films}, unnest(studio_ids) as studio_id, merged_ids
      where target_type = 'studio' and old_id = studio_id
    )`;
}

/** The key columns of `file` that hold ids of other tables. */
function listReferenceKeys({ table }: StagedFile) {
  return Object.entries(table.keys).flatMap(([column, { idOf }]) =>
    idOf && idOf !== table.name ? { column, target: idOf } : [],
  );
}

/** Deletes and selects the removals under a merged id, which may only be meant to tidy the duplicate. */
export function skipMergedRemovals(file: StagedFile) {
  return listReferenceKeys(file).map(
    ({ column, target }) => sql`
      with skipped as (
        delete from ${getStagingTable(file.table.name)} using merged_ids
        where remove and target_type = ${TARGET_TYPES[target]} and old_id = ${sql.id(column)}
        returning line, old_id, new_id
      )
      select line, ${column} as column,
        format('"%s" is merged into "%s", and a removal needs the new id; row skipped', old_id, new_id) as cause
      from skipped`,
  );
}

/** The statements that make the staged rows of `file` refer to new ids in place of merged ones. */
export function* redirectStagedRows(file: StagedFile) {
  const { name, keys } = file.table;
  const rows = getStagingTable(name);
  if (file.valueColumns.includes('studio_ids')) yield replaceStudioIds(rows);
  for (const { column, target } of listReferenceKeys(file)) {
    yield moveRows(rows, Object.keys(keys), target, 'merged_ids');
    yield sql`
      delete from ${rows} using merged_ids
      where target_type = ${TARGET_TYPES[target]} and old_id = ${sql.id(column)}`;
  }
}

/** The statements that give each row of `target` what it lacks of those just merged into it. */
export function* redirectStoredRows(target: TargetTable) {
  if (target === 'studios') yield replaceStudioIds(sql.table('films'));
  for (const { name, keys } of TABLE_SCHEMAS) {
    if (!(`${TARGET_TYPES[target]}_id` in keys)) continue;
    const tables =
      name === 'release_dates' ? [name, 'release_date_changes'] : [name];
    for (const table of tables) {
      yield moveRows(sql.table(table), Object.keys(keys), target, 'new_merges');
    }
  }
}
