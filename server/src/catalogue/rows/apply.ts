import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { AppliedFile, ImportRun, StagedFile, TableSchema } from '../types';
import { insertChangedIds, TARGET_TYPES } from './changedIds';
import {
  getStagingTable,
  listColumns,
  matchKey,
  matchNewKey,
} from './fragments';
import { numberReleaseDates, recordDateChanges } from './releaseDates';
import { applySideEffects } from './sideEffects';
import { stageMissingRows } from './snapshot';
import { analyzeIfLarge, countRows } from './statistics';

const NO_ROWS = { count: 0, disruptedCount: 0 };

function listDefiningColumns({ values }: TableSchema) {
  return Object.keys(values).filter(column => values[column]?.isDefining);
}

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

/**
 * Runs `statement`, counts its rows, and records the ids in their keys as changed. Likewise for
 * those of which `isDisrupted` holds, where `written` is the new row and `stored` the old one.
 */
async function writeRows(
  transaction: Database,
  table: TableSchema,
  statement: RawBuilder<unknown>,
  isDisrupted: RawBuilder<unknown>,
) {
  const keys = Object.keys(table.keys);
  const recordings = Object.entries(table.keys).flatMap(([column, { idOf }]) =>
    idOf
      ? sql`
        ${sql.id(`changed_${column}`)} as (${insertChangedIds(idOf, sql`select ${sql.id(column)} from written`)}),
        ${sql.id(`disrupted_${column}`)} as (
          insert into disrupted_targets
          select distinct ${TARGET_TYPES[idOf]}::target_type, ${sql.id(column)} from disrupted
          on conflict do nothing
        )`
      : [],
  );
  const { rows } = await sql<{ count: number; disruptedCount: number }>`
    with written as (${statement} returning ${listColumns([...keys, ...listDefiningColumns(table)], 'stored')}),
    disrupted as (
      select ${listColumns(keys)} from written join ${sql.table(table.name)} stored using (${listColumns(keys)})
      where ${isDisrupted}
    ),
    ${sql.join(recordings)}
    select count(*)::int, (select count(*)::int from disrupted) as "disruptedCount" from written
  `.execute(transaction);
  return rows[0] ?? NO_ROWS;
}

/** Makes the stored rows equal to the staged rows of `file`. */
async function writeFile(
  run: ImportRun,
  file: StagedFile,
): Promise<AppliedFile> {
  const { transaction } = run;
  const { table, valueColumns } = file;
  const stagingTable = getStagingTable(table.name);
  const definingColumns = listDefiningColumns(table);
  const isRedefined =
    definingColumns.length > 0
      ? sql`(${listColumns(definingColumns, 'written')}) <> (${listColumns(definingColumns, 'stored')})`
      : sql`false`;

  const updated =
    valueColumns.length > 0
      ? await writeRows(transaction, table, updateRows(file), isRedefined)
      : NO_ROWS;
  const added = await writeRows(
    transaction,
    table,
    insertRows(file),
    sql`false`,
  );
  const merged = file.hasMergeColumn
    ? await countRows(
        transaction,
        sql`${stagingTable} join ${sql.table(table.name)} using (id) where merged_into is not null`,
      )
    : 0;
  // Removals come last, since a merge moves rows to a target that may be new.
  await applySideEffects(run, file);
  const removed = await writeRows(
    transaction,
    table,
    deleteRows(file),
    sql`true`,
  );

  const changedCount = added.count + updated.count + removed.count;
  await analyzeIfLarge(transaction, changedCount, [table.name]);
  return {
    name: table.name,
    counts: {
      added: added.count,
      updated: updated.count,
      removed: removed.count - merged,
      ...(merged > 0 && { merged }),
      unchanged: (await countRows(transaction, stagingTable)) - changedCount,
    },
    disruptedCount: updated.disruptedCount + removed.disruptedCount,
  };
}

export async function applyFile(run: ImportRun, file: StagedFile) {
  run.reportProgress(`Saving ${file.name}`);
  // These steps compare with the stored rows as the merges of earlier files have left them.
  if (!file.table.keys.id) await stageMissingRows(run, file);
  if (file.table.name !== 'release_dates') return writeFile(run, file);
  const numberedFile = await numberReleaseDates(run, file);
  await recordDateChanges(run);
  return writeFile(run, numberedFile);
}
