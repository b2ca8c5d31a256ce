import { readFileSync } from 'node:fs';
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
    /** US theatrical date: a day offset from today, `month+N` or `year+N`. */
    release: z
      .string()
      .regex(/^(-|month\+|year\+)?\d+$/)
      .optional(),
    rollout: z
      .enum(['global', 'major', 'staggered', 'us', 'digital'])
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
});

const studioSchema = z.object({
  id: z.string(),
  name: z.string(),
  popularity: numberCell,
  emblem: z.enum(EMBLEM_NAMES).optional(),
  color: z.string().optional(),
});

const serviceSchema = z
  .object({
    name: z.string(),
    kinds: listCell,
    countries: listCell,
    emblem: z.enum(EMBLEM_NAMES),
    color: z.string(),
  })
  .transform(service => ({ ...service, id: createSlug(service.name) }));

const reReleaseSchema = z.object({
  film_id: z.string(),
  /** Day offset from today. */
  start: numberCell,
  label: z.string(),
  countries: listCell,
});

const creditSchema = z.object({
  film_id: z.string(),
  person_id: z.string(),
  role: z.enum(['actor', 'writer']),
  character: z.string().optional(),
});

export type SourceFilm = z.infer<typeof filmSchema>;
export type SourcePerson = z.infer<typeof personSchema>;

export const FILMS = readTable('films.csv', filmSchema);
export const PEOPLE = readTable('people.csv', personSchema);
export const STUDIOS = readTable('studios.csv', studioSchema);
export const SERVICES = readTable('services.csv', serviceSchema);
export const RE_RELEASES = readTable('re-releases.csv', reReleaseSchema);
export const FIXED_CREDITS = readTable('fixed-credits.csv', creditSchema);
