import { publishTrail, TINY_JPEG, type Person } from '@winery-guide/client/testing';
import { addWineries } from '../database/winery-rows';
import type { PeopledGuide } from './fixture';
import { EVERY_SECTION, sampleWinery } from './samples';

/** A published winery that `staff` keeps, with a record in each section, a photo, a trail and `visitor`'s thread. */
export async function setScene({ services, admin }: PeopledGuide, staff: Person, visitor: Person) {
  const profile = sampleWinery();
  const [wineryId] = (await addWineries(services, [{ ...profile, ...EVERY_SECTION }])) as [string];
  await services.db.insertInto('staff').values({ userId: staff.user.id, wineryId }).execute();

  // Written directly: uploads are rate-limited, and so are messages.
  const thread = await visitor.api.threads.start(wineryId);
  const [photoId, messageId, sentAt] = [crypto.randomUUID(), crypto.randomUUID(), '2020-01-01T00:00:00.000Z'];
  const picture = { jpeg: Buffer.from(TINY_JPEG, 'base64'), width: 8, height: 6 };
  await services.db
    .insertInto('photos')
    .values({
      ...picture,
      id: photoId,
      ownerId: staff.user.id,
      wineryId,
      position: 0,
      hidden: 0,
      createdAt: sentAt,
    })
    .execute();
  await services.db
    .insertInto('messages')
    .values({
      id: messageId,
      threadId: thread.id,
      senderId: visitor.user.id,
      side: 'visitor',
      body: 'Hello',
      hidden: 0,
      sentAt,
    })
    .execute();
  await services.db
    .updateTable('threads')
    .set({ lastMessageAt: sentAt })
    .where('id', '=', thread.id)
    .execute();

  const winery = await admin.wineries.get(wineryId);
  const trail = await publishTrail(admin, [winery]);
  return {
    winery,
    wineryId,
    photoId,
    messageId,
    threadId: thread.id,
    trailId: trail.id,
    userId: staff.user.id,
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;
