import type { PlannedReminder } from './types';

type EventIdentity = Pick<PlannedReminder, 'kind' | 'event_key'>;

export function isSameEvent(a: EventIdentity, b: EventIdentity) {
  return a.kind === b.kind && a.event_key === b.event_key;
}
