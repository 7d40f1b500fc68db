import { SECOND } from '@dispatch/domain';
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

/** A dispatcher is waiting for the answer, and the app gives up after 15 s. */
const SMTP_PATIENCE = 8 * SECOND;

const addressed = ({ to, ...content }: Mail, from: string) => ({
  ...content,
  from,
  to: { name: '', address: to },
});

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_PATIENCE,
    greetingTimeout: SMTP_PATIENCE,
    socketTimeout: SMTP_PATIENCE,
  });
  return {
    delivers: true,
    async send(mail) {
      await transport.sendMail(addressed(mail, from));
    },
  };
}

export function outboxMailer(folder: string, from: string): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true });
  return {
    delivers: false,
    async send(mail) {
      const { message } = await transport.sendMail(addressed(mail, from));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), message, { mode: 0o600 });
    },
  };
}
