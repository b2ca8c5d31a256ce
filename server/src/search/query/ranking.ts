import { getPrior, getTypeIndex } from '../indexing/postings';

const GUESS_WEIGHT = 1.5;
/** A guess is dropped when its score is this far behind the best match's. */
const SCORE_MARGIN = 7;
const ROUNDING_TOLERANCE = 1e-6;

/** A rank is a tier plus a score, and tiers are further apart than any two scores. */
export const TIERS = { wholeName: 0, asTyped: 1000, guess: 2000 };

export interface Match {
  id: string;
  entryNumber: number;
  tier: number;
  /** The costs less the logarithm of popularity, so lower is better. */
  score: number;
  /** A word of the query is unfinished or out of order. */
  hasInexactWord: boolean;
}

export function getTier(guessCost: number, gapCost: number) {
  if (guessCost > 0) return TIERS.guess;
  return gapCost > 0 ? TIERS.asTyped : TIERS.wholeName;
}

export function getScore(header: number, guessCost: number, gapCost: number) {
  return GUESS_WEIGHT * guessCost + gapCost - getPrior(header);
}

function getRank(match: Match | undefined) {
  return match ? match.tier + match.score : Infinity;
}

function isBefore(a: Match, b: Match) {
  return (getRank(a) - getRank(b) || a.entryNumber - b.entryNumber) < 0;
}

/** The best entries of each of ENTRY_TYPES, up to its item of `counts`. */
export class Ranking {
  private readonly groups: Match[][] = [[], [], []];
  private readonly lastRanks = [Infinity, Infinity, Infinity];
  private maxRank: number;

  constructor(
    private readonly counts: number[],
    readonly maxGuessCost: number,
    private readonly bestTypedScore = Infinity,
  ) {
    this.maxRank = TIERS.guess + bestTypedScore + SCORE_MARGIN;
  }

  /** Returns the prior below which no name can rank at these costs. */
  getMinPrior(guessCost: number, gapCost: number) {
    if (guessCost > this.maxGuessCost) return Infinity;
    const maxRank = Math.min(this.maxRank, Math.max(...this.lastRanks));
    return (
      getTier(guessCost, gapCost) +
      getScore(0, guessCost, gapCost) -
      maxRank -
      ROUNDING_TOLERANCE
    );
  }

  canRank(header: number, guessCost: number, gapCost: number) {
    const rank =
      getTier(guessCost, gapCost) + getScore(header, guessCost, gapCost);
    const lastRank = this.lastRanks[getTypeIndex(header)] ?? 0;
    return (
      rank <= lastRank && rank <= this.maxRank && guessCost <= this.maxGuessCost
    );
  }

  addMatch(typeIndex: number, match: Match) {
    const matches = this.groups[typeIndex] ?? [];
    const twin = matches.find(other => other.entryNumber === match.entryNumber);
    if (twin && !isBefore(match, twin)) return;
    if (twin) matches.splice(matches.indexOf(twin), 1);

    const count = this.counts[typeIndex] ?? 0;
    const index = matches.findLastIndex(other => isBefore(other, match)) + 1;
    matches.splice(index, 0, match);
    matches.splice(count);
    this.lastRanks[typeIndex] = getRank(matches[count - 1]);
    if (match.tier === TIERS.guess && this.bestTypedScore === Infinity) {
      this.maxRank = Math.min(this.maxRank, getRank(match) + SCORE_MARGIN);
    }
  }

  listGroups() {
    return this.groups.map(matches =>
      matches.filter(match => getRank(match) <= this.maxRank),
    );
  }
}
