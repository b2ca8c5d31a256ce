import uniq from 'lodash/uniq.js';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../support/server';
import { createNamedRows, getIds, runSearch } from './support';

type Case = [kind: string, query: string, expected: string];

const PERSON_CASES: Case[] = [
  ['another case', 'SWINTON', 'Tilda Swinton'],
  ['another word order', 'swinton tilda', 'Tilda Swinton'],
  ['unfinished words', 'swi til', 'Tilda Swinton'],
  ['two letters', 'sw', 'Tilda Swinton'],
  ['a missing accent', 'almodovar', 'Pedro Almodóvar'],
  ['a decomposed accent', 'almodo\u0301var', 'Pedro Almodóvar'],
  ['letters that do not decompose', 'lukasz mo', 'Łukasz Møller'],
  ['a missing apostrophe', 'donofrio', "Vincent D'Onofrio"],
  ['a typographic apostrophe', 'd’ono', "Vincent D'Onofrio"],
  ['the part after an apostrophe', 'onof', "Vincent D'Onofrio"],
  ['joined initials', 'jk sim', 'J. K. Simmons'],
  ['a missing middle initial', 'william macy', 'William H. Macy'],
  ['an extra middle initial', 'tilda m swinton', 'Tilda Swinton'],
  ['a missing hyphen', 'gordon levitt', 'Joseph Gordon-Levitt'],
  ['a missing space', 'deltoro', 'Guillermo del Toro'],
  ['an extra space', 'de vito', 'Danny DeVito'],
  ['a name without spaces', 'tildaswinton', 'Tilda Swinton'],
  ['a letter for the space', 'tildabswinton', 'Tilda Swinton'],
  ['a wrong letter', 'swimton', 'Tilda Swinton'],
  ['a wrong first letter', 'zwinton', 'Tilda Swinton'],
  ['a missing letter', 'swnton', 'Tilda Swinton'],
  ['an extra letter', 'swinnton', 'Tilda Swinton'],
  ['swapped letters', 'tidla swinton', 'Tilda Swinton'],
  ['a typo in each word', 'tidla swimton', 'Tilda Swinton'],
  ['a typo in a short word', 'ang lwe', 'Ang Lee'],
  ['two typos in a long word', 'gilermo', 'Guillermo del Toro'],
  ['two wrong consonants', 'alnodobar', 'Pedro Almodóvar'],
  ['a typo in an unfinished word', 'almadov', 'Pedro Almodóvar'],
  ['Cyrillic in another case', 'тарков', 'Андрей Тарковский'],
  ['Cyrillic with a typo', 'торковский', 'Андрей Тарковский'],
  ['Greek without accents', 'ΛΑΝΘΙΜΟΣ', 'Γιώργος Λάνθιμος'],
  ['part of a Korean name', '준호', '봉준호'],
];

const STUDIO_CASES: Case[] = [
  ['an acronym', 'mgm', 'Metro-Goldwyn-Mayer'],
  ['an expanded abbreviation', 'shaw brothers', 'Shaw Bros.'],
  ['an extra generic word', 'laika studios', 'Laika'],
];

const FILM_CASES: Case[] = [
  ['a missing hyphen', 'antman', 'Ant-Man and the Wasp'],
  ['missing punctuation', 'mash', 'M*A*S*H'],
  ['joined words', 'madmax', 'Mad Max: Fury Road'],
  ['"and" for "&"', 'thelma and lou', 'Thelma & Louise'],
  ['an extra article', 'the fury road', 'Mad Max: Fury Road'],
  ['a typo in a two-letter word', 'lawrence fo arabia', 'Lawrence of Arabia'],
  ['a digit for a Roman numeral', 'creed 3', 'Creed III'],
  ['a Roman numeral for a digit', 'shrek ii', 'Shrek 2'],
  ['a word for a number', 'twelve angry', '12 Angry Men'],
  ['a number for a word', '7 samurai', 'Seven Samurai'],
  ['a title that ends in a year', 'runner 2049', 'Blade Runner 2049'],
  ['part of a Chinese title', '地球', '流浪地球2'],
  ['part of a Japanese title', '神隠し', '千と千尋の神隠し'],
  ['a typo in a rare character', '𠀀𠀁𠀂𠀄', '𠀀𠀁𠀂𠀃𠀅'],
  ['half-width katakana', 'ﾄﾄﾛ', 'となりのトトロ'],
  ['a percent sign', '100%', '100% Wolf'],
  ['quotes', '"angry men"', '12 Angry Men'],
  ['a title of symbols', '$$', '$$'],
  ['emoji', '🍿🥤', 'Matinee 🍿🥤'],
];

function getExpectedNames(cases: Case[]) {
  return uniq(cases.map(([, , expected]) => expected));
}

const server = await createTestServer();
afterAll(() => server.close());
await server.importRows({
  people: createNamedRows(getExpectedNames(PERSON_CASES)),
  studios: createNamedRows(getExpectedNames(STUDIO_CASES)),
  films: [
    ...getExpectedNames(FILM_CASES).map(title => ({ id: title, title })),
    { id: 'hunt', title: 'The Hunt', original_title: 'Jagten' },
  ],
});
const user = await server.createUser();

test.each(PERSON_CASES)('finds a person by %s', async (_, query, expected) => {
  expect(getIds((await runSearch(user, query)).people)).toEqual([expected]);
});

test.each(STUDIO_CASES)('finds a studio by %s', async (_, query, expected) => {
  expect(getIds((await runSearch(user, query)).studios)).toEqual([expected]);
});

test.each(FILM_CASES)('finds a film by %s', async (_, query, expected) => {
  expect(getIds((await runSearch(user, query)).films)).toEqual([expected]);
});

test('finds a film by its original title', async () => {
  expect(getIds((await runSearch(user, 'jagten')).films)).toEqual(['hunt']);
});

test.each([
  'xqzvk',
  'hqnt',
  'new xqzvk movie',
  '%%',
  '__',
  '\\\\',
  "''",
  '<>',
  '🎬🎬',
  '\u200b\u200b',
])('finds nothing for %j', async query => {
  expect(await runSearch(user, query)).toMatchObject({
    people: [],
    studios: [],
    films: [],
  });
});

test('rejects a query of one character', async () => {
  expect((await user.request('GET', '/search?q=a')).statusCode).toBe(400);
});
