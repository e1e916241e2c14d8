import { HOUR_MS } from '@winery-guide/rules';
import { DELETED_USER, LIMITS, conversationSchema, messageSchema, threadSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { inviteStaff, registerVisitor } from '../people';
import { TINY_JPEG } from '../photo';
import { draftWinery, publishWinery } from '../wineries';
import { itemsOf, refused, shaped, type It } from './harness';
import { wholeThreads } from './threads';

export function messages(it: It): void {
  wholeThreads(it);

  it('keeps one thread between a visitor and a published winery', async ({ guest, admin, visitor, home }) => {
    const thread = await shaped(threadSchema, visitor.api.threads.start(home));
    expect(thread).toMatchObject({
      userName: 'A Visitor',
      wineryName: 'Home Cellars',
      side: 'visitor',
      preview: '',
    });
    expect((await visitor.api.threads.start(home)).id).toBe(thread.id);
    expect(await admin.threads.list({ wineryId: home })).toEqual({ items: [] });
    expect(await visitor.api.threads.list()).toEqual({ items: [] });
    await refused(admin.threads.messages(thread.id), 404);
    await refused(guest.threads.start(home), 401);
    await refused(visitor.api.threads.start((await draftWinery(admin)).id), 404);
    await refused(visitor.api.threads.send(thread.id, { body: '  ' }), 422, 'body');
  });

  it('marks a thread unread for the other side until that side reads it', async ({
    admin,
    staff,
    visitor,
    home,
  }) => {
    const { id } = await visitor.api.threads.start(home);
    await shaped(messageSchema, visitor.api.threads.send(id, { body: 'Are dogs welcome?' }));
    await admin.threads.messages(id);
    expect(await itemsOf(threadSchema, staff.api.threads.list())).toMatchObject([
      { id, side: 'winery', preview: 'Are dogs welcome?', unreadForStaff: true, unreadForUser: false },
    ]);
    await staff.api.threads.messages(id);
    await staff.api.threads.send(id, { body: 'On a lead.' });
    expect((await visitor.api.threads.list()).items).toMatchObject([
      { unreadForStaff: false, unreadForUser: true },
    ]);

    const { items } = await shaped(conversationSchema, visitor.api.threads.messages(id));
    expect(items).toMatchObject([
      { side: 'visitor', senderName: 'A Visitor', body: 'Are dogs welcome?' },
      { side: 'winery', senderName: 'Home Cellars', body: 'On a lead.' },
    ]);
    expect((await visitor.api.threads.list()).items).toMatchObject([{ unreadForUser: false }]);
  });

  it('serves a thread to nobody but its visitor, its winery and administrators', async ({
    connect,
    admin,
    visitor,
    home,
  }) => {
    const { id } = await visitor.api.threads.start(home);
    await visitor.api.threads.send(id, { body: 'Private' });
    const rival = await inviteStaff(connect, admin, [(await publishWinery(admin)).id]);
    for (const { api } of [rival, await registerVisitor(connect)]) {
      await refused(api.threads.messages(id), 404);
      await refused(api.threads.send(id, { body: 'Hello' }), 404);
      await refused(api.threads.list({ wineryId: home }), 403);
      expect(await api.threads.list()).toEqual({ items: [] });
    }
    expect((await admin.threads.messages(id)).items).toMatchObject([{ body: 'Private' }]);
  });

  it('limits an account’s messages across threads, also when sent at once', async ({
    admin,
    visitor,
    home,
  }) => {
    const { threads } = visitor.api;
    const [one, two] = [await threads.start(home), await threads.start((await publishWinery(admin)).id)];
    const first = await threads.send(one.id, { body: 'First', clientId: 'first' });
    const burst = Array.from({ length: LIMITS.messagesPerHour }, (_, n) =>
      threads.send((n % 2 ? one : two).id, { body: `Number ${n}` }).then(
        () => 'sent',
        (error) => error.status,
      ),
    );
    expect((await Promise.all(burst)).filter((outcome) => outcome !== 'sent')).toEqual([429]);
    expect(await threads.send(one.id, { body: 'First', clientId: 'first' })).toEqual(first);
    const { message, waitMs } = await refused(threads.send(one.id, { body: 'One more' }), 429);
    expect(message).toMatch(/^You can send 20 messages an hour. Try again in (59|60|61) min.$/);
    expect(Date.now() + waitMs!).toBeCloseTo(Date.parse(first.sentAt) + HOUR_MS, -5);
  });

  it('posts a retried message once', async ({ visitor, home }) => {
    const { id } = await visitor.api.threads.start(home);
    const send = () => visitor.api.threads.send(id, { body: 'Once', clientId: 'draft-1' });
    const [sent, retried] = await Promise.all([send(), send()]);
    expect(retried).toEqual(sent);
    expect((await visitor.api.threads.messages(id)).items).toEqual([sent]);
  });

  it('blanks a hidden message for all but administrators', async ({ admin, staff, visitor, home }) => {
    const { id } = await visitor.api.threads.start(home);
    const photo = await visitor.api.photos.upload(TINY_JPEG);
    const message = await visitor.api.threads.send(id, { body: 'Rude', photoId: photo.id });
    await refused(staff.api.threads.setMessageHidden(id, message.id, true), 403);
    await admin.threads.setMessageHidden(id, message.id, true);
    expect(await staff.api.threads.messages(id)).toMatchObject({
      thread: { preview: '' },
      items: [{ hidden: true, body: '', photoId: null }],
    });
    expect((await admin.threads.messages(id)).items).toEqual([{ ...message, hidden: true }]);
    await admin.threads.setMessageHidden(id, message.id, false);
    expect((await staff.api.threads.messages(id)).items).toEqual([message]);
  });

  it('leaves the winery a deleted user’s text, with no link to the person', async ({
    staff,
    visitor,
    home,
  }) => {
    const { id } = await visitor.api.threads.start(home);
    const photo = await visitor.api.photos.upload(TINY_JPEG);
    await visitor.api.threads.send(id, { body: 'A table for six?', photoId: photo.id });
    await visitor.api.account.remove();
    expect(await shaped(conversationSchema, staff.api.threads.messages(id))).toMatchObject({
      thread: { userId: null, userName: DELETED_USER },
      items: [{ senderId: null, senderName: DELETED_USER, body: 'A table for six?', photoId: null }],
    });
  });

  it('signs a former staff member’s answer with the winery’s name', async ({ staff, visitor, home }) => {
    const { id } = await visitor.api.threads.start(home);
    await visitor.api.threads.send(id, { body: 'Are dogs welcome?' });
    await staff.api.threads.send(id, { body: 'On a lead.' });
    await staff.api.account.remove();
    expect((await visitor.api.threads.messages(id)).items[1]).toMatchObject({
      senderId: null,
      senderName: 'Home Cellars',
    });
  });
}
