import {
  type DateChange,
  FALLBACK_COUNTRY,
  type FilmSchedule,
  isCinemaRelease,
  isListedType,
  isReleaseAhead,
} from '@forereel/core';
import type { Viewer } from '../http/types';
import { toLocalDay } from '../time/zones';
import type { FilmPageRow } from './query';

/** A foreign date is relevant while it lists the film, and a US cinema date while it could. */
function isRelevant(
  change: DateChange,
  { release, countdown, reReleases }: FilmSchedule,
  country: string,
) {
  if (change.country === country) {
    return !reReleases.some(run => run.date === change.date);
  }
  if (change.country === FALLBACK_COUNTRY && isCinemaRelease(change)) {
    return countdown?.country !== country;
  }
  return change.country === release?.country && change.type === release.type;
}

/** A date that was already past when first imported was never announced. */
function isBackfill({ previous_date, date, changed_on }: DateChange) {
  return !previous_date && date && !isReleaseAhead({ date }, changed_on);
}

export function toDateHistory(
  rows: FilmPageRow['date_changes'],
  schedule: FilmSchedule,
  { country, timezone }: Viewer,
) {
  return rows
    .flatMap(({ type, changed_at, ...change }): DateChange | [] =>
      isListedType(type)
        ? {
            type,
            changed_on: toLocalDay(new Date(changed_at), timezone),
            ...change,
          }
        : [],
    )
    .filter(
      change => isRelevant(change, schedule, country) && !isBackfill(change),
    );
}
