import { parseImportConfig } from './config';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';
import { rebuildSearchIndex } from './search/refreshIndex';

async function runReindex() {
  const { DATABASE_URL } = parseImportConfig(process.env);
  const { db } = connectDatabase(DATABASE_URL, createLogger('silent'));
  try {
    await migrateDatabase(db);
    const entryCount = await rebuildSearchIndex(db);
    console.log(
      `People, studios and films reindexed: ${entryCount.toLocaleString('en')}.`,
    );
  } finally {
    await db.destroy();
  }
}

try {
  await runReindex();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The reindex failed. ${message || code}`);
  process.exitCode = 1;
}
