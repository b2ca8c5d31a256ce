import deburr from 'lodash/deburr.js';

const MAX_WORD_LENGTH = 32;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
// Other marks, such as Japanese voicing marks and Indic vowels, distinguish words.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\p{Variation_Selector}|\p{Cf}/gu;
const APOSTROPHES = /['‘’ʼʻ`´]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

// Scripts whose words are written without spaces, or with particles attached.
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}ー]`;
const UNSPACED_WORD = new RegExp(`^${UNSPACED_LETTER}`, 'u');
const WORDS = new RegExp(
  String.raw`${UNSPACED_LETTER}+|(?:(?!${UNSPACED_LETTER})[\p{L}\p{N}\p{M}])+`,
  'gu',
);
const SYMBOLS = /[\p{S}\p{P}]/gu;
const EMOJI = /\p{Extended_Pictographic}/gu;

function foldText(text: string) {
  const unaccented = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .normalize('NFC');
  // deburr covers the letters that do not decompose, such as ø, ł and ß.
  return deburr(unaccented)
    .replaceAll('ς', 'σ')
    .replaceAll('&', ' and ')
    .replace(KATAKANA, letter =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Counts code points, so that a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number) {
  return text.length > maxLength
    ? [...text].slice(0, maxLength).join('')
    : text;
}

/** Encodes a symbol in hexadecimal, so that no word contains a LIKE wildcard. */
function encodeSymbol(symbol: string) {
  return `0x${Buffer.from(symbol).toString('hex')}`;
}

/** Returns the folded words of `text`, or its symbols when it has no letter or digit. */
export function splitWords(text: string) {
  const words = foldText(text).match(WORDS);
  return words
    ? words.map(word => truncateText(word, MAX_WORD_LENGTH))
    : (text.match(SYMBOLS) ?? []).map(encodeSymbol);
}

export function splitAtApostrophes(text: string) {
  return splitWords(text.replace(APOSTROPHES, ' '));
}

export function getEmojiWords(text: string) {
  return (text.match(EMOJI) ?? []).map(encodeSymbol);
}

export function isUnspacedWord(word: string) {
  return UNSPACED_WORD.test(word);
}
