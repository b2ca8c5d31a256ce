import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const ISO_DAY_FORMAT = 'YYYY-MM-DD';

/** Calendar days are parsed as UTC so that no time zone can shift them. */
export function parseDay(date: string) {
  return dayjs.utc(date);
}

export function getDatePrecision(date: string) {
  if (date.length === ISO_DAY_FORMAT.length) return 'day';
  return date.length === 'YYYY-MM'.length ? 'month' : 'year';
}

export function isExactDay(date: string) {
  return getDatePrecision(date) === 'day';
}

/** Returns the last day that a day, month or year covers. */
export function getLastDay(date: string) {
  if (isExactDay(date)) return date;
  return parseDay(date).endOf(getDatePrecision(date)).format(ISO_DAY_FORMAT);
}

export function getYear(date: string) {
  return Number(date.slice(0, 4));
}

export function addDays(day: string, dayCount: number) {
  return parseDay(day).add(dayCount, 'day').format(ISO_DAY_FORMAT);
}

export function countDaysBetween(startDay: string, endDay: string) {
  return parseDay(endDay).diff(parseDay(startDay), 'day');
}
