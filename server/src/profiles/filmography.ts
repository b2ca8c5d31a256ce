import {
  type Contribution,
  type Filmography,
  type FilmSummary,
  sortFilms,
} from '@forereel/core';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import type { ServerContext } from '../context';
import { listFilmSummaries } from '../films/summary';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';

export const PAGE_SIZE = 24;

interface FilmographyIds {
  upcomingIds: string[];
  /** From `offset` on; more than PAGE_SIZE means that there is another page. */
  pastIds: string[];
  offset: number;
}

/** A film without a listed date goes by its year, and one without either comes last. */
export function sortLatestFirst<
  Film extends Pick<FilmSummary, 'id' | 'release' | 'year'>,
>(films: Film[]) {
  const getDate = (film: Film) => film.release?.date ?? String(film.year ?? '');
  return orderBy(films, [getDate, 'id'], ['desc', 'asc']);
}

/** Loads a page of past films. The first page also has the upcoming ones. */
export async function loadFilmography(
  context: ServerContext,
  viewer: Viewer,
  { upcomingIds, pastIds, offset }: FilmographyIds,
  creditsByFilmId = new Map<string, Contribution[]>(),
): Promise<Filmography> {
  const page = toPage(pastIds, offset, PAGE_SIZE);
  const summaries = await listFilmSummaries(
    context,
    viewer,
    offset === 0 ? [...upcomingIds, ...page.items] : page.items,
  );
  const items = summaries.map(summary => {
    const credits = creditsByFilmId.get(summary.id) ?? [];
    return { roles: credits.map(credit => credit.role), credits, ...summary };
  });
  const [past, upcoming] = partition(items, item =>
    page.items.includes(item.id),
  );
  return {
    upcoming: sortFilms(upcoming, 'theatrical'),
    past: sortLatestFirst(past),
    next_offset: page.next_offset,
  };
}
