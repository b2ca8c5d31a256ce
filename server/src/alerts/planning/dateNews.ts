import { isDeepStrictEqual } from 'node:util';
import { getListedRelease, isReleaseAhead } from '@forereel/core';
import { getSendWindow } from './expiry';
import type { Cohort, KnownDates, PlanContext, PlannedReminder } from './types';

interface DateNewsPlan {
  alert: PlannedReminder | null;
  knownDates: KnownDates | null;
}

/** Plans the announced or date_changed alert by comparing the dates with the known ones. */
export function planDateNews(
  cohort: Cohort,
  { source, now, today }: PlanContext,
): DateNewsPlan {
  const { film, known_dates } = cohort;
  const release = getListedRelease(film.dates);
  const isAhead = isReleaseAhead(release, today);
  const knownDates = { ...film.dates, country: cohort.country };
  const unsent = cohort.unsent.find(
    ({ kind }) => kind === 'announced' || kind === 'date_changed',
  );
  const isUnannounced = !known_dates || unsent?.kind === 'announced';

  // Forgetting a cancelled announcement lets a later change announce the film.
  if (isUnannounced && !(cohort.is_linked && isAhead)) {
    return { alert: null, knownDates: null };
  }
  if (!cohort.is_linked) return { alert: null, knownDates: known_dates };
  if (known_dates && known_dates.country !== cohort.country) {
    return { alert: null, knownDates };
  }
  if (
    source === 'user' ||
    isDeepStrictEqual(unsent?.details.release, release)
  ) {
    return { alert: unsent ?? null, knownDates };
  }

  const sendWindow = getSendWindow(
    now,
    release && isAhead ? release.date : null,
    cohort.timezone,
  );
  if (isUnannounced) {
    return {
      alert: {
        kind: 'announced',
        event_key: '',
        ...sendWindow,
        details: { release },
      },
      knownDates,
    };
  }

  // Until a change is sent, the user still knows the date from before it.
  const previous_release = unsent
    ? (unsent.details.previous_release ?? null)
    : getListedRelease(known_dates);
  const isNews =
    !isDeepStrictEqual(previous_release, release) &&
    (isAhead || isReleaseAhead(previous_release, today));
  if (!isNews) return { alert: null, knownDates };
  return {
    alert: {
      kind: 'date_changed',
      event_key: String(film.queued_version),
      ...sendWindow,
      details: { release, previous_release },
    },
    knownDates,
  };
}
