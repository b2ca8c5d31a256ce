import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { listMediaFiles } from './media';
import { buildCatalogueRows } from './rows';

async function writeOutputFile(
  path: string,
  content: string | Buffer,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

/**
 * Writes the invented catalogue to `outputDirectory` in the importer's format,
 * with every date relative to `today` (YYYY-MM-DD).
 */
export async function writeDevCatalogue(
  outputDirectory: string,
  today: string,
): Promise<void> {
  await Promise.all(
    listMediaFiles().map(async ({ path, render }) =>
      writeOutputFile(join(outputDirectory, 'media', path), await render()),
    ),
  );
  for (const [name, rows] of Object.entries(buildCatalogueRows(today))) {
    await writeOutputFile(
      join(outputDirectory, `${name}.csv`),
      Papa.unparse<object>(rows),
    );
  }
}
