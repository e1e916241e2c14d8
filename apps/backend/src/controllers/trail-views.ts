import { asVisitorsSeeIt, summarize, visibleTrails } from '@winery-guide/rules';
import type { Page, Trail, TrailListing, WineryStatus, WinerySummary } from '@winery-guide/schemas';
import { found } from '../refusal';
import type { Database, TrailRow } from '../database/tables';
import type { Services } from '../services';
import { isAdmin, type Caller } from '@winery-guide/rules';
import { loadWineries } from '../database/winery-content';
import { withOpening } from './winery-views';

export interface StoredStop {
  wineryId: string;
  offeringNote: string;
}
export type StoredTrail = TrailRow & { stops: StoredStop[] };
type Shown<W> = TrailRow & { stops: (StoredStop & { order: number; winery: W })[] };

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
  return [...trails.values()].sort((a, b) => a.name.localeCompare(b.name, 'en') || a.id.localeCompare(b.id));
}

function shownTo<W extends { status: WineryStatus }>(
  caller: Caller,
  trails: StoredTrail[],
  wineryOf: (id: string) => W | undefined,
): Shown<W>[] {
  const filled = trails.map((trail) => ({
    ...trail,
    stops: trail.stops
      .flatMap((stop) => {
        const winery = wineryOf(stop.wineryId);
        return winery ? [{ ...stop, winery }] : [];
      })
      .map((stop, index) => ({ ...stop, order: index + 1 })),
  }));
  return isAdmin(caller) ? filled : visibleTrails(filled);
}

export async function listTrails(
  { db, catalog }: Services,
  caller: Caller,
  wineryId?: string,
): Promise<Page<TrailListing>> {
  const now = Date.now();
  const published = catalog.current();
  const hasWinery = ({ stops }: StoredTrail): boolean =>
    !wineryId || stops.some((stop) => stop.wineryId === wineryId);
  const trails = (await storedTrails(db)).filter(hasWinery);

  const unpublishedIds = trails
    .flatMap(({ stops }) => stops.map((stop) => stop.wineryId))
    .filter((id) => !published.get(id));
  const unpublished = await loadWineries(db, isAdmin(caller) ? [...new Set(unpublishedIds)] : []);
  const summaryOf = (id: string): WinerySummary | undefined => {
    const winery = unpublished.get(id);
    return winery ? summarize(winery, now) : published.get(id)?.summary(now);
  };
  // Filtered again, so that a stop which the caller cannot see does not give itself away.
  return { items: shownTo(caller, trails, summaryOf).filter(hasWinery) };
}

export async function getTrail(db: Database, caller: Caller, id: string): Promise<Trail> {
  const now = Date.now();
  const trail = found((await storedTrails(db, id))[0], 'Trail');
  const wineries = await loadWineries(
    db,
    trail.stops.map((stop) => stop.wineryId),
  );
  const [shown] = shownTo(caller, [trail], (wineryId) => {
    const winery = wineries.get(wineryId);
    return winery && withOpening(asVisitorsSeeIt(winery, now), now);
  });
  return found(shown, 'Trail');
}
