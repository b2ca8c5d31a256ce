import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaKind } from './kinds';
import { type ConvertedPicture, PICTURE_WIDTHS } from './pictures';

const HASH_LENGTH = 32;

/** Derives the name from the content, so that a replaced file gets a new URL. */
export async function getStoredFileName(sourcePath: string, kind: MediaKind) {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(sourcePath)) hash.update(bytes);
  const extension =
    kind === 'picture' ? '.webp' : path.extname(sourcePath).toLowerCase();
  return hash.digest('hex').slice(0, HASH_LENGTH) + extension;
}

export function isStored(
  mediaDirectory: string,
  kind: MediaKind,
  fileName: string,
) {
  const variants = kind === 'picture' ? Object.keys(PICTURE_WIDTHS) : ['video'];
  return variants.every(variant =>
    existsSync(path.join(mediaDirectory, variant, fileName)),
  );
}

/** Writes through a temporary file, so that a killed process leaves no partial `filePath`. */
export async function writeFileAtomically(
  filePath: string,
  content: string | Buffer | Readable,
) {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}`);
  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, content, { flush: true });
  await rename(temporaryPath, filePath);
}

export async function storePicture(
  mediaDirectory: string,
  fileName: string,
  { variants }: ConvertedPicture,
) {
  for (const [variant, bytes] of Object.entries(variants)) {
    await writeFileAtomically(
      path.join(mediaDirectory, variant, fileName),
      bytes,
    );
  }
}

export async function storeVideo(
  mediaDirectory: string,
  fileName: string,
  sourcePath: string,
) {
  const source = await open(sourcePath);
  try {
    await writeFileAtomically(
      path.join(mediaDirectory, 'video', fileName),
      source.createReadStream(),
    );
  } finally {
    await source.close();
  }
}
