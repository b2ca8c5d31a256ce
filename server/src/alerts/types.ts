import type { Release } from '@forereel/core';

/** The facts that an alert's text is written from, stored in reminders.details. */
export interface AlertDetails {
  /** Null when the date was withdrawn. */
  release?: Release | null;
  previous_release?: Release | null;
  start_date?: string;
  /** The cinema chain, re-release label or streaming service. */
  name?: string | null;
  ticket_url?: string;
}
