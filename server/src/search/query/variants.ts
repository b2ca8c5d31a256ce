import type { TargetType } from '@forereel/core';
import { isOptionalWord, toCanonicalWords } from '../text/synonyms';

export interface QueryWord {
  text: string;
  /** False for a synonym or correction: "one" may match "1", but not "1917". */
  isPrefix: boolean;
}

/** One interpretation of a query. An entry matches when it has all of its words. */
export interface Variant {
  words: QueryWord[];
  /** A film's year, possibly unfinished. */
  year?: string;
}

const YEAR = /^(18|19|20)\d{0,2}$/;

export function getTexts({ words }: Variant) {
  return words.map(word => word.text);
}

/** Returns the query as typed and, for films, with a number taken as the year. */
function getTypedVariants(type: TargetType, texts: string[]): Variant[] {
  const words = texts.map(text => ({ text, isPrefix: true }));
  const yearIndex = texts.findLastIndex(text => YEAR.test(text));
  if (type !== 'film' || yearIndex === -1 || words.length === 1) {
    return [{ words }];
  }
  return [
    { words },
    { words: words.toSpliced(yearIndex, 1), year: texts[yearIndex] },
  ];
}

export function toCanonicalVariant(variant: Variant): Variant {
  const words = toCanonicalWords(getTexts(variant)).map((text, index) => {
    const word = variant.words[index];
    return word?.text === text ? word : { text, isPrefix: false };
  });
  return { ...variant, words };
}

/** Returns a variant for each pair of adjacent words joined: "di caprio" as "dicaprio". */
function getJoinedVariants(variant: Variant): Variant[] {
  const texts = getTexts(variant);
  return texts.slice(1).map((text, index) => ({
    ...variant,
    // An initial does not continue a word: "tom h" does not mean "tomh…".
    words: variant.words.toSpliced(index, 2, {
      text: texts[index] + text,
      isPrefix: text.length > 2,
    }),
  }));
}

function removeOptionalWords(type: TargetType, variant: Variant): Variant[] {
  const middleInitials =
    type === 'person'
      ? variant.words.slice(1, -1).filter(({ text }) => /^[a-z]$/.test(text))
      : [];
  const words = variant.words.filter(
    word => !isOptionalWord(type, word.text) && !middleInitials.includes(word),
  );
  return words.length > 0 && words.length < variant.words.length
    ? [{ ...variant, words }]
    : [];
}

/** Returns the interpretations of `texts` that need no spelling correction. */
export function getVariants(type: TargetType, texts: string[]) {
  const typed = getTypedVariants(type, texts);
  const canonical = typed.map(toCanonicalVariant);
  return {
    typed,
    canonical,
    relaxed: [
      ...typed.flatMap(getJoinedVariants),
      ...canonical.flatMap(variant => removeOptionalWords(type, variant)),
    ],
  };
}
