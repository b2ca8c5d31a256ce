import type {
  FastifyInstance,
  FastifyBaseLogger,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const EMPTY_RESPONSE = { 200: z.object({}) };

/** The signed-in user of a request, with the values that most queries depend on. */
export interface Viewer {
  userId: string;
  country: string;
  timezone: string;
  isPro: boolean;
  now: Date;
  /** The calendar day of `now` in `timezone`. */
  today: string;
  /** Changes with each import and reindex. */
  catalogueVersion: string;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer;
    sessionHash: Buffer;
  }
}
