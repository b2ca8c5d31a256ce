import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TargetType } from '@forereel/core';
import sortedIndexOf from 'lodash/sortedIndexOf.js';
import { listSpellings, MAX_WORD_COUNT } from '../text/words';
import { buildPostings, encodeHeader, toInitialMask } from './postings';
import { buildTrie } from './trie';
import { Uint32List } from './uint32List';

export const ENTRY_TYPES = ['person', 'studio', 'film'] as const;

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

export async function buildSegment(
  batches: AsyncIterable<EntryRow[]> | Iterable<EntryRow[]>,
) {
  // Each of these has an item per name. An entry has a name for each spelling of each alias.
  const entryNumbers = new Uint32List();
  const headers = new Uint32List();
  const years = new Uint32List();
  const initialMasks = new Uint32List();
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
      const typeIndex = ENTRY_TYPES.indexOf(row.target_type);
      for (const words of listIndexedNames(row)) {
        for (const word of words) {
          const wordNumber = vocabulary.get(word) ?? vocabulary.size;
          if (wordNumber === vocabulary.size) vocabulary.set(word, wordNumber);
          wordNumbers.push(wordNumber);
        }
        entryNumbers.push(row.entry_number);
        headers.push(encodeHeader(typeIndex, row.popularity, words));
        years.push(row.year ?? 0);
        initialMasks.push(toInitialMask(words));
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
  const names = {
    words: wordNumbers.toArray().map(wordNumber => nodes[wordNumber] ?? 0),
    wordOffsets: wordOffsets.toArray(),
  };
  await yieldToEventLoop();
  return {
    trie,
    postings: await buildPostings(
      {
        headers: headers.toArray(),
        initialMasks: initialMasks.toArray(),
        ...names,
      },
      trie.edgeOffsets.length,
    ),
    entryNumbers: entryNumbers.toArray(),
    years: new Uint16Array(years.toArray()),
    ids: Buffer.concat(idChunks),
    idOffsets: idOffsets.toArray(),
    /** Sorted, and with removed entries, which have no names. */
    loadedEntryNumbers: loadedEntryNumbers.toArray().sort(),
    /** The entries of which another segment has a newer version. */
    replacedEntryNumbers: new Uint32Array(),
    ...names,
  };
}

export function getTargetId({ ids, idOffsets }: Segment, name: number) {
  return ids.toString('utf8', idOffsets[name], idOffsets[name + 1]);
}

export function isReplaced(segment: Segment, name: number) {
  const entryNumber = segment.entryNumbers[name];
  return sortedIndexOf(segment.replacedEntryNumbers, entryNumber) >= 0;
}
