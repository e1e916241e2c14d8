import { START_ID, type Drives, type Point, type WinerySummary } from '@winery-guide/schemas';
import { driveBetween, driveLine, hasDrivesFor, type Drive, type KnownDrive, type Pinned } from '../drives';

export const PARKING_MINUTES = 3;
const SAME_DOOR_KM = 0.05;
/** An approximate pin is some 4 km from its door, so wineries that share one are still a drive apart. */
const LEAST_APPROXIMATE_MINUTES = 8;

/** What a day is worked out on: the wineries that are in the guide, and the drives known between them. */
export interface Ground {
  /** The clock that the day's date and start are read on. */
  timezone: string;
  wineries: ReadonlyMap<string, WinerySummary>;
  /** Undefined where no table has the pair. It is never guessed: a lake may lie between. */
  drive(fromId: string, toId: string): Drive | undefined;
  line(fromId: string, toId: string): Point[] | undefined;
}

/** A drive comes from the first of the tables that was made for both its pins. `start` is `START_ID`'s. */
export function groundOf(
  stops: readonly WinerySummary[],
  tables: readonly (Drives | undefined)[],
  { start, timezone = 'UTC' }: { start?: Point; timezone?: string } = {},
): Ground {
  const wineries = new Map(stops.map((winery) => [winery.id, winery]));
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
    timezone: stops[0]?.timezone ?? timezone,
    wineries,
    drive(fromId, toId) {
      const table = tableFor(fromId, toId);
      const drive = table && driveBetween(table, fromId, toId);
      const approximate = wineries.get(fromId)?.approximate || wineries.get(toId)?.approximate;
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
export function routeLines({ line }: Ground, ids: readonly string[]): Point[][] {
  const runs: Point[][] = [[]];
  ids.slice(1).forEach((id, index) => {
    const leg = line(ids[index]!, id);
    runs.push(leg ? runs.pop()!.slice(0, -1).concat(leg) : []);
  });
  return runs.filter((run) => run.length > 0);
}
