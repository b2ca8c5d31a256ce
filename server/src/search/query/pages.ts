import type { SearchGroup, SearchQuery, TargetType } from '@forereel/core';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { toPage } from '../../http/pagination';
import { ENTRY_TYPES, type Segment } from '../indexing/segment';
import { ENOUGH_MATCHES, findMatches } from './findMatches';
import { type Match, TIERS } from './ranking';

/** In the order of ENTRY_TYPES. */
const GROUPS: Record<SearchGroup, { type: TargetType; previewSize: number }> = {
  people: { type: 'person', previewSize: 5 },
  studios: { type: 'studio', previewSize: 3 },
  films: { type: 'film', previewSize: 6 },
};
const PAGE_SIZE = 20;
const MAX_RESULTS = 1000;

const isGuess = (match: Match) => match.tier === TIERS.guess;

/** Returns the ids of the requested page of each group, and how the groups rank against each other. */
export function findPages(segments: Segment[], query: SearchQuery) {
  const { q, group, offset } = query;
  const requests = mapValues(GROUPS, ({ type, previewSize }, name) => ({
    type,
    size: group ? PAGE_SIZE : previewSize,
    isOmitted: (group ?? name) !== name,
  }));
  // The best matches of each group decide which guesses are kept, so every page needs them.
  const counts = Object.values(requests).map(({ size, isOmitted }) =>
    isOmitted ? ENOUGH_MATCHES : Math.min(offset + size + 1, MAX_RESULTS),
  );
  const groups = findMatches(segments, q, counts);
  const pages = mapValues(requests, ({ type, size, isOmitted }) => {
    const matches = isOmitted ? [] : (groups[ENTRY_TYPES.indexOf(type)] ?? []);
    const rows = matches.slice(offset).map(match => ({ type, ...match }));
    return toPage(rows, offset, size);
  });

  // A whole name gives way only to a far more popular name that has the same words.
  const matches = Object.values(pages).flatMap(page => page.items);
  const hasWholeName = matches.some(match => match.tier === TIERS.wholeName);
  const top = sortBy(matches, isGuess, 'score').find(
    match => offset === 0 && !(hasWholeName && match.hasInexactWord),
  );
  const listOthers = (name: SearchGroup) =>
    pages[name].items.filter(match => match !== top);
  const groupOrder = sortBy(
    Object.keys(GROUPS) as SearchGroup[],
    name => listOthers(name).every(isGuess),
    name => listOthers(name).some(isGuess),
    name => GROUPS[name].type !== top?.type,
    name => Math.min(...listOthers(name).map(match => match.score)),
  );
  // Guesses that would stand above a later group's matches as typed move to their next page.
  const typedGroups = groupOrder.filter(
    name => !listOthers(name).every(isGuess),
  );
  for (const name of typedGroups.slice(0, -1)) {
    const { items } = pages[name];
    if (items.some(isGuess)) {
      pages[name] = toPage(items, offset, items.findIndex(isGuess));
    }
  }
  return {
    ids: mapValues(pages, page => page.items.map(match => match.id)),
    top: top ? { target_type: top.type, target_id: top.id } : null,
    group_order: groupOrder,
    next_offsets: mapValues(pages, page => page.next_offset),
  };
}
