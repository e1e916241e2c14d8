import { distanceKm } from '@winery-guide/rules/distance';
import type { Point } from '@winery-guide/schemas';
import { KM_A_DEGREE } from '../tiles/box';
import { pointKey, sideOf } from '../tiles/geometry';
import { INLAND_KM } from './landing';
import type { Shores } from './shores';

export const CORNERS_WITHIN_KM = 60;
const MOST_CORNERS = 400;

/** Where water juts into the land. The shortest line round a lake bends only at such places. */
export interface Corner {
  tip: Point;
  /** The shore's points before and after the tip. */
  sides: [Point, Point];
  /** Just inland of the tip. */
  point: Point;
}

function cornerAt(before: Point, tip: Point, after: Point): Corner {
  const [arriving, leaving] = [
    Math.atan2(tip.lat - before.lat, tip.lng - before.lng),
    Math.atan2(after.lat - tip.lat, after.lng - tip.lng),
  ];
  const [north, east] = [Math.cos(arriving) + Math.cos(leaving), -Math.sin(arriving) - Math.sin(leaving)];
  const scale = INLAND_KM / KM_A_DEGREE / Math.hypot(north, east);
  return {
    tip,
    sides: [before, after],
    point: { lat: tip.lat + north * scale, lng: tip.lng + east * scale },
  };
}

/** The corners nearest to any of the places. */
export function cornersNear(places: readonly Point[], shores: Shores): Corner[] {
  const lines = [...new Set(places.flatMap((place) => shores.linesNear(place, CORNERS_WITHIN_KM)))];
  const following = new Map(lines.map((line) => [pointKey(line[0]!), line[1]!]));
  const corners: { corner: Corner; km: number }[] = [];
  for (const line of lines)
    for (let index = 1; index < line.length; index++) {
      const [before, tip] = [line[index - 1]!, line[index]!];
      const after = line[index + 1] ?? following.get(pointKey(tip));
      if (!after || sideOf(before, tip, after) >= 0) continue;
      const km = places.reduce((least, place) => Math.min(least, distanceKm(place, tip)), Infinity);
      if (km <= CORNERS_WITHIN_KM) corners.push({ corner: cornerAt(before, tip, after), km });
    }
  return corners
    .sort((a, b) => a.km - b.km)
    .slice(0, MOST_CORNERS)
    .map(({ corner }) => corner);
}

/** Whether a line from a place would graze the corner, and not run on into the water. */
export function grazes(from: Point, { tip, sides: [before, after] }: Corner): boolean {
  return sideOf(from, tip, before) * sideOf(from, tip, after) >= 0;
}
