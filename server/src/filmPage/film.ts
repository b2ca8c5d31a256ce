import {
  addDays,
  CINEMA_RUN_DAYS,
  type FilmDetail,
  isReleaseAhead,
  listCurrentSales,
  resolveSchedule,
  type ScheduledSale,
  type TicketSale,
} from '@forereel/core';
import type { ServerContext } from '../context';
import { toScheduledReminder } from '../films/pendingReminders';
import { toFilmSummary } from '../films/summary';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import { toLocalTime } from '../time/zones';
import { toCastAndCrew } from './credits';
import { toDateHistory } from './dateHistory';
import { loadFilmPageRows } from './query';

function toTicketSale(sale: ScheduledSale, viewer: Viewer): TicketSale {
  return {
    on_sale: toLocalTime(sale.on_sale_at, viewer.timezone),
    is_open: sale.on_sale_at <= viewer.now,
    ticket_url: sale.ticket_url,
    chain: sale.chain || null,
    format: sale.format || null,
  };
}

/** Returns the page of film `id`, or of the film that it was merged into. */
export async function getFilmPage(
  { db, config }: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<FilmDetail> {
  const { userId, country, now, today } = viewer;
  const [film] = await loadFilmPageRows(db, { id, userId, country, now });
  if (!film) throw createNotFoundError('film');

  const schedule = resolveSchedule(film, country);
  const sales = listCurrentSales(schedule, today).map(sale =>
    toTicketSale(sale, viewer),
  );
  const rated =
    film.certifications.find(({ type }) => type === schedule.release?.type) ??
    film.certifications[0];
  const firstRunningDay = addDays(today, -CINEMA_RUN_DAYS);
  const { cast, crew } = toCastAndCrew(config, film.credits);
  return {
    country,
    original_title: film.original_title,
    synopsis: film.synopsis,
    runtime_min: film.runtime_min,
    genres: film.genres ?? [],
    certification: rated?.certification ?? null,
    rating_votes: film.rating_votes,
    trailer_url: getMediaUrl(config, 'video', film.trailer_file),
    studios: film.studios.map(({ image_file, ...studio }) => ({
      logo_url: getMediaUrl(config, 'thumbnail', image_file),
      ...studio,
    })),
    cast,
    crew,
    local_dates: schedule.localDates,
    ticket_sales: sales,
    ticket_sale: sales[0] ?? null,
    re_releases: schedule.reReleases
      .filter(run => isReleaseAhead(run, firstRunningDay))
      .map(({ date, label }) => ({ start_date: date, label })),
    watch_offers: film.watch_offers.map(({ image_file, ...offer }) => ({
      logo_url: getMediaUrl(config, 'thumbnail', image_file),
      ...offer,
    })),
    date_history: toDateHistory(film.date_changes, schedule, viewer),
    reminders: film.reminders.map(reminder =>
      toScheduledReminder(reminder, viewer.timezone),
    ),
    ...toFilmSummary(config, viewer, film, schedule),
  };
}
