import { publishWinery, TINY_JPEG } from '@winery-guide/client/testing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { guideForFile, guideForTest } from '../testing/fixture';
import { clearExpired } from './housekeeping';

const guide = guideForFile();

it('leaves nothing that names a deleted person, in any table or file', async () => {
  const [home, other] = [await publishWinery(guide.admin), await publishWinery(guide.admin)];
  const person = await guide.newVisitor({ displayName: 'Unmistakable Name', birthDate: '1961-07-23' });
  const { api, email, user } = person;
  const invitation = { email, wineryIds: [other.id] };
  await api.people.acceptInvite((await guide.admin.people.invite(invitation)).token);
  await guide.admin.people.invite(invitation);
  await guide.admin.people.issueReset(email);
  await api.favorites.add(home.id);
  const [sent, unsent, onWinery] = await Promise.all(
    [1, 2, 3].map(async () => (await api.photos.upload(TINY_JPEG)).id),
  );
  await api.wineries.update(other.id, { name: other.name, town: other.town, photoIds: [onWinery] });
  const thread = await api.threads.start(home.id);
  const emptyThread = await api.threads.start(other.id);
  await api.threads.send(thread.id, {
    body: 'Are dogs welcome?',
    photoId: sent,
    clientId: 'from-their-phone',
  });

  const traces = [
    email,
    user.id,
    'Unmistakable Name',
    '1961-07-23',
    'from-their-phone',
    sent,
    unsent,
    emptyThread.id,
  ];
  const tracesIn = (content) => traces.filter((trace) => content.includes(trace));
  expect(tracesIn(await guide.dump())).toEqual(traces);
  await api.account.remove();

  expect(tracesIn(await guide.dump())).toEqual([]);
  for (const file of POSTGRES_URL ? [] : readdirSync(guide.env.DATA_DIR)) {
    expect(tracesIn(readFileSync(join(guide.env.DATA_DIR, file))), file).toEqual([]);
  }
  expect((await guide.admin.threads.messages(thread.id)).items).toMatchObject([
    { body: 'Are dogs welcome?', senderName: 'Deleted user', senderId: null, photoId: null },
  ]);
  expect((await guide.guest.wineries.get(other.id)).photoIds).toEqual([onWinery]);
});

it('shows staff no e-mail address in a thread', async () => {
  const home = await publishWinery(guide.admin);
  const [visitor, staff] = [await guide.newVisitor(), await guide.newStaff(home.id)];
  const { id } = await visitor.api.threads.start(home.id);
  await visitor.api.threads.send(id, { body: 'Hello' });
  await staff.api.threads.send(id, { body: 'Hello to you' });

  const seen = [
    await staff.api.threads.list(),
    await staff.api.threads.messages(id),
    await visitor.api.threads.messages(id),
  ];
  expect(JSON.stringify(seen)).not.toContain('@');
  expect(seen[0].items).toMatchObject([{ userName: 'Visitor', preview: 'Hello to you' }]);
});

it('gives one account to two registrations of one address at once', async () => {
  const outcomes = await Promise.allSettled(
    [1, 2].map(() => guide.newVisitor({ email: 'twice@example.org' })),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 422, fields: { email: expect.any(String) } } },
  ]);
});

it('takes a new password at once, however often the old one was guessed at', async () => {
  const { email, password: old } = await guide.newVisitor();
  const signIn = async (password) =>
    (await guide.call('POST /auth/login', { body: { email, password } })).status;
  for (let guess = 0; guess < 10; guess++) await signIn('a wrong guess');
  expect(await signIn(old)).toBe(429);

  const { token } = await guide.admin.people.issueReset(email);
  expect(await signIn(old)).toBe(429);
  await guide.guest.auth.reset({ token, password: 'the new password' });
  expect(await signIn('the new password')).toBe(200);
});

it('keeps one administrator when the last two leave at once', async () => {
  const { admin, newVisitor } = await guideForTest();
  const second = await newVisitor();
  await admin.people.addAdmin(second.email);
  const outcomes = await Promise.allSettled([admin.account.remove(), second.api.account.remove()]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 409 } }]);
});

it('stores no working link, refuses expired ones, and clears them away', async () => {
  const home = await publishWinery(guide.admin);
  const { api, email, user } = await guide.newVisitor();
  const invitation = await guide.admin.people.invite({ email, wineryIds: [home.id] });
  const reset = await guide.admin.people.issueReset(email);
  for (const { token } of [invitation, reset]) expect(await guide.dump()).not.toContain(token);

  const { db } = guide.services;
  const expiresAt = new Date(Date.now() - 1000).toISOString();
  await db.updateTable('invites').set({ expiresAt }).where('email', '=', email).execute();
  await db.updateTable('passwordResets').set({ expiresAt }).execute();
  await expect(api.people.acceptInvite(invitation.token)).rejects.toMatchObject({ status: 422 });
  await expect(api.auth.reset({ token: reset.token, password: 'another password' })).rejects.toMatchObject({
    status: 422,
  });

  await db.updateTable('session').set({ expiresAt }).where('userId', '=', user.id).execute();
  await clearExpired(guide.services);
  expect(await guide.dump()).not.toContain(expiresAt);
  expect((await guide.admin.account.get()).role).toBe('admin');
});

it('does not let removed staff back in by a second invitation', async () => {
  const home = await publishWinery(guide.admin);
  const { api, email, user } = await guide.newStaff(home.id);
  const spare = await guide.admin.people.invite({ email, wineryIds: [home.id] });
  await guide.admin.people.removeStaff(home.id, user.id);
  await expect(api.people.acceptInvite(spare.token)).rejects.toMatchObject({ status: 422 });
});
