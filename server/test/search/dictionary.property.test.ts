import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { expect, test } from 'vitest';
import { Dictionary } from '../../src/search/dictionary/dictionary';
import { findSimilarPrefixes } from '../../src/search/dictionary/similar';

const LETTERS = [...'abc'];
const RUN_OPTIONS = { seed: 2027, numRuns: 200 };

const text = fc.string({
  unit: fc.constantFrom(...LETTERS),
  minLength: 1,
  maxLength: 6,
});
const changes = fc
  .array(fc.record({ word: text, entry_count: fc.nat(3) }), {
    maxLength: 400,
    size: 'max',
  })
  .map(words => uniqBy(words, 'word'));

function listSingleEdits(word: string) {
  return [...word, ''].flatMap((_, index) => {
    const tail = word.slice(index);
    return [
      tail.slice(1),
      tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap(letter => [letter + tail, letter + tail.slice(1)]),
    ].map(editedTail => word.slice(0, index) + editedTail);
  });
}

test('counts equal those of the latest change to each word', () => {
  const property = fc.property(
    fc.array(changes, { maxLength: 3 }),
    text,
    (batches, prefix) => {
      const dictionary = batches.reduce(
        (result, batch) => result.applyChanges(batch),
        new Dictionary(),
      );
      const latest = uniqBy(batches.flat().reverse(), 'word');
      const sumEntries = isIncluded =>
        sumBy(
          latest.filter(({ word }) => isIncluded(word)),
          'entry_count',
        );

      expect(dictionary.countPostings(prefix)).toEqual({
        ofWord: sumEntries(word => word === prefix),
        ofCompletions: sumEntries(
          word => word !== prefix && word.startsWith(prefix),
        ),
      });
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('the prefixes within one edit are those that trying every edit finds', () => {
  const property = fc.property(
    changes,
    text.filter(typed => typed.length > 1),
    (words, typed) => {
      const expected = [typed, ...listSingleEdits(typed)].filter(prefix =>
        words.some(
          ({ word, entry_count }) => entry_count > 0 && word.startsWith(prefix),
        ),
      );

      const matches = findSimilarPrefixes(
        new Dictionary().applyChanges(words),
        typed,
        { maxEdits: 1, trustsFirstLetter: false },
      );

      expect(new Set(matches.keys())).toEqual(new Set(expected));
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
