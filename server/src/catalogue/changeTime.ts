import { lstat, readdir } from 'node:fs/promises';
import path from 'node:path';

async function getLatestCtime(entryPath: string) {
  const stats = await lstat(entryPath);
  // A copy can preserve mtime, but not ctime.
  let latestTime = stats.ctimeMs;
  if (!stats.isDirectory()) return latestTime;
  // The import reports a directory that cannot be read.
  for (const name of await readdir(entryPath).catch(() => [])) {
    const childTime = await getLatestCtime(path.join(entryPath, name));
    latestTime = Math.max(latestTime, childTime);
  }
  return latestTime;
}

/** When `entryPath` or anything under it last changed. Infinity if an entry has just disappeared. */
export async function getLastChangeTime(entryPath: string) {
  try {
    return await getLatestCtime(entryPath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return Infinity;
    throw error;
  }
}
