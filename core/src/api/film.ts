import { z } from 'zod';
import { scheduledReminderSchema } from './alerts';
import {
  contributionSchema,
  filmSummarySchema,
  listedReleaseSchema,
  localTimeSchema,
  offerKindSchema,
  releaseTypeSchema,
} from './catalogue';
import { partialDateSchema } from './primitives';

const creditSchema = contributionSchema.extend({
  person_id: z.string(),
  name: z.string(),
  photo_url: z.string().nullable(),
  character: z.string().nullable().describe('The characters, joined'),
  is_key: z.boolean().describe('True for the leading cast and the key crew'),
});

const watchOfferSchema = z.object({
  service_name: z.string(),
  kind: offerKindSchema,
  url: z.string().nullable(),
  logo_url: z.string().nullable(),
});

const localDateSchema = z.object({
  type: z.enum([...releaseTypeSchema.options, 'rerelease']),
  date: partialDateSchema,
  label: z.string().nullable(),
});

const ticketSaleSchema = z.object({
  on_sale: localTimeSchema,
  is_open: z.boolean(),
  ticket_url: z.string(),
  chain: z.string().nullable(),
  format: z.string().nullable(),
});

const dateChangeSchema = z.object({
  country: z.string(),
  type: listedReleaseSchema.shape.type,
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
  certification: z.string().nullable().describe('The local age rating'),
  rating_votes: z.int().nullable(),
  trailer_url: z.string().nullable(),
  studios: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      logo_url: z.string().nullable(),
    }),
  ),
  cast: z.array(creditSchema).describe('In billing order'),
  crew: z.array(creditSchema).describe('Directors first, then by job'),
  local_dates: z.array(localDateSchema).describe('All of them, in order'),
  ticket_sales: z.array(ticketSaleSchema).describe('In order of opening'),
  ticket_sale: ticketSaleSchema
    .nullable()
    .describe('The first of ticket_sales'),
  re_releases: z.array(
    z.object({ start_date: partialDateSchema, label: z.string().nullable() }),
  ),
  watch_offers: z.array(watchOfferSchema),
  date_history: z.array(dateChangeSchema),
  reminders: z.array(scheduledReminderSchema),
});

export type Credit = z.infer<typeof creditSchema>;
export type WatchOffer = z.infer<typeof watchOfferSchema>;
export type LocalDate = z.infer<typeof localDateSchema>;
export type TicketSale = z.infer<typeof ticketSaleSchema>;
export type DateChange = z.infer<typeof dateChangeSchema>;
export type FilmDetail = z.infer<typeof filmDetailSchema>;
