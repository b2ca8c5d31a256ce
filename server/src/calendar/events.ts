import {
  type CalendarEntry,
  EVENT_LABELS,
  type FilmSchedule,
  isCinemaRelease,
  type ListedRelease,
  listFirstSales,
  type LocalDate,
  type ReminderKind,
  type ScheduledSale,
  TICKETS_SOON_MINUTES,
} from '@forereel/core';
import type { PendingReminder } from '../films/pendingReminders';
import type { Viewer } from '../http/types';
import { MINUTE_MS } from '../time/durations';
import { toLocalTime } from '../time/zones';

export interface FilmEvent extends Pick<
  CalendarEntry,
  'type' | 'date' | 'country' | 'label'
> {
  /** Tells the event from others of its film and type. */
  key?: string;
  time?: string;
  sale?: ScheduledSale;
}

/** The entry type of a local date other than the listed and digital dates; null leaves it out. */
const OTHER_DATE_TYPES: Record<LocalDate['type'], FilmEvent['type'] | null> = {
  premiere: 'premiere',
  limited: 'limited',
  rerelease: 'rerelease',
  theatrical: null,
  digital: null,
  physical: null,
  tv: null,
};

/** The entry type that each kind of reminder leads up to; null for news. */
const REMINDED_TYPES: Record<ReminderKind, FilmEvent['type'] | null> = {
  d30: 'theatrical',
  d7: 'theatrical',
  d1: 'theatrical',
  d0: 'theatrical',
  tickets_soon: 'tickets',
  tickets: 'tickets',
  digital: 'digital',
  announced: null,
  date_changed: null,
  rerelease: null,
  streaming: null,
};

function isSameDate(local: LocalDate, release: ListedRelease | null) {
  return local.type === release?.type && local.date === release.date;
}

function toReleaseEvent(
  release: ListedRelease,
  localDates: LocalDate[],
): FilmEvent {
  return {
    type: isCinemaRelease(release) ? 'theatrical' : 'digital',
    date: release.date,
    country: release.country,
    label:
      localDates.find(local => isSameDate(local, release))?.label ??
      (release.type === 'limited' ? EVENT_LABELS.limited : null),
  };
}

/** Lists a film's calendar events, past ones included. */
export function listFilmEvents(
  { release, digital, localDates, sales }: FilmSchedule,
  { country, timezone }: Viewer,
) {
  const events = listFirstSales(sales).map((sale): FilmEvent => {
    const { date, time } = toLocalTime(sale.on_sale_at, timezone);
    const key = [sale.re_release_date, sale.format].filter(Boolean).join('-');
    const label = sale.chain || null;
    return { type: 'tickets', date, country, label, key, time, sale };
  });
  if (release) events.push(toReleaseEvent(release, localDates));
  if (digital && digital !== release) {
    events.push(toReleaseEvent(digital, localDates));
  }
  for (const local of localDates) {
    const type = OTHER_DATE_TYPES[local.type];
    if (!type || isSameDate(local, release)) continue;
    // A film can have several of these, which only their dates tell apart.
    const { date, label } = local;
    events.push({ type, date, country, label, key: date });
  }
  return events;
}

export function isReminderFor(
  { kind, fire_at }: PendingReminder,
  { type, sale }: FilmEvent,
) {
  if (REMINDED_TYPES[kind] !== type) return false;
  const leadMs = kind === 'tickets_soon' ? TICKETS_SOON_MINUTES * MINUTE_MS : 0;
  return !sale || Date.parse(fire_at) + leadMs === sale.on_sale_at.getTime();
}
