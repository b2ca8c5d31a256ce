// Edits that keep a word's sound cost less than a typo, so one distance also covers spelling by ear.
export const TYPO_COST = 4;
export const SWAP_COST = 3;
const SOUND_ALIKE_COST = 2;
const UNHEARD_LETTER_COST = 1;

const SOUND_GROUPS = 'aeiouy ckqg cszx kx fpvb vw uw dt mn gj jy jh'.split(' ');
const DIGRAPHS = ['ch', 'ck', 'gh', 'ph', 'th'];
const WEAK_LETTERS = 'aeiouyhw';
const ASCII_SIZE = 128;

function soundsAlike(a: string, b: string) {
  return SOUND_GROUPS.some(group => group.includes(a) && group.includes(b));
}

/** The cost of an edit to a letter, given another letter. Letters are UTF-16 code units. */
class CostTable {
  private readonly costs = new Uint8Array(ASCII_SIZE * ASCII_SIZE);
  private readonly masks = new Int32Array(ASCII_SIZE * TYPO_COST);

  constructor(getCost: (letter: string, other: string) => number) {
    this.costs.forEach((_, index) => {
      const letter = index % ASCII_SIZE;
      const other = Math.floor(index / ASCII_SIZE);
      const cost = getCost(
        String.fromCharCode(letter),
        String.fromCharCode(other),
      );
      this.costs[index] = cost;
      for (let maxCost = cost; maxCost < TYPO_COST; maxCost++) {
        this.masks[other * TYPO_COST + maxCost] =
          this.getLetterMask(other, maxCost) | toLetterBit(letter);
      }
    });
  }

  getCost(letter: number, other: number) {
    return (letter | other) < ASCII_SIZE
      ? (this.costs[other * ASCII_SIZE + letter] ?? 0)
      : TYPO_COST;
  }

  /** Returns the bits of the letters that cost at most `maxCost`. */
  getLetterMask(other: number, maxCost: number) {
    if (maxCost >= TYPO_COST) return ~0;
    return other < ASCII_SIZE
      ? (this.masks[other * TYPO_COST + maxCost] ?? 0)
      : 0;
  }
}

/** Letters 32 apart share a bit, so a mask can only rule a letter out. */
export function toLetterBit(letter: number) {
  return 1 << (letter & 31);
}

/** For a letter in place of a different one. */
export const REPLACEMENTS = new CostTable((letter, other) =>
  soundsAlike(letter, other) ? SOUND_ALIKE_COST : TYPO_COST,
);

/** For a letter that only one of two words has, given the letter before it. */
export const OMISSIONS = new CostTable((letter, previous) => {
  if (letter === previous || DIGRAPHS.includes(previous + letter)) {
    return UNHEARD_LETTER_COST;
  }
  return WEAK_LETTERS.includes(letter) || soundsAlike(letter, previous)
    ? SOUND_ALIKE_COST
    : TYPO_COST;
});
