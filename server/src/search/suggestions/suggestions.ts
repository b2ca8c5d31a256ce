import type { Suggestions } from '@forereel/core';
import type { ServerContext } from '../../context';
import type { Viewer } from '../../http/types';
import {
  selectPersonSummaries,
  selectStudioSummaries,
  toPersonSummary,
  toStudioSummary,
} from '../../profiles/summaries';
import { listFilmsOpeningSoon } from './openingSoon';
import { createSuggester } from './profiles';

const PERSON_COUNT = 8;
const STUDIO_COUNT = 4;

const suggestPeople = createSuggester('person', PERSON_COUNT, (id, today) =>
  selectPersonSummaries(today).where('people.id', '=', id),
);
const suggestStudios = createSuggester('studio', STUDIO_COUNT, (id, today) =>
  selectStudioSummaries(today).where('studios.id', '=', id),
);

export async function getSuggestions(
  context: ServerContext,
  viewer: Viewer,
): Promise<Suggestions> {
  const { db, config } = context;
  const [people, studios, films] = await Promise.all([
    suggestPeople(db, viewer),
    suggestStudios(db, viewer),
    listFilmsOpeningSoon(context, viewer),
  ]);
  return {
    people: people.map(row => ({
      works_with: row.works_with,
      ...toPersonSummary(config, viewer, row),
    })),
    studios: studios.map(row => ({
      works_with: row.works_with,
      ...toStudioSummary(config, viewer, row),
    })),
    opening_soon: films,
  };
}
