import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../database/connection';
import { getSearchIndex } from './indexing/searchIndex';
import {
  countPostings,
  ENTRY_TYPES,
  getPostings,
  getTargetId,
  isReplaced,
  type Segment,
} from './indexing/segment';
import { findNode, ROOT_NODE } from './indexing/trie';
import { listSpellings } from './text/words';

function findEqualFilmNames(segment: Segment, titleWords: string[]) {
  const { trie, types, words, wordOffsets } = segment;
  const nodes = titleWords.map(word => findNode(trie, word) ?? ROOT_NODE);
  const rarest =
    minBy(nodes, node => countPostings(segment, node, node + 1)) ?? ROOT_NODE;
  return getPostings(segment, rarest, rarest + 1).filter(name => {
    const offset = wordOffsets[name] ?? 0;
    return (
      ENTRY_TYPES[types[name] ?? 0] === 'film' &&
      wordOffsets[name + 1] === offset + nodes.length &&
      nodes.every((node, index) => words[offset + index] === node)
    );
  });
}

/** Returns, for each of `titles`, the films that have it as a title, original title or alias. */
export async function findFilmIdsByTitle(db: Database, titles: string[]) {
  const segments = await getSearchIndex(db).getLatestSegments();
  const findIds = (words: string[]) =>
    segments.flatMap(segment =>
      [...findEqualFilmNames(segment, words)]
        .filter(name => !isReplaced(segments, segment, name))
        .map(name => getTargetId(segment, name)),
    );
  return titles.map(title => uniq(listSpellings(title).flatMap(findIds)));
}
