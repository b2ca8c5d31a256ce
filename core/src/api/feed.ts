import { z } from 'zod';
import {
  contributionSchema,
  filmSummarySchema,
  roleSchema,
  targetTypeSchema,
} from './catalogue';
import { timestampSchema } from './primitives';

export const filmLinkSchema = z.object({
  target_type: targetTypeSchema,
  target_id: z.string(),
  name: z.string().nullable(),
  role: roleSchema.nullable(),
  jobs: contributionSchema.shape.jobs,
  minor_kind: contributionSchema.shape.minor_kind,
});

const feedNewsSchema = z.object({
  kind: z.enum(['added', 'announced', 'moved', 'on_sale']),
  at: timestampSchema,
});

const feedItemSchema = filmSummarySchema.extend({
  reason: z.string(),
  links: z
    .array(filmLinkSchema)
    .describe('Every follow that links the film; the first gives the reason'),
  news: feedNewsSchema
    .nullable()
    .describe('The latest event since the follow, if under 14 days old'),
});

export const hiddenQuerySchema = z.object({
  hidden: z
    .stringbool()
    .default(false)
    .describe(
      "true adds the list `hidden`: what the user's hidden films would contribute",
    ),
});

export const feedSchema = z.object({
  coming_soon: z.array(feedItemSchema),
  newly_released: z.array(feedItemSchema),
  hidden: z.array(feedItemSchema).optional(),
});

export type FilmLink = z.infer<typeof filmLinkSchema>;
export type FeedNews = z.infer<typeof feedNewsSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type Feed = z.infer<typeof feedSchema>;
