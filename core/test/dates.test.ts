import { expect, test } from 'vitest';
import { formatDate, formatTime, getLastDay } from '../src';

test.each([
  ['2027-03-05', 'GB', 'Fri 5 Mar'],
  ['2027-03-05', 'US', 'Fri, Mar 5'],
  ['2028-03-03', 'FR', 'Fri 3 Mar 2028'],
  ['2027-03', 'US', 'March 2027'],
  ['2028', 'GB', '2028'],
])('%s is written in %s as %s', (date, country, expectedText) => {
  expect(formatDate(date, { country, today: '2027-01-08' })).toBe(expectedText);
});

test.each([
  ['GB', '20:30'],
  ['US', '8:30 PM'],
])('20:30 is written in %s as %s', (country, expectedText) => {
  expect(formatTime('20:30', country)).toBe(expectedText);
});

test.each([
  ['2028-02', '2028-02-29'],
  ['2027', '2027-12-31'],
])('%s ends on %s', (date, expectedDay) => {
  expect(getLastDay(date)).toBe(expectedDay);
});
