import type { Database, TrailRow } from './tables';

export interface StoredStop {
  wineryId: string;
  offeringNote: string;
}
export type StoredTrail = TrailRow & { stops: StoredStop[] };

/** One query, so that a trail is never read half saved. */
export async function storedTrails(db: Database, id?: string): Promise<StoredTrail[]> {
  const rows = await db
    .selectFrom('trails')
    .leftJoin('stops', 'stops.trailId', 'trails.id')
    .selectAll('trails')
    .select(['wineryId', 'offeringNote'])
    .$if(id !== undefined, (query) => query.where('id', '=', id!))
    .orderBy('position')
    .execute();
  const trails = new Map<string, StoredTrail>();
  for (const { wineryId, offeringNote, ...row } of rows) {
    if (!trails.has(row.id)) trails.set(row.id, { ...row, stops: [] });
    if (wineryId) trails.get(row.id)!.stops.push({ wineryId, offeringNote: offeringNote ?? '' });
  }
  return [...trails.values()];
}
