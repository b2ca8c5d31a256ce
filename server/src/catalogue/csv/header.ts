import dropRightWhile from 'lodash/dropRightWhile.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import type { ProblemLog } from '../problems';
import type { CsvFile, TableSchema } from '../types';
import {
  CsvFileError,
  type Dialect,
  countLines,
  readTextChunks,
  trimCell,
} from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;

export interface Header<Column = string> {
  dialect: Dialect;
  line: number;
  /** The header's cells as written. */
  cells: string[];
  /** The column at each index; undefined for an unknown one. */
  columns: (Column | undefined)[];
}

/** Makes "Film ID", "filmId" and "film_id" equal. */
export function normalizeName(name: string) {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

function getColumnsByName(table: TableSchema) {
  const names = [...Object.keys({ ...table.keys, ...table.values }), 'remove'];
  return new Map(names.map(name => [normalizeName(name), name]));
}

function* listCandidates<Column>(
  text: string,
  columnsByName: Map<string, Column>,
): Generator<Header<Column>> {
  // Splitting CRLF at its LF also reads a file that mixes the two; trimming drops the CR.
  const { linebreak } = Papa.parse(text, { preview: 1 }).meta;
  const newline = linebreak === '\r' ? '\r' : '\n';
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline,
      preview: MAX_HEADER_ROW,
    });
    let line = 1;
    for (const rawCells of data) {
      const cells = dropRightWhile(rawCells.map(trimCell), cell => !cell);
      yield {
        dialect: { delimiter, newline },
        line,
        cells,
        columns: cells.map(cell => columnsByName.get(normalizeName(cell))),
      };
      line += countLines(rawCells, newline);
    }
  }
}

async function readFirstChunk(filePath: string) {
  for await (const text of readTextChunks(filePath)) return text;
  return '';
}

function checkColumns(file: CsvFile, header: Header, problems: ProblemLog) {
  const { line, cells, columns } = header;
  const missingKeys = Object.entries(file.table.keys)
    .filter(
      ([key, { emptyValue }]) =>
        emptyValue === undefined && !columns.includes(key),
    )
    .map(([key]) => key);
  if (missingKeys.length > 0) {
    throw new CsvFileError(
      `the header has no column named ${missingKeys.join(' or ')}`,
      line,
    );
  }

  for (const [index, column] of columns.entries()) {
    if (!column) {
      problems.addWarning({
        file: file.name,
        line,
        column: cells[index] || String(index + 1),
        cause: 'unknown column, not imported',
      });
    } else if (columns.indexOf(column) < index) {
      throw new CsvFileError(
        `the header has two columns named ${column}`,
        line,
      );
    }
  }
}

/** Finds the row and delimiter that give the most known columns, which skips any title. */
export function findHeader<Column>(
  text: string,
  columnsByName: Map<string, Column>,
) {
  return maxBy(
    [...listCandidates(text, columnsByName)],
    candidate => candidate.columns.filter(Boolean).length,
  );
}

export async function readHeader(file: CsvFile, problems: ProblemLog) {
  const header = findHeader(
    await readFirstChunk(file.path),
    getColumnsByName(file.table),
  );
  if (!header) {
    throw new CsvFileError('the file is empty; expected a header row');
  }
  checkColumns(file, header, problems);
  return header;
}
