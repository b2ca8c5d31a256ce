import type { PersonSummary, StudioSummary } from '@forereel/core';
import { compileJsonQuery, type Placeholders } from '../database/compiledQuery';
import { createCatalogueCache } from '../films/catalogueCache';
import {
  selectPersonSummaries,
  selectStudioSummaries,
  toPersonSummary,
  toStudioSummary,
} from './summaries';

// A summary takes about 500 bytes.
const MAX_CACHED_PEOPLE = 40_000;
const MAX_CACHED_STUDIOS = 10_000;

type RowParameters = Placeholders<{ ids: string[]; today: string }>;

const loadPersonRows = compileJsonQuery(({ ids, today }: RowParameters) =>
  selectPersonSummaries(today).where(({ eb, fn }) =>
    eb('people.id', '=', fn.any(ids)),
  ),
);

const loadStudioRows = compileJsonQuery(({ ids, today }: RowParameters) =>
  selectStudioSummaries(today).where(({ eb, fn }) =>
    eb('studios.id', '=', fn.any(ids)),
  ),
);

export const listCachedPeople = createCatalogueCache<PersonSummary>(
  { max: MAX_CACHED_PEOPLE },
  async ({ db, config }, viewer, ids) => {
    const rows = await loadPersonRows(db, { ids, today: viewer.today });
    return rows.map(row => toPersonSummary(config, viewer, row));
  },
);

export const listCachedStudios = createCatalogueCache<StudioSummary>(
  { max: MAX_CACHED_STUDIOS },
  async ({ db, config }, viewer, ids) => {
    const rows = await loadStudioRows(db, { ids, today: viewer.today });
    return rows.map(row => toStudioSummary(config, viewer, row));
  },
);
