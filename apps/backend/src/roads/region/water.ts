import { encodeLine } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import inPolygon from 'point-in-polygon-hao';
import type { TileMaker } from '../tiles/tile-maker';
import type { Tags } from './extract';

export function isWater(tags: Tags): boolean {
  return tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir';
}

const keyOf = ({ lat, lng }: Point): string => `${lat} ${lng}`;
const positionOf = ({ lat, lng }: Point): number[] => [lng, lat];
const isRing = (line: Point[]): boolean => line.length > 3 && keyOf(line[0]!) === keyOf(line.at(-1)!);

/** Joins lines end to end, whichever way each runs. Those that close no ring are dropped. */
function ringsOf(lines: Point[][]): Point[][] {
  const unused = new Set(lines);
  const byEnd = new Map<string, Point[][]>();
  for (const line of lines)
    for (const end of [line[0]!, line.at(-1)!].map(keyOf)) byEnd.set(end, [...(byEnd.get(end) ?? []), line]);

  const rings: Point[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isRing(ring)) {
      const end = keyOf(ring.at(-1)!);
      const next = byEnd.get(end)!.find((line) => unused.delete(line));
      if (!next) break;
      ring.push(...(keyOf(next[0]!) === end ? next : next.toReversed()).slice(1));
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

export function addWater(
  tiles: TileMaker,
  name: string | undefined,
  outer: Point[][],
  inner: Point[][],
): void {
  const islands = ringsOf(inner);
  for (const outline of ringsOf(outer)) {
    const polygon = [outline.map(positionOf)];
    const own = islands.filter(([point]) => inPolygon(positionOf(point!), polygon) !== false);
    tiles.add('water', { name, rings: [outline, ...own].map(encodeLine) }, outline);
  }
}
