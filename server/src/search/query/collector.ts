import { getKeyWordCount, getPrior, getTypeIndex } from '../indexing/postings';
import { isReplaced, type Segment } from '../indexing/segment';
import { compareName, getGapCost, getMinGuessCost } from './compare';
import type { WordRange } from './corrections';
import { Ranking, TIERS } from './ranking';
import { listReadings } from './readings';
import { DROPPED_FILLER_COST, type Term } from './terms';

/** A guess is dropped when its score is this far behind the best match's. */
export const SCORE_MARGIN = 8;
const GUESS_WEIGHT = 1.5;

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
        if (dropCost + range.editCost <= this.limits.maxGuessCost) {
          this.scanRange(segment, terms, range, dropCost);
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
    minDropCost: number,
  ) {
    const { offsets, names, headers, initialMasks } = segment.postings;
    const maxMatchCount = terms.length - Math.sign(minDropCost);
    const end = offsets[range.end] ?? 0;
    for (let index = offsets[range.start] ?? 0; index < end; index++) {
      const minGuessCost =
        range.editCost +
        Math.max(minDropCost, getMinGuessCost(initialMasks[index] ?? 0, terms));
      if (minGuessCost > this.limits.maxGuessCost) continue;

      const header = headers[index] ?? 0;
      const ranking = this.rankings[getTypeIndex(header)];
      const prior = getPrior(header);
      const wordCount = getKeyWordCount(header);
      const minGapCost = getGapCost(
        Number(range.isPrefix),
        Math.max(0, wordCount - maxMatchCount),
      );
      const minScore = GUESS_WEIGHT * minGuessCost + minGapCost - prior;
      if (
        !ranking ||
        !this.canRank(ranking, getTier(minGuessCost, minGapCost), minScore)
      ) {
        continue;
      }

      const name = names[index] ?? 0;
      const { guessCost, gapCost } = compareName(
        segment,
        name,
        wordCount,
        terms,
      );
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
