import type { Pause, Reader, RestOfDay, Visit } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import type { MapMarker } from '@/components/map/types';
import { VERDICTS, describeVerdict } from '../VerdictLine';

export interface Row {
  id: string;
  /** A break has none. */
  winery: WinerySummary | undefined;
  /** For a step that is still ahead. */
  entry?: Visit | Pause;
  tickedAt?: number;
  /** Left out of the day. */
  apart?: boolean;
  /** Its place among the stops that are driven to. */
  number?: number;
}

/** The stops visited, then the steps ahead, then the stops left out. */
export function rowsOf({ visited, ahead, leftOut }: RestOfDay): Row[] {
  let numbered = 0;
  return [
    ...visited.map(({ winery, tickedAt }) => ({ id: winery.id, winery, tickedAt, number: ++numbered })),
    ...ahead.map((entry) => ({
      id: entry.step.id,
      winery: entry.winery,
      entry,
      number: entry.winery && entry.verdict !== 'closed' ? ++numbered : undefined,
    })),
    ...leftOut.map((winery) => ({ id: winery.id, winery, apart: true })),
  ];
}

export function markersOf(rows: Row[], date: string, reader: Reader): MapMarker[] {
  return rows.flatMap(({ winery, entry, tickedAt, number }) => {
    if (!winery) return [];
    const { id, lat, lng, name } = winery;
    const visit = entry?.winery && entry;
    const done = tickedAt !== undefined;
    const status = visit ? describeVerdict(visit, date, reader) : done ? 'visited' : 'not visited';
    return {
      ...{ id, lat, lng, done, kind: 'stop', muted: !number, text: String(number ?? '–') },
      tone: visit && VERDICTS[visit.verdict].tone,
      label: `${number ? `Stop ${number}` : 'Left out'}, ${name}, ${status}`,
    };
  });
}
