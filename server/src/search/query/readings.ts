import { countPostings } from '../indexing/postings';
import type { Segment } from '../indexing/segment';
import { findPath } from '../indexing/trie';
import { SWAP_COST, TYPO_COST } from '../text/editCosts';
import { listSynonyms } from '../text/vocabulary';
import {
  createTerm,
  createTypedTerms,
  findCompletions,
  type Term,
} from './terms';

const MAX_SPLIT_COUNT = 3;
const LETTERS_PER_SPLIT = 5;
const MIN_MISTYPED_SPACE_LENGTH = 7;

/** Returns the ways to read `text` as adjacent words, such as "shah" and "rukh" for "shahrukh". */
function listSplits(
  segment: Segment,
  text: string,
  maxSplitCount: number,
  isAttached = false,
): Term[][] {
  if (maxSplitCount < 1) return [];
  const splits: Term[][] = [];
  findPath(segment.trie, text.slice(0, -1)).forEach(({ start }, index) => {
    if (countPostings(segment.postings, start) === 0) return;
    const head = createWordTerm(segment, text.slice(0, index + 1), isAttached);
    const rest = text.slice(index + 1);
    splits.push([head, createTailTerm(segment, rest, 0)]);
    if (text.length >= MIN_MISTYPED_SPACE_LENGTH) {
      splits.push([head, createTailTerm(segment, rest.slice(1), TYPO_COST)]);
    }
    for (const terms of listSplits(segment, rest, maxSplitCount - 1, true)) {
      splits.push([head, ...terms]);
    }
  });
  return splits;
}

function createWordTerm(segment: Segment, word: string, isAttached = false) {
  return createTerm(segment, findCompletions(segment, word).slice(0, 1), {
    isAttached,
  });
}

function createTailTerm(segment: Segment, text: string, editCost: number) {
  return createTerm(segment, findCompletions(segment, text, editCost), {
    isAttached: true,
  });
}

/** Returns the terms of `words` as typed, with one space added, removed or moved, and with one synonym. */
export function listReadings(
  segment: Segment,
  words: string[],
  maxGuessCost: number,
) {
  const typedTerms = createTypedTerms(segment, words, maxGuessCost);
  const readings = [typedTerms];

  words.forEach((word, index) => {
    function addReading(replacedCount: number, ...terms: Term[]) {
      if (terms.every(term => term.postingCount > 0)) {
        readings.push(typedTerms.toSpliced(index, replacedCount, ...terms));
      }
    }

    const maxSplitCount = Math.min(
      MAX_SPLIT_COUNT,
      Math.ceil(word.length / LETTERS_PER_SPLIT),
    );
    for (const terms of listSplits(segment, word, maxSplitCount)) {
      addReading(1, ...terms);
    }
    for (const synonym of listSynonyms(word, index === 0)) {
      addReading(1, createWordTerm(segment, synonym));
    }
    if (index === words.length - 1) return;

    const pair = word + words[index + 1];
    addReading(2, createTerm(segment, findCompletions(segment, pair)));
    for (const length of [word.length - 1, word.length + 1]) {
      addReading(
        2,
        createWordTerm(segment, pair.slice(0, length)),
        createTailTerm(segment, pair.slice(length), SWAP_COST),
      );
    }
  });
  return readings;
}
