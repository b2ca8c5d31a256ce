import sumBy from 'lodash/sumBy';

const LEADING_ARTICLE = /^The /;
const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~¡«¿–-…]+/;
// Scripts from the CJK radicals onwards may wrap between any two characters.
const WORD_PATTERN = /[^\s\u2e80-\ud7ff]+|\S/g;
const TITLE_FONT_SIZES = [26, 22, 19, 16, 14, 12];

export const MAX_TITLE_LINES = 5;

export function formatInitials(name: string) {
  // Spreading splits by code point, which keeps a character outside the BMP whole.
  const letters = name
    .replace(LEADING_ARTICLE, '')
    .split(/\s+/)
    .flatMap(word => [...word.replace(LEADING_PUNCTUATION, '')].slice(0, 1));
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters)
    .join('')
    .toUpperCase();
}

/** Returns an upper estimate, in ems, for a bold system font. */
function estimateWidth(text: string) {
  return sumBy([...text], character => {
    if (/[fijlrtI '.,:!]/.test(character)) return 0.48;
    if (/[a-ln-vx-z\d]/.test(character)) return 0.72;
    return /[A-LN-VX-Z]/.test(character) ? 0.85 : 1.1;
  });
}

/**
 * Returns the largest font size at which `title` fits a box of `width` with no
 * word broken, or undefined if none does. Text can only be measured once drawn.
 */
export function fitTitleFontSize(title: string, width: number) {
  const minWidth = Math.max(
    ...(title.match(WORD_PATTERN) ?? []).map(estimateWidth),
    // One line is allowed for the space that wrapping wastes.
    estimateWidth(title) / (MAX_TITLE_LINES - 1),
  );
  return TITLE_FONT_SIZES.find(fontSize => fontSize * minWidth <= width);
}
