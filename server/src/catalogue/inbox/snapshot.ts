import { createHash } from 'node:crypto';
import type { Stats } from 'node:fs';
import { lstat, readdir } from 'node:fs/promises';
import path from 'node:path';

// The names that SFTP clients, browsers and rsync give a file until it is complete.
const PARTIAL_FILE_NAME =
  /\.(part|partial|filepart|crdownload)$|^\..+\.\w{3,4}\.[a-z\d]{6}$/i;

async function* walkTree(
  root: string,
  name = '',
): AsyncGenerator<{ name: string; stats: Stats }> {
  const entryPath = path.join(root, name);
  const stats = await lstat(entryPath);
  yield { name, stats };
  if (!stats.isDirectory()) return;
  // The import reports a directory that cannot be read.
  const children = await readdir(entryPath).catch(() => []);
  for (const child of children.sort()) {
    yield* walkTree(root, path.join(name, child));
  }
}

/** Summarizes the files of `directory` without reading them. Undefined if one disappears. */
export async function takeSnapshot(directory: string) {
  const hash = createHash('sha256');
  let entryCount = 0;
  let lastChangeTime = 0;
  let hasPartialFile = false;
  try {
    for await (const { name, stats } of walkTree(directory)) {
      if (!stats.isDirectory() && !path.basename(name).startsWith('.')) {
        hash.update(JSON.stringify([name, stats.size, stats.mtimeMs]));
      }
      entryCount += 1;
      // A copy can preserve mtime, but not ctime.
      lastChangeTime = Math.max(lastChangeTime, stats.ctimeMs);
      hasPartialFile ||= PARTIAL_FILE_NAME.test(path.basename(name));
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
  return {
    fingerprint: hash.digest('hex'),
    entryCount,
    lastChangeTime,
    hasPartialFile,
  };
}
