import { sql } from 'kysely';
import type { TableName, TableSchema } from '../types';

export function getStagingTableName(table: TableName) {
  return `staged_${table}`;
}

export function getStagingTable(table: TableName) {
  return sql.table(getStagingTableName(table));
}

export function listColumns(columns: string[], alias?: string) {
  return sql.join(
    columns.map(column => (alias ? sql.id(alias, column) : sql.id(column))),
  );
}

/** The condition that the rows aliased as `staged` and `alias` have the same key. */
export function matchKey(table: TableSchema, alias = 'stored') {
  const keys = Object.keys(table.keys);
  return sql`(${listColumns(keys, 'staged')}) = (${listColumns(keys, alias)})`;
}

/** The condition that no stored row has the key of the row aliased as `staged`. */
export function matchNewKey(table: TableSchema) {
  return sql`not exists (select from ${sql.table(table.name)} stored where ${matchKey(table)})`;
}
