import { SECOND, tidyLine } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False when mail only goes to a folder. */
  delivers: boolean;
  send(mail: Mail): Promise<void>;
}

/** For each step of the exchange. */
const SMTP_TIMEOUT = 30 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    delivers: true,
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}

/** Nothing is encoded or wrapped, so that a link can be copied straight from the file. */
export function outboxMailer(folder: string, from: string): Mailer {
  return {
    delivers: false,
    async send({ to, subject, text }) {
      const headers = [
        `From: ${from}`,
        `To: ${to}`,
        `Subject: ${subject}`,
        `Date: ${new Date().toUTCString()}`,
        'MIME-Version: 1.0',
        'Content-Type: text/plain; charset=utf-8',
        'Content-Transfer-Encoding: 8bit',
      ];
      const message = [...headers.map(tidyLine), '', text, ''].join('\n');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), message, { mode: 0o600 });
    },
  };
}
