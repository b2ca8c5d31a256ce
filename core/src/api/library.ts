import { z } from 'zod';
import { filmSummarySchema, roleSchema, targetTypeSchema } from './catalogue';
import { catalogueIdSchema, timestampSchema } from './primitives';

export const writeSchema = z.object({
  updated_at: timestampSchema
    .optional()
    .describe(
      'The latest write wins. Defaults to, and is capped at, the server time',
    ),
  write_id: z
    .uuid()
    .optional()
    .describe('Idempotency key: a repeat is not applied'),
});

const restoreSchema = z
  .boolean()
  .optional()
  .describe(
    'Undoes a removal: the entry returns to its position in the library, and nothing is unhidden',
  );

export const unfollowWriteSchema = writeSchema.extend({
  target_type: targetTypeSchema,
  target_id: catalogueIdSchema,
});

export const followWriteSchema = unfollowWriteSchema
  .extend({
    roles: z
      .array(roleSchema)
      .min(1)
      .max(roleSchema.options.length)
      .nullish()
      .describe('null follows every role; omitted keeps the stored roles'),
    alerts: z
      .boolean()
      .optional()
      .describe('false is "Feed only"; omitted keeps the stored value'),
    restore: restoreSchema,
  })
  .refine(write => !write.roles || write.target_type === 'person', {
    path: ['roles'],
    error: 'Only a person has roles',
  });

export const filmStateWriteSchema = writeSchema
  .extend({
    saved: z.boolean().optional(),
    hidden: z.boolean().optional(),
    restore: restoreSchema,
  })
  .refine(
    write => write.saved !== undefined || write.hidden !== undefined,
    'Send saved, hidden or both',
  );

export const filmStateParamsSchema = z.object({ filmId: catalogueIdSchema });

const followSchema = z.object({
  target_type: targetTypeSchema,
  target_id: z.string(),
  roles: z.array(roleSchema).nullable(),
  alerts: z.boolean(),
  name: z.string(),
  image_url: z.string().nullable(),
  film: filmSummarySchema.nullable(),
});

/** Each list starts with its latest addition. */
export const librarySchema = z.object({
  follows: z.array(followSchema),
  saved: z.array(filmSummarySchema),
  hidden: z.array(filmSummarySchema),
  saved_offers: z
    .array(z.object({ film_id: z.string(), service_name: z.string() }))
    .describe("The services that stream saved films in the user's country"),
  updated_at: timestampSchema.nullable().describe('Time of the latest write'),
});

export const followResultSchema = z.object({
  following: z.boolean(),
  added_film_count: z
    .int()
    .describe('Upcoming films that the write added to the feed'),
});

export const filmStateSchema = z.object({
  film_id: z.string(),
  saved: z.boolean(),
  hidden: z.boolean(),
  updated_at: timestampSchema,
});

export type WriteMetadata = z.infer<typeof writeSchema>;
export type FollowWrite = z.infer<typeof followWriteSchema>;
export type UnfollowWrite = z.infer<typeof unfollowWriteSchema>;
export type FilmStateWrite = z.infer<typeof filmStateWriteSchema>;
export type Follow = z.infer<typeof followSchema>;
export type TargetKey = Pick<Follow, 'target_type' | 'target_id'>;
export type Library = z.infer<typeof librarySchema>;
export type FollowResult = z.infer<typeof followResultSchema>;
export type FilmState = z.infer<typeof filmStateSchema>;
