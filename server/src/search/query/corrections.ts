import sortBy from 'lodash/sortBy.js';
import {
  countTypos,
  getCorrectableWords,
  isPlausibleCorrection,
} from './typos';
import {
  getTexts,
  type QueryWord,
  toCanonicalVariant,
  type Variant,
} from './variants';
import { getScanCost, type Vocabulary } from './vocabulary';

const MAX_VARIANTS = 40;

export interface CorrectedVariant extends Variant {
  typoCount: number;
  /** The product of the entry counts of the corrected words. */
  likelihood: number;
}

/** Returns the indexed words that `typed` may be a misspelling of. */
function getCorrections(
  typed: string,
  queryWords: string[],
  vocabulary: Vocabulary,
  maxTypoCount: number,
) {
  if (!getCorrectableWords(queryWords).includes(typed)) return [];
  const corrections = [...vocabulary.word].flatMap(([text, entryCount]) => {
    if (text.startsWith(typed)) return [];
    const typoCount = countTypos(typed, text, maxTypoCount);
    return typoCount && isPlausibleCorrection(queryWords, text)
      ? [{ word: { text, isPrefix: false }, typoCount, likelihood: entryCount }]
      : [];
  });
  // A fixed order makes every page of a query keep the same variants.
  return sortBy(corrections, ({ word }) => word.text);
}

/** Returns the likeliest corrections of `variant`, fewest typos first, by a beam search over its words. */
export function getCorrectedVariants(
  variant: Variant,
  vocabulary: Vocabulary,
  maxTypoCount: number,
) {
  const queryWords = getTexts(variant);
  const canonicalWords = toCanonicalVariant(variant).words;
  let beam: CorrectedVariant[] = [
    { ...variant, words: [], typoCount: 0, likelihood: 1 },
  ];
  for (const [index, typedWord] of variant.words.entries()) {
    const spellings = new Set<QueryWord>([
      typedWord,
      canonicalWords[index] ?? typedWord,
    ]);
    const options = [
      ...[...spellings]
        .filter(word => getScanCost(vocabulary, word) > 0)
        .map(word => ({ word, typoCount: 0, likelihood: 1 })),
      ...getCorrections(typedWord.text, queryWords, vocabulary, maxTypoCount),
    ];
    beam = beam
      .flatMap(partial =>
        options.map(option => ({
          year: partial.year,
          words: [...partial.words, option.word],
          typoCount: partial.typoCount + option.typoCount,
          likelihood: partial.likelihood * option.likelihood,
        })),
      )
      .filter(partial => partial.typoCount <= maxTypoCount)
      .sort((a, b) => a.typoCount - b.typoCount || b.likelihood - a.likelihood)
      .slice(0, MAX_VARIANTS);
  }
  return beam.filter(corrected => corrected.typoCount > 0);
}
