import {
  countDaysBetween,
  type DateLocale,
  type FeedItem,
  type FilmSort,
  getFeedSection,
  getLastDay,
  isExactDay,
  NEWLY_RELEASED_DAYS,
  parseDay,
} from '@forereel/core';
import memoize from 'lodash/memoize';
import {
  formatMonthHeading,
  getMonth,
  NO_DIGITAL_DATE_LABEL,
  UNDATED_LABEL,
} from '@/text/films';

const WEEK_DAYS = 7;

interface FeedGroup {
  heading: string | null;
  films: FeedItem[];
}

/** Groups one segment's sorted `films` under This week and then months, by the date of `sort`. */
export function groupFeed(
  films: readonly FeedItem[],
  sort: FilmSort,
  locale: DateLocale,
): FeedGroup[] {
  const { today } = locale;
  const currentMonthName = parseDay(today).format('MMMM');
  const formatMonth = memoize((month: string) =>
    formatMonthHeading(month, locale),
  );

  function getDateHeading(date: string) {
    const dayCount = countDaysBetween(today, getLastDay(date));
    if (isExactDay(date) && Math.abs(dayCount) < WEEK_DAYS) return 'This week';
    if (getMonth(date) !== getMonth(today)) return formatMonth(getMonth(date));
    return `${dayCount < 0 ? 'Earlier' : 'Later'} in ${currentMonthName}`;
  }

  function getHeading(film: FeedItem) {
    if (getFeedSection(film, today) === 'not_out_here') {
      return 'Not out here yet';
    }
    if (sort === 'title') return null;
    const { release, digital_date } = film;
    if (sort === 'digital') {
      return digital_date
        ? getDateHeading(digital_date)
        : NO_DIGITAL_DATE_LABEL;
    }
    if (!release) return UNDATED_LABEL;
    // Only a recent digital date keeps a film in Newly Released for longer.
    return countDaysBetween(getLastDay(release.date), today) >
      NEWLY_RELEASED_DAYS
      ? 'New on digital'
      : getDateHeading(release.date);
  }

  const groups = new Map<string | null, FeedGroup>();
  for (const film of films) {
    const heading = getHeading(film);
    const group = groups.get(heading) ?? { heading, films: [] };
    group.films.push(film);
    groups.set(heading, group);
  }
  return [...groups.values()];
}
