import { START_ID, type Course, type Drives, type DrivesQuery, type Point } from '@winery-guide/schemas';
import { coarsePoint } from '../distance';
import type { Drive } from './drive';
import { encodeLine } from './line';

export type Pinned = Point & { id: string };

/** A row of a table. A winery that the caller may not see has no point, and so no drives. */
export interface DriveStop {
  id: string;
  point: Point | undefined;
}

const toTenths = (figure: number): number => Math.round(figure * 10) / 10;
const toHundredths = (figure: number): number => Math.round(figure * 100) / 100;

export function stopAt({ id, lat, lng }: Pinned): DriveStop {
  return { id, point: { lat, lng } };
}

export function stopsAskedFor(
  { wineryIds, lat, lng }: DrivesQuery,
  wineryOf: (id: string) => Pinned | undefined,
): DriveStop[] {
  const stops = wineryIds.map((id) => {
    const winery = wineryOf(id);
    return winery ? stopAt(winery) : { id, point: undefined };
  });
  if (lat === undefined || lng === undefined) return stops;
  return [...stops, { id: START_ID, point: coarsePoint({ lat, lng }) }];
}

export function driveTables(stops: readonly DriveStop[], rows: readonly Drive[][]): Drives {
  return {
    wineryIds: stops.map(({ id }) => id),
    points: stops.map(({ point }) => point ?? null),
    minutes: rows.map((row) => row.map(({ minutes }) => minutes && toTenths(minutes))),
    km: rows.map((row) => row.map(({ km }) => km && toHundredths(km))),
    kinds: rows.map((row) => row.map(({ kind }) => kind)),
  };
}

export function courseOf(legs: readonly { drive: Drive; line: readonly Point[] }[]): Course {
  return {
    minutes: toTenths(legs.reduce((total, { drive }) => total + (drive.minutes ?? 0), 0)),
    km: toHundredths(legs.reduce((total, { drive }) => total + (drive.km ?? 0), 0)),
    kinds: legs.map(({ drive }) => drive.kind),
    lines: legs.map(({ line }) => encodeLine(line)),
  };
}
