import { getPrior } from '../indexing/postings';
import type { Segment } from '../indexing/segment';

const GUESS_WEIGHT = 1.5;

export const TIERS = { wholeName: 0, asTyped: 1, guess: 2 };

export interface Match {
  segment: Segment;
  name: number;
  entryNumber: number;
  tier: number;
  /** The costs less the logarithm of popularity, so lower is better. */
  score: number;
  inexactCount: number;
}

export function getTier(guessCost: number, gapCost: number) {
  if (guessCost > 0) return TIERS.guess;
  return gapCost > 0 ? TIERS.asTyped : TIERS.wholeName;
}

export function getScore(header: number, guessCost: number, gapCost: number) {
  return GUESS_WEIGHT * guessCost + gapCost - getPrior(header);
}

function compareMatches(a: Match, b: Match) {
  return a.tier - b.tier || a.score - b.score || a.entryNumber - b.entryNumber;
}

/** The best entries of one type, each by its best name. */
export class Ranking {
  readonly matches: Match[] = [];

  constructor(private readonly maxCount: number) {}

  /** Returns the highest score with which a match of `tier` is kept. */
  getMaxScore(tier: number) {
    const last = this.matches[this.maxCount - 1];
    if (!last || tier < last.tier) return Infinity;
    return tier === last.tier ? last.score : -Infinity;
  }

  addMatch(match: Match) {
    const { matches, maxCount } = this;
    const twin = matches.find(other => other.entryNumber === match.entryNumber);
    if (twin && compareMatches(twin, match) <= 0) return;
    if (twin) matches.splice(matches.indexOf(twin), 1);
    const index = matches.findLastIndex(
      other => compareMatches(other, match) < 0,
    );
    matches.splice(index + 1, 0, match);
    matches.splice(maxCount);
  }
}
