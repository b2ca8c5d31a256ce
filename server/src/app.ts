import fastify, { type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { registerPublicAccountRoutes } from './account/publicRoutes';
import { registerAccountRoutes } from './account/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerSignInRoutes } from './auth/routes';
import { authenticateRequest } from './auth/sessions';
import { registerBillingRoutes } from './billing/routes';
import {
  registerCalendarFileRoute,
  registerCalendarRoutes,
} from './calendar/routes';
import type { ServerContext } from './context';
import { registerFeedRoutes } from './feed/routes';
import { registerFilmRoutes } from './filmPage/routes';
import { registerFollowRoutes } from './follows/routes';
import { handleError } from './http/errors';
import { registerPlugins } from './http/plugins';
import { type Api, EMPTY_RESPONSE } from './http/types';
import { registerMediaRoutes } from './media/routes';
import { registerAppLinkRoutes } from './pages/appLinks';
import { registerDeleteAccountPage } from './pages/deleteAccount';
import { registerPrivacyPage } from './pages/privacy';
import { registerSharedPage } from './pages/shared';
import { registerProfileRoutes } from './profiles/routes';
import { registerSearchRoutes } from './search/routes';
import { registerSyncRoute } from './sync/routes';
import { registerWatchlistRoutes } from './watchlist/routes';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_PARAM_LENGTH = 2048;
const REQUEST_TIMEOUT_MS = 30_000;

function registerPublicRoutes(api: Api, context: ServerContext) {
  api.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: '200 when the database answers',
        response: EMPTY_RESPONSE,
      },
    },
    async () => {
      await sql`select 1`.execute(context.db);
      return {};
    },
  );
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  registerSignInRoutes(api, context);
  registerPublicAccountRoutes(api, context);
  registerPrivacyPage(api, context);
  registerDeleteAccountPage(api, context);
  registerCalendarFileRoute(api, context);
  registerSharedPage(api, context);
  registerAppLinkRoutes(api, context);
}

function registerAuthenticatedRoutes(api: Api, context: ServerContext) {
  api.decorateRequest('viewer');
  api.decorateRequest('sessionHash');
  api.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  const limitRate = api.rateLimit().bind(api);
  api.addHook('preParsing', async (request, reply) => {
    try {
      Object.assign(
        request,
        await authenticateRequest(context, request.headers.authorization),
      );
    } catch (error) {
      // The route's own limiter is never reached, so count the request against its address here.
      await limitRate(request, reply);
      throw error;
    }
    reply.header('cache-control', 'private, no-cache');
  });
  registerAccountRoutes(api, context);
  registerBillingRoutes(api, context);
  registerFollowRoutes(api, context);
  registerWatchlistRoutes(api, context);
  registerFeedRoutes(api, context);
  registerCalendarRoutes(api, context);
  registerFilmRoutes(api, context);
  registerProfileRoutes(api, context);
  registerSearchRoutes(api, context);
  registerAlertRoutes(api, context);
  registerSyncRoute(api, context);
}

export async function buildServer(context: ServerContext): Promise<Api> {
  const api = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    trustProxy: context.config.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  await registerPlugins(api, context.config);
  registerPublicRoutes(api, context);
  await registerMediaRoutes(api, context);
  await api.register(async scope =>
    registerAuthenticatedRoutes(scope, context),
  );
  return api;
}
