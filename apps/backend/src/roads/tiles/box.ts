import { EARTH_RADIUS_KM, RADIANS } from '@winery-guide/rules/distance';
import type { Point } from '@winery-guide/schemas';

export const KM_A_DEGREE = EARTH_RADIUS_KM * RADIANS;

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function boxOf(points: readonly Point[]): Box {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    box.south = Math.min(box.south, lat);
    box.west = Math.min(box.west, lng);
    box.north = Math.max(box.north, lat);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

export function cornersOf({ south, west, north, east }: Box): [Point, Point] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function boxAround({ lat, lng }: Point, km: number): Box {
  const high = km / KM_A_DEGREE;
  const wide = Math.min(180, high / Math.cos(lat * RADIANS));
  return { south: lat - high, west: lng - wide, north: lat + high, east: lng + wide };
}

export function overlap(a: Box, b: Box): boolean {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/** Zero inside the box. */
export function kmToBox({ lat, lng }: Point, box: Box): number {
  const high = Math.max(0, box.south - lat, lat - box.north);
  const wide = Math.max(0, box.west - lng, lng - box.east) * Math.cos(lat * RADIANS);
  return Math.sqrt(high * high + wide * wide) * KM_A_DEGREE;
}
