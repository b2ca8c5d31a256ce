import type { CalendarEntry, CalendarEntryType } from '../api/calendar';
import type { ListedRelease, ReleaseType } from '../api/catalogue';
import { FALLBACK_COUNTRY, getCountryName } from '../rules/countries';
import { FREE_LIMITS, type FreeLimit } from '../rules/limits';
import { formatTime } from './dates';

export const LIMIT_MESSAGES: Record<FreeLimit, string> = {
  follows: `You have used all ${FREE_LIMITS.follows} free follows.`,
  studios: `You have used your ${FREE_LIMITS.studios} free studio follows.`,
};

export const EVENT_LABELS: Record<CalendarEntryType | ReleaseType, string> = {
  premiere: 'Premiere',
  limited: 'Limited release',
  theatrical: 'In cinemas',
  tickets: 'Tickets on sale',
  rerelease: 'Back in cinemas',
  digital: 'Digital',
  physical: 'On disc',
  tv: 'On TV',
};

/** Joins the non-empty `parts` with a middle dot. */
export function joinLabels(
  ...parts: (string | number | false | null | undefined)[]
) {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, noun: string) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "US" or "South Korea" for a date that is not from `userCountry`, else null. */
export function formatForeignCountry(
  { country }: Pick<ListedRelease, 'country'>,
  userCountry: string,
) {
  if (country === userCountry) return null;
  return country === FALLBACK_COUNTRY ? country : getCountryName(country);
}

export function formatCalendarEntry(entry: CalendarEntry, country: string) {
  return joinLabels(
    EVENT_LABELS[entry.type],
    entry.is_us_fallback ? 'US date' : formatForeignCountry(entry, country),
    entry.format,
    entry.time ? formatTime(entry.time, country) : entry.label,
  );
}
