import { RADIANS } from '@winery-guide/rules/distance';
import type { Point } from '@winery-guide/schemas';
import simplify from 'simplify-js';
import { KM_A_DEGREE } from './box';

/** A place on a line. `along` is the index of the point before it, plus the share of the way to the next. */
export interface Foot {
  point: Point;
  along: number;
}

export function between(a: Point, b: Point, share: number): Point {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

/** Positive where `point` lies to the left of the line from `a` through `b`. */
export function sideOf(a: Point, b: Point, point: Point): number {
  return (b.lng - a.lng) * (point.lat - a.lat) - (b.lat - a.lat) * (point.lng - a.lng);
}

/** The share of the way from `a` to `b` at which that segment crosses the one from `c` to `d`. */
export function crossing(a: Point, b: Point, c: Point, d: Point): number | undefined {
  if (sideOf(a, b, c) > 0 === sideOf(a, b, d) > 0) return undefined;
  const before = sideOf(c, d, a);
  const after = sideOf(c, d, b);
  return before > 0 === after > 0 ? undefined : before / (before - after);
}

export function nearestOn(line: readonly Point[], from: Point): Foot & { km: number } {
  const narrowing = Math.cos(from.lat * RADIANS);
  let best = { squared: Infinity, index: 0, share: 0 };
  for (let index = 0; index < line.length - 1; index++) {
    const a = line[index]!;
    const b = line[index + 1]!;
    const x = (from.lng - a.lng) * narrowing;
    const y = from.lat - a.lat;
    const dx = (b.lng - a.lng) * narrowing;
    const dy = b.lat - a.lat;
    const share = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const squared = (x - dx * share) ** 2 + (y - dy * share) ** 2;
    if (squared < best.squared) best = { squared, index, share };
  }
  const { squared, index, share } = best;
  return {
    point: between(line[index]!, line[index + 1]!, share),
    along: index + share,
    km: Math.sqrt(squared) * KM_A_DEGREE,
  };
}

/** Each place where a line comes nearest to a point before it turns away. One round a lake has several. */
export function approachesOf(line: readonly Point[], from: Point): (Foot & { km: number })[] {
  return line
    .slice(1)
    .map((end, index) => {
      const foot = nearestOn([line[index]!, end], from);
      foot.along += index;
      return foot;
    })
    .filter(({ along }, index, feet) => {
      // A segment's end counts only if the next segment is nearest there too, and then once.
      if (along === index) return index === 0;
      return along < index + 1 || (feet[index + 1]?.along ?? along) === along;
    });
}

export function cutAt(line: readonly Point[], feet: readonly Foot[]): Point[][] {
  const ends = [
    { point: line[0]!, along: 0 },
    ...feet.toSorted((a, b) => a.along - b.along),
    { point: line.at(-1)!, along: line.length - 1 },
  ];
  return ends.slice(1).map((end, index) => {
    const start = ends[index]!;
    return [start.point, ...line.slice(Math.floor(start.along) + 1, Math.ceil(end.along)), end.point];
  });
}

/** Without the points that move the line by less than about `km`. */
export function simplified(line: readonly Point[], km: number): Point[] {
  const flat = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(flat, km / KM_A_DEGREE, true).map(({ x, y }) => ({ lat: y, lng: x }));
}

/** The same number for points that are the same to the metre. */
export function pointKey({ lat, lng }: Point): number {
  return Math.round(lat * 1e5) * 2 ** 26 + Math.round(lng * 1e5);
}
