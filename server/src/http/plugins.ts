import { hash } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Config } from '../config';
import { ApiError, handleError } from './errors';
import { trackRequests } from './requestTracking';
import type { Api } from './types';

/** Checks a response and drops undeclared fields. The type provider's serializer cannot use a compiled schema. */
function createSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (response: unknown) => JSON.stringify(compiledSchema.parse(response));
}

export async function registerPlugins(api: Api, config: Config) {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(createSerializer);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  trackRequests(api);

  // Many clients send a JSON content type with every request, and Fastify would then demand a body.
  api.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });

  await api.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  if (config.CORS_ORIGINS) {
    await api.register(cors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      maxAge: 7200,
    });
  }
  await api.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    // After authentication: a mobile carrier puts many accounts behind one address.
    hook: 'preParsing',
    keyGenerator: request => request.viewer?.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: () =>
      new ApiError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
  await api.register(etag, {
    weak: true,
    hashFn: payload => hash('sha1', payload, 'base64'),
  });
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Forereel API', version: '1.0.0' },
      servers: [{ url: config.PUBLIC_URL }],
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
}
