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
export const releaseTypeSchema = z.enum(['theatrical', 'digital']);
export const offerKindSchema = z.enum(['stream', 'rent', 'buy']);

const filmDatesSchema = z.object({
  theatrical_date: partialDateSchema.nullable(),
  is_us_fallback: z
    .boolean()
    .describe(
      'True when theatrical_date is the US date in place of a local one',
    ),
  digital_date: partialDateSchema.nullable(),
});

export const filmSummarySchema = filmDatesSchema.extend({
  id: z.string(),
  title: z.string(),
  year: z.int().nullable(),
  rating_avg: z.number().nullable(),
  poster_url: z.string().nullable(),
  poster_thumbnail_url: z.string().nullable(),
  poster_color: z.string().nullable(),
  tickets_on_sale: z.boolean(),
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
});

export const filmographyQuerySchema = z.object({ offset: offsetSchema });

export const filmographySchema = z.object({
  upcoming: z.array(filmographyItemSchema),
  past: z.array(filmographyItemSchema),
  next_offset: z.int().nullable(),
});

export const personDetailSchema = personSummarySchema.extend(
  filmographySchema.shape,
);
export const studioDetailSchema = studioSummarySchema.extend(
  filmographySchema.shape,
);

export type Role = z.infer<typeof roleSchema>;
export type TargetType = z.infer<typeof targetTypeSchema>;
export type ReleaseType = z.infer<typeof releaseTypeSchema>;
export type FilmDates = z.infer<typeof filmDatesSchema>;
export type FilmSummary = z.infer<typeof filmSummarySchema>;
export type PersonSummary = z.infer<typeof personSummarySchema>;
export type StudioSummary = z.infer<typeof studioSummarySchema>;
export type LocalTime = z.infer<typeof localTimeSchema>;
export type FilmographyItem = z.infer<typeof filmographyItemSchema>;
export type Filmography = z.infer<typeof filmographySchema>;
export type PersonDetail = z.infer<typeof personDetailSchema>;
export type StudioDetail = z.infer<typeof studioDetailSchema>;
