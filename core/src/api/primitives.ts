import { z } from 'zod';
import { isCountryCode } from '../rules/countries';

export const MAX_ID_LENGTH = 200;

/** PostgreSQL cannot store NUL in text, so it is rejected at the boundary. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character');
}

function isTimezone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const catalogueIdSchema = createTextSchema(MAX_ID_LENGTH);
export const idParamsSchema = z.object({ id: catalogueIdSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

export const partialDateSchema = z
  .string()
  .regex(/^\d{4}(-\d{2}){0,2}$/)
  .describe('A calendar day (2027-03-05), month (2027-03) or year (2027)');

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a 24-hour time such as 20:30');

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'Must be an ISO 3166-1 alpha-2 code such as GB');

export const timezoneSchema = createTextSchema(64).refine(
  isTimezone,
  'Must be an IANA time zone such as Europe/London',
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

export const offsetSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(1_000_000)
  .default(0);
