import {
  type Expression,
  expressionBuilder,
  type InferResult,
  sql,
} from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { queryBuilder } from '../../database/compiledQuery';
import type { DB } from '../../database/tables';
import { selectIsPro, selectReminderTime } from '../../users/tier';
import { selectCurrentFilm } from '../currentFilm';
import type { PairQuery } from './pairs';

const SETTINGS_COLUMNS = [
  'country',
  'timezone',
  'reminder_days',
  'us_reminders',
  'services',
  'alerts',
  'reconciled_version',
] as const;

const COHORT_COLUMNS = [
  'film_id',
  'is_linked',
  'is_chosen',
  'has_alerts',
  'is_pro',
  'reminder_time',
  ...SETTINGS_COLUMNS,
  'known',
] as const;

/** The user has read the reminder, or a push of it may have arrived. */
const IS_TOLD = sql<boolean>`(is_read or status in ('sent', 'failed'))`;

const reminder = expressionBuilder<DB, 'reminders'>();

// These filter in the aggregate: as a where clause, due_at draws the planner to the index of every unsent alert.
const UNSENT_ALERTS = reminder.fn
  .jsonAgg(
    jsonBuildObject({
      kind: reminder.ref('kind'),
      event_key: reminder.ref('event_key'),
      details: reminder.ref('details'),
      fire_at: reminder.ref('fire_at'),
      expires_at: reminder.ref('expires_at'),
      is_told: IS_TOLD,
    }),
  )
  .filterWhere('due_at', 'is not', null);
const UNSENT_DIGEST = sql`sha256(
  string_agg(record_send((event_key, fire_at, expires_at, jsonb_hash_extended(details, 0), ${IS_TOLD})), '')
  filter (where due_at is not null)
)`;

function selectReminders(
  userId: Expression<string>,
  filmId: Expression<string>,
) {
  return queryBuilder
    .selectFrom('reminders')
    .where('user_id', '=', userId)
    .where('film_id', '=', filmId);
}

/** Everything about one user that the plan for one film depends on. */
function selectPlanInputs(pairs: PairQuery) {
  const distinctPairs = queryBuilder
    .selectFrom(pairs.as('pair'))
    .select(({ fn }) => [
      'user_id',
      'film_id',
      fn.agg<boolean>('bool_or', ['is_linked']).as('is_linked'),
      fn.agg<boolean>('bool_or', ['is_direct']).as('is_direct'),
    ])
    .groupBy(['user_id', 'film_id']);
  return queryBuilder
    .selectFrom(distinctPairs.as('pair'))
    .innerJoin('settings', 'settings.user_id', 'pair.user_id')
    .select(['pair.user_id', ...SETTINGS_COLUMNS])
    .select(({ and, or, not, exists, ref, selectFrom }) => {
      const reminders = selectReminders(
        ref('pair.user_id'),
        ref('pair.film_id'),
      );
      const isSaved = exists(
        selectFrom('film_states')
          .whereRef('user_id', '=', 'pair.user_id')
          .whereRef('film_id', '=', 'pair.film_id')
          .where(sql<boolean>`saved and not hidden`),
      );
      return [
        'pair.film_id',
        'pair.is_linked',
        or([ref('is_direct'), isSaved])
          .$castTo<boolean>()
          .as('is_chosen'),
        and([not(ref('is_linked')), exists(reminders.where(IS_TOLD))]).as(
          'has_alerts',
        ),
        selectIsPro().as('is_pro'),
        selectReminderTime().as('reminder_time'),
        selectFrom('known_facts')
          .select('facts')
          .whereRef('user_id', '=', 'pair.user_id')
          .whereRef('film_id', '=', 'pair.film_id')
          .as('known'),
        reminders.select(UNSENT_DIGEST.as('digest')).as('unsent_digest'),
      ];
    });
}

/** Groups the users whose plans for one film depend on identical inputs, so that each is made once. */
export function selectCohorts(pairs: PairQuery) {
  const cohorts = queryBuilder
    .selectFrom(selectPlanInputs(pairs).as('input'))
    .select([
      ...COHORT_COLUMNS,
      sql<string[]>`json_agg(user_id)`.as('user_ids'),
    ])
    .groupBy([...COHORT_COLUMNS, 'unsent_digest']);
  return queryBuilder
    .selectFrom(cohorts.as('cohort'))
    .selectAll('cohort')
    .select(({ ref, selectFrom }) => {
      const changes = selectFrom('film_changes').whereRef(
        'film_id',
        '=',
        'cohort.film_id',
      );
      const firstNewVersion = changes
        .select(({ fn }) => fn.min('version').as('version'))
        .whereRef('version', '>', 'cohort.reconciled_version');
      return [
        selectCurrentFilm(ref('cohort.film_id'), ref('cohort.country')).as(
          'film',
        ),
        changes
          .select(({ fn }) => fn.max('version').as('version'))
          .as('version'),
        firstNewVersion.as('first_new_version'),
        jsonArrayFrom(
          selectFrom('streaming_history')
            .select(['service_name', 'added_version', 'removed_version'])
            .whereRef('film_id', '=', 'cohort.film_id')
            .whereRef('country', '=', 'cohort.country'),
        ).as('streaming_history'),
        // A cohort's users have identical unsent alerts, so only those of its first user are read.
        selectReminders(
          sql`(cohort.user_ids ->> 0)::uuid`,
          ref('cohort.film_id'),
        )
          .select(UNSENT_ALERTS.as('alerts'))
          .as('unsent'),
      ];
    });
}

export type Cohort = InferResult<ReturnType<typeof selectCohorts>>[number];
