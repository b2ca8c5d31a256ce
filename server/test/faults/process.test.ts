import pg from 'pg';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  BASE_CATALOGUE,
  createFollower,
  importDate,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { startMockGateway } from '../support/gateway';
import { runAdminQuery } from '../support/postgres';
import type { TestUser } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';

const NEXT_YEAR = String(new Date().getFullYear() + 1);
const POLL_OPTIONS = { timeout: 60_000 };

// Prepares and inspects the database that the server processes share.
const server = await setUpServer({ LOG_LEVEL: 'silent' });
let gateway: Awaited<ReturnType<typeof startMockGateway>>;
let user: TestUser;

beforeEach(async () => {
  server.setTime(Date.now());
  gateway = await startMockGateway();
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
  return gateway.close;
});

async function startProcess(databaseUrl = server.database.url) {
  const child = await startServerProcess({
    DATABASE_URL: databaseUrl,
    PUSH_GATEWAY_URL: gateway.url,
    LOG_LEVEL: 'silent',
    PGAPPNAME: 'child',
  });
  onTestFinished(async () => void (await child.stop('SIGKILL')));
  return child;
}

async function startDatabaseProxy() {
  const { host, port } = new pg.Client(server.database.url);
  const proxy = await startTcpProxy(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  onTestFinished(() => void proxy.close());
  const url = new URL(server.database.url);
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}

async function expectAnnouncementSent() {
  await expect
    .poll(() => listReminders(user, 'sent'), POLL_OPTIONS)
    .toMatchObject([{ kind: 'announced' }]);
}

async function startProcessInMidBatch() {
  gateway.mode = 'hanging';
  const child = await startProcess();
  await importDate(server, NEXT_YEAR);
  await vi.waitUntil(() => gateway.requests.length > 0, POLL_OPTIONS);
  return child;
}

test('two servers send an alert once', async () => {
  await Promise.all([startProcess(), startProcess()]);
  await importDate(server, NEXT_YEAR);
  await expectAnnouncementSent();
  expect(gateway.requests).toHaveLength(1);
});

test('a batch whose server is killed is repeated with the same ids', async () => {
  const child = await startProcessInMidBatch();
  await child.stop('SIGKILL');

  gateway.mode = 'up';
  await startProcess();
  await expectAnnouncementSent();
  const [[{ notif_id }]] = gateway.requests;
  expect(gateway.requests).toMatchObject([[{ notif_id }], [{ notif_id }]]);
});

test('SIGTERM in mid-batch records the result before the server exits', async () => {
  const child = await startProcessInMidBatch();
  const exitCode = child.stop('SIGTERM');
  await gateway.close();
  expect(await exitCode).toBe(0);
  expect(await listReminders(user, 'failed')).toHaveLength(1);
});

test('the server answers 503 while PostgreSQL is unreachable, then recovers', async () => {
  const proxy = await startDatabaseProxy();
  const child = await startProcess(proxy.url);
  const fetchFeed = () =>
    fetch(`${child.url}/feed`, {
      headers: { authorization: `Bearer ${user.token}` },
    });

  proxy.disconnect();
  await importDate(server, NEXT_YEAR);
  expect(await (await fetchFeed()).json()).toMatchObject({
    error: 'unavailable',
  });

  proxy.reconnect();
  await expectAnnouncementSent();
  expect((await fetchFeed()).status).toBe(200);
});

test('the server recovers when PostgreSQL terminates its connections', async () => {
  await startProcess();
  await runAdminQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'child'",
    [server.database.name],
  );
  await importDate(server, NEXT_YEAR);
  await expectAnnouncementSent();
});
