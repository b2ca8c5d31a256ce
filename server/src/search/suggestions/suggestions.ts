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
import { suggestProfiles } from './profiles';

export async function getSuggestions(
  context: ServerContext,
  viewer: Viewer,
): Promise<Suggestions> {
  const { db, config } = context;
  const [people, studios, films] = await Promise.all([
    suggestProfiles(db, viewer, 'person', selectPersonSummaries(viewer.today)),
    suggestProfiles(db, viewer, 'studio', selectStudioSummaries(viewer.today)),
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
