import uniq from 'lodash/uniq.js';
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

/** Returns, for each word of `variant`, its indexed spellings and corrections. */
function listWordOptions(
  variant: Variant,
  dictionary: Dictionary,
  maxTypoCount: number,
) {
  const queryText = getTexts(variant).join('');
  const canonicalWords = toCanonicalVariant(variant).words;
  const words = variant.words.map((typed, index) => ({
    text: typed.text,
    spellings: uniq([typed, canonicalWords[index] ?? typed]).filter(
      word => countPostings(dictionary, word) > 0,
    ),
  }));
  const unknownWords = words.filter(({ spellings }) => spellings.length === 0);

  return words.map(typed => {
    // Every other unknown word uses up a typo.
    const typoBudget =
      maxTypoCount - unknownWords.filter(other => other !== typed).length;
    return [
      ...typed.spellings.map(word => ({ word, typoCount: 0, likelihood: 1 })),
      ...findCorrections(dictionary, typed.text, queryText, typoBudget).map(
        ({ word, typoCount }) => ({
          word,
          typoCount,
          likelihood: countPostings(dictionary, word),
        }),
      ),
    ];
  });
}

/** Returns the likeliest corrections of `variant`, fewest typos first, by a beam search over its words. */
export function getCorrectedVariants(
  variant: Variant,
  dictionary: Dictionary,
  maxTypoCount: number,
) {
  let beam: CorrectedVariant[] = [
    { year: variant.year, words: [], typoCount: 0, likelihood: 1 },
  ];
  for (const options of listWordOptions(variant, dictionary, maxTypoCount)) {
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
