import {
  type FeedNews,
  type FilmSchedule,
  isReleaseAhead,
  type ListedRelease,
  listFirstSales,
} from '@forereel/core';
import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import type { Viewer } from '../http/types';
import { addMilliseconds, DAY_MS } from '../time/durations';
import type { FeedRow } from './query';

const NEWS_LIFETIME_MS = 14 * DAY_MS;

interface NewsEvent {
  kind: FeedNews['kind'];
  at: Date;
}

export function getNewsStartTime(now: Date) {
  return addMilliseconds(now, -NEWS_LIFETIME_MS);
}

/** Finds the net change of the listed date, since a date that moved back is not news. */
function findDateEvent(
  changes: FeedRow['date_changes'],
  release: ListedRelease,
): NewsEvent | null {
  const listedChanges = changes.filter(
    ({ country, type }) => country === release.country && type === release.type,
  );
  const [first, last] = [listedChanges[0], listedChanges.at(-1)];
  if (!first || !last || first.previous_date === release.date) return null;
  return {
    kind: first.previous_date ? 'moved' : 'announced',
    at: new Date(last.changed_at),
  };
}

/** Finds the latest thing that has happened to a film while in the viewer's feed. Following is not news. */
export function findLatestNews(
  { followed_at, linked_at, date_changes }: FeedRow,
  { release, sales }: FilmSchedule,
  { now, today }: Viewer,
): FeedNews | null {
  const linkedAt = new Date(linked_at);
  // Of simultaneous events, the first here wins.
  const events = compact<NewsEvent>([
    ...listFirstSales(sales).map((sale): NewsEvent => ({
      kind: 'on_sale',
      at: sale.on_sale_at,
    })),
    release &&
      isReleaseAhead(release, today) &&
      findDateEvent(date_changes, release),
    linked_at !== followed_at && { kind: 'added', at: linkedAt },
  ]);
  const latest = maxBy(
    events.filter(
      ({ at }) => at >= linkedAt && at >= getNewsStartTime(now) && at <= now,
    ),
    ({ at }) => at.getTime(),
  );
  return latest ? { kind: latest.kind, at: latest.at.toISOString() } : null;
}
