import type { CalendarEntryType, ReleaseType } from '@forereel/core';

export const EVENT_STYLES = {
  premiere: { icon: 'ribbon', color: 'secondary' },
  limited: { icon: 'film-outline', color: 'accentText' },
  theatrical: { icon: 'film', color: 'accentText' },
  tickets: { icon: 'ticket', color: 'gold' },
  rerelease: { icon: 'refresh', color: 'rerelease' },
  digital: { icon: 'tv', color: 'digital' },
  physical: { icon: 'disc', color: 'secondary' },
  tv: { icon: 'tv-outline', color: 'secondary' },
} as const satisfies Record<CalendarEntryType | ReleaseType, object>;
