import type { FilmDates, ReminderKind, Settings } from '@forereel/core';
import type { AlertDetails } from '../types';

/** Times are epoch milliseconds, which survive the JSON round trip unchanged. */
export interface PlannedReminder {
  kind: ReminderKind;
  event_key: string;
  fire_at: number;
  expires_at: number;
  details: AlertDetails;
}

export interface KnownDates extends FilmDates {
  country: string;
}

/** A film's catalogue data in one country. */
export interface FilmFacts {
  dates: FilmDates;
  sale: {
    event_key: string;
    on_sale_at: number;
    ticket_url: string;
    chain: string | null;
  } | null;
  re_releases: { start_date: string; label: string | null }[];
  streaming_services: string[];
  /** Events first seen by catalogue versions that are still queued. */
  queued_events: { kind: ReminderKind; event_key: string; version: number }[];
  queued_version: number | null;
}

/** Users whose reminders for one film depend on identical inputs, and so are planned once. */
export interface Cohort extends Pick<
  Settings,
  'country' | 'timezone' | 'reminder_time' | 'alerts'
> {
  user_ids: string[];
  film_id: string;
  film: FilmFacts;
  is_pro: boolean;
  is_linked: boolean;
  reconciled_version: number;
  known_dates: KnownDates | null;
  unsent: PlannedReminder[];
}

/** Only a catalogue change produces news; a user's own write never does. */
export type ChangeSource = 'catalogue' | 'user';

export interface PlanContext {
  source: ChangeSource;
  now: number;
  today: string;
}
