import uniqBy from 'lodash/uniqBy';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDispatcher } from '../../src/alerts/delivery/dispatcher';
import { createGorushClient } from '../../src/alerts/delivery/gorush/client';
import { SendWindow } from '../../src/alerts/delivery/sendWindow';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import { startDelivery } from '../../src/jobs/delivery';
import { createSaleRow, importDate } from '../support/films';
import { getDay, POLL_OPTIONS } from '../support/server';
import {
  announceFilms,
  createFollowers,
  getPushToken,
  setUpGateway,
} from './support';

const fixture = await setUpGateway();
const { server } = fixture;

test('two workers at 100 ms get 300 alerts once each, a few seconds of work at a time', async () => {
  const { gateway } = fixture;
  Object.assign(gateway, { workerCount: 2, roundTripMs: 100 });
  await createFollowers(server, 99);
  await announceFilms(server, 3);
  await processFilmChanges(server.context);

  const stopDelivery = startDelivery(server.context);
  await vi
    .waitUntil(() => gateway.pushes.length >= 300, POLL_OPTIONS)
    .finally(stopDelivery);
  await fixture.runJobsAfter(3600);

  expect(gateway.pushes).toHaveLength(300);
  expect(uniqBy(gateway.pushes, 'id')).toHaveLength(300);
  expect(gateway.maxBacklog).toBeLessThan(150);
});

test('a ticket alert overtakes the 09:00 reminders', async () => {
  const { gateway, user } = fixture;
  await createFollowers(server, 20);
  await user.send('PUT', '/settings', { country: 'IE' });
  await importDate(server, getDay(5));
  await importDate(server, getDay(20), { country: 'IE' });
  await server.importRows({
    ticket_sales: [createSaleRow(`${getDay(4)}T09:01:00Z`, { country: 'IE' })],
  });
  await server.runJobs();
  gateway.pushes.length = 0;

  server.setTime(`${getDay(4)}T09:01:00Z`);
  const { dispatchBatch, waitForBatches } = createDispatcher(server.context);
  await dispatchBatch();
  await waitForBatches();

  expect(gateway.pushes[0].token).toBe(getPushToken(user));
  expect(gateway.pushes.length).toBeLessThan(20);
});

describe('the send window', () => {
  test('holds what the gateway drains in two seconds', () => {
    const sendWindow = new SendWindow();
    sendWindow.recordBatch(['delivered'], 64, 100);
    expect(sendWindow.size).toBe(1280);
  });

  test('returns to its initial size after a timeout', () => {
    const sendWindow = new SendWindow();
    sendWindow.recordBatch(['delivered'], 64, 100);
    sendWindow.recordBatch(['delivered', 'gateway_timeout'], 1280, 30_000);
    expect(sendWindow).toMatchObject({
      size: new SendWindow().size,
      isGatewayFailing: true,
    });
  });

  test('does not grow on notifications that the gateway dropped', () => {
    const sendWindow = new SendWindow();
    sendWindow.recordBatch(['platform_disabled'], 16, 1);
    expect(sendWindow.size).toBe(new SendWindow().size);
  });
});

describe('the timeout of a request', () => {
  /** Posts two requests, answers one after 20 s, and returns the other's signal at 40 s. */
  async function answerOneOfTwo(answeredIndex: number) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const calls = [];
    vi.stubGlobal(
      'fetch',
      (_url, { signal }) =>
        new Promise(resolve => calls.push({ signal, resolve })),
    );
    onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
    const postNotifications = createGorushClient(fixture.gateway.url, 30_000);
    const responses = [postNotifications([]), postNotifications([])];

    vi.advanceTimersByTime(20_000);
    calls[answeredIndex].resolve(Response.json({ counts: 0 }));
    await responses[answeredIndex];
    vi.advanceTimersByTime(20_000);
    return calls[1 - answeredIndex].signal;
  }

  test('restarts when an earlier request is answered', async () => {
    expect((await answerOneOfTwo(0)).aborted).toBe(false);
  });

  test('runs on when a later request is answered', async () => {
    expect((await answerOneOfTwo(1)).aborted).toBe(true);
  });
});
