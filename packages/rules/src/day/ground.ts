import type { Drives, Point, WinerySummary } from '@winery-guide/schemas';
import { legsOf, type Legs } from './legs';

/** What a day is worked out on: the wineries that are in the guide, and the drives known between them. */
export interface Ground extends Legs {
  /** The clock that the day's date and start are read on. */
  timezone: string;
  wineries: ReadonlyMap<string, WinerySummary>;
}

/** The clock is the first stop's, or `timezone` until there is one. */
export function groundOf(
  stops: readonly WinerySummary[],
  tables: readonly (Drives | undefined)[],
  { start, timezone = 'UTC' }: { start?: Point; timezone?: string } = {},
): Ground {
  return {
    ...legsOf(stops, tables, start),
    timezone: stops[0]?.timezone ?? timezone,
    wineries: new Map(stops.map((winery) => [winery.id, winery])),
  };
}
