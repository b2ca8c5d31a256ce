import { createTransport, type NodemailerError } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../context';

// Shorter than the app's 15-second request timeout, so the user gets the real error.
const SMTP_TIMEOUT_MS = 10_000;

// No such mailbox, not a local one, or a malformed name.
const REFUSED_RECIPIENT_CODES = [501, 550, 551, 553];

/** Whether the mail server refused the address itself, and not the sender or its relay access. */
export function isRefusedRecipient(error: unknown) {
  const { command, responseCode = 0, response = '' } = error as NodemailerError;
  return (
    command === 'RCPT TO' &&
    REFUSED_RECIPIENT_CODES.includes(responseCode) &&
    // RFC 3463 gives 5.7.x to refusals by policy.
    !/\b5\.7\.\d/.test(response)
  );
}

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
