import deburr from 'lodash/deburr.js';

export const MAX_WORD_LENGTH = 32;
/** The matcher keeps one bit per word. */
export const MAX_WORD_COUNT = 30;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
// Other marks, such as Japanese voicing marks and Indic vowels, distinguish words.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\p{Variation_Selector}|\p{Cf}/gu;
const LETTER_LIKE_APOSTROPHES = /[ʼʻ´]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;
const ASCII_TEXT = /^[ -~]*$/;

// Each character is a word in scripts that are written without spaces, or with particles attached.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{Emoji_Presentation}ー]`;
const WORDS = new RegExp(
  String.raw`${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}])+`,
  'gu',
);
const SYMBOLS = /[\p{S}\p{P}]/gu;

function foldText(text: string) {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  const unaccented = text
    .replace(LETTER_LIKE_APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .normalize('NFC');
  // deburr covers the letters that do not decompose, such as ø, ł and ß.
  return deburr(unaccented)
    .replaceAll('ς', 'σ')
    .replace(KATAKANA, letter =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns the folded words of `text`, or its symbols when it has no letter or digit. */
export function splitWords(text: string) {
  const words =
    foldText(text).replaceAll('&', ' and ').match(WORDS) ??
    text.match(SYMBOLS) ??
    [];
  return words
    .slice(0, MAX_WORD_COUNT)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

/** Returns the words of `name` with punctuation as a space and, if that differs, as nothing: "spider man", "spiderman". */
export function listSpellings(name: string) {
  const words = splitWords(name);
  const joinedName = name.replace(/(?!&)[\p{S}\p{P}]/gu, '');
  const joinedWords = joinedName === name ? words : splitWords(joinedName);
  return joinedWords.length > 0 && joinedWords.length < words.length
    ? [words, joinedWords]
    : [words];
}
