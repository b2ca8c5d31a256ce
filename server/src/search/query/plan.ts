import type { TargetType } from '@forereel/core';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  getExtraLetterTerms,
  getNameTerms,
  toDocumentPattern,
  toYearWord,
} from '../text/terms';
import { getCorrectedVariants } from './corrections';
import { MAX_QUERY_TYPOS } from './typos';
import {
  getTexts,
  getVariants,
  type QueryWord,
  type Variant,
} from './variants';
import { getScanCost, type Vocabulary } from './vocabulary';

/** Bounds the work of a query whose every word is a short prefix. */
const MAX_COMPLETIONS = 1000;

/** An argument of find_matches: the postings of `term` whose document matches every pattern. */
interface Scan {
  term: string;
  /** When set, `term` is a prefix, and the completions of this many entries are scanned. */
  completion_limit?: number;
  patterns: string[];
}

export interface Tier {
  scans: Scan[];
  /** This tier and the later ones run only when no earlier tier has a match. */
  is_fallback: boolean;
}

function getYearPatterns({ year }: Variant) {
  return year ? [toDocumentPattern(toYearWord(year), true)] : [];
}

/** Each query word needs a word of its own: "robert r" does not match "Robert Mitchum". */
function getWordPattern({ text, isPrefix }: QueryWord, variant: Variant) {
  const sharingWords = getTexts(variant).filter(other =>
    isPrefix ? other.startsWith(text) : other === text,
  );
  return toDocumentPattern(text, isPrefix, sharingWords.length);
}

function toWholeWords(variant: Variant): Variant {
  return {
    ...variant,
    words: variant.words.map(({ text }) => ({ text, isPrefix: false })),
  };
}

function createTier(scans: Scan[], isFallback = false): Tier {
  return {
    scans: uniqBy(scans, scan =>
      [scan.term, scan.completion_limit, scan.patterns].join(),
    ),
    is_fallback: isFallback,
  };
}

/** Returns the scans that find the first `resultLimit` matches, in tiers from exact to corrected. */
export function planSearch(
  type: TargetType,
  queryWords: string[],
  vocabulary: Vocabulary,
  resultLimit: number,
): Tier[] {
  function createNameScans(variant: Variant): Scan[] {
    return getNameTerms(type, getTexts(variant)).map(term => ({
      term,
      patterns: getYearPatterns(variant),
    }));
  }

  /** Scans the rarest word of `variant` and filters by the others. */
  function createWordScans(variant: Variant): Scan[] {
    const rarestWord = minBy(variant.words, word =>
      getScanCost(vocabulary, word),
    );
    if (!rarestWord || getScanCost(vocabulary, rarestWord) === 0) return [];
    const patterns = [
      ...variant.words
        .filter(word => word !== rarestWord)
        .map(word => getWordPattern(word, variant)),
      ...getYearPatterns(variant),
    ];
    const completionLimit = patterns.length > 0 ? MAX_COMPLETIONS : resultLimit;
    return [
      {
        term: rarestWord.text,
        completion_limit: rarestWord.isPrefix ? completionLimit : undefined,
        patterns,
      },
    ];
  }

  const variants = getVariants(type, queryWords);
  const uncorrected = [...variants.typed, ...variants.canonical];
  const isIndexedName = (scan: Scan) => vocabulary.name.has(scan.term);
  const uncorrectedTiers = [
    createTier(variants.typed.flatMap(createNameScans).filter(isIndexedName)),
    createTier(uncorrected.map(toWholeWords).flatMap(createWordScans)),
    createTier(uncorrected.flatMap(createWordScans)),
    createTier(variants.relaxed.flatMap(createWordScans)),
  ];

  // A scan without patterns always has a match, after which no fallback tier would run.
  const hasCertainMatch = uncorrectedTiers.some(tier =>
    tier.scans.some(scan => scan.patterns.length === 0),
  );
  const maxTypoCount = hasCertainMatch ? 1 : MAX_QUERY_TYPOS;
  const corrected = variants.typed.flatMap(variant =>
    getCorrectedVariants(variant, vocabulary, maxTypoCount),
  );
  const extraLetterScans = getExtraLetterTerms(queryWords).map(term => ({
    term,
    patterns: [],
  }));
  const correctedTiers = range(1, maxTypoCount + 1).flatMap(typoCount => {
    const tierVariants = corrected.filter(
      variant => variant.typoCount === typoCount,
    );
    const nameScans = tierVariants.flatMap(createNameScans);
    if (typoCount === 1) {
      nameScans.push(...extraLetterScans.filter(isIndexedName));
    }
    return [
      createTier(nameScans, typoCount > 1),
      createTier(tierVariants.flatMap(createWordScans)),
    ];
  });
  return [...uncorrectedTiers, ...correctedTiers].filter(
    tier => tier.scans.length > 0,
  );
}
