import { START_ID, type Drives, type Point } from '@winery-guide/schemas';
import { driveBetween, driveLine, hasDrivesFor, type Drive, type KnownDrive, type Pinned } from '../drives';

export const PARKING_MINUTES = 3;
const SAME_DOOR_KM = 0.05;
/** An approximate pin is some 4 km from its door, so wineries that share one are still a drive apart. */
const LEAST_APPROXIMATE_MINUTES = 8;

export interface Legs {
  /** Undefined where no table has the pair. It is never guessed: a lake may lie between. */
  drive(fromId: string, toId: string): Drive | undefined;
  line(fromId: string, toId: string): Point[] | undefined;
}

/** A drive comes from the first of the tables that was made for both its pins. `start` is `START_ID`'s. */
export function legsOf(
  stops: readonly (Pinned & { approximate?: boolean })[],
  tables: readonly (Drives | undefined)[],
  start?: Point,
): Legs {
  const approximateIds = new Set(stops.filter(({ approximate }) => approximate).map(({ id }) => id));
  const pins: readonly Pinned[] = start ? [...stops, { ...start, id: START_ID }] : stops;
  const usable = tables
    .filter((table) => table !== undefined)
    .map((table) => ({
      table,
      ids: new Set(pins.filter((pin) => hasDrivesFor(table, pin)).map(({ id }) => id)),
    }));
  const tableFor = (fromId: string, toId: string): Drives | undefined =>
    usable.find(({ ids }) => ids.has(fromId) && ids.has(toId))?.table;

  return {
    drive(fromId, toId) {
      const table = tableFor(fromId, toId);
      const drive = table && driveBetween(table, fromId, toId);
      const approximate = approximateIds.has(fromId) || approximateIds.has(toId);
      if (!approximate || drive?.minutes == null) return drive;
      return { ...drive, kind: 'estimate', minutes: Math.max(drive.minutes, LEAST_APPROXIMATE_MINUTES) };
    },
    line(fromId, toId) {
      const table = tableFor(fromId, toId);
      return table && driveLine(table, fromId, toId);
    },
  };
}

/** A drive in the whole minutes that a day counts in. */
export function minutesAtTheWheel({ minutes, km }: KnownDrive): number {
  return km < SAME_DOOR_KM && minutes < 1 ? 0 : Math.max(1, Math.round(minutes));
}

/** From one door to the next. A drive that is not known takes at least no time. */
export function doorToDoorMinutes(drive: Drive | undefined): number {
  const minutes = drive?.minutes == null ? 0 : minutesAtTheWheel(drive);
  return minutes > 0 ? minutes + PARKING_MINUTES : 0;
}

/** The way through places in turn, in runs that break off where a drive is not known. */
export function routeLines({ line }: Legs, ids: readonly string[]): Point[][] {
  const runs: Point[][] = [[]];
  ids.slice(1).forEach((id, index) => {
    const leg = line(ids[index]!, id);
    runs.push(leg ? runs.pop()!.slice(0, -1).concat(leg) : []);
  });
  return runs.filter((run) => run.length > 0);
}
