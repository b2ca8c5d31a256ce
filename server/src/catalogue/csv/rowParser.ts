import partition from 'lodash/partition.js';
import { parseBoolean } from '../cells/text';
import { CellError, type CellValue, SkippedRowError } from '../cells/types';
import { type ProblemLog, quoteValue } from '../problems';
import type { ColumnSchema, CsvFile } from '../types';
import type { Header } from './header';
import type { CsvRecord } from './records';

interface Column extends ColumnSchema {
  name: string;
  /** -1 when the file lacks the column. */
  index: number;
}

function locateColumns(schemas: Record<string, ColumnSchema>, header: Header) {
  return Object.entries(schemas).map(([name, schema]): Column => ({
    ...schema,
    name,
    index: header.columns.indexOf(name),
  }));
}

function isInFile(column: Column) {
  return column.index >= 0;
}

/** Converts the records of `file` into rows of its staging table, and logs invalid cells. */
export function createRowParser(
  file: CsvFile,
  header: Header,
  problems: ProblemLog,
) {
  const keys = locateColumns(file.table.keys, header).map(column => ({
    ...column,
    isRequired: column.emptyValue === undefined,
  }));
  const [[mergeColumn], values] = partition(
    locateColumns(file.table.values, header).filter(isInFile),
    column => column.name === 'merged_into',
  );
  const [removeColumn] = locateColumns(
    { remove: { parse: parseBoolean } },
    header,
  ).filter(isInFile);

  function addError({ line }: CsvRecord, column: string, cause: string) {
    problems.addError({ file: file.name, line, column, cause });
  }

  function parseCell(record: CsvRecord, column: Column) {
    const text = record.cells[column.index];
    if (!text) {
      if (column.isRequired) {
        addError(record, column.name, 'a value is required');
      }
      return column.emptyValue ?? null;
    }
    try {
      return column.parse(text, header.dialect.delimiter);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const problem = {
        file: file.name,
        line: record.line,
        column: column.name,
        cause: `${quoteValue(text)} ${error.message}`,
      };
      if (error instanceof SkippedRowError) problems.addWarning(problem);
      else problems.addError(problem);
      return null;
    }
  }

  function checkCellCount(record: CsvRecord) {
    const cellCount = record.cells.findLastIndex(Boolean) + 1;
    if (cellCount <= header.cells.length) return;
    addError(
      record,
      String(cellCount),
      `the row has ${cellCount} cells and the header ${header.cells.length}; put quotes around a value that contains ${quoteValue(header.dialect.delimiter)}`,
    );
  }

  // A row that ends before the cell may be truncated, so it is not a removal.
  function isRemoval(record: CsvRecord) {
    return (
      Boolean(removeColumn && parseCell(record, removeColumn)) ||
      values.some(
        column => column.removesRowIfEmpty && record.cells[column.index] === '',
      )
    );
  }

  // Files that were joined together repeat their header.
  function isData({ line, cells }: CsvRecord) {
    return (
      line > header.line &&
      header.cells.some((cell, index) => cell !== cells[index])
    );
  }

  /** Keeps a row with an invalid value, so that references to its key are not errors too. */
  function parseRow(record: CsvRecord): CellValue[] | undefined {
    if (!isData(record)) return undefined;
    checkCellCount(record);
    const key = keys.map(column => parseCell(record, column));
    const mergedInto = mergeColumn ? parseCell(record, mergeColumn) : null;
    const remove = isRemoval(record) || mergedInto !== null;
    const cells = values.map(column =>
      remove ? null : parseCell(record, column),
    );
    return key.includes(null)
      ? undefined
      : [record.line, remove, mergedInto, ...key, ...cells];
  }

  const valueColumns = values.map(column => column.storedName ?? column.name);
  return {
    columns: [
      'line',
      'remove',
      'merged_into',
      ...Object.keys(file.table.keys),
      ...valueColumns,
    ],
    valueColumns,
    hasMergeColumn: mergeColumn !== undefined,
    parseRow,
  };
}
