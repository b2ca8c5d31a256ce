import type { TargetType } from '@forereel/core';
import { sql } from 'kysely';
import { queryBuilder, type SqlValue } from '../database/compiledQuery';
import type { Database } from '../database/connection';

/** The id that `id` was merged into, or else `id` itself. */
export function selectResolvedId(
  targetType: SqlValue<TargetType>,
  id: SqlValue<string>,
) {
  return queryBuilder.fn.coalesce(
    queryBuilder
      .selectFrom('merged_ids')
      .select('new_id')
      .where('merged_ids.target_type', '=', targetType)
      .where('old_id', '=', id)
      .$asScalar(),
    sql<string>`${id}::text`,
  );
}

export async function resolveMergedId(
  db: Database,
  targetType: TargetType,
  id: string,
) {
  const row = await db
    .selectNoFrom(selectResolvedId(targetType, id).as('id'))
    .executeTakeFirstOrThrow();
  return row.id;
}
