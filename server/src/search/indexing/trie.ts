import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { Uint32List } from './uint32List';

export const ROOT_NODE = 0;

/**
 * Nodes are numbered in preorder, and a word is identified by its last node. The words that start
 * with a prefix are therefore the range from the prefix's node to its subtree's end.
 */
export interface Trie {
  /** The index of each node's first edge. A node's edges are adjacent, to be read without cache misses. */
  edgeOffsets: Uint32Array;
  edgeLetters: Uint16Array;
  /** The end of the subtree that each edge leads to, which is also the next edge's node. */
  edgeEnds: Uint32Array;
}

export interface NodeRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Calls `onWord` with the node of each of the distinct `words`. */
export async function buildTrie(
  words: string[],
  onWord: (word: string, node: number) => void,
): Promise<Trie> {
  const edgeOffsets = new Uint32List();
  const edgeLetters = new Uint32List();
  const edgeEnds = new Uint32List();

  /** Adds the node of `nodeWords`, which share `depth` letters, and returns the words of each of its edges. */
  function addNode(nodeWords: string[], depth: number) {
    const children = new Map<number, string[]>();
    for (const word of nodeWords) {
      const letter = word.charCodeAt(depth);
      if (word.length === depth) onWord(word, edgeOffsets.length);
      else if (children.has(letter)) children.get(letter)?.push(word);
      else children.set(letter, [word]);
    }
    edgeOffsets.push(edgeLetters.length);
    for (const letter of children.keys()) {
      edgeLetters.push(letter);
      edgeEnds.push(0);
    }
    return children.values();
  }

  function addSubtree(edge: number, nodeWords: string[], depth: number) {
    let childEdge = edgeLetters.length;
    for (const childWords of addNode(nodeWords, depth)) {
      addSubtree(childEdge++, childWords, depth + 1);
    }
    edgeEnds.set(edge, edgeOffsets.length);
  }

  // The root's edges are in the order of their letters, so that Latin initials come first.
  const wordsByInitial = Object.values(
    groupBy(words, word => word.charCodeAt(0)),
  ).flat();
  for (const [edge, nodeWords] of [...addNode(wordsByInitial, 0)].entries()) {
    await yieldToEventLoop();
    addSubtree(edge, nodeWords, 1);
  }
  edgeOffsets.push(edgeLetters.length);
  return {
    edgeOffsets: edgeOffsets.toArray(),
    edgeLetters: new Uint16Array(edgeLetters.toArray()),
    edgeEnds: edgeEnds.toArray(),
  };
}

/** Returns the subtree of each prefix of `text`, as far as some word starts with it. */
export function findPath(
  { edgeOffsets, edgeLetters, edgeEnds }: Trie,
  text: string,
) {
  const path: NodeRange[] = [];
  let node = ROOT_NODE;
  while (path.length < text.length) {
    const letter = text.charCodeAt(path.length);
    const edgeEnd = edgeOffsets[node + 1] ?? 0;
    let edge = edgeOffsets[node++] ?? 0;
    while (edge < edgeEnd && edgeLetters[edge] !== letter) {
      node = edgeEnds[edge++] ?? 0;
    }
    if (edge === edgeEnd) break;
    path.push({ start: node, end: edgeEnds[edge] ?? 0 });
  }
  return path;
}

/** Returns ROOT_NODE, which is no word, when no word starts with `text`. */
export function findNode(trie: Trie, text: string) {
  return findPath(trie, text)[text.length - 1]?.start ?? ROOT_NODE;
}
