import { beforeEach, expect, onTestFinished, vi } from 'vitest';
import {
  BASE_CATALOGUE,
  createFollower,
  importDate,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { type MockGateway, startMockGateway } from '../support/gateway';
import {
  POLL_OPTIONS,
  type TestServer,
  type TestUser,
} from '../support/server';
import { startServerProcess } from '../support/serverProcess';

/** Waits until a connection waits for a lock of `lockType`. */
export async function waitForLockWait(
  { context }: TestServer,
  lockType: string,
) {
  const query =
    'select from pg_stat_activity where datname = current_database() and wait_event = $1';
  await vi.waitUntil(
    async () => (await context.pool.query(query, [lockType])).rowCount,
    POLL_OPTIONS,
  );
}

/** Gives each test a film, its follower and a push gateway, for server processes to work on. */
export async function setUpProcesses() {
  // Prepares and inspects the database that the processes share.
  const server = await setUpServer({ LOG_LEVEL: 'silent' });
  let gateway: MockGateway;
  let user: TestUser;

  beforeEach(async () => {
    server.setTime(Date.now());
    gateway = await startMockGateway();
    await server.importRows(BASE_CATALOGUE);
    user = await createFollower(server);
    return gateway.close;
  });

  async function startProcess(environment: NodeJS.ProcessEnv = {}) {
    const child = await startServerProcess({
      DATABASE_URL: server.database.url,
      PUSH_GATEWAY_URL: gateway.url,
      LOG_LEVEL: 'silent',
      PGAPPNAME: 'child',
      ...environment,
    });
    onTestFinished(async () => void (await child.stop('SIGKILL')));
    return {
      ...child,
      sendRequest: (method: string, path: string, body?: object) =>
        fetch(child.url + path, {
          method,
          headers: {
            authorization: `Bearer ${user.token}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify(body),
        }),
    };
  }

  function announceFilm() {
    return importDate(server, String(new Date().getFullYear() + 1));
  }

  return {
    server,
    getGateway: () => gateway,
    getUser: () => user,
    startProcess,
    announceFilm,
    async startProcessInMidBatch() {
      const resumeGateway = gateway.pause();
      const child = await startProcess();
      await announceFilm();
      await vi.waitUntil(() => gateway.requests.length > 0, POLL_OPTIONS);
      return { ...child, resumeGateway };
    },
    async expectAnnouncementSent() {
      await expect
        .poll(() => listReminders(user, 'sent'), POLL_OPTIONS)
        .toMatchObject([{ kind: 'announced' }]);
    },
  };
}
