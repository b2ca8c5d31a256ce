import { availableParallelism } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import pMap from 'p-map';
import { decodePicture } from '../media/pictures';
import { getDominantColor } from '../media/color';
import {
  getStoredFileName,
  isStored,
  storePicture,
  storeVideo,
} from '../media/storage';
import type { MediaFile } from './directory';
import { checkFileSize } from './limits';
import { copyRows } from './rows/copy';
import { analyzeIfLarge } from './rows/statistics';
import type { ChangeCounts, ImportRun } from './types';

const FILES_PER_BATCH = 200;
const CONCURRENT_FILES = Math.min(4, availableParallelism());

interface MediaRow {
  path: string;
  file_name: string;
  dominant_color: string | null;
}

/** Fills the temporary table staged_media, against which media cells are checked. */
export async function stageMediaPaths(run: ImportRun, files: MediaFile[]) {
  await sql`
    create temporary table staged_media (path text collate "C") on commit drop
  `.execute(run.transaction);
  const rows = files.map(file => [file.mediaPath]);
  await copyRows(
    run.client,
    'staged_media',
    ['path'],
    chunk(rows, FILES_PER_BATCH),
  );
}

async function loadFileNames(run: ImportRun, files: MediaFile[]) {
  const { rows } = await sql<MediaRow>`
    select * from media_files where path = any(${files.map(file => file.mediaPath)})
  `.execute(run.transaction);
  return new Map(rows.map(row => [row.path, row.file_name]));
}

async function saveRows(run: ImportRun, rows: MediaRow[]) {
  await sql`
    insert into media_files
    select distinct on (path) * from json_populate_recordset(null::media_files, ${JSON.stringify(rows)})
    on conflict (path) do update
    set file_name = excluded.file_name, dominant_color = excluded.dominant_color
  `.execute(run.transaction);
}

/**
 * Stores the new and changed `files` of `directory` in `mediaDirectory`. Nothing refers to a
 * stored file until the transaction commits, so a rollback does not have to delete it.
 */
export async function importMedia(
  run: ImportRun,
  files: MediaFile[],
  directory: string,
  mediaDirectory: string,
): Promise<ChangeCounts> {
  /** Resolves to undefined when the file is already stored as `previousName`. */
  async function readChangedFile(file: MediaFile, previousName?: string) {
    const sourcePath = path.join(directory, file.name);
    await checkFileSize(sourcePath, file.kind);
    const fileName = await getStoredFileName(sourcePath, file.kind);
    if (
      fileName === previousName &&
      isStored(mediaDirectory, file.kind, fileName)
    ) {
      return undefined;
    }
    const picture =
      file.kind === 'picture' ? await decodePicture(sourcePath) : undefined;
    return { sourcePath, fileName, picture };
  }

  async function importFile(
    file: MediaFile,
    previousName?: string,
  ): Promise<MediaRow | undefined> {
    const source = await readChangedFile(file, previousName).catch(
      (error: Error) =>
        run.problems.addError({ file: file.name, cause: error.message }),
    );
    if (!source) return undefined;
    const { sourcePath, fileName, picture } = source;
    if (!run.isDryRun && !run.problems.hasErrors) {
      if (picture) await storePicture(mediaDirectory, fileName, picture);
      else await storeVideo(mediaDirectory, fileName, sourcePath);
    }
    return {
      path: file.mediaPath,
      file_name: fileName,
      dominant_color: picture ? await getDominantColor(picture) : null,
    };
  }

  const counts = { added: 0, updated: 0, removed: 0, unchanged: files.length };
  for (const [index, batch] of chunk(files, FILES_PER_BATCH).entries()) {
    run.reportProgress(
      `Reading media, file ${index * FILES_PER_BATCH + 1} of ${files.length}`,
    );
    const previousNames = await loadFileNames(run, batch);
    const results = await pMap(
      batch,
      file => importFile(file, previousNames.get(file.mediaPath)),
      {
        concurrency: CONCURRENT_FILES,
      },
    );
    const rows = results.filter(row => row !== undefined);
    await saveRows(run, rows);
    for (const row of rows) {
      counts[previousNames.has(row.path) ? 'updated' : 'added'] += 1;
    }
    counts.unchanged -= rows.length;
  }
  await analyzeIfLarge(run.transaction, counts.added, ['media_files']);
  return counts;
}
