import { draftWinery } from '@winery-guide/client/testing';
import { afterAll, expect, it } from 'vitest';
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
  expect(guide.logs.join()).toContain('A mail could not be sent');
  expect(guide.logs.join()).not.toContain('refused@');
});

it('does not flood an address with reset mails', async () => {
  const ask = () => guide.guest.auth.requestReset('flooded@example.org');
  for (let count = 0; count < 5; count++) await ask();
  await expect(ask()).rejects.toMatchObject({ status: 429 });
});
