import { getKeyWordCount, getPrior, getTypeIndex } from '../indexing/postings';
import { getTargetId, isReplaced, type Segment } from '../indexing/segment';
import { TYPO_COST } from '../text/editCosts';
import { splitWords } from '../text/words';
import {
  compareName,
  getGapCost,
  getMinDropCost,
  LAST_PREFIX_COST,
} from './compare';
import type { WordRange } from './corrections';
import { getScore, getTier, Ranking } from './ranking';
import { listReadings } from './readings';
import { DROP_COSTS, MAX_GUESS_COST, type Term } from './terms';

/** With this many matches as typed, there are no guesses. */
export const ENOUGH_MATCHES = 4;

function scanReading(segment: Segment, terms: Term[], ranking: Ranking) {
  // Besides the dropped terms, an article and a year need no key word.
  const minWordCount =
    terms.length - ranking.maxGuessCost / DROP_COSTS.filler - 2;

  function rankName(name: number, header: number) {
    const { guessCost, gapCost, hasInexactWord } = compareName(
      segment,
      name,
      header,
      terms,
    );
    if (!ranking.canRank(header, guessCost, gapCost)) return;
    if (isReplaced(segment, name)) return;
    ranking.addMatch(getTypeIndex(header), {
      id: getTargetId(segment, name),
      entryNumber: segment.entryNumbers[name] ?? 0,
      tier: getTier(guessCost, gapCost),
      score: getScore(header, guessCost, gapCost),
      hasInexactWord,
    });
  }

  /** Reads only the names that could rank at the lowest costs that their postings allow. */
  function scanRange(range: WordRange, minDropCost: number) {
    const { offsets, names, headers, initialMasks } = segment.postings;
    const { editCost } = range;
    const inexactCost = range.isPrefix ? LAST_PREFIX_COST : 0;
    const minPrior = ranking.getMinPrior(
      editCost + minDropCost,
      getGapCost(inexactCost, 0),
    );
    if (minPrior > segment.postings.maxPrior) return;
    const maxMatchCount = terms.length - Math.sign(minDropCost);
    const end = offsets[range.end] ?? 0;
    for (let index = offsets[range.start] ?? 0; index < end; index++) {
      const header = headers[index] ?? 0;
      const wordCount = getKeyWordCount(header);
      if (getPrior(header) < minPrior || wordCount < minWordCount) continue;
      const surplus = Math.max(0, wordCount - maxMatchCount);
      const gapCost = getGapCost(inexactCost, surplus);
      if (!ranking.canRank(header, editCost + minDropCost, gapCost)) continue;
      const dropCost = getMinDropCost(initialMasks[index] ?? 0, terms);
      if (!ranking.canRank(header, editCost + dropCost, gapCost)) continue;
      rankName(names[index] ?? 0, header);
    }
  }

  // The rarest term comes first: a name that only a later term has must pay for dropping the earlier ones.
  const sortedTerms = terms.toSorted((a, b) => a.postingCount - b.postingCount);
  // Filler that may be dropped finds no name by itself.
  const maxFillerCost = Math.min(DROP_COSTS.filler, ranking.maxGuessCost);
  const keyTerms = sortedTerms.filter(
    term => term.dropCost > maxFillerCost && !term.year,
  );
  let dropCost = 0;
  for (const term of keyTerms.length > 0 ? keyTerms : sortedTerms.slice(0, 1)) {
    // The closest words come first, because their matches rule out the most.
    const ranges = term.ranges.toSorted((a, b) => a.editCost - b.editCost);
    for (const range of ranges) scanRange(range, dropCost);
    dropCost += term.dropCost;
    if (ranking.getMinPrior(dropCost, 0) > segment.postings.maxPrior) return;
  }
}

/** Returns the best matches for each of ENTRY_TYPES. Beside a match as typed, a guess may cost only one typo. */
export function findMatches(
  segments: Segment[],
  query: string,
  counts: number[],
) {
  const words = splitWords(query);
  function fillRanking(ranking: Ranking) {
    for (const segment of segments) {
      const readings = listReadings(segment, words, ranking.maxGuessCost);
      for (const terms of readings) scanReading(segment, terms, ranking);
    }
    return ranking.listGroups();
  }

  const asTyped = fillRanking(new Ranking(counts, 0));
  if (asTyped.flat().length >= ENOUGH_MATCHES) return asTyped;
  const scores = asTyped.flatMap(([first]) => first?.score ?? []);
  const maxGuessCost = scores.length > 0 ? TYPO_COST : MAX_GUESS_COST;
  return fillRanking(new Ranking(counts, maxGuessCost, Math.min(...scores)));
}
