// Edits that keep a word's sound cost less than a typo, so one distance also covers spelling by ear.
export const TYPO_COST = 4;
export const SWAP_COST = 3;
const SOUND_ALIKE_COST = 2;
const DOUBLED_LETTER_COST = 1;

const SOUND_GROUPS = [
  'aeiouy',
  'ckqg',
  'cszx',
  'kx',
  'fpvb',
  'vw',
  'uw',
  'dt',
  'mn',
  'gj',
  'jy',
  'jh',
];
const SILENT_LETTERS = 'aeiouyhw';
const ASCII_SIZE = 128;

function tabulateCosts(getCost: (a: string, b: string) => number) {
  const costs = Uint8Array.from({ length: ASCII_SIZE ** 2 }, (_, index) =>
    getCost(
      String.fromCharCode(Math.floor(index / ASCII_SIZE)),
      String.fromCharCode(index % ASCII_SIZE),
    ),
  );
  return costs;
}

function soundsAlike(a: string, b: string) {
  return SOUND_GROUPS.some(group => group.includes(a) && group.includes(b));
}

const REPLACEMENT_COSTS = tabulateCosts((a, b) =>
  soundsAlike(a, b) ? SOUND_ALIKE_COST : TYPO_COST,
);

const OMISSION_COSTS = tabulateCosts((letter, previous) => {
  if (letter === previous) return DOUBLED_LETTER_COST;
  return SILENT_LETTERS.includes(letter) || soundsAlike(letter, previous)
    ? SOUND_ALIKE_COST
    : TYPO_COST;
});

function lookUpCost(costs: Uint8Array, a: number, b: number) {
  return (a | b) < ASCII_SIZE ? (costs[a * ASCII_SIZE + b] ?? 0) : TYPO_COST;
}

/** Both parameters are UTF-16 code units. */
export function getReplacementCost(a: number, b: number) {
  return a === b ? 0 : lookUpCost(REPLACEMENT_COSTS, a, b);
}

/** The cost of a `letter` after `previousLetter` that only one of two words has. */
export function getOmissionCost(letter: number, previousLetter: number) {
  return lookUpCost(OMISSION_COSTS, letter, previousLetter);
}
