import { readFileSync } from 'node:fs';
import { roleSchema } from '@forereel/core';
import Papa from 'papaparse';
import { z } from 'zod';
import { COMPOSITION_NAMES } from '../art/compositions';
import { EMBLEM_NAMES } from '../art/logo';

function createSlug(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{Mark}']/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}

/** Parses a CSV file in `data/`. An empty cell becomes `undefined`. */
function readTable<Row>(fileName: string, schema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(
    new URL(`data/${fileName}`, import.meta.url),
    'utf8',
  );
  const { data } = Papa.parse(csv, {
    header: true,
    skipEmptyLines: true,
    transform: cell => cell || undefined,
  });
  return z.array(schema).parse(data);
}

const numberCell = z.coerce.number();
const listCell = z
  .string()
  .optional()
  .transform(cell => cell?.split('|') ?? []);

const filmSchema = z
  .object({
    title: z.string(),
    original_title: z.string().optional(),
    aliases: z.string().optional(),
    status: z.literal('cancelled').optional(),
    /**
     * The first theatrical date: a day offset from today that is rounded to a
     * Friday, an exact one as `day+N` or `day-N`, `month+N` or `year+N`.
     */
    release: z
      .string()
      .regex(/^(-|day[+-]|month\+|year\+)?\d+$/)
      .optional(),
    rollout: z
      .enum([
        'global',
        'major',
        'staggered',
        'us',
        'digital',
        'japan',
        'france',
        'china',
      ])
      .default('us'),
    /** Day offset of the digital release. */
    digital: numberCell.optional(),
    /** Day offset of the start of ticket sales. */
    tickets: numberCell.optional(),
    genres: listCell,
    runtime_min: numberCell.optional(),
    rating: numberCell.optional(),
    popularity: numberCell,
    studios: listCell,
    director: z.string(),
    poster: z.enum(COMPOSITION_NAMES).optional(),
    omit: z.literal('trailer').optional(),
    female_roles: listCell,
    male_roles: listCell,
    synopsis: z.string(),
  })
  .transform(film => ({ ...film, id: createSlug(film.title) }));

const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  gender: z.enum(['f', 'm']),
  /** A director casts only actors with the same working language. */
  language: z.string(),
  professions: listCell,
  popularity: numberCell,
  omit: z.literal('photo').optional(),
  aliases: z.string().optional(),
  biography: z.string().optional(),
});

const studioSchema = z.object({
  id: z.string(),
  name: z.string(),
  popularity: numberCell,
  emblem: z.enum(EMBLEM_NAMES).optional(),
  color: z.string().optional(),
  aliases: z.string().optional(),
});

const serviceSchema = z
  .object({
    name: z.string(),
    kinds: listCell,
    countries: listCell,
    emblem: z.enum(EMBLEM_NAMES),
    color: z.string(),
    origin: z.string().optional(),
  })
  .transform(service => ({ ...service, id: createSlug(service.name) }));

const reReleaseSchema = z.object({
  film_id: z.string(),
  /** Day offset from today. */
  start: numberCell,
  label: z.string(),
  countries: listCell,
});

const extraDateSchema = z.object({
  film_id: z.string(),
  type: z.string(),
  /** Day offset from the film's first theatrical date. */
  offset: numberCell,
  label: z.string(),
  countries: listCell,
});

const ticketSellerSchema = z.object({
  country: z.string(),
  chain: z.string(),
  format: z.string().optional(),
  /** Days after the film's first sale. */
  delay: numberCell,
  min_popularity: numberCell,
  origin: z.string(),
});

const partSchema = z.object({
  role: roleSchema,
  job: z.string().optional(),
  character: z.string().optional(),
});

const creditSchema = partSchema.extend({
  film_id: z.string(),
  person_id: z.string(),
});

const supportingPersonSchema = partSchema
  .extend({
    name: z.string(),
    /** Whether all productions have this job, or only large ones. */
    scope: z.enum(['all', 'large']),
  })
  .transform(person => ({
    ...person,
    person_id: `crew-${createSlug(person.name)}`,
  }));

export type SourceCredit = z.infer<typeof creditSchema>;
export type SourceFilm = z.infer<typeof filmSchema>;
export type SourcePerson = z.infer<typeof personSchema>;

export const FILMS = readTable('films.csv', filmSchema);
export const PEOPLE = readTable('people.csv', personSchema);
export const STUDIOS = readTable('studios.csv', studioSchema);
export const SERVICES = readTable('services.csv', serviceSchema);
export const RE_RELEASES = readTable('re-releases.csv', reReleaseSchema);
export const FIXED_CREDITS = readTable('fixed-credits.csv', creditSchema);
export const SUPPORTING_PEOPLE = readTable(
  'supporting-people.csv',
  supportingPersonSchema,
);
export const EXTRA_DATES = readTable('extra-dates.csv', extraDateSchema);
export const TICKET_SELLERS = readTable(
  'ticket-sellers.csv',
  ticketSellerSchema,
);
