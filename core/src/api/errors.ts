import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  limit_reached: 403,
  pro_required: 403,
  not_configured: 403,
  not_found: 404,
  receipt_in_use: 409,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  limit: z
    .enum(['follows', 'studios'])
    .optional()
    .describe('With limit_reached: the free limit that was met'),
  has_unused_mail: z
    .boolean()
    .optional()
    .describe('With rate_limited: the latest mail to the address still works'),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
