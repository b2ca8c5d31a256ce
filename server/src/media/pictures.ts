import { fork } from 'node:child_process';
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

export const PICTURE_WIDTHS = { thumbnail: 300, large: 780 };

const SCRIPT_PATH = createRequire(import.meta.url).resolve('#convertPictures');
const CONCURRENT_PICTURES = Math.min(4, availableParallelism());
/** For both processes. The subprocess overshoots its limit a little, and the sum must stay under 600 MB. */
const TOTAL_MEMORY_BYTES = 560_000_000;
const MIN_SUBPROCESS_MEMORY_BYTES = 200_000_000;

export interface ConvertedPicture {
  /** A WebP file for each of PICTURE_WIDTHS. */
  variants: Record<keyof typeof PICTURE_WIDTHS, Buffer>;
  /** The RGBA pixels of a miniature. */
  sample: Buffer;
}

interface Source {
  sourcePath: string;
}

type ConversionHandler<File> = (
  file: File,
  conversion: ConvertedPicture | { failure: string },
) => Promise<void>;

/** The signals by which a picture ends the subprocess. Any other end is not the picture's fault. */
const FAILURES: Partial<Record<NodeJS.Signals, string>> = {
  SIGKILL:
    'it needs more memory than an import may use; save it with fewer pixels',
  SIGABRT: 'it crashes the decoder',
  SIGSEGV: 'it crashes the decoder',
};

/** Resolves to the failure that ended the subprocess early, if one did. */
async function runSubprocess<File extends Source>(
  files: File[],
  onConversion: ConversionHandler<File>,
) {
  const subprocess = fork(SCRIPT_PATH, {
    execArgv: [],
    serialization: 'advanced',
    // With its default, adaptive threshold, glibc keeps freed pictures in every thread's heap.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '1000000' },
  });
  try {
    subprocess.send({
      filePaths: files.map(file => file.sourcePath),
      widths: PICTURE_WIDTHS,
      concurrency: CONCURRENT_PICTURES,
      maxMemoryBytes: Math.max(
        TOTAL_MEMORY_BYTES - process.memoryUsage.rss(),
        MIN_SUBPROCESS_MEMORY_BYTES,
      ),
    });
    const messages = on(subprocess, 'message', { close: ['close'] });
    for await (const [{ index, conversion }] of messages) {
      await onConversion(files[index] as File, conversion);
    }
  } finally {
    subprocess.kill();
  }
  const { exitCode, signalCode } = subprocess;
  const failure = signalCode && FAILURES[signalCode];
  if (exitCode === 0 || failure) return failure;
  throw new Error(
    `${SCRIPT_PATH} ended with ${signalCode ?? `exit code ${exitCode}`}`,
  );
}

/**
 * Calls `onConversion` once for each file, in any order. A file's header does not tell what
 * decoding it costs, so a subprocess with a memory limit does the work.
 */
export async function convertPictures<File extends Source>(
  files: File[],
  onConversion: ConversionHandler<File>,
) {
  const pendingFiles = new Set(files);
  const settleFile: ConversionHandler<File> = (file, conversion) => {
    pendingFiles.delete(file);
    return onConversion(file, conversion);
  };
  while (pendingFiles.size > 0) {
    await runSubprocess([...pendingFiles], settleFile);
    // If it ended early, each picture that was in progress gets a subprocess to itself.
    for (const file of [...pendingFiles].slice(0, CONCURRENT_PICTURES)) {
      const failure = await runSubprocess([file], settleFile);
      if (failure && pendingFiles.has(file)) {
        await settleFile(file, { failure });
      }
    }
  }
}
