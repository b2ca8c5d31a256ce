import { reminderKindSchema } from '@forereel/core';
import fc from 'fast-check';
import intersection from 'lodash/intersection.js';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time/durations';
import {
  BASE_CATALOGUE,
  createFollower,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { START_TIME, type TestUser } from '../support/server';
import { InboxReader } from './inboxReader';
import { AlertModel } from './model';
import { CATALOGUE_CHANGES, ALL_DATES, STEP, USER_CHANGES } from './modelSteps';
import { stopGateway } from './support';

const NEWS_KINDS = ['announced', 'date_changed', 'rerelease', 'streaming'];

const server = await setUpServer();
const coveredKinds = new Set();
let user: TestUser;
let model: AlertModel;
let reader: InboxReader;

async function listInbox(offset = 0) {
  const { items, next_offset } = await user.get(`/alerts?offset=${offset}`);
  return next_offset ? [...items, ...(await listInbox(next_offset))] : items;
}

function expectAlertAllowed({ kind, headline, state }, page, hasImported) {
  expect(state, headline).toBe('current');
  if (NEWS_KINDS.includes(kind)) expect(hasImported, headline).toBe(true);
  if (/digital|streaming/.test(`${kind} ${headline}`)) {
    expect(model.hasDigitalAlerts, headline).toBe(true);
  } else expect(model.isLinked, headline).toBe(true);
  if (kind !== 'streaming') return;
  const { services } = model.settings;
  const names = page.watch_offers.map(offer => offer.service_name);
  expect(headline).toBe(
    `Night Ferry is now on ${services.length > 0 ? intersection(names, services) : names}`,
  );
}

/** Runs the jobs and checks the result. `subscriptions` are those from before the user's change. */
async function deliverAndCheck(subscriptions: string[], hasImported = false) {
  const pushCount = server.pushes.length;
  await server.runJobs();
  if (!model.isPro) model.settings.reminder_time = '09:00';
  const page = model.isRemoved ? {} : await user.get('/films/film');
  const inbox = await listInbox();

  if (model.isLinked) reader.setCountry(model.settings.country);
  for (const alert of reader.readInbox(inbox)) {
    expectAlertAllowed(alert, page, hasImported);
    model.sentKeys.add(model.getReminderKey(alert.kind, page));
    coveredKinds.add(alert.kind);
  }
  for (const subscription of intersection(
    subscriptions,
    model.listSubscriptions(),
  )) {
    reader.expectAgreement(subscription.split(' ')[0], page, model.today);
  }
  if (model.isLinked) reader.readPage(page);

  const ticketUrls = [
    null,
    ...(page.ticket_sales ?? []).map(sale => sale.ticket_url),
  ];
  for (const { ticket_url } of inbox) expect(ticketUrls).toContain(ticket_url);
  for (const { id, title } of server.pushes.slice(pushCount)) {
    expect(inbox.find(alert => alert.id === id).state, title).toBe('current');
  }
  expect(new Set(server.pushes.map(push => push.id)).size).toBe(
    server.pushes.length,
  );
  expect(
    (await listReminders(user, 'pending'))
      .map(({ kind, fire_at }) => [kind, Date.parse(fire_at)])
      .sort(),
  ).toEqual(model.listPending(page, reader.beliefs.tickets).sort());
}

async function runStep(values) {
  const restoreGateway = values.isGatewayDown ? stopGateway(server) : null;
  let rows = BASE_CATALOGUE;
  if (model.isRemoved) {
    Object.assign(model, {
      isRemoved: false,
      targets: new AlertModel().targets,
    });
  } else rows = CATALOGUE_CHANGES[values.catalogueChange]?.(model, values);
  if (rows) await server.importRows(rows);

  // The user's change arrives before the job has processed the import.
  const subscriptions = model.listSubscriptions();
  const wasLinked = model.isLinked;
  if (!model.isRemoved) {
    await USER_CHANGES[values.userChange]?.(user, model, values);
  }
  await deliverAndCheck(subscriptions, rows !== undefined);
  if (wasLinked && !model.isLinked && reader.readIds.size === 0) {
    reader.forgetFilm();
  }

  model.now += values.hours * HOUR_MS;
  server.setTime(model.now);
  await deliverAndCheck(model.listSubscriptions());
  restoreGateway?.();
}

test(
  'after any history the inbox agrees with the page, and nothing is said twice',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(STEP, { minLength: 12, maxLength: 20 }),
      fc.boolean(),
      async (steps, isProSaver) => {
        await server.reset();
        await server.importRows(BASE_CATALOGUE);
        user = await createFollower(server, { timezone: 'UTC' });
        model = new AlertModel(Date.parse(START_TIME));
        reader = new InboxReader(ALL_DATES);
        if (isProSaver) {
          await USER_CHANGES.buyProAndSetTime(user, model, {
            hours: 30,
            time: '09:00',
          });
          await USER_CHANGES.setSaved(user, model, { isOn: true });
        }
        for (const values of steps) await runStep(values);
      },
    );

    await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
    expect(coveredKinds).toEqual(new Set(reminderKindSchema.options));
  },
);
