import { z } from 'zod';
import { REMINDER_DAYS } from '../rules/reminders';
import {
  countrySchema,
  createTextSchema,
  timeOfDaySchema,
  timestampSchema,
  timezoneSchema,
} from './primitives';

const MAX_SERVICES = 100;
const MAX_SERVICE_NAME_LENGTH = 200;

const alertTogglesSchema = z.object({
  release: z.boolean(),
  tickets: z.boolean(),
  rerelease: z.boolean(),
  digital: z.boolean(),
});

export const settingsSchema = z.object({
  user_id: z.uuid(),
  country: countrySchema,
  country_source: z.enum(['device', 'manual']),
  reminder_time: timeOfDaySchema,
  timezone: z.string(),
  alerts: alertTogglesSchema,
  reminder_days: z
    .array(
      z
        .int()
        .refine(days => REMINDER_DAYS.includes(days), 'Must be 30, 7, 1 or 0'),
    )
    .max(REMINDER_DAYS.length)
    .describe(
      'The countdowns to send, as days before the cinema date: any of 30, 7, 1 and 0',
    ),
  us_reminders: z
    .boolean()
    .describe(
      'Whether to count down to the US date of a film that has no local one',
    ),
  services: z
    .array(createTextSchema(MAX_SERVICE_NAME_LENGTH))
    .max(MAX_SERVICES, `Pick at most ${MAX_SERVICES} services.`)
    .describe(
      "The names of the user's streaming services. With none, all count",
    ),
});

export const settingsUpdateSchema = settingsSchema
  .omit({ user_id: true })
  .extend({
    timezone: timezoneSchema,
    alerts: alertTogglesSchema.partial(),
    updated_at: timestampSchema.describe(
      'An update is ignored after a later one from the same session',
    ),
  })
  .partial();

export const servicesSchema = z.object({
  items: z.array(z.object({ name: z.string() })),
});

export type StreamingServices = z.infer<typeof servicesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;
