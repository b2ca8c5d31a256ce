import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import max from 'lodash/max.js';
import { toLetterBit } from '../text/editCosts';
import { ARTICLES } from '../text/vocabulary';

const MIN_POPULARITY = 0.05;
const PRIOR_SCALE = 20_000;
const WORDS_PER_YIELD = 100_000;

/**
 * The names of each trie node, in node order, so that a range of nodes is a range of postings. A
 * posting repeats enough of its name for a scan to reject most names without reading them.
 */
export interface Postings {
  offsets: Uint32Array;
  names: Uint32Array;
  headers: Int32Array;
  initialMasks: Int32Array;
  maxPrior: number;
}

/** Packs the logarithm of `popularity`, the word count without a leading article, and `typeIndex`. */
export function encodeHeader(
  typeIndex: number,
  popularity: number,
  words: string[],
) {
  const prior =
    Math.log(popularity + MIN_POPULARITY) - Math.log(MIN_POPULARITY);
  const wordCount = words.length - Number(ARTICLES.includes(words[0] ?? ''));
  return ((prior * PRIOR_SCALE) << 7) | (wordCount << 2) | typeIndex;
}

export function getPrior(header: number) {
  return (header >> 7) / PRIOR_SCALE;
}

export function getKeyWordCount(header: number) {
  return (header >> 2) & 0b11111;
}

export function getTypeIndex(header: number) {
  return header & 0b11;
}

export function toInitialMask(words: string[]) {
  return words.reduce(
    (mask, word) => mask | toLetterBit(word.charCodeAt(0)),
    0,
  );
}

type NameColumns = Record<
  'words' | 'wordOffsets' | 'headers' | 'initialMasks',
  Uint32Array
>;

/** A counting sort of the names' words. */
export async function buildPostings(
  { words, wordOffsets, headers, initialMasks }: NameColumns,
  nodeCount: number,
): Promise<Postings> {
  const counts = new Uint32Array(nodeCount + 1);
  for (const node of words) counts[node] = (counts[node] ?? 0) + 1;
  let total = 0;
  const postings = {
    offsets: counts.map(count => (total += count)),
    names: new Uint32Array(words.length),
    headers: new Int32Array(words.length),
    initialMasks: new Int32Array(words.length),
    maxPrior: getPrior(max(headers) ?? 0),
  };
  let name = headers.length;
  for (let index = words.length - 1; index >= 0; index--) {
    if (index % WORDS_PER_YIELD === 0) await yieldToEventLoop();
    while ((wordOffsets[name] ?? 0) > index) name--;
    const node = words[index] ?? 0;
    const offset = (postings.offsets[node] ?? 0) - 1;
    postings.offsets[node] = offset;
    postings.names[offset] = name;
    postings.headers[offset] = headers[name] ?? 0;
    postings.initialMasks[offset] = initialMasks[name] ?? 0;
  }
  return postings;
}

/** Counts the postings of the nodes from `start` to before `end`. */
export function countPostings(
  { offsets }: Postings,
  start: number,
  end = start + 1,
) {
  return (offsets[end] ?? 0) - (offsets[start] ?? 0);
}
