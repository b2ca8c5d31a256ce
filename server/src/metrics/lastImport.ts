import type { Database } from '../database/connection';

export async function recordImportTime(transaction: Database, now: Date) {
  const row = { imported_at: now };
  await transaction
    .insertInto('last_import')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
