import { type RawBuilder, sql } from 'kysely';
import type { ColumnSchema, StagedFile } from '../types';
import { getStagingTable, listColumns, matchKey } from './fragments';

const AGGREGATES: Record<
  NonNullable<ColumnSchema['aggregate']>,
  (column: RawBuilder<unknown>) => RawBuilder<unknown>
> = {
  // A staged array has at most one item.
  union: column => sql`array(
    select item from unnest(array_agg(${column}[1] order by line)) with ordinality as items (item)
    where item is not null group by item order by min(ordinality)
  )`,
  min: column => sql`min(${column})`,
  first: column =>
    sql`(array_agg(${column} order by ${column} is null, line))[1]`,
};

/**
 * Reduces the staged rows of each key to the first, with the aggregates of them all,
 * and selects the rows that differ from it in a column that has no aggregate.
 */
export function combineRepeatedKeys({ table, valueColumns }: StagedFile) {
  const stagingTable = getStagingTable(table.name);
  const keys = Object.keys(table.keys);
  const aggregates = new Map([['line', sql`min(line)`]]);
  for (const [name, schema] of Object.entries(table.values)) {
    const { aggregate, storedName = name } = schema;
    if (aggregate) {
      aggregates.set(storedName, AGGREGATES[aggregate](sql.id(storedName)));
    }
  }
  const aggregatedColumns = listColumns([...aggregates.keys()]);
  const equalColumns = ['merged_into', 'remove', ...valueColumns].filter(
    column => !aggregates.has(column),
  );
  const differences = equalColumns.map(
    column => sql`
      when ${sql.id('duplicate', column)} is distinct from ${sql.id('original', column)} then ${column}`,
  );
  return sql`
    with duplicate as (
      delete from ${stagingTable} staged
      using (select ${listColumns(keys)} from ${stagingTable} group by ${listColumns(keys)} having count(*) > 1) repeated
      where ${matchKey(table, 'repeated')}
      returning staged.*
    ),
    aggregated (${aggregatedColumns}) as (
      select ${sql.join([...aggregates.values()])} from duplicate group by ${listColumns(keys)}
    ),
    original as (
      insert into ${stagingTable} (${listColumns([...keys, ...equalColumns])}, ${aggregatedColumns})
      select ${listColumns([...keys, ...equalColumns])}, aggregated.*
      from aggregated join duplicate using (line)
      returning *
    )
    select duplicate.line, difference.column, format(
      'conflicts with line %s, a different row with the same key (%s)',
      original.line, rtrim(concat_ws(', ', ${listColumns(keys)}), ', ')
    ) as cause
    from duplicate
    join original using (${listColumns(keys)})
    cross join lateral (select case ${sql.join(differences, sql``)} end as column) difference
    where difference.column is not null`;
}
