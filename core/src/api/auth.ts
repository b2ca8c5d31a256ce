import { z } from 'zod';
import { createTextSchema, emailSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSignInSchema = z.object({ email: emailSchema });

export const verifySignInSchema = z.union(
  [
    z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    }),
    z.object({ token: createTextSchema(200) }),
  ],
  'Send email with a six-digit code, or the token from the link',
);

export const appleSignInSchema = z.object({
  identity_token: createTextSchema(8192),
  nonce: createTextSchema(200).describe(
    'The raw nonce, whose SHA-256 hex digest was given to Apple',
  ),
});

export const sessionSchema = z.object({ token: z.string(), user_id: z.uuid() });

export type VerifySignIn = z.infer<typeof verifySignInSchema>;
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
export type Session = z.infer<typeof sessionSchema>;
