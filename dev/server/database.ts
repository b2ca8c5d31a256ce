import {
  getDatabaseUrl,
  runAdminQuery,
} from '@forereel/server/test/support/postgres';
import pg from 'pg';

const DEFAULT_DATABASE_NAME = 'forereel_dev';

/** Creates the database that DATABASE_URL names, or else the default one, and returns its URL. */
export async function ensureDevDatabase() {
  const urlName =
    process.env.DATABASE_URL &&
    new URL(process.env.DATABASE_URL).pathname.slice(1);
  const name =
    urlName && urlName !== 'postgres' ? urlName : DEFAULT_DATABASE_NAME;
  const { rowCount } = await runAdminQuery(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(name);
}
