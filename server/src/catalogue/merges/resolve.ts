// Each query keeps merged_ids in step with a staged file, and selects the problems that it finds.
import { sql } from 'kysely';
import { MAX_MERGE_CHAIN_LENGTH } from '../limits';
import { TARGET_TYPES } from '../rows/changedIds';
import { getStagingTable } from '../rows/fragments';
import type { TargetTable } from '../types';

/** An empty merged_into cell clears the stored value, as any empty cell does. */
export function clearMerges(table: TargetTable) {
  return sql`
    with cleared as (
      delete from merged_ids using ${getStagingTable(table)}
      where target_type = ${TARGET_TYPES[table]} and old_id = id and not remove
      returning line, old_id, new_id
    )
    select line, 'merged_into' as column,
      format('"%s" is a row of its own again; its follows stay with "%s"', old_id, new_id) as cause
    from cleared`;
}

/** A stale row must neither revive a duplicate nor overwrite the row that replaced it. */
export function skipMergedRows(table: TargetTable) {
  return sql`
    with skipped as (
      delete from ${getStagingTable(table)} using merged_ids
      where target_type = ${TARGET_TYPES[table]} and old_id = id and merged_into is null
      returning line, old_id, new_id
    )
    select line, 'id' as column, format('"%s" is merged into "%s"; row skipped', old_id, new_id) as cause
    from skipped`;
}

/**
 * Stores the staged merges with every chain flattened, lists in new_merges those that this
 * changes, and selects the rows whose chain has no end.
 */
export function storeMerges(table: TargetTable) {
  const targetType = sql`${TARGET_TYPES[table]}::target_type`;
  return sql`
    with recursive staged as (
      select line, id::text as old_id, merged_into as new_id
      from ${getStagingTable(table)} where merged_into is not null
    ),
    merges as (
      select old_id, coalesce(staged.new_id, stored.new_id) as new_id
      from staged full join (select * from merged_ids where target_type = ${targetType}) stored using (old_id)
    ),
    -- Walking back from the end of each chain never enters a cycle.
    flattened as (
      select *, 1 as length from merges where not exists (select from merges next where next.old_id = merges.new_id)
      union all
      select merges.old_id, flattened.new_id, length + 1
      from merges join flattened on merges.new_id = flattened.old_id where length < ${MAX_MERGE_CHAIN_LENGTH}
    ),
    written as (
      insert into merged_ids select ${targetType}, old_id, new_id from flattened except select * from merged_ids
      on conflict (target_type, old_id) do update set new_id = excluded.new_id
      returning *
    ),
    listed as (insert into new_merges select * from written)
    select line, 'merged_into' as column,
      format('merging "%s" into "%s" leads to a cycle, or a chain of over %s merges', old_id, new_id, ${MAX_MERGE_CHAIN_LENGTH}::int) as cause
    from staged where not exists (select from flattened where old_id = staged.old_id)`;
}
