import { addDays } from '@forereel/core';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations';
import { createDateRow, createSaleRow } from '../support/films';
import { getDay } from '../support/server';
import { UTC_OFFSET_HOURS } from './model';

const TARGET_TYPES = {
  director: 'person',
  actor: 'person',
  studio: 'studio',
  film: 'film',
};

const DAYS = [-2, 1, 2, 3, 8, 9, 32, 36].map(getDay);
/** The date in 2001 turns a film's later cinema dates into re-releases. */
const OTHER_DATES = ['2027-02', '2001-06-01'];
export const ALL_DATES = [...range(-2, 37).map(getDay), ...OTHER_DATES];

const getRemoveCell = isOn => ({ remove: isOn ? '' : 'yes' });

/** Each updates the model and returns the rows to import. */
export const CATALOGUE_CHANGES = {
  setDate: (_, { country, type, date }) => ({
    release_dates: [createDateRow(date, { country, type })],
  }),
  setTwoDates: (_, { country, type, days }) => ({
    release_dates: days.map(day => createDateRow(day, { country, type })),
  }),
  setDigitalDateTomorrow: ({ today, settings: { country } }) => ({
    release_dates: [
      createDateRow(addDays(today, 1), { country, type: 'digital' }),
    ],
  }),
  withdrawDates: (_, { country }) => ({
    release_dates: ['theatrical', 'limited'].map(type =>
      createDateRow('', { country, type }),
    ),
  }),
  setCredit(model, { personId, isOn, isMinor }) {
    model.targets[isOn && !isMinor ? 'add' : 'delete'](personId);
    const job = isMinor ? 'Thanks' : '';
    return {
      credits: [
        {
          film_id: 'film',
          person_id: personId,
          role: personId,
          job,
          ...getRemoveCell(isOn),
        },
      ],
    };
  },
  setStudio(model, { isOn }) {
    model.targets[isOn ? 'add' : 'delete']('studio');
    return { films: [{ id: 'film', studio_ids: isOn ? 'studio' : '' }] };
  },
  setStatus: (_, { isOn }) => ({
    films: [{ id: 'film', status: isOn ? '' : 'cancelled' }],
  }),
  removeFilm(model) {
    model.isRemoved = true;
    return { films: [{ id: 'film', remove: 'yes' }] };
  },
  setSale(model, { country, chain, format, saleHours, isOn }) {
    // Each format has a minute of its own, and so an alert of its own.
    const opensAt = new Date(
      model.now + saleHours * HOUR_MS + format.length * MINUTE_MS,
    ).toISOString();
    const ticket_url = `https://example.com/${model.now}`;
    return {
      ticket_sales: [
        createSaleRow(opensAt, {
          country,
          chain,
          format,
          ticket_url,
          ...getRemoveCell(isOn),
        }),
      ],
    };
  },
  setReRelease: (_, { country, days, isOn }) => ({
    re_releases: DAYS.map(start_date => ({
      film_id: 'film',
      country,
      start_date,
      ...getRemoveCell(isOn && start_date === days[0]),
    })),
  }),
  addReRelease: (_, { country, days }) => ({
    re_releases: [{ film_id: 'film', country, start_date: days[0] }],
  }),
  setOffer: (_, { country, service, isOn }) => ({
    watch_offers: [
      {
        film_id: 'film',
        country,
        service_name: service,
        kind: 'stream',
        ...getRemoveCell(isOn),
      },
    ],
  }),
};

async function updateSettings(user, model, update) {
  await user.send('PUT', '/settings', update);
  Object.assign(model.settings, update);
}

async function updateFlags(user, model, flags) {
  await user.send('PUT', '/film-state/film', flags);
  Object.assign(model.flags, flags);
}

/** Each is applied to the server and to the model. */
export const USER_CHANGES = {
  async setFollow(user, model, { targetId, isOn, isMinor: isFeedOnly }) {
    await (isOn
      ? user.follow(TARGET_TYPES[targetId], targetId, { alerts: !isFeedOnly })
      : user.unfollow(TARGET_TYPES[targetId], targetId));
    model.follows[isOn && !isFeedOnly ? 'add' : 'delete'](targetId);
    model.flags.hidden = (await user.get('/library')).hidden.length > 0;
  },
  setVisible: (user, model, { isOn }) =>
    updateFlags(user, model, { hidden: !isOn }),
  setSaved: (user, model, { isOn }) =>
    updateFlags(user, model, { saved: isOn }),
  async setToggle(user, model, { toggle, isOn }) {
    const { reminder_days } = model.settings;
    await user.send('PUT', '/settings', {
      alerts: { [toggle]: isOn },
      reminder_days,
    });
    model.toggles[toggle] = isOn;
  },
  async buyProAndSetTime(user, model, { hours, time }) {
    model.proUntil = Math.max(model.proUntil, model.now + 10 * hours * HOUR_MS);
    await user.buyPro(new Date(model.proUntil).toISOString());
    await updateSettings(user, model, { reminder_time: time });
  },
  setPreference: (user, model, { preference }) =>
    updateSettings(user, model, preference),
};

const country = fc.constantFrom('GB', 'GB', 'GB', 'GB', 'US', 'FR');

export const STEP = fc.record({
  catalogueChange: fc.constantFrom(
    ...Object.keys(CATALOGUE_CHANGES),
    ...Array(5).fill('setDate'),
    ...Array(3).fill('setSale'),
    undefined,
  ),
  userChange: fc.constantFrom(
    ...Object.keys(USER_CHANGES),
    'buyProAndSetTime',
    ...Array(3).fill(undefined),
  ),
  country,
  type: fc.constantFrom(
    'theatrical',
    'theatrical',
    'theatrical',
    'limited',
    'digital',
    'digital',
    'premiere',
  ),
  date: fc.constantFrom(...DAYS, ...OTHER_DATES, ''),
  days: fc.shuffledSubarray(DAYS, { minLength: 2, maxLength: 2 }),
  personId: fc.constantFrom('director', 'actor'),
  targetId: fc.constantFrom(...Object.keys(TARGET_TYPES)),
  chain: fc.constantFrom('Albion', 'Albion', 'Lantern'),
  format: fc.constantFrom('', '', 'IMAX', '70 mm'),
  saleHours: fc.constantFrom(-1, 1, 1, 5, 13, 40),
  service: fc.constantFrom('Lumen', 'Reelhouse'),
  toggle: fc.constantFrom('release', 'tickets', 'rerelease', 'digital'),
  preference: fc.oneof(
    fc.record({ country }),
    fc.record({ timezone: fc.constantFrom(...Object.keys(UTC_OFFSET_HOURS)) }),
    fc.record({
      reminder_days: fc.subarray([30, 7, 1, 0]),
      us_reminders: fc.boolean(),
    }),
    fc.record({ services: fc.subarray(['Lumen', 'Reelhouse']) }),
  ),
  time: fc.constantFrom('06:00', '20:30', '23:45'),
  isOn: fc.constantFrom(true, true, true, false),
  isMinor: fc.constantFrom(false, false, true),
  isGatewayDown: fc.constantFrom(false, false, false, true),
  // 0.9 ends within 15 minutes of a sale that is an hour ahead.
  hours: fc.constantFrom(0.9, 5, 13, 22, 30),
});
