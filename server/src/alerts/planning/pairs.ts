import { addDays, CINEMA_RUN_DAYS, type TargetKey } from '@forereel/core';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { type Placeholders, queryBuilder } from '../../database/compiledQuery';
import type { DB } from '../../database/tables';
import { selectResolvedId } from '../../films/mergedIds';
import {
  selectActiveMemberships,
  selectMemberships,
} from '../../membership/queries';
import { toLocalDay } from '../../time/zones';

type Subquery<Row> = Pick<SelectQueryBuilder<DB, never, Row>, 'as'>;

interface Pair {
  user_id: string;
  film_id: string;
  is_linked: boolean;
  is_direct: boolean;
}

/** The users and films to plan for. A pair may repeat, and is linked if any of its rows is. */
export type PairQuery = Subquery<Pair>;

export interface UserScope {
  userId: string;
  now: Date;
  firstDay: string;
}

export interface UserRange {
  first: string;
  last: string;
}

const UNLINKED = [
  sql.lit<boolean>(false).as('is_linked'),
  sql.lit<boolean>(false).as('is_direct'),
] as const;

/** A film with no event from this day on has nothing ahead and no current sale, in any time zone. */
export function getFirstAlertDay(now: Date) {
  return addDays(toLocalDay(now, 'UTC'), -CINEMA_RUN_DAYS - 1);
}

function selectLinkedPairs(
  memberships: Subquery<Omit<Pair, 'is_linked'> & { is_alerting: boolean }>,
) {
  return queryBuilder
    .selectFrom(memberships.as('membership'))
    .select(['user_id', 'film_id', 'is_alerting as is_linked', 'is_direct'])
    .where(({ ref }) => ref('is_alerting'));
}

/** The users in a range of ids who are linked to one of the films, have saved it, or were shown it. */
export function selectPairsOfFilms(
  filmIds: Expression<string[]>,
  { first, last }: Placeholders<UserRange>,
) {
  const isInScope = sql<boolean>`film_id = any(${filmIds}::text[]) and user_id between ${first} and ${last}`;
  return selectLinkedPairs(selectMemberships())
    .where(isInScope)
    .unionAll(
      queryBuilder
        .selectFrom('film_states')
        .select(['user_id', 'film_id', ...UNLINKED])
        .where(({ ref }) => ref('saved'))
        .where(isInScope),
    )
    .unionAll(
      queryBuilder
        .selectFrom('known_facts')
        .select(['user_id', 'film_id', ...UNLINKED])
        .where(isInScope),
    );
}

function selectUnsentAlerts(userId: Expression<string>) {
  return queryBuilder
    .selectFrom('reminders')
    .where('user_id', '=', userId)
    .where('due_at', 'is not', null);
}

/** The films, of any age, whose alerts are due and still unsent. */
function selectDuePairs({ userId, now }: Placeholders<UserScope>) {
  return selectUnsentAlerts(userId)
    .where('fire_at', '<=', now)
    .select(({ exists, ref }) => {
      const links = selectLinkedPairs(selectMemberships())
        .where('user_id', '=', userId)
        .where('film_id', '=', ref('reminders.film_id'));
      return [
        'user_id',
        'film_id',
        exists(links).$castTo<boolean>().as('is_linked'),
        exists(links.where(link => link.ref('is_direct')))
          .$castTo<boolean>()
          .as('is_direct'),
      ];
    });
}

/** The films whose alerts any write of the user can change. */
export function selectPairsOfUser(scope: Placeholders<UserScope>) {
  const { userId, firstDay } = scope;
  return selectLinkedPairs(selectActiveMemberships(firstDay))
    .where('user_id', '=', userId)
    .unionAll(
      queryBuilder
        .selectFrom('film_states')
        .innerJoin(
          'active_film_targets as target',
          'target.target_id',
          'film_states.film_id',
        )
        .select(['user_id', 'film_states.film_id', ...UNLINKED])
        .where('user_id', '=', userId)
        .where(({ ref }) => ref('saved'))
        .where('target_type', '=', sql.lit('film'))
        .where('last_event_day', '>=', firstDay),
    )
    .unionAll(selectDuePairs(scope));
}

/** The films whose alerts a write about one person, studio or film can change. */
export function selectPairsOfTarget(
  scope: Placeholders<UserScope & TargetKey>,
) {
  const { userId, firstDay, target_type, target_id } = scope;
  const films = queryBuilder
    .selectFrom('active_film_targets')
    .where('target_type', '=', target_type)
    .where('target_id', '=', selectResolvedId(target_type, target_id))
    .where('last_event_day', '>=', firstDay);
  return selectLinkedPairs(selectActiveMemberships(firstDay))
    .where('user_id', '=', userId)
    .where('film_id', 'in', films.select('film_id'))
    .unionAll(
      films.select([
        sql<string>`${userId}::uuid`.as('user_id'),
        'film_id',
        ...UNLINKED,
      ]),
    )
    .unionAll(selectDuePairs(scope));
}
