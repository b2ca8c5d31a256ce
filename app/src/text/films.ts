import {
  countDaysBetween,
  type DateLocale,
  EVENT_LABELS,
  type FilmSummary,
  formatCountdown,
  formatDate,
  formatTime,
  getListedRelease,
  isExactDay,
  isUpcoming,
  joinLabels,
  type LocalTime,
} from '@forereel/core';

export const UNDATED_LABEL = 'Date to be announced';

const MAX_COUNTDOWN_DAYS = 99;

export function formatReleaseLine(film: FilmSummary, locale: DateLocale) {
  const release = getListedRelease(film);
  if (!release) return UNDATED_LABEL;
  if (release.is_us_fallback) {
    return `No local date yet – US: ${formatDate(release.date, locale, { weekday: false })}`;
  }
  return joinLabels(
    release.type === 'digital' && EVENT_LABELS.digital,
    formatDate(release.date, locale),
  );
}

/** The release date in the room that a poster card has. */
export function formatShortRelease(film: FilmSummary, locale: DateLocale) {
  const release = getListedRelease(film);
  const isAhead = isUpcoming(film, locale.today);
  if (!release) return isAhead ? UNDATED_LABEL : String(film.year);
  const date = formatDate(release.date, locale, { weekday: isAhead });
  if (release.is_us_fallback) return `US: ${date}`;
  return release.type === 'digital' ? `Digital: ${date}` : date;
}

export function formatDigitalRelease(
  { digital_date }: FilmSummary,
  locale: DateLocale,
) {
  return digital_date
    ? `Digital: ${formatDate(digital_date, locale)}`
    : 'No digital date yet';
}

export function formatCountdownTag(film: FilmSummary, today: string) {
  const release = getListedRelease(film);
  if (!release || !isExactDay(release.date)) return null;
  const dayCount = countDaysBetween(today, release.date);
  if (dayCount < 0 || dayCount > MAX_COUNTDOWN_DAYS) return null;
  return joinLabels(formatCountdown(dayCount), release.is_us_fallback && 'US');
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
