import polyline from '@mapbox/polyline';
import { RADIANS } from '@winery-guide/rules/distance';
import type { Box } from '../roads/tiles/box';

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 12;
/** Units across a tile. At `MAX_ZOOM`, one is about a metre. */
export const EXTENT = 8192;

/** In an encoded polyline, a character from `?` to `^` ends a number. */
const THOUSAND_POINTS = /(?:[_-~]*[?-^]){2,2000}/g;

type Degrees = [lat: number, lng: number];

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** In a tile's units, from its north-west corner. */
export type Spot = [x: number, y: number];

/** The same number for the same spot. */
export const keyOf = ([x, y]: Spot): number => Math.round(x * 64) * 2 ** 26 + Math.round(y * 64);

/** A tile's ground, and `margin` units more on each side. */
export function boxOfTile({ z, x, y }: TileId, margin: number): Box {
  const more = margin / EXTENT;
  const lngAt = (column: number): number => (column / 2 ** z) * 360 - 180;
  const latAt = (row: number): number => Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS;
  return {
    south: latAt(y + 1 + more),
    west: lngAt(x - more),
    north: latAt(y - more),
    east: lngAt(x + 1 + more),
  };
}

function spotAt([lat, lng]: Degrees, { z, x, y }: TileId): Spot {
  const south = 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
  return [((lng / 360 + 0.5) * (1 << z) - x) * EXTENT, (south * (1 << z) - y) * EXTENT];
}

/** An encoded polyline's points. */
export function spotsOf(line: string, tile: TileId): Spot[] {
  return polyline.decode(line).map((point) => spotAt(point, tile));
}

/** The same in runs that share their ends, since a Great Lake's outline is too large to hold whole. */
export function* runsOf(line: string, tile: TileId): Generator<Spot[]> {
  // Each point is written as a step from the one before.
  let start = '';
  for (const [steps] of line.matchAll(THOUSAND_POINTS)) {
    const points = polyline.decode(start + steps);
    start = polyline.encode(points.slice(-1));
    yield points.map((point) => spotAt(point, tile));
  }
}

/** The same place in another tile's units. */
export function moved([x, y]: Spot, from: TileId, to: TileId): Spot {
  const scale = 2 ** (to.z - from.z);
  return [(from.x * EXTENT + x) * scale - to.x * EXTENT, (from.y * EXTENT + y) * scale - to.y * EXTENT];
}

/** The tiles of another zoom that share a tile's ground. */
export function atZoom(tile: TileId, z: number): TileId[] {
  const scale = 2 ** (z - tile.z);
  const from = (start: number): number[] =>
    Array.from({ length: Math.ceil(scale) }, (_, step) => Math.floor(start * scale) + step);
  return from(tile.x).flatMap((x) => from(tile.y).map((y) => ({ z, x, y })));
}
