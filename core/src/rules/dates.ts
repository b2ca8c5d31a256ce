import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const ISO_DAY_LENGTH = 'YYYY-MM-DD'.length;
const DAY_MS = 86_400_000;

/** Several times faster than format(), which matters for a long feed. */
export function toIsoDay(day: Date | dayjs.Dayjs) {
  return day.toISOString().slice(0, ISO_DAY_LENGTH);
}

/** Calendar days are parsed as UTC so that no time zone can shift them. */
export function parseDay(date: string) {
  return dayjs.utc(date);
}

export function getDatePrecision(date: string) {
  if (date.length === ISO_DAY_LENGTH) return 'day';
  return date.length === 'YYYY-MM'.length ? 'month' : 'year';
}

export function isExactDay(date: string) {
  return getDatePrecision(date) === 'day';
}

/** Returns the last day that a day, month or year covers. */
export function getLastDay(date: string) {
  if (isExactDay(date)) return date;
  return toIsoDay(parseDay(date).endOf(getDatePrecision(date)));
}

/** A month sorts after each of its days, and a year after each of its months. */
export function getDateSortKey(date: string) {
  return date.padEnd(ISO_DAY_LENGTH, '~');
}

/** Compares by code unit, which unlike localeCompare is the same everywhere. */
export function compareText(a: string, b: string) {
  return Number(a > b) - Number(a < b);
}

export function compareDates(a: { date: string }, b: { date: string }) {
  return compareText(getDateSortKey(a.date), getDateSortKey(b.date));
}

/** Whether all of `date` is more than `yearCount` years after all of `startDate`. */
export function isOverYearsAfter(
  date: string,
  startDate: string,
  yearCount: number,
) {
  const anniversary = `${getYear(startDate) + yearCount}${startDate.slice(4)}`;
  return date > getDateSortKey(anniversary);
}

export function getYear(date: string) {
  return Number(date.slice(0, 4));
}

export function addDays(day: string, dayCount: number) {
  return toIsoDay(new Date(Date.parse(day) + dayCount * DAY_MS));
}

export function countDaysBetween(startDay: string, endDay: string) {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}
