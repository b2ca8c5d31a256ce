import {
  constants,
  lstat,
  open,
  readdir,
  readlink,
  realpath,
} from 'node:fs/promises';
import path from 'node:path';
import type { Problem } from '../problems';
import type { CsvFile } from '../types';

/** Copying tools and network file systems write multiples of this size until a file's last part. */
export const BLOCK_BYTES = 512;

/** A process may end, or belong to another user, and only Linux has /proc. */
function listVisibleNames(directory: string) {
  return readdir(directory).catch(() => []);
}

async function isWritingUnder(descriptorPath: string, directory: string) {
  const target = await readlink(descriptorPath);
  if (!target.startsWith(directory + path.sep)) return false;
  // The link's own permissions give the mode in which the file was opened.
  return ((await lstat(descriptorPath)).mode & constants.S_IWUSR) !== 0;
}

/** True while a process that this one may inspect has a file of `directory` open for writing. */
export async function isOpenForWriting(directory: string) {
  const realDirectory = await realpath(directory);
  const processIds = (await listVisibleNames('/proc')).filter(Number);
  for (const processId of processIds) {
    const descriptors = `/proc/${processId}/fd`;
    const results = await Promise.all(
      (await listVisibleNames(descriptors)).map(name =>
        isWritingUnder(path.join(descriptors, name), realDirectory).catch(
          () => false,
        ),
      ),
    );
    if (results.includes(true)) return true;
  }
  return false;
}

async function isCutOff(filePath: string) {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    if (size % BLOCK_BYTES !== 0) return false;
    const { buffer } = await file.read(Buffer.alloc(1), 0, 1, size - 1);
    return !/[\r\n]/.test(buffer.toString());
  } finally {
    await file.close();
  }
}

/** Reports the files that end as a stalled or abandoned copy leaves them. */
export async function findCutOffFiles(files: CsvFile[]) {
  const problems: Problem[] = [];
  for (const file of files) {
    if (!(await isCutOff(file.path))) continue;
    problems.push({
      file: file.name,
      cause:
        'the copy seems to have stopped in the middle of a row; if the file is complete, end it with a line break',
    });
  }
  return problems;
}
