import { DELETED_USER, type Page, type Thread, type UserProfile } from '@winery-guide/schemas';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { stamp, write } from '../database/write';
import { notAllowed, notFound } from '../refusal';
import type { Database, Tables } from '../database/tables';
import type { Services } from '../services';
import { manages } from '@winery-guide/rules';
import { statusOf, wineryRow } from '../database/winery-content';

const PREVIEW_LENGTH = 100;

type Condition = (thread: ExpressionBuilder<Tables, 'threads'>) => Expression<SqlBool>;

/** Newest first. A thread with no message yet is shown only to the visitor who started it. */
async function findThreads(db: Database, caller: UserProfile, condition: Condition): Promise<Thread[]> {
  const rows = await db
    .selectFrom('threads')
    .where(condition)
    .innerJoin('wineries', 'wineries.id', 'threads.wineryId')
    .leftJoin('user', 'user.id', 'threads.userId')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.sentAt', '=', 'threads.lastMessageAt'),
    )
    .selectAll('threads')
    .select(['wineries.name as wineryName', 'user.name as userName', 'last.body', 'last.hidden'])
    .where((row) => row.or([row('last.id', 'is not', null), row('threads.userId', '=', caller.id)]))
    .orderBy('lastMessageAt', 'desc')
    .execute();
  return rows.map(({ body, hidden, ...thread }) => ({
    ...thread,
    userName: thread.userId === null ? DELETED_USER : thread.userName || 'Visitor',
    side: thread.userId === caller.id ? 'visitor' : 'winery',
    preview: hidden ? '' : [...(body ?? '')].slice(0, PREVIEW_LENGTH).join(''),
    unreadForStaff: thread.unreadForStaff === 1,
    unreadForUser: thread.unreadForUser === 1,
  }));
}

/** To anyone but its visitor, the winery's staff and administrators, a thread does not exist. */
export async function getThread(db: Database, caller: UserProfile, id: string): Promise<Thread> {
  const [thread] = await findThreads(db, caller, (row) => row('threads.id', '=', id));
  if (!thread || (thread.side === 'winery' && !manages(caller, thread.wineryId))) throw notFound('Thread');
  return thread;
}

export async function listThreads(
  db: Database,
  caller: UserProfile,
  wineryId?: string,
): Promise<Page<Thread>> {
  if (wineryId && !manages(caller, wineryId)) throw notAllowed();
  const items = await findThreads(db, caller, (row) =>
    wineryId
      ? row('threads.wineryId', '=', wineryId)
      : row.or([
          row('threads.userId', '=', caller.id),
          ...(caller.wineryIds.length > 0 ? [row('threads.wineryId', 'in', caller.wineryIds)] : []),
        ]),
  );
  return { items };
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
