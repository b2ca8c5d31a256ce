import clamp from 'lodash/clamp.js';
import { countPostings } from '../indexing/postings';
import type { Segment } from '../indexing/segment';
import { findNode, findPath } from '../indexing/trie';
import { toLetterBit, TYPO_COST } from '../text/editCosts';
import { FILLER_WORDS } from '../text/vocabulary';
import { findSimilarWords, type WordRange } from './corrections';

export const DROP_COSTS = { rare: 9, common: 7, filler: 2 };
export const MAX_GUESS_COST = 2 * DROP_COSTS.rare + TYPO_COST;
const MIN_COMMON_WORD_COUNT = 100;
const MIN_CORRECTABLE_LENGTH = 4;
const YEAR = /^(18|19|20)\d\d$/;

/** What one word of a query can match. */
export interface Term {
  ranges: WordRange[];
  postingCount: number;
  /** A name needs one of these initials to match. */
  initialMask: number;
  /** The cost of matching no word of a name. */
  dropCost: number;
  /** The term's word must come right after that of the previous term. */
  isAttached: boolean;
  /** A film of this year matches the term without a word. 0 for none. */
  year: number;
}

export function createTerm(
  { postings }: Segment,
  ranges: WordRange[],
  { dropCost = MAX_GUESS_COST + 1, isAttached = false, year = 0 } = {},
): Term {
  let postingCount = 0;
  let initialMask = year ? ~0 : 0;
  for (const { start, end, initial } of ranges) {
    const count = countPostings(postings, start, end);
    postingCount += count;
    if (count > 0) initialMask |= toLetterBit(initial);
  }
  return { ranges, postingCount, initialMask, dropCost, isAttached, year };
}

/** Returns the range of `text` itself, and then that of its completions. */
export function findCompletions(
  { trie }: Segment,
  text: string,
  editCost = 0,
): WordRange[] {
  const subtree = findPath(trie, text)[text.length - 1];
  if (!subtree) return [];
  const { start, end } = subtree;
  const initial = text.charCodeAt(0);
  return [
    { start, end: start + 1, initial, editCost, isPrefix: false },
    { start: start + 1, end, initial, editCost, isPrefix: true },
  ];
}

function isCorrectable(word: string) {
  return /^\D{3,}$/.test(word) && !FILLER_WORDS.has(word);
}

/** Returns a term for each of `words`, with the corrections that cost up to `maxGuessCost`. */
export function createTypedTerms(
  segment: Segment,
  words: string[],
  maxGuessCost: number,
) {
  const { trie, postings } = segment;
  const queryLength = words.join('').length;
  const countNames = (word: string) =>
    isCorrectable(word)
      ? countPostings(postings, findNode(trie, word))
      : Infinity;
  const lowestCount = Math.min(...words.map(countNames));
  // The rarest words say the most, and are the likeliest to be misspelt.
  const isRare = (word: string) =>
    isCorrectable(word) && countNames(word) === lowestCount;

  function getMaxEditCost(word: string) {
    if (!isCorrectable(word) || queryLength < MIN_CORRECTABLE_LENGTH) return 0;
    const count = countNames(word);
    if (count === 0) return clamp(word.length, TYPO_COST, 2 * TYPO_COST);
    // A word is probably typed right if it is very common, or the query has others to blame or be found by.
    const isTrusted =
      count >= MIN_COMMON_WORD_COUNT || lowestCount === 0 || words.length > 2;
    return isTrusted && !isRare(word) ? TYPO_COST - 1 : TYPO_COST;
  }

  return words.map((word, index) => {
    const maxCost = Math.min(
      maxGuessCost,
      getMaxEditCost(word),
      queryLength - 1,
    );
    // Only the last word can be both misspelt and unfinished.
    const isUnfinished =
      index === words.length - 1 && word.length >= MIN_CORRECTABLE_LENGTH;
    const maxPrefixCost = isUnfinished ? Math.min(maxCost, TYPO_COST) : 0;
    const ranges =
      maxCost > 0
        ? findSimilarWords(trie, word, maxCost, maxPrefixCost)
        : findCompletions(segment, word);
    const kind = isRare(word) ? 'rare' : 'common';
    return createTerm(segment, ranges, {
      dropCost: DROP_COSTS[FILLER_WORDS.has(word) ? 'filler' : kind],
      year: YEAR.test(word) ? Number(word) : 0,
    });
  });
}
