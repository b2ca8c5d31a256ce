import getPort from 'get-port';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { listReminders } from '../support/films';
import { runAdminQuery } from '../support/postgres';
import { POLL_OPTIONS } from '../support/server';
import { isHealthy } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';
import { setUpProcesses } from './support';

const {
  server,
  getGateway,
  getUser,
  startProcess,
  startProcessInMidBatch,
  announceFilm,
  expectAnnouncementSent,
} = await setUpProcesses();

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

test('two servers send an alert once', async () => {
  await Promise.all([startProcess(), startProcess()]);
  await announceFilm();
  await expectAnnouncementSent();
  expect(getGateway().requests).toHaveLength(1);
});

test('a batch whose server is killed is repeated with the same ids', async () => {
  const child = await startProcessInMidBatch();
  await child.stop('SIGKILL');

  child.resumeGateway();
  await startProcess();
  await expectAnnouncementSent();
  const [[{ notif_id }]] = getGateway().requests;
  expect(getGateway().requests).toMatchObject([[{ notif_id }], [{ notif_id }]]);
});

test('SIGTERM in mid-batch records the result before the server exits', async () => {
  const child = await startProcessInMidBatch();
  const exitCode = child.stop('SIGTERM');
  await expect.poll(() => isHealthy(child.url), POLL_OPTIONS).toBe(false);
  child.resumeGateway();
  expect(await exitCode).toBe(0);
  expect(await listReminders(getUser(), 'sent')).toHaveLength(1);
});

test('the server answers 503 while PostgreSQL is unreachable, then recovers', async () => {
  const proxy = await startDatabaseProxy();
  const child = await startProcess({ DATABASE_URL: proxy.url });
  const fetchFeed = () => child.sendRequest('GET', '/feed');

  proxy.disconnect();
  await announceFilm();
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
  await announceFilm();
  await expectAnnouncementSent();
});

test('metrics are served on METRICS_PORT only', async () => {
  const port = await getPort();
  const child = await startProcess({ METRICS_PORT: String(port) });
  const response = await fetch(`http://127.0.0.1:${port}/metrics`);
  expect(await response.text()).toContain(
    'forereel_pool_wait_seconds_count{pool="jobs"}',
  );
  expect((await fetch(`${child.url}/metrics`)).status).toBe(404);
});
