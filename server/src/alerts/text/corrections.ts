import {
  type DateLocale,
  formatDate,
  isReleaseAhead,
  joinLabels,
  type ListedRelease,
} from '@forereel/core';
import upperFirst from 'lodash/upperFirst.js';
import type { AlertDetails, DateTopic, WithdrawalReason } from '../types';
import {
  describeNewDate,
  formatRelease,
  formatShift,
  formatWhen,
  formatWhere,
} from './dates';
import type { AlertText } from './types';

const FILM_WITHDRAWALS: Record<WithdrawalReason, AlertText | null> = {
  withdrawn: null,
  cancelled: { label: 'Cancelled', predicate: 'has been cancelled' },
  removed: { label: 'No longer listed', predicate: 'is no longer listed' },
};

const DATE_NOUNS: Record<DateTopic, string> = {
  cinema: 'Date',
  digital: 'Digital date',
};

function formatPreviousDate({ date }: { date: string }, locale: DateLocale) {
  return `Was ${formatDate(date, locale, { weekday: false })}`;
}

function formatPreviousRelease(release: ListedRelease, locale: DateLocale) {
  return `${formatPreviousDate(release, locale)}${formatWhere(release, locale)}`;
}

export function describeDateChange(
  details: AlertDetails<'date_changed'>,
  locale: DateLocale,
): AlertText {
  const { topic } = details;
  const noun = DATE_NOUNS[topic];
  if (!details.release) {
    return {
      label: `${noun} withdrawn`,
      predicate: `no longer has a ${topic} date`,
      ...FILM_WITHDRAWALS[details.reason],
      note: formatPreviousRelease(details.previous, locale),
    };
  }

  const { release, previous } = details;
  if (!previous) return describeNewDate({ topic, release }, locale);
  const predicate = formatRelease(release, locale);
  const note = formatPreviousRelease(previous, locale);
  if (
    previous.country === locale.country &&
    release.country !== locale.country
  ) {
    return {
      label: `${noun} withdrawn`,
      predicate: `no longer has a local ${topic} date`,
      note: joinLabels(note, upperFirst(predicate)),
    };
  }
  if (previous.country !== release.country) {
    const label =
      release.country === locale.country ? 'Local date' : `${noun} changed`;
    return { label, predicate, note };
  }
  if (previous.type !== release.type) {
    const label =
      release.type === 'limited' ? 'Limited release only' : 'Wide release';
    return { label, predicate, note };
  }
  if (release.date.startsWith(previous.date)) {
    return { label: `${noun} confirmed`, predicate, note };
  }
  return {
    label: `${noun} moved`,
    predicate: isReleaseAhead(release, locale.today)
      ? `now ${predicate}`
      : predicate,
    note: joinLabels(note, formatShift(previous.date, release.date)),
  };
}

export function describeReRelease(
  details: AlertDetails<'rerelease'>,
  locale: DateLocale,
): AlertText {
  if (!details.release) {
    return {
      label: 'Re-release cancelled',
      predicate: `will not return ${formatWhen(details.previous.date, locale)}`,
      ...FILM_WITHDRAWALS[details.reason],
      note: details.previous.label,
    };
  }

  const { release, previous } = details;
  const when = formatWhen(release.date, locale);
  if (!previous) {
    return {
      label: 'Back in cinemas',
      predicate: `returns ${when}`,
      note: release.label,
    };
  }
  return {
    label: 'Re-release moved',
    predicate: `${isReleaseAhead(release, locale.today) ? 'now returns' : 'returned'} ${when}`,
    note: joinLabels(
      formatPreviousDate(previous, locale),
      formatShift(previous.date, release.date),
      release.label,
    ),
  };
}
