import type { KnownDrive } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { arrivalKey, departureKey } from './network';
import { roadAlong, type Road } from './road';
import type { Totals } from './ways';

// The lanes that a map lacks run a third longer than the straight line. On a longer way there are better roads.
const ROAD_KM_A_KM = 1.3;
const MINUTES_A_KM = 1.6;
const LANES_FOR_KM = 20;
const MINUTES_A_FURTHER_KM = 1.1;
/** This much off the map at the two ends together is only the wineries' own drives. */
const DRIVEWAYS_KM = 2;

export function overland(line: Point[], use: Road['use']): Road {
  const kmh = 60 / MINUTES_A_KM;
  return roadAlong(line, { forwardKmh: kmh, backwardKmh: kmh, use, sealed: true });
}

/** The ways out from a stop and back to it, along a line that starts there. */
export function doorways(stop: number, line: Point[], use: Road['use'] = 'overland'): Road[] {
  return [
    Object.assign(overland(line, use), { from: departureKey(stop), backwardKmh: 0 }),
    Object.assign(overland(line, use), { from: arrivalKey(stop), forwardKmh: 0 }),
  ];
}

export function estimate(km: number): KnownDrive {
  const onLanes = Math.min(km, LANES_FOR_KM);
  return {
    kind: 'estimate',
    minutes: onLanes * MINUTES_A_KM + (km - onLanes) * MINUTES_A_FURTHER_KM,
    km: km * ROAD_KM_A_KM,
  };
}

export function driveOf({ roadMinutes, roadKm, overlandKm }: Totals): KnownDrive {
  const guessed = estimate(overlandKm);
  const mostlyGuessed = overlandKm > DRIVEWAYS_KM && guessed.minutes > roadMinutes;
  return {
    kind: mostlyGuessed || roadKm === 0 ? 'estimate' : 'road',
    minutes: roadMinutes + guessed.minutes,
    km: roadKm + guessed.km,
  };
}
