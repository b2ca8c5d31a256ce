import {
  type CalendarEntry,
  type Credit,
  FALLBACK_COUNTRY,
  type Feed,
  type FilmDetail,
  type FilmographyItem,
  type FilmSummary,
  type Library,
} from '@forereel/core';
import attempt from 'lodash/attempt';
import compact from 'lodash/compact';
import type { SqliteDatabase } from '@/services/types';
import type { Fetched } from '.';

interface StoredContext {
  country: string;
  feed: Feed | null;
  library: Library | null;
}

const PLAIN_CREDIT = { jobs: [], minor_kind: null };

function listDates(film: FilmSummary, country: string) {
  return [
    {
      type: 'theatrical',
      date: film.theatrical_date,
      country: film.is_us_fallback ? 'US' : country,
    },
    { type: 'digital', date: film.digital_date, country },
  ].filter(({ date }) => date);
}

/** A film outside the feed may be linked by any of the follows. */
function listLinks(filmId: string, { feed, library }: StoredContext) {
  const items = feed ? [...feed.coming_soon, ...feed.newly_released] : [];
  const links =
    items.find(item => item.id === filmId)?.links ?? library?.follows ?? [];
  return links.map(link => ({
    target_type: link.target_type,
    target_id: link.target_id,
    role: 'role' in link ? link.role : null,
    minor_kind: null,
  }));
}

/** The fields that version 2 adds, keyed by a field that identifies the kind of object. */
function createUpgrades(
  context: StoredContext,
): Record<string, (stored: never) => object> {
  const { country } = context;
  return {
    fetched_at: (body: Fetched) => ({ country: body.country ?? country }),
    tickets_on_sale: (film: FilmSummary) => ({
      status: null,
      release: listDates(film, country)[0] ?? null,
      has_watch_offers: false,
    }),
    cast: (film: FilmDetail) => {
      const sale = film.ticket_sale && {
        ...film.ticket_sale,
        is_open: film.tickets_on_sale,
        format: null,
      };
      const dates = [
        ...listDates(film, film.country).filter(
          date => date.country === film.country,
        ),
        ...film.re_releases.map(({ start_date, label }) => ({
          type: 'rerelease',
          date: start_date,
          label,
        })),
      ];
      return {
        certification: null,
        local_dates: dates.map(date => ({ label: null, ...date })),
        ticket_sale: sale,
        ticket_sales: compact([sale]),
      };
    },
    role: () => PLAIN_CREDIT,
    character: ({ character }: Credit) => ({
      characters: compact([character]),
      is_key: true,
    }),
    service_name: () => ({ url: null }),
    past: (page: Record<'upcoming' | 'past', FilmographyItem[]>) => {
      const addCredits = (film: FilmographyItem) => ({
        ...film,
        credits: film.roles.map(role => ({
          ...PLAIN_CREDIT,
          role,
          characters: [],
        })),
      });
      return {
        upcoming: page.upcoming.map(addCredits),
        past: page.past.map(addCredits),
      };
    },
    professions: () => ({ biography: null, roles: [] }),
    reason: () => ({ news: null }),
    follows: () => ({ saved_offers: [] }),
    image_url: () => ({ alerts: true }),
    next_reminder: (entry: CalendarEntry) => ({
      country: entry.is_us_fallback ? 'US' : country,
      format: null,
      links: listLinks(entry.film_id, context),
    }),
    is_read: () => ({ state: 'current' }),
    is_silent: () => ({ release_date: null }),
  };
}

async function loadContext(database: SqliteDatabase): Promise<StoredContext> {
  const [row] = await database.getAllAsync<
    Record<keyof StoredContext, string | null>
  >(
    `select
       (select value ->> 'account' ->> '$.settings.country' from persisted_state where key = 'persist:settings') as country,
       (select body from cached_responses where url = '/feed' and json_valid(body)) as feed,
       (select body from cached_responses where url = '/library' and json_valid(body)) as library`,
    [],
  );
  return {
    country: row?.country ?? FALLBACK_COUNTRY,
    feed: JSON.parse(row?.feed ?? 'null'),
    library: JSON.parse(row?.library ?? 'null'),
  };
}

/** Upgrades the stored responses and queued writes, so that the app opens whole without a connection. */
export async function migrateToVersion2(database: SqliteDatabase) {
  await database.execAsync(
    `alter table outbox add column is_reported integer not null default 0;
     update cached_responses set url = '/reminders' where url like '/reminders?%';`,
  );
  const upgrades = Object.entries(createUpgrades(await loadContext(database)));

  function upgradeValue(_key: string, value: unknown) {
    if (typeof value !== 'object' || value === null) return value;
    for (const [field, getAddedFields] of upgrades) {
      if (field in value) Object.assign(value, getAddedFields(value as never));
    }
    return value;
  }

  for (const [table, column] of [
    ['cached_responses', 'body'],
    ['outbox', 'write'],
  ]) {
    const rows = await database.getAllAsync<{ row_id: number; json: string }>(
      `select rowid as row_id, ${column} as json from ${table}`,
      [],
    );
    for (const { row_id, json } of rows) {
      // One unreadable row must not keep the app from starting.
      const upgraded = attempt(() =>
        JSON.stringify(JSON.parse(json, upgradeValue)),
      );
      if (typeof upgraded !== 'string') continue;
      await database.runAsync(
        `update ${table} set ${column} = ? where rowid = ?`,
        [upgraded, row_id],
      );
    }
  }
}
