import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { countPostings, type Segment } from '../indexing/segment';
import { findNode, findPath, getSubtreeEnd, ROOT_NODE } from '../indexing/trie';
import { TYPO_COST } from '../text/editCosts';
import { FILLER_WORDS, listSynonyms } from '../text/vocabulary';
import { findSimilarWords, type WordRange } from './corrections';

export const DROPPED_WORD_COST = 9;
export const DROPPED_FILLER_COST = 2;
const COMMON_WORD_COUNT = 10;
const MIN_CORRECTABLE_QUERY_LENGTH = 4;
const MAX_SPLIT_COUNT = 3;
const CORRECTABLE_WORD = /^\D{3,}$/;

/** What one word of a query can match. */
export interface Term {
  ranges: WordRange[];
  postingCount: number;
  /** The cost of matching no word of a name. */
  dropCost: number;
  /** The term's word must come right after that of the previous term. */
  isAttached?: boolean;
  /** A film of this year matches the term without a word. */
  year?: number;
}

function createTerm(
  segment: Segment,
  ranges: WordRange[],
  options?: Partial<Term>,
): Term {
  return {
    ranges,
    postingCount: sumBy(ranges, ({ start, end }) =>
      countPostings(segment, start, end),
    ),
    dropCost: options?.dropCost ?? Infinity,
    isAttached: options?.isAttached,
    year: options?.year,
  };
}

function toWordRange(node: number, editCost = 0): WordRange {
  return { start: node, end: node + 1, editCost, isPrefix: false };
}

/** Returns the range of `text` itself, and then that of its completions. */
function findCompletions({ trie }: Segment, text: string): WordRange[] {
  const node = findNode(trie, text);
  if (!node) return [];
  return [
    toWordRange(node),
    {
      start: node + 1,
      end: getSubtreeEnd(trie, node),
      editCost: 0,
      isPrefix: true,
    },
  ];
}

/** Returns the ways to read `text` as adjacent words, such as "shah" and "rukh" for "shahrukh". */
function listSplits(
  segment: Segment,
  text: string,
  maxSplitCount: number,
  isAttached = false,
): Term[][] {
  if (maxSplitCount < 1) return [];
  return findPath(segment.trie, text.slice(0, -1)).flatMap((node, index) => {
    if (countPostings(segment, node, node + 1) === 0) return [];
    const createHead = (editCost: number) =>
      createTerm(segment, [toWordRange(node, editCost)], { isAttached });
    const createTail = (tail: string) =>
      createTerm(segment, findCompletions(segment, tail), { isAttached: true });
    const rest = text.slice(index + 1);
    return [
      [createHead(0), createTail(rest)],
      // A letter may have been typed in place of the space.
      ...(isAttached || index < 2 || rest.length < 4
        ? []
        : [[createHead(TYPO_COST), createTail(rest.slice(1))]]),
      ...listSplits(segment, rest, maxSplitCount - 1, true).map(terms => [
        createHead(0),
        ...terms,
      ]),
    ];
  });
}

function getMaxEditCost(segment: Segment, word: string, queryLength: number) {
  if (
    !CORRECTABLE_WORD.test(word) ||
    FILLER_WORDS.has(word) ||
    queryLength < MIN_CORRECTABLE_QUERY_LENGTH
  ) {
    return 0;
  }
  const node = findNode(segment.trie, word) ?? ROOT_NODE;
  const isCommon = countPostings(segment, node, node + 1) >= COMMON_WORD_COUNT;
  return Math.min(
    queryLength - 1,
    isCommon ? TYPO_COST : clamp(word.length, TYPO_COST, 2 * TYPO_COST),
  );
}

function createTypedTerms(
  segment: Segment,
  words: string[],
  maxGuessCost: number,
) {
  const queryLength = words.join('').length;
  return words.map((word, index) => {
    const maxCost =
      maxGuessCost &&
      Math.min(maxGuessCost, getMaxEditCost(segment, word, queryLength));
    // Only the last word can be both misspelt and unfinished.
    const maxPrefixCost =
      index === words.length - 1 ? Math.min(maxCost, TYPO_COST) : 0;
    const ranges =
      maxCost > 0
        ? findSimilarWords(segment.trie, word, maxCost, maxPrefixCost)
        : findCompletions(segment, word);
    return createTerm(segment, ranges, {
      dropCost: FILLER_WORDS.has(word)
        ? DROPPED_FILLER_COST
        : DROPPED_WORD_COST,
      year: Number(word) || undefined,
    });
  });
}

/** Returns the terms of `words` as typed, and with one word split, joined to the next or replaced by a synonym. */
export function listReadings(
  segment: Segment,
  words: string[],
  maxGuessCost: number,
) {
  const typedTerms = createTypedTerms(segment, words, maxGuessCost);
  const readings = [typedTerms];

  function addReading(index: number, replacedCount: number, terms: Term[]) {
    if (terms.every(term => term.postingCount > 0)) {
      readings.push(typedTerms.toSpliced(index, replacedCount, ...terms));
    }
  }

  words.forEach((word, index) => {
    const maxSplitCount = Math.min(MAX_SPLIT_COUNT, Math.ceil(word.length / 5));
    for (const terms of listSplits(segment, word, maxSplitCount)) {
      addReading(index, 1, terms);
    }

    const nextWord = words[index + 1];
    if (nextWord) {
      addReading(index, 2, [
        createTerm(segment, findCompletions(segment, word + nextWord)),
      ]);
    }

    for (const synonym of listSynonyms(word, index === 0)) {
      addReading(index, 1, [
        createTerm(segment, findCompletions(segment, synonym).slice(0, 1)),
      ]);
    }
  });
  return readings;
}
