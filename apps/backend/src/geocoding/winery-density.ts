import { distanceKm, meanPoint, RADIANS } from '@winery-guide/rules';
import { LIMITS, type Point } from '@winery-guide/schemas';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { boxAround, KM_A_DEGREE } from '../roads/tiles/box';
import { greatest } from './greatest';

const CLOSE_KM = 25;
const RECENT_POINTS = 5000;

export interface WineriesAround {
  close: number;
  /** Within Explore's reach. */
  nearby: number;
}

const cellOf = (lat: number, lng: number): number => Math.floor(lat) * 1000 + Math.floor(lng);

/** How many wineries lie around a point. */
export class WineryDensity {
  private readonly wineries: readonly Point[];
  private readonly tree: KDBush;
  /** Squares of one degree that hold a winery, or touch one that does. */
  private readonly cells = new Set<number>();
  private readonly recent = new LRUCache<string, WineriesAround, Point>({
    max: RECENT_POINTS,
    memoMethod: (_key, _stale, { context }) => this.count(context),
  });

  constructor(wineries: readonly Point[]) {
    this.wineries = wineries;
    this.tree = new KDBush(wineries.length);
    for (const { lat, lng } of wineries) this.tree.add(lng, lat);
    this.tree.finish();
    for (const cell of new Set(wineries.map(({ lat, lng }) => cellOf(lat, lng)))) {
      for (const north of [-1, 0, 1])
        for (const east of [-1, 0, 1]) this.cells.add(cell + cellOf(north, east));
    }
  }

  /** Rough, and quick enough to ask of thousands of towns. */
  readonly isInWineCountry = ({ lat, lng }: Point): boolean => this.cells.has(cellOf(lat, lng));

  around({ lat, lng }: Point): WineriesAround {
    return this.recent.memo(`${lat},${lng}`, { context: { lat, lng } });
  }

  /** On a flat map, which is as good as the globe over 100 km and several times quicker. */
  private count(point: Point): WineriesAround {
    const { west, south, east, north } = boxAround(point, LIMITS.nearbyKm);
    const narrowing = Math.cos(point.lat * RADIANS);
    const counts = { close: 0, nearby: 0 };
    for (const index of this.tree.range(west, south, east, north)) {
      const { lat, lng } = this.wineries[index]!;
      const km = KM_A_DEGREE * Math.sqrt((lat - point.lat) ** 2 + ((lng - point.lng) * narrowing) ** 2);
      if (km <= CLOSE_KM) counts.close++;
      if (km <= LIMITS.nearbyKm) counts.nearby++;
    }
    return counts;
  }
}

/** Where to look from to see a district's wineries: its middle, unless more are in reach of their densest part. */
export function viewpointOf(middle: Point, wineries: readonly Point[]): Point {
  const inReachOf = (from: Point): number =>
    wineries.filter((winery) => distanceKm(from, winery) <= LIMITS.nearbyKm).length;
  const cells = new Map<number, Point[]>();
  for (const winery of wineries) {
    const cell = cellOf(winery.lat, winery.lng);
    if (!cells.get(cell)?.push(winery)) cells.set(cell, [winery]);
  }
  const densest = greatest([...cells.values()], 3, ({ length }) => length).map(meanPoint);
  return greatest(
    [middle, ...densest].map((point) => ({ point, seen: inReachOf(point) })),
    1,
    ({ seen }) => seen,
  )[0]!.point;
}
