import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { CellValue } from '../cells/types';

/** Encodes `value` for COPY's CSV format, in which only an unquoted empty field is null. */
function encodeValue(value: CellValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return `"${value.replaceAll('"', '""')}"`;
  if (!Array.isArray(value)) return String(value);
  const items = value.map(item => `"${item.replace(/["\\]/g, '\\$&')}"`);
  return encodeValue(`{${items.join(',')}}`);
}

/** Streams `batches` of rows into `table`. */
export async function copyRows(
  client: pg.PoolClient,
  table: string,
  columns: string[],
  batches: AsyncIterable<CellValue[][]> | Iterable<CellValue[][]>,
) {
  async function* encodeBatches() {
    for await (const rows of batches) {
      yield rows.map(row => `${row.map(encodeValue).join(',')}\n`).join('');
    }
  }
  const columnList = columns.map(pg.escapeIdentifier).join(', ');
  const stream = client.query(
    copyFrom(`copy ${table} (${columnList}) from stdin (format csv)`),
  );
  await pipeline(encodeBatches, stream);
}
