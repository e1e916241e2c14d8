import type { Drives, Point } from '@winery-guide/schemas';

export interface KnownDrive {
  kind: 'road' | 'estimate';
  /** Parking is left out. */
  minutes: number;
  km: number;
}
export type Drive = KnownDrive | { kind: 'noDrive' | 'shoreInDoubt'; minutes: null; km: null };

export const NO_DRIVE: Drive = { kind: 'noDrive', minutes: null, km: null };
export const SHORE_IN_DOUBT: Drive = { kind: 'shoreInDoubt', minutes: null, km: null };

/** Undefined if the table lacks either winery. */
export function driveBetween(drives: Drives, fromId: string, toId: string): Drive | undefined {
  const from = drives.wineryIds.indexOf(fromId);
  const to = drives.wineryIds.indexOf(toId);
  const kind = drives.kinds[from]?.[to];
  return kind && ({ kind, minutes: drives.minutes[from]![to], km: drives.km[from]![to] } as Drive);
}

/** Whether the table has this winery, and its pin has not moved since. */
export function hasDrivesFor(drives: Drives, { id, lat, lng }: Point & { id: string }): boolean {
  const point = drives.points[drives.wineryIds.indexOf(id)];
  return point?.lat === lat && point.lng === lng;
}

/** Whether these stops need a drive that the table does not have. */
export function lacksDrives(drives: Drives | undefined, stops: readonly (Point & { id: string })[]): boolean {
  return stops.length > 1 && !(drives && stops.every((stop) => hasDrivesFor(drives, stop)));
}
