import {
  MAX_ID_LENGTH,
  offerKindSchema,
  releaseTypeSchema,
  roleSchema,
} from '@forereel/core';
import { parseDay, parsePartialDate, parseTimestamp } from './cells/dates';
import { createDecimalParser, createIntegerParser } from './cells/numbers';
import {
  createEnumParser,
  createMediaPathParser,
  createTextParser,
  parseCountry,
  parseHttpUrl,
  parseImdbId,
  parseList,
  parseName,
  parseTerm,
} from './cells/text';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NUMBER,
  MAX_YEAR,
  MIN_YEAR,
} from './limits';
import type { ColumnSchema, TableSchema } from './types';

const id: ColumnSchema = { parse: createTextParser(MAX_ID_LENGTH) };
const filmId: ColumnSchema = { ...id, idOf: 'films' };
const country: ColumnSchema = { parse: parseCountry };
const name: ColumnSchema = { parse: parseName };
const requiredName: ColumnSchema = {
  ...name,
  isRequired: true,
  isDefining: true,
};
const optionalKey: ColumnSchema = { parse: parseTerm, emptyValue: '' };
const list: ColumnSchema = { parse: parseList };
const listItem: ColumnSchema = {
  parse: text => [parseTerm(text)],
  emptyValue: [],
  aggregate: 'union',
};
const description: ColumnSchema = {
  parse: createTextParser(MAX_DESCRIPTION_LENGTH),
};
const count: ColumnSchema = { parse: createIntegerParser(0, MAX_NUMBER) };
const popularity: ColumnSchema = { parse: createDecimalParser(0, MAX_NUMBER) };
const picture: ColumnSchema = {
  parse: createMediaPathParser('picture'),
  isMediaPath: true,
};

/** One entry per CSV file and database table. A table comes after those it refers to. */
export const TABLE_SCHEMAS: TableSchema[] = [
  {
    name: 'people',
    keys: { id: { ...id, idOf: 'people' } },
    values: {
      name: requiredName,
      photo_url: picture,
      professions: list,
      popularity,
      aliases: list,
      biography: description,
      merged_into: id,
    },
  },
  {
    name: 'studios',
    keys: { id: { ...id, idOf: 'studios' } },
    values: {
      name: requiredName,
      logo_url: picture,
      popularity,
      aliases: list,
      merged_into: id,
    },
  },
  {
    name: 'films',
    keys: { id: filmId },
    values: {
      title: requiredName,
      original_title: name,
      year: { parse: createIntegerParser(MIN_YEAR, MAX_YEAR) },
      synopsis: description,
      runtime_min: count,
      genres: list,
      rating_avg: { parse: createDecimalParser(0, 10) },
      rating_votes: count,
      poster_url: picture,
      trailer_url: { parse: createMediaPathParser('video'), isMediaPath: true },
      studio_ids: { ...list, idsOf: 'studios' },
      popularity,
      imdb_id: { parse: parseImdbId },
      aliases: list,
      status: { parse: createEnumParser(['cancelled']) },
      merged_into: id,
    },
  },
  {
    name: 'credits',
    keys: {
      film_id: filmId,
      person_id: { ...id, idOf: 'people' },
      role: { parse: createEnumParser(roleSchema.options) },
    },
    values: {
      job: { ...listItem, storedName: 'jobs' },
      character: { ...listItem, storedName: 'characters' },
      order: { ...count, aggregate: 'min' },
    },
  },
  {
    name: 'release_dates',
    keys: {
      film_id: filmId,
      country,
      type: { parse: createEnumParser(releaseTypeSchema.options) },
    },
    values: {
      date: {
        parse: parsePartialDate,
        isRequired: true,
        isDefining: true,
        removesRowIfEmpty: true,
      },
      source: name,
      label: name,
      certification: name,
    },
  },
  {
    name: 'ticket_sales',
    keys: { film_id: filmId, country, chain: optionalKey, format: optionalKey },
    values: {
      on_sale_at: { parse: parseTimestamp, isRequired: true, isDefining: true },
      ticket_url: { parse: parseHttpUrl, isRequired: true },
    },
  },
  {
    name: 're_releases',
    keys: { film_id: filmId, country, start_date: { parse: parseDay } },
    values: { label: name },
  },
  {
    name: 'watch_offers',
    keys: {
      film_id: filmId,
      country,
      service_name: name,
      kind: { parse: createEnumParser(offerKindSchema.options) },
    },
    values: {
      logo_url: { ...picture, aggregate: 'first' },
      url: { parse: parseHttpUrl, aggregate: 'first' },
    },
  },
];
