import path from 'node:path';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import pMap from 'p-map';
import { getDominantColor } from '../media/color';
import { convertPictures } from '../media/pictures';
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
const CONCURRENT_FILES = 4;

interface ChangedFile extends MediaFile {
  sourcePath: string;
  /** The name that it is stored as. */
  fileName: string;
}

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
  const shouldStore = () => !run.isDryRun && !run.problems.hasErrors;

  /** Resolves to undefined when the file is already stored as `previousName`. */
  async function identifyChangedFile(
    file: MediaFile,
    previousName?: string,
  ): Promise<ChangedFile | undefined> {
    const sourcePath = path.join(directory, file.name);
    await checkFileSize(sourcePath, file.kind);
    const fileName = await getStoredFileName(sourcePath, file.kind);
    const isUnchanged =
      fileName === previousName &&
      isStored(mediaDirectory, file.kind, fileName);
    return isUnchanged ? undefined : { ...file, sourcePath, fileName };
  }

  async function storeFiles(changedFiles: ChangedFile[]): Promise<MediaRow[]> {
    const [pictures, videos] = partition(
      changedFiles,
      file => file.kind === 'picture',
    );
    const colors = new Map<ChangedFile, string | null>();
    await convertPictures(pictures, async (file, conversion) => {
      if ('failure' in conversion) {
        const cause = `the picture cannot be decoded (${conversion.failure})`;
        run.problems.addError({ file: file.name, cause });
        return;
      }
      colors.set(file, getDominantColor(conversion.sample));
      if (shouldStore()) {
        await storePicture(mediaDirectory, file.fileName, conversion);
      }
    });
    for (const { fileName, sourcePath } of videos) {
      if (shouldStore()) await storeVideo(mediaDirectory, fileName, sourcePath);
    }
    return changedFiles.map(file => ({
      path: file.mediaPath,
      file_name: file.fileName,
      dominant_color: colors.get(file) ?? null,
    }));
  }

  const counts = { added: 0, updated: 0, removed: 0, unchanged: files.length };
  for (const [index, batch] of chunk(files, FILES_PER_BATCH).entries()) {
    run.reportProgress(
      `Reading media, file ${index * FILES_PER_BATCH + 1} of ${files.length}`,
    );
    const previousNames = await loadFileNames(run, batch);
    const results = await pMap(
      batch,
      file =>
        identifyChangedFile(file, previousNames.get(file.mediaPath)).catch(
          (error: Error) =>
            run.problems.addError({ file: file.name, cause: error.message }),
        ),
      { concurrency: CONCURRENT_FILES },
    );
    const rows = await storeFiles(results.filter(file => file !== undefined));
    await saveRows(run, rows);
    for (const row of rows) {
      counts[previousNames.has(row.path) ? 'updated' : 'added'] += 1;
    }
    counts.unchanged -= rows.length;
  }
  await analyzeIfLarge(run.transaction, counts.added, ['media_files']);
  return counts;
}
