import { sql } from 'kysely';
import type { Viewer } from '../http/types';
import { toLocalDay } from '../time/zones';
import { selectIsPro } from './tier';

export interface ViewerRow {
  user_id: string;
  country: string;
  timezone: string;
  is_pro: boolean;
}

/** The ViewerRow columns of the `settings` row. */
export function selectViewerColumns() {
  return sql`settings.user_id, settings.country, settings.timezone, ${selectIsPro()} as is_pro`;
}

export function toViewer(
  { user_id, country, timezone, is_pro }: ViewerRow,
  now: Date,
): Viewer {
  return {
    userId: user_id,
    country,
    timezone,
    isPro: is_pro,
    now,
    today: toLocalDay(now, timezone),
  };
}
