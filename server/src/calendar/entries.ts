import {
  type Calendar,
  type CalendarEntry,
  FALLBACK_COUNTRY,
  isReleaseAhead,
  resolveSchedule,
  sortCalendarEntries,
  sortLinks,
} from '@forereel/core';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import partition from 'lodash/partition.js';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import {
  compileJsonQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import {
  selectPendingReminders,
  toScheduledReminder,
} from '../films/pendingReminders';
import { selectScheduleColumns } from '../films/scheduleRows';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { joinActiveTargets, selectIsHidden } from '../membership/queries';
import { type FilmEvent, isReminderFor, listFilmEvents } from './events';

type CalendarParameters = Pick<Viewer, 'userId' | 'country' | 'now'> & {
  firstDay: string;
};

function selectLinkedFilms({
  userId,
  firstDay,
}: Placeholders<CalendarParameters>) {
  return joinActiveTargets(firstDay)
    .where('follow.user_id', '=', userId)
    .groupBy('target.film_id')
    .select(({ fn, ref }) => [
      'target.film_id',
      fn
        .jsonAgg(
          jsonBuildObject({
            target_type: ref('follow.target_type'),
            target_id: ref('follow.target_id'),
            role: ref('target.role'),
            minor_kind: ref('target.minor_kind'),
          }),
        )
        .as('links'),
    ]);
}

const loadCalendarRows = compileJsonQuery(
  (parameters: Placeholders<CalendarParameters>) =>
    queryBuilder
      .selectFrom(selectLinkedFilms(parameters).as('linked'))
      .innerJoin('films', 'films.id', 'linked.film_id')
      .select([
        'films.id',
        'films.title',
        'linked.links',
        selectIsHidden(parameters.userId).as('is_hidden'),
        selectFileName('films.poster_url').as('poster_file'),
        selectPendingReminders(parameters.userId, parameters.now).as(
          'reminders',
        ),
        ...selectScheduleColumns(parameters.country),
      ]),
);

type CalendarRow = Awaited<ReturnType<typeof loadCalendarRows>>[number];

function toEntry(
  config: Config,
  viewer: Viewer,
  film: CalendarRow,
  event: FilmEvent,
): CalendarEntry {
  const { type, key, country } = event;
  const reminder = film.reminders.find(row => isReminderFor(row, event));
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
    links: sortLinks(film.links),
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
  const { userId, country, now } = viewer;
  const rows = await loadCalendarRows(db, { userId, country, now, firstDay });
  const isShown = (event: FilmEvent) =>
    isReleaseAhead(event, firstDay) &&
    (event.type !== 'digital' || viewer.isPro);
  const toEntries = (films: CalendarRow[]) =>
    sortCalendarEntries(
      films.flatMap(film =>
        listFilmEvents(resolveSchedule(film, country), viewer)
          .filter(isShown)
          .map(event => toEntry(config, viewer, film, event)),
      ),
    );
  const [hidden, visible] = partition(rows, row => row.is_hidden);
  return {
    items: toEntries(visible),
    hidden: includesHidden ? toEntries(hidden) : undefined,
  };
}
