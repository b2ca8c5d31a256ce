import type { Segment } from '../indexing/segment';
import { TYPO_COST } from '../text/editCosts';
import { splitWords } from '../text/words';
import { collectMatches, SCORE_MARGIN } from './collector';
import { MAX_GUESS_COST } from './terms';

/** With this many matches as typed, there are no guesses. */
export const ENOUGH_MATCHES = 4;

/**
 * Returns the best matches of `query` for each of ENTRY_TYPES, up to its item of `counts`. When a
 * name matches as typed, a guess may cost only one typo.
 */
export function findMatches(
  segments: Segment[],
  query: string,
  counts: number[],
) {
  const words = splitWords(query);
  const asTyped = collectMatches(segments, words, { counts, maxGuessCost: 0 });
  if (asTyped.flat().length >= ENOUGH_MATCHES) {
    return asTyped;
  }

  const bestScore = Math.min(
    ...asTyped.map(([first]) => first?.score ?? Infinity),
  );
  return collectMatches(
    segments,
    words,
    bestScore < Infinity
      ? {
          counts,
          maxGuessCost: TYPO_COST,
          maxGuessScore: bestScore + SCORE_MARGIN,
        }
      : { counts, maxGuessCost: MAX_GUESS_COST },
  );
}
