import { z } from 'zod';
import { scheduledReminderSchema } from './alerts';
import { filmLinkSchema } from './feed';
import { partialDateSchema } from './primitives';

const calendarEntrySchema = z.object({
  id: z.string().describe('Unchanged when the date moves'),
  type: z
    .enum([
      'theatrical',
      'premiere',
      'limited',
      'tickets',
      'rerelease',
      'digital',
    ])
    .describe('The listed cinema date is theatrical, even if it is limited'),
  date: partialDateSchema,
  time: z.string().nullable().describe('Local HH:MM at which a sale opens'),
  country: z.string().describe('The country that the date applies to'),
  is_us_fallback: z.boolean(),
  label: z.string().nullable().describe("A sale's chain, or the date's label"),
  format: z.string().nullable().describe("A sale's format, such as IMAX"),
  film_id: z.string(),
  title: z.string(),
  poster_thumbnail_url: z.string().nullable(),
  links: z
    .array(filmLinkSchema.omit({ name: true, jobs: true }))
    .describe('Every follow that links the film'),
  next_reminder: scheduledReminderSchema.nullable(),
});

export const calendarSchema = z.object({
  items: z.array(calendarEntrySchema),
  hidden: z.array(calendarEntrySchema).optional(),
});

export const calendarSubscriptionSchema = z.object({ calendar_url: z.url() });

export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
export type CalendarEntryType = CalendarEntry['type'];
export type Calendar = z.infer<typeof calendarSchema>;
