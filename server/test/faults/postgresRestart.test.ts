import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import {
  CAN_START_CLUSTER,
  startPostgresCluster,
} from '../support/postgresCluster';
import { POLL_OPTIONS } from '../support/server';
import { setUpProcesses } from './support';

describe('a PostgreSQL restart', async () => {
  if (!CAN_START_CLUSTER) {
    test.skip('needs pg_config on PATH, and initdb');
    return;
  }
  const cluster = await startPostgresCluster();
  afterAll(cluster.destroy);
  afterEach(cluster.start);
  vi.stubEnv('DATABASE_URL', cluster.url);
  const {
    server,
    getGateway,
    startProcess,
    startProcessInMidBatch,
    announceFilm,
    expectAnnouncementSent,
  } = await setUpProcesses();
  const { db, pool } = server.context;

  test.each(['/health', '/feed'])('gives %s a 503, then a 200', async path => {
    const child = await startProcess();

    await cluster.stop('fast');
    const response = await child.sendRequest('GET', path);
    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ error: 'unavailable' });

    await cluster.start();
    expect((await child.sendRequest('GET', path)).status).toBe(200);
  });

  test.each(['fast', 'immediate'] as const)(
    'loses no acknowledged write when the stop is %s',
    async mode => {
      const child = await startProcess();
      // Write number N carries N milliseconds as its updated_at.
      let acknowledgedCount = 0;
      async function writeUntilRefused() {
        for (;;) {
          const { status } = await child.sendRequest(
            'PUT',
            '/film-state/film',
            { saved: true, updated_at: new Date(acknowledgedCount + 1) },
          );
          if (status !== 200) return status;
          acknowledgedCount += 1;
        }
      }

      const lastStatus = writeUntilRefused();
      await vi.waitUntil(() => acknowledgedCount > 0, POLL_OPTIONS);
      await cluster.stop(mode);
      expect(await lastStatus).toBe(503);
      await cluster.start();

      const { rows } = await pool.query(
        'select saved_updated_at from film_states',
      );
      expect(rows[0].saved_updated_at.getTime()).toBeGreaterThanOrEqual(
        acknowledgedCount,
      );
    },
  );

  test('does not repeat a batch that was being sent', async () => {
    const { resumeGateway } = await startProcessInMidBatch();

    await cluster.stop('immediate');
    resumeGateway();
    await cluster.start();

    await expectAnnouncementSent();
    expect(getGateway().pushes).toHaveLength(1);
  });

  test('does not end the alert jobs', async () => {
    await startProcess();
    await cluster.stop('fast');
    await cluster.start();

    await announceFilm();

    await expectAnnouncementSent();
  });

  test('does not end the scheduled jobs', async () => {
    await startProcess();
    await db.deleteFrom('devices').execute();
    await db
      .updateTable('sessions')
      .set({ expires_at: new Date(0) })
      .execute();
    await cluster.stop('fast');
    await cluster.start();

    await pool.query("select graphile_worker.add_job('prune_expired_rows')");

    await expect
      .poll(() => db.selectFrom('sessions').selectAll().execute(), POLL_OPTIONS)
      .toEqual([]);
  });
});
