import { CODE_LIFETIME_MINUTES } from '@forereel/core';
import type { ServerContext } from '../context';
import type { CodePurpose } from '../database/tables';
import { ApiError } from '../http/errors';
import { renderCard } from '../http/html';
import { createCode, deleteCode } from './codes';
import { isRefusedRecipient } from './mailer';

const TEMPLATES = {
  sign_in: {
    path: '/auth/link',
    subject: 'is your Forereel sign-in code',
    heading: 'Your seat is ready',
    text: 'Open this email on your phone and tap the link.',
    linkLabel: 'Sign in to Forereel',
    codeLabel: 'Or enter this code in the app',
    request: 'sign in',
  },
  delete_account: {
    path: '/delete-account',
    subject: 'is your code to delete your Forereel account',
    heading: 'Delete your account?',
    text: 'Deleting erases your follows, saved films, alerts and settings for good.',
    linkLabel: 'Continue to deletion',
    codeLabel: 'Or enter this code on the deletion page',
    request: 'delete your account',
  },
} satisfies Record<CodePurpose, object>;

function renderMail(purpose: CodePurpose, code: string, url: string) {
  const { subject, heading, text, linkLabel, codeLabel, request } =
    TEMPLATES[purpose];
  const footnote = `The link and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask to ${request}, you can ignore this email.`;
  return {
    subject: `${code} ${subject}`,
    text: `${text}\n\n${linkLabel}: ${url}\n\n${codeLabel}: ${code}\n\n${footnote}\n`,
    html: renderCard({
      heading,
      text,
      action: { label: linkLabel, url },
      code: { label: codeLabel, digits: code },
      footnote,
    }),
  };
}

/** Mails a link and a code, whether or not `email` has an account. */
export async function sendCodeMail(
  { db, clock, config, mailer, logger }: ServerContext,
  email: string,
  purpose: CodePurpose,
) {
  const { code, token } = await createCode(db, email, purpose, clock.now());
  const url = `${config.PUBLIC_URL}${TEMPLATES[purpose].path}?token=${token}`;
  try {
    await mailer.send({ to: email, ...renderMail(purpose, code, url) });
  } catch (error) {
    // An undelivered code must neither supersede the last one nor count against the limit.
    await deleteCode(db, token);
    if (isRefusedRecipient(error)) {
      logger.warn({ err: error }, 'The SMTP server refused a recipient');
      throw new ApiError(
        'invalid_request',
        'We cannot deliver to that address. Check it for typos.',
      );
    }
    logger.error({ err: error, purpose }, 'Sending a code mail failed');
    throw new ApiError(
      'unavailable',
      'We could not send the email. Try again in a moment.',
    );
  }
}
