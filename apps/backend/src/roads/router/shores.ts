import { distanceKm } from '@winery-guide/rules/distance';
import { decodeLine } from '@winery-guide/rules/drives/line';
import type { Point } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { boxAround, boxOf, overlap, type Box } from '../tiles/box';
import { BoxIndex } from '../tiles/box-index';
import type { Shore } from '../tiles/features';
import { between, crossing, nearestOn, sideOf } from '../tiles/geometry';

const RUNS_DECODED = 1000;
/** So little of the bundle's water is more often a misdrawn shore than a lake. */
const FORDABLE_KM = 0.3;
/** The bundle's shores are seldom out by more. */
export const MISDRAWN_BY_KM = 2.5;

type Run = Shore & Box;

export interface Crossing {
  /** Of the way along the line. */
  share: number;
  kind: Shore['kind'];
  /** From the shore's left to its right. */
  inwards: boolean;
}

const lines = new LRUCache<Run, Point[]>({ max: RUNS_DECODED, memoMethod: ({ line }) => decodeLine(line) });

export function indexShores(shores: Shore[]): BoxIndex<Run> {
  return new BoxIndex(
    shores.map(({ kind, line }) => Object.assign(boxOf(decodeLine(line)), { kind, line })),
    (run) => run,
  );
}

function passesThrough(a: Point, b: Point, { south, west, north, east }: Box): boolean {
  const offCentre = sideOf(a, b, { lat: (south + north) / 2, lng: (west + east) / 2 });
  return (
    2 * Math.abs(offCentre) <=
    Math.abs(b.lng - a.lng) * (north - south) + Math.abs(b.lat - a.lat) * (east - west)
  );
}

/** The edges of water in some part of a map. */
export class Shores {
  private readonly tiles: (Box & { index: BoxIndex<Run> })[];

  constructor(tiles: (Box & { index: BoxIndex<Run> })[]) {
    this.tiles = tiles;
  }

  /** Of lakes and the sea. */
  linesNear(point: Point, km: number): Point[][] {
    return this.runsNear(point, km).flatMap((run) => (run.kind === 'river' ? [] : [lines.memo(run)]));
  }

  anyWithin(point: Point, km: number): boolean {
    return this.runsNear(point, km).some((run) => nearestOn(lines.memo(run), point).km <= km);
  }

  /** In order from `a`. */
  crossings(a: Point, b: Point): Crossing[] {
    const box = boxOf([a, b]);
    const found: Crossing[] = [];
    for (const tile of this.tiles) {
      if (!overlap(tile, box) || !passesThrough(a, b, tile)) continue;
      for (const run of tile.index.within(box)) {
        const line = passesThrough(a, b, run) ? lines.memo(run) : [];
        for (let index = 1; index < line.length; index++) {
          const share = crossing(a, b, line[index - 1]!, line[index]!);
          if (share !== undefined)
            found.push({ share, kind: run.kind, inwards: sideOf(line[index - 1]!, line[index]!, a) > 0 });
        }
      }
    }
    return found.sort((one, other) => one.share - other.share);
  }

  /** The line is drawn out at both ends, since a misdrawn river may run behind a place on its bank. */
  mayCrossRiver(a: Point, b: Point): boolean {
    const more = MISDRAWN_BY_KM / distanceKm(a, b);
    return this.crossings(between(a, b, -more), between(a, b, 1 + more)).some(({ kind }) => kind === 'river');
  }

  /** Those of lakes and the sea. */
  edgesBetween(a: Point, b: Point): Crossing[] {
    return this.crossings(a, b).filter(({ kind }) => kind !== 'river');
  }

  /** Whether a straight line from a place on land keeps off the bundle's lakes and sea. */
  isDry(a: Point, b: Point): boolean {
    const edges = this.edgesBetween(a, b);
    let wet = edges[0]?.inwards === false ? edges[0].share : 0;
    edges.forEach(({ share, inwards }, index) => {
      const next = edges[index + 1];
      // Where two lakes are drawn overlapping, leaving one is not yet land.
      if (inwards || next?.inwards === false) wet += (next?.share ?? 1) - share;
    });
    return wet * distanceKm(a, b) <= FORDABLE_KM;
  }

  private runsNear(point: Point, km: number): Run[] {
    const box = boxAround(point, km);
    return this.tiles.flatMap((tile) => (overlap(tile, box) ? tile.index.within(box) : []));
  }
}
