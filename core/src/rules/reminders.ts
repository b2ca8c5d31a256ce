import type { ReminderKind } from '../api/alerts';
import type { OfferKind } from '../api/catalogue';

export const DEFAULT_REMINDER_TIME = '09:00';

export const COUNTDOWN_DAYS = { d30: 30, d7: 7, d1: 1, d0: 0 } as const;

export const REMINDER_DAYS: number[] = Object.values(COUNTDOWN_DAYS);

export type CountdownKind = keyof typeof COUNTDOWN_DAYS;

export const COUNTDOWN_KINDS = Object.keys(COUNTDOWN_DAYS) as CountdownKind[];

export function isCountdownKind(kind: ReminderKind): kind is CountdownKind {
  return kind in COUNTDOWN_DAYS;
}

/** The offers that cost nothing beyond having the service. */
export const STREAMING_OFFER_KINDS: OfferKind[] = ['stream', 'free'];

/** Android channel ids. From Android 8 the channel, not the message, decides the sound. */
export const NOTIFICATION_CHANNELS = {
  audible: 'alerts',
  silent: 'silent-alerts',
} as const;
