import { z } from 'zod';
import {
  filmSummarySchema,
  personSummarySchema,
  studioSummarySchema,
} from './catalogue';
import { createTextSchema, offsetSchema } from './primitives';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const searchGroupSchema = z.enum(['people', 'studios', 'films']);

export const searchQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH).trim().min(MIN_QUERY_LENGTH),
  group: searchGroupSchema
    .optional()
    .describe('Pages through one group; the others come back empty'),
  offset: offsetSchema,
});

export const searchResultsSchema = z.object({
  people: z.array(personSummarySchema),
  studios: z.array(studioSummarySchema),
  films: z.array(filmSummarySchema),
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
});

export type SearchGroup = z.infer<typeof searchGroupSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
export type Suggestions = z.infer<typeof suggestionsSchema>;
