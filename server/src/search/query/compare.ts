import { getKeyWordCount } from '../indexing/postings';
import type { Segment } from '../indexing/segment';
import type { WordRange } from './corrections';
import type { Term } from './terms';

// A cost of 1 weighs as much as being e times less popular.
const PARTIAL_NAME_COST = 4;
const UNMATCHED_WORD_COST = 0.7;
export const LAST_PREFIX_COST = 0.5;
/** For an unfinished word before the last, or a word out of order. People seldom type either. */
const IRREGULAR_WORD_COST = 4;

export function getGapCost(inexactCost: number, unmatchedCount: number) {
  const cost = inexactCost + unmatchedCount * UNMATCHED_WORD_COST;
  return cost > 0 ? PARTIAL_NAME_COST + cost : 0;
}

/** Returns the cost of the `terms` that no name with `initialMask` can match. */
export function getMinDropCost(initialMask: number, terms: Term[]) {
  let cost = 0;
  for (const term of terms) {
    if (!(term.initialMask & initialMask)) cost += term.dropCost;
  }
  return cost;
}

function findRange(ranges: WordRange[], node: number) {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const range = ranges[middle];
    if (!range || node < range.start) high = middle;
    else if (node >= range.end) low = middle + 1;
    else return range;
  }
  return undefined;
}

function isCloser(a: WordRange, b: WordRange) {
  return a.editCost === b.editCost
    ? b.isPrefix && !a.isPrefix
    : a.editCost < b.editCost;
}

/**
 * Gives each of `terms` its closest unused word of a name. `guessCost` is for what was typed and
 * is not in the name, and `gapCost` for what is in the name and was not typed.
 */
export function compareName(
  segment: Segment,
  name: number,
  header: number,
  terms: Term[],
) {
  const { words, wordOffsets } = segment;
  const offset = wordOffsets[name] ?? 0;
  const wordCount = (wordOffsets[name + 1] ?? 0) - offset;
  const lastTerm = terms.at(-1);
  let guessCost = 0;
  let inexactCost = 0;
  let usedPositions = 0;
  let unmatchedCount = wordCount;
  let previousPosition = -1;

  for (const term of terms) {
    let closest: WordRange | undefined;
    let closestPosition = 0;
    for (let position = 0; position < wordCount; position++) {
      if (usedPositions & (1 << position)) continue;
      if (term.isAttached && position !== previousPosition + 1) continue;
      const range = findRange(term.ranges, words[offset + position] ?? 0);
      if (range && (!closest || isCloser(range, closest))) {
        closest = range;
        closestPosition = position;
      }
    }
    if (!closest) {
      if (!term.year || term.year !== segment.years[name]) {
        guessCost += term.dropCost;
      }
      continue;
    }
    guessCost += closest.editCost;
    if (closest.isPrefix) {
      inexactCost += term === lastTerm ? LAST_PREFIX_COST : IRREGULAR_WORD_COST;
    }
    if (closestPosition < previousPosition) inexactCost += IRREGULAR_WORD_COST;
    usedPositions |= 1 << closestPosition;
    previousPosition = closestPosition;
    unmatchedCount--;
  }

  const hasArticle = getKeyWordCount(header) < wordCount;
  if (hasArticle && !(usedPositions & 1)) unmatchedCount--;
  const gapCost = getGapCost(inexactCost, unmatchedCount);
  return { guessCost, gapCost, hasInexactWord: inexactCost > 0 };
}
