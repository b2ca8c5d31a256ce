import type { TargetKey, TargetType } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';

const NAME_COLUMNS = {
  person: { table: 'people', column: 'name' },
  studio: { table: 'studios', column: 'name' },
  film: { table: 'films', column: 'title' },
};

export function createNotFoundError(targetType: TargetType) {
  return new ApiError('not_found', `We could not find that ${targetType}.`);
}

/** The name of a person or studio, or a film's title. Null if there is no such target. */
export function selectTargetName({ target_type, target_id }: TargetKey) {
  const { table, column } = NAME_COLUMNS[target_type];
  return sql<
    string | null
  >`(select ${sql.id(column)} from ${sql.id(table)} where id = ${target_id})`;
}

/** Throws not_found if there is no such target. */
export async function getTargetName(db: Database, target: TargetKey) {
  const { name } = await db
    .selectNoFrom(selectTargetName(target).as('name'))
    .executeTakeFirstOrThrow();
  if (name === null) throw createNotFoundError(target.target_type);
  return name;
}
