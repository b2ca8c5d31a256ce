import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  compileJsonQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectLinkedFilms } from '../membership/linkedFilms';

interface FeedParameters {
  userId: string;
  country: string;
  /** The earliest date that a film out locally can be in the feed with. */
  firstLocalDay: string;
  /** The same for a film that is only out abroad. */
  firstAbroadDay: string;
  newsStartTime: Date;
}

/** Every linked film that getFeedSection may accept. */
function selectCandidates({
  userId,
  country,
  firstLocalDay,
  firstAbroadDay,
}: Placeholders<FeedParameters>) {
  return selectLinkedFilms(userId, firstAbroadDay)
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
    .select(({ fn }) => [
      fn.min('follow.created_at').as('followed_at'),
      fn
        .min(fn<Date>('greatest', ['follow.created_at', 'target.added_at']))
        .as('linked_at'),
    ]);
}

export const loadFeedRows = compileJsonQuery(
  (parameters: Placeholders<FeedParameters>) =>
    queryBuilder
      .selectFrom(selectCandidates(parameters).as('linked'))
      .selectAll()
      .select(({ selectFrom }) =>
        jsonArrayFrom(
          selectFrom('release_date_changes as change')
            .select(['country', 'type', 'previous_date', 'changed_at'])
            .whereRef('change.film_id', '=', 'linked.film_id')
            .whereRef('changed_at', '>=', 'linked.linked_at')
            .where('changed_at', '>=', parameters.newsStartTime)
            .orderBy('change.id'),
        ).as('date_changes'),
      ),
);

export type FeedRow = Awaited<ReturnType<typeof loadFeedRows>>[number];
