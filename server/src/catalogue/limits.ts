import { stat } from 'node:fs/promises';

export const MEGABYTE = 1024 * 1024;

const MAX_FILE_BYTES = {
  csv: 1000 * MEGABYTE,
  picture: 50 * MEGABYTE,
  video: 2000 * MEGABYTE,
};
export const MAX_ROW_BYTES = MEGABYTE;
export const MAX_NAME_LENGTH = 500;
export const MAX_URL_LENGTH = 2000;
export const MAX_DESCRIPTION_LENGTH = 20_000;
export const MAX_LIST_ITEMS = 100;
export const MAX_MERGE_CHAIN_LENGTH = 100;
export const MIN_YEAR = 1800;
export const MAX_YEAR = 2200;
export const MAX_NUMBER = 2_000_000_000;
export const MAX_PROBLEMS_PER_FILE = 200;

export async function checkFileSize(
  filePath: string,
  kind: keyof typeof MAX_FILE_BYTES,
) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES[kind]) {
    throw new Error(
      `the file is larger than the limit of ${MAX_FILE_BYTES[kind] / MEGABYTE} MB`,
    );
  }
}
