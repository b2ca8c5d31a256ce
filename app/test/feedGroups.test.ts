import { buildFeed } from '@forereel/core';
import { groupFeed } from '@/pages/Feed/groups';
import { FILM } from './support/responses';

const LOCALE = { country: 'GB', today: '2027-01-15' };

function createFilm(date: string | null, { country = 'GB', ...fields } = {}) {
  return {
    ...FILM,
    release: date && { date, type: 'theatrical', country },
    theatrical_date: date,
    is_us_fallback: country === 'US',
    ...fields,
  };
}

/** Returns each group as its heading followed by its films' listed dates. */
function listGroups(films, segment = 'coming_soon', sort = 'theatrical') {
  const feed = buildFeed(films, LOCALE.today, sort);
  return groupFeed(feed[segment], sort, LOCALE).map(group => [
    group.heading,
    ...group.films.map(film => film.theatrical_date),
  ]);
}

test('Coming Soon is grouped by this week and then by month', () => {
  const dates = [
    '2027-01-15',
    '2027-01-21',
    '2027-01-22',
    '2027-01',
    '2027-03-05',
    '2027',
    null,
  ];
  expect(listGroups(dates.map(date => createFilm(date)))).toEqual([
    ['This week', '2027-01-15', '2027-01-21'],
    ['Later in January', '2027-01-22', '2027-01'],
    ['March 2027', '2027-03-05'],
    ['Sometime in 2027', '2027'],
    ['Date to be announced', null],
  ]);
});

test('Newly Released is grouped backwards in time', () => {
  const films = ['2026-12-25', '2027-01-01', '2027-01-14'].map(date =>
    createFilm(date),
  );
  expect(listGroups(films, 'newly_released')).toEqual([
    ['This week', '2027-01-14'],
    ['Earlier in January', '2027-01-01'],
    ['December 2026', '2026-12-25'],
  ]);
});

test.each(['theatrical', 'digital', 'title'])(
  'a film that opened only abroad is last, under Not out here yet, in the %s sort',
  sort => {
    const films = [
      createFilm('2026-09-04', { country: 'US' }),
      createFilm(null),
    ];
    expect(listGroups(films, 'coming_soon', sort).at(-1)).toEqual([
      'Not out here yet',
      '2026-09-04',
    ]);
  },
);

test('a film that has just reached digital is not under the month of its US date', () => {
  const film = createFilm('2026-09-04', {
    country: 'US',
    digital_date: '2027-01-05',
  });
  expect(listGroups([film], 'newly_released')).toEqual([
    ['New on digital', '2026-09-04'],
  ]);
});

test('the digital sort groups by the digital date', () => {
  const films = [
    createFilm('2027-01-15'),
    createFilm('2027-01-22', { digital_date: '2027-04-06' }),
  ];
  expect(listGroups(films, 'coming_soon', 'digital')).toEqual([
    ['April 2027', '2027-01-22'],
    ['No digital date yet', '2027-01-15'],
  ]);
});

test('the title sort has no date headings', () => {
  expect(
    listGroups([createFilm('2027-01-15')], 'coming_soon', 'title'),
  ).toEqual([[null, '2027-01-15']]);
});
