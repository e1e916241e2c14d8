import { LIMITS, type Page, type Report, type ReportQuery } from '@winery-guide/schemas';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { invalid } from '../refusal';

async function reportedMessages(db: Database, ids: string[]): Promise<Map<string | null, Report['message']>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('messages')
    .leftJoin('user', 'user.id', 'messages.senderId')
    .select(['messages.id', 'threadId', 'senderId', 'side', 'body', 'photoId', 'hidden'])
    .select('user.email as senderEmail')
    .where('messages.id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { ...row, hidden: row.hidden === 1 }]));
}

/** Newest first: every open report, or only those of one winery itself. */
export async function listReports(
  db: Database,
  { cursor, limit = LIMITS.pageSize }: ReportQuery,
  wineryId?: string,
): Promise<Page<Report>> {
  let query = db
    .selectFrom('reports')
    .innerJoin('wineries', 'wineries.id', 'reports.wineryId')
    .selectAll('reports')
    .select('wineries.name as wineryName');
  if (wineryId) query = query.where((report) => report.and({ wineryId, messageId: null }));
  if (cursor) {
    const [createdAt, id] = cursor.split('_');
    if (!id) throw invalid('cursor', 'Not a cursor from this list');
    query = query.where(sql<boolean>`(reports."createdAt", reports.id) < (${createdAt}, ${id})`);
  }
  const rows = await query
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(limit + 1)
    .execute();
  const messages = await reportedMessages(
    db,
    rows.flatMap(({ messageId }) => messageId ?? []),
  );
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => ({ ...row, message: messages.get(row.messageId) ?? null })),
    nextCursor: last && `${last.createdAt}_${last.id}`,
  };
}
