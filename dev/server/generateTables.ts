import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { connectDatabase } from '@forereel/server/database/connection';
import { createLogger } from '@forereel/server/logger';
import { migrateDatabase } from '@forereel/server/migrate';
import { createTemporaryDatabase } from '@forereel/server/test/support/postgres';
import { generate, Logger, PostgresDialect } from 'kysely-codegen';

const OUTPUT_FILE = fileURLToPath(
  new URL('../../server/src/database/tables.ts', import.meta.url),
);

/** JSON columns and text under a check constraint, whose values introspection cannot see. */
const COLUMN_TYPES = {
  'devices.platform': 'CoreDevice["platform"]',
  'entitlements.tier': 'CoreEntitlement["tier"]',
  'known_facts.facts': 'AlertKnownFacts',
  'reminders.details': 'AlertDetails',
  'settings.alerts': 'Generated<CoreSettings["alerts"]>',
  'settings.country_source': 'Generated<CoreSettings["country_source"]>',
};

const TYPE_IMPORTS = {
  AlertDetails: '../alerts/types#AlertDetails',
  AlertKnownFacts: '../alerts/types#KnownFacts',
  CoreDevice: '@forereel/core#Device',
  CoreEntitlement: '@forereel/core#Entitlement',
  CoreSettings: '@forereel/core#Settings',
};

const { values } = parseArgs({ options: { verify: { type: 'boolean' } } });
const database = await createTemporaryDatabase();
const { db } = connectDatabase(database.url, createLogger('error'));
try {
  await migrateDatabase(db);
  await generate({
    db,
    dialect: new PostgresDialect({ dateParser: 'string' }),
    outFile: OUTPUT_FILE,
    overrides: { columns: COLUMN_TYPES },
    customImports: TYPE_IMPORTS,
    verify: values.verify,
    logger: new Logger('error'),
  });
} finally {
  await db.destroy();
  await database.drop();
}
