import { getSubtreeEnd, ROOT_NODE, type Trie } from '../indexing/trie';
import { toLetterBit, TYPO_COST } from '../text/editCosts';
import { EditDistanceMatrix } from '../text/editDistance';

/** Trie nodes, from `start` to before `end`, that match a query word equally well. */
export interface WordRange {
  start: number;
  end: number;
  editCost: number;
  isPrefix: boolean;
}

const matrix = new EditDistanceMatrix();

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
  const ranges: WordRange[] = [];
  // Leaves out the thousands of initials of later Unicode blocks.
  const maxInitial = word.charCodeAt(0) | 0xff;

  function addRange(
    start: number,
    end: number,
    editCost: number,
    isPrefix: boolean,
  ) {
    const last = ranges.at(-1);
    if (
      last?.end === start &&
      last.editCost === editCost &&
      last.isPrefix === isPrefix
    ) {
      last.end = end;
    } else ranges.push({ start, end, editCost, isPrefix });
  }

  function visitChildren(parent: number, depth: number, prefixCost: number) {
    const parentEnd = getSubtreeEnd(trie, parent);
    const parentLetter = trie.letters[parent] ?? 0;
    const hasPrefix = prefixCost <= maxPrefixCost;
    const mask = matrix.getNextLetterMask(
      depth,
      parentLetter,
      getAllowedCost(depth, maxCost),
    );
    for (let node = parent + 1, end; node < parentEnd; node = end) {
      end = getSubtreeEnd(trie, node);
      const letter = trie.letters[node] ?? 0;
      if (depth === 0 && letter > maxInitial) break;
      if (!(mask & toLetterBit(letter))) {
        if (hasPrefix) addRange(node, end, prefixCost, true);
        continue;
      }
      const cost = matrix.fillRow(depth + 1, letter, parentLetter);
      if (hasPrefix && prefixCost < cost) {
        addRange(node, node + 1, prefixCost, true);
      } else if (cost <= maxCost) addRange(node, node + 1, cost, false);
      if (end > node + 1) {
        visitChildren(node, depth + 1, Math.min(prefixCost, cost));
      }
    }
  }

  matrix.setQueryWord(word);
  visitChildren(ROOT_NODE, 0, maxCost + 1);
  return ranges;
}
