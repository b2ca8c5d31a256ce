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
  return words.filter(word => {
    const minLength = isUnspacedWord(word) ? MIN_QUERY_LETTERS : 2;
    return word.length >= minLength && !/^\d/.test(word);
  });
}

/**
 * True when at most `maxEdits` insertions, deletions, substitutions and transpositions turn
 * `typed` into `word`. A full distance matrix is too slow for hundreds of words per query.
 */
function isWithinEdits(typed: string, word: string, maxEdits: number): boolean {
  if (typed === word) return true;
  if (maxEdits === 0 || Math.abs(typed.length - word.length) > maxEdits) {
    return false;
  }

  let index = 0;
  while (typed[index] === word[index]) index++;
  const typedRest = typed.slice(index);
  const wordRest = word.slice(index);
  const isTransposed =
    typedRest[0] === wordRest[1] && typedRest[1] === wordRest[0];
  return (
    isWithinEdits(typedRest.slice(1), wordRest.slice(1), maxEdits - 1) ||
    isWithinEdits(typedRest.slice(1), wordRest, maxEdits - 1) ||
    isWithinEdits(typedRest, wordRest.slice(1), maxEdits - 1) ||
    (isTransposed &&
      isWithinEdits(typedRest.slice(2), wordRest.slice(2), maxEdits - 1))
  );
}

function isMisspelledPrefix(typed: string, word: string) {
  return (
    typed.length >= MIN_UNFINISHED_LENGTH &&
    [-1, 0, 1].some(lengthChange =>
      isWithinEdits(typed, word.slice(0, typed.length + lengthChange), 1),
    )
  );
}

/** Returns the typos that turn `word` into `typed`, or null when their length or `maxTypoCount` allows fewer. */
export function countTypos(typed: string, word: string, maxTypoCount: number) {
  const length = Math.max(typed.length, word.length);
  if (length >= MIN_LENGTH_FOR_ONE_TYPO && isWithinEdits(typed, word, 1)) {
    return 1;
  }
  if (maxTypoCount < 2) return null;
  if (length >= MIN_LENGTH_FOR_TWO_TYPOS && isWithinEdits(typed, word, 2)) {
    return 2;
  }
  // The missing end of a misspelled word counts as its second typo.
  return isMisspelledPrefix(typed, word) ? 2 : null;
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
