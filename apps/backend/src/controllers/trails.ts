import { keepUnseenStops } from '@winery-guide/rules';
import { LIMITS, type Trail, type trailInputSchema, type UserProfile } from '@winery-guide/schemas';
import type * as z from 'zod';
import { nextVersion, stamp, write } from '../database/write';
import { found, invalid, notFound } from '../refusal';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { exists, idToCreate } from './retries';
import { getTrail, storedTrails, type StoredStop } from './trail-views';

type TrailFields = z.output<typeof trailInputSchema>;

async function publishedAmong(db: Database, stops: StoredStop[]): Promise<Set<string>> {
  if (stops.length === 0) return new Set();
  const rows = await db
    .selectFrom('wineries')
    .select('id')
    .where(
      'id',
      'in',
      stops.map(({ wineryId }) => wineryId),
    )
    .where('status', '=', 'published')
    .where('hidden', '=', 0)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

async function saveStops(
  db: Database,
  trailId: string,
  stored: StoredStop[],
  edit: TrailFields,
): Promise<void> {
  const published = await publishedAmong(db, [...stored, ...edit.stops]);
  const stranger = edit.stops.findIndex(
    ({ wineryId }) => !published.has(wineryId) && !stored.some((stop) => stop.wineryId === wineryId),
  );
  if (stranger >= 0) throw invalid('stops', `Stop ${stranger + 1} is not a published winery`);

  const stops = keepUnseenStops(
    stored,
    edit.stops,
    ({ wineryId }) => !published.has(wineryId) && !edit.removedWineryIds?.includes(wineryId),
  );
  if (stops.length > LIMITS.stopsPerTrail) {
    throw invalid('stops', `At most ${LIMITS.stopsPerTrail} stops, counting those that visitors cannot see`);
  }
  await db.deleteFrom('stops').where('trailId', '=', trailId).execute();
  const rows = stops.map((stop, position) => ({ ...stop, trailId, position }));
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
    if (await exists(db, 'trails', id)) return undefined;
    await db.insertInto('trails').values({ id, name, description, status, updatedAt: stamp() }).execute();
    await saveStops(db, id, [], fields);
    return getTrail(db, admin, id);
  });
  return created ?? updateTrail(services, admin, id, fields);
}

export function updateTrail(
  services: Services,
  admin: UserProfile,
  id: string,
  fields: TrailFields,
): Promise<Trail> {
  const { name, description, status } = fields;
  return write(services, async ({ db }) => {
    const stored = found((await storedTrails(db, id))[0], 'Trail');
    const updatedAt = nextVersion(stored, fields.updatedAt);
    await db
      .updateTable('trails')
      .set({ name, description, status, updatedAt })
      .where('id', '=', id)
      .execute();
    await saveStops(db, id, stored.stops, fields);
    return getTrail(db, admin, id);
  });
}

export function deleteTrail(services: Services, id: string): Promise<void> {
  return write(services, async ({ db }) => {
    found(await db.deleteFrom('trails').where('id', '=', id).returning('id').executeTakeFirst(), 'Trail');
  });
}

/** Staff reach only a stop that they can see. The trail's version moves, so an open editor cannot undo it. */
export function setStopNote(
  services: Services,
  caller: UserProfile,
  trailId: string,
  { wineryId, offeringNote }: StoredStop,
): Promise<Trail> {
  return write(services, async ({ db }) => {
    const trail = await getTrail(db, caller, trailId);
    const stop = trail.stops.find((candidate) => candidate.wineryId === wineryId);
    if (!stop) throw notFound('Stop');
    stop.offeringNote = offeringNote;
    trail.updatedAt = stamp(trail.updatedAt);
    await db
      .updateTable('stops')
      .set({ offeringNote })
      .where((row) => row.and({ trailId, wineryId }))
      .execute();
    await db.updateTable('trails').set({ updatedAt: trail.updatedAt }).where('id', '=', trailId).execute();
    return trail;
  });
}
