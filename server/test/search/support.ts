import type { SearchResults } from '@forereel/core';
import type { TestUser } from '../support/server';

export function runSearch(
  user: TestUser,
  q: string,
  parameters = {},
): Promise<SearchResults> {
  return user.get(`/search?${new URLSearchParams({ q, ...parameters })}`);
}

export function getIds(items: { id: string }[]) {
  return items.map(item => item.id);
}

/** Returns people or studio rows whose id is their name, most popular first. */
export function createNamedRows(names: string[]) {
  return names.map((name, index) => ({
    id: name,
    name,
    popularity: names.length - index,
  }));
}

/** Returns the credits of actors, from their ids by film id. */
export function createCredits(casts: Record<string, string[]>) {
  return Object.entries(casts).flatMap(([film_id, personIds]) =>
    personIds.map(person_id => ({ film_id, person_id, role: 'actor' })),
  );
}

export function createReleaseDate(
  film_id: string,
  date: string,
  country = 'US',
) {
  return { film_id, country, type: 'theatrical', date };
}
