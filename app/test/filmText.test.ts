import {
  formatCountdownTag,
  formatReleaseLine,
  formatShortRelease,
} from '@/text/films';
import { fitTitleFontSize, formatInitials } from '@/text/placeholders';
import { FILM } from './support/responses';

const LOCALE = { country: 'GB', today: '2027-01-08' };
const DATE = '2027-02-12';

describe.each([
  ['GB', 'theatrical', 'Fri 12 Feb', 'Fri 12 Feb'],
  ['GB', 'limited', 'Limited release · Fri 12 Feb', 'Fri 12 Feb'],
  ['GB', 'digital', 'Digital · Fri 12 Feb', 'Digital: Fri 12 Feb'],
  ['US', 'theatrical', 'No local date yet – US: 12 Feb', 'US: 12 Feb'],
  [
    'US',
    'digital',
    'No local date yet – US digital: 12 Feb',
    'US digital: 12 Feb',
  ],
  ['JP', 'limited', 'No local date yet – Japan: 12 Feb', 'Japan: 12 Feb'],
])('a %s %s date', (country, type, expectedLine, expectedCaption) => {
  const film = { ...FILM, release: { date: DATE, type, country } };

  test('is labelled on a row', () => {
    expect(formatReleaseLine(film, LOCALE)).toBe(expectedLine);
  });

  test('is labelled on a poster card', () => {
    expect(formatShortRelease(film, LOCALE)).toBe(expectedCaption);
  });
});

test('the card of a cancelled film says so', () => {
  const film = { ...FILM, status: 'cancelled', release: null };
  expect(formatShortRelease(film, LOCALE)).toBe('Cancelled');
});

test.each([
  ['a local cinema date', {}, 'In 35 days'],
  ['a US cinema date', { is_us_fallback: true }, 'In 35 days · US'],
  [
    'any other listed date',
    { theatrical_date: null, digital_date: DATE },
    null,
  ],
])('the countdown tag for %s', (_description, fields, expectedTag) => {
  expect(formatCountdownTag({ ...FILM, ...fields }, LOCALE.today)).toBe(
    expectedTag,
  );
});

test.each([
  ['The Long Thaw', 'LT'],
  ['"Gulls" (Again)', 'GA'],
  ['Salt & ...', 'S'],
  ['겨울', '겨'],
  ['𠮷田 花', '𠮷花'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});

test('a longer word gets a smaller poster font', () => {
  expect(fitTitleFontSize('The Cartographer', 150)).toBeLessThan(
    fitTitleFontSize('The Map', 150),
  );
});

test('a word that no poster font fits gets none', () => {
  expect(
    fitTitleFontSize('Donaudampfschifffahrtskapitän', 150),
  ).toBeUndefined();
});
