import type { CountdownKind, ReminderKind } from '@forereel/core';
import { EVENT_STYLES } from './events';

const COUNTDOWN_STYLE = { icon: 'alarm', color: 'accentText' } as const;

export const ALERT_STYLES = {
  d30: COUNTDOWN_STYLE,
  d7: COUNTDOWN_STYLE,
  d1: COUNTDOWN_STYLE,
  d0: COUNTDOWN_STYLE,
  announced: { icon: 'sparkles', color: 'accentText' },
  date_changed: { icon: 'swap-horizontal', color: 'accentText' },
  tickets: EVENT_STYLES.tickets,
  tickets_soon: { icon: 'timer', color: 'gold' },
  rerelease: EVENT_STYLES.rerelease,
  digital: EVENT_STYLES.digital,
  streaming: { icon: 'play-circle', color: 'digital' },
} as const satisfies Record<ReminderKind, object>;

export const COUNTDOWN_LABELS: Record<CountdownKind, string> = {
  d30: '30 days before',
  d7: 'A week before',
  d1: 'The day before',
  d0: 'Opening day',
};
