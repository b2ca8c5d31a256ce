import {
  getPostings,
  isReplaced,
  PRIOR_SCALE,
  type Segment,
} from '../indexing/segment';
import { compareName, PARTIAL_NAME_COST } from './compare';
import { PREFIX_COST } from './corrections';
import { DROPPED_FILLER_COST, listReadings, type Term } from './readings';

/** A guess is dropped when its score is this far behind the best match's. */
export const SCORE_MARGIN = 6;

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

/** Keeps `matches` sorted, with the best name of each entry and at most `maxCount` entries. */
function insertMatch(matches: Match[], match: Match, maxCount: number) {
  const twin = matches.find(other => other.entryNumber === match.entryNumber);
  if (twin && compareMatches(twin, match) <= 0) return;
  if (twin) matches.splice(matches.indexOf(twin), 1);
  const index = matches.findLastIndex(
    other => compareMatches(other, match) < 0,
  );
  matches.splice(index + 1, 0, match);
  matches.splice(maxCount);
}

/** Returns the best matches of `words`, for each of ENTRY_TYPES. */
export function collectMatches(
  segments: Segment[],
  words: string[],
  limits: Limits,
) {
  const { counts, maxGuessCost } = limits;
  const groups = counts.map(maxCount => ({
    maxCount,
    matches: [] as Match[],
    last: undefined as Match | undefined,
  }));
  let maxGuessScore = limits.maxGuessScore ?? Infinity;

  function canRank(last: Match | undefined, tier: number, score: number) {
    if (tier === TIERS.guess && score > maxGuessScore) return false;
    return !last || (tier - last.tier || score - last.score) <= 0;
  }

  /** Compares only the `names` that could rank at the lowest costs that they can have. */
  function scanNames(
    segment: Segment,
    terms: Term[],
    names: Uint32Array,
    minGuessCost: number,
    minGapCost: number,
  ) {
    const minTier = getTier(minGuessCost, minGapCost);
    for (let index = 0; index < names.length; index++) {
      const name = names[index] ?? 0;
      const group = groups[segment.types[name] ?? 0];
      const prior = (segment.priors[name] ?? 0) / PRIOR_SCALE;
      if (
        !group ||
        !canRank(group.last, minTier, minGuessCost + minGapCost - prior)
      ) {
        continue;
      }

      const { guessCost, gapCost } = compareName(segment, name, terms);
      const tier = getTier(guessCost, gapCost);
      const score = guessCost + gapCost - prior;
      if (guessCost > maxGuessCost || !canRank(group.last, tier, score)) {
        continue;
      }

      const entryNumber = segment.entryNumbers[name] ?? 0;
      if (isReplaced(segments, segment, name)) continue;
      insertMatch(
        group.matches,
        { segment, name, entryNumber, tier, score },
        group.maxCount,
      );
      group.last = group.matches[group.maxCount - 1];
      maxGuessScore =
        limits.maxGuessScore ?? Math.min(maxGuessScore, score + SCORE_MARGIN);
    }
  }

  /** Scans the rarest term first: a name that only a later term has must pay for dropping the earlier ones. */
  function scanReading(segment: Segment, terms: Term[]) {
    const keyTerms = terms.filter(
      term => term.dropCost > DROPPED_FILLER_COST && !term.year,
    );
    const scannedTerms = keyTerms.length > 0 ? keyTerms : terms;
    let dropCost = 0;
    for (const term of scannedTerms.toSorted(
      (a, b) => a.postingCount - b.postingCount,
    )) {
      for (const { start, end, editCost, isPrefix } of term.ranges) {
        if (dropCost + editCost > maxGuessCost) continue;
        scanNames(
          segment,
          terms,
          getPostings(segment, start, end),
          dropCost + editCost,
          isPrefix ? PARTIAL_NAME_COST + PREFIX_COST : 0,
        );
      }
      dropCost += term.dropCost;
    }
  }

  for (const segment of segments) {
    for (const terms of listReadings(segment, words, maxGuessCost)) {
      scanReading(segment, terms);
    }
  }
  return groups.map(group => group.matches);
}
