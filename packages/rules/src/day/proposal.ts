import { MINUTES_A_DAY, minutesOf } from '@winery-guide/schemas';
import { wineryDay } from '../opening';
import { MINUTE_MS, addDays, timeOfMinutes } from '../time/calendar';
import { localDate, localTime } from '../time/zone-clock';
import { COST, dayWalk, type DayWalk } from './day-walk';
import { fits } from './door';
import type { Ground } from './ground';
import { cheapestSequence } from './order';
import { NOT_STARTED, STAY_MINUTES, USUAL_START, type DayPlan, type DayStep, type DayTiming } from './plan';
import { restOfDay, visitsOf } from './rest-of-day';

export const PROPOSED_STOPS = 4;
export const START_STEP_MINUTES = 15;
const MINUTES_TO_SET_OUT = 30;
const LATEST_START_TODAY = '15:00';
const LAST_START = MINUTES_A_DAY - START_STEP_MINUTES;
const DAYS_LOOKED_AT = 7;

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

/** The usual start or, later on that very day, the first quarter hour that leaves time to get there. */
export function earliestStart(date: string, timezone: string, now: number): string {
  if (date !== localDate(timezone, now)) return USUAL_START;
  const ready = minutesOf(localTime(timezone, now)) + MINUTES_TO_SET_OUT;
  const start = Math.ceil(ready / START_STEP_MINUTES) * START_STEP_MINUTES;
  return timeOfMinutes(Math.min(Math.max(start, minutesOf(USUAL_START)), LAST_START));
}

export function usualTiming(date: string, timezone: string, now: number): DayTiming {
  return { date, start: earliestStart(date, timezone, now), stayMinutes: STAY_MINUTES.usual };
}

/** Today, unless it is too late to set out. */
export function soonestDate(timezone: string, now: number): string {
  const today = localDate(timezone, now);
  return earliestStart(today, timezone, now) <= LATEST_START_TODAY ? today : addDays(today, 1);
}

/** The soonest date on which there is a stop to propose, if there is one within a week. */
export function proposeDate(ground: Ground, now: number): string {
  const soonest = soonestDate(ground.timezone, now);
  const dates = Array.from({ length: DAYS_LOOKED_AT }, (_, ahead) => addDays(soonest, ahead));
  const hasStops = (date: string): boolean =>
    proposeStops(usualTiming(date, ground.timezone, now), ground, now).length > 0;
  return dates.find(hasStops) ?? soonest;
}

/** The plan's start, put off for as long as that only shortens waits at doors. */
export function unhurriedStart(plan: DayPlan, ground: Ground, now: number): string {
  const outcome = (minutes: number): { fitting: number; waited: number } => {
    const visits = visitsOf(
      restOfDay({ ...plan, ...NOT_STARTED, start: timeOfMinutes(minutes) }, ground, now),
    );
    return {
      fitting: visits.filter(({ verdict }) => fits(verdict)).length,
      waited: visits.reduce((total, { times }) => total + (times ? times.startsAt - times.arrivesAt : 0), 0),
    };
  };
  let start = minutesOf(plan.start);
  for (let current = outcome(start); start + START_STEP_MINUTES <= LAST_START; start += START_STEP_MINUTES) {
    const later = outcome(start + START_STEP_MINUTES);
    if (later.fitting < current.fitting || later.waited >= current.waited) break;
    current = later;
  }
  return timeOfMinutes(start);
}
