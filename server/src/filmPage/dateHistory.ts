import {
  type DateChange,
  FALLBACK_COUNTRY,
  isListedType,
  isReleaseAhead,
  type ListedRelease,
} from '@forereel/core';
import type { Viewer } from '../http/types';
import { toLocalDay } from '../time/zones';
import type { FilmPageRow } from './query';

/** Keeps the changes of local cinema and digital dates, and of the foreign date that lists the film. */
export function toDateHistory(
  changes: FilmPageRow['date_changes'],
  release: ListedRelease | null,
  viewer: Viewer,
): DateChange[] {
  return changes.flatMap(
    ({ country, type, previous_date, date, changed_at }) => {
      const isListed = release
        ? country === release.country && type === release.type
        : country === FALLBACK_COUNTRY;
      if (!isListedType(type) || !(isListed || country === viewer.country)) {
        return [];
      }
      const changed_on = toLocalDay(new Date(changed_at), viewer.timezone);
      // A date that was already past when first imported was never announced.
      const isBackfill =
        !previous_date && date && !isReleaseAhead({ date }, changed_on);
      return isBackfill
        ? []
        : { country, type, previous_date, date, changed_on };
    },
  );
}
