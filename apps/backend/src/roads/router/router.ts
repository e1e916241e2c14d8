import type { Drive } from '@winery-guide/rules';
import { distanceKm } from '@winery-guide/rules/distance';
import { NO_DRIVE } from '@winery-guide/rules/drives/drive';
import type { DriveLines, Point } from '@winery-guide/schemas';
import stronglyConnected from 'strongly-connected-components';
import type { Atlas } from './atlas';
import { groupBy, type Job, type Leg } from './job';
import { driveFar, driveNear } from './on-bundle';
import { driveOnRegion } from './on-region';

const SAME_DOOR_KM = 0.05;
const NO_DISTANCE: Drive = { kind: 'road', minutes: 0, km: 0 };
/** A longer leg keeps to the highways, and may well leave the region. */
const NEAR_KM = 150;

export interface Question {
  /** One without a point is in no pair. */
  stops: (Point | undefined)[];
  /** Indexes of `stops`. */
  pairs: [from: number, to: number][];
  withLines: boolean;
}

export interface Answer {
  /** One for each pair. */
  drives: Drive[];
  lines: DriveLines | undefined;
}

/** Sets of legs that share no stop, each of which needs only its own part of the map. */
function districtsOf(legs: readonly Leg[], stops: number): Leg[][] {
  const neighbours = Array.from({ length: stops }, (): number[] => []);
  for (const { from, to } of legs) {
    neighbours[from]!.push(to);
    neighbours[to]!.push(from);
  }
  const { components } = stronglyConnected(neighbours);
  const districtOf = new Map(components.flatMap((district) => district.map((stop) => [stop, district])));
  return [...groupBy(legs, ({ from }) => districtOf.get(from)).values()];
}

/** Each drive is found on a region's streets if it can be, and otherwise on the bundle's main roads. */
export async function findDrives(
  { stops, pairs, withLines }: Question,
  bundle: Atlas,
  region?: Atlas,
): Promise<Answer> {
  const job: Job = { stops, lines: withLines ? { stretches: [], trees: stops.map(() => []) } : undefined };
  const legs = pairs.map(([from, to]): Leg => {
    const straightKm = distanceKm(stops[from]!, stops[to]!);
    return {
      from,
      to,
      straightKm,
      drive: straightKm < SAME_DOOR_KM ? NO_DISTANCE : undefined,
      noLanes: false,
    };
  });
  const nearDistricts = (): Leg[][] =>
    districtsOf(
      legs.filter(({ drive, straightKm }) => !drive && straightKm <= NEAR_KM),
      stops.length,
    );

  if (region) for (const district of nearDistricts()) await driveOnRegion(job, region, district);
  for (const district of nearDistricts()) await driveNear(job, bundle, district);
  // A short leg is among these if it must go round a great lake.
  const far = legs.filter(({ drive, noLanes }) => !drive && !noLanes);
  if (far.length > 0) await driveFar(job, bundle, far);
  return { drives: legs.map(({ drive }) => drive ?? NO_DRIVE), lines: job.lines };
}
