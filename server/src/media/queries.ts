import { sql } from 'kysely';

/** The stored file name of the catalogue path in `pathColumn`. */
export function selectFileName(pathColumn: string) {
  return sql<
    string | null
  >`(select file_name from media_files where path = ${sql.ref(pathColumn)})`;
}
