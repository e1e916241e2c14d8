import { isLoopback } from '@winery-guide/rules';
import { createTransport } from 'nodemailer';
import type { Log } from './log';
import type { Settings } from './settings';

const TIMEOUT_MS = 10_000;

export interface Mailer {
  available: boolean;
  /** Whether the mail server took it. Never throws. */
  send(mail: { to: string; subject: string; text: string }): Promise<boolean>;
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
  const from = MAIL_FROM ?? `Winery Guide <no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = createTransport(url.href, { from });

  return {
    available: true,
    send: (mail) =>
      transport.sendMail(mail).then(
        () => true,
        (fault: unknown) => {
          log.error({ fault }, 'A mail could not be sent');
          return false;
        },
      ),
  };
}
