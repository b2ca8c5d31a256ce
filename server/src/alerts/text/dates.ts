import {
  countDaysBetween,
  type CountdownKind,
  type DateLocale,
  EVENT_LABELS,
  formatCount,
  formatCountdown,
  formatDate,
  formatForeignCountry,
  isExactDay,
  isReleaseAhead,
  joinLabels,
  type ListedRelease,
} from '@forereel/core';
import type { AlertDetails, DateTopic } from '../types';
import type { AlertText } from './types';

const COUNTRY_WITH_ARTICLE =
  /^(US|United .+|Netherlands|Philippines|.+ (Republic|Islands))$/;

const VERBS: Record<ListedRelease['type'], { ahead: string; past: string }> = {
  theatrical: { ahead: 'opens', past: 'opened' },
  limited: { ahead: 'opens', past: 'opened' },
  digital: { ahead: 'comes to digital', past: 'came to digital' },
};

const NEW_DATE_LABELS: Record<DateTopic, string> = {
  cinema: 'New date',
  digital: 'Digital date',
};

export function formatWhen(date: string, locale: DateLocale) {
  return `${isExactDay(date) ? '' : 'in '}${formatDate(date, locale)}`;
}

/** Returns " in the US" or " in South Korea" for a foreign date, and nothing for a local one. */
export function formatWhere(release: ListedRelease, { country }: DateLocale) {
  const name = formatForeignCountry(release, country);
  if (!name) return '';
  return ` in ${COUNTRY_WITH_ARTICLE.test(name) ? 'the ' : ''}${name}`;
}

export function formatRelease(release: ListedRelease, locale: DateLocale) {
  const tense = isReleaseAhead(release, locale.today) ? 'ahead' : 'past';
  return `${VERBS[release.type][tense]} ${formatWhen(release.date, locale)}${formatWhere(release, locale)}`;
}

export function describeNewDate(
  { topic, release }: Omit<AlertDetails<'announced'>, 'kind'>,
  locale: DateLocale,
): AlertText {
  return {
    label: NEW_DATE_LABELS[topic],
    predicate: formatRelease(release, locale),
    note: joinLabels(
      release.type === 'limited' && EVENT_LABELS.limited,
      release.country !== locale.country && 'No local date yet',
    ),
  };
}

export function describeCountdown(
  details: AlertDetails<CountdownKind>,
  locale: DateLocale,
): AlertText {
  const { release } = details;
  const text = describeNewDate(details, locale);
  const where = formatWhere(release, locale);
  // Counted from today rather than read from the kind, so a delayed reminder stays true.
  const dayCount = countDaysBetween(locale.today, release.date);
  if (dayCount < 0) return { ...text, label: `Out now${where}` };

  const countdown = `${formatCountdown(dayCount).toLowerCase()}${where}`;
  return {
    ...text,
    label: `Opens ${countdown}`,
    notification: {
      label: formatDate(release.date, locale),
      predicate: `opens ${countdown}`,
    },
  };
}

export function formatShift(previousDate: string, date: string) {
  if (!isExactDay(previousDate) || !isExactDay(date)) return null;
  const shift = countDaysBetween(previousDate, date);
  const dayCount = Math.abs(shift);
  const distance =
    dayCount % 7 === 0
      ? formatCount(dayCount / 7, 'week')
      : formatCount(dayCount, 'day');
  return `${distance} ${shift > 0 ? 'later' : 'earlier'}`;
}
