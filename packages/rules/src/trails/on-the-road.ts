import { MINUTE_MS, addDays, timeOfMinutes } from '../time/calendar';
import { localDate, localTime } from '../time/zone-clock';
import { minutesOf } from '@winery-guide/schemas';
import { START_STEP_MINUTES } from './better-start';
import { judgeVisit, planDay, type DayOut, type PlanChoices, type PlannedWinery } from './plan';

const USUAL_START = 10 * 60;
const USUAL_STAY_MINUTES = 45;
const LONGEST_DAY_MINUTES = 8 * 60;
const MINUTES_TO_SET_OUT = 30;
const LATEST_START_TODAY = 15 * 60;

/** When each winery was ticked off. */
export type Ticks = Partial<Record<string, number>>;

/** A plan to begin from: today unless it is too late, and the first stops that make one day. */
export function suggestedChoices(wineries: readonly PlannedWinery[], now: number): PlanChoices {
  const timezone = wineries[0]?.timezone ?? 'UTC';
  const ready = minutesOf(localTime(timezone, now)) + MINUTES_TO_SET_OUT;
  const today = ready <= LATEST_START_TODAY;
  const start = today
    ? Math.max(USUAL_START, Math.ceil(ready / START_STEP_MINUTES) * START_STEP_MINUTES)
    : USUAL_START;
  const choices = {
    date: addDays(localDate(timezone, now), today ? 0 : 1),
    start: timeOfMinutes(start),
    reversed: false,
    chosen: wineries.map(({ id }) => id),
    stayMinutes: USUAL_STAY_MINUTES,
    stays: {},
  };
  const { visits } = planDay(wineries, choices);
  const end = (visits[0]?.arrivesAt ?? 0) + (LONGEST_DAY_MINUTES - (start - USUAL_START)) * MINUTE_MS;
  return {
    ...choices,
    chosen: visits.filter(({ leavesAt }) => leavesAt <= end).map(({ winery }) => winery.id),
  };
}

/** The next quarter hour, once a plan's start is more than one behind: its verdicts no longer hold. */
export function startFromNow(
  { visits: [first] }: DayOut,
  now: number,
): Pick<PlanChoices, 'date' | 'start'> | undefined {
  const step = START_STEP_MINUTES * MINUTE_MS;
  if (!first || now <= first.arrivesAt + step) return undefined;
  const start = Math.ceil(now / step) * step;
  return { date: localDate(first.winery.timezone, start), start: localTime(first.winery.timezone, start) };
}

/** A plan is over once its last visit's day has ended; its verdicts then say nothing about today. */
export function isOver({ visits }: DayOut, now: number): boolean {
  const last = visits.at(-1);
  return (
    last !== undefined &&
    localDate(last.winery.timezone, now) > localDate(last.winery.timezone, last.leavesAt)
  );
}

/**
 * The day as it is going. When the furthest ticked stop was ticked after its planned leaving time, the
 * stops after it move by as much and are judged again.
 */
export function withDelay<W extends PlannedWinery>(
  day: DayOut<W>,
  ticks: Ticks,
): DayOut<W> & { lateMinutes: number } {
  const reached = day.visits.map(({ winery }) => ticks[winery.id] !== undefined).lastIndexOf(true);
  const left = day.visits[reached];
  const lateMinutes = left ? Math.floor(((ticks[left.winery.id] ?? 0) - left.leavesAt) / MINUTE_MS) : 0;
  if (lateMinutes <= 0 || reached === day.visits.length - 1) return { ...day, lateMinutes: 0 };

  const visits = day.visits.map((visit, index) => {
    if (index <= reached) return visit;
    const arrivesAt = visit.arrivesAt + lateMinutes * MINUTE_MS;
    const leavesAt = visit.leavesAt + lateMinutes * MINUTE_MS;
    return { ...visit, arrivesAt, leavesAt, ...judgeVisit(visit.winery, arrivesAt, leavesAt) };
  });
  const fitting = visits.filter(({ verdict }) => verdict === 'open').length;
  return { ...day, visits, fitting, minutes: day.minutes + lateMinutes, lateMinutes };
}

/** The first stop after the furthest ticked one; at the end of the route, one that was passed by. */
export function nextStop<W extends { id: string }>(route: readonly W[], ticks: Ticks): W | undefined {
  const ticked = route.map(({ id }) => ticks[id] !== undefined);
  return route[ticked.lastIndexOf(true) + 1] ?? route[ticked.indexOf(false)];
}
