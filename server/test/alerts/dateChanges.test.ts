import { describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  deliverAlerts,
  importDate,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import { importAndDeliver, listPushTitles, stopGateway } from './support';

const DATE = '2027-03-05';
const LATER_DATE = '2027-03-19';
const LOCAL_ROW = createDateRow(DATE);
const US_ROW = createDateRow(DATE, { country: 'US' });
const DIGITAL_ROW = createDateRow('2027-05-07', { type: 'digital' });

const server = await setUpServer();
let user: TestUser;

async function followDatedFilm(...release_dates: object[]) {
  await server.importRows({ ...BASE_CATALOGUE, release_dates });
  user = await createFollower(server);
  await server.runJobs();
}

function changeDate(...row: Parameters<typeof createDateRow>) {
  return importAndDeliver(server, user, 'release_dates', createDateRow(...row));
}

describe('date_changed', () => {
  test.each([
    [
      DATE,
      LATER_DATE,
      'Date moved',
      'now opens Fri 19 Mar',
      'Was 5 Mar · 2 weeks later',
    ],
    ['2027-03', DATE, 'Date confirmed', 'opens Fri 5 Mar', 'Was March 2027'],
    [DATE, '', 'Date withdrawn', 'no longer has a cinema date', 'Was 5 Mar'],
  ])(
    'is sent when %j becomes %j',
    async (previousDate, date, label, predicate, note) => {
      await followDatedFilm(createDateRow(previousDate));
      expect(await changeDate(date)).toMatchObject([
        {
          kind: 'date_changed',
          label,
          headline: `Night Ferry ${predicate}`,
          detail: `${note} · Because you follow Dana Director (Director)`,
        },
      ]);
    },
  );

  test('is a withdrawal, not a move, when a digital date remains', async () => {
    await followDatedFilm(LOCAL_ROW, DIGITAL_ROW);
    expect(await changeDate('')).toMatchObject([
      { label: 'Date withdrawn', detail: expect.not.stringContaining('later') },
    ]);
  });

  test('is a withdrawal of a foreign date when only a foreign digital date remains', async () => {
    await followDatedFilm(
      { ...LOCAL_ROW, country: 'KR' },
      { ...DIGITAL_ROW, country: 'KR' },
    );
    expect(await changeDate('', { country: 'KR' })).toMatchObject([
      { label: 'Date withdrawn' },
    ]);
  });

  test('is a withdrawal that names the US date when that remains', async () => {
    await followDatedFilm(
      LOCAL_ROW,
      createDateRow(LATER_DATE, { country: 'US' }),
    );
    expect(await changeDate('')).toMatchObject([
      {
        label: 'Date withdrawn',
        detail: expect.stringContaining(
          'Was 5 Mar · Opens Fri 19 Mar in the US',
        ),
      },
    ]);
  });

  test('is sent when a local date replaces the US one', async () => {
    await followDatedFilm(US_ROW);
    expect(await changeDate(DATE)).toMatchObject([
      {
        label: 'Local date',
        detail: expect.stringContaining('Was 5 Mar in the US'),
      },
    ]);
  });

  test('is not a move when a theatrical date joins a limited one', async () => {
    await followDatedFilm(createDateRow(DATE, { type: 'limited' }));
    expect(await changeDate(LATER_DATE)).toMatchObject([
      { label: 'Wide release', detail: expect.not.stringContaining('later') },
    ]);
  });

  test('is sent for the US date of a film with only a local digital date', async () => {
    await followDatedFilm(US_ROW, DIGITAL_ROW);
    expect(await changeDate(LATER_DATE, { country: 'US' })).toMatchObject([
      {
        label: 'Date moved',
        headline: 'Night Ferry now opens Fri 19 Mar in the US',
      },
    ]);
  });

  test('is sent for each move, also back to an earlier date', async () => {
    await followDatedFilm(LOCAL_ROW);
    for (const date of [LATER_DATE, DATE, LATER_DATE]) await changeDate(date);
    expect(new Set(server.pushes.map(push => push.id)).size).toBe(3);
  });

  test('is the only unread alert once it has replaced another', async () => {
    await followDatedFilm();
    await changeDate(DATE);
    await changeDate(LATER_DATE);
    expect(await user.get('/alerts')).toMatchObject({
      unread_count: 1,
      items: [{ is_read: false }, { is_read: true }],
    });
  });

  test('gives a new date after a withdrawal', async () => {
    await followDatedFilm(LOCAL_ROW);
    await changeDate('');
    expect(await changeDate(DATE)).toMatchObject([
      { kind: 'date_changed', label: 'New date', state: 'current' },
      { label: 'Date withdrawn', state: 'replaced' },
    ]);
  });

  test.each(['FR', 'US'])('is not sent for a date in %s', async country => {
    await followDatedFilm(LOCAL_ROW);
    expect(await changeDate('2027-04-02', { country })).toEqual([]);
  });

  test('is not sent when a digital date outranks a foreign cinema date', async () => {
    await followDatedFilm(createDateRow(DATE, { country: 'KR' }));
    expect(await changeDate(LATER_DATE, { type: 'digital' })).toEqual([]);
  });

  test('is not sent when the date moves back before the reconciler runs', async () => {
    await followDatedFilm(LOCAL_ROW);
    await importDate(server, LATER_DATE);
    expect(await changeDate(DATE)).toEqual([]);
  });

  test('is not sent for a correction between past dates', async () => {
    await followDatedFilm(LOCAL_ROW);
    server.setTime('2027-03-20T12:00:00Z');
    const inbox = await deliverAlerts(server, user);
    expect(await changeDate('2027-03-06')).toHaveLength(inbox.length);
  });

  test('is not sent for a change of country', async () => {
    await followDatedFilm(
      LOCAL_ROW,
      createDateRow(LATER_DATE, { country: 'FR' }),
    );
    await user.send('PUT', '/settings', { country: 'FR' });
    expect(
      await importAndDeliver(server, user, 'films', { title: 'Renamed' }),
    ).toEqual([]);
  });
});

describe('while the gateway is down', () => {
  async function moveDateAndBack() {
    await followDatedFilm(LOCAL_ROW);
    const restoreGateway = stopGateway(server);
    const [alert] = await changeDate(LATER_DATE);
    await user.send('POST', '/alerts/read', { id: alert.id });
    await changeDate(DATE);
    restoreGateway();
    server.setTime(`${getDay(0)}T13:00:00Z`);
    return deliverAlerts(server, user);
  }

  test('an alert in the inbox counts as told, and gets a correction', async () => {
    expect(await moveDateAndBack()).toMatchObject([
      { headline: 'Night Ferry now opens Fri 5 Mar', state: 'current' },
      { headline: 'Night Ferry now opens Fri 19 Mar', state: 'replaced' },
    ]);
  });

  test('a replaced alert is never pushed', async () => {
    await moveDateAndBack();
    expect(listPushTitles(server)).toEqual(['Night Ferry now opens Fri 5 Mar']);
  });
});

describe('an alert whose date changes without a correction', () => {
  test('is marked as outdated', async () => {
    await followDatedFilm();
    await changeDate(DATE);
    await user.send('PUT', '/settings', { alerts: { release: false } });
    expect(await changeDate(LATER_DATE)).toMatchObject([
      { kind: 'announced', state: 'outdated' },
    ]);
  });
});

describe.each([
  ['cancelled', { status: 'cancelled' }, 'Night Ferry has been cancelled'],
  ['removed', { remove: 'yes' }, 'Night Ferry is no longer listed'],
])('a film that is %s', (_name, row, headline) => {
  const changeFilm = () => importAndDeliver(server, user, 'films', row);

  test('gets one correction, which replaces its announcement', async () => {
    await followDatedFilm();
    await user.buyPro();
    await importAndDeliver(
      server,
      user,
      'release_dates',
      LOCAL_ROW,
      DIGITAL_ROW,
    );
    expect(await changeFilm()).toMatchObject([
      { kind: 'date_changed', headline, state: 'current' },
      { headline: 'Night Ferry opens Fri 5 Mar', state: 'replaced' },
    ]);
  });

  test('gets none without a date', async () => {
    await followDatedFilm();
    expect(await changeFilm()).toEqual([]);
  });

  test('gets none after the user has unfollowed it', async () => {
    await followDatedFilm();
    await changeDate(DATE);
    await user.unfollow('person', 'director');
    expect(await changeFilm()).toMatchObject([{ kind: 'announced' }]);
  });

  test('has its date told again when it returns', async () => {
    await followDatedFilm(LOCAL_ROW);
    await changeFilm();
    await server.importRows({
      ...BASE_CATALOGUE,
      films: [{ ...BASE_CATALOGUE.films[0], status: '' }],
      release_dates: [LOCAL_ROW],
    });
    expect(await deliverAlerts(server, user)).toMatchObject([
      { label: 'New date', state: 'current' },
      { headline, state: 'replaced' },
    ]);
  });
});
