import type { FilmDates, ReleaseType } from '../api/catalogue';
import { getLastDay, getYear } from './dates';

export interface Release {
  date: string;
  type: ReleaseType;
  is_us_fallback: boolean;
}

/**
 * Returns the date a film is listed by: local theatrical, else US theatrical,
 * else local digital. A US date that has passed yields to a local digital one.
 */
export function getListedRelease(
  film: FilmDates,
  today: string,
): Release | null {
  const { theatrical_date, digital_date, is_us_fallback } = film;
  const theatrical: Release | null = theatrical_date
    ? { date: theatrical_date, type: 'theatrical', is_us_fallback }
    : null;
  const digital: Release | null = digital_date
    ? { date: digital_date, type: 'digital', is_us_fallback: false }
    : null;
  if (is_us_fallback && !isReleaseAhead(theatrical, today))
    return digital ?? theatrical;
  return theatrical ?? digital;
}

export function isReleaseAhead(release: Release | null, today: string) {
  return release !== null && getLastDay(release.date) >= today;
}

/** An undated film is upcoming unless it is from a past year. */
export function isUpcoming(
  film: FilmDates & { year: number | null },
  today: string,
) {
  const release = getListedRelease(film, today);
  if (release) return isReleaseAhead(release, today);
  return film.year === null || film.year >= getYear(today);
}
