import { z } from 'zod';
import { ACCOUNT_LIMITS } from '../rules/limits';
import { filmSummarySchema, personSummarySchema } from './catalogue';
import { writeSchema } from './library';
import { catalogueIdSchema } from './primitives';

const MAX_WATCHLIST_MEGABYTES = 10;

/** Applies to the file, and to the watchlist inside a ZIP. */
export const MAX_WATCHLIST_BYTES = MAX_WATCHLIST_MEGABYTES * 1024 * 1024;
export const MAX_WATCHLIST_ROWS = ACCOUNT_LIMITS.saved;
export const WATCHLIST_SIZE_MESSAGE = `That file is too large. The limit is ${MAX_WATCHLIST_MEGABYTES} MB, zipped or unzipped.`;

const watchlistRowSchema = z.object({
  title: z.string(),
  year: z.int().nullable(),
  status: z.enum(['matched', 'ambiguous', 'unmatched', 'skipped']),
  film_ids: z.array(z.string()),
});

const watchlistCandidateSchema = z.object({
  id: z.string(),
  title: z.string(),
  year: z.int().nullable(),
  runtime_min: z.int().nullable(),
  directors: z.array(z.string()),
});

export const watchlistPreviewSchema = z.object({
  rows: z.array(watchlistRowSchema),
  candidates: z
    .array(watchlistCandidateSchema)
    .describe('The films of the ambiguous rows'),
});

export const watchlistWriteSchema = writeSchema.extend({
  film_ids: z.array(catalogueIdSchema).min(1).max(MAX_WATCHLIST_ROWS),
});

export const watchlistResultSchema = z.object({
  saved_count: z.int().describe('How many of film_ids are in the catalogue'),
  upcoming: z.array(filmSummarySchema),
  people: z
    .array(
      personSummarySchema.extend({
        role: z.enum(['director', 'actor']),
        film_count: z.int(),
      }),
    )
    .describe('Directors and leading actors of several of the films'),
});

export type WatchlistRow = z.infer<typeof watchlistRowSchema>;
export type WatchlistCandidate = z.infer<typeof watchlistCandidateSchema>;
export type WatchlistPreview = z.infer<typeof watchlistPreviewSchema>;
export type WatchlistWrite = z.infer<typeof watchlistWriteSchema>;
export type WatchlistResult = z.infer<typeof watchlistResultSchema>;
