import {
  appleSignInSchema,
  createTextSchema,
  emailSignInSchema,
  sessionSchema,
  verifySignInSchema,
} from '@forereel/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { renderCard } from '../http/html';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { signInWithApple } from './appleSignIn';
import { sendSignInMail, verifySignIn } from './emailSignIn';
import { deleteSession } from './sessions';

/** Each sign-in route allows a client this fraction of RATE_LIMIT_PER_MINUTE. */
const SIGN_IN_RATE_FRACTION = 1 / 30;

export function registerSignInRoutes(api: Api, context: ServerContext) {
  const config = {
    rateLimit: {
      max: Math.ceil(
        context.config.RATE_LIMIT_PER_MINUTE * SIGN_IN_RATE_FRACTION,
      ),
    },
  };

  api.post(
    '/auth/email',
    {
      config,
      schema: {
        summary: 'Send a sign-in link and code',
        body: emailSignInSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body }) => {
      await sendSignInMail(context, body.email);
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Exchange a code or link token for a session',
        body: verifySignInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => verifySignIn(context, body),
  );

  api.post(
    '/auth/apple',
    {
      config,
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
      schema: {
        summary: 'The page behind a sign-in link',
        querystring: z.object({ token: createTextSchema(200) }),
      },
    },
    ({ query }, reply) =>
      reply.type('text/html; charset=utf-8').send(
        renderCard({
          heading: 'Sign in to Forereel',
          text: 'Continue in the app on this phone.',
          action: {
            label: 'Open Forereel',
            url: `${context.config.APP_URL}sign-in?${new URLSearchParams(query)}`,
          },
          footnote:
            'Is the app on another device? Enter the code from the email there.',
        }),
      ),
  );
}

export function registerSessionRoutes(api: Api, { db }: ServerContext) {
  api.delete(
    '/auth/session',
    {
      schema: {
        summary: "Sign out and remove the session's push token",
        response: EMPTY_RESPONSE,
      },
    },
    async ({ sessionHash }) => {
      await deleteSession(db, sessionHash);
      return {};
    },
  );
}
