import { formatReason, joinLabels, sortLinks } from '@forereel/core';
import { expressionBuilder, type InferResult, type NotNull, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { queryBuilder } from '../database/compiledQuery';
import type { DB } from '../database/tables';
import { selectMemberships, TARGET_NAME } from '../membership/queries';
import { getKindRules } from './kinds';
import type { AlertLocale } from './text/types';

const { exists, fn, ref, selectFrom } = expressionBuilder<DB, 'reminders'>();

/** Whether later news about the same topic corrects the row of `reminders`. */
export const IS_REPLACED = exists(
  selectFrom('reminders as later')
    .whereRef('later.user_id', '=', 'reminders.user_id')
    .whereRef('later.film_id', '=', 'reminders.film_id')
    .where('later.kind', 'in', ['date_changed', 'rerelease'])
    .where('later.status', '<>', 'cancelled')
    .where(
      sql<boolean>`(later.sequence_number, later.fire_at) > (reminders.sequence_number, reminders.fire_at)`,
    )
    .whereRef('later.fire_at', '>=', 'reminders.fire_at')
    .where(
      sql<boolean>`later.details -> 'topic' = reminders.details -> 'topic'`,
    ),
);

/** The input of formatAlert for every row of `reminders`. */
export function selectAlertRows() {
  return queryBuilder.selectFrom('reminders').select([
    'reminders.id',
    'reminders.film_id',
    'reminders.details',
    'reminders.fire_at',
    fn
      .coalesce(
        selectFrom('films')
          .select('title')
          .whereRef('id', '=', 'reminders.film_id')
          .$asScalar(),
        selectFrom('removed_films')
          .select('title')
          .whereRef('id', '=', 'reminders.film_id')
          .$asScalar(),
      )
      .as('film_title'),
    jsonArrayFrom(
      selectMemberships()
        .select(TARGET_NAME.as('name'))
        .$narrowType<{ jobs: NotNull }>()
        .where('follow.user_id', '=', ref('reminders.user_id'))
        .where('target.film_id', '=', ref('reminders.film_id')),
    ).as('memberships'),
    exists(
      selectFrom('film_states')
        .whereRef('user_id', '=', 'reminders.user_id')
        .whereRef('film_id', '=', 'reminders.film_id')
        .where(state => state.ref('saved')),
    ).as('is_saved'),
  ]);
}

export type AlertRow = InferResult<ReturnType<typeof selectAlertRows>>[number];

export function formatAlert(
  { details, memberships, is_saved }: AlertRow,
  locale: AlertLocale,
) {
  const { note, ...text } = getKindRules(details).describe(details, locale);
  const [link] = sortLinks(
    memberships.filter(membership => membership.is_alerting),
  );
  const reason = link ? formatReason(link) : is_saved && 'Saved film';
  return { detail: joinLabels(note, reason), ...text };
}
