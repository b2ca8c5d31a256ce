import { describe, expect, it } from 'vitest';
import {
  parseDay,
  parsePartialDate,
  parseTimestamp,
} from '../../src/catalogue/cells/dates';
import {
  createDecimalParser,
  createIntegerParser,
} from '../../src/catalogue/cells/numbers';
import {
  createMediaPathParser,
  parseHttpUrl,
  parseList,
} from '../../src/catalogue/cells/text';

describe('dates', () => {
  it.each([
    '2027-03-05',
    '2027/3/5',
    '20270305',
    '2027-03-05 00:00:00',
    '5 March 2027',
    'March 5, 2027',
    '05-MAR-2027',
    'Friday, 5th march 2027',
    '05.03.2027',
  ])('reads %s as a day', text => {
    expect(parsePartialDate(text)).toBe('2027-03-05');
  });

  it.each([
    ['2027-03', '2027-03'],
    ['Sept 2027', '2027-09'],
    ['2027', '2027'],
    ['25/03/2027', '2027-03-25'],
    ['3/25/2027', '2027-03-25'],
  ])('reads %s as %s', (text, expected) => {
    expect(parsePartialDate(text)).toBe(expected);
  });

  it('offers both meanings of an ambiguous date', () => {
    expect(() => parsePartialDate('03/04/2027')).toThrow(
      /ambiguous.*2027-04-03 or 2027-03-04/,
    );
  });

  it.each(['2027-02-29', '2027-13', '5/3/27', '46631', '0001-01-01', 'TBA'])(
    'rejects %s',
    text => {
      expect(() => parsePartialDate(text)).toThrow('is not a valid date');
    },
  );

  it('rejects a month where a day is required', () => {
    expect(() => parseDay('2027-03')).toThrow('has no day');
  });
});

describe('sale times', () => {
  it.each([
    '2027-03-05T15:00:00Z',
    '2027-03-05T15:00:00.000Z',
    '2027-03-05T10:00-05:00',
    '2027-03-05 20:30:00 +0530',
    '2027-03-05 15:00:00+00',
    '5 March 2027 15:00 UTC',
    'March 5, 2027 at 4:00 PM GMT+1',
  ])('reads %s', text => {
    expect(parseTimestamp(text)).toBe('2027-03-05T15:00:00.000Z');
  });

  it.each([
    ['2027-03-05 10:00', 'has no time zone'],
    ['2027-03-05 10:00 CST', 'has no time zone offset'],
    ['2027-03-05', 'is not a date with a time'],
    ['2027-03-05T25:00Z', 'invalid time'],
    ['2027-02-30T10:00Z', 'is not a valid date'],
  ])('rejects %s', (text, expected) => {
    expect(() => parseTimestamp(text)).toThrow(expected);
  });
});

describe('numbers', () => {
  const parseInteger = createIntegerParser(0, 1_000_000);
  const parseDecimal = createDecimalParser(0, 1_000_000);

  it.each(['12000', '12,000', '12.000', '12 000', '12000.0', '1.2E+4'])(
    'reads %s as a whole number',
    text => {
      expect(parseInteger(text, ',')).toBe(12_000);
    },
  );

  it.each(['7.5', '-1', '+', '-', '0x10', 'n/a', '1000001'])(
    'rejects %s as a whole number',
    text => {
      expect(() => parseInteger(text, ',')).toThrow('is not a whole number');
    },
  );

  it.each([
    ['7,5', ',', 7.5],
    ['1.234', ',', 1.234],
    ['1,234', ';', 1.234],
    ['1,234.5', ',', 1234.5],
    ['1.234,5', ';', 1234.5],
  ])('reads %s between "%s" delimiters as %d', (text, delimiter, expected) => {
    expect(parseDecimal(text, delimiter)).toBe(expected);
  });

  it('rejects a comma that can separate decimals or thousands', () => {
    expect(() => parseDecimal('1,234', ',')).toThrow('write 1234 or 1.234');
  });
});

describe('links', () => {
  it.each([
    'javascript:alert(1)',
    'ftp://tickets.example',
    'tickets.example',
    'https://',
  ])('rejects %s', text => {
    expect(() => parseHttpUrl(text)).toThrow('is not an http(s) link');
  });
});

describe('media paths', () => {
  const parsePicturePath = createMediaPathParser('picture');

  it.each(['posters/a.jpg', 'media/posters/a.jpg', '.\\media\\posters\\a.jpg'])(
    'reads %s',
    text => {
      expect(parsePicturePath(text)).toBe('posters/a.jpg');
    },
  );

  it.each([
    ['../a.jpg', 'leaves the media/ directory'],
    ['media/../a.jpg', 'leaves the media/ directory'],
    ['posters/../../a.jpg', 'leaves the media/ directory'],
    ['/posters/a.jpg', 'leaves the media/ directory'],
    ['C:\\posters\\a.jpg', 'leaves the media/ directory'],
    ['https://pictures.example/a.jpg', 'is a link'],
    ['a.mp4', 'is not a picture'],
  ])('rejects %s', (text, expected) => {
    expect(() => parsePicturePath(text)).toThrow(expected);
  });
});

describe('lists', () => {
  it('drops spacing, empty items and repeats', () => {
    expect(parseList('Drama | War||Drama')).toEqual(['Drama', 'War']);
  });
});
