import {
  type Calendar,
  type CalendarEntry,
  FALLBACK_COUNTRY,
  isReleaseAhead,
  sortCalendarEntries,
  sortLinks,
} from '@forereel/core';
import partition from 'lodash/partition.js';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { compileJsonQuery, type Placeholders } from '../database/compiledQuery';
import { joinCachedFilms, type ScheduledFilm } from '../films/filmCache';
import {
  selectPendingReminders,
  toScheduledReminder,
} from '../films/pendingReminders';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import { selectLinkedFilms } from '../membership/linkedFilms';
import { type FilmEvent, isReminderFor, listFilmEvents } from './events';

const loadCalendarRows = compileJsonQuery(
  ({
    userId,
    now,
    firstDay,
  }: Placeholders<{ userId: string; now: Date; firstDay: string }>) =>
    selectLinkedFilms(userId, firstDay).select(({ ref }) =>
      selectPendingReminders(userId, ref('target.film_id'), now).as(
        'reminders',
      ),
    ),
);

type CalendarRow = Awaited<ReturnType<typeof loadCalendarRows>>[number] & {
  film: ScheduledFilm;
};

function toEntry(
  config: Config,
  viewer: Viewer,
  { film: { row: film }, links, reminders }: CalendarRow,
  event: FilmEvent,
): CalendarEntry {
  const { type, key, country } = event;
  const reminder = reminders.find(row => isReminderFor(row, event));
  return {
    id: `${key ? `${type}-${key}` : type}:${film.id}`,
    type,
    date: event.date,
    time: event.time ?? null,
    country,
    is_us_fallback: country === FALLBACK_COUNTRY && country !== viewer.country,
    label: event.label,
    format: event.sale?.format || null,
    film_id: film.id,
    title: film.title,
    poster_thumbnail_url: getMediaUrl(config, 'thumbnail', film.poster_file),
    links: sortLinks(links),
    next_reminder: reminder
      ? toScheduledReminder(reminder, viewer.timezone)
      : null,
  };
}

/** Returns the viewer's entries from `firstDay` on, in order. */
export async function getCalendar(
  { db, config }: ServerContext,
  viewer: Viewer,
  { hidden: includesHidden = false, firstDay = viewer.today },
): Promise<Calendar> {
  const { userId, now } = viewer;
  const rows = await loadCalendarRows(db, { userId, now, firstDay });
  const isShown = (event: FilmEvent) =>
    isReleaseAhead(event, firstDay) &&
    (event.type !== 'digital' || viewer.isPro);
  const toEntries = (linked: CalendarRow[]) =>
    sortCalendarEntries(
      linked.flatMap(row =>
        listFilmEvents(row.film.schedule, viewer)
          .filter(isShown)
          .map(event => toEntry(config, viewer, row, event)),
      ),
    );
  const [hidden, visible] = partition(
    await joinCachedFilms({ db, config }, viewer, rows),
    row => row.is_hidden,
  );
  return {
    items: toEntries(visible),
    hidden: includesHidden ? toEntries(hidden) : undefined,
  };
}
