import { z } from 'zod';
import { timestampSchema } from './primitives';

export const syncStatusSchema = z.object({
  server_time: timestampSchema,
  catalogue_version: z
    .string()
    .describe('Changes when any page or list may have changed'),
  user_version: z
    .string()
    .describe("Changes with the user's library, alerts, settings or tier"),
});

export type SyncStatus = z.infer<typeof syncStatusSchema>;
