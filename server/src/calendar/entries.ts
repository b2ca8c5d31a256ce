import {
  type CalendarEntry,
  FALLBACK_COUNTRY,
  getDateSortKey,
  isCountdownKind,
  isReleaseAhead,
  resolveSchedule,
} from '@forereel/core';
import sortBy from 'lodash/sortBy.js';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import {
  type PendingReminder,
  selectPendingReminders,
  toScheduledReminder,
} from '../films/pendingReminders';
import { selectScheduleColumns } from '../films/scheduleRows';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { selectActiveMemberships } from '../membership/queries';
import { type FilmEvent, listFilmEvents } from './events';

type CalendarParameters = Pick<Viewer, 'userId' | 'country' | 'now'> & {
  firstDay: string;
};

const loadCalendarRows = compileQuery(
  ({ userId, country, now, firstDay }: Placeholders<CalendarParameters>) =>
    queryBuilder
      .selectFrom('films')
      .select([
        'films.id',
        'films.title',
        selectFileName('films.poster_url').as('poster_file'),
        selectPendingReminders(userId, now).as('reminders'),
        ...selectScheduleColumns(country),
      ])
      .where(
        'films.id',
        'in',
        selectActiveMemberships(firstDay)
          .where('follow.user_id', '=', userId)
          .clearSelect()
          .select('target.film_id'),
      ),
);

function isReminderFor({ kind, fire_at }: PendingReminder, event: FilmEvent) {
  if (event.sale) {
    return (
      kind === 'tickets' &&
      Date.parse(fire_at) === event.sale.on_sale_at.getTime()
    );
  }
  return (isCountdownKind(kind) ? 'theatrical' : kind) === event.type;
}

/** Lists the viewer's entries from `firstDay` on, in order. */
export async function listCalendarEntries(
  { db, config }: ServerContext,
  viewer: Viewer,
  firstDay = viewer.today,
) {
  const { userId, country, now, timezone } = viewer;
  const films = await loadCalendarRows(db, { userId, country, now, firstDay });
  const entries = films.flatMap(film =>
    listFilmEvents(resolveSchedule(film, country), viewer)
      .filter(
        event =>
          isReleaseAhead(event, firstDay) &&
          (event.type !== 'digital' || viewer.isPro),
      )
      .map((event): CalendarEntry => {
        const reminder = film.reminders.find(row => isReminderFor(row, event));
        return {
          id: `${event.key ? `${event.type}-${event.key}` : event.type}:${film.id}`,
          type: event.type,
          date: event.date,
          time: event.time ?? null,
          country: event.country,
          is_us_fallback:
            event.country === FALLBACK_COUNTRY && country !== FALLBACK_COUNTRY,
          label: event.label,
          format: event.sale?.format || null,
          film_id: film.id,
          title: film.title,
          poster_thumbnail_url: getMediaUrl(
            config,
            'thumbnail',
            film.poster_file,
          ),
          next_reminder: reminder
            ? toScheduledReminder(reminder, timezone)
            : null,
        };
      }),
  );
  return sortBy(entries, [
    entry => getDateSortKey(entry.date),
    'time',
    'title',
    'id',
  ]);
}
