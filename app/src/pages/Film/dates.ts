import {
  type FilmDetail,
  isReleaseAhead,
  type LocalDate,
} from '@forereel/core';

/** The card by the title, Where to watch, or the list further down. */
type DateSection = 'main' | 'watch' | 'past';

const IS_HOME_RELEASE: Record<LocalDate['type'], boolean> = {
  premiere: false,
  limited: false,
  theatrical: false,
  rerelease: false,
  digital: true,
  physical: true,
  tv: true,
};

function getDateSection(
  localDate: LocalDate,
  { release, country }: FilmDetail,
  today: string,
): DateSection {
  const isListed =
    release?.country === country &&
    release.type === localDate.type &&
    release.date === localDate.date;
  if (isListed) return 'main';
  if (IS_HOME_RELEASE[localDate.type]) return 'watch';
  return isReleaseAhead(localDate, today) ? 'main' : 'past';
}

/** Each of a film's local dates is in exactly one section of its page. */
export function listLocalDates(
  film: FilmDetail,
  section: DateSection,
  today: string,
) {
  return film.local_dates.filter(
    localDate => getDateSection(localDate, film, today) === section,
  );
}
