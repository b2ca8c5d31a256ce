import type { Segment } from '../indexing/segment';
import type { WordRange } from './corrections';
import type { Term } from './readings';

export const PARTIAL_NAME_COST = 4;
export const PREFIX_COST = 1.5;
const UNMATCHED_WORD_COST = 0.3;
const REORDERED_WORD_COST = 1.5;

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
    ? a.isPrefix < b.isPrefix
    : a.editCost < b.editCost;
}

/**
 * Gives each of `terms` its closest unused word of a name. `guessCost` is for what was typed and
 * is not in the name, and `gapCost` for what is in the name and was not typed.
 */
export function compareName(segment: Segment, name: number, terms: Term[]) {
  const { words, wordOffsets } = segment;
  const offset = wordOffsets[name] ?? 0;
  const wordCount = (wordOffsets[name + 1] ?? 0) - offset;
  let guessCost = 0;
  let gapCost = 0;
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
      if (term.year !== segment.years[name]) guessCost += term.dropCost;
      continue;
    }
    guessCost += closest.editCost;
    if (closest.isPrefix) gapCost += PREFIX_COST;
    if (closestPosition < previousPosition) gapCost += REORDERED_WORD_COST;
    usedPositions |= 1 << closestPosition;
    previousPosition = closestPosition;
    unmatchedCount--;
  }

  if (!(usedPositions & 1) && segment.articleNodes.includes(words[offset])) {
    unmatchedCount--;
  }
  gapCost += unmatchedCount * UNMATCHED_WORD_COST;
  return { guessCost, gapCost: gapCost > 0 ? gapCost + PARTIAL_NAME_COST : 0 };
}
