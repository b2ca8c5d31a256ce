import { filmSummarySchema } from '@forereel/core';
import { setUpServer } from '@forereel/server/test/support/fixtures';
import { getDay } from '@forereel/server/test/support/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  selectCalendarEntries,
  selectFeed,
  selectLibrary,
  selectNeedsRetry,
  selectReminders,
} from '../app/src/store/selectors';
import { submitWrite } from '../app/src/store/submitWrite';
import { createFilmFollow, createFollow } from '../app/src/store/writes';
import {
  createTestPhone,
  NETWORK_MODES,
  type TestPhone,
} from './support/testPhone';

// Three studios exceed the free limit, so some follows are refused.
const NAMES = ['a', 'b', 'c'];
const TABLES = { person: 'people', studio: 'studios', film: 'films' };
const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const server = await setUpServer();

function getTargetType(record: string) {
  return record in TABLES ? record : 'film';
}

/** A row keeps its name when a merge gives it a new id, so results are compared by name. */
async function createCatalogue() {
  const namedRows = NAMES.map(name => ({ id: name, name }));
  await server.importRows({
    people: namedRows,
    studios: namedRows,
    films: NAMES.map(name => ({ id: name, title: name, studio_ids: name })),
    credits: NAMES.map(name => ({
      film_id: name,
      person_id: name,
      role: 'director',
    })),
    release_dates: NAMES.map(name => ({
      film_id: name,
      country: 'GB',
      type: 'theatrical',
      date: getDay(40),
    })),
  });
  const currentIds = new Map<string, string>();
  const removedKeys = new Set<string>();
  const getId = (type, name) => currentIds.get(`${type} ${name}`) ?? name;

  async function applyChange({ action, record, name, dayOffset }) {
    const type = action === 'move' ? 'film' : getTargetType(record);
    const key = `${type} ${name}`;
    if (removedKeys.has(key)) return;
    const id = getId(type, name);
    if (action === 'move') {
      await server.importRows({
        release_dates: [
          {
            film_id: id,
            country: 'GB',
            type: 'theatrical',
            date: getDay(dayOffset),
          },
        ],
      });
    } else if (action === 'merge') {
      const newId = `${id}-merged`;
      const nameColumn = type === 'film' ? 'title' : 'name';
      await server.importRows({
        [TABLES[type]]: [
          { id: newId, [nameColumn]: name },
          { id, merged_into: newId },
        ],
      });
      currentIds.set(key, newId);
    } else {
      await server.importRows({ [TABLES[type]]: [{ id, remove: 'yes' }] });
      removedKeys.add(key);
    }
    await server.runJobs();
  }

  return { getId, removedKeys, applyChange };
}

function createWrite({ record, name, value }, id: string, summary) {
  const film = { ...summary, id, title: name };
  if (record === 'saved' || record === 'hidden') {
    return { type: record, film, value };
  }
  const follow =
    record === 'film'
      ? createFilmFollow(film)
      : createFollow(record, id, name, null);
  return { type: value ? 'follow' : 'unfollow', follow };
}

function summarizeLibrary({ follows, saved, hidden }) {
  return [
    ...follows.map(follow => `${follow.target_type} ${follow.name}`),
    ...saved.map(film => `saved ${film.title}`),
    ...hidden.map(film => `hidden ${film.title}`),
  ].sort();
}

/** Whatever the connection, a page never contradicts a feed that the phone presents as current. */
async function expectPageToMatchFeed(phone: TestPhone, id: string) {
  const page = await phone.openFilm(id);
  const item = phone
    .select(selectFeed)
    .coming_soon.find(film => film.id === page?.id);
  const isCurrent =
    !phone.select(selectNeedsRetry) &&
    phone.select(state => state.outbox.length === 0);
  if (item && isCurrent) expect(page.release).toEqual(item.release);
}

/** Uses only the polls of an open app, so a change marker that misses a change fails here. */
async function expectConvergence(user, phones: TestPhone[]) {
  for (const phone of [...phones, ...phones, ...phones]) {
    phone.network = 'online';
    await phone.poll();
    await expect
      .poll(() => phone.select(state => state.outbox), { timeout: 20_000 })
      .toEqual([]);
  }
  const [library, feed, calendar, reminders] = await Promise.all(
    ['/library', '/feed', '/calendar', '/reminders?status=pending'].map(
      user.get,
    ),
  );
  for (const phone of phones) {
    expect(phone.select(selectLibrary)).toMatchObject(library);
    expect(phone.select(selectFeed)).toEqual(feed);
    expect(phone.select(selectCalendarEntries)).toEqual(calendar.items);
    expect(
      phone
        .select(selectReminders)
        .filter(({ status }) => status === 'pending'),
    ).toEqual(reminders.items);

    phone.network = 'offline';
    await phone.restart();
    expect(phone.select(selectFeed)).toEqual(feed);
    for (const { id, release } of feed.coming_soon) {
      const storedPage = await phone.openFilm(id);
      if (storedPage) expect(storedPage.release).toEqual(release);
    }
  }
  return summarizeLibrary(library);
}

