import {
  applyWordChanges,
  type DictionaryWord,
  EMPTY_WORD_LIST,
  END_OF_WORD,
  sumEntryCounts,
} from './wordList';

/** A range this large keeps its children, since nearly every search passes through it. */
const MIN_CACHED_RANGE_SIZE = 128;

/** The words from index `start` to before `end`, which share their first `depth` letters. */
export interface WordRange {
  start: number;
  end: number;
  depth: number;
  cachedChildren: Map<number, WordRange> | undefined;
}

/**
 * The indexed words of one target type. They are sorted, so their ranges form a trie.
 * A letter is a UTF-16 code unit.
 */
export class Dictionary {
  private readonly root: WordRange;

  constructor(private readonly list = EMPTY_WORD_LIST) {
    this.root = {
      start: 0,
      end: list.length,
      depth: 0,
      cachedChildren: undefined,
    };
  }

  get isEmpty() {
    return this.list.length === 0;
  }

  applyChanges(changes: DictionaryWord[]) {
    return changes.length > 0
      ? new Dictionary(applyWordChanges(this.list, changes))
      : this;
  }

  /** Returns the words of `parent` that continue with `text`, if any. */
  findPrefix(text: string, parent = this.root) {
    let range: WordRange | undefined = parent;
    for (let index = 0; range && index < text.length; index++) {
      range = this.findChild(range, text.charCodeAt(index));
    }
    return range;
  }

  /** Splits the words of `range` by their next letter, in alphabetical order. */
  getChildren(range: WordRange) {
    if (range.cachedChildren) return range.cachedChildren;
    const children = new Map<number, WordRange>();
    for (let start = range.start; start < range.end;) {
      const child = this.getChildAt(range, start);
      children.set(this.getLetter(start, range.depth), child);
      start = child.end;
    }
    if (range.end - range.start >= MIN_CACHED_RANGE_SIZE) {
      range.cachedChildren = children;
    }
    return children;
  }

  /** Returns the letters that the words of `range` share. */
  getPrefix({ start, depth }: WordRange) {
    const offset = this.list.offsets[start] ?? 0;
    return this.list.text.slice(offset, offset + depth);
  }

  /** Counts the entries that have the word `text`, and the postings of its longer completions. */
  countPostings(text: string) {
    const prefix = this.findPrefix(text);
    const word = prefix && this.findPrefix(END_OF_WORD, prefix);
    const wordCount = word
      ? sumEntryCounts(this.list, word.start, word.end)
      : 0;
    const prefixCount = prefix
      ? sumEntryCounts(this.list, prefix.start, prefix.end)
      : 0;
    return { ofWord: wordCount, ofCompletions: prefixCount - wordCount };
  }

  /** True when the prefix of `range` is a whole word that typos may be corrected to. */
  isCorrectionTarget(range: WordRange) {
    const word = this.findPrefix(END_OF_WORD, range);
    return word !== undefined && this.list.correctionTargets[word.start] === 1;
  }

  private getLetter(index: number, depth: number) {
    return this.list.text.charCodeAt((this.list.offsets[index] ?? 0) + depth);
  }

  private findChild(range: WordRange, letter: number) {
    if (range.end - range.start >= MIN_CACHED_RANGE_SIZE) {
      return this.getChildren(range).get(letter);
    }
    const start = this.findLowerBound(range, range.start, letter);
    const isFound =
      start < range.end && this.getLetter(start, range.depth) === letter;
    return isFound ? this.getChildAt(range, start) : undefined;
  }

  private getChildAt(range: WordRange, start: number): WordRange {
    const nextLetter = this.getLetter(start, range.depth) + 1;
    const end = this.findLowerBound(range, start + 1, nextLetter);
    return { start, end, depth: range.depth + 1, cachedChildren: undefined };
  }

  /** Returns the first index from `start` whose next letter is at least `letter`. */
  private findLowerBound(
    { end, depth }: WordRange,
    start: number,
    letter: number,
  ) {
    while (start < end) {
      const middle = (start + end) >> 1;
      if (this.getLetter(middle, depth) < letter) start = middle + 1;
      else end = middle;
    }
    return start;
  }
}
