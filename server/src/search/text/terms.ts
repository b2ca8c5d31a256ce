import type { TargetType } from '@forereel/core';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { isOptionalWord, toCanonicalWords } from './synonyms';
import { truncateText } from './words';

// These distinguish other terms from words.
export const NAME_TERM_PREFIX = '=';
export const PAIR_TERM_PREFIX = '+';
const MAX_NAME_TERM_LENGTH = 64;
const MIN_TWO_WORD_LENGTH = 7;

/** Has no spaces, so that "walle" equals "WALL-E" and "di caprio" equals "DiCaprio". */
function toNameTerm(words: string[]) {
  return truncateText(NAME_TERM_PREFIX + words.join(''), MAX_NAME_TERM_LENGTH);
}

/** Returns the terms of a whole name: as written, and canonical without inner optional words. */
export function getNameTerms(type: TargetType, words: string[]) {
  const essentialWords = toCanonicalWords(words).filter(
    (word, index) => index === 0 || !isOptionalWord(type, word),
  );
  return uniq([toNameTerm(words), toNameTerm(essentialWords)]);
}

/** Returns the name terms of `words` without one inner letter, which may have been meant as a space. */
export function getExtraLetterTerms(words: string[]) {
  const letters = [...words.join('')];
  if (letters.length < MIN_TWO_WORD_LENGTH) return [];
  return range(2, letters.length - 2).map(index =>
    toNameTerm(letters.toSpliced(index, 1)),
  );
}

/**
 * Returns the term of a person's `word` beside another word's initial, if that is a Latin letter.
 * Thousands share a given name, and the initial selects about a fifteenth of them.
 */
export function getPairTerm(type: TargetType, word: string, otherWord: string) {
  const initial = otherWord.charAt(0);
  return type === 'person' && initial >= 'a' && initial <= 'z'
    ? PAIR_TERM_PREFIX + initial + word
    : undefined;
}

/** A film's year as a document word that no title word can equal. */
export function toYearWord(year: number | string) {
  return `#${year}`;
}

export function toDocument(words: string[]) {
  return words.map(word => `<${word}>`).join('');
}

/** Returns the LIKE pattern of a document that has `word` at least `count` times. */
export function toDocumentPattern(word: string, isPrefix: boolean, count = 1) {
  return `%${`<${word}${isPrefix ? '' : '>'}%`.repeat(count)}`;
}
