import { z } from 'zod';
import { filmSummarySchema, roleSchema, targetTypeSchema } from './catalogue';

const filmLinkSchema = z.object({
  target_type: targetTypeSchema,
  target_id: z.string(),
  name: z.string().nullable(),
  role: roleSchema.nullable(),
});

const feedItemSchema = filmSummarySchema.extend({
  reason: z.string(),
  links: z
    .array(filmLinkSchema)
    .describe('Every follow that links the film; the first gives the reason'),
});

export const feedSchema = z.object({
  coming_soon: z.array(feedItemSchema),
  newly_released: z.array(feedItemSchema),
});

export type FilmLink = z.infer<typeof filmLinkSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type Feed = z.infer<typeof feedSchema>;
