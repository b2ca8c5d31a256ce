import path from 'node:path';
import { z } from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
  .transform(url => url.replace(/\/+$/, ''));
const directorySchema = z
  .string()
  .transform(directory => path.resolve(directory));
const listSchema = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()));
const portSchema = z.coerce.number().int().min(0).max(65_535);
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    'must be a SHA-256 fingerprint: 32 hexadecimal pairs joined by colons',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
  MAIL_FROM: z
    .string('is required')
    .includes('@', 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  MEDIA_DIR: directorySchema.prefault('media'),
  CATALOGUE_INBOX: directorySchema.optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  IOS_BUNDLE_ID: z.string().default('app.forereel'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
  ANDROID_PACKAGE: z.string().default('app.forereel'),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(z.array(fingerprintSchema))
    .optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.email('must be an email address').optional(),
  TERMS_URL: httpUrlSchema.optional(),
  CATALOGUE_CREDIT: z.string().optional(),
  APP_URL: z.url().endsWith('/').default('forereel://'),
  CORS_ORIGINS: listSchema.optional(),
  TRUST_PROXY: listSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv) {
  return parseEnvironment(environmentSchema, environment);
}

export function parseImportConfig(environment: NodeJS.ProcessEnv) {
  return parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true, MEDIA_DIR: true }),
    environment,
  );
}
