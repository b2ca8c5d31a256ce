import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import capitalize from 'lodash/capitalize.js';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { MAX_YEAR, MIN_YEAR } from '../limits';
import { parseName } from './text';
import { CellError } from './types';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

/** The accepted formats of normalized text, by the format that they are stored in. */
const INPUT_FORMATS = {
  'YYYY-MM-DD': [
    'YYYY M D',
    'YYYYMMDD',
    'D MMMM YYYY',
    'D MMM YYYY',
    'MMMM D YYYY',
    'MMM D YYYY',
    'D M YYYY',
    'M D YYYY',
  ],
  'YYYY-MM': ['YYYY M', 'M YYYY', 'MMMM YYYY', 'MMM YYYY'],
  YYYY: ['YYYY'],
};

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const MIDNIGHT_SUFFIX = /[t\s]0?0:00(:00(\.0+)?)?z?$/i;
// Locales that separate with dots put the day first.
const DOTTED_DATE = /^(\d\d?)\.\s?(\d\d?)\.\s?(\d{4})$/;
const TIMESTAMP =
  /^(?<day>.+?)(?:t|,?\s+|\sat\s)(?<time>\d\d?:\d\d(?::\d\d(?:\.\d+)?)?)\s*(?<meridiem>[ap]m)?\s*(?<zone>.*)$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?$/i;
const TIMESTAMP_EXAMPLE = '2027-03-05T10:00:00-05:00';

/** Reduces "Fri, 05th MARCH 2027" to "5 March 2027". */
function normalizeDate(text: string) {
  return text
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(DOTTED_DATE, '$3 $2 $1')
    .replace(/\b0?(\d\d?)(st|nd|rd|th)?\b/gi, '$1')
    .replace(/\bsept\b/i, 'sep')
    .split(/[\s,./-]+/)
    .filter(Boolean)
    .map(capitalize)
    .join(' ');
}

function listCandidates(text: string) {
  const normalizedText = normalizeDate(parseName(text));
  return Object.entries(INPUT_FORMATS).flatMap(([outputFormat, formats]) =>
    formats
      .map(format => dayjs.utc(normalizedText, format, true))
      .filter(date => date.isValid())
      .map(date => date.format(outputFormat)),
  );
}

// Trying every format is slow, and a large file repeats its dates.
const candidateCache = new LRUCache<string, string[]>({
  max: 50_000,
  memoMethod: listCandidates,
});

function isInYearRange(date: string) {
  const year = Number.parseInt(date, 10);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns a day, month or year in ISO 8601 form. */
export function parsePartialDate(text: string) {
  // A cell is a slice of its 64 kB chunk, which a cached key would keep alive; a clone is not.
  const candidates = z.regexes.date.test(text)
    ? [text]
    : candidateCache.memo(structuredClone(text));
  const [date, otherDate] = new Set(candidates.filter(isInYearRange));
  if (!date) {
    throw new CellError(
      'is not a valid date; write it as 2027-03-05 or 5 March 2027, with a four-digit year',
    );
  }
  if (otherDate) {
    throw new CellError(
      `is ambiguous, since day and month can be swapped; write ${date} or ${otherDate}`,
    );
  }
  return date;
}

export function parseDay(text: string) {
  const date = parsePartialDate(text);
  if (date.length < 'YYYY-MM-DD'.length) {
    throw new CellError('has no day; write it as 2027-03-05');
  }
  return date;
}

export function parseTimestamp(text: string) {
  const {
    day,
    time,
    meridiem = '',
    zone,
  } = TIMESTAMP.exec(parseName(text))?.groups ?? {};
  if (!day) {
    throw new CellError(
      `is not a date with a time and a time zone, such as ${TIMESTAMP_EXAMPLE}`,
    );
  }
  const offset = zone && UTC_OFFSET.exec(zone);
  if (!offset) {
    throw new CellError(
      `has no time zone offset; end it with Z or an offset, as in ${TIMESTAMP_EXAMPLE}`,
    );
  }
  const [, sign = '+', hours = '0', minutes = '00'] = offset;
  const instant = new Date(
    `${parseDay(day)} ${time} ${meridiem} UTC${sign}${hours.padStart(2, '0')}${minutes}`,
  );
  if (Number.isNaN(instant.getTime()) || Number(hours) > 14) {
    throw new CellError('has an invalid time or offset');
  }
  return instant.toISOString();
}
