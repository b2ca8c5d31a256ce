import type { TargetType } from '@forereel/core';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import type { Database } from '../../database/connection';
import { getExtraLetterTerms, getNameTerms } from '../text/terms';
import { getCorrectableWords } from './typos';
import { getTexts, getVariants, type QueryWord } from './variants';

/** What the index of one target type holds for a query. */
export interface Vocabulary {
  /** The query's whole-name terms that some entry has. */
  name: Map<string, number>;
  /** Entries per word: the query's words, and the words spelled like them. */
  word: Map<string, number>;
  /** Per query word, the estimated cost of scanning its completions, in postings. */
  prefix: Map<string, number>;
}

interface VocabularyRow {
  entry_type: TargetType;
  kind: keyof Vocabulary;
  costs: [term: string, cost: number][];
}

/** A type that has nothing like `queryWords` gets no vocabulary, and needs no further query. */
export async function loadVocabularies(
  db: Database,
  types: TargetType[],
  queryWords: string[],
) {
  const nameTerms = getExtraLetterTerms(queryWords);
  const words: string[] = [];
  for (const type of types) {
    const variants = getVariants(type, queryWords);
    nameTerms.push(
      ...variants.typed.flatMap(variant =>
        getNameTerms(type, getTexts(variant)),
      ),
    );
    words.push(...Object.values(variants).flat().flatMap(getTexts));
  }
  const { rows } = await sql<VocabularyRow>`
    select entry_type, kind, json_agg(json_build_array(found_term, cost)) as costs
    from look_up_terms(${types}, ${uniq(nameTerms)}, ${uniq(words)}, ${uniq(getCorrectableWords(queryWords))})
    group by entry_type, kind
  `.execute(db);

  const vocabularies = new Map<TargetType, Vocabulary>();
  for (const row of rows) {
    const vocabulary = vocabularies.get(row.entry_type) ?? {
      name: new Map(),
      word: new Map(),
      prefix: new Map(),
    };
    vocabulary[row.kind] = new Map(row.costs);
    vocabularies.set(row.entry_type, vocabulary);
  }
  return vocabularies;
}

/** Returns 0 when no entry has the word. */
export function getScanCost(
  vocabulary: Vocabulary,
  { text, isPrefix }: QueryWord,
) {
  return vocabulary[isPrefix ? 'prefix' : 'word'].get(text) ?? 0;
}
