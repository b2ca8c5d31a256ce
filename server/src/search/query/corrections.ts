import { type NodeRange, ROOT_NODE, type Trie } from '../indexing/trie';
import { toLetterBit, TYPO_COST } from '../text/editCosts';
import { EditDistanceMatrix } from '../text/editDistance';

/** Words that match a query word equally well. */
export interface WordRange extends NodeRange {
  initial: number;
  editCost: number;
  isPrefix: boolean;
}

const MIN_PREFIX_LENGTH = 3;

const matrix = new EditDistanceMatrix();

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
  const { edgeOffsets, edgeLetters, edgeEnds } = trie;
  const ranges: WordRange[] = [];
  let initial = 0;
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
    } else ranges.push({ start, end, initial, editCost, isPrefix });
  }

  function visitChildren(
    parent: number,
    parentLetter: number,
    depth: number,
    prefixCost: number,
  ) {
    const hasPrefix = prefixCost <= maxPrefixCost;
    // Nearly every short prefix is within two typos, so the first letters get a smaller allowance.
    const allowedCost = hasPrefix
      ? prefixCost
      : Math.min(maxCost, Math.max(TYPO_COST, depth + 1));
    const mask = matrix.getNextLetterMask(depth, parentLetter, allowedCost);
    const edgeEnd = edgeOffsets[parent + 1] ?? 0;
    let end = parent + 1;
    for (let edge = edgeOffsets[parent] ?? 0; edge < edgeEnd; edge++) {
      const node = end;
      const letter = edgeLetters[edge] ?? 0;
      end = edgeEnds[edge] ?? 0;
      if (depth === 0) {
        if (letter > maxInitial) break;
        initial = letter;
      }
      if (!(mask & toLetterBit(letter))) {
        if (hasPrefix) addRange(node, end, prefixCost, true);
        continue;
      }
      const cost = matrix.fillRow(depth + 1, letter, parentLetter);
      if (hasPrefix && prefixCost < cost) {
        addRange(node, node + 1, prefixCost, true);
      } else if (cost <= maxCost && depth > 0) {
        addRange(node, node + 1, cost, false);
      }
      if (end === node + 1) continue;
      const isCloser = cost < prefixCost && depth + 1 >= MIN_PREFIX_LENGTH;
      visitChildren(node, letter, depth + 1, isCloser ? cost : prefixCost);
    }
  }

  matrix.setQueryWord(word);
  visitChildren(ROOT_NODE, 0, 0, maxCost + 1);
  return ranges;
}
