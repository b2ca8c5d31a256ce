import {
  addDays,
  type Credit,
  type FilmDetail,
  NEWLY_RELEASED_DAYS,
  type DateChange,
  type WatchOffer,
} from '@forereel/core';
import { sql } from 'kysely';
import {
  type ScheduledReminderRow,
  selectScheduledReminders,
  toScheduledReminder,
} from '../alerts/reminders';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectCurrentSale,
  selectFilmSummary,
  selectReReleases,
  toFilmSummary,
} from '../films/summaries';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { toLocalDay, toLocalTime } from '../time/zones';

interface ImageRow {
  image_file: string | null;
}

interface FilmDetailRow
  extends
    FilmSummaryRow,
    Pick<
      FilmDetail,
      | 'original_title'
      | 'synopsis'
      | 'runtime_min'
      | 'genres'
      | 'rating_votes'
      | 're_releases'
    > {
  trailer_file: string | null;
  studios: ({ id: string; name: string } & ImageRow)[];
  credits: (Omit<Credit, 'photo_url'> & ImageRow)[];
  watch_offers: (Omit<WatchOffer, 'logo_url'> & ImageRow)[];
  sale: { on_sale_at: string; ticket_url: string; chain: string | null } | null;
  date_history: (Omit<DateChange, 'changed_on'> & { changed_at: string })[];
  reminders: ScheduledReminderRow[];
}

function selectFilmDetail(id: string, viewer: Viewer) {
  const filmId = sql`films.id`;
  return sql<FilmDetailRow>`
    select
      summary.*, original_title, synopsis, runtime_min, rating_votes,
      to_json(coalesce(genres, '{}')) as genres,
      ${selectFileName('trailer_url')} as trailer_file,
      to_json(array(
        select json_build_object('id', studios.id, 'name', name, 'image_file', ${selectFileName('logo_url')})
        from studios where studios.id = any(studio_ids) order by array_position(studio_ids, studios.id)
      )) as studios,
      to_json(array(
        select json_build_object(
          'person_id', person_id, 'name', name, 'role', role, 'character', character,
          'image_file', ${selectFileName('photo_url')}
        )
        from credits join people on people.id = person_id
        where film_id = ${filmId} order by role, "order", name
      )) as credits,
      to_json(array(
        select json_build_object('service_name', service_name, 'kind', kind, 'image_file', ${selectFileName('logo_url')})
        from watch_offers where film_id = ${filmId} and country = ${viewer.country} order by kind, service_name
      )) as watch_offers,
      (select to_json(sale) from ${selectCurrentSale(filmId, viewer.country, viewer.now)} sale) as sale,
      to_json(array(
        select json_build_object(
          'country', country, 'type', type, 'previous_date', previous_date, 'date', date, 'changed_at', changed_at
        )
        from release_date_changes change
        where film_id = ${filmId}
          and (country = ${viewer.country} or (
            country = 'US' and type = 'theatrical' and (summary.is_us_fallback or summary.theatrical_date is null)
          ))
          -- A date that was already past when first imported was never announced.
          and (previous_date is not null or date >= left(changed_at::text, length(date)))
        order by change.id desc
      )) as date_history,
      ${selectReReleases(filmId, viewer.country)} as re_releases,
      ${selectScheduledReminders(filmId, viewer)} as reminders
    from films cross join lateral ${selectFilmSummary(filmId, viewer)} summary
    where films.id = ${id}
  `;
}

export async function getFilmDetail(
  { db, config }: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<FilmDetail> {
  const { rows } = await selectFilmDetail(id, viewer).execute(db);
  const [film] = rows;
  if (!film) throw createNotFoundError('film');

  const getThumbnailUrl = (fileName: string | null) =>
    getMediaUrl(config, 'thumbnail', fileName);
  const credits = film.credits.map(({ image_file, ...credit }) => ({
    photo_url: getThumbnailUrl(image_file),
    ...credit,
  }));
  const firstRecentDay = addDays(viewer.today, -NEWLY_RELEASED_DAYS);
  return {
    country: viewer.country,
    original_title: film.original_title,
    synopsis: film.synopsis,
    runtime_min: film.runtime_min,
    genres: film.genres,
    rating_votes: film.rating_votes,
    trailer_url: getMediaUrl(config, 'video', film.trailer_file),
    studios: film.studios.map(({ image_file, ...studio }) => ({
      ...studio,
      logo_url: getThumbnailUrl(image_file),
    })),
    cast: credits.filter(credit => credit.role === 'actor'),
    crew: credits.filter(credit => credit.role !== 'actor'),
    ticket_sale: film.sale && {
      on_sale: toLocalTime(new Date(film.sale.on_sale_at), viewer.timezone),
      ticket_url: film.sale.ticket_url,
      chain: film.sale.chain,
    },
    re_releases: film.re_releases.filter(
      run => run.start_date >= firstRecentDay,
    ),
    watch_offers: film.watch_offers.map(({ image_file, ...offer }) => ({
      ...offer,
      logo_url: getThumbnailUrl(image_file),
    })),
    date_history: film.date_history.map(({ changed_at, ...change }) => ({
      ...change,
      changed_on: toLocalDay(new Date(changed_at), viewer.timezone),
    })),
    reminders: film.reminders.map(reminder =>
      toScheduledReminder(reminder, viewer.timezone),
    ),
    ...toFilmSummary(config, film),
  };
}
