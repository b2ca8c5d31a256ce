import type { SqliteDatabase } from '@/services/types';
import { migrateToVersion2 } from './version2';

function createTables(database: SqliteDatabase) {
  return database.execAsync(`create table persisted_state (key text primary key, value text not null);
   create table cached_responses (
     user_id text not null, url text not null, body text not null, primary key (user_id, url)
   );
   create table outbox (
     position integer primary key autoincrement,
     user_id text not null,
     id text not null unique,
     updated_at text not null,
     write text not null,
     is_sent integer not null default 0
   );`);
}

/** Entry N upgrades format version N to N + 1. Released entries must not change. */
const MIGRATIONS = [createTables, migrateToVersion2];

export async function migrateDatabase(database: SqliteDatabase) {
  const [row] = await database.getAllAsync<{ user_version: number }>(
    'pragma user_version',
    [],
  );
  for (const [version, runMigration] of MIGRATIONS.entries()) {
    if (version < (row?.user_version ?? 0)) continue;
    await database.execAsync('begin');
    try {
      await runMigration(database);
      await database.execAsync(`pragma user_version = ${version + 1}; commit;`);
    } catch (error) {
      await database.execAsync('rollback');
      throw error;
    }
  }
}
