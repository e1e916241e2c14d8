import type { Point } from '@winery-guide/schemas';

export const EARTH_RADIUS_KM = 6371;
const KM_A_MILE = 1.609344;
export const RADIANS = Math.PI / 180;
const MILE_REGIONS = ['US', 'GB'];

export type DistanceUnit = 'km' | 'mi';

/** The straight line between two points, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function pathKm(points: readonly Point[]): number {
  return points.reduce((total, point, index) => total + distanceKm(points[index - 1] ?? point, point), 0);
}

export function nearestFirst<T extends Point>(
  places: readonly T[],
  from: Point,
): (T & { distanceKm: number })[] {
  return places
    .map((place) => ({ ...place, distanceKm: distanceKm(from, place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** A position to about a kilometre, which is all that leaves the phone. */
export function coarsePoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

export function distanceUnitOf(regionCode: string | null | undefined): DistanceUnit {
  return MILE_REGIONS.includes(regionCode ?? '') ? 'mi' : 'km';
}

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatDistance(
  km: number,
  { locale, unit }: { locale: string; unit: DistanceUnit },
  approximate = false,
): string {
  const length = unit === 'mi' ? km / KM_A_MILE : km;
  const digits = length < 9.95 && !approximate ? 1 : 0;
  const key = locale + digits;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits });
    numberFormats.set(key, format);
  }
  return approximate
    ? `about ${format.format(Math.max(1, length))} ${unit}`
    : `${format.format(length)} ${unit}`;
}
