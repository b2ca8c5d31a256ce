import type { Dictionary, WordRange } from './dictionary';
import { END_OF_WORD } from './wordList';

/** Unicode gives a script adjacent code points, mostly within one block of 256. */
function getLastLetterOfScript(text: string) {
  return Math.max(...text.split('').map(letter => letter.charCodeAt(0))) | 0xff;
}

/**
 * Returns the word prefixes within `maxEdits` insertions, deletions, substitutions and
 * transpositions of `text`, each with its fewest edits.
 */
export function findSimilarPrefixes(
  dictionary: Dictionary,
  text: string,
  {
    maxEdits,
    trustsFirstLetter,
  }: { maxEdits: number; trustsFirstLetter: boolean },
) {
  // Without this bound, a Latin word would be tried with thousands of Chinese characters.
  const lastLetter = getLastLetterOfScript(text);
  const matches = new Map<string, { range: WordRange; editCount: number }>();

  function addMatch(range: WordRange | undefined, editCount: number) {
    if (!range) return;
    const prefix = dictionary.getPrefix(range);
    if (editCount < (matches.get(prefix)?.editCount ?? Infinity)) {
      matches.set(prefix, { range, editCount });
    }
  }

  /** Matches `tail`, the rest of the text, against the rest of the words in `range`. */
  function visit(range: WordRange, tail: string, editCount: number) {
    if (editCount === maxEdits || tail === '') {
      addMatch(dictionary.findPrefix(tail, range), editCount);
    }
    if (editCount === maxEdits) return;

    const rest = tail.slice(1);
    if (tail) visit(range, rest, editCount + 1);
    for (const [letter, child] of dictionary.getChildren(range)) {
      if (letter === END_OF_WORD.charCodeAt(0)) continue;
      if (letter > lastLetter) break;
      const isTypedLetter = letter === tail.charCodeAt(0);
      visit(child, tail, editCount + 1);
      if (tail) visit(child, rest, isTypedLetter ? editCount : editCount + 1);
      if (letter === rest.charCodeAt(0)) {
        visit(child, tail.charAt(0) + rest.slice(1), editCount + 1);
      }
    }
  }

  const fixedLength = trustsFirstLetter ? 1 : 0;
  const fixedRange = dictionary.findPrefix(text.slice(0, fixedLength));
  if (fixedRange) visit(fixedRange, text.slice(fixedLength), 0);
  return matches;
}
