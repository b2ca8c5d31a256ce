import { CODE_LIFETIME_MINUTES, formatCount } from '@forereel/core';
import { APPLE_REVOCATION_RETENTION_MS } from '../auth/appleRequests';
import { WRONG_CODE_RETENTION_MS } from '../auth/redemption';
import { SESSION_LIFETIME_MS } from '../auth/sessions';
import type { DB } from '../database/tables';
import { DAY_MS } from '../time/durations';
import {
  ALERT_RETENTION_MS,
  CANCELLED_REMINDER_RETENTION_MS,
  TOMBSTONE_RETENTION_MS,
  WRITE_ID_RETENTION_MS,
} from '../time/retention';

interface StoredData {
  title: string;
  description: string;
  retention: string;
  /** A test checks that every table with personal data is listed. */
  tables: (keyof DB)[];
}

function formatDays(durationMs: number) {
  return formatCount(durationMs / DAY_MS, 'day');
}

export const STORED_DATA: StoredData[] = [
  {
    title: 'Your account and settings',
    description:
      'Your email address, when you joined, your country and time zone, your choice of alerts and reminders, and your streaming services.',
    retention: 'Kept until you delete your account.',
    tables: ['users', 'settings'],
  },
  {
    title: 'Your lists',
    description:
      'The people, studios and films that you follow, the films that you save or hide, and when you did so.',
    retention: `Kept until you remove them. So that your phones agree, we keep a note of each removal for ${formatDays(TOMBSTONE_RETENTION_MS)}, and a random id of each change for ${formatDays(WRITE_ID_RETENTION_MS)}.`,
    tables: ['follows', 'film_states', 'follow_tombstones', 'applied_writes'],
  },
  {
    title: 'Your alerts',
    description:
      'The alerts planned for you and sent to you, whether you read them, and the dates that you were last shown.',
    retention: `An alert is kept for ${formatDays(ALERT_RETENTION_MS)} after it was due, or ${formatDays(CANCELLED_REMINDER_RETENTION_MS)} if it was cancelled. A film’s dates are kept until its alerts are gone and it has had no date for a year.`,
    tables: ['reminders', 'known_facts'],
  },
  {
    title: 'Your phones',
    description:
      'A sign-in record for each phone, when it last changed your settings and, if you allow notifications, its push token and whether it runs iOS or Android.',
    retention: `Kept until you sign out, or for ${formatDays(SESSION_LIFETIME_MS)} after you last use the app. While a phone still takes notifications, its record stays.`,
    tables: ['sessions', 'devices'],
  },
  {
    title: 'Emailed codes',
    description:
      'The address that a code was sent to, a hash of the code and its link, and the time of each wrong try.',
    retention: `A code is kept for ${CODE_LIFETIME_MINUTES} minutes, as is the record of its use, and a wrong try for ${formatDays(WRONG_CODE_RETENTION_MS)}.`,
    tables: ['sign_in_codes', 'wrong_codes', 'completed_sign_ins'],
  },
  {
    title: 'Sign in with Apple',
    description:
      'If you use it, Apple’s id for you, when you last signed in with it, and a token with which we can end the connection.',
    retention: `Kept until you delete your account and Apple has ended the connection, at most ${formatDays(APPLE_REVOCATION_RETENTION_MS)} later.`,
    tables: ['apple_requests'],
  },
  {
    title: 'Forereel Pro',
    description:
      'If you subscribe, the store’s receipt, its id for the subscription and the date that it is paid until.',
    retention:
      'The receipt is kept until the store has finally confirmed that the subscription has ended, and the rest until you delete your account.',
    tables: ['entitlements'],
  },
  {
    title: 'Your calendar address',
    description:
      'If you turn it on, a secret address at which a calendar app reads your dates.',
    retention: 'Kept until you turn it off.',
    tables: ['calendar_subscriptions'],
  },
];
