import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type {
  ChangeCounts,
  ImportRun,
  StagedFile,
  TableSchema,
} from '../types';
import { insertChangedIds } from './changedIds';
import {
  getStagingTable,
  listColumns,
  matchKey,
  matchNewKey,
} from './fragments';
import { applySideEffects } from './sideEffects';
import { analyzeIfLarge, countRows } from './statistics';

function deleteRows({ table }: StagedFile) {
  return sql`
    delete from ${sql.table(table.name)} stored using ${getStagingTable(table.name)} staged
    where staged.remove and ${matchKey(table)}`;
}

function updateRows({ table, valueColumns }: StagedFile) {
  const stagedValues = sql`row(${listColumns(valueColumns, 'staged')})`;
  return sql`
    update ${sql.table(table.name)} stored set (${listColumns(valueColumns)}) = ${stagedValues}
    from ${getStagingTable(table.name)} staged
    where not staged.remove and ${matchKey(table)}
      and row(${listColumns(valueColumns, 'stored')}) is distinct from ${stagedValues}`;
}

// "offset 0" keeps the sort above the join, so that the join never rescans the growing table.
function insertRows({ table, valueColumns }: StagedFile) {
  const keys = Object.keys(table.keys);
  const columns = listColumns([...keys, ...valueColumns]);
  return sql`
    insert into ${sql.table(table.name)} as stored (${columns})
    select * from (
      select ${columns} from ${getStagingTable(table.name)} staged
      where not remove and ${matchNewKey(table)} offset 0
    ) added
    order by ${listColumns(keys)}`;
}

/** Runs `statement`, records the ids in the keys of its rows as changed, and counts the rows. */
async function writeRows(
  transaction: Database,
  table: TableSchema,
  statement: RawBuilder<unknown>,
) {
  const recordings = Object.entries(table.keys).flatMap(([column, { idOf }]) =>
    idOf
      ? sql`${sql.id(`recorded_${idOf}`)} as (${insertChangedIds(idOf, sql`select ${sql.id(column)} from written`)})`
      : [],
  );
  const { rows } = await sql<{ count: number }>`
    with written as (${statement} returning ${listColumns(Object.keys(table.keys), 'stored')}),
    ${sql.join(recordings)}
    select count(*)::int from written
  `.execute(transaction);
  return rows[0]?.count ?? 0;
}

/** Makes the stored rows equal to the staged rows of `file`. */
export async function applyFile(
  run: ImportRun,
  file: StagedFile,
): Promise<ChangeCounts> {
  const { transaction } = run;
  const { table, valueColumns } = file;
  run.reportProgress(`Saving ${file.name}`);
  await applySideEffects(run, file);
  const removed = await writeRows(transaction, table, deleteRows(file));
  const updated =
    valueColumns.length > 0
      ? await writeRows(transaction, table, updateRows(file))
      : 0;
  const added = await writeRows(transaction, table, insertRows(file));

  const changedCount = added + updated + removed;
  await analyzeIfLarge(transaction, changedCount, [table.name]);
  const rowCount = await countRows(transaction, getStagingTable(table.name));
  return { added, updated, removed, unchanged: rowCount - changedCount };
}
