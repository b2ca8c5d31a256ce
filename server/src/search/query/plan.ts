import type { TargetType } from '@forereel/core';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Dictionary } from '../dictionary/dictionary';
import { getCorrectedVariants } from './corrections';
import {
  createExtraLetterScans,
  createNameScans,
  createWordScans,
  type Scan,
} from './scans';
import { getTexts, getVariants, type Variant } from './variants';

// A short word has dozens of corrections, and the unlikely ones wait until nothing else matches.
const LIKELY_NAME_COUNT = 16;
const LIKELY_PARTIAL_NAME_COUNT = 6;

/** Scans whose matches rank together, by popularity. */
type Tier = Scan[];

function toWholeWords(variant: Variant): Variant {
  return {
    ...variant,
    words: variant.words.map(({ text }) => ({ text, isPrefix: false })),
  };
}

function removeEmptyTiers(tiers: Tier[]) {
  return tiers.filter(scans => scans.length > 0);
}

/**
 * Returns the tiers of a query, from exact to corrected. Above one typo it leaves out
 * the uncorrected tiers, since more typos are tried only when those have no match.
 */
export function planSearch(
  type: TargetType,
  queryWords: string[],
  dictionary: Dictionary,
  maxTypoCount: number,
): Tier[] {
  if (queryWords.length === 0 || dictionary.isEmpty) return [];

  const createNameTier = (variants: Variant[]) =>
    variants.flatMap(variant => createNameScans(type, variant));
  const createWordTier = (variants: Variant[]) =>
    variants.flatMap(variant => createWordScans(type, variant, dictionary));

  const { typed, canonical, relaxed } = getVariants(type, queryWords);
  const [corrected, lessCorrected] = partition(
    typed.flatMap(variant =>
      getCorrectedVariants(variant, dictionary, maxTypoCount),
    ),
    variant => variant.typoCount === maxTypoCount,
  );
  if (maxTypoCount > 1) {
    return removeEmptyTiers([
      createWordTier(lessCorrected),
      createNameTier(corrected),
      createWordTier(corrected),
    ]);
  }

  const uncorrected = uniqBy([...typed, ...canonical], variant =>
    getTexts(variant).join(),
  );
  const prefixTier = createWordTier(uncorrected);
  // A letter typed for a space leaves a word that no entry has.
  const extraLetterScans =
    prefixTier.length === 0 ? createExtraLetterScans(queryWords) : [];
  return removeEmptyTiers([
    createNameTier(typed),
    createWordTier(uncorrected.map(toWholeWords)),
    prefixTier,
    createWordTier(relaxed),
    [
      ...createNameTier(corrected.slice(0, LIKELY_NAME_COUNT)),
      ...extraLetterScans,
    ],
    // A single word needs no filtering, so popularity can choose among all of its corrections.
    createWordTier(
      queryWords.length === 1
        ? corrected
        : corrected.slice(0, LIKELY_PARTIAL_NAME_COUNT),
    ),
  ]);
}
