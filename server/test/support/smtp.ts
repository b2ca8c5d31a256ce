import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CapturedMail {
  to: string;
  subject: string;
  html: string;
  code: string;
  link: string;
}

/** Starts a loopback SMTP server that keeps every mail in memory, and refuses addresses in `.invalid`. */
export async function startSmtpServer(onMail?: () => void) {
  const mails: CapturedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      // smtp-server answers an error here with 550.
      callback(
        address.endsWith('.invalid') ? new Error('No such mailbox') : null,
      );
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        mails.push({
          to: envelope.rcptTo.map(recipient => recipient.address).join(),
          subject,
          html: html || '',
          code: /\d{6}/.exec(subject)?.[0] ?? '',
          link: /http\S+/.exec(text)?.[0] ?? '',
        });
        onMail?.();
        callback();
      }, callback);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    getLatestMail(to: string) {
      const mail = mails.findLast(candidate => candidate.to === to);
      if (!mail) throw new Error(`No mail was sent to ${to}`);
      return {
        ...mail,
        token: new URL(mail.link).searchParams.get('token') ?? '',
      };
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
