import { isAdmin, stopsAfterEdit } from '@winery-guide/rules';
import type { Trail, trailInputSchema, UserProfile } from '@winery-guide/schemas';
import type * as z from 'zod';
import { storedTrails, type StoredStop } from '../database/trail-rows';
import { loadWineries } from '../database/winery-content';
import { nextVersion, stamp, write } from '../database/write';
import { found, invalid, notFound } from '../refusal';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { exists, idToCreate } from './retries';
import { getTrail } from './trail-views';

type TrailFields = z.output<typeof trailInputSchema>;

async function saveStops(
  db: Database,
  trailId: string,
  stored: StoredStop[],
  edit: TrailFields,
): Promise<void> {
  const ids = [...stored, ...edit.stops].map(({ wineryId }) => wineryId);
  const edited = stopsAfterEdit(stored, edit, await loadWineries(db, ids, []));
  if (edited.fault !== undefined) throw invalid('stops', edited.fault);
  await db.deleteFrom('stops').where('trailId', '=', trailId).execute();
  const rows = edited.stops.map((stop, position) => ({ ...stop, trailId, position }));
  if (rows.length > 0) await db.insertInto('stops').values(rows).execute();
}

export async function createTrail(
  services: Services,
  admin: UserProfile,
  fields: TrailFields,
): Promise<Trail> {
  const { name, description, status } = fields;
  const id = idToCreate(fields.clientId, admin.id, 'trails');
  const created = await write(services, async ({ db }) => {
    if (await exists(db, 'trails', id)) return false;
    await db.insertInto('trails').values({ id, name, description, status, updatedAt: stamp() }).execute();
    await saveStops(db, id, [], fields);
    return true;
  });
  return created ? getTrail(services, admin, id) : updateTrail(services, admin, id, fields);
}

export async function updateTrail(
  services: Services,
  admin: UserProfile,
  id: string,
  fields: TrailFields,
): Promise<Trail> {
  const { name, description, status } = fields;
  await write(services, async ({ db }) => {
    const stored = found((await storedTrails(db, id))[0], 'Trail');
    const updatedAt = nextVersion(stored, fields.updatedAt);
    await db
      .updateTable('trails')
      .set({ name, description, status, updatedAt })
      .where('id', '=', id)
      .execute();
    await saveStops(db, id, stored.stops, fields);
  });
  return getTrail(services, admin, id);
}

export function deleteTrail(services: Services, id: string): Promise<void> {
  return write(services, async ({ db }) => {
    found(await db.deleteFrom('trails').where('id', '=', id).returning('id').executeTakeFirst(), 'Trail');
  });
}

/** Staff reach no draft trail. The trail's version moves, so an open editor cannot undo it. */
export async function setStopNote(
  services: Services,
  caller: UserProfile,
  trailId: string,
  { wineryId, offeringNote }: StoredStop,
): Promise<Trail> {
  await write(services, async ({ db }) => {
    const [trail] = await storedTrails(db, trailId);
    if (!trail || (trail.status === 'draft' && !isAdmin(caller))) throw notFound('Trail');
    if (!trail.stops.some((stop) => stop.wineryId === wineryId)) throw notFound('Stop');
    await db
      .updateTable('stops')
      .set({ offeringNote })
      .where((row) => row.and({ trailId, wineryId }))
      .execute();
    await db
      .updateTable('trails')
      .set({ updatedAt: stamp(trail.updatedAt) })
      .where('id', '=', trailId)
      .execute();
  });
  return getTrail(services, caller, trailId, wineryId);
}
