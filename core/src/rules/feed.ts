import type { FilmSummary } from '../api/catalogue';
import { addDays } from './dates';
import { getListedRelease, isReleaseAhead, isUpcoming } from './release';
import { type FilmSort, sortFilms } from './sorting';

export const NEWLY_RELEASED_DAYS = 30;

/** Splits linked films into the feed's two lists, dropping older ones. */
export function buildFeed<Film extends FilmSummary>(
  films: readonly Film[],
  today: string,
  sort: FilmSort = 'theatrical',
) {
  const firstDay = addDays(today, -NEWLY_RELEASED_DAYS);
  const upcoming: Film[] = [];
  const released: Film[] = [];
  for (const film of films) {
    if (isUpcoming(film, today)) upcoming.push(film);
    else if (isReleaseAhead(getListedRelease(film), firstDay)) {
      released.push(film);
    }
  }
  const releasedDirection = sort === 'theatrical' ? 'descending' : 'ascending';
  return {
    coming_soon: sortFilms(upcoming, sort),
    newly_released: sortFilms(released, sort, releasedDirection),
  };
}