async function playSteps(steps, clockSkews: number[]) {
  await server.reset();
  const catalogue = await createCatalogue();
  const user = await server.createUser({ country: 'GB' });
  const summary = filmSummarySchema.parse(await user.get('/films/a'));
  const phones: TestPhone[] = [];
  for (const clockSkewMs of clockSkews) {
    phones.push(await createTestPhone(server, user, { clockSkewMs }));
  }

  for (const step of steps) {
    server.setTime(server.context.clock.now().getTime() + 1000);
    const phone = phones[step.phoneIndex];
    phone.network = step.network;
    const id = step.hasOriginalId
      ? step.name
      : catalogue.getId(getTargetType(step.record), step.name);
    if (step.action === 'write') {
      await phone.run(submitWrite(createWrite(step, id, summary)));
    } else if (step.action === 'restart') await phone.restart();
    else if (step.action === 'poll') await phone.poll();
    else if (step.action === 'open') {
      await expectPageToMatchFeed(phone, catalogue.getId('film', step.name));
    } else await catalogue.applyChange(step);
  }
  return { user, phones, removedKeys: catalogue.removedKeys };
}

function createHistoryArbitraries(records: string[]) {
  const step = fc.record({
    phoneIndex: fc.constantFrom(0, 1),
    network: fc.constantFrom('online', ...NETWORK_MODES),
    action: fc.oneof(
      { weight: 7, arbitrary: fc.constant('write') },
      {
        weight: 4,
        arbitrary: fc.constantFrom('restart', 'poll', 'open', 'open'),
      },
      {
        weight: 2,
        arbitrary: fc.constantFrom('move', 'move', 'merge', 'remove'),
      },
    ),
    record: fc.constantFrom(...records),
    name: fc.constantFrom(...NAMES),
    hasOriginalId: fc.boolean(),
    value: fc.constantFrom(true, true, false),
    dayOffset: fc.integer({ min: 2, max: 90 }),
  });
  const clockSkew = fc.constantFrom(-YEAR_MS, -5 * MINUTE_MS, 0, 5 * MINUTE_MS);
  return [
    fc.array(step, { minLength: 20, maxLength: 36 }),
    fc.tuple(clockSkew, clockSkew),
  ];
}

/** The records whose last write set them, apart from those of rows that were removed. */
function listExpectedRecords(steps, removedKeys: Set<string>) {
  const lastValues = new Map(
    steps
      .filter(
        ({ action, record, name }) =>
          action === 'write' &&
          !removedKeys.has(`${getTargetType(record)} ${name}`),
      )
      .map(({ record, name, value }) => [`${record} ${name}`, value]),
  );
  return [...lastValues.keys()].filter(key => lastValues.get(key)).sort();
}

function assertProperty(records: string[], predicate) {
  return fc.assert(
    fc.asyncProperty(...createHistoryArbitraries(records), predicate),
    {
      seed: 2027,
      numRuns: 8,
      endOnFailure: true,
    },
  );
}

test('two phones end equal to the server, within the free limit', () =>
  assertProperty(
    ['studio', 'studio', 'person', 'film', 'saved', 'hidden'],
    async (steps, clockSkews) => {
      const { user, phones } = await playSteps(steps, clockSkews);
      const records = await expectConvergence(user, phones);
      expect(
        records.filter(record => record.startsWith('studio')).length,
      ).toBeLessThanOrEqual(2);
    },
  ));

test('the last write to each record wins, whatever the clocks', () =>
  assertProperty(['person', 'saved', 'hidden'], async (steps, clockSkews) => {
    const { user, phones, removedKeys } = await playSteps(steps, clockSkews);
    expect(await expectConvergence(user, phones)).toEqual(
      listExpectedRecords(steps, removedKeys),
    );
  }));

test('a purchase completes every follow that the free limit refused', () =>
  assertProperty(['studio'], async (steps, clockSkews) => {
    const { user, phones, removedKeys } = await playSteps(steps, clockSkews);
    await expectConvergence(user, phones);
    await user.buyPro();
    expect(await expectConvergence(user, phones)).toEqual(
      expect.arrayContaining(listExpectedRecords(steps, removedKeys)),
    );
  }));
