import type { CalendarEntry, CalendarEntryType } from '../api/calendar';
import type { Role } from '../api/catalogue';
import type { FilmLink } from '../api/feed';
import { FREE_LIMITS, type FreeLimit } from '../rules/limits';
import { formatTime } from './dates';

export const ROLE_LABELS: Record<Role, string> = {
  director: 'Director',
  actor: 'Actor',
  writer: 'Writer',
  producer: 'Producer',
  other: 'Crew',
};

export const LIMIT_MESSAGES: Record<FreeLimit, string> = {
  follows: `You have used all ${FREE_LIMITS.follows} free follows.`,
  studios: `You have used your ${FREE_LIMITS.studios} free studio follows.`,
};

export const EVENT_LABELS: Record<CalendarEntryType, string> = {
  theatrical: 'In cinemas',
  tickets: 'Tickets on sale',
  rerelease: 'Back in cinemas',
  digital: 'Digital',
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

export function formatReason(link: FilmLink) {
  if (link.target_type === 'film') return 'Followed film';
  return `Because you follow ${link.name} (${link.role ? ROLE_LABELS[link.role] : 'Studio'})`;
}

export function formatCalendarEntry(entry: CalendarEntry, country: string) {
  return joinLabels(
    EVENT_LABELS[entry.type],
    entry.is_us_fallback && 'US date',
    entry.time ? formatTime(entry.time, country) : entry.label,
  );
}
