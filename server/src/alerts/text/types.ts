import type { DateLocale } from '@forereel/core';

export interface AlertLocale extends DateLocale {
  timezone: string;
}

export interface AlertText {
  label: string;
  /** Completes a sentence that starts with the film's title. */
  predicate: string;
  note?: string | null;
  /** Replaces both in a notification, which is read at once and so can say "tomorrow". */
  notification?: Pick<AlertText, 'label' | 'predicate'>;
}
