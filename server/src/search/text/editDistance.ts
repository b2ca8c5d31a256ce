import { OMISSIONS, REPLACEMENTS, SWAP_COST, toLetterBit } from './editCosts';
import { MAX_WORD_LENGTH } from './words';

const ROW_SIZE = MAX_WORD_LENGTH + 1;

/**
 * The weighted Damerau-Levenshtein distance between a query word and a candidate that grows a
 * letter at a time. Row `depth` is for the candidate's first `depth` letters.
 */
export class EditDistanceMatrix {
  private length = 0;
  private readonly letters = new Uint16Array(MAX_WORD_LENGTH);
  private readonly omissionCosts = new Uint8Array(MAX_WORD_LENGTH);
  private readonly cells = new Uint16Array(ROW_SIZE * ROW_SIZE);

  setQueryWord(word: string) {
    const { letters, omissionCosts, cells } = this;
    this.length = word.length;
    for (let index = 0; index < word.length; index++) {
      const cost = OMISSIONS.getCost(
        word.charCodeAt(index),
        word.charCodeAt(index - 1) || 0,
      );
      letters[index] = word.charCodeAt(index);
      omissionCosts[index] = cost;
      cells[index + 1] = (cells[index] ?? 0) + cost;
    }
  }

  /** Fills the row of `depth`, and returns its distance from the whole query word. */
  fillRow(depth: number, letter: number, previousLetter: number) {
    const { length, letters, omissionCosts, cells } = this;
    const rowAbove = (depth - 1) * ROW_SIZE;
    const omissionCost = OMISSIONS.getCost(letter, previousLetter);
    let diagonal = cells[rowAbove] ?? 0;
    let distance = diagonal + omissionCost;
    cells[rowAbove + ROW_SIZE] = distance;
    for (let index = 0; index < length; index++) {
      const above = cells[rowAbove + index + 1] ?? 0;
      const queryLetter = letters[index] ?? 0;
      distance = Math.min(
        diagonal +
          (letter === queryLetter
            ? 0
            : REPLACEMENTS.getCost(letter, queryLetter)),
        above + omissionCost,
        distance + (omissionCosts[index] ?? 0),
      );
      if (
        queryLetter === previousLetter &&
        index > 0 &&
        letters[index - 1] === letter
      ) {
        const beforeSwap = cells[rowAbove - ROW_SIZE + index - 1] ?? 0;
        distance = Math.min(distance, beforeSwap + SWAP_COST);
      }
      cells[rowAbove + ROW_SIZE + index + 1] = distance;
      diagonal = above;
    }
    return distance;
  }

  /** Returns the bits of the letters that can follow `letter`, the last of row `depth`, within `maxCost`. */
  getNextLetterMask(depth: number, letter: number, maxCost: number) {
    const { length, letters, cells } = this;
    const row = depth * ROW_SIZE;
    let mask = 0;
    for (let index = 0; index <= length; index++) {
      const queryLetter = index < length ? (letters[index] ?? 0) : 0;
      const slack = maxCost - (cells[row + index] ?? 0);
      if (slack >= 0) {
        mask |=
          toLetterBit(queryLetter) |
          REPLACEMENTS.getLetterMask(queryLetter, slack) |
          OMISSIONS.getLetterMask(letter, slack);
      }
      if (queryLetter === letter && depth > 0 && index > 0) {
        const beforeSwap = cells[row - ROW_SIZE + index - 1] ?? 0;
        if (beforeSwap + SWAP_COST <= maxCost) {
          mask |= toLetterBit(letters[index - 1] ?? 0);
        }
      }
    }
    return mask;
  }
}
