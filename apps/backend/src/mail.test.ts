import { draftWinery } from '@winery-guide/client/testing';
import { execFileSync } from 'node:child_process';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { openLog } from './log';
import { openMailer } from './mail';
import { readSettings } from './settings';
import { guideForFile } from './testing/fixture';
import { openMailbox } from './testing/mailbox';

const mailbox = await openMailbox();
const guide = guideForFile({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://guide.example.org/' });
afterAll(mailbox.close);

it('mails a reset link that is made from PUBLIC_URL and works once', async () => {
  const { email, api } = await guide.newVisitor();
  const headers = { 'x-forwarded-host': 'elsewhere.example', origin: 'https://elsewhere.example' };
  for (const address of ['nobody@example.org', email]) {
    const response = await guide.call('POST /auth/forgot', { body: { email: address }, headers });
    expect(await response.json()).toEqual({ mailAvailable: true });
  }
  await expect.poll(() => mailbox.sentTo(email)).toHaveLength(1);
  expect(mailbox.sentTo('nobody@example.org')).toEqual([]);

  const [mail] = mailbox.sentTo(email);
  expect(mail.headers).toContain('From: Winery Guide <no-reply@guide.example.org>');
  const [, token] = /^https:\/\/guide\.example\.org\/reset-password\?token=(\S+)$/m.exec(mail.body);
  const reset = { token, password: 'a brand new password' };
  await guide.guest.auth.reset(reset);
  await expect(guide.guest.auth.reset(reset)).rejects.toMatchObject({ status: 422 });
  await expect(api.account.get()).rejects.toMatchObject({ status: 401 });
  expect((await guide.guest.auth.login({ email, password: reset.password })).user.email).toBe(email);
});

it('mails an invitation in which the winery’s name stays text', async () => {
  const { id } = await draftWinery(guide.admin, { name: '<b>Hill</b>\r\nBcc: other@example.org' });
  const { link, token, mailed } = await guide.admin.people.invite({
    email: 'new@example.org',
    wineryIds: [id],
  });
  expect([link, mailed]).toEqual([`https://guide.example.org/invite?token=${token}`, true]);
  expect(mailbox.sentTo('new@example.org')).toEqual([
    {
      to: ['new@example.org'],
      secure: false,
      headers: expect.stringContaining('text/plain'),
      body: expect.stringContaining(link),
    },
  ]);
  expect(mailbox.sentTo('new@example.org')[0].headers).not.toContain('Hill');
});

it('still gives the link when the mail server refuses, and keeps the address out of the log', async () => {
  const { id } = await draftWinery(guide.admin);
  const issued = await guide.admin.people.invite({ email: 'refused@example.org', wineryIds: [id] });
  expect(issued).toMatchObject({ mailed: false, link: expect.stringContaining(issued.token) });
  expect((await guide.admin.people.uninvited()).items).toContainEqual(expect.objectContaining({ id }));
  expect(guide.logs.join()).toContain('A mail could not be sent');
  expect(guide.logs.join()).not.toContain('refused@');
});

it('does not flood an address with reset mails', async () => {
  const ask = () => guide.guest.auth.requestReset('flooded@example.org');
  for (let count = 0; count < 5; count++) await ask();
  await expect(ask()).rejects.toMatchObject({ status: 429 });
});

it('mails in the guide’s name, with replies going to its contact', async () => {
  await guide.admin.guide.update({
    name: 'Heron <x@evil.example>, "Lake"',
    contactEmail: 'office@example.org',
  });
  const { id } = await draftWinery(guide.admin, { name: 'Quarry Fern' });
  const { email } = await guide.newVisitor();
  await guide.admin.people.invite({ email, wineryIds: [id] });
  await guide.admin.people.issueReset(email);

  const [invitation, reset] = mailbox.sentTo(email);
  expect(invitation.body).toContain('keep Quarry Fern up to date');
  expect((await guide.admin.people.invites()).items).toContainEqual(
    expect.objectContaining({ email, mailed: true }),
  );
  for (const { headers, body } of [invitation, reset]) {
    expect(headers).toContain('From: "Heron <x@evil.example>, \\"Lake\\"" <no-reply@guide.example.org>');
    expect(headers).toContain('Reply-To: office@example.org');
    expect(headers).toMatch(/^Subject: .*Heron/m);
    expect(body).toContain('office@example.org');
  }
});

const request =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
const keyAndCertificate = execFileSync('openssl', request.split(' '), { stdio: 'pipe', encoding: 'utf8' });

async function sendOverTls(protocol, trusted) {
  const server = await openMailbox({
    key: keyAndCertificate,
    cert: keyAndCertificate,
    secure: protocol === 'smtps',
    // It then takes mail only after a sign-in, and a sign-in only over TLS.
    disabledCommands: [],
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === 'p@ss/word' && username }),
  });
  onTestFinished(server.close);
  const url = new URL(server.url.replace('smtp://', `${protocol}://guide:p%40ss%2Fword@`));
  if (trusted) url.searchParams.set('tls.ca', keyAndCertificate);
  const mailer = openMailer(
    readSettings({ SMTP_URL: url.href, MAIL_FROM: 'guide@example.org' }),
    openLog('silent'),
  );
  const sent = await mailer.send(
    { to: 'staff@example.org', subject: 'Hello', text: 'Secret' },
    { name: 'Heron Lake' },
  );
  return { sent, received: server.sentTo('staff@example.org') };
}

it.for(['smtps', 'smtp'])(
  'signs in and mails over TLS at an %s address, if it trusts the certificate',
  async (protocol) => {
    expect(await sendOverTls(protocol, true)).toMatchObject({
      sent: true,
      received: [{ secure: true, headers: expect.stringContaining('From: Heron Lake <guide@example.org>') }],
    });
    expect(await sendOverTls(protocol, false)).toEqual({ sent: false, received: [] });
  },
);
