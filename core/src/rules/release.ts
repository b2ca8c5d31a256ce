import type { FilmDates, ReleaseType } from '../api/catalogue';
import { getLastDay, getYear } from './dates';

export interface Release {
  date: string;
  type: ReleaseType;
  is_us_fallback: boolean;
}

/** Returns the date a film is listed by: local theatrical, else local digital, else US theatrical. */
export function getListedRelease({
  theatrical_date,
  digital_date,
  is_us_fallback,
}: FilmDates): Release | null {
  if (digital_date && (!theatrical_date || is_us_fallback)) {
    return { date: digital_date, type: 'digital', is_us_fallback: false };
  }
  return theatrical_date
    ? { date: theatrical_date, type: 'theatrical', is_us_fallback }
    : null;
}

export function isReleaseAhead(release: Release | null, today: string) {
  return release !== null && getLastDay(release.date) >= today;
}

/** An undated film is upcoming unless it is from a past year. */
export function isUpcoming(
  film: FilmDates & { year: number | null },
  today: string,
) {
  const release = getListedRelease(film);
  if (release) return isReleaseAhead(release, today);
  return film.year === null || film.year >= getYear(today);
}
