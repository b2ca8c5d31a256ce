import type { Database } from '../database/connection';
import { splitWords } from './text/words';

/** Returns, for each of `titles`, the films that have it as a title, original title or alias. */
export async function findFilmIdsByTitle(db: Database, titles: string[]) {
  const films = await db
    .selectFrom('films')
    .select(['id', 'title', 'original_title', 'aliases'])
    .execute();
  const toKey = (title: string) => splitWords(title).join(' ');
  const idsByKey = new Map<string, string[]>();
  for (const { id, title, original_title, aliases } of films) {
    const names = [title, original_title ?? title, ...(aliases ?? [])];
    for (const key of new Set(names.map(toKey))) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
    }
  }
  return titles.map(title => idsByKey.get(toKey(title)) ?? []);
}
