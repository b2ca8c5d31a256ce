import type { TargetType } from '@forereel/core';
import { ENTRY_TYPES, getTargetId, type Segment } from '../indexing/segment';
import { TYPO_COST } from '../text/editCosts';
import { splitWords } from '../text/words';
import { collectMatches, SCORE_MARGIN, TIERS } from './collector';
import { DROPPED_WORD_COST } from './readings';

const MAX_GUESS_COST = 2 * DROPPED_WORD_COST + TYPO_COST;

function collectWithGuesses(
  segments: Segment[],
  words: string[],
  counts: number[],
) {
  const asTyped = collectMatches(segments, words, { counts, maxGuessCost: 0 });
  if (asTyped.every((matches, index) => matches.length === counts[index])) {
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

/** Returns the best matches of `query`, grouped by type. Smaller `counts` give a prefix of each group. */
export function findMatches(
  segments: Segment[],
  query: string,
  counts: Record<TargetType, number>,
) {
  const groups = collectWithGuesses(
    segments,
    splitWords(query),
    ENTRY_TYPES.map(type => counts[type]),
  );
  return ENTRY_TYPES.flatMap((type, index) =>
    (groups[index] ?? []).map(({ segment, name, tier, score }) => ({
      type,
      id: getTargetId(segment, name),
      isGuess: tier === TIERS.guess,
      score,
    })),
  );
}
