import path from 'node:path';
import { parseArgs } from 'node:util';
import { importCatalogue } from './catalogue/importCatalogue';
import { formatReport } from './catalogue/report';
import { parseImportConfig } from './config';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';

process.env.TZ = 'UTC';

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: {
      'dry-run': { type: 'boolean' },
      snapshot: { type: 'boolean' },
      force: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const [directory] = positionals;
  if (!directory || positionals.length > 1) {
    throw new Error(
      'Usage: npm run import -- DIRECTORY [--dry-run] [--snapshot] [--force]',
    );
  }
  return {
    // npm runs scripts from the package root, and keeps the caller's directory in INIT_CWD.
    directory: path.resolve(process.env.INIT_CWD ?? '', directory),
    // Without "--", npm takes these as its own options and still runs the script.
    isDryRun: values['dry-run'] ?? process.env.npm_config_dry_run === 'true',
    isSnapshot: values.snapshot ?? process.env.npm_config_snapshot === 'true',
    // npm's own force setting can come from an .npmrc, so it does not count.
    isForced: values.force,
  };
}

async function runImport() {
  const { directory, ...options } = parseArguments();
  const config = parseImportConfig(process.env);
  const { db, pool } = connectDatabase(
    config.DATABASE_URL,
    createLogger('silent'),
  );
  try {
    await migrateDatabase(db);
    const context = { db, pool, config, clock: { now: () => new Date() } };
    const report = await importCatalogue(context, directory, {
      ...options,
      onProgress: console.error,
    });
    console.log(formatReport(report));
  } finally {
    await db.destroy();
  }
}

try {
  await runImport();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The import failed. ${message || code}`);
  process.exitCode = 1;
}
