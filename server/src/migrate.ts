import { readdir, readFile } from 'node:fs/promises';
import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database/connection';
import { rebuildSearchIndex } from './search/refreshIndex';

// Resolves from both src/ and the bundle in dist/.
const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[fileName] = {
      async up(db) {
        const statements = await readFile(
          new URL(fileName, MIGRATIONS_DIRECTORY),
          'utf8',
        );
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

export function createMigrator(db: Database) {
  return new Migrator({ db, provider: { getMigrations } });
}

export async function migrateDatabase(db: Database) {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw error;
  await rebuildSearchIndex(db, { isMissingOnly: true });
}
