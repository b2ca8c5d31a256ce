import {
  type CalendarEntry,
  type CalendarEntryType,
  type FilmDates,
  getDateSortKey,
  getLastDay,
  isCountdownKind,
} from '@forereel/core';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import {
  type ScheduledReminderRow,
  selectScheduledReminders,
  toScheduledReminder,
} from '../alerts/reminders';
import type { ServerContext } from '../context';
import { loadJsonRows } from '../database/jsonRows';
import {
  selectCurrentSale,
  selectFilmDates,
  selectReReleases,
} from '../films/summaries';
import type { Viewer } from '../http/types';
import { selectActiveTargets, selectLinks } from '../links/queries';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { toLocalTime } from '../time/zones';

interface FilmRow extends FilmDates {
  film_id: string;
  title: string;
  poster_file: string | null;
  on_sale_at: string | null;
  chain: string | null;
  re_releases: { start_date: string; label: string | null }[];
  reminders: ScheduledReminderRow[];
}

interface FilmEvent {
  type: CalendarEntryType;
  date: string;
  time?: string;
  label?: string | null;
}

function listFilmEvents(film: FilmRow, timezone: string) {
  const events: FilmEvent[] = film.re_releases.map(({ start_date, label }) => ({
    type: 'rerelease',
    date: start_date,
    label,
  }));
  if (film.on_sale_at) {
    events.push({
      type: 'tickets',
      ...toLocalTime(new Date(film.on_sale_at), timezone),
      label: film.chain,
    });
  }
  if (film.theatrical_date) {
    events.push({ type: 'theatrical', date: film.theatrical_date });
  }
  if (film.digital_date) {
    events.push({ type: 'digital', date: film.digital_date });
  }
  return events;
}

export async function listCalendarEntries(
  { db, config }: ServerContext,
  viewer: Viewer,
) {
  const filmId = sql`linked.film_id`;
  const query = sql<FilmRow>`
    select
      linked.film_id, film.title, dates.*, sale.on_sale_at, sale.chain,
      ${selectFileName('film.poster_url')} as poster_file,
      ${selectReReleases(filmId, viewer.country)} as re_releases,
      ${selectScheduledReminders(filmId, viewer)} as reminders
    from (
      select distinct film_id from ${selectLinks(selectActiveTargets(viewer.today))} link
      where user_id = ${viewer.userId}
    ) linked
    cross join lateral (select title, poster_url from films where id = ${filmId} limit 1) film
    cross join lateral ${selectFilmDates(filmId, viewer.country)} dates
    left join lateral ${selectCurrentSale(filmId, viewer.country, viewer.now)} sale on true
  `;
  const rows = await loadJsonRows(db, query);

  const entries = rows.flatMap(film =>
    listFilmEvents(film, viewer.timezone)
      .filter(
        ({ type, date }) =>
          getLastDay(date) >= viewer.today &&
          (type !== 'digital' || viewer.isPro),
      )
      .map(({ type, date, time = null, label = null }): CalendarEntry => {
        const reminder = film.reminders.find(
          ({ kind }) => (isCountdownKind(kind) ? 'theatrical' : kind) === type,
        );
        return {
          // A film can have several re-releases, which only their dates tell apart.
          id: `${type === 'rerelease' ? `${type}-${date}` : type}:${film.film_id}`,
          type,
          date,
          time,
          label,
          is_us_fallback: type === 'theatrical' && film.is_us_fallback,
          film_id: film.film_id,
          title: film.title,
          poster_thumbnail_url: getMediaUrl(
            config,
            'thumbnail',
            film.poster_file,
          ),
          next_reminder: reminder
            ? toScheduledReminder(reminder, viewer.timezone)
            : null,
        };
      }),
  );
  return sortBy(entries, [
    entry => getDateSortKey(entry.date),
    'time',
    'title',
  ]);
}
