import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/catalogue/transaction';
import {
  type Database,
  IDLE_TRANSACTION_TIMEOUT_MS,
} from '../../src/database/connection';
import { acquireLock, runWithLock } from '../../src/database/locks';
import { setUpProcesses, waitForLockWait } from './support';

const { server, getUser, startProcess, announceFilm, expectAnnouncementSent } =
  await setUpProcesses();
const { db, pool } = server.context;

async function readTimeouts(connection: Database) {
  const { rows } = await sql`
    select current_setting('statement_timeout') as statement, current_setting('lock_timeout') as lock,
      current_setting('idle_in_transaction_session_timeout') as idle
  `.execute(connection);
  return rows[0];
}

function runWithUserLocked<Result>(task: () => Promise<Result>) {
  return db.transaction().execute(async transaction => {
    await sql`select from settings where user_id = ${getUser().id} for update`.execute(
      transaction,
    );
    return task();
  });
}

test('a server keeps serving while another is frozen in mid-write and an import waits for it', async () => {
  const frozen = await startProcess();
  const users = await Promise.all(times(15, () => server.createUser()));
  await runWithUserLocked(async () => {
    frozen
      .sendRequest('PUT', '/film-state/film', { saved: true })
      .catch(() => {});
    await waitForLockWait(server, 'transactionid');
    process.kill(frozen.pid, 'SIGSTOP');
  });
  const importing = announceFilm();
  await waitForLockWait(server, 'advisory');

  const responses = await Promise.all(
    users.flatMap(user => [
      user.request('PUT', '/film-state/film', { saved: true }),
      user.request('GET', '/feed'),
    ]),
  );
  expect(responses.map(response => response.statusCode)).toEqual(
    times(30, () => 200),
  );

  // PostgreSQL ends the frozen transaction, although its process is still there.
  await importing;
  await server.runJobs();
  await expectAnnouncementSent();
});

test('a write that waits too long for a lock answers 503', async () => {
  const response = await runWithUserLocked(() =>
    getUser().request('PUT', '/film-state/film', { saved: true }),
  );
  expect(response.json()).toMatchObject({ error: 'unavailable' });
});

test('requests have statement, lock and idle transaction timeouts', async () => {
  expect(await readTimeouts(db)).toEqual({
    statement: '15s',
    lock: '3s',
    idle: '10s',
  });
});

test("an import has no short timeout until it blocks users' writes", async () => {
  await runInTransaction(pool, true, async transaction => {
    expect(await readTimeouts(transaction)).toEqual({
      statement: '0',
      lock: '0',
      idle: '1h',
    });
    await acquireLock(transaction, 'catalogueCommit');
    expect(await readTimeouts(transaction)).toMatchObject({ idle: '10s' });
  });
});

test('a running task keeps its lock past the idle transaction timeout', async () => {
  await expect(
    runWithLock(db, 'filmChanges', () =>
      sleep(IDLE_TRANSACTION_TIMEOUT_MS + 1000, 'finished'),
    ),
  ).resolves.toBe('finished');
});
