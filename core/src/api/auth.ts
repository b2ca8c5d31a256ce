import { z } from 'zod';
import { createTextSchema, emailSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;

export const tokenSchema = createTextSchema(200);

export const emailSignInSchema = z.object({ email: emailSchema });

export const mailedCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the email.'),
});

export const mailedLinkSchema = z.object({ token: tokenSchema });

const signInOptionsSchema = z.object({
  attempt_id: z
    .uuid()
    .optional()
    .describe(
      'A random secret. A request that has succeeded succeeds again when repeated with it',
    ),
  previous_token: tokenSchema
    .optional()
    .describe('A session of the same phone, which a successful sign-in ends'),
});

export const verifySignInSchema = z.union(
  [
    mailedCodeSchema.extend(signInOptionsSchema.shape),
    mailedLinkSchema.extend(signInOptionsSchema.shape),
  ],
  'Send email with a six-digit code, or the token from the link',
);

export const appleSignInSchema = z.object({
  identity_token: createTextSchema(8192),
  nonce: createTextSchema(200).describe(
    'The raw nonce, whose SHA-256 hex digest was given to Apple',
  ),
  authorization_code: createTextSchema(1024)
    .optional()
    .describe('Exchanged for the token that deleting the account revokes'),
  ...signInOptionsSchema.shape,
});

export const sessionSchema = z.object({ token: z.string(), user_id: z.uuid() });

export type MailedProof = z.infer<
  typeof mailedCodeSchema | typeof mailedLinkSchema
>;
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
export type VerifySignIn = z.infer<typeof verifySignInSchema>;
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
export type Session = z.infer<typeof sessionSchema>;
