import type { TargetType } from '@forereel/core';
import difference from 'lodash/difference.js';
import takeWhile from 'lodash/takeWhile.js';
import uniq from 'lodash/uniq.js';
import { isArticle, isOptionalWord, toCanonicalWords } from '../text/synonyms';
import {
  getNameTerms,
  getPairTerm,
  toDocument,
  toYearWord,
} from '../text/terms';
import {
  getEmojiWords,
  isUnspacedWord,
  splitAtApostrophes,
  splitWords,
  truncateText,
} from '../text/words';

// A B-tree row holds 2,704 bytes, which the document shares with a term and an id.
const MAX_DOCUMENT_BYTES = 1500;
const PUNCTUATED_WORDS = /[\p{L}\p{N}]+(?:[\p{P}\p{S}][\p{L}\p{N}]+)+/gu;
const INITIALS = /\b[a-z](?: [a-z]\b)+/g;

/** Returns "spiderman" for "Spider-Man", "brien" for "O'Brien" and "jj" for "J. J.". */
function getAlternativeSpellings(name: string, words: string[]) {
  const punctuatedWords = name.match(PUNCTUATED_WORDS) ?? [];
  const initials = words.join(' ').match(INITIALS) ?? [];
  return [
    ...[...punctuatedWords, ...initials].flatMap(text =>
      splitWords(splitWords(text).join('')),
    ),
    ...punctuatedWords
      .flatMap(splitAtApostrophes)
      .filter(part => part.length > 2),
    ...toCanonicalWords(words),
    ...getEmojiWords(name),
  ];
}

/** Returns "deniro" for "De Niro". */
function joinAdjacentWords(type: TargetType, words: string[]) {
  return words
    .slice(1)
    .map((_, index) => words.slice(index, index + 2))
    .filter(
      pair =>
        !pair.some(word => isOptionalWord(type, word) || isUnspacedWord(word)),
    )
    .map(pair => pair.join(''));
}

/** Any part of a word is a prefix of one of its suffixes. */
function getSuffixes(word: string) {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(index).join(''));
}

/** Returns "mgm" for "Metro-Goldwyn-Mayer". */
function getAcronym(words: string[]) {
  return words.map(word => truncateText(word, 1)).join('');
}

function analyzeName(type: TargetType, name: string) {
  const words = splitWords(name);
  const [firstWord = '', ...otherWords] = words;
  const hasArticle =
    type !== 'person' && isArticle(firstWord) && otherWords.length > 0;
  // Joining given names too would add a distinct word for nearly every person.
  const surnames =
    type === 'person' ? otherWords.filter(word => word.length > 1) : [];
  return {
    words,
    spellings: [
      ...getAlternativeSpellings(name, words),
      ...joinAdjacentWords(type, surnames),
    ],
    fragments: [
      ...words.filter(isUnspacedWord).flatMap(getSuffixes),
      ...(type === 'person' ? [] : joinAdjacentWords(type, words)),
      ...(type === 'studio' && words.length > 2 ? [getAcronym(words)] : []),
    ],
    nameTerms: [
      ...getNameTerms(type, words),
      ...(hasArticle ? getNameTerms(type, otherWords) : []),
    ],
  };
}

function limitDocumentSize(words: string[]) {
  let byteCount = 0;
  return takeWhile(words, word => {
    byteCount += Buffer.byteLength(toDocument([word]));
    return byteCount <= MAX_DOCUMENT_BYTES;
  });
}

function getPairTerms(type: TargetType, words: string[]) {
  return words.flatMap((word, index) =>
    words
      .toSpliced(index, 1)
      .flatMap(other => getPairTerm(type, word, other) ?? []),
  );
}

/** Returns the text columns of the search entry that has `names`. */
export function analyzeEntry(
  type: TargetType,
  names: string[],
  year: number | null,
) {
  const analyses = uniq(names).map(name => analyzeName(type, name));
  const words = analyses.flatMap(analysis => analysis.words);
  const spellings = analyses.flatMap(analysis => analysis.spellings);
  const fragments = analyses.flatMap(analysis => analysis.fragments);
  const nameTerms = analyses.flatMap(analysis => analysis.nameTerms);
  const documentWords = limitDocumentSize([
    ...words,
    ...uniq(difference([...spellings, ...fragments], words)),
  ]);
  return {
    document: toDocument(
      year === null ? documentWords : [...documentWords, toYearWord(year)],
    ),
    terms: uniq([
      ...documentWords,
      ...nameTerms,
      ...getPairTerms(type, documentWords),
    ]),
    // No typo is corrected to a fragment: "nolan" would find "No Man's Land" through "noman".
    fragments: difference(fragments, words, spellings),
  };
}
