import type { CalendarEntryType } from '@forereel/core';

export const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'cinemas', label: 'Cinemas' },
  { value: 'tickets', label: 'Tickets' },
  { value: 'rereleases', label: 'Re-releases' },
  { value: 'digital', label: 'Digital' },
] as const;

export type CalendarFilter = (typeof FILTER_OPTIONS)[number]['value'];

export const ENTRY_FILTERS: Record<CalendarEntryType, CalendarFilter> = {
  theatrical: 'cinemas',
  premiere: 'cinemas',
  limited: 'cinemas',
  tickets: 'tickets',
  rerelease: 'rereleases',
  digital: 'digital',
};
