import {
  addDays,
  COUNTDOWN_DAYS,
  COUNTDOWN_KINDS,
  FALLBACK_COUNTRY,
  isExactDay,
  type Release,
  type ReminderKind,
} from '@forereel/core';
import { toInstant } from '../../time/zones';
import { getSendWindow } from './expiry';
import { isSameEvent } from './identity';
import type { Cohort, PlanContext, PlannedReminder } from './types';

/** Plans the countdown and digital reminders, which fire at the user's reminder time. */
export function planScheduledReminders(
  cohort: Cohort,
  { now, today }: PlanContext,
) {
  const { theatrical_date, is_us_fallback, digital_date } = cohort.film.dates;
  const reminders: PlannedReminder[] = [];

  function addReminder(
    kind: ReminderKind,
    release: Release,
    daysBefore: number,
  ) {
    const country = release.is_us_fallback ? FALLBACK_COUNTRY : cohort.country;
    const event = { kind, event_key: `${country}:${release.date}` };
    const isAwaitingDelivery = cohort.unsent.some(unsent =>
      isSameEvent(unsent, event),
    );
    // Zone conversions are slow, and most films of a large import are old.
    if (release.date < today && !isAwaitingDelivery) return;

    const day = addDays(release.date, -daysBefore);
    const fireAt = toInstant(
      day,
      cohort.reminder_time,
      cohort.timezone,
    ).getTime();
    if (fireAt > now || isAwaitingDelivery) {
      reminders.push({
        ...event,
        ...getSendWindow(fireAt, day, cohort.timezone),
        details: { release },
      });
    }
  }

  if (theatrical_date && isExactDay(theatrical_date)) {
    for (const kind of COUNTDOWN_KINDS) {
      addReminder(
        kind,
        { date: theatrical_date, type: 'theatrical', is_us_fallback },
        COUNTDOWN_DAYS[kind],
      );
    }
  }
  if (digital_date && isExactDay(digital_date)) {
    addReminder(
      'digital',
      { date: digital_date, type: 'digital', is_us_fallback: false },
      0,
    );
  }
  return reminders;
}
