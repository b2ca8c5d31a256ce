import type { FilmSummary, ListedRelease, ReleaseType } from '../api/catalogue';
import { getDateSortKey, getYear } from './dates';

/** How each type of date can list a film. Premieres, discs and TV never do. */
const RELEASE_CHANNELS: {
  [Type in ReleaseType]: Type extends ListedRelease['type']
    ? 'cinema' | 'digital'
    : null;
} = {
  theatrical: 'cinema',
  limited: 'cinema',
  digital: 'digital',
  premiere: null,
  physical: null,
  tv: null,
};

export function isListedType(type: ReleaseType): type is ListedRelease['type'] {
  return RELEASE_CHANNELS[type] !== null;
}

export function isCinemaRelease({ type }: { type: ReleaseType }) {
  return RELEASE_CHANNELS[type] === 'cinema';
}

/** A month or year is ahead until its last day has passed. */
export function isReleaseAhead(
  release: { date: string } | null,
  today: string,
) {
  return release !== null && getDateSortKey(release.date) >= today;
}

/** An undated film is upcoming unless it is cancelled or from a past year. */
export function isUpcoming(
  { release, year, status }: Pick<FilmSummary, 'release' | 'year' | 'status'>,
  today: string,
) {
  if (release) return isReleaseAhead(release, today);
  return status !== 'cancelled' && (year === null || year >= getYear(today));
}

/** Returns the film's own year, or else that of its first date anywhere. */
export function getFilmYear(film: {
  year: number | null;
  release_dates: readonly { date: string }[];
}) {
  if (film.year !== null || film.release_dates.length === 0) return film.year;
  return Math.min(...film.release_dates.map(({ date }) => getYear(date)));
}
