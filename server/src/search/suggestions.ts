import type { Suggestions } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Viewer } from '../http/types';
import { searchCatalogue } from './search';

export async function getSuggestions(
  context: ServerContext,
  viewer: Viewer,
): Promise<Suggestions> {
  const { people, studios } = await searchCatalogue(context, viewer, {
    q: '',
    offset: 0,
  });
  return {
    people: people.map(person => ({ ...person, works_with: null })),
    studios: studios.map(studio => ({ ...studio, works_with: null })),
  };
}
