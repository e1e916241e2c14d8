import { distanceKm } from '@winery-guide/rules';
import { LIMITS, type Point } from '@winery-guide/schemas';
import type { Origin } from '@/stores/place';
import { wrapLongitude } from '../projection';

const WINERIES_IN_VIEW = 8;
/** A winery this many times as far as the nearest is left out, unless it is still a short drive. */
const FAR_FACTOR = 3;
const SHORT_DRIVE_KM = 15;

export function isElsewhere(origin: Origin | null, before: Origin | null): boolean {
  if (!origin || !before) return origin !== before;
  return origin.label !== before.label || distanceKm(origin, before) > SHORT_DRIVE_KM;
}

/** The points that the Map tab first fits: the visitor's place amid the nearest wineries, or else all of them. */
export function homeView(wineries: readonly Point[], origin: Point | null): readonly Point[] {
  if (!origin) return wineries;
  const nearest = wineries
    .map((winery) => ({ winery, km: distanceKm(origin, winery) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, WINERIES_IN_VIEW);
  const [first] = nearest;
  if (!first) return [origin];
  if (first.km > LIMITS.nearbyKm) return [origin, first.winery];
  // Each is mirrored across the place, which keeps that in the middle.
  return nearest
    .filter(({ km }) => km <= Math.max(SHORT_DRIVE_KM, first.km * FAR_FACTOR))
    .flatMap(({ winery }) => [
      winery,
      { lat: 2 * origin.lat - winery.lat, lng: wrapLongitude(2 * origin.lng - winery.lng) },
    ]);
}
