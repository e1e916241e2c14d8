import { isLoopback } from '@winery-guide/rules';
import type { Guide } from '@winery-guide/schemas';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Log } from './log';
import type { Settings } from './settings';

const TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  available: boolean;
  /** Whether the mail server took it. Never throws. */
  send(mail: Mail, sender: Guide): Promise<boolean>;
}

export function openMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings, log: Log): Mailer {
  if (!SMTP_URL) return { available: false, send: async () => false };

  // nodemailer takes its options from the address's query.
  const url = new URL(SMTP_URL);
  const defaults = {
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  const [from] = addressparser(MAIL_FROM ?? '', { flatten: true });
  const address = from?.address || `no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}`;

  return {
    available: true,
    send: (mail, { name, contactEmail }) =>
      transport
        .sendMail({
          ...mail,
          from: { name: from?.name || name, address },
          replyTo: contactEmail ?? undefined,
        })
        .then(
          () => true,
          (fault: unknown) => {
            log.error({ fault }, 'A mail could not be sent');
            return false;
          },
        ),
  };
}
