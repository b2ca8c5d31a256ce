import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { addDays, type SettingsUpdate } from '@forereel/core';
import { sql } from 'kysely';
import { createDispatcher } from '../../src/alerts/delivery/dispatcher';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import { buildServer } from '../../src/app';
import { sendNextAppleRequest } from '../../src/auth/appleRequests';
import { verifyExpiredSubscriptions } from '../../src/billing/renewals';
import { parseConfig } from '../../src/config';
import type { PushMessage, PushResult, ServerContext } from '../../src/context';
import type { PoolName } from '../../src/database/connection';
import { migrateDatabase } from '../../src/migrate';
import { createContext } from '../../src/server';
import {
  type CatalogueRows,
  createTemporaryDirectory,
  importRows,
} from './catalogue';
import { createClient, createSignedInClient } from './client';
import { createTemporaryDatabase } from './postgres';

export const START_TIME = '2027-01-08T12:00:00.000Z';

/** For `expect.poll` and `vi.waitUntil`, with room for a busy machine. */
export const POLL_OPTIONS = { timeout: 60_000 };

export const BASE_ENVIRONMENT = {
  PUBLIC_URL: 'https://api.forereel.example',
  SMTP_URL: 'smtp://mail.forereel.invalid',
  MAIL_FROM: 'Forereel <hello@forereel.example>',
  RATE_LIMIT_PER_MINUTE: '100000000',
  LOG_LEVEL: 'error',
};

/** Returns the day that is `dayOffset` days after START_TIME. */
export function getDay(dayOffset: number) {
  return addDays(START_TIME.slice(0, 10), dayOffset);
}

/** Builds an in-process server on a database of its own, with a manual clock and no running jobs. */
export async function createTestServer(
  environment: NodeJS.ProcessEnv = {},
  overrides: Partial<ServerContext> = {},
  poolName?: PoolName,
) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await createTemporaryDirectory();
  const pushes: PushMessage[] = [];
  let time = Date.parse(START_TIME);

  const fakes: Partial<ServerContext> = {
    clock: { now: () => new Date(time) },
    mailer: { send: async () => {} },
    pushSender: {
      async send(messages) {
        pushes.push(...messages);
        return messages.map((): PushResult => 'delivered');
      },
    },
    // A valid receipt is "<source ref> <expiry time>".
    receiptVerifier: {
      async verify(receipt) {
        const [sourceRef, expiresAt = ''] = receipt.split(' ');
        return sourceRef && Date.parse(expiresAt)
          ? { sourceRef, expiresAt: new Date(expiresAt) }
          : null;
      },
    },
    ...overrides,
  };
  const config = parseConfig({
    ...BASE_ENVIRONMENT,
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
    ...environment,
  });
  const context: ServerContext = {
    ...createContext(config, overrides.logger, poolName),
    ...fakes,
  };
  await migrateDatabase(context.db);
  const api = await buildServer(context);

  async function createUser(
    settings: SettingsUpdate = {},
    email = `${randomUUID()}@example.com`,
  ) {
    const client = await createSignedInClient(api, context, email);
    await client.send('PUT', '/settings', settings);
    return {
      ...client,
      buyPro: (expiresAt = '2030-01-01T00:00:00Z') =>
        client.send('POST', '/entitlement', {
          receipt: `${client.id} ${expiresAt}`,
        }),
    };
  }

  /** Sends the due alerts, one batch at a time. */
  async function runDelivery() {
    const { dispatchBatch, waitForBatches } = createDispatcher(context);
    while (await dispatchBatch()) await waitForBatches();
  }

  return {
    api,
    context,
    database,
    pushes,
    createClient: (token: string) => createClient(api, token),
    createUser,
    runDelivery,
    importRows: (catalogue: CatalogueRows) => importRows(context, catalogue),
    setTime(instant: string | number) {
      time = new Date(instant).getTime();
    },
    /** Runs the polling jobs until nothing is due. */
    async runJobs() {
      while (await verifyExpiredSubscriptions(context));
      while (await sendNextAppleRequest(context));
      await processFilmChanges(context);
      await runDelivery();
    },
    /** Empties every table and restores the clock and the fakes. */
    async reset() {
      const { rows } = await sql<{ tablename: string }>`
        select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
      `.execute(context.db);
      await sql
        .raw(rows.map(row => `delete from ${row.tablename}`).join(';'))
        .execute(context.db);
      time = Date.parse(START_TIME);
      pushes.length = 0;
      Object.assign(context, fakes);
    },
    async close() {
      await api.close();
      await context.db.destroy();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;
