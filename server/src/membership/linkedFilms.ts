import type { Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { IS_HIDDEN, joinActiveTargets, TARGET_NAME } from './queries';

/** A row for each film that the user's follows link, hidden or not, with an event from `firstDay` on. */
export function selectLinkedFilms(
  userId: Expression<string>,
  firstDay: Expression<string>,
) {
  return joinActiveTargets(firstDay)
    .where('follow.user_id', '=', userId)
    .groupBy(['follow.user_id', 'target.film_id'])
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
          }),
        )
        .as('links'),
      IS_HIDDEN.as('is_hidden'),
    ]);
}
