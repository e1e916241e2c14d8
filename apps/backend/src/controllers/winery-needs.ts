import { hoursListed, needsOf } from '@winery-guide/rules';
import type { ManagedWinery, Schedule } from '@winery-guide/schemas';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database, Tables, WineryRow } from '../database/tables';
import { statusOf } from '../database/winery-content';

const wineriesIn = (rows: { wineryId: string }[]): Set<string> => new Set(rows.map((row) => row.wineryId));

/** A draft on purpose: somebody took it down, or its member list says that it has no tastings. */
export function isWithheld(winery: ExpressionBuilder<Tables, 'wineries'>): Expression<SqlBool> {
  const noTastings = winery
    .selectFrom('imports')
    .select('wineryId')
    .whereRef('wineryId', '=', 'wineries.id')
    .where('staysDraft', '=', 1);
  return winery('status', '=', 'draft').and(
    winery('takenDownAt', 'is not', null).or(winery.exists(noTastings)),
  );
}

async function withHours(db: Database, ids: string[]): Promise<Set<string>> {
  const rooms = await db
    .selectFrom('records')
    .select(['wineryId', 'fields'])
    .where('wineryId', 'in', ids)
    .where((record) => record.and({ section: 'rooms', hidden: 0 }))
    .execute();
  return wineriesIn(rooms.filter(({ fields }) => hoursListed({ rooms: [JSON.parse(fields) as Schedule] })));
}

/** A visitor's last word, such as "Thank you", needs no answer once the winery has read it and has written before. */
async function withUnanswered(db: Database, ids: string[]): Promise<Set<string>> {
  const threads = await db
    .selectFrom('threads')
    .innerJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.sentAt', '=', 'threads.lastMessageAt'),
    )
    .select('wineryId')
    .where('wineryId', 'in', ids)
    .where('userId', 'is not', null)
    .where((row) => row.and({ 'last.side': 'visitor', 'last.hidden': 0 }))
    .where((row) => row.and({ blockedByVisitor: 0, blockedByWinery: 0 }))
    .where((row) => {
      const answers = row
        .selectFrom('messages')
        .select('messages.id')
        .whereRef('messages.threadId', '=', 'threads.id')
        .where('messages.side', '=', 'winery');
      return row('unreadForStaff', '=', 1).or(row.not(row.exists(answers)));
    })
    .execute();
  return wineriesIn(threads);
}

/** Takes at most one batch of rows. */
export async function withNeeds(db: Database, rows: WineryRow[]): Promise<ManagedWinery[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const reports = db.selectFrom('reports').select('wineryId').where('messageId', 'is', null);
  const drafts = db.selectFrom('wineries').select('id as wineryId').where(isWithheld);
  const [withheld, listingHours, unanswered, staffed, reported] = await Promise.all([
    drafts.where('id', 'in', ids).execute().then(wineriesIn),
    withHours(db, ids),
    withUnanswered(db, ids),
    db.selectFrom('staff').select('wineryId').where('wineryId', 'in', ids).execute().then(wineriesIn),
    reports.where('wineryId', 'in', ids).execute().then(wineriesIn),
  ]);
  return rows.map((row) => {
    const { id, name, town, hoursConfirmedAt } = row;
    const winery = { id, name, town, hoursConfirmedAt, status: statusOf(row) };
    const facts = {
      ...winery,
      approximate: row.approximate === 1,
      withheld: withheld.has(id),
      hasHours: listingHours.has(id),
      hasStaff: staffed.has(id),
      reported: reported.has(id),
      unanswered: unanswered.has(id),
    };
    return { ...winery, imported: row.importKey !== null, needs: needsOf(facts, Date.now()) };
  });
}
