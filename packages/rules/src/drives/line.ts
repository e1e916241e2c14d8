import polyline from '@mapbox/polyline';
import type { DriveLines, Drives, Point } from '@winery-guide/schemas';
import { driveBetween } from './drive';

export function encodeLine(points: readonly Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(line: string): Point[] {
  return polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
}

function lineAt({ stretches, trees }: DriveLines, from: number, to: number): Point[] {
  const arrivals = new Map<number, { start: number; line: string; backwards: boolean }>();
  for (const index of trees[from]!) {
    const backwards = index < 0;
    const [first, second, line] = stretches[backwards ? -1 - index : index]!;
    arrivals.set(backwards ? first : second, { start: backwards ? second : first, line, backwards });
  }

  const pieces: Point[][] = [];
  for (let step = arrivals.get(trees.length + to); step; step = arrivals.get(step.start))
    pieces.unshift(step.backwards ? decodeLine(step.line).reverse() : decodeLine(step.line));
  return pieces.flatMap((piece, index) => piece.slice(index > 0 ? 1 : 0));
}

/** The way from one pin to the other, if the table has lines and knows the drive. */
export function driveLine(drives: Drives, fromId: string, toId: string): Point[] | undefined {
  const { lines, points, wineryIds } = drives;
  if (!lines || driveBetween(drives, fromId, toId)?.minutes == null) return undefined;
  const [from, to] = [wineryIds.indexOf(fromId), wineryIds.indexOf(toId)];
  const line = lineAt(lines, from, to);
  return line.length > 0 ? line : [points[from]!, points[to]!];
}
