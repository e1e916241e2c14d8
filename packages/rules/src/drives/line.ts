import polyline from '@mapbox/polyline';
import type { DriveLines, Drives, Point } from '@winery-guide/schemas';
import { driveBetween } from './drive';

export function encodeLine(points: readonly Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(line: string): Point[] {
  return polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
}

/** The line of a known drive, by the indexes of its stops. */
export function lineAt(
  { stretches, trees }: DriveLines,
  points: Drives['points'],
  from: number,
  to: number,
): Point[] {
  const arrivals = new Map<number, { start: number; line: string; backwards: boolean }>();
  for (const index of trees[from]!) {
    const backwards = index < 0;
    const [first, second, line] = stretches[backwards ? -1 - index : index]!;
    arrivals.set(backwards ? first : second, { start: backwards ? second : first, line, backwards });
  }

  const pieces: Point[][] = [];
  for (let step = arrivals.get(trees.length + to); step; step = arrivals.get(step.start))
    pieces.unshift(step.backwards ? decodeLine(step.line).reverse() : decodeLine(step.line));
  if (pieces.length === 0) return [points[from]!, points[to]!];
  return pieces.flatMap((piece, index) => piece.slice(index > 0 ? 1 : 0));
}

/** The way from one pin to the other, if the table has lines and knows the drive. */
export function driveLine(drives: Drives, fromId: string, toId: string): Point[] | undefined {
  const { lines, points, wineryIds } = drives;
  if (!lines || driveBetween(drives, fromId, toId)?.minutes == null) return undefined;
  return lineAt(lines, points, wineryIds.indexOf(fromId), wineryIds.indexOf(toId));
}
