import getEditDistance from 'damerau-levenshtein';
import { isUnspacedWord } from '../text/words';

const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
/** The prefix length of get_spelling_keys, below which an unfinished word shares no key. */
const MIN_UNFINISHED_LENGTH = 7;
/** With fewer letters, most nonsense is one typo away from some name. */
const MIN_QUERY_LETTERS = 4;
export const MAX_QUERY_TYPOS = 3;

/** Returns the query words whose spelling may be corrected. */
export function getCorrectableWords(words: string[]) {
  if (words.join('').length < MIN_QUERY_LETTERS) return [];
  return words.filter(
    word =>
      word.length > 1 &&
      !/^\d/.test(word) &&
      !(isUnspacedWord(word) && word.length < MIN_QUERY_LETTERS),
  );
}

/** Returns the edit distance from `typed` to `word`, or null when it is more than their length allows. */
export function countTypos(typed: string, word: string) {
  const length = Math.max(typed.length, word.length);
  if (length < MIN_LENGTH_FOR_ONE_TYPO) return null;
  const maxTypoCount = length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  if (Math.abs(typed.length - word.length) <= maxTypoCount) {
    const { steps } = getEditDistance(typed, word);
    if (steps <= maxTypoCount) return steps;
  }
  // The missing end of a misspelled word counts as its second typo.
  const isUnfinished =
    typed.length >= MIN_UNFINISHED_LENGTH &&
    word.length > typed.length &&
    [-1, 0, 1].some(
      lengthChange =>
        getEditDistance(typed, word.slice(0, typed.length + lengthChange))
          .steps === 1,
    );
  return isUnfinished ? 2 : null;
}

/** The shortest query is corrected only by adding or swapping a letter: "dnue", but not "asdf". */
export function isPlausibleCorrection(queryWords: string[], word: string) {
  const letters = [...queryWords.join('')];
  return (
    letters.length > MIN_QUERY_LETTERS ||
    (word.length >= letters.length &&
      letters.every(letter => word.includes(letter)))
  );
}
