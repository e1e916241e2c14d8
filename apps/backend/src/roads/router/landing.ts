import { distanceKm } from '@winery-guide/rules/distance';
import type { Point } from '@winery-guide/schemas';
import { between, nearestOn } from '../tiles/geometry';
import { MISDRAWN_BY_KM, type Shores } from './shores';

/** Farther than this from any shore, a pin is inland or on an island too small for the map. */
const SHORE_WITHIN_KM = 15;
/** The far shore must be this many times as far as the near one. */
const CLEARLY_FARTHER = 2;
export const INLAND_KM = 0.02;

export interface Footing {
  wet: boolean;
  landing: Point | undefined;
}

/** Whether a place in the map's water is clearly nearer to a point of one shore than to the shore opposite. */
export function belongsAshore(place: Point, shore: Point, shores: Shores): boolean {
  const outwards = between(place, shore, -CLEARLY_FARTHER);
  return distanceKm(place, shore) <= MISDRAWN_BY_KM && shores.edgesBetween(place, outwards).length === 0;
}

/**
 * Natural Earth draws narrow lakes too wide, so that some wineries stand in its water. Such a one lands on
 * the nearest shore, unless it is so far out that either could be its own.
 */
export function footingOf(stop: Point, shores: Shores): Footing {
  const [nearest] = shores
    .linesNear(stop, SHORE_WITHIN_KM)
    .map((line) => ({ line, ...nearestOn(line, stop) }))
    .sort((a, b) => a.km - b.km);
  if (!nearest || nearest.km > SHORE_WITHIN_KM || nearest.km === 0) return { wet: false, landing: stop };

  const { line, along, point, km } = nearest;
  // Aimed at the middle of a segment, since a line through a corner may touch the shore and not cross it.
  const before = Math.min(Math.floor(along), line.length - 2);
  const middle = between(line[before]!, line[before + 1]!, 0.5);
  const [edge] = shores.edgesBetween(stop, between(stop, middle, 1.01));
  if (!edge || edge.inwards) return { wet: false, landing: stop };

  const landing = between(stop, point, 1 + INLAND_KM / km);
  return { wet: true, landing: belongsAshore(stop, point, shores) ? landing : undefined };
}
