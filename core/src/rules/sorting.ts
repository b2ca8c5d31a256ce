import type { CalendarEntry } from '../api/calendar';
import type { FilmSummary } from '../api/catalogue';
import { compareDates, compareText, getDateSortKey } from './dates';

export type FilmSort = 'theatrical' | 'digital' | 'title';

let collator: Intl.Collator | undefined;

function compareTitles(a: { title: string }, b: { title: string }) {
  // Created on first use, since it would delay the app's launch.
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(a.title, b.title);
}

function getSortDate(film: FilmSummary, sort: FilmSort) {
  if (sort === 'title') return null;
  if (sort === 'digital' && film.release?.type !== 'digital') {
    return film.digital_date;
  }
  return film.release?.date ?? null;
}

/** Films without the sort's date come last in either direction; ties go by title. */
export function sortFilms<Film extends FilmSummary>(
  films: readonly Film[],
  sort: FilmSort,
  direction: 'ascending' | 'descending' = 'ascending',
) {
  const sign = direction === 'ascending' ? 1 : -1;
  return films
    .map(film => {
      const date = getSortDate(film, sort);
      return { film, key: date && getDateSortKey(date) };
    })
    .sort((a, b) => {
      if (a.key === b.key) return compareTitles(a.film, b.film);
      if (a.key === null) return 1;
      if (b.key === null) return -1;
      return a.key < b.key ? -sign : sign;
    })
    .map(({ film }) => film);
}

/** Within a day, sales come first by their time, and then the rest by title. */
export function sortCalendarEntries(entries: readonly CalendarEntry[]) {
  return [...entries].sort(
    (a, b) =>
      compareDates(a, b) ||
      compareText(a.time ?? '24:00', b.time ?? '24:00') ||
      compareTitles(a, b) ||
      compareText(a.id, b.id),
  );
}
