import type { TargetType } from '@forereel/core';
import type { Dictionary } from '../dictionary/dictionary';
import {
  getExtraLetterTerms,
  getNameTerms,
  getPairTerm,
  toDocumentPattern,
  toYearWord,
} from '../text/terms';
import { getTexts, type QueryWord, type Variant } from './variants';

/** When every word of a query is common, a scan fills its page within this many postings. */
const MAX_ORDERED_SCAN_COST = 2000;

/** An argument of find_matches: postings whose document matches every pattern. */
export interface Scan {
  /**
   * - term: the postings of `term`, best first.
   * - best_completions: the same for `term` and its most popular completions.
   * - all_completions: every posting of the longer terms that start with `term`.
   */
  kind: 'term' | 'best_completions' | 'all_completions';
  term: string;
  patterns: string[];
}

function getYearPatterns({ year }: Variant) {
  return year ? [toDocumentPattern(toYearWord(year), true)] : [];
}

/** Each query word needs a word of its own: "robert r" does not match "Robert Mitchum". */
function getWordPattern({ text, isPrefix }: QueryWord, variant: Variant) {
  const sharingWords = variant.words.filter(other =>
    isPrefix ? other.text.startsWith(text) : other.text === text,
  );
  return toDocumentPattern(text, isPrefix, sharingWords.length);
}

/** Returns the kinds of scan that read every posting of `word`, and their cost in postings. */
function estimateScans(dictionary: Dictionary, word: QueryWord) {
  const { ofWord, ofCompletions } = dictionary.countPostings(word.text);
  const kinds: Scan['kind'][] = ofWord > 0 ? ['term'] : [];
  let cost = Math.min(ofWord, MAX_ORDERED_SCAN_COST);
  if (word.isPrefix && ofCompletions > 0) {
    kinds.push('all_completions');
    cost += ofCompletions;
  }
  return { word, kinds, cost };
}

export function createNameScans(type: TargetType, variant: Variant): Scan[] {
  const patterns = getYearPatterns(variant);
  return getNameTerms(type, getTexts(variant)).map(term => ({
    kind: 'term',
    term,
    patterns,
  }));
}

export function createExtraLetterScans(queryWords: string[]): Scan[] {
  return getExtraLetterTerms(queryWords).map(term => ({
    kind: 'term',
    term,
    patterns: [],
  }));
}

/** Scans the rarest word of `variant` and filters by the others. Empty when a word is not indexed. */
export function createWordScans(
  type: TargetType,
  variant: Variant,
  dictionary: Dictionary,
): Scan[] {
  const [rarest, ...others] = variant.words
    .map(word => estimateScans(dictionary, word))
    .sort((a, b) => a.cost - b.cost);
  if (!rarest?.cost) return [];

  const { text, isPrefix } = rarest.word;
  const patterns = [
    ...others.map(({ word }) => getWordPattern(word, variant)),
    ...getYearPatterns(variant),
  ];
  if (isPrefix && patterns.length === 0) {
    return [{ kind: 'best_completions', term: text, patterns }];
  }
  const term =
    (others[0] && getPairTerm(type, text, others[0].word.text)) ?? text;
  return rarest.kinds.map(kind => ({ kind, term, patterns }));
}
