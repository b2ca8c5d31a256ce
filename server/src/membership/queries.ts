import { expressionBuilder, type NotNull } from 'kysely';
import { queryBuilder, type SqlValue } from '../database/compiledQuery';
import type { DB } from '../database/tables';

const eb = expressionBuilder<
  DB & { follow: DB['follows']; target: DB['film_targets'] },
  'follow' | 'target'
>();

/** With IS_HIDDEN, the one definition of feed membership, shared by feed, calendar and alerts. */
const FOLLOW_LINKS_FILM = eb.and([
  eb('follow.target_id', '=', eb.ref('target.target_id')),
  eb('follow.target_type', '=', eb.ref('target.target_type')),
  eb.or([
    eb('follow.roles', 'is', null),
    eb('target.role', '=', eb.fn.any('follow.roles')),
  ]),
]);

export const IS_HIDDEN = eb.exists(
  eb
    .selectFrom('film_states as state')
    .whereRef('state.user_id', '=', 'follow.user_id')
    .whereRef('state.film_id', '=', 'target.film_id')
    .where(({ ref }) => ref('state.hidden')),
);

const MEMBERSHIP_COLUMNS = [
  'follow.user_id',
  'target.film_id',
  'follow.target_type',
  'follow.target_id',
  'target.role',
  'target.jobs',
  'target.minor_kind',
  eb
    .and([eb.ref('follow.alerts'), eb('target.minor_kind', 'is', null)])
    .$castTo<boolean>()
    .as('is_alerting'),
  eb('follow.target_type', '=', 'film').$castTo<boolean>().as('is_direct'),
] as const;

/** The name of a membership's person or studio; null for a followed film. */
export const TARGET_NAME = eb
  .case('follow.target_type')
  .when('person')
  .then(
    eb
      .selectFrom('people')
      .select('name')
      .whereRef('people.id', '=', 'follow.target_id')
      .$asScalar(),
  )
  .when('studio')
  .then(
    eb
      .selectFrom('studios')
      .select('name')
      .whereRef('studios.id', '=', 'follow.target_id')
      .$asScalar(),
  )
  .end();

/** A row for each role in which a follow links a film of any age. Narrow it by `target.film_id`. */
export function selectMemberships() {
  return queryBuilder
    .selectFrom(['follows as follow', 'film_targets as target'])
    .where(FOLLOW_LINKS_FILM)
    .where(eb.not(IS_HIDDEN))
    .select(MEMBERSHIP_COLUMNS)
    .$narrowType<{ film_id: NotNull }>();
}

/** As selectActiveMemberships, but with hidden films and no selected columns. */
export function joinActiveTargets(firstDay: SqlValue<string>) {
  return queryBuilder
    .selectFrom(['follows as follow', 'active_film_targets as target'])
    .where(FOLLOW_LINKS_FILM)
    .where('target.last_event_day', '>=', firstDay);
}

/**
 * The memberships of films that are undated or have an event from `firstDay` on, which is at
 * most a year ago. It reads no whole careers, so it is the one to narrow by `follow.user_id`.
 */
export function selectActiveMemberships(firstDay: SqlValue<string>) {
  return joinActiveTargets(firstDay)
    .where(eb.not(IS_HIDDEN))
    .select(MEMBERSHIP_COLUMNS);
}
