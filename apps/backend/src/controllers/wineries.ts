import {
  decidesFateOf,
  HIDDEN_WINERY,
  isAdmin,
  isStale,
  STALE_EDIT,
  versionUnderEdit,
  wineryVersion,
} from '@winery-guide/rules';
import type { UserProfile, Winery } from '@winery-guide/schemas';
import { stamp, write } from '../database/write';
import { rememberDeleted } from '../import/known';
import { conflict, notAllowed } from '../refusal';
import type { Database, WineryRow } from '../database/tables';
import type { Services } from '../services';
import { setWineryPhotos } from './photos';
import { withPin, type WineryFields } from './pin-placement';
import { exists, idToCreate } from './retries';
import { loadProfile, statusOf, wineryRow } from '../database/winery-content';
import { insertWineries, profileColumns } from '../database/winery-rows';

const STATUS_CHANGES = {
  publish: () => ({ status: 'published', hidden: 0, takenDownAt: null }),
  unpublish: () => ({ status: 'draft', hidden: 0, takenDownAt: stamp() }),
  hide: () => ({ hidden: 1 }),
  unhide: () => ({ hidden: 0 }),
} satisfies Record<string, () => Partial<WineryRow>>;
export type StatusChange = keyof typeof STATUS_CHANGES;

export async function createWinery(
  services: Services,
  caller: UserProfile,
  fields: WineryFields,
): Promise<Winery> {
  const profile = await withPin(services, fields);
  const id = idToCreate(fields.clientId, caller.id, 'wineries');
  const created = await write(services, async (writing) => {
    const { db } = writing;
    if (await exists(db, 'wineries', id)) return undefined;
    await insertWineries(writing, [{ ...profile, id, status: 'draft' }]);
    if (!isAdmin(caller)) await db.insertInto('staff').values({ userId: caller.id, wineryId: id }).execute();
    if (fields.photoIds) await setWineryPhotos(db, caller, id, fields.photoIds);
    return loadProfile(db, id);
  });
  if (created) return created;

  // Whoever made it may have been taken off its staff since.
  const post = services.db
    .selectFrom('staff')
    .select('userId')
    .where((row) => row.and({ userId: caller.id, wineryId: id }));
  if (!isAdmin(caller) && !(await post.executeTakeFirst())) throw notAllowed();
  return updateWinery(services, caller, id, fields);
}

export async function updateWinery(
  services: Services,
  caller: UserProfile,
  id: string,
  fields: WineryFields,
): Promise<Winery> {
  // Geocoding may be slow, so it is done before taking a turn to write, and again if another edit got in.
  const seen = await wineryRow(services.db, id);
  const columns = profileColumns(await withPin(services, fields, seen));
  const saved = await write(services, async ({ db, touch }) => {
    const stored = await wineryRow(db, id);
    if (isStale(fields.updatedAt, versionUnderEdit(stored, fields))) throw conflict(STALE_EDIT);
    if (stored.updatedAt !== seen.updatedAt) return undefined;
    await db
      .updateTable('wineries')
      .set({ ...columns, updatedAt: stamp(wineryVersion(stored)) })
      .where('id', '=', id)
      .execute();
    if (fields.photoIds) await setWineryPhotos(db, caller, id, fields.photoIds);
    touch(id);
    return loadProfile(db, id);
  });
  return saved ?? updateWinery(services, caller, id, fields);
}

async function wineryToDecide(db: Database, caller: UserProfile, id: string): Promise<WineryRow> {
  const row = await wineryRow(db, id);
  if (!decidesFateOf(caller, statusOf(row))) throw notAllowed(HIDDEN_WINERY);
  return row;
}

export function deleteWinery(services: Services, id: string, caller: UserProfile): Promise<void> {
  return write(services, async ({ db, touch }) => {
    await rememberDeleted(db, await wineryToDecide(db, caller, id));
    await db.deleteFrom('wineries').where('id', '=', id).execute();
    touch(id);
  });
}

/** Leaves `updatedAt` alone: an open profile form holds nothing that this changes. */
export function changeStatus(
  services: Services,
  caller: UserProfile,
  id: string,
  change: StatusChange,
): Promise<Winery> {
  return write(services, async ({ db, touch }) => {
    await wineryToDecide(db, caller, id);
    await db.updateTable('wineries').set(STATUS_CHANGES[change]()).where('id', '=', id).execute();
    touch(id);
    return loadProfile(db, id);
  });
}
