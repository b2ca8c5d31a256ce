import { isReplaced, PRIOR_SCALE, type Segment } from '../indexing/segment';
import { compareName, PARTIAL_NAME_COST, PREFIX_COST } from './compare';
import type { WordRange } from './corrections';
import { DROPPED_FILLER_COST, listReadings, type Term } from './readings';

/** A guess is dropped when its score is this far behind the best match's. */
export const SCORE_MARGIN = 8;
const GUESS_WEIGHT = 1.5;

export const TIERS = { wholeName: 0, asTyped: 1, guess: 2 };

export interface Match {
  segment: Segment;
  name: number;
  entryNumber: number;
  tier: number;
  /** The costs less the logarithm of popularity, so lower is better. */
  score: number;
}

interface Limits {
  /** The number of matches to keep, for each of ENTRY_TYPES. */
  counts: number[];
  maxGuessCost: number;
  /** By default, SCORE_MARGIN behind the best match. */
  maxGuessScore?: number;
}

function getTier(guessCost: number, gapCost: number) {
  if (guessCost > 0) return TIERS.guess;
  return gapCost > 0 ? TIERS.asTyped : TIERS.wholeName;
}

function compareMatches(a: Match, b: Match) {
  return a.tier - b.tier || a.score - b.score || a.entryNumber - b.entryNumber;
}

/** The best entries of one type, each by its best name. */
class Ranking {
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

class Collector {
  readonly rankings: Ranking[];
  maxGuessScore: number;

  constructor(
    private readonly segments: Segment[],
    private readonly limits: Limits,
  ) {
    this.rankings = limits.counts.map(count => new Ranking(count));
    this.maxGuessScore = limits.maxGuessScore ?? Infinity;
  }

  /** Scans the rarest term first: a name that only a later term has must pay for dropping the earlier ones. */
  scanReading(segment: Segment, terms: Term[]) {
    const keyTerms = terms.filter(
      term => term.dropCost > DROPPED_FILLER_COST && !term.year,
    );
    const scannedTerms = keyTerms.length > 0 ? keyTerms : [...terms];
    let dropCost = 0;
    for (const term of scannedTerms.sort(
      (a, b) => a.postingCount - b.postingCount,
    )) {
      for (const range of term.ranges) {
        const minGuessCost = dropCost + range.editCost;
        if (minGuessCost <= this.limits.maxGuessCost) {
          this.scanRange(segment, terms, range, minGuessCost);
        }
      }
      dropCost += term.dropCost;
    }
  }

  private canRank(ranking: Ranking, tier: number, score: number) {
    return (
      (tier !== TIERS.guess || score <= this.maxGuessScore) &&
      ranking.hasRoomFor(tier, score)
    );
  }

  /** Compares only the names that could rank at the lowest costs that they can have. */
  private scanRange(
    segment: Segment,
    terms: Term[],
    range: WordRange,
    minGuessCost: number,
  ) {
    const { postings, postingOffsets, types, priors } = segment;
    const minGapCost = range.isPrefix ? PARTIAL_NAME_COST + PREFIX_COST : 0;
    const minTier = getTier(minGuessCost, minGapCost);
    const minCost = GUESS_WEIGHT * minGuessCost + minGapCost;
    const end = postingOffsets[range.end] ?? 0;
    for (let index = postingOffsets[range.start] ?? 0; index < end; index++) {
      const name = postings[index] ?? 0;
      const ranking = this.rankings[types[name] ?? 0];
      const prior = (priors[name] ?? 0) / PRIOR_SCALE;
      if (!ranking || !this.canRank(ranking, minTier, minCost - prior)) {
        continue;
      }

      const { guessCost, gapCost } = compareName(segment, name, terms);
      if (guessCost > this.limits.maxGuessCost) continue;
      const tier = getTier(guessCost, gapCost);
      const score = GUESS_WEIGHT * guessCost + gapCost - prior;
      if (
        !this.canRank(ranking, tier, score) ||
        isReplaced(this.segments, segment, name)
      ) {
        continue;
      }

      const entryNumber = segment.entryNumbers[name] ?? 0;
      ranking.addMatch({ segment, name, entryNumber, tier, score });
      this.maxGuessScore =
        this.limits.maxGuessScore ??
        Math.min(this.maxGuessScore, score + SCORE_MARGIN);
    }
  }
}

/** Returns the best matches of `words`, for each of ENTRY_TYPES. */
export function collectMatches(
  segments: Segment[],
  words: string[],
  limits: Limits,
) {
  const collector = new Collector(segments, limits);
  for (const segment of segments) {
    for (const terms of listReadings(segment, words, limits.maxGuessCost)) {
      collector.scanReading(segment, terms);
    }
  }
  return collector.rankings.map(({ matches }) =>
    matches.filter(
      match =>
        match.tier !== TIERS.guess || match.score <= collector.maxGuessScore,
    ),
  );
}
