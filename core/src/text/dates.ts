import { getDatePrecision, getYear, parseDay } from '../rules/dates';

// Intl has no English locale for most regions and would write them all the US way.
const MONTH_FIRST_COUNTRIES = new Set(
  'AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR TW UM US VI'.split(' '),
);
const TWELVE_HOUR_COUNTRIES = new Set(
  'AE AS AU BD CA CO EG GU IN KR MP MY NZ PH PK PR SA SG TW US VI'.split(' '),
);

export interface DateLocale {
  country: string;
  today: string;
}

/** Formats as "Fri 8 Jan", "Fri, Jan 8", "March 2027" or "2027". */
export function formatDate(
  date: string,
  { country, today }: DateLocale,
  { weekday = true } = {},
) {
  const precision = getDatePrecision(date);
  if (precision === 'year') return date;
  if (precision === 'month') return parseDay(date).format('MMMM YYYY');

  const isMonthFirst = MONTH_FIRST_COUNTRIES.has(country);
  const tokens = [
    weekday && 'ddd',
    isMonthFirst ? 'MMM D' : 'D MMM',
    getYear(date) !== getYear(today) && 'YYYY',
  ];
  return parseDay(date).format(
    tokens.filter(Boolean).join(isMonthFirst ? ', ' : ' '),
  );
}

/** Formats an HH:MM `time` with the country's clock. */
export function formatTime(time: string, country: string) {
  if (!TWELVE_HOUR_COUNTRIES.has(country)) return time;
  return parseDay(`2000-01-01T${time}`).format('h:mm A');
}

export function formatCountdown(dayCount: number) {
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
