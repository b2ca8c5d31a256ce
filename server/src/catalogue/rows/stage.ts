import { sql } from 'kysely';
import { readHeader } from '../csv/header';
import { CsvFileError, readRecordBatches } from '../csv/records';
import { createRowParser } from '../csv/rowParser';
import type { CsvFile, ImportRun, StagedFile, TableSchema } from '../types';
import { copyRows } from './copy';
import { getStagingTable, getStagingTableName, listColumns } from './fragments';

const LINES_PER_PROGRESS_MESSAGE = 250_000;

async function createStagingTable(run: ImportRun, table: TableSchema) {
  await sql`
    create temporary table ${getStagingTable(table.name)} on commit drop as
    select 0 as line, false as remove, '' collate "C" as merged_into, *
    from ${sql.table(table.name)} with no data
  `.execute(run.transaction);
}

/** Copies the rows of `file` into a temporary table, and logs what cannot be read. */
export async function stageFile(
  run: ImportRun,
  file: CsvFile,
): Promise<StagedFile> {
  const { table } = file;
  function logFileError(error: unknown) {
    if (!(error instanceof CsvFileError)) throw error;
    run.problems.addError({
      file: file.name,
      line: error.line,
      cause: error.message,
    });
  }

  run.reportProgress(`Reading ${file.name}`);
  await createStagingTable(run, table);
  const header = await readHeader(file, run.problems).catch(logFileError);
  if (!header) {
    return {
      ...file,
      valueColumns: [],
      hasMergeColumn: false,
      isComplete: false,
    };
  }

  const { columns, valueColumns, hasMergeColumn, parseRow } = createRowParser(
    file,
    header,
    run.problems,
  );
  const recordBatches = readRecordBatches(file.path, header.dialect);
  let isComplete = false;

  async function* readRowBatches() {
    let nextProgressLine = LINES_PER_PROGRESS_MESSAGE;
    try {
      for await (const records of recordBatches) {
        yield records.map(parseRow).filter(row => row !== undefined);
        if (run.problems.isFull(file.name)) return;
        if (records.some(record => record.line >= nextProgressLine)) {
          run.reportProgress(`Reading ${file.name}, line ${nextProgressLine}`);
          nextProgressLine += LINES_PER_PROGRESS_MESSAGE;
        }
      }
      isComplete = true;
    } catch (error) {
      // Ending the COPY normally keeps the transaction usable for the other checks.
      logFileError(error);
    }
  }

  await copyRows(
    run.client,
    getStagingTableName(table.name),
    columns,
    readRowBatches(),
  );
  await sql`
    analyze ${getStagingTable(table.name)} (line, remove, ${listColumns(Object.keys(table.keys))})
  `.execute(run.transaction);
  return { ...file, valueColumns, hasMergeColumn, isComplete };
}
