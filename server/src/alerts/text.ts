import {
  countDaysBetween,
  type DateLocale,
  type FilmLink,
  formatCount,
  formatCountdown,
  formatDate,
  formatReason,
  isExactDay,
  isReleaseAhead,
  joinLabels,
  type Release,
  type ReminderKind,
} from '@forereel/core';
import type { AlertDetails } from './types';

export interface AlertSource {
  kind: ReminderKind;
  details: AlertDetails;
  film_title: string;
  link: FilmLink | null;
}

interface AlertText {
  label: string;
  /** Completes a sentence that starts with the film's title. */
  predicate: string;
  note?: string | null;
}

const NO_LOCAL_DATE = 'No local date yet';

function formatWhen(date: string, locale: DateLocale) {
  return `${isExactDay(date) ? '' : 'in '}${formatDate(date, locale)}`;
}

function formatRelease(release: Release, locale: DateLocale) {
  const isAhead = isReleaseAhead(release, locale.today);
  const theatricalVerb = isAhead ? 'opens' : 'opened';
  const digitalVerb = isAhead ? 'comes to digital' : 'came to digital';
  const verb = release.type === 'digital' ? digitalVerb : theatricalVerb;
  return `${verb} ${formatWhen(release.date, locale)}${release.is_us_fallback ? ' in the US' : ''}`;
}

function formatShift(previousDate: string, date: string) {
  if (!isExactDay(previousDate) || !isExactDay(date)) return null;
  const shift = countDaysBetween(previousDate, date);
  if (shift === 0) return null;
  const dayCount = Math.abs(shift);
  const distance =
    dayCount % 7 === 0
      ? formatCount(dayCount / 7, 'week')
      : formatCount(dayCount, 'day');
  return `${distance} ${shift > 0 ? 'later' : 'earlier'}`;
}

function describeDateNews(
  { release, previous_release: previous }: AlertDetails,
  locale: DateLocale,
): AlertText {
  const previousNote =
    previous &&
    `Was ${formatDate(previous.date, locale, { weekday: false })}${previous.is_us_fallback ? ' in the US' : ''}`;
  if (!release) {
    return {
      label: 'Date withdrawn',
      predicate: 'no longer has a date',
      note: previousNote,
    };
  }

  const predicate = formatRelease(release, locale);
  if (!previous) {
    return {
      label: 'New date',
      predicate,
      note: release.is_us_fallback ? NO_LOCAL_DATE : null,
    };
  }
  if (previous.is_us_fallback !== release.is_us_fallback) {
    return {
      label: release.is_us_fallback ? 'Date changed' : 'Local date',
      predicate,
      note: previousNote,
    };
  }
  if (
    release.type === previous.type &&
    release.date.startsWith(previous.date)
  ) {
    return { label: 'Date confirmed', predicate, note: previousNote };
  }
  return {
    label: 'Date moved',
    predicate: isReleaseAhead(release, locale.today)
      ? `now ${predicate}`
      : predicate,
    note: joinLabels(previousNote, formatShift(previous.date, release.date)),
  };
}

function describeCountdown(release: Release, locale: DateLocale): AlertText {
  // Counted from today rather than read from the kind, so a delayed reminder stays true.
  const dayCount = countDaysBetween(locale.today, release.date);
  const label =
    dayCount < 0
      ? 'Out now'
      : `Opens ${formatCountdown(dayCount).toLowerCase()}`;
  return {
    label: release.is_us_fallback ? `${label} in the US` : label,
    predicate: formatRelease(release, locale),
    note: release.is_us_fallback ? NO_LOCAL_DATE : null,
  };
}

function describeEvent(
  { kind, details }: AlertSource,
  locale: DateLocale,
): AlertText {
  const { name, release, start_date } = details;
  if (kind === 'tickets') {
    return {
      label: 'Tickets on sale',
      predicate: `is on sale now${name ? ` at ${name}` : ''}`,
    };
  }
  if (kind === 'streaming') {
    return { label: 'Now streaming', predicate: `is now on ${name}` };
  }
  if (start_date) {
    return {
      label: 'Back in cinemas',
      predicate: `returns ${formatDate(start_date, locale)}`,
      note: name,
    };
  }
  if (!release || kind === 'announced' || kind === 'date_changed') {
    return describeDateNews(details, locale);
  }
  if (kind === 'digital') {
    return { label: 'Out on digital', predicate: 'is ready to watch at home' };
  }
  return describeCountdown(release, locale);
}

export function formatAlert(source: AlertSource, locale: DateLocale) {
  const { label, predicate, note } = describeEvent(source, locale);
  return {
    label,
    headline: `${source.film_title} ${predicate}`,
    detail: joinLabels(note, source.link && formatReason(source.link)),
  };
}
