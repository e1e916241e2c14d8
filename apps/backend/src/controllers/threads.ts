import { manages, THREAD_MARKS, threadAsSeenBy } from '@winery-guide/rules';
import { LIMITS, type Page, type Thread, type ThreadQuery, type UserProfile } from '@winery-guide/schemas';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { flag, type Database, type Tables } from '../database/tables';
import { statusOf, wineryRow } from '../database/winery-content';
import { stamp, write } from '../database/write';
import { invalid, notAllowed, notFound } from '../refusal';
import type { Services } from '../services';

type Condition = (thread: ExpressionBuilder<Tables, 'threads'>) => Expression<SqlBool>;

export const hasMessages: Condition = ({ exists, selectFrom }) =>
  exists(selectFrom('messages').select('messages.id').whereRef('messages.threadId', '=', 'threads.id'));

/** Newest first. */
async function findThreads(
  db: Database,
  caller: UserProfile,
  conditions: Condition[],
  limit = 1,
): Promise<Thread[]> {
  const rows = await db
    .selectFrom('threads')
    .where((row) => row.and(conditions.map((condition) => condition(row))))
    .innerJoin('wineries', 'wineries.id', 'threads.wineryId')
    .leftJoin('user', 'user.id', 'threads.userId')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.sentAt', '=', 'threads.lastMessageAt'),
    )
    .selectAll('threads')
    .select(['wineries.name as wineryName', 'user.name as displayName', 'last.body', 'last.hidden'])
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ body, hidden, ...thread }) =>
    threadAsSeenBy(caller, {
      ...thread,
      last: body === null ? undefined : { body, hidden: hidden === 1 },
      unreadForStaff: thread.unreadForStaff === 1,
      unreadForUser: thread.unreadForUser === 1,
      blockedByVisitor: thread.blockedByVisitor === 1,
      blockedByWinery: thread.blockedByWinery === 1,
    }),
  );
}

/** A thread exists for its visitor and, once it has a message, for the winery's staff and administrators. */
export async function getThread(db: Database, caller: UserProfile, id: string): Promise<Thread> {
  const [thread] = await findThreads(db, caller, [
    (row) => row('threads.id', '=', id),
    (row) => row('threads.userId', '=', caller.id).or(hasMessages(row)),
  ]);
  if (!thread || (thread.side === 'winery' && !manages(caller, thread.wineryId))) throw notFound('Thread');
  return thread;
}

function after(cursor: string): Condition {
  const [lastMessageAt, id] = cursor.split('_');
  if (!id) throw invalid('cursor', 'Not a cursor from this list');
  return () => sql`(threads."lastMessageAt", threads.id) < (${lastMessageAt}, ${id})`;
}

/** A page is the largest by default, since release 0.1.0's app follows no cursor. */
export async function listThreads(
  db: Database,
  caller: UserProfile,
  { wineryId, cursor, limit = LIMITS.largestPage }: ThreadQuery,
): Promise<Page<Thread>> {
  if (wineryId && !manages(caller, wineryId)) throw notAllowed();
  const wanted: Condition = (row) =>
    wineryId
      ? row('threads.wineryId', '=', wineryId)
      : row.or([
          row('threads.userId', '=', caller.id),
          ...(caller.wineryIds.length > 0 ? [row('threads.wineryId', 'in', caller.wineryIds)] : []),
        ]);
  const threads = await findThreads(
    db,
    caller,
    [wanted, hasMessages, ...(cursor ? [after(cursor)] : [])],
    limit + 1,
  );
  const last = threads.length > limit ? threads[limit - 1] : undefined;
  return { items: threads.slice(0, limit), nextCursor: last && `${last.lastMessageAt}_${last.id}` };
}

export function startThread(services: Services, caller: UserProfile, wineryId: string): Promise<Thread> {
  return write(services, async ({ db }) => {
    if (statusOf(await wineryRow(db, wineryId)) !== 'published') throw notFound('Winery');
    const userId = caller.id;
    const { id } = await db
      .insertInto('threads')
      .values({
        id: randomUUID(),
        userId,
        wineryId,
        lastMessageAt: stamp(),
        unreadForStaff: 0,
        unreadForUser: 0,
      })
      .onConflict((existing) => existing.columns(['userId', 'wineryId']).doUpdateSet({ userId }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return getThread(db, caller, id);
  });
}

/** Each side sets and lifts only its own block. */
export function setBlocking(
  services: Services,
  caller: UserProfile,
  id: string,
  blocking: boolean,
): Promise<Thread> {
  return write(services, async ({ db }) => {
    const thread = await getThread(db, caller, id);
    const mark = THREAD_MARKS[thread.side].blocking;
    await db.updateTable('threads').set(mark, flag(blocking)).where('id', '=', id).execute();
    return { ...thread, [mark]: blocking };
  });
}
