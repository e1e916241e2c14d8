import { countNeeds, foldText, isAdmin, meetsNeedFilter } from '@winery-guide/rules';
import {
  LIMITS,
  type BulkPublish,
  type ManagedCounts,
  type ManagedQuery,
  type ManagedWinery,
  type Page,
  type UserProfile,
} from '@winery-guide/schemas';
import { sql, type Expression, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { cursorAfter, nameCursor, type Named } from '../catalog/ordering';
import type { Database, Tables, WineryRow } from '../database/tables';
import { write } from '../database/write';
import { found } from '../refusal';
import type { Services } from '../services';
import { isWithheld, withNeeds } from './winery-needs';

type Wineries = SelectQueryBuilder<Tables, 'wineries', object>;
type Condition = (winery: ExpressionBuilder<Tables, 'wineries'>) => Expression<SqlBool>;

const ROWS_AT_A_TIME = 200;

const isDraft: Condition = (winery) => winery.and({ status: 'draft', hidden: 0 });
const isImportedDraft: Condition = (winery) =>
  winery.and([isDraft(winery), winery('importKey', 'is not', null), winery.not(isWithheld(winery))]);

function managedBy(db: Database, caller: UserProfile): Wineries {
  const own = db.selectFrom('staff').select('wineryId').where('userId', '=', caller.id);
  return db.selectFrom('wineries').$if(!isAdmin(caller), (query) => query.where('id', 'in', own));
}

async function positionOf(db: Database, caller: UserProfile, id: string): Promise<Named> {
  const query = managedBy(db, caller).select(['id', 'sortName']).where('id', '=', id);
  return found(await query.executeTakeFirst(), 'Winery');
}

/** By name, a few at a time, so that visitors do not wait while a large guide is looked through. */
async function* walk(
  db: Database,
  wineries: Wineries,
  start?: Named,
): AsyncGenerator<[ManagedWinery, Named]> {
  let after = start;
  do {
    const rows: WineryRow[] = await wineries
      .selectAll()
      .$if(Boolean(after), (query) =>
        query.where(sql<boolean>`("sortName", id) > (${after!.sortName}, ${after!.id})`),
      )
      .orderBy('sortName')
      .orderBy('id')
      .limit(ROWS_AT_A_TIME)
      .execute();
    for (const [index, winery] of (await withNeeds(db, rows)).entries()) yield [winery, rows[index]!];
    after = rows[ROWS_AT_A_TIME - 1];
    await letOthersRun();
  } while (after);
}

export async function listManaged(
  db: Database,
  caller: UserProfile,
  { q = '', status, needs, after, cursor, limit = LIMITS.pageSize }: ManagedQuery,
): Promise<Page<ManagedWinery>> {
  let query = managedBy(db, caller);
  // Folded words hold only letters and digits, so none of them is a wildcard.
  for (const word of foldText(q).split(' ').filter(Boolean))
    query = query.where('searchText', 'like', `%${word}%`);
  if (status === 'hidden') query = query.where('hidden', '=', 1);
  else if (status) query = query.where('hidden', '=', 0).where('status', '=', status);

  const items: ManagedWinery[] = [];
  let last = cursor ? nameCursor(cursor) : after ? await positionOf(db, caller, after) : undefined;
  for await (const [winery, position] of walk(db, query, last)) {
    if (!meetsNeedFilter(winery.needs, needs)) continue;
    if (items.length === limit) return { items, nextCursor: cursorAfter(last!) };
    items.push(winery);
    last = position;
  }
  return { items };
}

export async function countManaged(db: Database, caller: UserProfile): Promise<ManagedCounts> {
  const wineries: ManagedWinery[] = [];
  for await (const [winery] of walk(db, managedBy(db, caller))) wineries.push(winery);
  const importedDrafts = await managedBy(db, caller).select('id').where(isImportedDraft).execute();
  return { needs: countNeeds(wineries), importedDrafts: importedDrafts.length };
}

/** Publishes drafts only; a hidden winery stays hidden. */
export async function publishMany(
  services: Services,
  selection: BulkPublish,
): Promise<{ published: number }> {
  if ('ids' in selection && selection.ids.length === 0) return { published: 0 };
  return write(services, async ({ db, touch }) => {
    const rows = await db
      .updateTable('wineries')
      .set({ status: 'published', takenDownAt: null })
      .where((row) =>
        'ids' in selection ? row('id', 'in', selection.ids).and(isDraft(row)) : isImportedDraft(row),
      )
      .returning('id')
      .execute();
    for (const { id } of rows) touch(id);
    return { published: rows.length };
  });
}
