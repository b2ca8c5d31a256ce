import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getMediaKind, type MediaKind } from '../media/kinds';
import { normalizeName } from './csv/header';
import { MAX_NAME_LENGTH } from './limits';
import type { ProblemLog } from './problems';
import { TABLE_SCHEMAS } from './tables';
import type { CsvFile } from './types';

export interface MediaFile {
  /** The path within the catalogue directory. */
  name: string;
  /** The path that cells refer to it by. */
  mediaPath: string;
  kind: MediaKind;
}

const MEDIA_PREFIX = /^media(\/|$)/i;

/** Yields the top-level entries of `directory` and every file under its media/. */
async function* listEntries(
  directory: string,
  problems: ProblemLog,
  parent = '',
): AsyncGenerator<{ name: string; isFile: boolean }> {
  const entries = await readdir(path.join(directory, parent), {
    withFileTypes: true,
  }).catch((error: NodeJS.ErrnoException) => {
    problems.addError({
      file: parent || directory,
      cause: `not a readable directory (${error.code})`,
    });
    return [];
  });
  for (const entry of entries) {
    const name = path.posix.join(parent, entry.name);
    if (entry.isDirectory() && MEDIA_PREFIX.test(name)) {
      yield* listEntries(directory, problems, name);
    } else if (entry.isSymbolicLink() && MEDIA_PREFIX.test(name)) {
      problems.addError({
        file: name,
        cause:
          'a symbolic link can leave the directory; copy its target instead',
      });
    } else {
      yield { name, isFile: entry.isFile() || entry.isSymbolicLink() };
    }
  }
}

function toCsvFile(directory: string, name: string): CsvFile | undefined {
  const table = TABLE_SCHEMAS.find(
    schema => normalizeName(`${schema.name}.csv`) === normalizeName(name),
  );
  return table && { name, path: path.join(directory, name), table };
}

function toMediaFile(name: string): MediaFile | undefined {
  const kind = getMediaKind(name);
  if (!kind || !MEDIA_PREFIX.test(name) || name.length > MAX_NAME_LENGTH) {
    return undefined;
  }
  return { name, mediaPath: name.replace(MEDIA_PREFIX, '').normalize(), kind };
}

/** Lists the CSV files, in import order, and the media files of `directory`. */
export async function scanDirectory(directory: string, problems: ProblemLog) {
  const csvFiles: CsvFile[] = [];
  const mediaFiles: MediaFile[] = [];
  for await (const { name, isFile } of listEntries(directory, problems)) {
    // macOS writes metadata files such as ._films.csv beside the real ones.
    const isCandidate = isFile && !path.basename(name).startsWith('.');
    const file =
      isCandidate && (toMediaFile(name) ?? toCsvFile(directory, name));
    if (!file) {
      problems.addWarning({ file: name, cause: 'unknown file, not imported' });
    } else if ('kind' in file) {
      mediaFiles.push(file);
    } else if (csvFiles.some(other => other.table === file.table)) {
      problems.addError({
        file: name,
        cause: `another file is also named ${file.table.name}.csv`,
      });
    } else {
      csvFiles.push(file);
    }
  }
  if (csvFiles.length + mediaFiles.length === 0 && !problems.hasErrors) {
    problems.addError({
      file: directory,
      cause:
        'the directory has no catalogue file, such as films.csv, and no media',
    });
  }
  csvFiles.sort(
    (a, b) => TABLE_SCHEMAS.indexOf(a.table) - TABLE_SCHEMAS.indexOf(b.table),
  );
  return { csvFiles, mediaFiles };
}
