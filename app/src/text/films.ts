import {
  countDaysBetween,
  type DateLocale,
  EVENT_LABELS,
  type FilmSummary,
  formatCountdown,
  formatDate,
  formatForeignCountry,
  formatTime,
  getDatePrecision,
  isCinemaRelease,
  isExactDay,
  isUpcoming,
  joinLabels,
  type ListedRelease,
  type LocalTime,
} from '@forereel/core';

export const UNDATED_LABEL = 'Date to be announced';
export const NO_DIGITAL_DATE_LABEL = 'No digital date yet';

const MAX_COUNTDOWN_DAYS = 99;

/** Returns "US: 15 Jan" or "South Korea digital: 2 Apr", or null for a local date. */
export function formatForeignRelease(
  release: ListedRelease,
  locale: DateLocale,
  dateOptions = { weekday: false },
) {
  const country = formatForeignCountry(release, locale.country);
  if (!country) return null;
  const label = isCinemaRelease(release) ? country : `${country} digital`;
  return `${label}: ${formatDate(release.date, locale, dateOptions)}`;
}

export function formatReleaseLine(
  { release }: FilmSummary,
  locale: DateLocale,
) {
  if (!release) return UNDATED_LABEL;
  const foreignRelease = formatForeignRelease(release, locale);
  if (foreignRelease) return `No local date yet – ${foreignRelease}`;
  return joinLabels(
    release.type !== 'theatrical' && EVENT_LABELS[release.type],
    formatDate(release.date, locale),
  );
}

/** The release date in the room that a poster card has. */
export function formatShortRelease(film: FilmSummary, locale: DateLocale) {
  if (film.status === 'cancelled') return 'Cancelled';
  const { release } = film;
  const isAhead = isUpcoming(film, locale.today);
  if (!release) return isAhead ? UNDATED_LABEL : String(film.year);
  const date = formatDate(release.date, locale, { weekday: isAhead });
  return (
    formatForeignRelease(release, locale) ??
    (isCinemaRelease(release) ? date : `Digital: ${date}`)
  );
}

export function formatDigitalRelease(
  { digital_date }: FilmSummary,
  locale: DateLocale,
) {
  return digital_date
    ? `Digital: ${formatDate(digital_date, locale)}`
    : NO_DIGITAL_DATE_LABEL;
}

/** Counts down to a local or US cinema date, and to no other. */
export function formatCountdownTag(
  { theatrical_date, is_us_fallback }: FilmSummary,
  today: string,
) {
  if (!theatrical_date || !isExactDay(theatrical_date)) return null;
  const dayCount = countDaysBetween(today, theatrical_date);
  if (dayCount < 0 || dayCount > MAX_COUNTDOWN_DAYS) return null;
  return joinLabels(formatCountdown(dayCount), is_us_fallback && 'US');
}

/** Returns YYYY-MM, or YYYY for a date that has no month. */
export function getMonth(date: string) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function formatMonthHeading(date: string, locale: DateLocale) {
  return getDatePrecision(date) === 'year'
    ? `Sometime in ${date}`
    : formatDate(getMonth(date), locale);
}

export function formatLocalTime(
  { date, time }: Omit<LocalTime, 'at'>,
  locale: DateLocale,
) {
  return `${formatDate(date, locale, { weekday: false })}, ${formatTime(time, locale.country)}`;
}

export function formatRuntime(minutes: number) {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
