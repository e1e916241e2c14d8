import { polygonArea } from 'd3-polygon';
import { clipPolygon, clipPolyline, type BoundingBox } from 'lineclip';
import simplify from 'simplify-js';
import { EXTENT, MAX_ZOOM, runsOf, type Spot, type TileId } from './frame';

/** Shapes run this far past a tile's edge, so that no seam shows. */
export const BUFFER = 128;
const FRAME: BoundingBox = [-BUFFER, -BUFFER, EXTENT + BUFFER, EXTENT + BUFFER];

export type Tags = Record<string, string | number | boolean>;

/** As vt-pbf takes it: 2 is lines, and 3 is outlines, each followed by its holes. */
export interface Shape {
  type: 2 | 3;
  geometry: Spot[][];
  tags: Tags;
}

/** A third of a pixel, but for the tiles that are enlarged. */
const toleranceOf = ({ z }: TileId): number => (z < MAX_ZOOM ? 5 : 0.7);

function plain(spots: Spot[], tile: TileId): Spot[] {
  const points = spots.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceOf(tile)).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

/** The parts of a line that lie in a tile. */
export function cutLine(line: Spot[], tile: TileId): Spot[][] {
  return clipPolyline(line, FRAME).map((part) => plain(part, tile));
}

/** An encoded outline with only the points that make a difference to a tile. */
export function outlineOf(line: string, tile: TileId): Spot[] {
  const isAside = (run: Spot[], axis: 0 | 1): boolean =>
    run.every((spot) => spot[axis] < -BUFFER) || run.every((spot) => spot[axis] > EXTENT + BUFFER);
  return Array.from(runsOf(line, tile), (run) =>
    isAside(run, 0) || isAside(run, 1) ? [run[0]!, run.at(-1)!] : plain(run, tile),
  ).flat();
}

function cutRing(ring: Spot[], tile: TileId, isHole: boolean): Spot[] | undefined {
  const cut = plain(clipPolygon(ring, FRAME), tile);
  const area = polygonArea(cut);
  if (Math.abs(area) < (4 * toleranceOf(tile)) ** 2) return undefined;
  cut.push(cut[0]!);
  // A vector tile tells a hole by its running anticlockwise.
  return area > 0 === isHole ? cut : cut.reverse();
}

/** What can be seen in a tile of an outline and its holes, which are read one at a time. */
export function cutArea<Ring>(
  rings: Ring[],
  read: (ring: Ring) => Spot[],
  tile: TileId,
  tags: Tags = {},
): Shape[] {
  const outline = cutRing(read(rings[0]!), tile, false);
  if (!outline) return [];
  const holes = rings.slice(1).map((ring) => cutRing(read(ring), tile, true));
  return [{ type: 3, geometry: [outline, ...holes.filter((hole) => hole !== undefined)], tags }];
}
