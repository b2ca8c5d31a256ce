// Each query selects the line, column and cause of the staged rows that fail a check.
import { sql } from 'kysely';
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

export function* selectInvalidIds(
  file: StagedFile,
  column: string,
  target: TargetTable,
  files: StagedFile[],
) {
  const targetFile = files.find(other => other.table.name === target);
  // The ids of a partly read file are unknown, so any reference to it may be valid.
  if (targetFile === file || targetFile?.isComplete === false) return;

  const id = file.table.values[column]?.idsOf
    ? sql`unnest(${sql.id(column)})`
    : sql.id(column);
  const selectReferences = (causeTemplate: string) => sql`
    select line, ${column} as column, format(${causeTemplate}, id) as cause
    from (select line, remove, ${id} as id from ${getStagingTable(file.table.name)}) reference`;
  const stagedTargets = targetFile
    ? getStagingTable(target)
    : sql`(select '' as id, false as remove where false)`;

  yield sql`
    ${selectReferences(`unknown ${TARGET_TYPES[target]} id "%s"`)}
    where not exists (select from ${stagedTargets} target where target.id = reference.id)
      and not exists (select from ${sql.table(target)} target where target.id = reference.id)`;
  yield sql`
    ${selectReferences(`"%s" is removed by ${target}.csv`)}
    where not remove and id in (select id from ${stagedTargets} target where target.remove)`;
}

export function selectUnmatchedRemovals({ table }: StagedFile) {
  return sql`
    select line, 'id' as column, format('no stored row has the id "%s" to remove', id) as cause
    from ${getStagingTable(table.name)} staged
    where remove and ${matchNewKey(table)}`;
}
