import {
  type AlertsPage,
  type AlertsQuery,
  COUNTDOWN_KINDS,
  type MarkAlertsRead,
} from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { toLocalDay } from '../time/zones';
import { ALERT_SOURCE_COLUMNS } from './notifications';
import { type AlertSource, formatAlert } from './text';

const PAGE_SIZE = 30;

interface InboxRow extends AlertSource {
  id: string;
  film_id: string;
  fire_at: Date;
  is_read: boolean;
  poster_file: string | null;
  unread_count: number;
}

/** An alert is in the inbox from the moment it is due, whatever becomes of its push. */
function isInInbox({ userId, now }: Viewer) {
  return sql<boolean>`user_id = ${userId} and fire_at <= ${now}
    and (status in ('sent', 'failed') or (status = 'pending' and expires_at > ${now}))`;
}

export async function listAlerts(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: AlertsQuery,
): Promise<AlertsPage> {
  const { rows } = await sql<InboxRow>`
    select
      reminder.id, reminder.film_id, reminder.fire_at, reminder.is_read, reminder.unread_count,
      ${selectFileName('reminder.poster_url')} as poster_file,
      ${ALERT_SOURCE_COLUMNS}
    from (
      select reminders.*, films.poster_url, count(*) filter (where not is_read) over ()::int as unread_count
      from reminders join films on films.id = film_id
      where ${isInInbox(viewer)} and kind <> all(${query.countdowns ? [] : COUNTDOWN_KINDS}::reminder_kind[])
      order by fire_at desc, reminders.id
      limit ${PAGE_SIZE + 1} offset ${query.offset}
    ) reminder
    order by reminder.fire_at desc, reminder.id
  `.execute(db);

  const alerts = rows.map(row => {
    const date = toLocalDay(row.fire_at, viewer.timezone);
    return {
      id: row.id,
      film_id: row.film_id,
      kind: row.kind,
      fire_at: row.fire_at.toISOString(),
      date,
      is_read: row.is_read,
      state: 'current' as const,
      ...formatAlert(row, { country: viewer.country, today: date }),
      ticket_url: row.details.ticket_url ?? null,
      film_title: row.film_title,
      poster_thumbnail_url: getMediaUrl(config, 'thumbnail', row.poster_file),
    };
  });
  return {
    ...toPage(alerts, query.offset, PAGE_SIZE),
    unread_count: rows[0]?.unread_count ?? 0,
  };
}

export async function markAlertsRead(
  db: Database,
  viewer: Viewer,
  selection: MarkAlertsRead,
) {
  await db
    .updateTable('reminders')
    .set({ is_read: true })
    .where(isInInbox(viewer))
    .where('is_read', '=', false)
    .where(where =>
      'id' in selection
        ? where('id', '=', selection.id)
        : where('fire_at', '<=', new Date(selection.until)),
    )
    .execute();
}
