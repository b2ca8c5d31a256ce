import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import {
  importCatalogue,
  type ImportOptions,
} from '../../src/catalogue/importCatalogue';
import type { ServerContext } from '../../src/context';

/** Rows by file name without its extension, such as { films: [{ id, title }] }. */
export type CatalogueRows = Record<string, Record<string, unknown>[]>;

export function createTemporaryDirectory() {
  return mkdtemp(path.join(tmpdir(), 'forereel-'));
}

/** Writes `catalogue` as CSV files into a new temporary directory and returns its path. */
export async function writeCatalogueDirectory(catalogue: CatalogueRows) {
  const directory = await createTemporaryDirectory();
  for (const [name, rows] of Object.entries(catalogue)) {
    if (rows.length === 0) continue;
    const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
    await writeFile(
      path.join(directory, `${name}.csv`),
      Papa.unparse(rows, { columns }),
    );
  }
  return directory;
}

export async function importRows(
  context: ServerContext,
  catalogue: CatalogueRows,
  options?: ImportOptions,
) {
  const directory = await writeCatalogueDirectory(catalogue);
  try {
    return await importCatalogue(context, directory, options);
  } finally {
    await rm(directory, { recursive: true });
  }
}
