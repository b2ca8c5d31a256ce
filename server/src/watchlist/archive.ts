import { MAX_WATCHLIST_BYTES, WATCHLIST_SIZE_MESSAGE } from '@forereel/core';
import AdmZip from 'adm-zip';
import minBy from 'lodash/minBy.js';
import { ApiError } from '../http/errors';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// An export that was unpacked and zipped again has a directory around its files.
const WATCHLIST_PATH = /^(?!lists\/)([^/]+\/)?watchlist\.csv$/i;

export function isZipFile(file: Buffer) {
  return ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length));
}

function inflateWatchlist(file: Buffer) {
  const entry = minBy(
    new AdmZip(file)
      .getEntries()
      .filter(({ entryName }) => WATCHLIST_PATH.test(entryName)),
    ({ entryName }) => entryName.length,
  );
  if (!entry) {
    throw new ApiError(
      'invalid_request',
      'That ZIP has no watchlist.csv. Choose the export from Letterboxd.',
    );
  }
  // adm-zip stops inflating at this declared size.
  if (entry.header.size > MAX_WATCHLIST_BYTES) {
    throw new ApiError('invalid_request', WATCHLIST_SIZE_MESSAGE);
  }
  return entry.getData();
}

/** Returns watchlist.csv from a Letterboxd export. Its other files list films already seen. */
export function extractWatchlist(file: Buffer) {
  try {
    return inflateWatchlist(file);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'invalid_request',
      'That ZIP could not be opened. Download it again.',
    );
  }
}
