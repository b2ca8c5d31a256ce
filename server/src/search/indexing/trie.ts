import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { Uint32List } from './uint32List';

export const ROOT_NODE = 0;

/**
 * Nodes are numbered in preorder, and a word is identified by its last node. The words that start
 * with a prefix are therefore the range from the prefix's node to its subtree's end.
 */
export interface Trie {
  letters: Uint32Array;
  subtreeEnds: Uint32Array;
}

/** Calls `onWord` with the node of each of the distinct `words`. */
export async function buildTrie(
  words: string[],
  onWord: (word: string, node: number) => void,
): Promise<Trie> {
  const letters = new Uint32List();
  const subtreeEnds = new Uint32List();
  const path: number[] = [];

  function openNode(letter: number) {
    path.push(letters.length);
    letters.push(letter);
    subtreeEnds.push(0);
  }

  function closeNodes(depth: number) {
    for (const node of path.splice(depth)) {
      subtreeEnds.set(node, letters.length);
    }
  }

  openNode(0);
  // Sorting one initial at a time lets other requests run in between.
  const wordsByInitial = groupBy(words, word => word.charCodeAt(0));
  for (const group of Object.values(wordsByInitial)) {
    let previousWord = '';
    for (const word of group.sort()) {
      let depth = 0;
      while (word[depth] === previousWord[depth]) depth++;
      closeNodes(depth + 1);
      while (depth < word.length) openNode(word.charCodeAt(depth++));
      onWord(word, letters.length - 1);
      previousWord = word;
    }
    await yieldToEventLoop();
  }
  closeNodes(0);
  return { letters: letters.toArray(), subtreeEnds: subtreeEnds.toArray() };
}

export function getSubtreeEnd({ subtreeEnds }: Trie, node: number) {
  return subtreeEnds[node] ?? 0;
}

/** Returns the node of each prefix of `text`, as far as some word starts with it. */
export function findPath(trie: Trie, text: string) {
  const path: number[] = [];
  let node = ROOT_NODE;
  while (path.length < text.length) {
    const letter = text.charCodeAt(path.length);
    const end = getSubtreeEnd(trie, node++);
    while (node < end && trie.letters[node] !== letter) {
      node = getSubtreeEnd(trie, node);
    }
    if (node === end) break;
    path.push(node);
  }
  return path;
}

export function findNode(trie: Trie, text: string) {
  return findPath(trie, text)[text.length - 1];
}
