import { isOverYearsAfter } from '@forereel/core';
import type { Recipient } from '../kinds';
import type { PlanContext } from './types';

const RECENT_FILM_YEARS = 2;

export function getRecipient({ cohort, film, today }: PlanContext): Recipient {
  const { country, alerts, reminder_days, us_reminders } = cohort;
  // An old film can be listed by a recent digital date, so its year counts too.
  const firstDates = [film.schedule.release?.date, film.year?.toString()];
  return {
    country,
    reminder_days,
    us_reminders,
    alerts: { ...alerts, digital: alerts.digital && cohort.is_pro },
    // A removed film has no credits left to link it.
    isLinked: cohort.film
      ? cohort.is_linked
      : (cohort.known?.is_linked ?? false),
    isChosen: cohort.is_chosen,
    isRecentFilm: !firstDates.some(
      date => date && isOverYearsAfter(today, date, RECENT_FILM_YEARS),
    ),
  };
}
