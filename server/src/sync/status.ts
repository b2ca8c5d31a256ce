import { hash } from 'node:crypto';
import type { SyncStatus } from '@forereel/core';
import { sql } from 'kysely';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';

// Days begin and ticket sales open on a quarter hour, which changes pages without a write.
const TIME_STEP_MS = 15 * 60_000;

const USER_TABLES = [
  'follows',
  'follow_tombstones',
  'film_states',
  'reminders',
  'settings',
  'entitlements',
  'calendar_subscriptions',
] as const;

// xmin is the transaction that wrote a row, so no writer has to maintain a counter.
const ROWS_VERSION = sql<string | null>`sum(xmin::text::bigint)`.as('version');

const loadVersions = compileQuery(
  ({ userId, now }: Placeholders<{ userId: string; now: Date }>) =>
    queryBuilder.selectNoFrom(({ selectFrom }) => [
      selectFrom('last_import').select(ROWS_VERSION).as('last_import'),
      selectFrom('reminders')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('user_id', '=', userId)
        .where('fire_at', '<=', now)
        .as('due_count'),
      ...USER_TABLES.map(table =>
        selectFrom(table)
          .select(ROWS_VERSION)
          .where('user_id', '=', userId)
          .as(table),
      ),
    ]),
);

function hashValues(...values: unknown[]) {
  return hash('sha1', JSON.stringify(values), 'base64url');
}

export async function getSyncStatus(
  db: Database,
  { userId, country, isPro, now }: Viewer,
): Promise<SyncStatus> {
  const [versions] = await loadVersions(db, { userId, now });
  const { last_import, ...userRows } = versions ?? {};
  const timeStep = Math.floor(now.getTime() / TIME_STEP_MS);
  return {
    server_time: now.toISOString(),
    catalogue_version: hashValues(last_import, country, timeStep),
    user_version: hashValues(userRows, isPro),
  };
}
