import { z } from 'zod';
import { countrySchema, timeOfDaySchema, timezoneSchema } from './primitives';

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
});

export const settingsUpdateSchema = settingsSchema
  .omit({ user_id: true })
  .extend({ timezone: timezoneSchema, alerts: alertTogglesSchema.partial() })
  .partial();

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;
