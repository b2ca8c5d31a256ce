import { formatCount, MAX_WATCHLIST_ROWS } from '@forereel/core';
import { findHeader, type Header } from '../catalogue/csv/header';
import {
  CHUNK_BYTES,
  CsvFileError,
  parseRecordBatches,
} from '../catalogue/csv/records';
import { MAX_NAME_LENGTH } from '../catalogue/limits';
import { ApiError } from '../http/errors';
import { extractWatchlist, isZipFile } from './archive';
import { ESCAPED_FORMULA } from './export';

type Column =
  | 'title'
  | 'originalTitle'
  | 'year'
  | 'imdbId'
  | 'titleType'
  | 'filmId'
  | 'list';

/** The normalized headers of Letterboxd, IMDb and Forereel exports. */
const COLUMNS_BY_NAME = new Map<string, Column>([
  ['name', 'title'],
  ['title', 'title'],
  ['originaltitle', 'originalTitle'],
  ['year', 'year'],
  ['const', 'imdbId'],
  ['imdbid', 'imdbId'],
  ['titletype', 'titleType'],
  ['forereelid', 'filmId'],
  ['forereellist', 'list'],
]);

// IMDb has written "TV Series", "tvMiniSeries" and "Mini-Series".
const NON_FILM_TYPE = /s[eé]rie|[eé]pisod|game|podcast/i;

function parseEntry(cells: string[], { columns }: Header<Column>) {
  const readCell = (column: Column) =>
    (cells[columns.indexOf(column)] ?? '')
      .slice(0, MAX_NAME_LENGTH)
      .replace(ESCAPED_FORMULA, '');
  // Spreadsheets rewrite a year as 1,972 or 1972.0.
  const year = /^\d{4}/.exec(readCell('year').replace(/\D/g, ''))?.[0];
  return {
    title: readCell('title') || readCell('imdbId'),
    originalTitle: readCell('originalTitle'),
    year: year ? Number(year) : null,
    imdbId: /tt\d+/.exec(readCell('imdbId').toLowerCase())?.[0] ?? null,
    filmId: readCell('filmId') || null,
    isFilm: !NON_FILM_TYPE.test(readCell('titleType')),
    list: readCell('list').toLowerCase() || 'saved',
  };
}

export type WatchlistEntry = ReturnType<typeof parseEntry>;

function* splitIntoChunks(text: string) {
  for (let start = 0; start < text.length; start += CHUNK_BYTES) {
    yield text.slice(start, start + CHUNK_BYTES);
  }
}

function findWatchlistHeader(text: string) {
  const header = findHeader(text.slice(0, CHUNK_BYTES), COLUMNS_BY_NAME);
  const hasColumn = (column: Column) => header?.columns.includes(column);
  const isFilmList =
    hasColumn('title') && (hasColumn('year') || hasColumn('imdbId'));
  if (!header || !isFilmList || text.includes('\0')) {
    throw new ApiError(
      'invalid_request',
      'That file is not a list of films. Choose a Letterboxd export, or a CSV with Title and Year columns such as IMDb’s.',
    );
  }
  return header;
}

async function parseEntries(text: string) {
  const header = findWatchlistHeader(text);
  const entries: WatchlistEntry[] = [];
  for await (const records of parseRecordBatches(
    splitIntoChunks(text),
    header.dialect,
  )) {
    for (const { line, cells } of records) {
      if (line <= header.line) continue;
      const entry = parseEntry(cells, header);
      if (entry.list === 'saved' && entry.title) {
        entries.push(entry);
      }
    }
    if (entries.length > MAX_WATCHLIST_ROWS) {
      throw new ApiError(
        'invalid_request',
        `That list is too long. The limit is ${formatCount(MAX_WATCHLIST_ROWS, 'row')}.`,
      );
    }
  }
  return entries;
}

/** Reads the rows of a Letterboxd, IMDb or Forereel export, in file order. */
export async function readEntries(file: Buffer) {
  const bytes = isZipFile(file) ? extractWatchlist(file) : file;
  try {
    return await parseEntries(new TextDecoder().decode(bytes));
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    throw new ApiError(
      'invalid_request',
      `Line ${error.line} of that file could not be read: ${error.message}.`,
    );
  }
}
