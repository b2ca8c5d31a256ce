import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../context';

// Shorter than the app's 15-second request timeout, so the user gets the real error.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  // nodemailer reads transport options from the URL's query.
  const url = new URL(config.SMTP_URL);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(timeoutMs));
  }
  const transport = createTransport(url.href, { from: config.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
