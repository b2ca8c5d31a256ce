import { DAY_MS } from './durations';

export const ALERT_RETENTION_MS = 365 * DAY_MS;
export const CANCELLED_REMINDER_RETENTION_MS = 7 * DAY_MS;
export const WRITE_ID_RETENTION_MS = 90 * DAY_MS;
/** Twice the life of an unused session, so a tombstone outlasts the queued writes that it guards against. */
export const TOMBSTONE_RETENTION_MS = 365 * DAY_MS;
