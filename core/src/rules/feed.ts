import type { FilmSummary } from '../api/catalogue';
import { countDaysBetween, getDatePrecision, getLastDay } from './dates';
import { isUpcoming } from './release';
import { type FilmSort, sortFilms } from './sorting';

export const NEWLY_RELEASED_DAYS = 30;
/** How long a film that has opened abroad waits in the feed for a local release. */
export const ABROAD_DAYS = 365;

/** not_out_here is the foot of Coming Soon. */
export type FeedSection = 'coming_soon' | 'newly_released' | 'not_out_here';

/** Returns the section of the feed that has a linked `film` on `today`, if any does. */
export function getFeedSection(
  film: FilmSummary,
  today: string,
): FeedSection | null {
  if (isUpcoming(film, today)) return 'coming_soon';
  // The end of a year says nothing about when, or whether, its films came out.
  const isWithin = (dayCount: number, date: string) =>
    getDatePrecision(date) !== 'year' &&
    countDaysBetween(getLastDay(date), today) <= dayCount;

  const { release, digital_date } = film;
  if (!release || !isWithin(ABROAD_DAYS, release.date)) return null;
  if (isWithin(NEWLY_RELEASED_DAYS, release.date)) return 'newly_released';
  if (film.theatrical_date && !film.is_us_fallback) return null;
  if (digital_date && getLastDay(digital_date) < today) {
    return isWithin(NEWLY_RELEASED_DAYS, digital_date)
      ? 'newly_released'
      : null;
  }
  return film.has_watch_offers && !digital_date ? null : 'not_out_here';
}

/** Splits linked films into the feed's two lists, dropping older ones. */
export function buildFeed<Film extends FilmSummary>(
  films: readonly Film[],
  today: string,
  sort: FilmSort = 'theatrical',
) {
  const sections: Record<FeedSection, Film[]> = {
    coming_soon: [],
    newly_released: [],
    not_out_here: [],
  };
  for (const film of films) {
    const section = getFeedSection(film, today);
    if (section) sections[section].push(film);
  }
  const pastDirection = sort === 'theatrical' ? 'descending' : 'ascending';
  return {
    coming_soon: [
      ...sortFilms(sections.coming_soon, sort),
      ...sortFilms(sections.not_out_here, sort, pastDirection),
    ],
    newly_released: sortFilms(sections.newly_released, sort, pastDirection),
  };
}
