import { HOUR_MS, isAdmin } from '@winery-guide/rules';
import {
  DELETED_USER,
  LIMITS,
  type Conversation,
  type Message,
  type messageInputSchema,
  type Thread,
  type UserProfile,
} from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { stamp, write } from '../database/write';
import { found, invalid, tooMany } from '../refusal';
import { flag, type Database, type MessageRow } from '../database/tables';
import type { Services } from '../services';
import { attachUpload } from './photos';
import { mailStaffAboutMessage } from './reminders';
import { getThread } from './threads';

async function messagesIn(
  db: Database,
  caller: UserProfile,
  thread: Thread,
  only: Partial<MessageRow> = {},
): Promise<Message[]> {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .select((message) =>
      message
        .selectFrom('photos')
        .select('hidden')
        .whereRef('photos.id', '=', 'messages.photoId')
        .as('photoHidden'),
    )
    .where((message) => message.and({ ...only, threadId: thread.id }))
    .orderBy('sentAt')
    .execute();
  const moderates = isAdmin(caller);
  return rows.map(({ clientId, photoHidden, hidden, ...message }) => ({
    ...message,
    senderName: !message.senderId
      ? DELETED_USER
      : message.side === 'visitor'
        ? thread.userName
        : thread.wineryName,
    body: hidden && !moderates ? '' : message.body,
    photoId: (hidden || photoHidden) && !moderates ? null : message.photoId,
    hidden: hidden === 1,
  }));
}

/** An administrator who only looks in leaves the mark for the winery's staff, if it has any. */
async function readsForOwnSide(
  db: Database,
  caller: UserProfile,
  { side, wineryId }: Thread,
): Promise<boolean> {
  if (side === 'visitor' || caller.wineryIds.includes(wineryId)) return true;
  return !(await db.selectFrom('staff').select('userId').where('wineryId', '=', wineryId).executeTakeFirst());
}

export async function readConversation(
  { db }: Services,
  caller: UserProfile,
  id: string,
): Promise<Conversation> {
  const thread = await getThread(db, caller, id);
  const items = await messagesIn(db, caller, thread);
  const mark = thread.side === 'visitor' ? 'unreadForUser' : 'unreadForStaff';
  if (thread[mark] && (await readsForOwnSide(db, caller, thread))) {
    // A message that arrived after these were read keeps the thread unread.
    const lastRead = { id, lastMessageAt: items.at(-1)?.sentAt };
    await db
      .updateTable('threads')
      .set(mark, 0)
      .where((row) => row.and(lastRead))
      .execute();
    thread[mark] = false;
  }
  return { thread, items };
}

async function checkHourlyLimit(db: Database, senderId: string): Promise<void> {
  const oldestCounted = await db
    .selectFrom('messages')
    .select('sentAt')
    .where('senderId', '=', senderId)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .offset(LIMITS.messagesPerHour - 1)
    .executeTakeFirst();
  const waitMs = oldestCounted ? Date.parse(oldestCounted.sentAt) + HOUR_MS - Date.now() : 0;
  if (waitMs > 0)
    throw tooMany(`You can send ${LIMITS.messagesPerHour} messages an hour. Try again later.`, waitMs);
}

export async function sendMessage(
  services: Services,
  caller: UserProfile,
  threadId: string,
  { body, photoId = null, clientId = null }: z.output<typeof messageInputSchema>,
): Promise<Message> {
  const thread = await getThread(services.db, caller, threadId);
  const message = await write(services, async ({ db }) => {
    const [first] = clientId ? await messagesIn(db, caller, thread, { senderId: caller.id, clientId }) : [];
    if (first) return first;

    await checkHourlyLimit(db, caller.id);
    if (photoId && !(await attachUpload(db, caller, photoId, { threadId }))) {
      throw invalid('photoId', 'This photo is no longer available. Add it again.');
    }
    const { side } = thread;
    const [id, sentAt] = [randomUUID(), stamp(thread.lastMessageAt)];
    await db
      .insertInto('messages')
      .values({ id, threadId, senderId: caller.id, side, body, photoId, clientId, hidden: 0, sentAt })
      .execute();
    await db
      .updateTable('threads')
      .set({ lastMessageAt: sentAt })
      .set(side === 'visitor' ? 'unreadForStaff' : 'unreadForUser', 1)
      .where('id', '=', threadId)
      .execute();
    return (await messagesIn(db, caller, thread, { id }))[0]!;
  });
  if (thread.side === 'visitor') mailStaffAboutMessage(services, thread.wineryId);
  return message;
}

export function setMessageHidden(
  services: Services,
  threadId: string,
  id: string,
  hidden: boolean,
): Promise<void> {
  return write(services, async ({ db }) => {
    const change = db
      .updateTable('messages')
      .set({ hidden: flag(hidden) })
      .where((row) => row.and({ threadId, id }));
    found(await change.returning('id').executeTakeFirst(), 'Message');
  });
}
