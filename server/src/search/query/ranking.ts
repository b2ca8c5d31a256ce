import type { Segment } from '../indexing/segment';

export const TIERS = { wholeName: 0, asTyped: 1, guess: 2 };

export interface Match {
  segment: Segment;
  name: number;
  entryNumber: number;
  tier: number;
  /** The costs less the logarithm of popularity, so lower is better. */
  score: number;
}

function compareMatches(a: Match, b: Match) {
  return a.tier - b.tier || a.score - b.score || a.entryNumber - b.entryNumber;
}

/** The best entries of one type, each by its best name. */
export class Ranking {
  readonly matches: Match[] = [];
  private worst?: Match;

  constructor(private readonly maxCount: number) {}

  hasRoomFor(tier: number, score: number) {
    const { worst } = this;
    return (
      !worst || (tier === worst.tier ? score <= worst.score : tier < worst.tier)
    );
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
    this.worst = matches[maxCount - 1];
  }
}
