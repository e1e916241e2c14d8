import { wineryDay } from '../opening';
import { MINUTE_MS } from '../time/calendar';
import { COST, dayWalk, type DayWalk } from './day-walk';
import type { Ground } from './ground';
import { cheapestSequence } from './order';
import { NOT_STARTED, type DayStep, type DayTiming } from './plan';
import { restOfDay } from './rest-of-day';

export const PROPOSED_STOPS = 4;

/** A walk that gives up once too few doors stay open for the visits still to be made. */
function hurried(walk: DayWalk, visits: number, stay: number): DayWalk {
  const closings = walk.doors.map(({ spans }) => spans.at(-1)!.closesAt).sort((a, b) => b - a);
  const deadlines = Array.from({ length: visits + 1 }, (_, taken) =>
    Math.min(
      ...closings.slice(0, visits - taken).map((closing, rank) => closing - (visits - taken - rank) * stay),
    ),
  );
  return {
    ...walk,
    extend(from, stop) {
      const further = walk.extend(from, stop);
      if (further.clock > deadlines[further.taken]!) further.cost = Infinity;
      return further;
    },
  };
}

/** The four wineries, or as many as there are, that are open for the whole visit with the least driving. */
export function proposeStops(timing: DayTiming, ground: Ground, now: number): DayStep[] {
  const stops = [...ground.wineries.values()]
    .filter((winery) => wineryDay(winery, timing.date).spans.length > 0)
    .map(({ id }) => ({ id }));
  const { outset } = restOfDay({ ...timing, ...NOT_STARTED, steps: [] }, ground, now);
  const walk = dayWalk(stops, timing, ground, outset);
  for (let visits = Math.min(PROPOSED_STOPS, stops.length); visits > 0; visits--) {
    const best = cheapestSequence(
      hurried(walk, visits, timing.stayMinutes * MINUTE_MS),
      visits,
      COST.missedStop,
    );
    if (best) return best.order.map((stop) => stops[stop]!);
  }
  return [];
}
