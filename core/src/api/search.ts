import { z } from 'zod';
import {
  filmSummarySchema,
  personSummarySchema,
  studioSummarySchema,
  targetTypeSchema,
} from './catalogue';
import { createTextSchema, offsetSchema } from './primitives';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const searchGroupSchema = z.enum(['people', 'studios', 'films']);

export const searchQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH)
    .min(MIN_QUERY_LENGTH)
    .regex(/\S/, 'Must not be blank')
    .describe('A name of one character needs a space after it'),
  group: searchGroupSchema
    .optional()
    .describe('Pages through one group; the others come back empty'),
  offset: offsetSchema,
});

export const searchResultsSchema = z.object({
  top: z
    .object({ target_type: targetTypeSchema, target_id: z.string() })
    .nullable()
    .describe(
      'The best match, which is also in its group; null without a match, and after the first page',
    ),
  people: z.array(personSummarySchema),
  studios: z.array(studioSummarySchema),
  films: z.array(filmSummarySchema),
  group_order: z
    .array(searchGroupSchema)
    .describe('The groups, those with the better matches first'),
  next_offsets: z
    .record(searchGroupSchema, z.int().nullable())
    .describe('Per group, the offset of its next page, or null after the last'),
});

export const suggestionsSchema = z.object({
  people: z.array(
    personSummarySchema.extend({ works_with: z.string().nullable() }),
  ),
  studios: z.array(
    studioSummarySchema.extend({ works_with: z.string().nullable() }),
  ),
  opening_soon: z
    .array(filmSummarySchema)
    .describe(
      "Films that open soon in cinemas of the user's country, earliest first",
    ),
});

export type SearchGroup = z.infer<typeof searchGroupSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
export type Suggestions = z.infer<typeof suggestionsSchema>;
