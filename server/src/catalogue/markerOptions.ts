import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ImportOptions } from './importCatalogue';
import { InvalidCatalogueError, quoteValue } from './problems';

const MAX_MARKER_BYTES = 100;
const FLAGS = ['--snapshot', '--force'];

async function readFlags(markerPath: string) {
  const { size } = await stat(markerPath);
  // An empty marker works even when its creator's umask makes it unreadable.
  if (size === 0) return [];
  if (size > MAX_MARKER_BYTES) {
    throw new Error(`it is larger than ${MAX_MARKER_BYTES} bytes`);
  }
  const flags: string[] =
    (await readFile(markerPath, 'utf8')).match(/\S+/g) ?? [];
  const unknownFlag = flags.find(flag => !FLAGS.includes(flag));
  if (unknownFlag) throw new Error(`${quoteValue(unknownFlag)} is not a flag`);
  return flags;
}

/** Reads the command's flags from the text of a NAME.ready marker. */
export async function readMarkerOptions(
  markerPath: string,
): Promise<ImportOptions> {
  try {
    const flags = await readFlags(markerPath);
    return {
      isSnapshot: flags.includes('--snapshot'),
      isForced: flags.includes('--force'),
    };
  } catch (error) {
    const cause = `${(error as Error).message}; a marker is empty, or holds any of ${FLAGS.join(' ')}`;
    throw new InvalidCatalogueError(
      [{ file: path.basename(markerPath), cause }],
      [],
    );
  }
}
