import { z } from 'zod';
import { localTimeSchema } from './catalogue';
import { offsetSchema, partialDateSchema, timestampSchema } from './primitives';

export const reminderKindSchema = z.enum([
  'd30',
  'd7',
  'd1',
  'd0',
  'tickets',
  'rerelease',
  'digital',
  'announced',
  'date_changed',
  'streaming',
  'tickets_soon',
]);

const reminderStatusSchema = z.enum(['pending', 'sent', 'cancelled', 'failed']);

export const scheduledReminderSchema = localTimeSchema.extend({
  kind: reminderKindSchema,
});

const reminderSchema = z.object({
  id: z.guid(),
  film_id: z.string(),
  kind: reminderKindSchema,
  fire_at: timestampSchema,
  status: reminderStatusSchema,
  release_date: partialDateSchema
    .nullable()
    .describe('The day that a countdown runs to; null for other kinds'),
  title: z.string(),
  body: z.string(),
  is_silent: z.boolean(),
});

export const remindersQuerySchema = z.object({
  status: reminderStatusSchema.optional(),
  current: z
    .stringbool()
    .optional()
    .describe(
      'true keeps only what a phone should schedule or still show: unread, unexpired, not replaced, and at most a day old',
    ),
  limit: z.coerce.number().int().min(1).max(100_000).optional(),
});

export const remindersSchema = z.object({ items: z.array(reminderSchema) });

const alertSchema = z.object({
  id: z.guid(),
  film_id: z.string(),
  kind: reminderKindSchema,
  fire_at: timestampSchema,
  date: partialDateSchema.describe(
    "The day of fire_at in the user's time zone",
  ),
  is_read: z.boolean(),
  state: z
    .enum(['current', 'replaced', 'outdated'])
    .describe(
      'replaced: a later alert corrects it; outdated: the film page disagrees with it, and no alert says so',
    ),
  label: z.string(),
  headline: z.string(),
  detail: z.string(),
  ticket_url: z.string().nullable(),
  film_title: z.string(),
  poster_thumbnail_url: z.string().nullable(),
});

export const alertsQuerySchema = z.object({
  offset: offsetSchema,
  countdowns: z
    .stringbool()
    .default(true)
    .describe('false omits d30, d7, d1 and d0'),
});

export const alertsPageSchema = z.object({
  items: z.array(alertSchema),
  unread_count: z.int(),
  next_offset: z.int().nullable(),
});

export const markAlertsReadSchema = z.union(
  [z.object({ id: z.guid() }), z.object({ until: timestampSchema })],
  'Send the id of one alert, or until to mark every alert up to that time',
);

export type ReminderKind = z.infer<typeof reminderKindSchema>;
export type ReminderStatus = z.infer<typeof reminderStatusSchema>;
export type ScheduledReminder = z.infer<typeof scheduledReminderSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type RemindersQuery = z.infer<typeof remindersQuerySchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;
export type AlertsPage = z.infer<typeof alertsPageSchema>;
export type MarkAlertsRead = z.infer<typeof markAlertsReadSchema>;
