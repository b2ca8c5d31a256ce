import type { CalendarEntryType, ReminderKind } from '@forereel/core';

export const EVENT_STYLES = {
  theatrical: { icon: 'film', color: 'accentText' },
  tickets: { icon: 'ticket', color: 'gold' },
  rerelease: { icon: 'refresh', color: 'rerelease' },
  digital: { icon: 'tv', color: 'digital' },
} as const satisfies Record<CalendarEntryType, object>;

const COUNTDOWN_STYLE = { icon: 'alarm', color: 'accentText' } as const;

export const ALERT_STYLES = {
  d30: COUNTDOWN_STYLE,
  d7: COUNTDOWN_STYLE,
  d1: COUNTDOWN_STYLE,
  d0: COUNTDOWN_STYLE,
  announced: { icon: 'sparkles', color: 'accentText' },
  date_changed: { icon: 'swap-horizontal', color: 'accentText' },
  tickets: EVENT_STYLES.tickets,
  rerelease: EVENT_STYLES.rerelease,
  digital: EVENT_STYLES.digital,
  streaming: { icon: 'play-circle', color: 'digital' },
} as const satisfies Record<ReminderKind, object>;
