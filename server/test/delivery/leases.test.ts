import { expect, test, vi } from 'vitest';
import { createDispatcher } from '../../src/alerts/delivery/dispatcher';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import { deliverAlerts, importDate, listReminders } from '../support/films';
import { POLL_OPTIONS, START_TIME } from '../support/server';
import { createFollowers, getPushToken, setUpGateway } from './support';

const fixture = await setUpGateway();
const { server, runJobsAfter } = fixture;
const { db, pool } = server.context;

/** Announces the film, and leaves its pushes waiting in the gateway until `finishSending`. */
async function startSending() {
  const resume = fixture.gateway.pause();
  await importDate(server, '2027-09-03');
  await processFilmChanges(server.context);
  const dispatcher = createDispatcher(server.context);
  dispatcher.sendWindow.size = 100;
  await dispatcher.dispatchBatch();
  await vi.waitUntil(() => fixture.gateway.backlog > 0, POLL_OPTIONS);
  return {
    ...dispatcher,
    resume,
    async finishSending() {
      resume();
      await dispatcher.waitForBatches();
    },
  };
}

function expireLeases() {
  return db
    .updateTable('reminders')
    .set({ lease_expires_at: new Date(0) })
    .execute();
}

test('20 recipients mark their alerts as read while the gateway is still sending them', async () => {
  const users = [fixture.user, ...(await createFollowers(server, 19))];
  const { finishSending } = await startSending();

  await Promise.all(
    users.map(user => user.send('POST', '/alerts/read', { until: START_TIME })),
  );
  await fixture.user.get('/health');
  expect(fixture.gateway.backlog).toBe(20);

  await finishSending();
  await expireLeases();
  await runJobsAfter(3600);
  expect(fixture.gateway.pushes).toHaveLength(20);
  expect((await fixture.user.get('/alerts')).unread_count).toBe(0);
});

test('sending holds no database connection', async () => {
  const { finishSending } = await startSending();
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  await finishSending();
});

test('another server does not send a leased alert', async () => {
  const { finishSending } = await startSending();
  expect(await createDispatcher(server.context).dispatchBatch()).toBe(false);
  await finishSending();
});

test('a server does not repeat its own batch when the lease expires', async () => {
  const { dispatchBatch, finishSending } = await startSending();
  await expireLeases();
  expect(await dispatchBatch()).toBe(false);
  await finishSending();
});

test('a lease is renewed while the gateway is slow', async () => {
  const { finishSending } = await startSending();
  await expireLeases();
  const leased = db
    .selectFrom('reminders')
    .select('id')
    .where('lease_expires_at', '>', new Date());
  await expect.poll(() => leased.execute(), POLL_OPTIONS).toHaveLength(1);
  await finishSending();
});

test('a locked reminder is recorded later, and does not delay the rest of its batch', async () => {
  const [otherUser] = await createFollowers(server, 1);
  const { resume, waitForBatches } = await startSending();

  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('reminders')
      .set({ is_read: true })
      .where('user_id', '=', fixture.user.id)
      .execute();
    resume();
    await expect
      .poll(() => listReminders(otherUser, 'sent'), POLL_OPTIONS)
      .toHaveLength(1);
  });

  await waitForBatches();
  expect(await listReminders(fixture.user, 'sent')).toHaveLength(1);
});

test('a date that moves while its announcement is in flight is corrected', async () => {
  const { finishSending } = await startSending();
  await importDate(server, '2027-10-01');
  await processFilmChanges(server.context);
  await finishSending();

  expect(await deliverAlerts(server, fixture.user)).toMatchObject([
    { kind: 'date_changed' },
    { kind: 'announced' },
  ]);
  expect(fixture.gateway.pushes).toHaveLength(2);
});

test('an alert that is cancelled in flight is not retried', async () => {
  const { gateway, user } = fixture;
  gateway.errorsByToken.set(getPushToken(user), 'InternalServerError');
  const { finishSending } = await startSending();
  await user.unfollow('person', 'director');
  await finishSending();

  await runJobsAfter(3600);
  expect(gateway.requests).toHaveLength(1);
});
