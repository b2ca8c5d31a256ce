import { isDeepStrictEqual } from 'node:util';
import type { ReminderKind, Settings } from '@forereel/core';
import { toLocalDay } from '../../time/zones';
import { planDateNews } from './dateNews';
import { planEventAlerts } from './events';
import { isSameEvent } from './identity';
import { planScheduledReminders } from './scheduled';
import type { ChangeSource, Cohort } from './types';

const TOGGLE_BY_KIND: Record<ReminderKind, keyof Settings['alerts']> = {
  announced: 'release',
  date_changed: 'release',
  d30: 'release',
  d7: 'release',
  d1: 'release',
  d0: 'release',
  tickets: 'tickets',
  tickets_soon: 'tickets',
  rerelease: 'rerelease',
  digital: 'digital',
  streaming: 'digital',
};

function isKindEnabled(cohort: Cohort, kind: ReminderKind) {
  const toggle = TOGGLE_BY_KIND[kind];
  return (
    cohort.is_linked &&
    cohort.alerts[toggle] &&
    (toggle !== 'digital' || cohort.is_pro)
  );
}

/** Returns the writes that make a cohort's stored reminders equal the expected ones, if any. */
export function planCohort(cohort: Cohort, source: ChangeSource, now: Date) {
  const context = {
    source,
    now: now.getTime(),
    today: toLocalDay(now, cohort.timezone),
  };
  const { alert, knownDates } = planDateNews(cohort, context);
  const expected = [
    ...(alert ? [alert] : []),
    ...planScheduledReminders(cohort, context),
    ...planEventAlerts(cohort, context),
  ].filter(({ kind }) => isKindEnabled(cohort, kind));

  const cancellations = cohort.unsent.filter(
    stored => !expected.some(reminder => isSameEvent(reminder, stored)),
  );
  const upserts = expected.filter(
    reminder =>
      !cohort.unsent.some(stored => isDeepStrictEqual(reminder, stored)),
  );
  const hasNewDates = !isDeepStrictEqual(knownDates, cohort.known_dates);
  if (cancellations.length === 0 && upserts.length === 0 && !hasNewDates) {
    return null;
  }
  return {
    user_ids: cohort.user_ids,
    film_id: cohort.film_id,
    cancellations,
    upserts,
    has_new_dates: hasNewDates,
    known_dates: knownDates,
  };
}

export type CohortPlan = NonNullable<ReturnType<typeof planCohort>>;
