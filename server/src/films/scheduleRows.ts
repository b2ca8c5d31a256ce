import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SqlValue } from '../database/compiledQuery';
import type { DB } from '../database/tables';

const { selectFrom } = expressionBuilder<DB, 'films'>();

export const RELEASE_DATES = jsonArrayFrom(
  selectFrom('release_dates')
    .select(['country', 'type', 'date', 'label'])
    .whereRef('film_id', '=', 'films.id'),
).as('release_dates');

/** The ScheduleRows of `films` in `country`, which resolveSchedule interprets. */
export function selectScheduleColumns(country: SqlValue<string>) {
  return [
    'films.status',
    RELEASE_DATES,
    jsonArrayFrom(
      selectFrom('re_releases')
        .select(['start_date', 'label'])
        .whereRef('film_id', '=', 'films.id')
        .where('country', '=', country),
    ).as('re_releases'),
    jsonArrayFrom(
      selectFrom('ticket_sales')
        .select(['chain', 'format', 'ticket_url', 'on_sale_at'])
        .whereRef('film_id', '=', 'films.id')
        .where('country', '=', country),
    ).as('ticket_sales'),
  ] as const;
}
