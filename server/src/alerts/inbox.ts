import {
  type Alert,
  type AlertsPage,
  type AlertsQuery,
  COUNTDOWN_KINDS,
  type MarkAlertsRead,
  type ReminderKind,
} from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
  type SqlValue,
} from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import { toLocalDay } from '../time/zones';
import { formatAlert, IS_REPLACED, selectAlertRows } from './alertRows';
import {
  listSalesOfOpening,
  selectCurrentFilm,
  toCurrentFilm,
} from './currentFilm';
import { getKindRules } from './kinds';

const PAGE_SIZE = 30;

interface InboxParameters extends Pick<Viewer, 'userId' | 'country' | 'now'> {
  omittedKinds: ReminderKind[];
  offset: number;
}

/** An alert is in the inbox from the moment it is due, whatever becomes of its push. */
function isInInbox({
  userId,
  now,
}: {
  userId: SqlValue<string>;
  now: SqlValue<Date>;
}) {
  return sql<boolean>`user_id = ${userId} and fire_at <= ${now} and status <> 'cancelled'`;
}

const loadInboxRows = compileQuery(
  (parameters: Placeholders<InboxParameters>) => {
    const isListed = sql<boolean>`${isInInbox(parameters)} and kind <> all(${parameters.omittedKinds})`;
    return selectAlertRows()
      .select(({ ref, selectFrom }) => [
        'is_read',
        IS_REPLACED.as('is_replaced'),
        selectCurrentFilm(ref('reminders.film_id'), parameters.country).as(
          'film',
        ),
        selectFrom('films')
          .innerJoin('media_files', 'path', 'poster_url')
          .select('file_name')
          .whereRef('films.id', '=', 'reminders.film_id')
          .as('poster_file'),
        queryBuilder
          .selectFrom('reminders')
          .select(sql<number>`count(*)::int`.as('count'))
          .where(isListed)
          .where('is_read', '=', false)
          .where(({ not }) => not(IS_REPLACED))
          .as('unread_count'),
      ])
      .where(isListed)
      .orderBy('fire_at', 'desc')
      .orderBy('sequence_number', 'desc')
      .orderBy('reminders.id')
      .limit(sql.lit(PAGE_SIZE + 1))
      .offset(parameters.offset);
  },
);

type InboxRow = Awaited<ReturnType<typeof loadInboxRows>>[number];

/** Compares the alert with the catalogue, which also gives a sale's current chain and link. */
function checkAlert(
  { details, film: filmRow, is_replaced }: InboxRow,
  { country, today, now }: Viewer,
): Pick<Alert, 'state' | 'ticket_url'> & Pick<InboxRow, 'details'> {
  if (is_replaced) return { state: 'replaced', ticket_url: null, details };
  const film = toCurrentFilm(filmRow, country, today);
  if (!getKindRules(details).isTrue(details, film, now)) {
    return { state: 'outdated', ticket_url: null, details };
  }
  if (!('chain' in details)) {
    return { state: 'current', ticket_url: null, details };
  }
  const sales = listSalesOfOpening(film, details);
  const sale = sales.find(({ on_sale_at }) => on_sale_at <= now) ?? sales[0];
  return {
    state: 'current',
    ticket_url: sale?.ticket_url ?? null,
    details: { ...details, chain: details.chain && (sale?.chain ?? '') },
  };
}

export async function listAlerts(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: AlertsQuery,
): Promise<AlertsPage> {
  const { userId, country, timezone, now } = viewer;
  const rows = await loadInboxRows(db, {
    userId,
    country,
    now,
    omittedKinds: query.countdowns ? [] : COUNTDOWN_KINDS,
    offset: query.offset,
  });
  const alerts = rows.map((row): Alert => {
    const date = toLocalDay(row.fire_at, timezone);
    const { state, ticket_url, details } = checkAlert(row, viewer);
    const { label, predicate, detail } = formatAlert(
      { ...row, details },
      { country, timezone, today: date },
    );
    return {
      id: row.id,
      film_id: row.film_id,
      kind: details.kind,
      fire_at: row.fire_at.toISOString(),
      date,
      is_read: row.is_read || state === 'replaced',
      state,
      label,
      headline: `${row.film_title} ${predicate}`,
      detail,
      ticket_url,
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
