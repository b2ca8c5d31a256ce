import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import {
  importCatalogue,
  type ImportOptions,
} from '../../src/catalogue/importCatalogue';
import {
  formatProblem,
  InvalidCatalogueError,
} from '../../src/catalogue/problems';
import { createTemporaryDirectory } from '../support/catalogue';
import { setUpServer } from '../support/fixtures';

/** File contents by path within a catalogue directory. */
export type Files = Record<string, string | Buffer>;

export const CATALOGUE = {
  'people.csv': 'id,name\np1,Ada Vale\np2,Ben Oak\n',
  'studios.csv': 'id,name\ns1,North\ns2,South\n',
  'films.csv':
    'id,title,year,studio_ids\nf1,Harbour,2027,s1\nf2,Meadow,2027,s2\n',
  'credits.csv': 'film_id,person_id,role\nf1,p1,director\nf2,p2,actor\n',
  'release_dates.csv':
    'film_id,country,type,date\nf1,US,theatrical,2027-06-04\n',
};

export const BLOCKED_BACKENDS = `pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

const LOCK_WAIT_TIMEOUT_MS = 100_000;

export function createDateFile(date: string): Files {
  return {
    'release_dates.csv': `film_id,country,type,date\nf1,US,theatrical,${date}\n`,
  };
}

/** Each of `rows` is an old id and its new one, such as 'f1,f2'. */
export function createMerges(table: string, ...rows: string[]): Files {
  return { [`${table}.csv`]: ['id,merged_into', ...rows].join('\n') };
}

/** A CSV text of `count` rows, each a film id from f0 upwards followed by `cells`. */
export function createFilmRows(header: string, count: number, cells: string) {
  const rows = Array.from(
    { length: count },
    (_, index) => `f${index},${cells}`,
  );
  return [header, ...rows].join('\n');
}

export function createPicture(background: string, width = 1000, height = 1500) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export async function writeFiles(directory: string, files: Files) {
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

/** Writes `files` into a directory that is deleted when the current test ends. */
export async function createDirectory(files: Files = {}) {
  const directory = await createTemporaryDirectory();
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFiles(directory, files);
  return directory;
}

export async function setUpImporter(environment?: NodeJS.ProcessEnv) {
  const server = await setUpServer(environment);

  async function importFiles(files: Files, options?: ImportOptions) {
    return importCatalogue(
      server.context,
      await createDirectory(files),
      options,
    );
  }

  async function listDirectoryErrors(directory: string) {
    try {
      await importCatalogue(server.context, directory);
      return [];
    } catch (error) {
      if (!(error instanceof InvalidCatalogueError)) throw error;
      return error.errors.map(formatProblem);
    }
  }

  async function selectRows(query: string) {
    return (await server.context.pool.query(query)).rows;
  }

  async function waitForBlockedImport() {
    await expect
      .poll(() => selectRows(`select from ${BLOCKED_BACKENDS}`), {
        timeout: LOCK_WAIT_TIMEOUT_MS,
      })
      .toHaveLength(1);
  }

  return {
    server,
    importFiles,
    listDirectoryErrors,
    listErrors: async (files: Files) =>
      listDirectoryErrors(await createDirectory(files)),
    selectRows,
    waitForBlockedImport,
  };
}
