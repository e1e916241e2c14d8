import {
  groundOf,
  phaseOf,
  restOfDay,
  seeWineries,
  stopIdsOf,
  type Ground,
  type RestOfDay,
} from '@winery-guide/rules';
import { useEffect, useMemo } from 'react';
import type { Loadable } from '@/lib/loadable';
import { useNow, useReader } from '@/stores/clock';
import { removeDay, saveDay, useDays, type Day } from '@/stores/days';
import { forgetDayDrives, useDayDrives } from './day-drives';
import { useTrail, type ShownTrail } from './trails';
import { useWineriesById } from './wineries';

export interface ShownDay {
  day: Day;
  ground: Ground;
  now: number;
  rest: RestOfDay;
  trail: ShownTrail | undefined;
  /** A drive that is not known may be in a moment. */
  findingDrives: boolean;
}

/** The days to come, soonest first, and those that are over, latest first. */
export function useMyDays(): { coming: Day[]; over: Day[] } {
  const { days } = useDays();
  const { timezone } = useReader();
  const now = useNow();
  const sortKey = ({ date, start, id }: Day): string => date + start + id;
  const sorted = [...days].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const over = sorted.filter(({ date }) => phaseOf(date, timezone, now) === 'over');
  return { coming: sorted.slice(over.length), over: over.reverse() };
}

export function deleteDay(id: string): void {
  removeDay(id);
  void forgetDayDrives(id);
}

/** A day as it stands at this minute, on the newest facts that the device has. */
export function useShownDay(day: Day): Loadable<ShownDay> {
  const now = useNow();
  const { timezone } = useReader();
  const { steps, from, trailId, date } = day;
  const ids = useMemo(() => stopIdsOf({ steps }), [steps]);
  const { data: wineries, ...loading } = useWineriesById(ids);
  const stops = useMemo(() => ids.flatMap((id) => wineries?.found.get(id) ?? []), [ids, wineries]);

  const { data: trail, error: trailError } = useTrail(trailId);
  const awaitingTrail = trailId !== undefined && !trail && !trailError;
  const over = phaseOf(date, stops[0]?.timezone ?? timezone, now) === 'over';
  const trailDrives = trail?.drives;
  const { drives, finding } = useDayDrives(day, stops, trailDrives, !awaitingTrail && !over);
  const ground = useMemo(
    () => groundOf(stops, [trailDrives, drives], { start: from, timezone }),
    [stops, trailDrives, drives, from, timezone],
  );

  // A day from a link or an earlier release sees its stops for the first time here.
  useEffect(() => {
    const unseen = stops.filter(({ id }) => !day.seen[id]);
    if (unseen.length > 0) saveDay({ ...day, seen: { ...day.seen, ...seeWineries(unseen, day.date) } });
  }, [day, stops]);

  const rest = useMemo(() => restOfDay(day, ground, now), [day, ground, now]);
  // Without one of its stops, every time after that would be wrong.
  const whole = wineries?.unloaded.length === 0;
  const findingDrives = finding || awaitingTrail;
  const data = useMemo(
    () => (whole ? { day, ground, now, rest, trail, findingDrives } : undefined),
    [whole, day, ground, now, rest, trail, findingDrives],
  );
  return { ...loading, data };
}
