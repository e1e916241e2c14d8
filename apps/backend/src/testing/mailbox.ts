import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. It refuses the addresses in `refusing`. */
export async function openMailbox(options?: SMTPServerOptions) {
  const mails: { to: string[]; headers: string; body: string; secure: boolean }[] = [];
  const refusing = new Set(['refused@example.org']);
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(refusing.has(address) ? new Error(`No ${address}`) : undefined),
    async onData(stream, { envelope, secure }, done) {
      const [headers = '', ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      const body = paragraphs.join('\n\n').replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), headers, body, secure });
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    refusing,
    sentTo: (address: string) => mails.filter(({ to }) => to.includes(address)),
    close: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
