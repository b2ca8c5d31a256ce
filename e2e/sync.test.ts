import { filmSummarySchema } from '@forereel/core';
import { setUpServer } from '@forereel/server/test/support/fixtures';
import { getDay, type TestUser } from '@forereel/server/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { drainOutbox } from '../app/src/store/drain';
import {
  selectCalendarEntries,
  selectFeed,
  selectLibrary,
  selectReminders,
} from '../app/src/store/selectors';
import {
  paywallDeclined,
  selectBlockedFollows,
} from '../app/src/store/slices/blockedFollows';
import { submitWrite } from '../app/src/store/submitWrite';
import { toggleFilmFlag, toggleTargetFollow } from '../app/src/store/taps';
import { createFilmFollow, createFollow } from '../app/src/store/writes';
import { createTestPhone, type TestPhone } from './support/testPhone';

const STUDIO_IDS = ['a', 'b', 'c', 'd', 'e'];
const DANA = createFollow('person', 'dana', 'Dana', null);

const server = await setUpServer();
let user: TestUser;
let phone: TestPhone;

const getSummary = async (id: string) =>
  filmSummarySchema.parse(await user.get(`/films/${id}`));
const listFeedIds = () =>
  phone.select(selectFeed).coming_soon.map(film => film.id);
const listCalendarIds = () =>
  phone.select(selectCalendarEntries).map(entry => entry.film_id);

function advanceSecond() {
  server.setTime(server.context.clock.now().getTime() + 1000);
}

async function goOffline() {
  await phone.poll();
  phone.network = 'offline';
}

function reconnect() {
  phone.network = 'online';
  return phone.poll();
}

beforeEach(async () => {
  const dates = { ferry: getDay(40), kite: getDay(20), tide: '1990-05-04' };
  await server.importRows({
    people: [{ id: 'dana', name: 'Dana' }],
    studios: STUDIO_IDS.map(id => ({ id, name: id })),
    films: Object.keys(dates).map(id => ({ id, title: id })),
    credits: ['ferry', 'tide'].map(film_id => ({
      film_id,
      person_id: 'dana',
      role: 'director',
    })),
    release_dates: Object.entries(dates).map(([film_id, date]) => ({
      film_id,
      country: 'GB',
      type: 'theatrical',
      date,
    })),
    re_releases: [{ film_id: 'tide', country: 'GB', start_date: getDay(60) }],
  });
  user = await server.createUser({ country: 'GB', country_source: 'device' });
  await user.follow('person', 'dana');
  phone = await createTestPhone(server, user);
});

describe('offline', () => {
  test('an unhidden film returns to the Feed and the Calendar', async () => {
    await user.send('PUT', '/film-state/ferry', { hidden: true });
    await goOffline();
    expect([listFeedIds(), listCalendarIds()]).toEqual([[], ['tide']]);
    await phone.run(toggleFilmFlag(await getSummary('ferry'), 'hidden'));
    expect([listFeedIds(), listCalendarIds()]).toEqual([
      ['ferry'],
      ['ferry', 'tide'],
    ]);
  });

  test('a followed film joins the Feed and the Calendar', async () => {
    await goOffline();
    await phone.run(
      toggleTargetFollow(createFilmFollow(await getSummary('kite'))),
    );
    await phone.restart();
    expect(phone.select(selectFeed).coming_soon[0]).toMatchObject({
      id: 'kite',
      reason: 'Followed film',
    });
    expect(listCalendarIds()).toEqual(['kite', 'ferry', 'tide']);
  });

  test('an unfollowed re-release leaves the Calendar', async () => {
    await goOffline();
    await phone.run(toggleTargetFollow(DANA));
    expect(listCalendarIds()).toEqual([]);
  });

  test('Feed only stops the reminders and keeps the Feed', async () => {
    await goOffline();
    expect(phone.select(selectReminders)).not.toEqual([]);
    await phone.run(
      submitWrite({ type: 'follow', follow: { ...DANA, alerts: false } }),
    );
    expect([phone.select(selectReminders), listFeedIds()]).toEqual([
      [],
      ['ferry'],
    ]);
  });
});

test('an unsave offline stops the digital reminder of a film that no follow links', async () => {
  await server.importRows({
    release_dates: [
      { film_id: 'kite', country: 'GB', type: 'digital', date: getDay(80) },
    ],
  });
  await user.buyPro();
  await user.send('PUT', '/film-state/kite', { saved: true });
  await goOffline();
  const listFilmIds = () =>
    phone.select(selectReminders).map(reminder => reminder.film_id);
  expect(listFilmIds()).toContain('kite');
  await phone.run(toggleFilmFlag(await getSummary('kite'), 'saved'));
  expect(listFilmIds()).not.toContain('kite');
});

