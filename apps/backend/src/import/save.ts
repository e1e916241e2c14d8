import { sectionSchemas, type WineryStatus } from '@winery-guide/schemas';
import { inBatches } from '../database/batches';
import { flag, type Database, type Tables } from '../database/tables';
import { insertWineries, newRecordRow, profileColumns, type PlacedProfile } from '../database/winery-rows';
import { stamp, type Writing } from '../database/write';
import { timezoneAt } from '../geocoding';
import type { Baselines } from './update/marks';
import type { RoomChanges } from './update/rooms';
import type { WineryChanges } from './update/winery';

export interface Addition extends PlacedProfile {
  id: string;
  importKey: string;
  email?: string;
  /** Where its row gives one. It is published only if the import publishes. */
  status?: WineryStatus;
  rooms: RoomChanges['added'];
  baselines: Baselines;
}

export interface Update extends WineryChanges {
  importKey: string | undefined;
}

async function remember(
  db: Database,
  rows: { id: string; baselines: Baselines; staysDraft: boolean }[],
): Promise<void> {
  await db
    .insertInto('imports')
    .values(
      rows.map((row) => ({
        wineryId: row.id,
        baselines: JSON.stringify(row.baselines),
        staysDraft: flag(row.staysDraft),
      })),
    )
    .onConflict((existing) =>
      existing.column('wineryId').doUpdateSet(({ ref }) => ({
        baselines: ref('excluded.baselines'),
        staysDraft: ref('excluded.staysDraft'),
      })),
    )
    .execute();
}

async function insertAll<T extends 'records' | 'contacts'>(
  db: Database,
  table: T,
  rows: Tables[T][],
): Promise<void> {
  for (const batch of inBatches(rows))
    await db.insertInto<'records' | 'contacts'>(table).values(batch).execute();
}

function roomRows(wineryId: string, rooms: RoomChanges['added'], firstPosition: number): Tables['records'][] {
  return rooms.map(({ id, ...room }, index) => ({
    ...newRecordRow(wineryId, 'rooms', room, firstPosition + index),
    id,
  }));
}

/** One batch of new wineries. */
export async function saveAdditions(
  writing: Writing,
  additions: Addition[],
  publish: boolean,
): Promise<void> {
  const { db } = writing;
  const wineries = additions.map((addition) => {
    const staysDraft = (addition.status ?? 'published') !== 'published';
    const status = publish && !staysDraft ? ('published' as const) : ('draft' as const);
    // The rooms go in below, under the ids that the baselines name.
    return { ...addition, rooms: [], staysDraft, status };
  });
  await insertWineries(writing, wineries);
  await insertAll(
    db,
    'records',
    additions.flatMap(({ id, rooms }) => roomRows(id, rooms, 0)),
  );
  await insertAll(
    db,
    'contacts',
    additions.flatMap(({ id, email }) => (email ? { wineryId: id, email } : [])),
  );
  await remember(db, wineries);
  const hidden = additions.flatMap(({ id, status }) => (status === 'hidden' ? id : []));
  if (hidden.length > 0)
    await db.updateTable('wineries').set({ hidden: 1 }).where('id', 'in', hidden).execute();
}

async function saveRooms(db: Database, wineryId: string, { added, merges }: RoomChanges): Promise<void> {
  for (const { merged } of merges.filter(({ changed }) => changed.size > 0)) {
    const fields = JSON.stringify(sectionSchemas.rooms.parse(merged));
    await db
      .updateTable('records')
      .set({ fields, updatedAt: stamp(merged.updatedAt) })
      .where('id', '=', merged.id)
      .execute();
  }
  if (added.length === 0) return;
  const { last } = await db
    .selectFrom('records')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where((record) => record.and({ wineryId, section: 'rooms' }))
    .executeTakeFirstOrThrow();
  await insertAll(db, 'records', roomRows(wineryId, added, (last ?? -1) + 1));
}

async function saveUpdate({ db, touch }: Writing, { profile, rooms, importKey }: Update): Promise<void> {
  const { merged, changed } = profile;
  const { id, status, email } = merged;
  const timezone = changed.has('pin') ? timezoneAt(merged) : merged.timezone;
  const hoursChange = rooms.added.length > 0 || rooms.merges.some((room) => room.changed.has('hours'));
  const shown = status === 'hidden' ? {} : { status, takenDownAt: status === 'draft' ? stamp() : null };
  await db
    .updateTable('wineries')
    .set({
      ...profileColumns({ ...merged, timezone }),
      ...(changed.has('status') && { ...shown, hidden: flag(status === 'hidden') }),
      // They are no longer the hours that the winery confirmed.
      ...(hoursChange && { hoursConfirmedAt: null }),
      importKey,
      updatedAt: changed.size > 0 ? stamp(merged.updatedAt) : undefined,
    })
    .where('id', '=', id)
    .execute();
  if (changed.has('email')) {
    await db.deleteFrom('contacts').where('wineryId', '=', id).execute();
    await insertAll(db, 'contacts', email ? [{ wineryId: id, email }] : []);
  }
  await saveRooms(db, id, rooms);
  touch(id);
}

/** One batch of wineries that are in the guide. */
export async function saveUpdates(writing: Writing, updates: Update[]): Promise<void> {
  for (const update of updates) if (update.isChanged) await saveUpdate(writing, update);
  await remember(
    writing.db,
    updates.map((update) => ({ ...update, id: update.profile.merged.id })),
  );
}
