import type { Dictionary } from '../dictionary/dictionary';
import { findCorrections } from './typos';
import {
  getTexts,
  type QueryWord,
  toCanonicalVariant,
  type Variant,
} from './variants';

const MAX_VARIANTS = 40;

interface CorrectedVariant extends Variant {
  typoCount: number;
  /** The product of the entry counts of the corrected words. */
  likelihood: number;
}

function countPostings(dictionary: Dictionary, { text, isPrefix }: QueryWord) {
  const { ofWord, ofCompletions } = dictionary.countPostings(text);
  return isPrefix ? ofWord + ofCompletions : ofWord;
}

function compareLikelihood(a: CorrectedVariant, b: CorrectedVariant) {
  return a.typoCount - b.typoCount || b.likelihood - a.likelihood;
}

/** Returns the likeliest corrections of `variant`, fewest typos first, by a beam search over its words. */
export function getCorrectedVariants(
  variant: Variant,
  dictionary: Dictionary,
  maxTypoCount: number,
) {
  const queryText = getTexts(variant).join('');
  const canonicalWords = toCanonicalVariant(variant).words;
  let beam: CorrectedVariant[] = [
    { year: variant.year, words: [], typoCount: 0, likelihood: 1 },
  ];
  for (const [index, typedWord] of variant.words.entries()) {
    const [best] = beam;
    if (!best) break;
    const spellings = new Set([typedWord, canonicalWords[index] ?? typedWord]);
    const corrections = findCorrections(
      dictionary,
      typedWord.text,
      queryText,
      maxTypoCount - best.typoCount,
    );
    const options = [
      ...[...spellings]
        .filter(word => countPostings(dictionary, word) > 0)
        .map(word => ({ word, typoCount: 0, likelihood: 1 })),
      ...corrections.map(({ word, typoCount }) => ({
        word,
        typoCount,
        likelihood: countPostings(dictionary, word),
      })),
    ];
    const extended: CorrectedVariant[] = [];
    for (const partial of beam) {
      for (const option of options) {
        if (partial.typoCount + option.typoCount > maxTypoCount) continue;
        extended.push({
          year: partial.year,
          words: [...partial.words, option.word],
          typoCount: partial.typoCount + option.typoCount,
          likelihood: partial.likelihood * option.likelihood,
        });
      }
    }
    beam = extended.sort(compareLikelihood).slice(0, MAX_VARIANTS);
  }
  return beam.filter(corrected => corrected.typoCount > 0);
}
