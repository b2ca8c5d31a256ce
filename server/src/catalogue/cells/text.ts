import path from 'node:path';
import { isCountryCode } from '@forereel/core';
import {
  getMediaKind,
  MEDIA_EXTENSIONS,
  type MediaKind,
} from '../../media/kinds';
import { MAX_LIST_ITEMS, MAX_NAME_LENGTH, MAX_URL_LENGTH } from '../limits';
import { CellError, SkippedRowError } from './types';

/** Withdrawn ISO 3166 codes, and film databases' own for Czechoslovakia (XC) and East Germany (XG). */
const DEFUNCT_COUNTRIES = new Set(
  'AN BU CS DD DY HV RH SU TP VD XC XG YD YU ZR'.split(' '),
);

export function createTextParser(maxLength: number) {
  return (text: string) => {
    // Normalization can lengthen the text.
    const value = text.normalize().replaceAll('\r\n', '\n');
    if (value.length > maxLength) {
      throw new CellError(
        `is longer than the limit of ${maxLength} characters`,
      );
    }
    if (text.includes('\0')) throw new CellError('contains a NUL character');
    return value;
  };
}

export const parseName = createTextParser(MAX_NAME_LENGTH);
const parseUrlText = createTextParser(MAX_URL_LENGTH);

/** For names that are compared, where a no-break space would be an invisible difference. */
export function parseTerm(text: string) {
  return parseName(text).replaceAll('\u00A0', ' ');
}

export function parseList(text: string) {
  const items = new Set(text.split('|').map(item => parseName(item.trim())));
  items.delete('');
  if (items.size > MAX_LIST_ITEMS) {
    throw new CellError(`has more than the limit of ${MAX_LIST_ITEMS} items`);
  }
  return items.size > 0 ? [...items] : null;
}

export function createEnumParser(values: readonly string[]) {
  return (text: string) => {
    const value = text.toLowerCase();
    if (!values.includes(value)) {
      throw new CellError(`is not one of ${values.join(', ')}`);
    }
    return value;
  };
}

export function parseCountry(text: string) {
  const code = text.toUpperCase();
  if (code === 'UK') return 'GB';
  if (DEFUNCT_COUNTRIES.has(code)) {
    throw new SkippedRowError(
      'is a country that no longer exists; row skipped',
    );
  }
  if (!isCountryCode(code)) {
    throw new CellError('is not a two-letter country code such as US or GB');
  }
  return code;
}

export function parseImdbId(text: string) {
  if (!/^tt\d{1,12}$/i.test(text)) {
    throw new CellError('is not an IMDb title id such as tt0012345');
  }
  return text.toLowerCase();
}

export function parseBoolean(text: string) {
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new CellError('is neither yes nor no');
}

export function parseHttpUrl(text: string) {
  if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text)) {
    throw new CellError('is not an http(s) link');
  }
  return parseUrlText(text);
}

/** The parser returns the path relative to media/. */
export function createMediaPathParser(kind: MediaKind) {
  return (text: string) => {
    if (/^[a-z]{2,}:/i.test(text)) {
      throw new CellError('is a link; expected a path under media/');
    }
    const mediaPath = path.posix.normalize(
      parseName(text)
        .replaceAll('\\', '/')
        .replace(/^(\.\/)?media\/+/i, ''),
    );
    if (/^(\/|\.\.(\/|$)|[a-z]:)/i.test(mediaPath)) {
      throw new CellError('leaves the media/ directory');
    }
    if (getMediaKind(mediaPath) !== kind) {
      throw new CellError(
        `is not a ${kind} (${MEDIA_EXTENSIONS[kind].join(', ')})`,
      );
    }
    return mediaPath;
  };
}
