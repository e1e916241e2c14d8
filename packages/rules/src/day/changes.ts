import type { WinerySummary } from '@winery-guide/schemas';
import { wineryDay, type WineryDay } from '../opening';
import type { Ground } from './ground';
import { stopIdsOf, type DayOut } from './plan';

/** A stop as the visitor last knew it. */
export interface SeenStop {
  /** A link may name a winery that was never seen. */
  name?: string;
  date: string;
  /** Its hours on that date. A winery that is not in the guide has none. */
  hours?: WineryDay;
}

export type SeenStops = Partial<Record<string, SeenStop>>;

export type StopChange =
  | { kind: 'gone'; id: string; name: string | undefined }
  | { kind: 'back'; id: string; winery: WinerySummary }
  | { kind: 'hours'; id: string; winery: WinerySummary; was: WineryDay; is: WineryDay };

export interface WatchedDay extends DayOut {
  seen: SeenStops;
}

export function seeWineries(wineries: readonly WinerySummary[], date: string): SeenStops {
  return Object.fromEntries(
    wineries.map((winery) => [winery.id, { name: winery.name, date, hours: wineryDay(winery, date) }]),
  );
}

/** Every stop as it is now, for a visitor who has been told what changed. */
export function seeAll(day: WatchedDay, { wineries }: Ground): SeenStops {
  const gone = stopIdsOf(day).filter((id) => !wineries.has(id));
  return {
    ...Object.fromEntries(gone.map((id) => [id, { name: day.seen[id]?.name, date: day.date }])),
    ...seeWineries([...wineries.values()], day.date),
  };
}

/** What has happened to the stops still to be visited since the visitor last knew them. */
export function changesOf(day: WatchedDay, { wineries }: Ground): StopChange[] {
  const awaited = stopIdsOf(day).filter((id) => day.ticks[id] === undefined && !day.skipped.includes(id));
  return awaited.flatMap((id): StopChange[] => {
    const seen = day.seen[id];
    const winery = wineries.get(id);
    if (!winery) return seen && !seen.hours ? [] : [{ kind: 'gone', id, name: seen?.name }];
    if (!seen) return [];
    if (!seen.hours) return [{ kind: 'back', id, winery }];
    const is = wineryDay(winery, day.date);
    const changed = seen.date === day.date && JSON.stringify(is) !== JSON.stringify(seen.hours);
    return changed ? [{ kind: 'hours', id, winery, was: seen.hours, is }] : [];
  });
}
