import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { DAY_MS, MINUTE_MS } from '@winery-guide/rules';
import { afterAll, afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { sendReminders } from '.';
import { guideForFile } from '../../testing/fixture';
import { startGuide } from '../../testing/guide';
import { openMailbox } from '../../testing/mailbox';
import { confirmHours } from '../confirmed-hours';

const mailbox = await openMailbox();
const guide = guideForFile({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://guide.example.org' });
afterAll(mailbox.close);
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true }));
afterEach(() => void vi.useRealTimers());

const ROOM = { name: 'Barn', hours: everyDay('10:00', '17:00') };
const THANKSGIVING = { kind: 'weekday', month: 11, weekday: 4, nth: 4 };

async function keptWinery(room = ROOM) {
  const { id } = await publishWinery(guide.admin, { name: 'Quarry Fern', rooms: [room] });
  const staff = await guide.newStaff(id);
  const mails = (subject) => mailbox.sentTo(staff.email).filter(({ headers }) => headers.includes(subject));
  return { id, staff, mails };
}

const setConfirmedAt = (id, instant) =>
  guide.services.db.updateTable('wineries').set('hoursConfirmedAt', instant).where('id', '=', id).execute();

async function sweepAt(instant) {
  vi.setSystemTime(instant);
  await sendReminders(guide.services);
}
const sweepAfter = (ms) => sweepAt(Date.now() + ms);

it('reminds once when hours are 90 days old, and again 90 days after they are next confirmed', async () => {
  const { id, mails } = await keptWinery();
  await sweepAfter(89 * DAY_MS);
  expect(mails('still right')).toEqual([]);
  await sweepAfter(DAY_MS);
  expect(mails('still right')[0].body).toContain(`https://guide.example.org/manage/${id}/hours`);
  expect(mails('still right')[0].body).toContain('https://guide.example.org/manage/reminders');
  await sweepAfter(200 * DAY_MS);
  expect(mails('still right')).toHaveLength(1);

  await confirmHours(guide.services, id);
  await sweepAfter(90 * DAY_MS);
  expect(mails('still right')).toHaveLength(2);
});

it('reminds of hours that were never confirmed, and of none that visitors cannot see', async () => {
  const [imported, draft] = [await keptWinery(), await keptWinery()];
  await setConfirmedAt(imported.id, null);
  await guide.admin.wineries.changeStatus(draft.id, 'unpublish');
  await sweepAfter(DAY_MS);
  expect(imported.mails('still right')).toEqual([]);
  await sweepAfter(90 * DAY_MS);
  expect([imported, draft].map(({ mails }) => mails('still right').length)).toEqual([1, 0]);
});

it('reminds once a year before a holiday of which the hours say nothing', async () => {
  const [silent, closed] = [
    await keptWinery(),
    await keptWinery({ ...ROOM, holidays: [{ on: THANKSGIVING }] }),
  ];
  await sweepAt('2040-11-01T15:00Z');
  expect(silent.mails('Thanksgiving')).toEqual([]);
  for (const day of ['2040-11-15', '2040-11-16', '2041-11-21']) await sweepAt(`${day}T15:00Z`);
  expect(silent.mails('Thanksgiving').map(({ body }) => /November \d+, \d+/.exec(body)[0])).toEqual([
    'November 22, 2040',
    'November 28, 2041',
  ]);
  expect(closed.mails('Thanksgiving')).toEqual([]);
});

it('sends no kind that someone has turned off', async () => {
  const { id, staff } = await keptWinery();
  await staff.api.people.chooseReminders({ oldHours: false, holidays: false, messages: false });
  const { api } = await guide.newVisitor();
  await api.threads.send((await api.threads.start(id)).id, { body: 'Hello' });
  await sweepAt('2042-11-21T15:00Z');
  expect(mailbox.sentTo(staff.email)).toMatchObject([{ headers: expect.stringContaining('invitation') }]);
});

it('sends one, unasked, however many servers start at once', async () => {
  const { id, mails } = await keptWinery();
  await setConfirmedAt(id, '2020-01-01T00:00:00.000Z');
  const servers = await Promise.all([1, 2, 3].map(() => startGuide(guide.env)));
  const stop = () => Promise.all(servers.map((server) => server.stop()));
  onTestFinished(stop);
  await expect.poll(() => mails('still right'), { timeout: 20_000 }).not.toEqual([]);
  await stop();
  await sendReminders(guide.services);
  expect(mails('still right')).toHaveLength(1);
});

it('tries again when mail fails, at growing intervals', async () => {
  const { staff, mails } = await keptWinery();
  mailbox.refusing.add(staff.email);
  await sweepAfter(90 * DAY_MS);
  await sweepAfter(MINUTE_MS);
  mailbox.refusing.delete(staff.email);
  await sweepAfter(MINUTE_MS);
  expect(mails('still right')).toEqual([]);
  await sweepAfter(10 * MINUTE_MS);
  expect(mails('still right')).toHaveLength(1);
});

it('takes over a reminder whose server died while sending it', async () => {
  const { staff, mails } = await keptWinery();
  vi.setSystemTime(Date.now() + 90 * DAY_MS);
  const send = async ({ to, subject }) =>
    to !== staff.email || !subject.includes('still right') || Promise.reject(new Error('Died'));
  await expect(sendReminders({ ...guide.services, mailer: { available: true, send } })).rejects.toThrow(
    'Died',
  );
  await sweepAfter(MINUTE_MS);
  expect(mails('still right')).toEqual([]);
  await sweepAfter(10 * MINUTE_MS);
  expect(mails('still right')).toHaveLength(1);
});

it('mails about a message at once, and about later ones after an hour if they are still unread', async () => {
  const { id, staff, mails } = await keptWinery();
  const { api } = await guide.newVisitor({ displayName: 'Private Name' });
  const thread = await api.threads.start(id);
  const write = () => api.threads.send(thread.id, { body: 'Private words' });
  await write();
  await expect.poll(() => mails('new message'), { timeout: 20_000 }).toHaveLength(1);
  expect(mails('new message')[0].body).toContain(`/manage/${id}/inbox`);
  expect(mails('new message')[0].body).not.toContain('Private');
  const recorded = guide.services.db
    .selectFrom('reminders')
    .select('toldUpTo')
    .where((row) => row.and({ userId: staff.user.id, topic: 'messages' }));
  await expect.poll(async () => (await recorded.executeTakeFirst()).toldUpTo).not.toBe('');

  await write();
  await sweepAfter(59 * MINUTE_MS);
  expect(mails('new message')).toHaveLength(1);
  await sweepAfter(2 * MINUTE_MS);
  expect(mails('new message')).toHaveLength(2);

  await write();
  await staff.api.threads.messages(thread.id);
  await sweepAfter(DAY_MS);
  expect(mails('new message')).toHaveLength(2);
});
