import { z } from 'zod';
import { countrySchema, createTextSchema, timestampSchema } from './primitives';
import { settingsSchema } from './settings';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  expires_at: timestampSchema.nullable(),
});

export const receiptSchema = z.object({ receipt: createTextSchema(60_000) });

export const deviceSchema = z.object({
  push_token: z
    .string()
    .regex(/^[ -~]{1,1024}$/, 'Must be 1 to 1024 ASCII characters'),
  platform: z.enum(['ios', 'android']),
});

export const accountSchema = z.object({
  user: z.object({
    id: z.uuid(),
    email: z.string().nullable(),
    created_at: timestampSchema,
  }),
  settings: settingsSchema,
  has_country: z.boolean().describe('False until a country is first saved'),
  entitlement: entitlementSchema,
  calendar_url: z.url().nullable(),
  can_push: z.boolean().describe('Whether the server has a push gateway'),
  ticket_countries: z.array(countrySchema),
});

export const accountStatusSchema = z.object({ is_deleted: z.boolean() });

export const aboutSchema = z.object({
  operator_name: z.string().nullable(),
  operator_contact: z.string().nullable().describe('An email address'),
  terms_url: z.url().nullable(),
  catalogue_credit: z.string().nullable(),
});

export type AccountStatus = z.infer<typeof accountStatusSchema>;
export type About = z.infer<typeof aboutSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Account = z.infer<typeof accountSchema>;
