import type { ReminderKind } from '@forereel/core';
import type { AlertDetails } from '../types';
import { getSendWindow } from './expiry';
import { isSameEvent } from './identity';
import type { Cohort, PlanContext, PlannedReminder } from './types';

interface CatalogueEvent {
  kind: ReminderKind;
  event_key: string;
  details: AlertDetails;
  startsAt?: number;
  lastDate?: string;
}

function listEvents({ film }: Cohort, today: string) {
  const events: CatalogueEvent[] = [];
  if (film.sale) {
    const { event_key, on_sale_at, chain, ticket_url } = film.sale;
    events.push({
      kind: 'tickets',
      event_key,
      startsAt: on_sale_at,
      details: { name: chain, ticket_url },
    });
  }
  for (const { start_date, label } of film.re_releases) {
    if (start_date < today) continue;
    events.push({
      kind: 'rerelease',
      event_key: start_date,
      lastDate: start_date,
      details: { start_date, name: label },
    });
  }
  for (const name of film.streaming_services) {
    events.push({ kind: 'streaming', event_key: name, details: { name } });
  }
  return events;
}

/** Plans the ticket, re-release and streaming alerts, which fire when their event happens. */
export function planEventAlerts(cohort: Cohort, { now, today }: PlanContext) {
  return listEvents(cohort, today).flatMap((event): PlannedReminder[] => {
    const { kind, details, startsAt = now, lastDate = null } = event;
    const identity = {
      kind,
      event_key: `${cohort.country}:${event.event_key}`,
    };
    // A film has one sale, so an unsent ticket alert stays with it when on_sale_at moves.
    const unsent = cohort.unsent.find(reminder =>
      kind === 'tickets'
        ? reminder.kind === kind &&
          reminder.event_key.startsWith(cohort.country)
        : isSameEvent(reminder, identity),
    );
    const isFirstSeen = cohort.film.queued_events.some(
      queued =>
        isSameEvent(queued, event) &&
        queued.version > cohort.reconciled_version,
    );
    if (startsAt <= now && !unsent && !isFirstSeen) return [];

    const fireAt =
      startsAt > now ? startsAt : Math.min(unsent?.fire_at ?? now, now);
    return [
      {
        ...identity,
        ...getSendWindow(fireAt, lastDate, cohort.timezone),
        details,
      },
    ];
  });
}
