import type { Point } from '@winery-guide/schemas';

/** At zoom 0 the world is this many points wide, as in MapLibre. Google's zoom is one higher. */
export const WORLD_SIZE = 512;
const FURTHEST_LATITUDE = 85;
const RADIANS = Math.PI / 180;
/** Room for a pin at the edge of a fitted view, clear of the zoom buttons and the credit. */
const FIT_PADDING = { x: 68, y: 42 };
/** About 11 km across a phone, so that a lone pin has a town or a shore beside it. */
export const CLOSEST_FIT = 11;
export const CLOSEST_ZOOM = 17;

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Camera {
  center: Point;
  zoom: number;
}

export interface MapViewport {
  /** Across the antimeridian, `west` is below -180 or `east` above 180. */
  bounds: { west: number; south: number; east: number; north: number };
  zoom: number;
}

export const WHOLE_COUNTRY: Camera = { center: { lat: 39, lng: -97 }, zoom: 2 };

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function toPixel({ lat, lng }: Point, zoom: number): Pixel {
  const scale = WORLD_SIZE * 2 ** zoom;
  const drawn = Math.max(-FURTHEST_LATITUDE, Math.min(FURTHEST_LATITUDE, lat));
  return { x: (lng / 360) * scale, y: (-Math.asinh(Math.tan(drawn * RADIANS)) / (2 * Math.PI)) * scale };
}

export function toPoint({ x, y }: Pixel, zoom: number): Point {
  const scale = WORLD_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((-y / scale) * 2 * Math.PI)) / RADIANS,
    lng: wrapLongitude((x / scale) * 360),
  };
}

export function zoomShowing(degreesOfLongitude: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_SIZE * degreesOfLongitude));
}

/** The narrowest band of longitude that holds every point: all but the widest gap between them. */
function longitudeBand(points: readonly Point[]): { west: number; east: number } {
  const sorted = Float64Array.from(points, ({ lng }) => lng).sort();
  let band = { west: sorted[0]!, east: sorted[sorted.length - 1]! };
  for (let index = 1; index < sorted.length; index++) {
    const around = { west: sorted[index]!, east: sorted[index - 1]! + 360 };
    if (around.east - around.west < band.east - band.west) band = around;
  }
  return band;
}

/** The closest view of a given size that shows all of at least one point. */
export function cameraFitting(points: readonly Point[], { width, height }: Size): Camera {
  const { west, east } = longitudeBand(points);
  const topLeft = toPixel({ lat: points.reduce((most, { lat }) => Math.max(most, lat), -90), lng: west }, 0);
  const bottomRight = toPixel(
    { lat: points.reduce((least, { lat }) => Math.min(least, lat), 90), lng: east },
    0,
  );
  const room = (length: number, padding: number): number => Math.max(length - 2 * padding, length / 2);
  const scale = Math.min(
    room(width, FIT_PADDING.x) / (bottomRight.x - topLeft.x),
    room(height, FIT_PADDING.y) / (bottomRight.y - topLeft.y),
  );
  return {
    center: toPoint({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }, 0),
    zoom: Math.min(CLOSEST_FIT, Math.log2(scale)),
  };
}

/** A line's longitudes, run on past 180 where that is the short way to the next point. */
export function unwrapped(line: readonly Point[]): Point[] {
  let lng = line[0]?.lng ?? 0;
  return line.map((point) => ({ lat: point.lat, lng: (lng += wrapLongitude(point.lng - lng)) }));
}
