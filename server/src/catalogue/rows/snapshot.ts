import { sql } from 'kysely';
import type { ImportRun, StagedFile } from '../types';
import { getStagingTable, listColumns, matchKey } from './fragments';

/** In a snapshot, stages a removal for each stored key that `file` lacks. */
export async function stageMissingRows(run: ImportRun, { table }: StagedFile) {
  if (!run.isSnapshot) return;
  const stagingTable = getStagingTable(table.name);
  const keys = listColumns(Object.keys(table.keys));
  await sql`
    insert into ${stagingTable} (remove, ${keys})
    select true, ${keys} from ${sql.table(table.name)} stored
    where not exists (select from ${stagingTable} staged where ${matchKey(table)});

    analyze ${stagingTable} (remove)
  `.execute(run.transaction);
}
