import {
  emailSignInSchema,
  mailedCodeSchema,
  mailedLinkSchema,
} from '@forereel/core';
import { z } from 'zod';
import { deleteAccountByProof } from '../account/deletion';
import { sendCodeMail } from '../auth/codeMail';
import { findLink, REFUSAL_MESSAGES } from '../auth/redemption';
import { getSignInRateLimit } from '../auth/routes';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { Api } from '../http/types';
import {
  renderCodeStep,
  renderEmailStep,
  renderLinkStep,
  renderResult,
} from './deleteAccountSteps';
import { HTML_TYPE, renderPage } from './layout';

// Each step checks its own fields, so that a mistake gets the form again and not a JSON error.
const formSchema = z
  .object({ email: z.string(), code: z.string(), token: z.string() })
  .partial();

type Form = z.infer<typeof formSchema>;

async function submitForm(context: ServerContext, form: Form) {
  if (form.code === undefined && form.token === undefined) {
    const { email } = emailSignInSchema.parse(form);
    await sendCodeMail(context, email, 'delete_account');
    return renderCodeStep(email);
  }
  const proof = (form.token ? mailedLinkSchema : mailedCodeSchema).parse(form);
  const { email, wasDeleted } = await deleteAccountByProof(context, proof);
  return renderResult(email, wasDeleted);
}

function renderRefusal(form: Form, error: unknown) {
  const renderStep = form.code === undefined ? renderEmailStep : renderCodeStep;
  if (error instanceof z.ZodError) {
    return renderStep(form.email, error.issues[0]?.message);
  }
  if (!(error instanceof ApiError)) throw error;
  return error.body.has_unused_mail
    ? renderCodeStep(form.email, error.message)
    : renderStep(form.email, error.message);
}

/** Mail scanners open links, so a link only leads to the button that deletes. */
async function renderFirstStep({ db, clock }: ServerContext, token?: string) {
  if (!token) return renderEmailStep();
  const link = await findLink(db, token, 'delete_account', clock.now());
  return link
    ? renderLinkStep(link.email, token)
    : renderEmailStep('', REFUSAL_MESSAGES.expiredLink);
}

function registerRoutes(api: Api, context: ServerContext) {
  api.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  api.get(
    '/delete-account',
    {
      schema: {
        summary: 'The page that deletes an account by mailed code',
        querystring: formSchema.pick({ token: true }),
      },
    },
    async ({ query }, reply) => {
      const content = await renderFirstStep(context, query.token);
      return reply.type(HTML_TYPE).send(renderPage(context.config, content));
    },
  );

  api.post(
    '/delete-account',
    {
      config: { rateLimit: getSignInRateLimit(context.config) },
      schema: { hide: true, body: formSchema },
    },
    async ({ body }, reply) => {
      const content = await submitForm(context, body).catch((error: unknown) =>
        renderRefusal(body, error),
      );
      return reply.type(HTML_TYPE).send(renderPage(context.config, content));
    },
  );
}

export function registerDeleteAccountPage(api: Api, context: ServerContext) {
  // A scope of its own keeps form bodies away from the JSON routes.
  api.register(async scope => registerRoutes(scope, context));
}
