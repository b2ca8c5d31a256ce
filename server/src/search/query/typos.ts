import type { Dictionary } from '../dictionary/dictionary';
import { findSimilarPrefixes } from '../dictionary/similar';
import { isUnspacedWord } from '../text/words';
import type { QueryWord } from './variants';

const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const MIN_UNFINISHED_LENGTH = 7;
/** With fewer letters, most nonsense is one typo away from some name. */
const MIN_QUERY_LETTERS = 4;
/** The other words of a query this long identify a misspelled "of" or "to". */
const LONG_QUERY_LETTERS = 10;
const COMMON_WORD_ENTRY_COUNT = 50;
/** Edits work on UTF-16 code units, so one can split a character. */
const LONE_SURROGATE = /\p{Surrogate}/u;

interface Correction {
  word: QueryWord;
  typoCount: number;
}

function isCorrectable(typed: string, queryText: string) {
  const minLength = isUnspacedWord(typed) ? MIN_QUERY_LETTERS : 2;
  return (
    queryText.length >= MIN_QUERY_LETTERS &&
    typed.length >= minLength &&
    !/^\d/.test(typed)
  );
}

function getAllowedTypoCount(wordLength: number, queryText: string) {
  if (wordLength >= MIN_LENGTH_FOR_TWO_TYPOS) return 2;
  const isIdentifiable =
    wordLength >= MIN_LENGTH_FOR_ONE_TYPO ||
    queryText.length >= LONG_QUERY_LETTERS;
  return isIdentifiable ? 1 : 0;
}

/** The shortest query is corrected only by adding or swapping a letter: "dnue", but not "asdf". */
function isPlausibleCorrection(queryText: string, word: string) {
  const letters = [...queryText];
  return (
    letters.length > MIN_QUERY_LETTERS ||
    (word.length >= letters.length &&
      letters.every(letter => word.includes(letter)))
  );
}

/** Returns the indexed words that `typed`, a word of `queryText`, may be a misspelling of. */
export function findCorrections(
  dictionary: Dictionary,
  typed: string,
  queryText: string,
  maxTypoCount: number,
) {
  if (maxTypoCount < 1 || !isCorrectable(typed, queryText)) return [];
  const allowsTwoTypos =
    maxTypoCount > 1 && typed.length + 2 >= MIN_LENGTH_FOR_TWO_TYPOS;
  // A wrong first letter is the rarest typo and the costliest to look for.
  const trustsFirstLetter =
    maxTypoCount === 1 &&
    dictionary.countPostings(typed).ofWord >= COMMON_WORD_ENTRY_COUNT;
  const matches = new Map([
    ...(allowsTwoTypos
      ? findSimilarPrefixes(dictionary, typed, {
          maxEdits: 2,
          trustsFirstLetter: true,
        })
      : []),
    ...findSimilarPrefixes(dictionary, typed, {
      maxEdits: 1,
      trustsFirstLetter,
    }),
  ]);

  const corrections: Correction[] = [];
  for (const [text, { range, editCount: typoCount }] of matches) {
    if (text.startsWith(typed) || LONE_SURROGATE.test(text)) continue;
    const length = Math.max(typed.length, text.length);
    if (
      dictionary.isCorrectionTarget(range) &&
      typoCount <= getAllowedTypoCount(length, queryText) &&
      isPlausibleCorrection(queryText, text)
    ) {
      corrections.push({ word: { text, isPrefix: false }, typoCount });
    }
    // The missing end of a misspelled word counts as its second typo.
    if (
      allowsTwoTypos &&
      typoCount === 1 &&
      typed.length >= MIN_UNFINISHED_LENGTH
    ) {
      corrections.push({ word: { text, isPrefix: true }, typoCount: 2 });
    }
  }
  return corrections;
}
