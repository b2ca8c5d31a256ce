import type { NotNull } from 'kysely';
import { queryBuilder, type SqlValue } from '../database/compiledQuery';

/** The user's follows whose target is in the catalogue, latest first. */
export function selectVisibleFollows(userId: SqlValue<string>) {
  return queryBuilder
    .selectFrom('follows')
    .leftJoin('people', join =>
      join
        .on('target_type', '=', 'person')
        .onRef('people.id', '=', 'target_id'),
    )
    .leftJoin('studios', join =>
      join
        .on('target_type', '=', 'studio')
        .onRef('studios.id', '=', 'target_id'),
    )
    .leftJoin('films as film', join =>
      join.on('target_type', '=', 'film').onRef('film.id', '=', 'target_id'),
    )
    .where('user_id', '=', userId)
    .where(
      ({ fn }) => fn.coalesce('people.id', 'studios.id', 'film.id'),
      'is not',
      null,
    )
    .select(({ fn, ref }) => [
      'target_type',
      'target_id',
      'alerts',
      // pg has no parser for an array of an enum.
      fn.toJson(ref('roles')).as('roles'),
      fn.coalesce('people.name', 'studios.name', 'film.title').as('name'),
    ])
    .$narrowType<{ name: NotNull }>()
    .orderBy('follows.created_at', 'desc')
    .orderBy('target_id');
}
