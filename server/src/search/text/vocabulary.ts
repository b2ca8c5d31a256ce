export const ARTICLES = ['the', 'a', 'an'];

/** Words that people add to a name without changing what they mean. */
export const FILLER_WORDS = new Set([
  ...ARTICLES,
  ...`and by with from in of starring directed
    new next latest upcoming trailer cast release date tickets
    movie movies film films sequel remake part chapter episode vol volume
    actor actress director writer producer composer
    studio studios pictures productions entertainment animation company`.split(
    /\s+/,
  ),
]);

const ROMAN_NUMERAL = /^[ivx]+$/;

const SYNONYM_GROUPS =
  `1/one/i 2/two/ii 3/three/iii 4/four/iv 5/five/v 6/six/vi 7/seven/vii
  8/eight/viii 9/nine/ix 10/ten/x 11/eleven/xi 12/twelve/xii 13/thirteen/xiii 14/fourteen/xiv
  15/fifteen/xv 16/sixteen/xvi 17/seventeen/xvii 18/eighteen/xviii 19/nineteen/xix 20/twenty/xx
  30/thirty 40/forty 50/fifty 60/sixty 70/seventy 80/eighty 90/ninety
  1st/first 2nd/second 3rd/third 4th/fourth 5th/fifth 6th/sixth 7th/seventh 8th/eighth 9th/ninth
  10th/tenth 13th/thirteenth 20th/twentieth
  bros/brothers dr/doctor jr/junior mr/mister sr/senior st/saint vol/volume vs/versus`
    .split(/\s+/)
    .map(group => group.split('/'));

const SYNONYMS = new Map(
  SYNONYM_GROUPS.flatMap(group =>
    group.map(word => [word, group.filter(other => other !== word)]),
  ),
);

/** Returns the other spellings of a number or abbreviation. A first word, as in "X-Men", is not a numeral. */
export function listSynonyms(word: string, isFirstWord: boolean) {
  return (SYNONYMS.get(word) ?? []).filter(
    synonym =>
      !isFirstWord ||
      !(ROMAN_NUMERAL.test(word) || ROMAN_NUMERAL.test(synonym)),
  );
}
