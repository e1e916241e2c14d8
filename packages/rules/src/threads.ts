import { DELETED_USER, LIMITS, type Message, type Thread, type ThreadSide } from '@winery-guide/schemas';
import { isAdmin, type Caller } from './roles';
import { HOUR_MS, MINUTE_MS } from './time';

const PREVIEW_LENGTH = 100;

export const SENDER_BLOCKED = 'You have been blocked from writing in this thread.';
export const UPLOAD_GONE = 'This photo is no longer available. Add it again.';

/** Each side's own fields of a thread. */
export const THREAD_MARKS = {
  visitor: { unread: 'unreadForUser', blocking: 'blockedByVisitor' },
  winery: { unread: 'unreadForStaff', blocking: 'blockedByWinery' },
} as const;

export function otherSide(side: ThreadSide): ThreadSide {
  return side === 'visitor' ? 'winery' : 'visitor';
}

/** Whether the reader's side has blocked the other. */
export function isBlocking(thread: Thread): boolean {
  return thread[THREAD_MARKS[thread.side].blocking];
}

/** Whether the other side has blocked the reader's. */
export function isBlocked(thread: Thread): boolean {
  return thread[THREAD_MARKS[otherSide(thread.side)].blocking];
}

interface KeptThread extends Omit<Thread, 'userName' | 'side' | 'preview'> {
  displayName: string | null | undefined;
  last: Pick<Message, 'body' | 'hidden'> | undefined;
}

export function threadAsSeenBy(reader: Caller, { displayName, last, ...thread }: KeptThread): Thread {
  return {
    ...thread,
    userName: thread.userId === null ? DELETED_USER : displayName || 'Visitor',
    side: thread.userId === reader?.id ? 'visitor' : 'winery',
    preview: last && !last.hidden ? [...last.body].slice(0, PREVIEW_LENGTH).join('') : '',
  };
}

/** The winery signs its answers, whoever wrote them. Only administrators get what was hidden. */
export function messageAsSeenBy(
  reader: Caller,
  thread: Thread,
  { photoHidden, ...message }: Omit<Message, 'senderName'> & { photoHidden: boolean },
): Message {
  const moderates = isAdmin(reader);
  return {
    ...message,
    senderName: message.side === 'winery' ? thread.wineryName : thread.userName,
    body: message.hidden && !moderates ? '' : message.body,
    photoId: (message.hidden || photoHidden) && !moderates ? null : message.photoId,
  };
}

/** An administrator who only looks in leaves the unread mark for the winery's staff, if it has any. */
export function readsForOwnSide(reader: Caller, { side, wineryId }: Thread, unstaffed: boolean): boolean {
  return side === 'visitor' || unstaffed || Boolean(reader?.wineryIds.includes(wineryId));
}

/** Why an account may not send yet, given when it sent its latest messages, newest first. */
export function hourlyRefusal(
  sentAts: readonly string[],
  now: number,
): { message: string; waitMs: number } | undefined {
  const oldestCounted = sentAts[LIMITS.messagesPerHour - 1];
  const waitMs = oldestCounted ? Date.parse(oldestCounted) + HOUR_MS - now : 0;
  if (waitMs <= 0) return undefined;
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return {
    message: `You can send ${LIMITS.messagesPerHour} messages an hour. Try again in ${minutes} min.`,
    waitMs,
  };
}
