import {
  asVisitorsSeeIt,
  manages,
  summarize,
  trailsShownTo,
  withVisibleStops,
  type Caller,
} from '@winery-guide/rules';
import {
  LIMITS,
  type Page,
  type Trail,
  type TrailListing,
  type TrailQuery,
  type WinerySummary,
} from '@winery-guide/schemas';
import { byName, cursorAfter, indexAfter, nameCursor, type Named } from '../catalog/ordering';
import { sortNameOf } from '../database/sort-name';
import type { TrailRow } from '../database/tables';
import { storedTrails, type StoredStop, type StoredTrail } from '../database/trail-rows';
import { loadWineries, wineriesThatFit } from '../database/winery-content';
import { found } from '../refusal';
import type { Services } from '../services';
import { withOpening } from './winery-views';

type Joined<W> = TrailRow & { stops: (StoredStop & { order: number; winery: W })[] };
type Pin = Pick<WinerySummary, 'id' | 'lat' | 'lng' | 'status'>;

function joined<W>(trail: StoredTrail, wineryOf: (id: string) => W | undefined): Joined<W> {
  const stops = trail.stops.flatMap((stop) => {
    const winery = wineryOf(stop.wineryId);
    return winery ? [{ ...stop, winery }] : [];
  });
  return { ...trail, stops: stops.map((stop, index) => ({ ...stop, order: index + 1 })) };
}

const pinsOf = (trail: Joined<Pin>): Pin[] => withVisibleStops(trail).stops.map(({ winery }) => winery);

/** A trail's stops and hours are worth having without its drives. */
function ifRoadsAnswer<T>({ log }: Services, asked: Promise<T>): Promise<T | undefined> {
  return asked.catch((fault: unknown) => void log.warn({ fault }, 'A trail was sent without its drives'));
}

async function withSummaries(
  { db, catalog }: Services,
  caller: Caller,
  trail: StoredTrail,
): Promise<Joined<WinerySummary>> {
  const now = Date.now();
  const published = catalog.current();
  const otherIds = trail.stops
    .map(({ wineryId }) => wineryId)
    .filter((id) => !published.get(id) && manages(caller, id));
  const others = await loadWineries(db, otherIds);
  return joined(trail, (id) =>
    others.has(id) ? summarize(others.get(id)!, now) : published.get(id)?.summary(now),
  );
}

export async function listTrails(
  services: Services,
  caller: Caller,
  { wineryId, cursor, limit = LIMITS.largestPage }: TrailQuery,
): Promise<Page<TrailListing>> {
  const hasWinery = ({ stops }: StoredTrail): boolean =>
    !wineryId || stops.some((stop) => stop.wineryId === wineryId);
  const named = ({ id, name }: TrailRow): Named => ({ id, sortName: sortNameOf(name) });
  const sorted = (await storedTrails(services.db))
    .filter(hasWinery)
    .map((trail) => ({ ...named(trail), trail }))
    .sort(byName);

  const items: TrailListing[] = [];
  let bytes = 0;
  for (const { trail } of sorted.slice(cursor ? indexAfter(sorted, nameCursor(cursor)) : 0)) {
    const whole = await withSummaries(services, caller, trail);
    // Filtered again, so that a stop which the caller cannot see does not give itself away.
    const [shown] = trailsShownTo(caller, [whole], wineryId).filter(hasWinery);
    if (!shown) continue;
    if (items.length === limit || bytes >= LIMITS.pageBytes)
      return { items, nextCursor: cursorAfter(named(items.at(-1)!)) };
    items.push({ ...shown, course: await ifRoadsAnswer(services, services.roads.along(pinsOf(shown))) });
    bytes += JSON.stringify(shown).length;
  }
  return { items };
}

export async function getTrail(
  services: Services,
  caller: Caller,
  id: string,
  askedAbout?: string,
): Promise<Trail> {
  const { db, roads } = services;
  const now = Date.now();
  const trail = found((await storedTrails(db, id))[0], 'Trail');
  const ids = trail.stops.map((stop) => stop.wineryId);
  const whole = await loadWineries(db, await wineriesThatFit(db, ids, LIMITS.trailRecordBytes));
  const abridged = await loadWineries(
    db,
    ids.filter((wineryId) => !whole.has(wineryId)),
    ['rooms'],
  );
  const filled = joined(trail, (wineryId) => {
    const winery = whole.get(wineryId) ?? abridged.get(wineryId);
    return winery && withOpening(asVisitorsSeeIt(winery, now), now);
  });
  const shown = found(trailsShownTo(caller, [filled], askedAbout)[0], 'Trail');
  return {
    ...shown,
    stops: shown.stops.map((stop) => (abridged.has(stop.wineryId) ? { ...stop, abridged: true } : stop)),
    drives: await ifRoadsAnswer(services, roads.between(pinsOf(shown))),
  };
}
