import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time/durations';
import {
  BASE_CATALOGUE,
  createFollower,
  createSaleRow,
  importDate,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';
import { AlertModel, UTC_OFFSET_HOURS } from './model';

const TARGET_TYPES = {
  director: 'person',
  actor: 'person',
  studio: 'studio',
  film: 'film',
};

const server = await setUpServer();
let user: TestUser;
let model: AlertModel;

/** Each change is applied to the server and to the model. */
const catalogueChanges = {
  async setDate({ country, releaseType, date }) {
    await importDate(server, date, { country, type: releaseType });
    model.dates[`${country} ${releaseType}`] = date;
  },
  async setCredit({ personId, isOn }) {
    await server.importRows({
      credits: [
        {
          film_id: 'film',
          person_id: personId,
          role: personId,
          remove: isOn ? '' : 'yes',
        },
      ],
    });
    model.targets[isOn ? 'add' : 'delete'](personId);
  },
  async setStudio({ isOn }) {
    await server.importRows({
      films: [{ id: 'film', studio_ids: isOn ? 'studio' : '' }],
    });
    model.targets[isOn ? 'add' : 'delete']('studio');
  },
  async addSale({ country, hours, isOn }) {
    if (!model.recordEvent('tickets', country)) return;
    model.saleTimes[country] = isOn ? model.now : model.now + hours * HOUR_MS;
    await server.importRows({
      ticket_sales: [
        createSaleRow(new Date(model.saleTimes[country]).toISOString(), {
          country,
        }),
      ],
    });
    if (isOn) model.addNews('tickets', country);
  },
  async addReRelease({ country, day }) {
    await server.importRows({
      re_releases: [{ film_id: 'film', country, start_date: day }],
    });
    if (model.recordEvent('rerelease', country, day) && model.isAhead(day)) {
      model.addNews('rerelease', country);
    }
  },
  async setOffer({ country, isOn }) {
    await server.importRows({
      watch_offers: [
        {
          film_id: 'film',
          country,
          service_name: 'Lumen',
          kind: 'stream',
          remove: isOn ? '' : 'yes',
        },
      ],
    });
    if (isOn && model.recordEvent('streaming', country)) {
      model.addNews('streaming', country);
    }
  },
};

async function updateSettings(update: object) {
  await user.send('PUT', '/settings', update);
  Object.assign(model.settings, update);
}

const userChanges = {
  async setFollow({ targetId, isOn }) {
    await user[isOn ? 'follow' : 'unfollow'](TARGET_TYPES[targetId], targetId);
    model.follows[isOn ? 'add' : 'delete'](targetId);
    if (isOn && targetId === 'film') model.isHidden = false;
  },
  async setVisible({ isOn }) {
    await user.send('PUT', '/film-state/film', { hidden: !isOn });
    model.isHidden = !isOn;
  },
  async setToggle({ toggle, isOn }) {
    await user.send('PUT', '/settings', { alerts: { [toggle]: isOn } });
    model.toggles[toggle] = isOn;
  },
  async buyProAndSetTime({ hours, time }) {
    model.proUntil = Math.max(model.proUntil, model.now + 3 * hours * HOUR_MS);
    await user.buyPro(new Date(model.proUntil).toISOString());
    await updateSettings({ reminder_time: time });
  },
  setCountry: ({ userCountry }) => updateSettings({ country: userCountry }),
  setTimezone: ({ timezone }) => updateSettings({ timezone }),
};

const days = [-2, 1, 2, 3, 8, 9, 31].map(getDay);
const country = fc.constantFrom('GB', 'GB', 'GB', 'US', 'FR');
const step = fc.record({
  catalogueChange: fc.constantFrom(
    undefined,
    'setDate',
    'setDate',
    'setDate',
    ...Object.keys(catalogueChanges),
  ),
  userChange: fc.constantFrom(
    undefined,
    'buyProAndSetTime',
    ...Object.keys(userChanges),
  ),
  country,
  userCountry: country,
  releaseType: fc.constantFrom('theatrical', 'theatrical', 'digital'),
  date: fc.constantFrom(...days, '2027-02', ''),
  day: fc.constantFrom(...days),
  personId: fc.constantFrom('director', 'actor'),
  targetId: fc.constantFrom(...Object.keys(TARGET_TYPES)),
  toggle: fc.constantFrom('release', 'tickets', 'rerelease', 'digital'),
  timezone: fc.constantFrom(...Object.keys(UTC_OFFSET_HOURS)),
  time: fc.constantFrom('06:00', '20:30', '23:45'),
  isOn: fc.constantFrom(true, true, false),
  hours: fc.constantFrom(1, 5, 13, 22, 50),
});

async function deliverAndCompare() {
  await server.runJobs();
  model.deliver();
  const pending = await listReminders(user, 'pending');
  const sent = await listReminders(user, 'sent');
  expect(
    pending.map(({ kind, fire_at }) => [kind, Date.parse(fire_at)]).sort(),
  ).toEqual(model.pending.map(({ kind, fireAt }) => [kind, fireAt]).sort());
  expect(sent.map(({ kind }) => kind).sort()).toEqual(
    model.sentKinds.toSorted(),
  );
}

test(
  'stored reminders match the model after any history',
  { timeout: 600_000 },
  async () => {
    const coveredKinds = new Set();
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 12, maxLength: 20 }),
      async steps => {
        await server.reset();
        await server.importRows(BASE_CATALOGUE);
        user = await createFollower(server, { timezone: 'UTC' });
        model = new AlertModel(Date.parse(START_TIME));
        model.targets = new Set(Object.keys(TARGET_TYPES));
        model.follows.add('director');

        for (const values of steps) {
          await catalogueChanges[values.catalogueChange]?.(values);
          model.handleImport();
          // The user's change arrives before the job has processed the import.
          await userChanges[values.userChange]?.(values);
          await deliverAndCompare();

          model.now += values.hours * HOUR_MS;
          server.setTime(model.now);
          await deliverAndCompare();
        }
        model.sentKinds.forEach(kind => coveredKinds.add(kind));
      },
    );

    await fc.assert(property, {
      seed: 2027,
      numRuns: 25,
      endOnFailure: true,
    });
    expect(coveredKinds.size).toBe(10);
  },
);
