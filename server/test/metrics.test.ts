import { register } from 'prom-client';
import { beforeEach, expect, test } from 'vitest';
import { processFilmChanges } from '../src/alerts/filmChanges';
import { buildMetricsServer } from '../src/metrics/server';
import { BASE_CATALOGUE, createFollower, importDate } from './support/films';
import { setUpServer } from './support/fixtures';
import { START_TIME, type TestUser } from './support/server';

const server = await setUpServer();
const metricsServer = buildMetricsServer(server.context);
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
  register.resetMetrics();
});

async function readMetric(series: string) {
  const { body } = await metricsServer.inject('/metrics');
  const line = body
    .split('\n')
    .find(line => line.startsWith(`forereel_${series} `));
  return Number(line?.split(' ').at(-1));
}

test('reports how long the oldest due alert has waited', async () => {
  await importDate(server, '2028');
  await processFilmChanges(server.context);
  server.setTime(Date.parse(START_TIME) + 90_000);
  expect(await readMetric('oldest_due_alert_age_seconds')).toBe(90);

  await server.runJobs();
  expect(await readMetric('oldest_due_alert_age_seconds')).toBe(0);
});

test('reports the age of the last import that succeeded', async () => {
  await server.context.pool.query(
    "update last_import set imported_at = now() - interval '2 hours'",
  );
  await expect(importDate(server, 'soon')).rejects.toThrow();
  expect(await readMetric('last_import_age_seconds')).toBeGreaterThan(3600);

  await importDate(server, '2028');
  expect(await readMetric('last_import_age_seconds')).toBeLessThan(3600);
});

test('counts queued film changes', async () => {
  await server.runJobs();
  await importDate(server, '2028');
  expect(await readMetric('queued_film_changes')).toBe(1);
});

test('counts pushes by result and reason', async () => {
  await createFollower(server);
  server.context.pushSender = {
    send: async () => ['delivered', 'bad_credentials'],
  };
  await importDate(server, '2028');
  await server.runJobs();
  expect(
    await readMetric('pushes_total{platform="ios",result="delivered"}'),
  ).toBe(1);
  expect(
    await readMetric(
      'pushes_total{platform="ios",result="failed",reason="bad_credentials"}',
    ),
  ).toBe(1);
});

test('times a request under its route pattern', async () => {
  await user.get('/films/film');
  expect(
    await readMetric(
      'http_request_duration_seconds_count{method="GET",route="/films/:id",status_code="200"}',
    ),
  ).toBe(1);
});

test('times waits for a connection', async () => {
  await user.get('/health');
  expect(
    await readMetric('pool_wait_seconds_count{pool="api"}'),
  ).toBeGreaterThan(0);
});
