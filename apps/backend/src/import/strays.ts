import { distanceKm, FAR_FROM_THE_REST_KM } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Row } from './sheet';

/** Where more rows than this stand alone, the list is simply a scattered one. */
const MOST_STRAY_SHARE = 1 / 5;

/** How far a point is from the nearest of these, or from the next nearest with a `rank` of 2. */
export function nearestKmAmong(points: Point[], rank = 1): (point: Point) => number {
  const index = new KDBush(points.length);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();
  return (point) => {
    const nearest = points[around(index, point.lng, point.lat, rank)[rank - 1] ?? -1];
    return nearest ? distanceKm(nearest, point) : Infinity;
  };
}

interface Placed {
  row: Row;
  pin: Point & { approximate: boolean };
}

/**
 * The rows that a town's name alone put far from every other winery. Such a town is more likely a hamlet
 * that the gazetteer lacks than its namesake abroad.
 */
export function straysAmong<T extends Placed>(rows: T[], known: Point[]): Set<T> {
  const byTownAlone = rows.filter(
    ({
      row: {
        reference,
        cells: { town, state, country, postalCode },
      },
      pin,
    }) => pin.approximate && !reference && town && !town.includes(',') && !state && !country && !postalCode,
  );
  if (byTownAlone.length === 0) return new Set();
  const all = [...known, ...rows.map(({ pin }) => pin)];
  const nearestOtherKm = nearestKmAmong(all, 2);
  const strays = byTownAlone.filter(({ pin }) => nearestOtherKm(pin) > FAR_FROM_THE_REST_KM);
  return new Set(strays.length <= all.length * MOST_STRAY_SHARE ? strays : []);
}
