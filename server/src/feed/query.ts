import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { compileJsonQuery, type Placeholders } from '../database/compiledQuery';
import { selectFilmSummaries } from '../films/summary';
import {
  joinActiveTargets,
  selectIsHidden,
  TARGET_NAME,
} from '../membership/queries';

interface FeedParameters {
  userId: string;
  country: string;
  /** The earliest date that a film out locally can be in the feed with. */
  firstLocalDay: string;
  /** The same for a film that is only out abroad. */
  firstAbroadDay: string;
  newsStartTime: Date;
}

function selectLinkedFilms({
  userId,
  country,
  firstLocalDay,
  firstAbroadDay,
}: Placeholders<FeedParameters>) {
  return joinActiveTargets(firstAbroadDay)
    .where('follow.user_id', '=', userId)
    .where(({ eb, or, not, exists, selectFrom }) =>
      or([
        eb('target.last_event_day', '>=', firstLocalDay),
        not(
          exists(
            selectFrom('release_dates as local')
              .whereRef('local.film_id', '=', 'target.film_id')
              .where('local.country', '=', country)
              .where('local.type', '=', 'theatrical'),
          ),
        ),
      ]),
    )
    .groupBy('target.film_id')
    .select(({ fn, ref }) => [
      'target.film_id',
      fn.min('follow.created_at').as('followed_at'),
      fn
        .min(fn<Date>('greatest', ['follow.created_at', 'target.added_at']))
        .as('linked_at'),
      fn
        .jsonAgg(
          jsonBuildObject({
            target_type: ref('follow.target_type'),
            target_id: ref('follow.target_id'),
            name: TARGET_NAME,
            role: ref('target.role'),
            jobs: ref('target.jobs'),
            minor_kind: ref('target.minor_kind'),
          }),
        )
        .as('links'),
    ]);
}

/** Loads every film that getFeedSection may accept. */
export const loadFeedRows = compileJsonQuery(
  (parameters: Placeholders<FeedParameters>) =>
    selectFilmSummaries(parameters.country)
      .innerJoin(
        selectLinkedFilms(parameters).as('linked'),
        'linked.film_id',
        'films.id',
      )
      .select(({ selectFrom }) => [
        'linked.links',
        'linked.linked_at',
        'linked.followed_at',
        selectIsHidden(parameters.userId).as('is_hidden'),
        jsonArrayFrom(
          selectFrom('release_date_changes as change')
            .select(['country', 'type', 'previous_date', 'changed_at'])
            .whereRef('change.film_id', '=', 'films.id')
            .whereRef('changed_at', '>=', 'linked.linked_at')
            .where('changed_at', '>=', parameters.newsStartTime)
            .orderBy('change.id'),
        ).as('date_changes'),
      ]),
);

export type FeedRow = Awaited<ReturnType<typeof loadFeedRows>>[number];
