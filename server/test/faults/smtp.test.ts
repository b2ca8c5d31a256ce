import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer';
import { setUpServer } from '../support/fixtures';

const server = await setUpServer({ LOG_LEVEL: 'silent' });

async function installBrokenSmtp(handleConnection: (socket: Socket) => void) {
  const smtp = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  onTestFinished(() => void smtp.close());
  server.context.mailer = createSmtpMailer(
    {
      ...server.context.config,
      SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`,
    },
    200,
  );
}

function requestMail() {
  return server.api.inject({
    method: 'POST',
    url: '/auth/email',
    payload: { email: 'ana@example.com' },
  });
}

test.each([
  ['drops the connection', (socket: Socket) => socket.destroy()],
  ['hangs', () => {}],
])(
  'an SMTP server that %s gives a clear 503',
  async (_name, handleConnection) => {
    await installBrokenSmtp(handleConnection);
    const response = await requestMail();
    expect([response.statusCode, response.json().message]).toEqual([
      503,
      expect.stringContaining('could not send'),
    ]);
  },
);

test("failed mails do not use up the address's limit", async () => {
  const workingMailer = server.context.mailer;
  await installBrokenSmtp(socket => socket.end('421 Shutting down\r\n'));
  for (let index = 0; index < 6; index += 1) await requestMail();
  server.context.mailer = workingMailer;
  expect((await requestMail()).statusCode).toBe(200);
});

test.each([
  ['the sender', 'MAIL FROM', '550 Sender unknown'],
  ['to relay', 'RCPT TO', '550 5.7.1 Relaying denied'],
])(
  'a 550 that refuses %s is not blamed on the address',
  async (_name, command, refusal) => {
    await installBrokenSmtp(socket => {
      socket.write('220 Ready\r\n');
      socket.on('data', line =>
        socket.write(
          `${String(line).startsWith(command) ? refusal : '250 OK'}\r\n`,
        ),
      );
    });
    expect((await requestMail()).statusCode).toBe(503);
  },
);
