import {
  isCountdownKind,
  type Reminder,
  type RemindersQuery,
} from '@forereel/core';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/types';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { IS_REPLACED, selectAlertRows } from './alertRows';
import { formatNotification } from './notifications';

export async function listReminders(
  db: Database,
  viewer: Viewer,
  query: RemindersQuery,
): Promise<Reminder[]> {
  let selection = selectAlertRows()
    .select('status')
    .where('user_id', '=', viewer.userId)
    .orderBy('fire_at')
    .orderBy('sequence_number')
    .orderBy('reminders.id')
    .limit(query.limit ?? null);
  if (query.status) selection = selection.where('status', '=', query.status);
  if (query.current) {
    selection = selection
      .where('status', '<>', 'cancelled')
      .where('is_read', '=', false)
      .where('expires_at', '>', viewer.now)
      .where('fire_at', '>', addMilliseconds(viewer.now, -DAY_MS))
      .where(({ not }) => not(IS_REPLACED));
  }
  const { rows } = await db.executeQuery(selection);
  return rows.map(row => {
    const { id, film_id, details, status, fire_at } = row;
    const { title, body, isSilent } = formatNotification(row, viewer, fire_at);
    const release =
      'release' in details && isCountdownKind(details.kind)
        ? details.release
        : null;
    return {
      id,
      film_id,
      kind: details.kind,
      status,
      fire_at: fire_at.toISOString(),
      release_date: release?.date ?? null,
      title,
      body,
      is_silent: isSilent,
    };
  });
}
