import type { TargetKey, TargetType } from '@forereel/core';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';

export function createNotFoundError(targetType: TargetType) {
  return new ApiError('not_found', `We could not find that ${targetType}.`);
}

/** Returns the name of a person or studio, or a film's title. Throws not_found without one. */
export async function getTargetName(
  db: Database,
  { target_type, target_id }: TargetKey,
) {
  const row =
    target_type === 'film'
      ? await db
          .selectFrom('films')
          .select('title as name')
          .where('id', '=', target_id)
          .executeTakeFirst()
      : await db
          .selectFrom(target_type === 'person' ? 'people' : 'studios')
          .select('name')
          .where('id', '=', target_id)
          .executeTakeFirst();
  if (!row) throw createNotFoundError(target_type);
  return row.name;
}
