import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_TRAILER_BYTES = 16 * 1024 * 1024;

/**
 * Renders a silent H.264 MP4 that names no film, so that all films can share it.
 * Uses a child process because the encoder installs global error handlers.
 */
export async function renderTrailer(): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'encode.ts'],
    {
      cwd: import.meta.dirname,
      encoding: 'buffer',
      maxBuffer: MAX_TRAILER_BYTES,
    },
  );
  return stdout;
}
