import { z } from 'zod';
import { offsetSchema, partialDateSchema, timestampSchema } from './primitives';

export const roleSchema = z.enum([
  'director',
  'actor',
  'writer',
  'producer',
  'other',
]);
export const targetTypeSchema = z.enum(['person', 'studio', 'film']);
export const releaseTypeSchema = z.enum([
  'premiere',
  'limited',
  'theatrical',
  'digital',
  'physical',
  'tv',
]);
export const offerKindSchema = z.enum(['stream', 'free', 'rent', 'buy']);
const filmStatusSchema = z.enum(['cancelled']);
const minorCreditKindSchema = z.enum([
  'archive_footage',
  'archive_sound',
  'thanks',
  'dedication',
  'self',
]);

export const listedReleaseSchema = z.object({
  date: partialDateSchema,
  type: releaseTypeSchema.extract(['theatrical', 'limited', 'digital']),
  country: z.string(),
});

/** What one person did on one film, in one role. */
export const contributionSchema = z.object({
  role: roleSchema,
  jobs: z.array(z.string()),
  characters: z.array(z.string()),
  minor_kind: minorCreditKindSchema
    .nullable()
    .describe('A minor credit links a film but sends no alerts'),
});

export const filmSummarySchema = z.object({
  theatrical_date: partialDateSchema
    .nullable()
    .describe('The local cinema date, or else the US one'),
  is_us_fallback: z
    .boolean()
    .describe(
      'True when theatrical_date is the US date in place of a local one',
    ),
  digital_date: partialDateSchema.nullable().describe('The local digital date'),
  id: z.string(),
  title: z.string(),
  year: z.int().nullable(),
  status: filmStatusSchema.nullable(),
  release: listedReleaseSchema
    .nullable()
    .describe('The date that the film is listed by everywhere'),
  rating_avg: z.number().nullable(),
  poster_url: z.string().nullable(),
  poster_thumbnail_url: z.string().nullable(),
  poster_color: z.string().nullable(),
  tickets_on_sale: z.boolean(),
  has_watch_offers: z.boolean(),
});

export const personSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  photo_url: z.string().nullable(),
  professions: z.array(z.string()),
  known_for: z.string().nullable().describe('Title of the best-known film'),
  upcoming_count: z.int(),
});

export const studioSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  logo_url: z.string().nullable(),
  upcoming_count: z.int(),
});

export const localTimeSchema = z
  .object({ at: timestampSchema, date: partialDateSchema, time: z.string() })
  .describe("An instant with its day and HH:MM time in the user's time zone");

const filmographyItemSchema = filmSummarySchema.extend({
  roles: z.array(roleSchema),
  credits: z.array(contributionSchema),
});

export const filmographyQuerySchema = z.object({ offset: offsetSchema });

export const personQuerySchema = filmographyQuerySchema.extend({
  role: roleSchema.optional().describe('Lists only the films with this role'),
});

export const filmographySchema = z.object({
  upcoming: z.array(filmographyItemSchema),
  past: z.array(filmographyItemSchema),
  next_offset: z.int().nullable(),
});

export const personDetailSchema = personSummarySchema.extend({
  ...filmographySchema.shape,
  biography: z.string().nullable(),
  roles: z
    .array(z.object({ role: roleSchema, film_count: z.int() }))
    .describe('Every role that the person has, whatever the filter'),
});
export const studioDetailSchema = studioSummarySchema.extend(
  filmographySchema.shape,
);

export type Role = z.infer<typeof roleSchema>;
export type TargetType = z.infer<typeof targetTypeSchema>;
export type ReleaseType = z.infer<typeof releaseTypeSchema>;
export type OfferKind = z.infer<typeof offerKindSchema>;
export type FilmStatus = z.infer<typeof filmStatusSchema>;
export type MinorCreditKind = z.infer<typeof minorCreditKindSchema>;
export type ListedRelease = z.infer<typeof listedReleaseSchema>;
export type Contribution = z.infer<typeof contributionSchema>;
export type FilmSummary = z.infer<typeof filmSummarySchema>;
export type PersonSummary = z.infer<typeof personSummarySchema>;
export type StudioSummary = z.infer<typeof studioSummarySchema>;
export type LocalTime = z.infer<typeof localTimeSchema>;
export type FilmographyItem = z.infer<typeof filmographyItemSchema>;
export type Filmography = z.infer<typeof filmographySchema>;
export type PersonDetail = z.infer<typeof personDetailSchema>;
export type StudioDetail = z.infer<typeof studioDetailSchema>;
