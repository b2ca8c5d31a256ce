import type { TargetType } from '@forereel/core';

function mapToNumbers(spellings: string) {
  return spellings
    .split(' ')
    .map((spelling, index) => [spelling, String(index + 1)] as const);
}

const ROMAN_NUMERALS = new Map(
  mapToNumbers(
    'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx',
  ),
);
const CANONICAL_WORDS = new Map<string, string>([
  ...mapToNumbers(
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty',
  ),
  ...Object.entries({
    thirty: '30',
    forty: '40',
    fifty: '50',
    sixty: '60',
    seventy: '70',
    eighty: '80',
    ninety: '90',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
    thirteenth: '13th',
    twentieth: '20th',
    brothers: 'bros',
    doctor: 'dr',
    junior: 'jr',
    mister: 'mr',
    saint: 'st',
    senior: 'sr',
    versus: 'vs',
    volume: 'vol',
  }),
]);

const ARTICLES = new Set(['the', 'a', 'an']);
const CONNECTIVES = [...ARTICLES, 'and'];
const OPTIONAL_WORDS: Record<TargetType, Set<string>> = {
  person: new Set(),
  film: new Set([...CONNECTIVES, 'part', 'chapter', 'episode', 'vol']),
  studio: new Set([
    ...CONNECTIVES,
    'studio',
    'studios',
    'pictures',
    'films',
    'productions',
    'entertainment',
  ]),
};

/** Gives numbers and abbreviations one spelling. A first word, as in "X-Men", is not a numeral. */
export function toCanonicalWords(words: string[]) {
  return words.map((word, index) => {
    const number = index > 0 ? ROMAN_NUMERALS.get(word) : undefined;
    return number ?? CANONICAL_WORDS.get(word) ?? word;
  });
}

export function isArticle(word: string) {
  return ARTICLES.has(word);
}

/** True for a canonical word that users add to or omit from names of `type`. */
export function isOptionalWord(type: TargetType, word: string) {
  return OPTIONAL_WORDS[type].has(word);
}
