import {
  ABROAD_DAYS,
  addDays,
  buildFeed,
  type Feed,
  type FeedItem,
  formatReason,
  getFeedSection,
  NEWLY_RELEASED_DAYS,
  sortFilms,
  sortLinks,
} from '@forereel/core';
import partition from 'lodash/partition.js';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { joinCachedFilms, type ScheduledFilm } from '../films/filmCache';
import { toFilmSummary } from '../films/summary';
import type { Viewer } from '../http/types';
import { findLatestNews, getNewsStartTime } from './news';
import { type FeedRow, loadFeedRows } from './query';

/** Drops the rows that are in no section of the feed. */
function toFeedItems(
  config: Config,
  viewer: Viewer,
  rows: (FeedRow & { film: ScheduledFilm })[],
) {
  return rows.flatMap((row): FeedItem | [] => {
    const { schedule } = row.film;
    const summary = toFilmSummary(config, viewer, row.film.row, schedule);
    const links = sortLinks(row.links);
    if (!links[0] || !getFeedSection(summary, viewer.today)) return [];
    return {
      reason: formatReason(links[0]),
      links,
      news: findLatestNews(row, schedule, viewer),
      ...summary,
    };
  });
}

export async function getFeed(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: { hidden: boolean },
): Promise<Feed> {
  const { userId, country, today } = viewer;
  const rows = await loadFeedRows(db, {
    userId,
    country,
    firstLocalDay: addDays(today, -NEWLY_RELEASED_DAYS),
    firstAbroadDay: addDays(today, -ABROAD_DAYS),
    newsStartTime: getNewsStartTime(viewer.now),
  });
  const [hidden, visible] = partition(
    await joinCachedFilms({ db, config }, viewer, rows),
    row => row.is_hidden,
  );
  return {
    hidden: query.hidden
      ? sortFilms(toFeedItems(config, viewer, hidden), 'title')
      : undefined,
    ...buildFeed(toFeedItems(config, viewer, visible), today),
  };
}
