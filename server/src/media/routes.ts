import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { MEDIA_VARIANTS } from './urls';

export async function registerMediaRoutes(
  api: Api,
  { config }: Pick<ServerContext, 'config'>,
) {
  await api.register(fastifyStatic, {
    root: config.MEDIA_DIR,
    serve: false,
    // The first import with media creates the directory.
    suppressWarning: true,
    // A file's name is derived from its content.
    immutable: true,
    maxAge: '365d',
  });
  api.get(
    '/media/:variant/:fileName',
    {
      // One screen of posters would use up a client's limit.
      config: { rateLimit: false },
      schema: {
        summary: 'A picture or trailer',
        params: z.object({
          variant: z.enum(MEDIA_VARIANTS),
          fileName: z.string().regex(/^\w{1,64}\.\w{1,8}$/),
        }),
      },
    },
    ({ params }, reply) =>
      reply.sendFile(`${params.variant}/${params.fileName}`),
  );
}
