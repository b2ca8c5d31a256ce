import type { CalendarEntryType } from '@forereel/core';

export const EVENT_STYLES = {
  theatrical: { icon: 'film', color: 'accentText' },
  tickets: { icon: 'ticket', color: 'gold' },
  rerelease: { icon: 'refresh', color: 'rerelease' },
  digital: { icon: 'tv', color: 'digital' },
} as const satisfies Record<CalendarEntryType, object>;
