import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TargetType } from '@forereel/core';
import sortedIndexOf from 'lodash/sortedIndexOf.js';
import { ARTICLES } from '../text/vocabulary';
import { listSpellings, MAX_WORD_COUNT } from '../text/words';
import { buildTrie, findNode } from './trie';
import { Uint32List } from './uint32List';

export const ENTRY_TYPES = ['person', 'studio', 'film'] as const;

/** A prior is the logarithm of popularity, stored in fixed point. */
export const PRIOR_SCALE = 1e6;
const MIN_POPULARITY = 0.05;

export interface EntryRow {
  entry_number: number;
  target_type: TargetType;
  target_id: string;
  names: string[];
  year: number | null;
  popularity: number;
}

/** An immutable inverted index. It is all typed arrays, which the garbage collector does not scan. */
export type Segment = Awaited<ReturnType<typeof buildSegment>>;

function listIndexedNames({ target_type, names }: EntryRow) {
  const spellings = names.flatMap(listSpellings);
  const [words = []] = spellings;
  if (target_type === 'studio' && words.length > 2) {
    const acronym = words.map(word => word.charAt(0)).join('');
    spellings.push([acronym, ...words].slice(0, MAX_WORD_COUNT));
  }
  return spellings;
}

/** Lists the names of each trie node, so that a range of nodes is a range of postings. */
function invertNames(
  words: Uint32Array,
  wordOffsets: Uint32Array,
  nodeCount: number,
) {
  const counts = new Uint32Array(nodeCount + 1);
  for (const node of words) counts[node] = (counts[node] ?? 0) + 1;
  let total = 0;
  const postingOffsets = counts.map(count => (total += count));
  const postings = new Uint32Array(words.length);
  let name = wordOffsets.length - 1;
  for (let index = words.length - 1; index >= 0; index--) {
    while ((wordOffsets[name] ?? 0) > index) name--;
    const node = words[index] ?? 0;
    const offset = (postingOffsets[node] ?? 0) - 1;
    postingOffsets[node] = offset;
    postings[offset] = name;
  }
  return { postings, postingOffsets };
}

export async function buildSegment(
  batches: AsyncIterable<EntryRow[]> | Iterable<EntryRow[]>,
) {
  // Each of these has an item per name. An entry has a name for each spelling of each alias.
  const entryNumbers = new Uint32List();
  const types = new Uint32List();
  const years = new Uint32List();
  const priors = new Uint32List();
  const wordOffsets = new Uint32List();
  const idOffsets = new Uint32List();

  const loadedEntryNumbers = new Uint32List();
  const wordNumbers = new Uint32List();
  const vocabulary = new Map<string, number>();
  const idChunks: Buffer[] = [];
  let idByteCount = 0;
  wordOffsets.push(0);
  idOffsets.push(0);

  for await (const rows of batches) {
    let ids = '';
    for (const row of rows) {
      loadedEntryNumbers.push(row.entry_number);
      const prior =
        Math.log(row.popularity + MIN_POPULARITY) - Math.log(MIN_POPULARITY);
      for (const words of listIndexedNames(row)) {
        for (const word of words) {
          const wordNumber = vocabulary.get(word) ?? vocabulary.size;
          if (wordNumber === vocabulary.size) vocabulary.set(word, wordNumber);
          wordNumbers.push(wordNumber);
        }
        entryNumbers.push(row.entry_number);
        types.push(ENTRY_TYPES.indexOf(row.target_type));
        years.push(row.year ?? 0);
        priors.push(prior * PRIOR_SCALE);
        wordOffsets.push(wordNumbers.length);
        idOffsets.push((idByteCount += Buffer.byteLength(row.target_id)));
        ids += row.target_id;
      }
    }
    idChunks.push(Buffer.from(ids));
  }

  const nodes = new Uint32Array(vocabulary.size);
  const trie = await buildTrie([...vocabulary.keys()], (word, node) => {
    nodes[vocabulary.get(word) ?? 0] = node;
  });
  const words = wordNumbers.toArray().map(wordNumber => nodes[wordNumber] ?? 0);
  await yieldToEventLoop();
  return {
    trie,
    articleNodes: ARTICLES.map(article => findNode(trie, article)),
    entryNumbers: entryNumbers.toArray(),
    types: new Uint8Array(types.toArray()),
    years: new Uint16Array(years.toArray()),
    priors: priors.toArray(),
    words,
    wordOffsets: wordOffsets.toArray(),
    ids: Buffer.concat(idChunks),
    idOffsets: idOffsets.toArray(),
    /** Sorted, and with removed entries, which have no names. */
    loadedEntryNumbers: loadedEntryNumbers.toArray().sort(),
    ...invertNames(words, wordOffsets.toArray(), trie.letters.length),
  };
}

export function getTargetId({ ids, idOffsets }: Segment, name: number) {
  return ids.toString('utf8', idOffsets[name], idOffsets[name + 1]);
}

/** Returns the names that have a word in the node range from `start` to before `end`. */
export function getPostings(
  { postings, postingOffsets }: Segment,
  start: number,
  end: number,
) {
  return postings.subarray(postingOffsets[start], postingOffsets[end]);
}

export function countPostings(
  { postingOffsets }: Segment,
  start: number,
  end: number,
) {
  return (postingOffsets[end] ?? 0) - (postingOffsets[start] ?? 0);
}

/** True when a later one of `segments` has a newer version of the entry of `name`. */
export function isReplaced(
  segments: Segment[],
  segment: Segment,
  name: number,
) {
  return segments
    .slice(segments.indexOf(segment) + 1)
    .some(
      later =>
        sortedIndexOf(later.loadedEntryNumbers, segment.entryNumbers[name]) >=
        0,
    );
}
