import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Where Debian and Homebrew put the server's socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL, or else the local server as psql would reach it. */
function getServerUrl() {
  const {
    DATABASE_URL,
    PGHOST,
    PGPORT = '5432',
    PGUSER = userInfo().username,
  } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = encodeURIComponent(PGHOST ?? socketDirectory ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}`;
}

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(text: string, values?: unknown[]) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL, for example to postgres://user:password@localhost:5432.`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase() {
  const name = `forereel_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminQuery(`drop database if exists ${name} with (force)`),
  };
}
