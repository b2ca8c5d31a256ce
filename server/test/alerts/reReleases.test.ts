import { beforeEach, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, type TestUser } from '../support/server';
import { importAndDeliver } from './support';

const FIRST_RUN = createDateRow('1999-05-07');
const RUN = { start_date: '2027-02-21', label: '4K' };
const REMOVED_RUN = { ...RUN, remove: 'yes' };
const REPLACED_ALERT = {
  headline: 'Night Ferry returns Sun 21 Feb',
  state: 'replaced',
};

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    films: [{ id: 'film', title: 'Night Ferry', year: 1999 }],
    release_dates: [FIRST_RUN],
  });
  user = await createFollower(server);
});

function importRuns(...rows: object[]) {
  return importAndDeliver(server, user, 're_releases', ...rows);
}

test('a new run is a re-release, not a new film', async () => {
  expect(await importRuns(RUN)).toMatchObject([
    { kind: 'rerelease', headline: 'Night Ferry returns Sun 21 Feb' },
  ]);
});

test('a cinema date long after the first is a re-release', async () => {
  expect(
    await importAndDeliver(
      server,
      user,
      'release_dates',
      FIRST_RUN,
      createDateRow('2027-11'),
    ),
  ).toMatchObject([
    { kind: 'rerelease', headline: 'Night Ferry returns in November 2027' },
  ]);
});

test('a second run leaves the alert of the first current', async () => {
  await importRuns(RUN);
  expect(await importRuns({ start_date: '2028-02-21' })).toMatchObject([
    { state: 'current' },
    { state: 'current' },
  ]);
});

test('a moved run gets one correction, which replaces the earlier alert', async () => {
  await importRuns(RUN);
  expect(
    await importRuns(REMOVED_RUN, { ...RUN, start_date: '2027-02-28' }),
  ).toMatchObject([
    {
      label: 'Re-release moved',
      detail: expect.stringContaining('Was 21 Feb · 1 week later · 4K'),
      state: 'current',
    },
    REPLACED_ALERT,
  ]);
});

test('a cancelled run gets one correction, which replaces the earlier alert', async () => {
  await importRuns(RUN);
  expect(await importRuns(REMOVED_RUN)).toMatchObject([
    {
      label: 'Re-release cancelled',
      headline: 'Night Ferry will not return Sun 21 Feb',
    },
    REPLACED_ALERT,
  ]);
});

test('of two runs that are gone, the one with the label of a new date has moved', async () => {
  const otherRun = { start_date: '2027-04-02', label: 'Sing-along' };
  await importRuns(RUN, otherRun);
  const alerts = await importRuns(
    REMOVED_RUN,
    { ...otherRun, remove: 'yes' },
    { ...otherRun, start_date: '2027-04-09' },
  );
  expect(
    alerts
      .slice(0, 2)
      .map(alert => alert.headline)
      .sort(),
  ).toEqual([
    'Night Ferry now returns Fri 9 Apr',
    'Night Ferry will not return Sun 21 Feb',
  ]);
});

test('a corrected label is not news', async () => {
  await importRuns(RUN);
  expect(await importRuns({ ...RUN, label: 'Restored' })).toMatchObject([
    { state: 'current' },
  ]);
});

test('the removal of a past run is not news', async () => {
  await importRuns(RUN);
  server.setTime('2027-03-01T12:00:00Z');
  expect(await importRuns(REMOVED_RUN)).toHaveLength(1);
});

test.each([{ start_date: getDay(-1) }, { country: 'US' }])(
  'a run with %o is not news',
  async fields => {
    expect(await importRuns({ ...RUN, ...fields })).toEqual([]);
  },
);
