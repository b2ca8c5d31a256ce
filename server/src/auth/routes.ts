import { normalizeIP } from '@fastify/rate-limit';
import {
  appleSignInSchema,
  emailSignInSchema,
  mailedLinkSchema,
  sessionSchema,
  verifySignInSchema,
} from '@forereel/core';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { createUnauthorizedError } from '../http/errors';
import { renderCard } from '../http/html';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { signInWithApple } from './appleSignIn';
import { sendCodeMail } from './codeMail';
import { signInWithEmail } from './emailSignIn';
import { findLink } from './redemption';
import { deleteSession, parseBearerToken } from './sessions';

/** A route that sends or checks a code allows a client this fraction of RATE_LIMIT_PER_MINUTE. */
const SIGN_IN_RATE_FRACTION = 1 / 5;

export function getSignInRateLimit({ RATE_LIMIT_PER_MINUTE }: Config) {
  return { max: Math.ceil(RATE_LIMIT_PER_MINUTE * SIGN_IN_RATE_FRACTION) };
}

export function registerSignInRoutes(api: Api, context: ServerContext) {
  const { db, clock, config } = context;
  const rateLimit = getSignInRateLimit(config);

  /** A valid link has a count of its own, which nobody behind the same address can use up. */
  async function getRateLimitKey({ body, ip }: FastifyRequest) {
    const token = mailedLinkSchema.safeParse(body).data?.token;
    return token && (await findLink(db, token, 'sign_in', clock.now()))
      ? token
      : normalizeIP(ip);
  }

  api.post(
    '/auth/email',
    {
      config: { rateLimit },
      schema: {
        summary: 'Send a sign-in link and code',
        body: emailSignInSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body }) => {
      await sendCodeMail(context, body.email, 'sign_in');
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config: {
        rateLimit: {
          ...rateLimit,
          hook: 'preHandler',
          keyGenerator: getRateLimitKey,
        },
      },
      schema: {
        summary: 'Exchange a code or link token for a session',
        body: verifySignInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithEmail(context, body),
  );

  api.post(
    '/auth/apple',
    {
      config: { rateLimit },
      schema: {
        summary: 'Exchange an Apple identity token for a session',
        body: appleSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithApple(context, body),
  );

  // Mail scanners open links, so this page only passes the token on to the app.
  api.get(
    '/auth/link',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'The page behind a sign-in link',
        querystring: mailedLinkSchema,
      },
    },
    ({ query }, reply) =>
      reply.type('text/html; charset=utf-8').send(
        renderCard({
          heading: 'Sign in to Forereel',
          text: 'Continue in the app on this phone.',
          action: {
            label: 'Open Forereel',
            url: `${config.APP_URL}sign-in?${new URLSearchParams(query)}`,
          },
          footnote:
            'Is the app on another device? Enter the code from the email there.',
        }),
      ),
  );

  // Outside the authenticated routes, because signing an expired session out must still stop its pushes.
  api.delete(
    '/auth/session',
    {
      schema: {
        summary: "Sign out and remove the session's push token",
        security: [{ session: [] }],
        response: EMPTY_RESPONSE,
      },
    },
    async ({ headers }) => {
      const token = parseBearerToken(headers.authorization);
      const session = await deleteSession(db, token);
      if (!session || session.expires_at <= clock.now()) {
        throw createUnauthorizedError();
      }
      return {};
    },
  );
}