describe('a stored page', () => {
  async function openStoredPage(id: string, runChange = async () => {}) {
    await phone.openFilm(id);
    await runChange();
    await goOffline();
    await phone.restart();
    return phone.openFilm(id);
  }

  test.each(['ferry', 'tide'])('of %s opens offline', async id => {
    expect(await openStoredPage(id)).toMatchObject({ id });
  });

  test('is withheld when the Calendar has other reminder times', async () => {
    const changeZone = () =>
      user.send('PUT', '/settings', { timezone: 'Asia/Tokyo' });
    expect(await openStoredPage('ferry', changeZone)).toBeUndefined();
  });

  test('is withheld when the Calendar has a re-release that it lacks', async () => {
    const addReRelease = () =>
      server.importRows({
        re_releases: [
          { film_id: 'tide', country: 'GB', start_date: getDay(200) },
        ],
      });
    expect(await openStoredPage('tide', addReRelease)).toBeUndefined();
  });
});

describe('after a merge', () => {
  beforeEach(async () => {
    await phone.openFilm('ferry');
    await goOffline();
    await phone.run(
      submitWrite({
        type: 'saved',
        film: await getSummary('ferry'),
        value: true,
      }),
    );
    await server.importRows({
      films: [
        { id: 'new', title: 'ferry' },
        { id: 'ferry', merged_into: 'new' },
      ],
    });
    await reconnect();
  });

  test('a queued write reaches the new id', () => {
    expect(phone.select(selectLibrary).saved).toMatchObject([{ id: 'new' }]);
  });

  test('a stored page reaches the new id', async () => {
    expect(await phone.openFilm('ferry')).toMatchObject({ id: 'new' });
  });
});

test('Undo leaves the library on the server exactly as it was', async () => {
  for (const id of ['ferry', 'kite']) {
    advanceSecond();
    await user.follow('film', id);
    await user.send('PUT', `/film-state/${id}`, { hidden: true });
  }
  await phone.poll();
  const { follows, hidden } = await user.get('/library');
  advanceSecond();
  await phone.run(toggleTargetFollow(follows[1]));
  await phone.run(
    submitWrite(phone.select(state => state.overlays.notice.undoWrite)),
  );
  expect(await user.get('/library')).toMatchObject({ follows, hidden });
});

test('a phone five minutes fast does not win with an older write', async () => {
  const fastPhone = await createTestPhone(server, user, {
    clockSkewMs: 300_000,
  });
  const write = { type: 'saved', film: await getSummary('ferry') };
  fastPhone.network = 'offline';
  await fastPhone.run(submitWrite({ ...write, value: false }));
  advanceSecond();
  await phone.run(submitWrite({ ...write, value: true }));
  advanceSecond();
  fastPhone.network = 'online';
  await fastPhone.poll();
  expect(fastPhone.select(selectLibrary).saved).toMatchObject([
    { id: 'ferry' },
  ]);
});

describe("the phone's region", () => {
  test('does not overwrite that of another phone at launch', async () => {
    const otherPhone = await createTestPhone(server, user, {
      country: 'FR',
      timezone: 'Europe/Paris',
    });
    const settings = await user.get('/settings');
    expect(settings.country).toBe('GB');
    for (const launchedPhone of [phone, otherPhone]) {
      await launchedPhone.restart();
      expect(await user.get('/settings')).toEqual(settings);
    }
  });

  test('counts when it changes, even offline', async () => {
    await goOffline();
    phone.region = { country: 'DE', timezone: 'Europe/Berlin' };
    await phone.restart();
    await reconnect();
    expect(await user.get('/settings')).toMatchObject(phone.region);
  });

  test('leaves a country that was chosen by hand', async () => {
    await user.send('PUT', '/settings', { country: 'FR' });
    phone.region.country = 'DE';
    await phone.restart();
    expect(await user.get('/settings')).toMatchObject({ country: 'FR' });
  });
});

describe('follows that the server refuses at the limit', () => {
  const listBlockedIds = () =>
    phone.select(selectBlockedFollows).map(({ follow }) => follow.target_id);
  const submitStudio = (type, id) =>
    phone.run(
      submitWrite({ type, follow: createFollow('studio', id, id, null) }),
    );

  beforeEach(async () => {
    await user.buyPro();
    await goOffline();
    for (const id of STUDIO_IDS) await submitStudio('follow', id);
    await server.context.db.deleteFrom('entitlements').execute();
  });

  test('are all kept across a restart, and completed after a purchase', async () => {
    await reconnect();
    await phone.restart();
    expect(listBlockedIds()).toEqual(['c', 'd', 'e']);
    await user.buyPro();
    await phone.poll();
    await phone.run(drainOutbox());
    expect((await user.get('/library')).follows).toHaveLength(6);
    expect(listBlockedIds()).toEqual([]);
  });

  test('exclude one that was unfollowed again', async () => {
    await submitStudio('unfollow', 'd');
    await reconnect();
    expect(listBlockedIds()).toEqual(['c', 'e']);
  });

  test('outlast a declined Paywall, unlike a tap that was refused at once', async () => {
    await submitStudio('unfollow', 'd');
    await reconnect();
    await submitStudio('follow', 'd');
    await phone.run(paywallDeclined());
    expect(listBlockedIds()).toEqual(['c', 'e']);
  });
});
