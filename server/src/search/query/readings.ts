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

/** A longer query can afford to drop the word. */
const MAX_REREAD_WORD_COUNT = 8;
const MAX_SPLIT_COUNT = 3;
const LETTERS_PER_SPLIT = 5;
const MIN_MISTYPED_SPACE_LENGTH = 7;

/** Returns the terms of `words` as typed, with one word split, a space removed or moved, and with one synonym. */
export function listReadings(
  segment: Segment,
  words: string[],
  maxGuessCost: number,
) {
  const typedTerms = createTypedTerms(segment, words, maxGuessCost);
  const readings = [typedTerms];
  if (words.length > MAX_REREAD_WORD_COUNT) return readings;

  function toWordTerm(word: string, isAttached = false) {
    const ranges = findCompletions(segment, word).slice(0, 1);
    return createTerm(segment, ranges, { isAttached });
  }

  function toTailTerm(text: string, editCost = 0) {
    const ranges = findCompletions(segment, text, editCost);
    return createTerm(segment, ranges, { isAttached: true });
  }

  words.forEach((word, index) => {
    function addReading(replacedCount: number, ...terms: Term[]) {
      if (terms.some(term => term.postingCount === 0)) return;
      readings.push(typedTerms.toSpliced(index, replacedCount, ...terms));
    }

    /** Reads `text` as adjacent words, such as "shah" and "rukh" for "shahrukh". */
    function addSplits(heads: Term[], text: string) {
      if (heads.length >= MAX_SPLIT_COUNT) return;
      if (heads.length >= word.length / LETTERS_PER_SPLIT) return;
      for (const end of findPath(segment.trie, text.slice(0, -1)).keys()) {
        const head = toWordTerm(text.slice(0, end + 1), heads.length > 0);
        if (head.postingCount === 0) continue;
        const rest = text.slice(end + 1);
        addReading(1, ...heads, head, toTailTerm(rest));
        if (heads.length === 0 && word.length >= MIN_MISTYPED_SPACE_LENGTH) {
          addReading(1, head, toTailTerm(rest.slice(1), TYPO_COST));
        }
        addSplits([...heads, head], rest);
      }
    }

    addSplits([], word);
    for (const synonym of listSynonyms(word, index === 0)) {
      addReading(1, toWordTerm(synonym));
    }
    if (index === words.length - 1) return;

    const pair = word + words[index + 1];
    addReading(2, createTerm(segment, findCompletions(segment, pair)));
    for (const length of [word.length - 1, word.length + 1]) {
      const tail = toTailTerm(pair.slice(length), SWAP_COST);
      addReading(2, toWordTerm(pair.slice(0, length)), tail);
    }
  });
  return readings;
}
