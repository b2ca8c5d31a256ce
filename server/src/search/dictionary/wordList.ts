import sortBy from 'lodash/sortBy.js';

export interface DictionaryWord {
  word: string;
  /** Zero removes the word. */
  entry_count: number;
  is_correction_target: boolean;
}

/** Sorted words, packed into a few arrays so that a search touches little memory. */
export interface WordList {
  length: number;
  /** Every word, each followed by END_OF_WORD. */
  text: string;
  /** Where each word starts in `text`, and where the last one ends. */
  offsets: Int32Array;
  /** The sum of the entry counts of the words before each offset. */
  runningTotals: Int32Array;
  correctionTargets: Uint8Array;
}

/** Sorts before every letter. */
export const END_OF_WORD = '\0';

function packWords(
  words: Iterable<DictionaryWord>,
  maxLength: number,
): WordList {
  const texts: string[] = [];
  const offsets = new Int32Array(maxLength + 1);
  const runningTotals = new Int32Array(maxLength + 1);
  const correctionTargets = new Uint8Array(maxLength);
  for (const { word, entry_count, is_correction_target } of words) {
    const index = texts.length;
    texts.push(word);
    offsets[index + 1] = (offsets[index] ?? 0) + word.length + 1;
    runningTotals[index + 1] = (runningTotals[index] ?? 0) + entry_count;
    correctionTargets[index] = Number(is_correction_target);
  }
  const text = [...texts, ''].join(END_OF_WORD);
  return {
    length: texts.length,
    text,
    offsets,
    runningTotals,
    correctionTargets,
  };
}

function getWord({ text, offsets }: WordList, index: number) {
  return text.slice(offsets[index], (offsets[index + 1] ?? 0) - 1);
}

export function sumEntryCounts(
  { runningTotals }: WordList,
  start: number,
  end: number,
) {
  return (runningTotals[end] ?? 0) - (runningTotals[start] ?? 0);
}

function unpackWord(list: WordList, index: number): DictionaryWord {
  return {
    word: getWord(list, index),
    entry_count: sumEntryCounts(list, index, index + 1),
    is_correction_target: list.correctionTargets[index] === 1,
  };
}

function* mergeWords(list: WordList, changes: DictionaryWord[]) {
  let index = 0;
  for (const change of sortBy(changes, 'word')) {
    while (index < list.length && getWord(list, index) <= change.word) {
      const stored = unpackWord(list, index++);
      if (stored.word !== change.word) yield stored;
    }
    if (change.entry_count > 0) yield change;
  }
  while (index < list.length) yield unpackWord(list, index++);
}

export const EMPTY_WORD_LIST = packWords([], 0);

/** Returns a copy of `list` with `changes`, which name each word at most once. */
export function applyWordChanges(list: WordList, changes: DictionaryWord[]) {
  return packWords(mergeWords(list, changes), list.length + changes.length);
}
