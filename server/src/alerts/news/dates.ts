import { FALLBACK_COUNTRY, isReleaseAhead } from '@forereel/core';
import { isSameRelease } from '../currentFilm';
import type { PlanContext } from '../planning/types';
import type { DateTopic, KnownDate } from '../types';
import type { Comparison } from './types';

/** Whether a foreign date has left the page only because a date of the other topic outranks it. */
function isOutranked(
  topic: DateTopic,
  country: string,
  { film, cohort }: PlanContext,
) {
  const listed = film.schedule.release;
  if (!listed || country === cohort.country) return false;
  const isListedLocallyOrInUs = [cohort.country, FALLBACK_COUNTRY].includes(
    listed.country,
  );
  const isFromElsewhere = country !== FALLBACK_COUNTRY;
  return topic === 'cinema'
    ? isListedLocallyOrInUs && isFromElsewhere
    : isListedLocallyOrInUs || isFromElsewhere;
}

/** Compares a cinema date with a cinema date, or a digital one with a digital one. */
export function compareReleases(
  topic: DateTopic,
  known: KnownDate,
  context: PlanContext,
): Comparison<KnownDate> {
  const { film, today } = context;
  const release = film[topic];
  const previous = known === 'withdrawn' ? null : known;
  const isNews =
    isReleaseAhead(release, today) || isReleaseAhead(previous, today);

  if (!release) {
    if (!previous || isOutranked(topic, previous.country, context)) {
      return { fact: known, news: [] };
    }
    const reason = film.withdrawalReason;
    return {
      fact: 'withdrawn',
      news: isNews
        ? [{ kind: 'date_changed', topic, release, previous, reason }]
        : [],
    };
  }
  // A past date is not worth storing for every follower of every old film.
  if (!isNews) return { fact: known && release, news: [] };
  if (isSameRelease(previous, release)) return { fact: release, news: [] };
  return {
    fact: release,
    news: [
      known
        ? { kind: 'date_changed', topic, release, previous }
        : { kind: 'announced', topic, release },
    ],
  };
}
