import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../database/connection';
import { countPostings, getTypeIndex } from './indexing/postings';
import { getSearchIndex } from './indexing/searchIndex';
import {
  ENTRY_TYPES,
  getTargetId,
  isReplaced,
  type Segment,
} from './indexing/segment';
import { findNode, ROOT_NODE } from './indexing/trie';
import { listSpellings } from './text/words';

function findEqualFilmNames(segment: Segment, titleWords: string[]) {
  const { trie, postings, words, wordOffsets } = segment;
  const nodes = titleWords.map(word => findNode(trie, word));
  const rarest =
    minBy(nodes, node => countPostings(postings, node)) ?? ROOT_NODE;
  const start = postings.offsets[rarest] ?? 0;
  const names = postings.names.subarray(start, postings.offsets[rarest + 1]);
  return names.filter((name, index) => {
    const typeIndex = getTypeIndex(postings.headers[start + index] ?? 0);
    const offset = wordOffsets[name] ?? 0;
    return (
      ENTRY_TYPES[typeIndex] === 'film' &&
      wordOffsets[name + 1] === offset + nodes.length &&
      nodes.every((node, position) => words[offset + position] === node)
    );
  });
}

/** Returns, for each of `titles`, the films that have it as a title, original title or alias. */
export async function findFilmIdsByTitle(db: Database, titles: string[]) {
  const segments = await getSearchIndex(db).getSegments();
  const findIds = (words: string[]) =>
    segments.flatMap(segment =>
      [...findEqualFilmNames(segment, words)]
        .filter(name => !isReplaced(segment, name))
        .map(name => getTargetId(segment, name)),
    );
  return titles.map(title => uniq(listSpellings(title).flatMap(findIds)));
}
