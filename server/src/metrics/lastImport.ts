import type { Database } from '../database/connection';

export async function recordImportTime(transaction: Database) {
  const row = { imported_at: new Date() };
  await transaction
    .insertInto('last_import')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
