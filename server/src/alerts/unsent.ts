import { sql } from 'kysely';

/**
 * Matches a reminder that awaits delivery, in a query that looks rows up by user.
 * Unlike "due_at is not null", it cannot steer the planner to a partial index.
 */
export const IS_UNSENT = sql`num_nonnulls(due_at) = 1`;
