import { afterAll } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer';
import { setUpServer } from '../support/fixtures';
import { BASE_ENVIRONMENT, START_TIME } from '../support/server';
import { startSmtpServer } from '../support/smtp';

export const EMAIL = 'ana@example.com';
export const START_MS = Date.parse(START_TIME);

export function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

/** Sets up a test server that sends its mail over SMTP. */
export async function setUpMailServer(environment = {}) {
  const smtp = await startSmtpServer();
  afterAll(() => smtp.close());
  const server = await setUpServer(environment, {
    mailer: createSmtpMailer({ ...BASE_ENVIRONMENT, SMTP_URL: smtp.url }),
  });

  function post(url: string, payload: object) {
    return server.api.inject({ method: 'POST', url, payload });
  }

  async function requestMail(email = EMAIL) {
    await post('/auth/email', { email });
    return smtp.getLatestMail(EMAIL);
  }

  return { server, smtp, post, requestMail };
}
