import { handlesReport, manages, type Caller } from '@winery-guide/rules';
import {
  MOST_OPEN_REPORTS,
  REPORTED_ENOUGH,
  type ReportInput,
  type ReportReceipt,
  type UserProfile,
} from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/tables';
import { statusOf, wineryRow } from '../database/winery-content';
import { stamp, write } from '../database/write';
import { notFound, Refusal, signInNeeded } from '../refusal';
import type { Services } from '../services';

/** To anyone outside its thread, a message does not exist. */
async function wineryOfMessage(db: Database, caller: Caller, messageId: string): Promise<string> {
  if (!caller) throw signInNeeded();
  const thread = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['wineryId', 'userId'])
    .where('messages.id', '=', messageId)
    .executeTakeFirst();
  if (!thread || (thread.userId !== caller.id && !manages(caller, thread.wineryId)))
    throw notFound('Message');
  return thread.wineryId;
}

async function publishedWinery(db: Database, id: string): Promise<string> {
  if (statusOf(await wineryRow(db, id)) !== 'published') throw notFound('Winery');
  return id;
}

/** Nothing is kept of who reported. */
export function addReport(services: Services, caller: Caller, input: ReportInput): Promise<ReportReceipt> {
  return write(services, async ({ db }) => {
    const { messageId = null, reason } = input;
    const wineryId = await (messageId
      ? wineryOfMessage(db, caller, messageId)
      : publishedWinery(db, input.wineryId!));
    const open = await db
      .selectFrom('reports')
      .select('id')
      .where((report) => report.and({ wineryId, messageId }))
      .execute();
    if (open.length >= MOST_OPEN_REPORTS) throw new Refusal(429, { message: REPORTED_ENOUGH });
    const report = { id: randomUUID(), wineryId, messageId, reason, createdAt: stamp() };
    await db.insertInto('reports').values(report).execute();
    return report;
  });
}

export function dismissReport(services: Services, caller: UserProfile, id: string): Promise<void> {
  return write(services, async ({ db }) => {
    const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
    if (!report || !handlesReport(caller, report)) throw notFound('Report');
    await db.deleteFrom('reports').where('id', '=', id).execute();
  });
}
