import { foldText, isAdmin } from '@winery-guide/rules';
import {
  LIMITS,
  type BulkPublish,
  type ManagedQuery,
  type ManagedWinery,
  type Page,
  type UserProfile,
} from '@winery-guide/schemas';
import { sql } from 'kysely';
import { cursorAfter, nameCursor } from '../catalog/ordering';
import { write } from '../database/write';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { statusOf } from '../database/winery-content';

export async function listManaged(
  db: Database,
  caller: UserProfile,
  { q = '', status, cursor, limit = LIMITS.pageSize }: ManagedQuery,
): Promise<Page<ManagedWinery>> {
  let query = db
    .selectFrom('wineries')
    .select(['id', 'name', 'town', 'status', 'hidden', 'importKey', 'sortName']);
  if (!isAdmin(caller)) {
    query = query.where(
      'id',
      'in',
      db.selectFrom('staff').select('wineryId').where('userId', '=', caller.id),
    );
  }
  // Folded words hold only letters and digits, so none of them is a wildcard.
  for (const word of foldText(q).split(' ').filter(Boolean))
    query = query.where('searchText', 'like', `%${word}%`);
  if (status === 'hidden') query = query.where('hidden', '=', 1);
  else if (status) query = query.where('hidden', '=', 0).where('status', '=', status);
  if (cursor) {
    const after = nameCursor(cursor);
    query = query.where(sql<boolean>`("sortName", id) > (${after.sortName}, ${after.id})`);
  }

  const rows = await query
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit).map((row) => {
      const { id, name, town, importKey } = row;
      return { id, name, town, status: statusOf(row), imported: importKey !== null };
    }),
    nextCursor: rows.length > limit ? cursorAfter(rows[limit - 1]!) : undefined,
  };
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
      .set({ status: 'published' })
      .where('status', '=', 'draft')
      .where('hidden', '=', 0)
      .where((row) =>
        'ids' in selection ? row('id', 'in', selection.ids) : row('importKey', 'is not', null),
      )
      .returning('id')
      .execute();
    for (const { id } of rows) touch(id);
    return { published: rows.length };
  });
}
