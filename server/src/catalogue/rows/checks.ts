// Each query selects the line, column and cause of the staged rows that fail a check.
import { type RawBuilder, sql } from 'kysely';
import type { StagedFile, TargetTable } from '../types';
import { TARGET_TYPES } from './changedIds';
import { getStagingTable, matchNewKey } from './fragments';

export function selectIncompleteRows({ table }: StagedFile, column: string) {
  return sql`
    select line, ${column} as column,
      'no stored row has this key, and a new row needs this column' as cause
    from ${getStagingTable(table.name)} staged
    where not remove and ${matchNewKey(table)}`;
}

export function selectMissingMedia({ table }: StagedFile, column: string) {
  const path = sql.id('staged', column);
  return sql`
    select line, ${column} as column,
      format('"%s" is neither under media/ nor imported earlier', ${path}) as cause
    from ${getStagingTable(table.name)} staged
    where ${path} is not null
      and not exists (select from staged_media where path = ${path})
      and not exists (select from media_files where path = ${path})`;
}

/** `references` has the columns line, remove and id. */
function* selectInvalidReferences(
  references: RawBuilder<unknown>,
  column: string,
  target: TargetTable,
  files: StagedFile[],
) {
  const stagedTargets = files.some(file => file.table.name === target)
    ? getStagingTable(target)
    : sql`(select 0 as line, false as remove, '' as id where false)`;
  yield sql`
    select line, ${column} as column, format('unknown %s id "%s"', ${TARGET_TYPES[target]}::text, id) as cause
    from (${references}) reference
    where not exists (select from ${stagedTargets} target where target.id = reference.id)
      and not exists (select from ${sql.table(target)} target where target.id = reference.id)`;
  yield sql`
    select reference.line, ${column} as column, format(
      case when target.line is null then '"%s" is not in %s.csv, so the snapshot removes it'
      else '"%s" is removed by %s.csv' end,
      id, ${target}::text
    ) as cause
    from (${references}) reference join ${stagedTargets} target using (id)
    where target.remove and not reference.remove`;
}

export function selectInvalidIds(
  file: StagedFile,
  column: string,
  target: TargetTable,
  files: StagedFile[],
) {
  const targetFile = files.find(other => other.table.name === target);
  // The ids of a partly read file are unknown, so any reference to it may be valid.
  if (targetFile === file || targetFile?.isComplete === false) return [];

  const id = file.table.values[column]?.idsOf
    ? sql`unnest(${sql.id(column)})`
    : sql.id(column);
  const references = sql`select line, remove, ${id} as id from ${getStagingTable(file.table.name)}`;
  return selectInvalidReferences(references, column, target, files);
}

/** A stored merge is not checked again, so that a file can repeat it after its target has gone. */
export function selectInvalidMergeTargets(
  target: TargetTable,
  files: StagedFile[],
) {
  const references = sql`
    select line, false as remove, new_id as id
    from ${getStagingTable(target)} join new_merges on target_type = ${TARGET_TYPES[target]} and old_id = id`;
  return selectInvalidReferences(references, 'merged_into', target, files);
}

export function selectUnmatchedRemovals({ table }: StagedFile) {
  return sql`
    select line, 'id' as column, format('no stored row has the id "%s" to remove', id) as cause
    from ${getStagingTable(table.name)} staged
    where remove and merged_into is null and ${matchNewKey(table)}`;
}
