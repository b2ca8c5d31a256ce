import { z } from 'zod';
import { scheduledReminderSchema } from './alerts';
import {
  filmSummarySchema,
  localTimeSchema,
  offerKindSchema,
  releaseTypeSchema,
  roleSchema,
} from './catalogue';
import { partialDateSchema } from './primitives';

const creditSchema = z.object({
  person_id: z.string(),
  name: z.string(),
  photo_url: z.string().nullable(),
  role: roleSchema,
  character: z.string().nullable(),
});

const watchOfferSchema = z.object({
  service_name: z.string(),
  kind: offerKindSchema,
  logo_url: z.string().nullable(),
});

const dateChangeSchema = z.object({
  country: z.string(),
  type: releaseTypeSchema,
  previous_date: partialDateSchema.nullable(),
  date: partialDateSchema.nullable(),
  changed_on: partialDateSchema,
});

export const filmDetailSchema = filmSummarySchema.extend({
  country: z.string().describe('The country that dates and offers apply to'),
  original_title: z.string().nullable(),
  synopsis: z.string().nullable(),
  runtime_min: z.int().nullable(),
  genres: z.array(z.string()),
  rating_votes: z.int().nullable(),
  trailer_url: z.string().nullable(),
  studios: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      logo_url: z.string().nullable(),
    }),
  ),
  cast: z.array(creditSchema),
  crew: z.array(creditSchema),
  ticket_sale: z
    .object({
      on_sale: localTimeSchema,
      ticket_url: z.string(),
      chain: z.string().nullable(),
    })
    .nullable(),
  re_releases: z.array(
    z.object({ start_date: partialDateSchema, label: z.string().nullable() }),
  ),
  watch_offers: z.array(watchOfferSchema),
  date_history: z.array(dateChangeSchema),
  reminders: z.array(scheduledReminderSchema),
});

export type Credit = z.infer<typeof creditSchema>;
export type WatchOffer = z.infer<typeof watchOfferSchema>;
export type DateChange = z.infer<typeof dateChangeSchema>;
export type FilmDetail = z.infer<typeof filmDetailSchema>;
