import type { SearchGroup, SearchQuery } from '@forereel/core';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { toPage } from '../../http/pagination';
import { ENTRY_TYPES, getTargetId, type Segment } from '../indexing/segment';
import { ENOUGH_MATCHES, findMatches } from './findMatches';
import { type Match, TIERS } from './ranking';

const GROUPS = {
  person: { name: 'people', previewSize: 5 },
  studio: { name: 'studios', previewSize: 3 },
  film: { name: 'films', previewSize: 6 },
} as const;
const PAGE_SIZE = 20;
const MAX_RESULTS = 1000;

function isGuess(match: Match) {
  return match.tier === TIERS.guess;
}

function getMatchId({ segment, name }: Match) {
  return getTargetId(segment, name);
}

/** A whole name gives way only to a far more popular name that has the same words. */
function findTopMatch(matches: Match[]) {
  const hasWholeName = matches.some(match => match.tier === TIERS.wholeName);
  const candidates = matches.filter(
    match => !hasWholeName || match.inexactCount === 0,
  );
  return sortBy(candidates, isGuess, 'score')[0];
}

/** Returns the ids of the requested page of each group, and how the groups rank against each other. */
export function findPages(
  segments: Segment[],
  { q, group, offset }: SearchQuery,
) {
  const requests = ENTRY_TYPES.map(type => {
    const { name, previewSize } = GROUPS[type];
    const pageSize = group ? PAGE_SIZE : previewSize;
    return { type, name, pageSize, isRequested: (group ?? name) === name };
  });
  // The best matches of each group decide which guesses are kept, so every page needs them.
  const counts = requests.map(({ pageSize, isRequested }) =>
    isRequested ? Math.min(offset + pageSize + 1, MAX_RESULTS) : ENOUGH_MATCHES,
  );
  const matches = findMatches(segments, q, counts);
  const pages = requests.map(({ type, name, pageSize, isRequested }, index) => {
    const rows = (isRequested && matches[index]?.slice(offset)) || [];
    return { type, name, ...toPage(rows, offset, pageSize) };
  });

  const top = findTopMatch(pages.flatMap(page => page.items));
  const topPage = pages.find(
    page => offset === 0 && top && page.items.includes(top),
  );
  const sortedPages = sortBy(
    pages.map(({ name, items }) => ({
      name,
      items: items.filter(match => match !== top),
    })),
    ({ items }) => items.every(isGuess),
    ({ items }) => items.some(isGuess),
    ({ items }) => Math.min(...items.map(match => match.score)),
  );
  const pagesByName = keyBy(pages, 'name') as Record<
    SearchGroup,
    (typeof pages)[number]
  >;
  return {
    ids: mapValues(pagesByName, page => page.items.map(getMatchId)),
    top:
      top && topPage
        ? { target_type: topPage.type, target_id: getMatchId(top) }
        : null,
    group_order: sortedPages.map(page => page.name),
    next_offsets: mapValues(pagesByName, page => page.next_offset),
  };
}
