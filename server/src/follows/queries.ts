import type { TargetKey, TargetType } from '@forereel/core';
import { type Expression, expressionBuilder, sql } from 'kysely';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import type { DB } from '../database/tables';
import { selectFilmListings } from '../films/listing';
import { selectResolvedId } from '../films/mergedIds';
import { selectActiveMemberships } from '../membership/queries';

export interface FollowKey extends TargetKey {
  user_id: string;
}

function selectIsInCatalogue(
  type: Expression<TargetType>,
  id: Expression<string>,
) {
  const eb = expressionBuilder<DB>();
  const hasRow = (table: 'people' | 'studios' | 'films') =>
    eb.selectFrom(table).select(sql.lit(true).as('found')).where('id', '=', id);
  return eb
    .case(type)
    .when('person')
    .then(hasRow('people').$asScalar())
    .when('studio')
    .then(hasRow('studios').$asScalar())
    .else(hasRow('films').$asScalar())
    .end();
}

/** One row: the target under its current id, the user's record of it, and their follow counts. */
export const loadFollowState = compileQuery((key: Placeholders<FollowKey>) => {
  // Follows of removed rows wait for their return, and count towards no limit.
  const counts = queryBuilder
    .selectFrom('follows')
    .where('user_id', '=', key.user_id)
    .where(({ ref }) =>
      selectIsInCatalogue(ref('target_type'), ref('target_id')),
    )
    .select(({ fn, cast }) => [
      cast<number>(fn.countAll(), 'integer').as('follows'),
      cast<number>(
        fn.countAll().filterWhere('target_type', '=', 'studio'),
        'integer',
      ).as('studios'),
    ]);
  const target = queryBuilder.selectNoFrom(({ cast }) => [
    cast<TargetType>(key.target_type, sql`target_type`).as('type'),
    selectResolvedId(key.target_type, key.target_id).as('id'),
  ]);
  return queryBuilder
    .with(
      cte => cte('target').materialized(),
      () => target,
    )
    .selectFrom('target')
    .crossJoin(counts.as('counts'))
    .leftJoin('follows as follow', join =>
      join
        .on('follow.user_id', '=', key.user_id)
        .onRef('follow.target_type', '=', 'target.type')
        .onRef('follow.target_id', '=', 'target.id'),
    )
    .leftJoin('follow_tombstones as tombstone', join =>
      join
        .on('tombstone.user_id', '=', key.user_id)
        .onRef('tombstone.target_type', '=', 'target.type')
        .onRef('tombstone.target_id', '=', 'target.id'),
    )
    .select(({ ref }) => [
      'target.id as target_id',
      selectIsInCatalogue(ref('target.type'), ref('target.id')).as(
        'is_in_catalogue',
      ),
      'counts.follows',
      'counts.studios',
      'follow.updated_at as followed_at',
      'tombstone.updated_at as unfollowed_at',
      'tombstone.created_at as first_followed_at',
    ]);
});

/** The active films that this follow alone puts in the user's feed. */
export const listExclusiveFilms = compileQuery(
  (key: Placeholders<FollowKey & { today: string }>) =>
    selectFilmListings().where(
      'films.id',
      'in',
      selectActiveMemberships(key.today)
        .where('follow.user_id', '=', key.user_id)
        .clearSelect()
        .select('target.film_id')
        .groupBy('target.film_id')
        .having(({ eb, fn }) =>
          fn.agg<boolean>('every', [
            eb.and({
              'follow.target_type': key.target_type,
              'follow.target_id': key.target_id,
            }),
          ]),
        ),
    ),
);
