import {
  type FeedNews,
  type FilmSchedule,
  isReleaseAhead,
  listFirstSales,
  type ReleaseType,
} from '@forereel/core';
import type { Viewer } from '../http/types';
import { addMilliseconds, DAY_MS } from '../time/durations';

const NEWS_LIFETIME_MS = 14 * DAY_MS;

interface NewsRows {
  links: { followed_at: string; added_at: string }[];
  /** Oldest first. */
  date_changes: {
    country: string;
    type: ReleaseType;
    previous_date: string | null;
    changed_at: string;
  }[];
}

/** `time` is in epoch milliseconds. */
interface NewsEvent {
  kind: FeedNews['kind'];
  time: number;
}

export function getNewsStartTime(now: Date) {
  return addMilliseconds(now, -NEWS_LIFETIME_MS);
}

/** Finds the net change of the listed date from `startTime` on: a date that moved back is not news. */
function listDateEvents(
  { date_changes }: NewsRows,
  { release }: FilmSchedule,
  startTime: number,
): NewsEvent[] {
  const changes = date_changes.filter(
    ({ country, type, changed_at }) =>
      country === release?.country &&
      type === release.type &&
      Date.parse(changed_at) >= startTime,
  );
  const [first, last] = [changes[0], changes.at(-1)];
  if (!first || !last || first.previous_date === release?.date) return [];
  const kind = first.previous_date ? 'moved' : 'announced';
  return [{ kind, time: Date.parse(last.changed_at) }];
}

/** Finds the latest thing that has happened to a film in the viewer's feed. Following is not news. */
export function findLatestNews(
  film: NewsRows,
  schedule: FilmSchedule,
  { now, today }: Viewer,
): FeedNews | null {
  const linkedTime = Math.min(
    ...film.links.map(({ followed_at, added_at }) =>
      Math.max(Date.parse(followed_at) + 1, Date.parse(added_at)),
    ),
  );
  const isAdded = film.links.some(
    link => Date.parse(link.added_at) === linkedTime,
  );
  // Of simultaneous events, the first here wins.
  const events = [
    ...listFirstSales(schedule.sales).map((sale): NewsEvent => ({
      kind: 'on_sale',
      time: sale.on_sale_at.getTime(),
    })),
    ...(isReleaseAhead(schedule.release, today)
      ? listDateEvents(film, schedule, linkedTime)
      : []),
    ...(isAdded ? [{ kind: 'added', time: linkedTime } as const] : []),
  ];
  const startTime = Math.max(linkedTime, getNewsStartTime(now).getTime());
  const [latest] = events
    .filter(({ time }) => time >= startTime && time <= now.getTime())
    .sort((a, b) => b.time - a.time);
  return latest
    ? { kind: latest.kind, at: new Date(latest.time).toISOString() }
    : null;
}
