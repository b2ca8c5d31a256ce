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
  ['a misplaced space', 'tild aswinton', 'Tilda Swinton'],
  ['joined given names', 'shahrukh', 'Shah Rukh Khan'],
  ['a given name spelt by ear', 'stephen spielberg', 'Steven Spielberg'],
  ['three letters spelt by ear', 'merrill', 'Meryl Streep'],
  ['a surname spelt by ear', 'gerwick', 'Greta Gerwig'],
  ['a whole name spelt by ear', 'timothy shalamay', 'Timothée Chalamet'],
  ['swapped letters while typing', 'speil', 'Steven Spielberg'],
  ['a wrong letter while typing', 'scorc', 'Martin Scorsese'],
  ['an extra profession', 'gerwig director', 'Greta Gerwig'],
  ['an extra word that nothing has', 'tilda xqzvk', 'Tilda Swinton'],
  ['Cyrillic in another case', 'тарков', 'Андрей Тарковский'],
  ['Cyrillic with a typo', 'торковский', 'Андрей Тарковский'],
  ['Greek without accents', 'ΛΑΝΘΙΜΟΣ', 'Γιώργος Λάνθιμος'],
  ['part of a Korean name', '준호', '봉준호'],
];

const STUDIO_CASES: Case[] = [
  ['an acronym', 'mgm', 'Metro-Goldwyn-Mayer'],
  ['an expanded abbreviation', 'shaw brothers', 'Shaw Bros.'],
  ['an extra generic word', 'laika studios', 'Laika'],
  ['two extra generic words', 'pixar animation studios', 'Pixar'],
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
  ['extra words on both sides', 'new avengers movie', 'Avengers: Doomsday'],
  ['a typo and a missing hyphen', 'spyderman', 'Spider-Man'],
  ['one letter and a space', 'x ', 'X'],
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
  people: [
    ...createNamedRows(getExpectedNames(PERSON_CASES)),
    { id: 'han', name: 'Han Seo-rin', aliases: '한서린|Celine Han' },
  ],
  studios: [
    ...createNamedRows(getExpectedNames(STUDIO_CASES)),
    { id: 'toho', name: 'Toho', aliases: '東宝' },
  ],
  films: [
    ...getExpectedNames(FILM_CASES).map(title => ({ id: title, title })),
    {
      id: 'hunt',
      title: 'The Hunt',
      original_title: 'Jagten',
      aliases: 'La Chasse',
    },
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
  ['celine', 'han'],
  ['한서린', 'han'],
  ['東宝', 'toho'],
  ['la chasse', 'hunt'],
])('finds the alias %j', async (query, expectedId) => {
  expect((await runSearch(user, query)).top?.target_id).toBe(expectedId);
});

test('lists an entry once when several of its names match', async () => {
  expect(getIds((await runSearch(user, 'han')).people)).toEqual(['han']);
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
    top: null,
    people: [],
    studios: [],
    films: [],
  });
});

test.each(['a', '++'])('rejects q=%s as too short', async query => {
  expect((await user.request('GET', `/search?q=${query}`)).statusCode).toBe(
    400,
  );
});
