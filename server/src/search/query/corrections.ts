import { getSubtreeEnd, ROOT_NODE, type Trie } from '../indexing/trie';
import {
  getOmissionCost,
  getReplacementCost,
  SWAP_COST,
  TYPO_COST,
} from '../text/editCosts';
import { MAX_WORD_LENGTH } from '../text/words';

/** Trie nodes, from `start` to before `end`, that match a query word equally well. */
export interface WordRange {
  start: number;
  end: number;
  editCost: number;
  isPrefix: boolean;
}

/** Costs are in units of the natural logarithm of popularity. */
export const PREFIX_COST = 1.5;

const ROW_SIZE = MAX_WORD_LENGTH + 1;
/** The edit distance between each prefix of the visited node's word and each prefix of the query word. */
const distances = new Int32Array(ROW_SIZE * ROW_SIZE);

/** Nearly every short prefix is within two typos, so the first letters get a smaller allowance. */
function getAllowedCost(depth: number, maxCost: number) {
  return Math.min(maxCost, Math.max(TYPO_COST, depth + 1));
}

/**
 * Returns, in node order, the words within `maxCost` of `word`, and those that have a prefix within
 * `maxPrefixCost` of it.
 */
export function findSimilarWords(
  trie: Trie,
  word: string,
  maxCost: number,
  maxPrefixCost: number,
) {
  const { length } = word;
  const letters = Int32Array.from({ length }, (_, index) =>
    word.charCodeAt(index),
  );
  const omissionCosts = letters.map((letter, index) =>
    getOmissionCost(letter, letters[index - 1] ?? 0),
  );
  const ranges: WordRange[] = [];

  function addRange(
    start: number,
    end: number,
    editCost: number,
    isPrefix: boolean,
  ) {
    if (editCost > (isPrefix ? maxPrefixCost : maxCost) || start === end) {
      return;
    }
    const last = ranges.at(-1);
    if (
      last?.end === start &&
      last.editCost === editCost &&
      last.isPrefix === isPrefix
    ) {
      last.end = end;
    } else ranges.push({ start, end, editCost, isPrefix });
  }

  /** Fills the row of `depth`, and returns the lowest distance that a longer word can have. */
  function fillRow(depth: number, letter: number, previousLetter: number) {
    const row = depth * ROW_SIZE;
    const omissionCost = getOmissionCost(letter, previousLetter);
    let diagonal = distances[row - ROW_SIZE] ?? 0;
    let distance = (distances[row] = diagonal + omissionCost);
    let lowest = distance;
    for (let index = 0; index < length; index++) {
      const above = distances[row - ROW_SIZE + index + 1] ?? 0;
      const queryLetter = letters[index] ?? 0;
      distance = Math.min(
        diagonal + getReplacementCost(letter, queryLetter),
        above + omissionCost,
        distance + (omissionCosts[index] ?? 0),
      );
      if (index > 0 && queryLetter === letter) {
        lowest = Math.min(
          lowest,
          (distances[row - ROW_SIZE + index - 1] ?? 0) + SWAP_COST,
        );
      } else if (
        index > 0 &&
        queryLetter === previousLetter &&
        letters[index - 1] === letter
      ) {
        distance = Math.min(
          distance,
          (distances[row - 2 * ROW_SIZE + index - 1] ?? 0) + SWAP_COST,
        );
      }
      distances[row + index + 1] = distance;
      lowest = Math.min(lowest, distance);
      diagonal = above;
    }
    return lowest;
  }

  function visitChildren(
    parent: number,
    depth: number,
    parentPrefixCost: number,
  ) {
    const parentEnd = getSubtreeEnd(trie, parent);
    const previousLetter = trie.letters[parent] ?? 0;
    const allowedCost = getAllowedCost(depth, maxCost);
    for (
      let node = parent + 1;
      node < parentEnd;
      node = getSubtreeEnd(trie, node)
    ) {
      const letter = trie.letters[node] ?? 0;
      // Skips the thousands of initials of later Unicode blocks.
      if (depth === 1 && letter >> 8 > word.charCodeAt(0) >> 8) break;
      const end = getSubtreeEnd(trie, node);
      if (fillRow(depth, letter, previousLetter) > allowedCost) {
        addRange(node, end, parentPrefixCost, true);
        continue;
      }
      const cost = distances[depth * ROW_SIZE + length] ?? 0;
      const isPrefix =
        parentPrefixCost <= maxPrefixCost && parentPrefixCost < cost;
      addRange(node, node + 1, isPrefix ? parentPrefixCost : cost, isPrefix);
      visitChildren(node, depth + 1, Math.min(parentPrefixCost, cost));
    }
  }

  omissionCosts.forEach((cost, index) => {
    distances[index + 1] = (distances[index] ?? 0) + cost;
  });
  visitChildren(ROOT_NODE, 1, maxCost + 1);
  return ranges;
}
