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
  const keys = listColumns(Object.keys(table.keys));
  const aggregates = new Map([['line', sql`min(line)`]]);
  for (const [name, schema] of Object.entries(table.values)) {
    const { aggregate, storedName = name } = schema;
    if (aggregate) {
      aggregates.set(storedName, AGGREGATES[aggregate](sql.id(storedName)));
    }
  }
  const equalColumns = ['merged_into', 'remove', ...valueColumns].filter(
    column => !aggregates.has(column),
  );
  const getOriginal = (column: string) => sql`(original).${sql.id(column)}`;
  const differences = equalColumns.map(
    column =>
      sql` when ${sql.id(column)} is distinct from ${getOriginal(column)} then ${column}`,
  );
  // A window finds the first row: the planner expects few duplicates, and would join them in a nested loop.
  return sql`
    with deleted as (
      delete from ${stagingTable} staged
      using (select ${keys} from ${stagingTable} group by ${keys} having count(*) > 1) repeated
      where ${matchKey(table, 'repeated')}
      returning staged.*, staged as whole_row
    ),
    duplicates as (
      select *, first_value(whole_row) over (partition by ${keys} order by line) as original from deleted
    ),
    combined as (
      insert into ${stagingTable} (${keys}, ${listColumns([...equalColumns, ...aggregates.keys()])})
      select ${keys}, ${sql.join([...equalColumns.map(getOriginal), ...aggregates.values()])}
      from duplicates group by ${keys}, original
    )
    select line, difference.column, format(
      'conflicts with line %s, a different row with the same key (%s)',
      (original).line, rtrim(concat_ws(', ', ${keys}), ', ')
    ) as cause
    from duplicates
    cross join lateral (select case ${sql.join(differences, sql``)} end as column) difference
    where difference.column is not null`;
}
