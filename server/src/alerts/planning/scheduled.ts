import {
  addDays,
  COUNTDOWN_DAYS,
  COUNTDOWN_KINDS,
  type CountdownKind,
  isExactDay,
  TICKETS_SOON_MINUTES,
} from '@forereel/core';
import { addMilliseconds, MINUTE_MS } from '../../time/durations';
import { toInstant } from '../../time/zones';
import { listUntoldOpenings } from '../news/sales';
import type { AlertDetails, Facts } from '../types';
import { getSendWindow } from './expiry';
import type { PlanContext, PlannedAlert } from './types';

/** Plans the countdown and digital reminders, which fire at the user's reminder time. */
export function planDateReminders({ cohort, film, today }: PlanContext) {
  const { countdown, digital } = film.schedule;
  const reminders: PlannedAlert[] = [];

  function addReminder(
    details: AlertDetails<CountdownKind | 'digital'>,
    daysBefore: number,
  ) {
    const { date } = details.release;
    if (!isExactDay(date) || date < today) return;
    const day = addDays(date, -daysBefore);
    const fireAt = toInstant(day, cohort.reminder_time, cohort.timezone);
    reminders.push({ details, ...getSendWindow(fireAt, day, cohort.timezone) });
  }

  if (countdown) {
    for (const kind of COUNTDOWN_KINDS) {
      addReminder(
        { kind, topic: 'cinema', release: countdown },
        COUNTDOWN_DAYS[kind],
      );
    }
  }
  if (digital) {
    addReminder({ kind: 'digital', topic: 'digital', release: digital }, 0);
  }
  return reminders;
}

/** Plans the alerts of the sales that have yet to open. */
export function planSaleAlerts(
  knownSales: Facts['sales'],
  context: PlanContext,
) {
  return listUntoldOpenings(knownSales, context).flatMap(
    (opening): PlannedAlert[] => {
      const opensAt = new Date(opening.on_sale_at);
      return [
        {
          details: { kind: 'tickets_soon', ...opening },
          fire_at: addMilliseconds(opensAt, -TICKETS_SOON_MINUTES * MINUTE_MS),
          expires_at: opensAt,
        },
        {
          details: { kind: 'tickets', ...opening },
          ...getSendWindow(opensAt, null, context.cohort.timezone),
        },
      ];
    },
  );
}
