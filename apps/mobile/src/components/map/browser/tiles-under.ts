import type { Point, TileIndex } from '@winery-guide/schemas';
import { cameraFitting, toPixel, WORLD_SIZE, type Size } from '../projection';
import { groundSources, type GroundSource, type GroundTile } from './sources';

export const MOST_TILES = 300;
/** No map is smaller, so no trail opens further out than it fits this. */
const SMALLEST_MAP = { width: 320, height: 160 };
const WHOLE_WORLD = [-180, -90, 180, 90] as const;

/** The tiles of a source that a window centred on each point shows at a zoom. */
function* seenFrom(
  points: readonly Point[],
  source: GroundSource,
  zoom: number,
  window: Size,
): Generator<string> {
  const z = Math.min(zoom, source.maxzoom);
  const tileOf = (pixel: number): number =>
    Math.min(2 ** z - 1, Math.floor((pixel / (WORLD_SIZE * 2 ** zoom) + 0.5) * 2 ** z));
  const [west, south, east, north] = source.bounds ?? WHOLE_WORLD;
  const first = toPixel({ lat: north, lng: west }, zoom);
  const last = toPixel({ lat: south, lng: east }, zoom);
  for (const point of points) {
    const centre = toPixel(point, zoom);
    const span = (axis: 'x' | 'y', length: number): [number, number] => [
      tileOf(Math.max(first[axis], centre[axis] - length / 2)),
      tileOf(Math.min(last[axis], centre[axis] + length / 2)),
    ];
    const [left, right] = span('x', window.width);
    const [top, bottom] = span('y', window.height);
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield `${z}/${x}/${y}`;
  }
}

/** The ground around a route, from the view of the whole of it inwards. A long route goes without the closest. */
export function tilesUnder(
  route: readonly Point[],
  index: TileIndex | undefined,
  window: Size,
): GroundTile[] {
  const sources = Object.values(groundSources(index));
  const furthest = Math.max(0, Math.floor(cameraFitting(route, SMALLEST_MAP).zoom));
  const closest = Math.max(furthest, ...sources.map(({ maxzoom }) => maxzoom));
  const tiles = new Map<string, GroundTile>();
  for (let zoom = furthest; zoom <= closest && tiles.size < MOST_TILES; zoom++)
    for (const source of sources.filter(({ minzoom }) => minzoom <= zoom))
      for (const place of seenFrom(route, source, zoom, window))
        tiles.set(`${place} ${source.version}`, { place, version: source.version });
  return [...tiles.values()].slice(0, MOST_TILES);
}
