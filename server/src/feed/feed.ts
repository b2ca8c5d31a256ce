import {
  ABROAD_DAYS,
  addDays,
  buildFeed,
  type Feed,
  formatReason,
  getFeedSection,
  resolveSchedule,
  sortFilms,
  sortLinks,
} from '@forereel/core';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import partition from 'lodash/partition.js';
import type { ServerContext } from '../context';
import { compileQuery, type Placeholders } from '../database/compiledQuery';
import { selectFilmSummaries, toFilmSummary } from '../films/summary';
import type { Viewer } from '../http/types';
import {
  joinActiveTargets,
  selectIsHidden,
  TARGET_NAME,
} from '../membership/queries';
import { findLatestNews, getNewsStartTime } from './news';

interface FeedParameters {
  userId: string;
  country: string;
  firstDay: string;
  newsStartTime: Date;
}

function selectLinkedFilms({ userId, firstDay }: Placeholders<FeedParameters>) {
  return joinActiveTargets(firstDay)
    .where('follow.user_id', '=', userId)
    .groupBy('target.film_id')
    .select(({ fn, ref }) => [
      'target.film_id',
      fn
        .jsonAgg(
          jsonBuildObject({
            target_type: ref('follow.target_type'),
            target_id: ref('follow.target_id'),
            name: TARGET_NAME,
            role: ref('target.role'),
            jobs: ref('target.jobs'),
            minor_kind: ref('target.minor_kind'),
            followed_at: ref('follow.created_at'),
            added_at: ref('target.added_at'),
          }),
        )
        .as('links'),
    ]);
}

const loadFeedRows = compileQuery((parameters: Placeholders<FeedParameters>) =>
  selectFilmSummaries(parameters.country)
    .innerJoin(
      selectLinkedFilms(parameters).as('linked'),
      'linked.film_id',
      'films.id',
    )
    .select(({ selectFrom }) => [
      'linked.links',
      selectIsHidden(parameters.userId).as('is_hidden'),
      jsonArrayFrom(
        selectFrom('release_date_changes as change')
          .select(['country', 'type', 'previous_date', 'date', 'changed_at'])
          .whereRef('change.film_id', '=', 'films.id')
          .where('changed_at', '>', parameters.newsStartTime)
          .orderBy('change.id'),
      ).as('date_changes'),
    ]),
);

export async function getFeed(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: { hidden: boolean },
): Promise<Feed> {
  const { userId, country, today } = viewer;
  const rows = await loadFeedRows(db, {
    userId,
    country,
    firstDay: addDays(today, -ABROAD_DAYS),
    newsStartTime: getNewsStartTime(viewer.now),
  });
  const toItems = (row: (typeof rows)[number]) => {
    const schedule = resolveSchedule(row, country);
    const summary = toFilmSummary(config, viewer, row, schedule);
    const links = sortLinks(row.links);
    if (!links[0] || !getFeedSection(summary, today)) return [];
    return {
      reason: formatReason(links[0]),
      links,
      news: findLatestNews(row, schedule, viewer),
      ...summary,
    };
  };
  const [hidden, visible] = partition(rows, row => row.is_hidden);
  return {
    hidden: query.hidden
      ? sortFilms(hidden.flatMap(toItems), 'title')
      : undefined,
    ...buildFeed(visible.flatMap(toItems), today),
  };
}
