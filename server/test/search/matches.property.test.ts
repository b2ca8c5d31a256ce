import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSegment, ENTRY_TYPES } from '../../src/search/indexing/segment';
import { findMatches } from '../../src/search/query/findMatches';

const OPTIONS = { seed: 1, numRuns: 300 };
const ALL = 1000;

// Few letters make words collide.
const letter = fc.constantFrom(...'aeklmnr');
const word = fc.string({ unit: letter, minLength: 1, maxLength: 5 });
const name = fc
  .array(word, { minLength: 1, maxLength: 3 })
  .map(words => words.join(' '));
const entry = fc.record({
  target_type: fc.constantFrom(...ENTRY_TYPES),
  names: fc.array(name, { maxLength: 2 }),
  popularity: fc.constantFrom(0, 1, 30, 5000),
});
const entries = fc.array(entry, { minLength: 40, maxLength: 80 });

function indexEntries(rows) {
  return buildSegment([
    rows.map((row, index) => ({
      entry_number: index,
      target_id: String(index),
      year: null,
      ...row,
    })),
  ]);
}

function findEntryNumbers(segments, query, count) {
  return findMatches(segments, query, [count, count, count]).map(matches =>
    matches.map(match => match.entryNumber),
  );
}

test('a short page is the start of a long one', () =>
  fc.assert(
    fc.asyncProperty(entries, name, async (rows, query) => {
      const segments = [await indexEntries(rows)];

      expect(findEntryNumbers(segments, query, 4)).toEqual(
        findEntryNumbers(segments, query, ALL).map(group => group.slice(0, 4)),
      );
    }),
    OPTIONS,
  ));

test('a later segment replaces and removes entries as a rebuild does', () =>
  fc.assert(
    fc.asyncProperty(
      entries,
      fc.array(entry),
      word,
      async (rows, changes, query) => {
        const changed = await indexEntries(changes);
        const segments = [
          {
            ...(await indexEntries(rows)),
            replacedEntryNumbers: changed.loadedEntryNumbers,
          },
          changed,
        ];
        const rebuilt = await indexEntries([
          ...changes,
          ...rows.slice(changes.length),
        ]);

        expect(findEntryNumbers(segments, query, ALL)).toEqual(
          findEntryNumbers([rebuilt], query, ALL),
        );
      },
    ),
    OPTIONS,
  ));

test('a word is found with any one typo', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: letter, minLength: 6, maxLength: 12 }),
      fc.nat(),
      letter,
      async (text, position, typed) => {
        const segments = [
          await indexEntries([
            { target_type: 'person', names: [text], popularity: 1 },
          ]),
        ];
        const start = text.slice(0, position % text.length);
        const rest = text.slice(start.length);
        const swapped = rest.charAt(1) + rest.charAt(0) + rest.slice(2);

        for (const end of [
          typed + rest,
          typed + rest.slice(1),
          rest.slice(1),
          swapped,
        ]) {
          expect(findEntryNumbers(segments, start + end, ALL)).toEqual([
            [0],
            [],
            [],
          ]);
        }
      },
    ),
    OPTIONS,
  ));
