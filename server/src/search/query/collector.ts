import { getKeyWordCount, getTypeIndex } from '../indexing/postings';
import { isReplaced, type Segment } from '../indexing/segment';
import { compareName, getGapCost, getMinDropCost } from './compare';
import type { WordRange } from './corrections';
import { getScore, getTier, Ranking, TIERS } from './ranking';
import { listReadings } from './readings';
import { DROPPED_FILLER_COST, type Term } from './terms';

/** A guess is dropped when its score is this far behind the best match's. */
export const SCORE_MARGIN = 8;
const TIER_COUNT = Object.keys(TIERS).length;

interface Limits {
  /** The number of matches to keep, for each of ENTRY_TYPES. */
  counts: number[];
  maxGuessCost: number;
  /** By default, SCORE_MARGIN behind the best match. */
  maxGuessScore?: number;
}

class Collector {
  private readonly rankings: Ranking[];
  private maxGuessScore: number;
  /** The highest score that can still rank, by type and tier. */
  private readonly maxScores: Float64Array;

  constructor(
    private readonly segments: Segment[],
    private readonly limits: Limits,
  ) {
    this.rankings = limits.counts.map(count => new Ranking(count));
    this.maxGuessScore = limits.maxGuessScore ?? Infinity;
    this.maxScores = new Float64Array(limits.counts.length * TIER_COUNT);
    this.updateMaxScores();
  }

  listMatches() {
    return this.rankings.map(({ matches }) =>
      matches.filter(
        ({ tier, score }) =>
          tier !== TIERS.guess || score <= this.maxGuessScore,
      ),
    );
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

  /** Compares only the names that could rank at the lowest costs that their postings allow. */
  private scanRange(
    segment: Segment,
    terms: Term[],
    range: WordRange,
    minDropCost: number,
  ) {
    const { offsets, names, headers, initialMasks } = segment.postings;
    const { editCost } = range;
    const inexactCount = Number(range.isPrefix);
    const maxMatchCount = terms.length - Math.sign(minDropCost);
    const end = offsets[range.end] ?? 0;
    for (let index = offsets[range.start] ?? 0; index < end; index++) {
      const header = headers[index] ?? 0;
      const unmatchedCount = Math.max(
        0,
        getKeyWordCount(header) - maxMatchCount,
      );
      const minGapCost = getGapCost(inexactCount, unmatchedCount);
      if (!this.canRank(header, editCost + minDropCost, minGapCost)) continue;

      const dropCost = getMinDropCost(initialMasks[index] ?? 0, terms);
      if (this.canRank(header, editCost + dropCost, minGapCost)) {
        this.addName(segment, names[index] ?? 0, header, terms);
      }
    }
  }

  private canRank(header: number, guessCost: number, gapCost: number) {
    const index =
      getTypeIndex(header) * TIER_COUNT + getTier(guessCost, gapCost);
    return (
      guessCost <= this.limits.maxGuessCost &&
      getScore(header, guessCost, gapCost) <= (this.maxScores[index] ?? 0)
    );
  }

  private addName(
    segment: Segment,
    name: number,
    header: number,
    terms: Term[],
  ) {
    const { guessCost, gapCost, inexactCount } = compareName(
      segment,
      name,
      getKeyWordCount(header),
      terms,
    );
    if (
      !this.canRank(header, guessCost, gapCost) ||
      isReplaced(this.segments, segment, name)
    ) {
      return;
    }

    const score = getScore(header, guessCost, gapCost);
    this.rankings[getTypeIndex(header)]?.addMatch({
      segment,
      name,
      entryNumber: segment.entryNumbers[name] ?? 0,
      tier: getTier(guessCost, gapCost),
      score,
      inexactCount,
    });
    this.maxGuessScore =
      this.limits.maxGuessScore ??
      Math.min(this.maxGuessScore, score + SCORE_MARGIN);
    this.updateMaxScores();
  }

  private updateMaxScores() {
    this.rankings.forEach((ranking, typeIndex) => {
      for (let tier = 0; tier < TIER_COUNT; tier++) {
        this.maxScores[typeIndex * TIER_COUNT + tier] = Math.min(
          ranking.getMaxScore(tier),
          tier === TIERS.guess ? this.maxGuessScore : Infinity,
        );
      }
    });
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
  return collector.listMatches();
}
