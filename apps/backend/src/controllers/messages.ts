import {
  hourlyRefusal,
  isBlocked,
  messageAsSeenBy,
  otherSide,
  readsForOwnSide,
  SENDER_BLOCKED,
  THREAD_MARKS,
  UPLOAD_GONE,
} from '@winery-guide/rules';
import {
  instant,
  LIMITS,
  type Conversation,
  type ConversationQuery,
  type Message,
  type messageInputSchema,
  type Thread,
  type UserProfile,
} from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { stamp, write } from '../database/write';
import { found, invalid, notAllowed, tooMany } from '../refusal';
import { flag, type Database, type MessageRow } from '../database/tables';
import type { Services } from '../services';
import { mailStaffAboutMessage } from './reminders';
import { getThread } from './threads';
import { attachUpload } from './uploads';

/** Newest first. */
async function messagesIn(
  db: Database,
  caller: UserProfile,
  thread: Thread,
  { before, ...only }: Partial<MessageRow> & { before?: string },
  limit = 1,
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
    .$if(Boolean(before), (query) => query.where('sentAt', '<', before!))
    .orderBy('sentAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ clientId, hidden, photoHidden, ...message }) =>
    messageAsSeenBy(caller, thread, { ...message, hidden: hidden === 1, photoHidden: photoHidden === 1 }),
  );
}

async function isUnstaffed(db: Database, wineryId: string): Promise<boolean> {
  const someone = await db
    .selectFrom('staff')
    .innerJoin('user', 'user.id', 'staff.userId')
    .select('userId')
    .where((row) => row.and({ wineryId, suspendedAt: null }))
    .executeTakeFirst();
  return !someone;
}

/** A page is the largest by default, since release 0.1.0's app follows no cursor. */
export async function readConversation(
  { db }: Services,
  caller: UserProfile,
  id: string,
  { cursor, limit = LIMITS.largestPage }: ConversationQuery,
): Promise<Conversation> {
  const thread = await getThread(db, caller, id);
  if (cursor && !instant.safeParse(cursor).success) throw invalid('cursor', 'Not a cursor from this list');
  const messages = await messagesIn(db, caller, thread, { before: cursor }, limit + 1);
  const items = messages.slice(0, limit).reverse();
  const unstaffed = await isUnstaffed(db, thread.wineryId);
  const { unread } = THREAD_MARKS[thread.side];
  if (!cursor && thread[unread] && readsForOwnSide(caller, thread, unstaffed)) {
    // A message that arrived after these were read keeps the thread unread.
    const lastRead = { id, lastMessageAt: items.at(-1)?.sentAt };
    await db
      .updateTable('threads')
      .set(unread, 0)
      .where((row) => row.and(lastRead))
      .execute();
    thread[unread] = false;
  }
  return { thread, unstaffed, items, nextCursor: messages.length > limit ? items[0]!.sentAt : undefined };
}

async function checkHourlyLimit(db: Database, senderId: string): Promise<void> {
  const latest = await db
    .selectFrom('messages')
    .select('sentAt')
    .where('senderId', '=', senderId)
    .orderBy('sentAt', 'desc')
    .limit(LIMITS.messagesPerHour)
    .execute();
  const refusal = hourlyRefusal(
    latest.map(({ sentAt }) => sentAt),
    Date.now(),
  );
  if (refusal) throw tooMany(refusal.message, refusal.waitMs);
}

export async function sendMessage(
  services: Services,
  caller: UserProfile,
  threadId: string,
  { body, photoId = null, clientId = null }: z.output<typeof messageInputSchema>,
): Promise<Message> {
  const { wineryId, message } = await write(services, async ({ db }) => {
    const thread = await getThread(db, caller, threadId);
    const { side, wineryId } = thread;
    const [first] = clientId ? await messagesIn(db, caller, thread, { senderId: caller.id, clientId }) : [];
    if (first) return { wineryId, message: first };

    if (isBlocked(thread)) throw notAllowed(SENDER_BLOCKED);
    await checkHourlyLimit(db, caller.id);
    if (photoId && !(await attachUpload(db, caller, photoId, { threadId }))) {
      throw invalid('photoId', UPLOAD_GONE);
    }
    const [id, sentAt] = [randomUUID(), stamp(thread.lastMessageAt)];
    await db
      .insertInto('messages')
      .values({ id, threadId, senderId: caller.id, side, body, photoId, clientId, hidden: 0, sentAt })
      .execute();
    await db
      .updateTable('threads')
      .set({ lastMessageAt: sentAt })
      .set(THREAD_MARKS[otherSide(side)].unread, 1)
      .where('id', '=', threadId)
      .execute();
    return { wineryId, message: (await messagesIn(db, caller, thread, { id }))[0]! };
  });
  if (message.side === 'visitor') mailStaffAboutMessage(services, wineryId);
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
