import { readLatLng, readPoint } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { Cells } from './cells';

/** A row's coordinates: undefined when it gives none, null when they cannot be read. */
export function readCoordinates({ lat, lng, coordinates }: Cells): Point | null | undefined {
  if (!lat && !lng && !coordinates) return undefined;
  const point = lat || lng ? readLatLng(lat, lng) : readPoint(coordinates ?? '');
  // Geocoding tools write 0, 0 for an address that they could not find.
  return point?.lat === 0 && point.lng === 0 ? undefined : (point ?? null);
}
