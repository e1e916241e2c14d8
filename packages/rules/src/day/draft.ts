import { MINUTES_A_DAY, minutesOf } from '@winery-guide/schemas';
import { addDays, timeOfMinutes } from '../time/calendar';
import { localDate, localTime } from '../time/zone-clock';
import { bestOrder } from './best-order';
import { fits } from './door';
import type { Ground } from './ground';
import { NOT_STARTED, STAY_MINUTES, USUAL_START, type DayOut, type DayPlan, type DayTiming } from './plan';
import { proposeStops } from './proposal';
import { restOfDay, setOff, visitsOf } from './rest-of-day';

export const START_STEP_MINUTES = 15;
const MINUTES_TO_SET_OUT = 30;
const LATEST_START_TODAY = '15:00';
const LAST_START = MINUTES_A_DAY - START_STEP_MINUTES;
const DAYS_LOOKED_AT = 7;

/** What the visitor has settled for themselves. */
export interface DayWishes extends Partial<DayTiming> {
  chosen?: string[];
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

/** A day among a ground's wineries, with whatever the visitor has left open proposed. */
export function draftDay({ chosen, ...wishes }: DayWishes, ground: Ground, now: number): DayOut {
  const date = wishes.date ?? proposeDate(ground, now);
  // A start that has passed already must not be taken to mean that the visitor is at the first stop.
  const blank = setOff(
    { ...usualTiming(date, ground.timezone, now), ...wishes, ...NOT_STARTED, steps: [] },
    now,
  );
  const steps = [...ground.wineries.keys()].filter((id) => chosen?.includes(id)).map((id) => ({ id }));
  const ordered = chosen
    ? bestOrder({ ...blank, steps }, ground, now).steps
    : proposeStops(blank, ground, now);
  const day = { ...blank, steps: ordered };
  return { ...day, start: wishes.start ?? unhurriedStart(day, ground, now) };
}
