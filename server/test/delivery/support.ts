import type { Device } from '@forereel/core';
import times from 'lodash/times';
import pMap from 'p-map';
import { beforeEach } from 'vitest';
import { createGorushSender } from '../../src/alerts/delivery/gorush';
import { createLogger } from '../../src/logger';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { type MockGateway, startMockGateway } from '../support/gateway';
import { START_TIME, type TestServer, type TestUser } from '../support/server';

/** Gives the director `count` new dated films. */
export function announceFilms(server: TestServer, count: number) {
  const ids = times(count, index => `f${index}`);
  return server.importRows({
    films: ids.map(id => ({ id, title: id })),
    credits: ids.map(film_id => ({
      film_id,
      person_id: 'director',
      role: 'director',
    })),
    release_dates: ids.map(film_id => createDateRow('2027-09-03', { film_id })),
  });
}

export function createFollowers(server: TestServer, count: number) {
  return pMap(times(count), () => createFollower(server), { concurrency: 4 });
}

export function getPushToken(user: TestUser) {
  return `token-${user.id}`;
}

export function registerDevice(
  user: TestUser,
  push_token: string,
  platform: Device['platform'] = 'ios',
) {
  return user.send('PUT', '/devices', { push_token, platform });
}

export async function listStoredTokens({ context }: TestServer) {
  const rows = await context.db
    .selectFrom('devices')
    .select('push_token')
    .execute();
  return rows.map(row => row.push_token);
}

/** Gives each test an undated film, its follower, and a server that sends through a mock gorush. */
export async function setUpGateway() {
  const logs: Record<string, unknown>[] = [];
  const logger = createLogger('warn', {
    write: line => logs.push(JSON.parse(line)),
  });
  const server = await setUpServer({}, { logger });
  const fixture = {
    server,
    logs,
    gateway: {} as MockGateway,
    user: {} as TestUser,
    installSender(timeoutMs?: number) {
      server.context.pushSender = createGorushSender({
        url: fixture.gateway.url,
        iosBundleId: 'app.forereel',
        clock: server.context.clock,
        logger,
        timeoutMs,
      });
    },
    async runJobsAfter(seconds: number) {
      server.setTime(Date.parse(START_TIME) + seconds * 1000);
      await server.runJobs();
    },
  };

  beforeEach(async () => {
    logs.length = 0;
    fixture.gateway = await startMockGateway();
    fixture.installSender();
    await server.importRows(BASE_CATALOGUE);
    fixture.user = await createFollower(server);
    return fixture.gateway.close;
  });
  return fixture;
}
