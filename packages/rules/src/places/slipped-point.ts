import type { Point } from '@winery-guide/schemas';
import { distanceKm } from '../distance';
import { SAME_AREA_KM } from './groups';

/** Alaska's ZIP codes are this wide. */
export const FAR_FROM_ADDRESS_KM = 300;

export function kmFromNearest(points: readonly Point[]): (from: Point) => number {
  return (from) => points.reduce((least, point) => Math.min(least, distanceKm(from, point)), Infinity);
}

/** For a point far from where it is expected: the one that is there, but for a minus sign or a swap. */
export function meantPoint({ lat, lng }: Point, kmFromExpected: (point: Point) => number): Point | undefined {
  if (kmFromExpected({ lat, lng }) < FAR_FROM_ADDRESS_KM) return undefined;
  const orders = [{ lat, lng }, ...(Math.abs(lng) <= 90 ? [{ lat: lng, lng: lat }] : [])];
  return orders
    .flatMap((point) => [point, { ...point, lng: -point.lng }])
    .flatMap((point) => [point, { ...point, lat: -point.lat }])
    .find((point) => kmFromExpected(point) < SAME_AREA_KM);
}
