import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { checkFileSize, MAX_ROW_BYTES, MEGABYTE } from '../limits';

export const CHUNK_BYTES = 64 * 1024;

export interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

type TextChunks = AsyncIterable<string> | Iterable<string>;

export interface CsvRecord {
  /** The line of the file on which the record starts. */
  line: number;
  cells: string[];
}

/** The rest of the file cannot be read. */
export class CsvFileError extends Error {
  constructor(
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

export async function* readTextChunks(filePath: string) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    await checkFileSize(filePath, 'csv');
    for await (const bytes of createReadStream(filePath, {
      highWaterMark: CHUNK_BYTES,
    })) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new CsvFileError(
      code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? 'the text is not UTF-8; save the file as "CSV UTF-8"'
        : message,
    );
  }
}

/** Papa Parse's own stream emits rows one by one and omits their errors. */
function parseChunks(
  chunks: TextChunks,
  dialect: Dialect,
): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = Readable.from(chunks, { highWaterMark: 1 });
  const results = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  });
  results.on('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    ...dialect,
    chunk(result) {
      if (!results.push(result)) text.pause();
    },
    complete: () => results.push(null),
    error: error => results.destroy(error),
  });
  return results;
}

export function trimCell(cell: string) {
  // Papa Parse keeps the quotes of a cell that has a space before them.
  return cell.replace(/^ +"([^"]*)"\s*$/, '$1').trim();
}

export function countLines(cells: string[], newline: string) {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes(newline)) lineCount += cell.split(newline).length - 1;
  }
  return lineCount;
}

/** Yields the non-empty records of `chunks` in batches, with their cells trimmed. */
export async function* parseRecordBatches(
  chunks: TextChunks,
  dialect: Dialect,
) {
  let line = 1;
  let pendingBytes = 0;
  for await (const { data, errors } of parseChunks(chunks, dialect)) {
    pendingBytes = data.length > 0 ? 0 : pendingBytes + CHUNK_BYTES;
    if (pendingBytes > MAX_ROW_BYTES) {
      throw new CsvFileError(
        `the row is larger than the limit of ${MAX_ROW_BYTES / MEGABYTE} MB; check for an unclosed quote`,
        line,
      );
    }
    // An error past the last row belongs to a record that the next chunk completes.
    const quoteError = errors.find(({ row = 0 }) => row < data.length);
    const records: CsvRecord[] = [];
    for (const rawCells of data.slice(0, quoteError?.row)) {
      const cells = rawCells.map(trimCell);
      if (cells.some(Boolean)) records.push({ line, cells });
      line += countLines(rawCells, dialect.newline);
    }
    yield records;
    if (quoteError) {
      throw new CsvFileError(
        'a quoted cell is not closed properly; write a quote inside one as ""',
        line,
      );
    }
  }
}

export function readRecordBatches(filePath: string, dialect: Dialect) {
  return parseRecordBatches(readTextChunks(filePath), dialect);
}
